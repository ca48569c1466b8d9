import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { startMapTrial } from './support/maps';
import type { Person } from './support/Person';
import { pngUpload } from './support/pictures';
import { openPicture, setScale, startTrial, TRIAL_PX } from './support/trial';

const lengthField = (page: Page) => page.getByRole('textbox', { name: 'Length' });
const keepSquare = (page: Page) => page.getByRole('checkbox', { name: 'Keep corners square' });

async function selectTopOf(person: Person, width: number, height: number) {
  const [right, bottom] = [100 + width, 100 + height];
  await person.tapPicture(TRIAL_PX, [100, 100], [right, 100], [right, bottom], [100, bottom]);
  await person.press('Close', 'Select/Move');
  await person.tapPicture(TRIAL_PX, [100 + width / 2, 100]);
}

for (const [width, square, free] of [
  [100, '6 m² 64.58 ft²', '4 m² 43.06 ft²'],
  [200, '3 m² 32.29 ft²', '2.5 m² 26.91 ft²'],
] as const) {
  test(`check 3: 3 m typed on the ${width} px side gives ${square}`, async ({ person, page }) => {
    await startTrial(person);
    await selectTopOf(person, width, 300 - width);
    await expect(keepSquare(page)).toBeChecked();
    await person.type('Length', '3 m');
    await person.press('Apply');
    await expect(page.getByTestId('layer-area')).toHaveText(square);
    await expect(page.getByTestId('length-lock').locator('..')).toHaveText('3 m');

    await person.press('Undo');
    await person.tapPicture(TRIAL_PX, [100 + width / 2, 100]);
    await keepSquare(page).tap();
    await person.type('Length', '3');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('layer-area')).toHaveText(free);
  });
}

test('a length is echoed, questioned or refused before it is applied', async ({ person, page }) => {
  await startTrial(person);
  await selectTopOf(person, 200, 100);
  await expect(lengthField(page)).toHaveValue('2');
  await person.type('Length', `12'-8"`);
  await expect(page.getByText('12 ft 8 in = 3.8608 m')).toBeVisible();

  for (const [text, reason] of [
    ['', 'Enter a length'],
    ['12abc', '“abc” isn’t a unit of length'],
    ['1,200', '1200 or 1.2?'],
  ]) {
    await person.type('Length', text);
    await person.press('Apply');
    await expect(page.getByText(reason)).toBeVisible();
    await expect(page.getByTestId('layer-area')).toHaveText(/^2 m²/);
  }
  await person.press('1.2', 'Apply');
  await expect(page.getByTestId('layer-area')).toHaveText(/^1.2 m²/);

  await person.tapPicture(TRIAL_PX, [160, 200]);
  await expect(keepSquare(page)).not.toBeChecked();
});

test('with no scale, the editor offers Set Scale', async ({ person, page }) => {
  await openPicture(person, await pngUpload(TRIAL_PX, TRIAL_PX));
  await person.press('Skip');
  await selectTopOf(person, 200, 100);
  await person.press('Set Scale');
  await setScale(person, TRIAL_PX, [100, 400], [200, 400], '4');
  await expect(lengthField(page)).toHaveValue('8');
});

test('the editor stays usable in the room that a keyboard leaves', async ({ person, page }) => {
  await startTrial(person);
  await selectTopOf(person, 100, 200);
  await person.type('Length', '3');
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(person.button('More tools')).toBeHidden();
  await expect(lengthField(page)).toBeFocused();
  await person.press('Apply');
  await expect(page.getByTestId('layer-area')).toHaveText(/^6 m²/);
});

test('a map takes typed lengths too, and has no Auto outline', async ({ person, page }) => {
  await startMapTrial(person, '51.5, -0.12');
  await person.press('More tools');
  await expect(person.button('Ruler')).toBeVisible();
  await expect(person.button('Auto outline')).toBeHidden();
  await person.press('Rectangle');
  await person.slide([[120, 200]], [[260, 300]]);
  await person.press('Type sides');
  await person.type('Height', '20 m');
  await person.press('Apply', 'Select/Move');
  await person.tapScreen([190, 200]);
  await person.type('Length', '30 m');
  await person.press('Apply');
  await expect(page.getByTestId('layer-area')).toHaveText(/^600 m²/);
});
