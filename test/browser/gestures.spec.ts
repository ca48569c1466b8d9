import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { colourAt } from './support/maps';
import type { XY } from './support/Person';
import { drawRoom } from './support/saved';
import { startTrial, TRIAL_PX } from './support/trial';

const SECOND_LAYER_INK = [47, 123, 255];
const FIRST_LAYER_FILL = [254, 240, 224];

const expectColor = (person, point: XY, color: number[]) =>
  expect
    .poll(() => colourAt(person, point))
    .toEqual(color.map((channel) => expect.closeTo(channel, -1)));

async function getCenter(locator: Locator): Promise<XY> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** The hint shows that the tap placed the first vertex, and Undo that there is no other. */
async function expectNextTapToPlaceFirstVertex(person) {
  await person.tapPicture(TRIAL_PX, [100, 100]);
  await expect(person.page.getByTestId('hint')).toHaveText('Tap the next corner');
  await person.press('Undo');
  await expect(person.page.getByTestId('hint')).toHaveText('Tap to place the first corner');
}

test('a pinch with one finger on a rail button or the layer strip adds no vertex', async ({
  person,
  page,
}) => {
  await startTrial(person);
  for (const control of [person.button('Curve'), page.getByTestId('layer-chip')]) {
    const onControl = await getCenter(control);
    await person.slide([onControl, [220, 400]], [onControl, [300, 300]]);
    await person.slide([[220, 400], onControl], [[300, 300], onControl]);
  }
  await expectNextTapToPlaceFirstVertex(person);
});

test('a finger that slides off the stage and lifts adds no vertex', async ({ person, page }) => {
  await startTrial(person);
  await person.slide([[220, 400]], [await getCenter(page.getByTestId('total-area'))]);
  await expectNextTapToPlaceFirstVertex(person);
});

test('a corner follows a drag of 4 pt', async ({ person, page }) => {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [100, 100], [300, 100], [300, 300], [100, 300]);
  await person.press('Close', 'Select/Move');
  // The picture is shown at 0.64 pt a pixel.
  await person.dragPicture(TRIAL_PX, [300, 300], [306, 300], { lift: false });
  await expect(page.getByTestId('total-area')).toHaveText(/^4\.06 m²/);
  await person.touch('touchEnd');
  await expect(page.getByTestId('loupe')).toHaveCount(0);
  await expect(page.getByTestId('total-area')).toHaveText(/^4\.06 m²/);
});

test("the loupe stays below a constrained line's angle and length", async ({ person, page }) => {
  await startTrial(person);
  await person.press('Constrained line');
  const stage = (await page.getByTestId('stage').boundingBox())!;
  await person.slide([[100, stage.y + 180]], [[195, stage.y + 180]], { lift: false });
  await expect(page.getByTestId('hint')).toHaveText(/^0° · /);
  const hint = (await page.getByTestId('hint').boundingBox())!;
  const loupe = (await page.getByTestId('loupe').boundingBox())!;
  expect(loupe.y).toBeGreaterThan(hint.y + hint.height);
});

test('Undo after straightening shows the original photo', async ({ person, page }) => {
  await drawRoom(person);
  const originalBox = await page.getByTestId('backdrop').boundingBox();
  await person.press('More', 'Set Scale');
  await person.choose('Straighten photo');
  await person.tapPicture(TRIAL_PX, [140, 120], [360, 120], [400, 330], [100, 330]);
  await person.press('Done');
  await expect(page.getByTestId('total-area')).toHaveText(/^\d\d,\d{3} mm²/);

  await person.press('Undo');
  await expect(page.getByTestId('total-area')).toHaveText(/^2 m²/);
  await expect.poll(() => page.getByTestId('backdrop').boundingBox()).toEqual(originalBox);
});

test('a shape that was off screen comes into view before the fingers lift', async ({ person }) => {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [420, 200], [490, 200], [490, 300], [420, 300]);
  await person.press('Close');
  const shapeCenter = (await person.pictureToPage(TRIAL_PX))([460, 285]);
  const getFingers = (radius: number): XY[] => [
    [200, 400 - radius],
    [200, 400 + radius],
  ];
  await person.slide(getFingers(60), getFingers(150));
  await person.slide(getFingers(150), getFingers(60), { lift: false });
  await expectColor(person, shapeCenter, FIRST_LAYER_FILL);
});

test('a layer of one corner stays visible while another layer is focused', async ({
  person,
  page,
}) => {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [100, 100], [300, 100], [300, 300]);
  await person.press('Close');
  await person.tapPicture(TRIAL_PX, [100, 400]);
  await page.getByTestId('layer-chip').getByText('Layer 1').tap();
  const corner = (await person.pictureToPage(TRIAL_PX))([100, 400]);
  await expectColor(person, corner, SECOND_LAYER_INK);
});
