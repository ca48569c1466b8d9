import { expect, test } from './support/fixtures';
import type { Person } from './support/Person';
import { jpegUpload, pngUpload } from './support/pictures';
import { openPicture, setScale, startTrial, TRIAL_PX } from './support/trial';

async function drawRectangle(person: Person) {
  await person.tapPicture(TRIAL_PX, [100, 100], [300, 100], [300, 200], [100, 200]);
  await person.press('Close');
}

test('checks 1 and 2: a JPG is scaled and traced, and reads 2 m² and 21.53 ft²', async ({
  person,
  page,
}) => {
  await openPicture(person, await jpegUpload(TRIAL_PX, TRIAL_PX));
  await expect(page.getByRole('heading', { name: 'Set Scale' })).toBeVisible();
  await expect(page.getByTestId('backdrop').locator('img')).toHaveJSProperty(
    'naturalWidth',
    TRIAL_PX,
  );

  await setScale(person, TRIAL_PX, [100, 400], [200, 400], '1');
  await drawRectangle(person);
  await expect(page.getByTestId('layer-area')).toHaveText('2 m² 21.53 ft²');
  await expect(page.getByTestId('total-area')).toHaveText('2 m² 21.53 ft²');
  await expect(page.getByTestId('perimeter')).toHaveText('6 m 19.69 ft');
});

test('a shape drawn with no scale gets its area later, and again with each new scale', async ({
  person,
  page,
}) => {
  await openPicture(person, await pngUpload(TRIAL_PX, TRIAL_PX));
  await person.press('Skip');
  await drawRectangle(person);
  await page.getByText('Set scale to see area').first().tap();
  await setScale(person, TRIAL_PX, [100, 400], [200, 400], '100 cm');
  await expect(page.getByTestId('total-area')).toHaveText(/^2 m²/);

  await person.press('More', 'Set Scale');
  await person.type('Length', '200');
  await person.press('Done');
  await expect(page.getByTestId('total-area')).toHaveText(/^8 m²/);
  await person.press('Undo');
  await expect(page.getByTestId('total-area')).toHaveText(/^2 m²/);
});

test('check 8: "+ Layer" is refused while the shape is open', async ({ person, page }) => {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [100, 100], [300, 100]);
  await person.press('+ Layer');
  await expect(page.getByText('Close the current shape first')).toBeVisible();
  await expect(page.getByTestId('layer-chip')).toHaveCount(1);
});

test('a layer is renamed, recoloured, duplicated and deleted', async ({ person, page }) => {
  await startTrial(person);
  await drawRectangle(person);
  await person.press('Edit Layer 1');
  await person.type('Name', ' ');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await person.type('Name', '<b>Lawn</b>');
  await person.choose('Green');
  await person.press('Save');
  await expect(page.getByTestId('layer-chip')).toContainText('<b>Lawn</b>2 m²');
  await expect(page.locator('path[fill="#12B76A"]')).toBeVisible();

  await person.press('Edit <b>Lawn</b>', 'Duplicate');
  await expect(page.getByTestId('total-area')).toHaveText(/^4 m²/);
  await person.press('Delete <b>Lawn</b> copy');
  await expect(page.getByTestId('total-area')).toHaveText(/^2 m²/);
  await person.press('Undo', 'Undo', 'Undo');
  await expect(page.getByTestId('layer-chip')).toContainText('Layer 1');
});

test('a pinch zooms exactly and leaves no vertex, and the view fits again', async ({
  person,
  page,
}) => {
  await startTrial(person);
  const width = async () => (await page.getByTestId('backdrop').boundingBox())!.width;
  const fitted = await width();
  await person.slide(
    [
      [170, 400],
      [270, 400],
    ],
    [
      [120, 400],
      [320, 400],
    ],
  );
  await expect.poll(width).toBeCloseTo(fitted * 2, 1);
  await expect(page.getByTestId('layer-chip')).toContainText('Empty');

  await person.press('Fit to screen');
  await expect.poll(width).toBeCloseTo(fitted, 1);
  await page.getByTestId('stage').dispatchEvent('wheel', { deltaY: -300 });
  await expect.poll(width).toBeCloseTo(fitted * 2, 1);
});

test('the loupe shows the picture at 3×, centred on the finger and clear of it', async ({
  person,
  page,
}) => {
  await startTrial(person);
  await person.dragPicture(TRIAL_PX, [100, 100], [250, 250], { lift: false });
  const loupe = page.getByTestId('loupe');
  await expect(async () => {
    const [glass, magnified, picture] = await Promise.all(
      [loupe, loupe.locator('img'), page.getByTestId('backdrop')].map(
        async (part) => (await part.boundingBox())!,
      ),
    );
    expect(magnified.width / picture.width).toBeCloseTo(3, 3);
    expect(magnified.x + magnified.width / 2).toBeCloseTo(glass.x + glass.width / 2, 1);
    expect(glass.y + glass.height).toBeLessThan(picture.y + picture.height / 2 - 22);
  }).toPass();
  await person.touch('touchEnd');
  await expect(loupe).toHaveCount(0);

  await person.press('Magnifier');
  await person.dragPicture(TRIAL_PX, [100, 100], [400, 250], { lift: false });
  await expect(page.getByTestId('perimeter')).toHaveText(/^1.5 m/);
  await expect(loupe).toHaveCount(0);
});

test('Settings, reached in a trial, changes the units of the figures', async ({ person, page }) => {
  await startTrial(person);
  await drawRectangle(person);
  await person.press('More', 'Settings');
  await person.choose('cm');
  await person.choose('yd');
  await page.goBack();
  await expect(page.getByTestId('stage')).toBeVisible();
  await expect(page.getByTestId('total-area')).toHaveText('20,000 cm² 2.392 yd²');
});

test('the sample asks for a tap on a room, and its kitchen has the size that it states', async ({
  person,
  page,
}) => {
  await person.press('Try a sample');
  await expect(page.getByTestId('hint')).toHaveText('Tap a room');
  await person.tapPicture(1400, [1075, 450]);
  await expect(page.getByTestId('total-area')).toHaveText(/^12 m²/);
  expect((await page.getByTestId('stage').boundingBox())!.height).toBeGreaterThan(844 * 0.6);
});
