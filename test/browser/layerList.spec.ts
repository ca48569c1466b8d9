import { getCentre } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import type { Person } from './support/Person';
import { startTrial, TRIAL_PX } from './support/trial';

async function check({ page }: Person, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).tap();
}

// Three squares of 1 m² each.
test.beforeEach(async ({ person }) => {
  await startTrial(person);
  for (const x of [100, 230, 360]) {
    await person.tapPicture(TRIAL_PX, [x, 50], [x + 100, 50], [x + 100, 150], [x, 150], [x, 50]);
  }
  await expect(person.page.getByTestId('total-area')).toContainText('3 m²');
});

test('a shape shows its name and area on the stage', async ({ page }) => {
  await expect(page.getByTestId('shape-label').filter({ hasText: 'Layer 2' })).toHaveText(
    'Layer 21 m²',
  );
});

test('selecting a layer in the strip moves none of its buttons', async ({ person }) => {
  const centre = await getCentre(person.button('Select Layer 2'));
  const expectedBox = await person.button('Hide Layer 2').boundingBox();
  await person.tapScreen(centre);
  await person.button('Edit Layer 2').waitFor();
  expect(await person.button('Hide Layer 2').boundingBox()).toEqual(expectedBox);
});

test('an upward swipe on the strip opens the list', async ({ person, page }) => {
  const [x, y] = await getCentre(person.button('Edit Layer 3'));
  await person.slide([[x, y]], [[x, y - 100]]);
  await expect(page.getByTestId('layer-section')).toContainText('All layers (3)3 m²');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a search filters the list', async ({ person, page }) => {
  await person.press('Layer list');
  await person.type('Search layers', '2');
  await expect(page.getByTestId('layer-chip')).toHaveText([/Layer 2/]);
});

test('checked layers are hidden together', async ({ person, page }) => {
  await person.press('Layer list');
  await check(person, 'Layer 1', 'Layer 3');
  await person.press('Hide selected');
  await expect(page.getByTestId('total-area')).toContainText('1 m²');
});

test('deleting checked layers is one undo step', async ({ person, page }) => {
  await person.press('Layer list');
  await check(person, 'All layers');
  await person.press('Delete selected');
  await expect(page.getByText('3 layers deleted')).toBeVisible();
  await person.press('Undo deletion');
  await expect(page.getByTestId('total-area')).toContainText('3 m²');
});

test('checked layers form a group with a subtotal', async ({ person, page }) => {
  await person.press('Layer list');
  await check(person, 'Layer 1', 'Layer 3');
  await person.press('Group');
  await person.type('Name', 'Beds');
  await person.press('Save');
  await expect(page.getByTestId('layer-section').nth(1)).toContainText('Beds (2)2 m²');
});

test('a new material goes on the checked layers only', async ({ person, page }) => {
  await person.press('Layer list');
  await check(person, 'Layer 1', 'Layer 3');
  await person.press('Material');
  await person.type('Name', 'Turf');
  await person.press('Save');
  await check(person, 'Layer 2');
  await person.press('Material');
  await expect(page.getByRole('dialog')).toContainText('On 2 of 3');
});

test('an upright tablet shows the list beside the stage', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  const heading = (await page.getByTestId('layer-section').boundingBox())!;
  expect(await page.getByTestId('stage').boundingBox()).toMatchObject({ x: 0, width: heading.x });
});
