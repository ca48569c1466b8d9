import { mergeTests } from '@playwright/test';

import { SAMPLE_ROOMS, toSamplePixels } from '../support/sampleRooms';
import { expect, test as withBackend } from './support/backend';
import { getCentre, installClock, withPausedClock } from './support/doubleTap';
import { startMapTrial, test as withTiles } from './support/maps';
import type { Person, XY } from './support/Person';
import { pngUpload } from './support/pictures';
import { drawRoom, storedKeys } from './support/saved';
import { startTrial, TRIAL_PX } from './support/trial';

const test = mergeTests(withBackend, withTiles);

const SAMPLE_PX = 1400;

test("the inside corners of the sample's rooms do not snap across its walls", async ({
  person,
  page,
}) => {
  await person.press('Try a sample', 'Line');
  for (const { corners, area } of SAMPLE_ROOMS) {
    await person.tapPicture(SAMPLE_PX, ...corners, corners[0]);
    await expect(page.getByTestId('layer-area')).toContainText(area);
  }
  await expect(page.getByTestId('total-area')).toContainText('45.74 m²');
});

test("a tap 9 pt from the first corner closes the sample's living room", async ({
  person,
  page,
}) => {
  await person.press('Try a sample', 'Line');
  const toPage = await person.pictureToPage(SAMPLE_PX);
  const corners = toSamplePixels('0,1.2 0.6,1.2 2.4,0.2 4.2,1.2 4.8,1.2 4.8,5.2 0,5.2').map(toPage);
  await person.tapScreen(...corners, [corners[0][0] + 7, corners[0][1] - 7]);
  await expect(page.getByTestId('total-area')).toContainText('21 m²');
});

test('a snapped point shows a mark in the loupe until a slow slide escapes', async ({
  person,
  page,
}) => {
  await drawRoom(person);
  const [x, y] = (await person.pictureToPage(TRIAL_PX))([350, 150]);
  const snapMark = page.getByTestId('loupe').getByTestId('snap-sprite');
  // Snapping reaches its full radius once a worker has read the picture.
  await expect(async () => {
    // A second finger cancels the previous attempt.
    await person.touch('touchStart', [x + 4, y], [x, y + 50]);
    await person.touch('touchEnd');
    await person.touch('touchStart', [x + 4, y]);
    await expect(snapMark).toHaveCSS('opacity', '1', { timeout: 1000 });
  }).toPass();

  for (const offset of [5, 6, 7, 8]) {
    await person.touch('touchMove', [x + offset, y]);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await expect(snapMark).toHaveCSS('opacity', '0');
  await expect(page.getByTestId('loupe')).toBeVisible();
});

test('a freehand circle can be lifted and resumed behind its end', async ({ person, page }) => {
  await startTrial(person);
  await person.press('More tools', 'Freehand');
  const toPage = await person.pictureToPage(TRIAL_PX);
  for (const [start, end] of [
    [0, 270],
    [258, 360],
  ]) {
    for (let degrees = start; degrees <= end; degrees += 6) {
      const angle = (degrees * Math.PI) / 180;
      const point = toPage([250 + 200 * Math.cos(angle), 250 + 200 * Math.sin(angle)]);
      await person.touch(degrees === start ? 'touchStart' : 'touchMove', point);
    }
    await person.touch('touchEnd');
  }
  await expect(page.getByTestId('layer-area')).toContainText(/12\.5\d? m²/);
  await expect(page.getByText(/crosses itself/)).toBeHidden();
});

/** Draws a shape that crosses itself, so that a warning takes room, and selects a corner. */
async function selectCornerOfBowTie(person: Person) {
  const getCorner = async (x: number, y: number): Promise<XY> => {
    const stage = (await person.page.getByTestId('stage').boundingBox())!;
    return [stage.x + x, stage.y + y];
  };
  for (const [x, y] of [
    [120, 90],
    [180, 150],
    [180, 90],
    [120, 150],
    [120, 90],
  ]) {
    await person.tapScreen(await getCorner(x, y));
  }
  await expect(person.page.getByText(/crosses itself/)).toBeAttached();
  await person.press('Select/Move');
  await person.tapScreen(await getCorner(180, 90));
}

for (const viewport of [
  { width: 568, height: 320 },
  { width: 320, height: 568 },
]) {
  for (const source of ['picture', 'map']) {
    test(`at ${viewport.width} × ${viewport.height}, a selected corner on a ${source} leaves both rails`, async ({
      person,
      page,
    }) => {
      await page.setViewportSize(viewport);
      if (source === 'map') await startMapTrial(person, '45, -93');
      else await person.press('Try a sample', 'Line');
      await selectCornerOfBowTie(person);
      await person.button('More tools').tap({ trial: true });
      await person.press('Delete vertex');
      await expect(page.getByText(/crosses itself/)).toBeHidden();
    });
  }
}

test('a tap on "Add anyway" just as a good fix closes the dialog adds no corner', async ({
  person,
  page,
  context,
}) => {
  await installClock(page);
  await context.grantPermissions(['geolocation']);
  await startMapTrial(person, '45, -93');
  await context.setGeolocation({ latitude: 45, longitude: -93, accuracy: 35 });
  await person.press('Add my position');
  const buttonCentre = await getCentre(person.button('Add anyway'));

  await withPausedClock(page, async () => {
    await context.setGeolocation({ latitude: 45, longitude: -93, accuracy: 3 });
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await person.tapScreen(buttonCentre);
  });

  await person.press('Undo');
  await expect(person.button('Undo')).toBeDisabled();
});

test('"+ Layer" on an empty layer asks for a shape', async ({ person, page }) => {
  await person.press('Try a sample', '+ Layer');
  await expect(page.getByText('Draw a shape on Layer 1 first')).toBeVisible();
});

test("the toast's Undo restores a deleted material", async ({ person, page }) => {
  await drawRoom(person);
  await person.press('Results', 'Add material');
  await person.type('Name', 'Turf');
  await person.press('Save', 'Edit Turf', 'Delete material');
  await expect(page.getByText('Turf deleted')).toBeVisible();
  await person.press('Undo deletion');
  await expect(person.button('Edit Turf')).toBeVisible();
});

test('Back from the first Set Scale returns to New project and keeps no project', async ({
  person,
  page,
  backend,
}) => {
  await backend.signIn(person);
  await person.press('New project');
  await person.type('Name', 'Lawn');
  await person.pick('Image', await pngUpload());
  await page.getByTestId('backdrop').waitFor();
  await person.press('Back');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Lawn');
  await person.press('Back');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});
