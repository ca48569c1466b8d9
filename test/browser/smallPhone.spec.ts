import { expect, test } from './support/fixtures';
import { drawRoom } from './support/saved';

test.use({ viewport: { width: 320, height: 568 } });

test('the expanded layer list hides the rails until it collapses', async ({ person }) => {
  await drawRoom(person);
  await person.press('Layer list');
  await expect(person.button('More tools')).toBeHidden();
  await person.press('Layer list');
  await expect(person.button('More tools')).toBeVisible();
});

test('a deed is fitted to the stage that the closed panel leaves', async ({ person, page }) => {
  await person.press('Start trial', 'Measurements', 'Deed or site grid');
  await person.type('Calls or points', 'N 30° E 150\nS 60° E 100\nS 30° W 150\nN 60° W 100');
  await person.press('Preview', 'Add to grid');
  // A side is labelled only where its length fits on screen.
  await expect(page.getByText('100 ft', { exact: true })).toHaveCount(2);
});

test('a hidden toast leaves the page unscrollable', async ({ person, page }) => {
  await drawRoom(person);
  await person.press('Delete Layer 1', 'Undo deletion');
  await expect(page.getByText('Layer 1 deleted')).not.toBeInViewport();
  expect(await page.evaluate(() => document.body.scrollHeight)).toBe(568);
});
