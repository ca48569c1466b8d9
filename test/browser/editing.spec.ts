import { expect, test } from './support/fixtures';
import type { Person, XY } from './support/Person';
import { startTrial, TRIAL_PX } from './support/trial';

const tap = (person: Person, ...points: XY[]) => person.tapPicture(TRIAL_PX, ...points);
const drag = (person: Person, from: XY, to: XY) => person.dragPicture(TRIAL_PX, from, to);
const reads = (person: Person, figure: string, id = 'layer-area') =>
  expect(person.page.getByTestId(id)).toHaveText(new RegExp(`^${figure}`));

test.beforeEach(({ person }) => startTrial(person));

test('check 9: a constrained drag at 43° snaps to 45°', async ({ person, page }) => {
  await person.press('Constrained line');
  await person.dragPicture(TRIAL_PX, [100, 400], [307, 207], { lift: false });
  await expect(page.getByTestId('hint')).toHaveText('45° · 2.828 m');
  await person.touch('touchEnd');
  await expect(person.button('Close')).toBeHidden();

  await person.press('Line');
  await tap(person, [300, 400], [100, 400]);
  await reads(person, '2 m²');
});

test('a curve closes a base, and its handle reshapes it', async ({ person }) => {
  await tap(person, [100, 100], [300, 100]);
  await person.press('Curve');
  await tap(person, [200, 200], [100, 100]);
  await reads(person, '1.332 m²');

  await person.press('Select/Move');
  await drag(person, [200, 200], [200, 300]);
  await reads(person, '2.664 m²');
});

test('corners are moved, inserted and deleted, each as one undo step', async ({ person }) => {
  await tap(person, [100, 100], [300, 100], [300, 200], [100, 200], [100, 100]);
  await person.press('Select/Move');
  await person.dragPicture(TRIAL_PX, [310, 210], [410, 210], { lift: false });
  await reads(person, '2.5 m²');
  await person.touch('touchEnd');
  await person.press('Undo');
  await reads(person, '2 m²');

  await tap(person, [200, 200]);
  await person.press('Insert vertex');
  await drag(person, [200, 200], [200, 250]);
  await reads(person, '2.5 m²');
  await person.press('Delete vertex');
  await reads(person, '2 m²');

  await tap(person, [100, 150]);
  await person.press('Bend');
  await reads(person, '2.133 m²');
  await person.press('Straighten');
  await reads(person, '2 m²');
});

test('rectangles share a wall, turn to any angle and take typed sides', async ({ person }) => {
  await person.press('More tools', 'Rectangle');
  await drag(person, [50, 50], [250, 150]);
  await drag(person, [350, 250], [256, 55]);
  await reads(person, '4 m²', 'total-area');

  await tap(person, [100, 300], [180, 360], [110, 370]);
  await reads(person, '0.5 m²');
  await person.press('Type sides');
  await person.type('Width', '120 cm');
  await person.type('Height', '0,75');
  await person.press('Apply');
  await reads(person, '0.9 m²');
});

test('an ellipse becomes a circle of a typed diameter', async ({ person, page }) => {
  await person.press('More tools', 'Ellipse');
  await drag(person, [100, 100], [300, 200]);
  await reads(person, '1.571 m²');

  await person.press('Type diameter');
  await page.getByRole('checkbox', { name: 'Circle' }).tap();
  await person.type('Diameter', '3');
  await person.press('Apply');
  await reads(person, '7.069 m²');
  await reads(person, '9.425 m', 'perimeter');
});

test('a freehand loop is an area, and a ruler adds none', async ({ person }) => {
  await person.press('More tools', 'Freehand');
  const toPage = await person.pictureToPage(TRIAL_PX);
  await person.dragPicture(TRIAL_PX, [100, 100], [300, 100], { lift: false });
  await person.touch('touchMove', toPage([300, 300]));
  await person.touch('touchMove', toPage([110, 110]));
  await person.touch('touchEnd');
  await reads(person, '2 m²');

  await person.press('More tools', 'Ruler');
  await drag(person, [50, 400], [350, 400]);
  await tap(person, [350, 350]);
  await reads(person, '3.5 m', 'perimeter');
  await reads(person, '2 m²', 'total-area');
  await expect(person.button('Close')).toBeHidden();
  await person.press('+ Layer');
  await expect(person.button('Edit Layer 2')).toBeVisible();
});

test('keys close, undo, redo, delete and deselect, on the Canvas only', async ({
  person,
  page,
}) => {
  await person.press('Line');
  await tap(person, [100, 100], [300, 100], [300, 200], [100, 200]);
  await page.keyboard.press('Enter');
  await reads(person, '2 m²');
  await page.keyboard.press('Control+z');
  await reads(person, '5 m', 'perimeter');
  await page.keyboard.press('Control+Shift+z');
  await reads(person, '6 m', 'perimeter');

  await person.press('Select/Move');
  await tap(person, [300, 200]);
  await expect(person.button('Delete vertex')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(person.button('Delete vertex')).toBeHidden();
  await tap(person, [100, 200]);
  await page.keyboard.press('Delete');
  await reads(person, '1 m²');

  await person.press('More', 'Settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await page.keyboard.press('Control+z');
  await person.press('Back');
  await reads(person, '1 m²');
});

test('a tap 4 points beside a tool button adds a vertex', async ({ person, page }) => {
  const { x, y, width, height } = await person.button('Curve').boundingBox();
  await person.tapScreen([x + width + 4, y + height / 2]);
  await expect(page.getByTestId('layer-chip')).toContainText('Drawing');
});

test("a tap 2 points inside a tool button's edge selects the tool", async ({ person, page }) => {
  const { x, y, width, height } = await person.button('Curve').boundingBox();
  await person.tapScreen([x + width - 2, y + height / 2]);
  await expect(page.getByTestId('hint')).toHaveText('Tap where the curve starts');
});
