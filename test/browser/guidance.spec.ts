import { expect, test } from './support/backend';
import { drawRoom, projectCards } from './support/saved';
import { TRIAL_PX } from './support/trial';

const PAN_HINT = 'Use two fingers to move and zoom';

test('a pan dismisses the two-finger hint', async ({ person, page }) => {
  await person.press('Try a sample');
  await page.getByTestId('backdrop').waitFor();
  await expect(page.getByText(PAN_HINT)).toBeVisible();
  await person.slide(
    [
      [150, 300],
      [250, 300],
    ],
    [
      [150, 350],
      [250, 350],
    ],
  );
  await expect(page.getByText(PAN_HINT)).toBeHidden({ timeout: 5000 });
});

test('the two-finger hint shows on the first Canvas only', async ({ person, page }) => {
  await person.press('Try a sample');
  await expect(page.getByText(PAN_HINT)).toBeVisible();
  await person.press('Back', 'Discard', 'Try a sample');
  await page.getByTestId('backdrop').waitFor();
  expect(await page.getByText(PAN_HINT).count()).toBe(0);
});

test('exactly one control is named "Auto outline", with More tools closed or open', async ({
  person,
}) => {
  await person.press('Try a sample');
  await expect(person.button('Auto outline')).toHaveCount(1);
  await person.press('More tools');
  await person.button('Ruler').waitFor();
  await expect(person.button('Auto outline')).toHaveCount(1);
});

test('Help opens offline from the Canvas, and the drawing stays', async ({
  person,
  page,
  context,
}) => {
  await drawRoom(person);
  await context.setOffline(true);
  await person.press('More', 'Help', 'Measure a lawn or a field');
  await expect(page.getByText(/^Choose Map/)).toBeVisible();
  await person.press('Back');
  await expect(page.getByTestId('total-area')).toContainText('2 m²');
});

test("a project's card shows its picture, its shape and its file name", async ({
  person,
  backend,
}) => {
  await backend.signIn(person);
  await drawRoom(person);
  await person.press('Back');
  const card = projectCards(person);
  await expect(card).toContainText('.png');
  await expect(card.locator('path')).toHaveCount(1);
  await expect(card.locator('img')).toHaveCount(1);
});

test("a project's card warns of ground that is counted twice", async ({ person, backend }) => {
  await backend.signIn(person);
  await drawRoom(person);
  await person.tapPicture(TRIAL_PX, [250, 200], [400, 400], [200, 400]);
  await person.press('Close', 'Back');
  await expect(projectCards(person)).toContainText('counted twice');
});
