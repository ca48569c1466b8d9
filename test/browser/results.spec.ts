import { expect, test } from './support/backend';
import type { Person } from './support/Person';
import { pngUpload } from './support/pictures';
import { expectSaved, projectCards } from './support/saved';
import { openPicture, setScale, startTrial, TRIAL_PX } from './support/trial';

const WARNING = 'Shape crosses itself; area may be wrong';

async function drawRectangle(person: Person, [left, top, right, bottom]: number[]) {
  await person.tapPicture(TRIAL_PX, [left, top], [right, top], [right, bottom], [left, bottom]);
  await person.press('Close');
}

const toggleCheckbox = (person: Person, name: string) =>
  person.page.getByRole('checkbox', { name, exact: true }).tap();

test.describe('layers of 2 m² and 3 m²', () => {
  test.beforeEach(async ({ person }) => {
    await startTrial(person);
    await drawRectangle(person, [100, 100, 300, 200]);
    await person.press('+ Layer');
    await drawRectangle(person, [100, 300, 400, 400]);
  });

  test('check 7: sum to 5 m², and to 3 m² with one hidden', async ({ person, page }) => {
    await expect(page.getByTestId('total-area')).toHaveText('5 m² 53.82 ft²');
    await person.press('Hide Layer 1');
    await expect(page.getByTestId('total-area')).toHaveText('3 m² 32.29 ft²');
  });

  test('have statistics and shape figures on Results', async ({ person, page }) => {
    await person.press('Results');
    await page.getByTestId('results-layer').first().tap();
    await page.getByTestId('results-statistics').tap();
    await expect(page.getByTestId('results-statistics')).toContainText(
      /Count2Mean2.5 m².*deviation0.7071 m²/s,
    );
    await expect(page.getByTestId('results-layer').first()).toContainText(
      /width2.236 m.*Circularity0.6981/s,
    );
  });

  test('change units on a tap of a figure, without changing Settings', async ({ person, page }) => {
    await page.getByTestId('total-area').tap();
    await person.choose('ha');
    await person.press('Done');
    await expect(page.getByTestId('total-area')).toHaveText('5 × 10⁻⁴ ha 53.82 ft²');
    await person.press('More', 'Settings');
    await expect(page.getByRole('radio', { name: 'm', exact: true })).toBeChecked();
  });

  test('do not take a material with invalid fields', async ({ person, page }) => {
    await person.press('Results', 'Add material');
    await person.choose('L');
    await person.type('Waste', '-5');
    await person.press('Save');
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
      'Enter a name',
      'Enter a waste from 0 to 100%',
      'Enter a depth to get L',
    ]);
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  });

  test('count towards a material only if they are ticked', async ({ person, page }) => {
    await person.press('Results', 'Add material');
    await person.type('Name', 'Mulch');
    await person.choose('L');
    await person.type('Depth', '7,5');
    await person.type('Pack size', '50');
    await toggleCheckbox(person, 'Layer 1');
    await person.press('Save');
    await expect(page.getByTestId('results-material')).toContainText(/150 L.*3 packs/s);
  });
});

test.describe('a bow-tie', () => {
  test.beforeEach(async ({ person, page }) => {
    await startTrial(person);
    await person.tapPicture(TRIAL_PX, [100, 100], [300, 300], [300, 100], [100, 300]);
    await person.press('Close');
    await expect(page.getByText(WARNING, { exact: true })).toBeVisible();
  });

  test('reads 0 m² and covers 2 m²', async ({ page }) => {
    await expect(page.getByTestId('layer-area')).toHaveText('0 m² 0 ft²');
    await expect(page.getByText('Covers 2 m² · 21.53 ft²')).toBeVisible();
  });

  test('leaves the stage at least 60% of the screen', async ({ page }) => {
    const stage = await page.getByTestId('stage').boundingBox();
    expect(stage!.height).toBeGreaterThanOrEqual(page.viewportSize()!.height * 0.6);
  });

  test('is marked at its crossing', async ({ person, page }) => {
    const [x, y] = (await person.pictureToPage(TRIAL_PX))([200, 200]);
    const mark = (await page.getByTestId('crossing-marks').first().boundingBox())!;
    expect(mark.x + mark.width / 2).toBeCloseTo(x, 0);
    expect(mark.y + mark.height / 2).toBeCloseTo(y, 0);
  });

  test('loses its warning during a drag that removes the crossing', async ({ person, page }) => {
    await person.press('Select/Move');
    await person.dragPicture(TRIAL_PX, [300, 100], [200, 400], { lift: false });
    await expect(page.getByTestId('layer-area')).toHaveText(/^3 m²/);
    await expect(page.getByText(WARNING)).toHaveCount(0);
  });
});

test('a warning that appears during a drag does not resize the stage', async ({ person, page }) => {
  await startTrial(person);
  await drawRectangle(person, [100, 100, 300, 300]);
  await person.press('Select/Move');
  const expectedBounds = await page.getByTestId('stage').boundingBox();
  await person.dragPicture(TRIAL_PX, [300, 100], [200, 400], { lift: false });
  await expect(page.getByText(WARNING)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('total-area')).toBeInViewport({ ratio: 1 });
  expect(await page.getByTestId('stage').boundingBox()).toEqual(expectedBounds);
});

