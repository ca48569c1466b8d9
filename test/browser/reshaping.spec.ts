import { expect, test } from './support/backend';
import type { Person } from './support/Person';
import { startTrial, TRIAL_PX } from './support/trial';

async function drawLawn(person: Person) {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [100, 100], [400, 100], [400, 300], [100, 300], [100, 100]);
}

test('a bed is taken out of the lawn with one tap', async ({ person, page }) => {
  await drawLawn(person);
  await person.tapPicture(TRIAL_PX, [200, 150], [300, 150], [300, 250], [200, 250], [200, 150]);
  await expect(page.getByText('1 m² counted twice')).toBeVisible();
  await expect(page.getByTestId('overlap-marks')).toBeVisible();

  await person.press('Take out of Layer 1?');
  await expect(page.getByTestId('total-area')).toHaveText(/^6 m²/);
  await expect(page.getByTestId('layer-chip')).toHaveText([/5 m²/, /1 m²/]);
  await expect(page.getByTestId('overlap-marks')).toHaveCount(0);
});

test('a dragged line shows both areas, and splits the shape', async ({ person, page }) => {
  await drawLawn(person);
  await person.press('Shape actions', 'Split');
  await person.dragPicture(TRIAL_PX, [200, 140], [200, 240], { lift: false });
  await expect(page.getByText(/^2(\.0\d*)? m² \| 4(\.0\d*)? m²$/)).toBeVisible();
  await person.touch('touchEnd');

  await person.press('Split');
  await expect(page.getByTestId('layer-chip')).toHaveText([/part 1/, /part 2/]);
  await expect(page.getByTestId('total-area')).toHaveText(/^6 m²/);
});

test('two of three equal parts merge again', async ({ person, page }) => {
  await drawLawn(person);
  await person.press('Shape actions', 'Split');
  await person.type('Area or parts', '3 equal parts');
  await person.press('From top');
  await person.press('Split');
  await expect(page.getByTestId('layer-area')).toHaveText(/^2 m²/);

  await person.press('Shape actions');
  await person.press('Merge with Layer 1 part 2');
  await expect(page.getByTestId('layer-area')).toHaveText(/^4 m²/);
});

test('a ruler with a width has an area', async ({ person, page }) => {
  await startTrial(person);
  await person.press('More tools', 'Ruler');
  await person.tapPicture(TRIAL_PX, [100, 100], [400, 100], [400, 300]);
  await person.press('Path width');
  await person.type('Width', '40 cm');
  await person.press('Save');
  await expect(page.getByTestId('total-area')).toHaveText(/^2 m²/);
  await expect(page.getByTestId('path-fill')).toBeVisible();
});

test('a pitch shows the surface area beside the plan area', async ({ person, page }) => {
  await drawLawn(person);
  await person.press('Shape actions', 'Slope or pitch');
  await person.type('Slope', '9:12');
  await person.press('Save');
  await expect(page.getByText(/^Surface area \(9:12\) 7\.5 m²/)).toBeVisible();
  await expect(page.getByTestId('layer-area')).toHaveText(/^6 m²/);
});

test('a margin becomes a layer of its own', async ({ person, page }) => {
  await drawLawn(person);
  await person.press('Shape actions', 'Grow or shrink');
  await person.choose('Shrink');
  await person.type('Distance', '0.5');
  await page.getByRole('checkbox', { name: 'Margin as a layer' }).tap();
  await person.press('Apply');
  await expect(page.getByTestId('layer-area')).toHaveText(/^4 m²/);
  await expect(page.getByTestId('total-area')).toHaveText(/^6 m²/);
});
