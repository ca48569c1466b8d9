import { expect, test } from './support/fixtures';
import type { Person, XY } from './support/Person';

const DEED = 'N 30° E 150.00\nS 60° E 100.00\nS 30° W 150.00\nN 60° W 100.00';
const PNEZD =
  '1,5000.00,5000.00,100.12,IP\n2,5000.00,5200.00,101.40,IP\n3,5150.00,5200.00,99.85,IP\n4,5150.00,5000.00,100.55,IP';

test.use({ locale: 'en-AU' });

async function sketchOnGrid(person: Person, ...corners: XY[]) {
  await person.press('Start trial', 'Measurements');
  await person.page.getByText('1 square = 1 m').waitFor();
  await expect(person.page.getByTestId('tap-shield')).toHaveCount(0);
  await person.tapScreen(...corners, corners[0]);
}

test('an L-shaped room takes at most 14 taps from Welcome, besides digits', async ({
  person,
  page,
}) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() =>
    window.addEventListener('touchstart', () => window['countTap'](), true),
  );

  await person.press('Start trial', 'Measurements', 'Type lengths');
  for (const [digits, direction] of [
    ['6', 'Right'],
    ['2', 'Down'],
    ['2.5', 'Left'],
    ['3', 'Down'],
    ['3.5', 'Left'],
  ]) {
    await expect(page.getByRole('textbox', { name: 'Length' })).toBeFocused();
    await page.keyboard.type(digits);
    await person.press(direction);
  }
  await expect(page.getByText('Closing side: 5 m')).toBeVisible();
  await person.press('Close');

  await expect(page.getByTestId('layer-area')).toContainText('22.5 m²');
  expect(tapCount).toBe(9);
});

test('a rough sketch with four sides and a diagonal gives 36 m²', async ({ person, page }) => {
  await sketchOnGrid(person, [110, 300], [105, 220], [200, 215], [230, 480]);
  await person.press('Enter measurements');
  const lengths = {
    'Side A–B': '3',
    'Side B–C': '4',
    'Side C–D': '12',
    'Side D–A': '13',
    'Diagonal A–C': '5',
  };
  for (const [field, digits] of Object.entries(lengths)) {
    await person.type(field, digits);
    await person.press('Apply');
  }
  await expect(page.getByText('These measurements fix the shape.')).toBeVisible();
  await expect(page.getByTestId('layer-area')).toContainText('36 m²');
});

test('the length editor keeps the typed sides of a triangle', async ({ person, page }) => {
  await sketchOnGrid(person, [120, 200], [210, 200], [240, 316]);
  await person.press('Select/Move');
  for (const [x, y, digits] of [
    [165, 200, '3'],
    [225, 258, '4'],
    [180, 258, '5'],
  ] as const) {
    await person.tapScreen([x, y]);
    await person.type('Length', digits);
    await person.press('Apply', 'Deselect');
  }
  await expect(page.getByTestId('layer-area')).toContainText('64.58 ft²');
  await expect(page.getByTestId('perimeter')).toContainText('39.37 ft');
});

test('a pasted deed is drawn on the grid', async ({ person, page }) => {
  await person.press('Start trial', 'Measurements', 'Deed or site grid');
  await person.type('Calls or points', DEED);
  await person.press('Preview');
  await expect(page.getByTestId('survey-row')).toHaveCount(4);
  await person.press('Add to grid');
  await expect(page.getByTestId('layer-area')).toContainText('15,000 ft²');
});

test('Import opens a site grid on a grid sheet', async ({ person, page }) => {
  await person.press('Start trial', 'Map', 'Import');
  await person.pick('Choose file', {
    name: 'pnezd.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(PNEZD),
  });
  await person.press('Add to grid');
  await expect(page.getByTestId('layer-area')).toContainText('30,000 ft²');
});

test('Import on a map adds a deed as a second sheet', async ({ person, page }) => {
  await person.press('Start trial', 'Map', 'Use this view', 'More', 'Import');
  await person.type('Corners', DEED);
  await person.press('Preview', 'Add to grid');
  await expect(page.getByTestId('layer-area')).toContainText('15,000 ft²');
  await expect(person.button(/^Show sheet /)).toHaveCount(1);
});

test('the unit button switches typed lengths to feet', async ({ person, page }) => {
  await person.press('Start trial', 'Measurements', 'Type lengths', 'Switch to imperial');
  await person.type('Length', '10');
  await person.press('Right');
  await expect(page.getByTestId('perimeter')).toContainText('3.048 m');
});