test('"Covers" appears for overlapping layers, not for a shared wall', async ({ person, page }) => {
  await startTrial(person);
  await drawRectangle(person, [100, 100, 300, 200]);
  await drawRectangle(person, [100, 200, 300, 300]);
  await expect(page.getByTestId('total-area')).toHaveText(/^4 m²/);
  await expect(page.getByText(/^Covers/)).toHaveCount(0);

  await drawRectangle(person, [200, 150, 400, 250]);
  await expect(page.getByTestId('total-area')).toHaveText(/^6 m²/);
  await expect(page.getByText(/^Covers 5 m²/)).toBeVisible();
});

test('a cut-out is drawn hatched', async ({ person, page }) => {
  await startTrial(person);
  await drawRectangle(person, [100, 100, 300, 200]);
  await person.press('Edit Layer 1');
  await toggleCheckbox(person, 'Cut out');
  await person.press('Save');
  await expect(page.locator('path[fill^="url("]').first()).toBeVisible();
});

test('the lawn job: five cut-outs leave 5,800 ft², or 14 packs', async ({ person, page }) => {
  // The plan has 3 px per foot, and its origin is at (130, 80).
  const toPixels = (boundsInFeet: number[]) =>
    boundsInFeet.map((feet, index) => feet * 3 + (index % 2 === 0 ? 130 : 80));
  await openPicture(person, await pngUpload(TRIAL_PX, TRIAL_PX));
  await setScale(person, TRIAL_PX, [100, 250], [400, 250], '100 ft');
  await drawRectangle(person, toPixels([0, 0, 80, 125]));

  const cutouts = {
    House: [15, 30, 65, 70],
    Patio: [15, 70, 55, 100],
    Pool: [20, 80, 52, 96],
    Drive: [45, -10, 65, 30],
    Bed: [0, 117, 50, 125],
  };
  for (const [name, boundsInFeet] of Object.entries(cutouts)) {
    await person.press('+ Layer');
    await drawRectangle(person, toPixels(boundsInFeet));
    await person.press('Edit Layer 2');
    await person.type('Name', name);
    await toggleCheckbox(person, 'Cut out');
    await person.press('Save');
  }
  await person.press('Select Layer 1');
  await expect(page.getByTestId('total-area')).toHaveText('538.8 m² 5,800 ft²');
  await expect(page.getByTestId('layer-area')).toHaveText('538.8 m² 5,800 ft²');
  await expect(page.getByText('Gross 10,000 ft² · 929 m²')).toBeVisible();

  await person.press('Results', 'Add material');
  await person.type('Name', 'Turf');
  await person.type('Waste', '5');
  await person.type('Pack size', '450');
  await person.type('Price', '189.50');
  await person.press('Save');
  await expect(page.getByTestId('results-material')).toContainText(
    /6,090 ft².*14 packs.*2,653.00/s,
  );
});

test('a named cut-out, a material and a unit are restored as one undo step each', async ({
  person,
  page,
  backend,
}) => {
  await backend.signIn(person);
  await startTrial(person);
  await drawRectangle(person, [100, 100, 400, 400]);
  await drawRectangle(person, [200, 200, 300, 300]);
  await person.press('Edit Layer 2');
  await toggleCheckbox(person, 'Cut out');
  await person.choose('Layer 1');
  await person.press('Save', 'Results', 'Add material');
  await person.type('Name', 'Turf');
  await person.press('Save', 'Back');
  await page.getByTestId('total-area').tap();
  await person.choose('cm');
  await person.press('Done');
  await expectSaved(page);

  await page.reload();
  await projectCards(person).tap();
  await expect(page.getByTestId('total-area')).toHaveText(/^80,000 cm²/);
  await person.press('Undo', 'Results');
  await expect(page.getByTestId('results-material')).toContainText(/Turf.*8 m²/s);
  await person.press('Back', 'Undo', 'Results');
  await expect(page.getByTestId('results-layer').last()).toContainText('Cut out of Layer 1');
  await expect(page.getByTestId('results-material')).toHaveCount(0);
  await person.press('Back', 'Undo');
  await expect(page.getByTestId('total-area')).toHaveText(/^10 m²/);
});

test('a shape that is saved without a scale keeps the area of a later scale', async ({
  person,
  page,
  backend,
}) => {
  async function reopenProject() {
    await expectSaved(page);
    await page.reload();
    await projectCards(person).tap();
  }
  await backend.signIn(person);
  await openPicture(person, await pngUpload(TRIAL_PX, TRIAL_PX));
  await person.press('Skip');
  await drawRectangle(person, [100, 100, 300, 200]);
  await reopenProject();
  await person.press('Set scale to see area');
  await setScale(person, TRIAL_PX, [100, 400], [200, 400], '1 m');
  await reopenProject();
  await expect(page.getByTestId('total-area')).toHaveText('2 m² 21.53 ft²');
});
