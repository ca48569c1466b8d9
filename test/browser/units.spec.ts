import { expect, test } from './support/fixtures';
import type { Person } from './support/Person';
import { pngUpload } from './support/pictures';
import { openPicture, setScale } from './support/trial';

/** Draws a square whose side is two fifths of `pictureWidth`. */
async function drawSquare(person: Person, pictureWidth: string) {
  await openPicture(person, await pngUpload(500, 500));
  await setScale(person, 500, [0, 250], [500, 250], pictureWidth);
  await person.tapPicture(500, [200, 100], [400, 100], [400, 300], [200, 300], [200, 100]);
}

test('a field is shown in hectares and acres after one tap', async ({ person, page }) => {
  await drawSquare(person, '250 m');
  await person.press('Show hectares and acres');
  await expect(page.getByTestId('total-area')).toHaveText('1 ha 2.471 acres');
});

test('a leaf that is scaled in centimetres is shown in cm²', async ({ person, page }) => {
  await drawSquare(person, '5 cm');
  await expect(page.getByTestId('total-area')).toHaveText(/^4 cm²/);
});

test('side lengths follow the leading system, in feet and inches', async ({ person, page }) => {
  await drawSquare(person, '8.0645 m');
  await person.press(/Change units$/);
  await person.choose('Imperial');
  await page.getByText('Feet and inches').tap();
  await person.press('Done');
  await expect(page.getByText('10′-7″', { exact: true }).first()).toBeVisible();
});

test('changing units keeps Redo', async ({ person, page }) => {
  await drawSquare(person, '5 m');
  await person.press('Undo', /Change units$/);
  await person.choose('cm');
  await person.press('Done', 'Redo');
  await expect(page.getByTestId('total-area')).toHaveText(/^40,000 cm²/);
});
