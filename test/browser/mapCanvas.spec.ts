import { mergeTests } from '@playwright/test';

import { plotCorners, PLOTS } from '../../dev/tiles/neighbourhood';
import { expect, test as withBackend } from './support/backend';
import {
  colourAt,
  mapToPage,
  openMapAt,
  SEARCH_ZOOM,
  startMapTrial,
  test as withTiles,
} from './support/maps';
import type { Person, XY } from './support/Person';

const test = mergeTests(withBackend, withTiles);

const ORANGE = [250, 132, 0];
const ROOF = [154, 95, 75];
const LAWN = [91, 134, 80];
const BLANK = [213, 221, 225];

/** The stand-in's 30 × 30 m plot, anticlockwise from its south-west corner. */
const PLOT = plotCorners({ lat: 51.5, lng: -0.12 }, PLOTS[1]);
const inPlot = (east: number, north: number) => ({
  lat: PLOT[0].lat + ((PLOT[2].lat - PLOT[0].lat) * north) / 30,
  lng: PLOT[0].lng + ((PLOT[2].lng - PLOT[0].lng) * east) / 30,
});
const MIDDLE = `${inPlot(15, 15).lat}, ${inPlot(15, 15).lng}`;

const expectColour = (person: Person, point: XY, colour: number[]) =>
  expect
    .poll(() => colourAt(person, point), { timeout: 40_000 })
    .toEqual(colour.map((channel) => expect.closeTo(channel, -1)));

/** Pinches about the centre of the stage, which multiplies the map's scale by `factor`. */
async function zoomOut(person: Person, factor: number) {
  const { x, y, width, height } = (await person.page.getByTestId('stage').boundingBox())!;
  const getTouchPoints = (radius: number): XY[] =>
    [-radius, radius].map((offset) => [x + width / 2, y + height / 2 + offset]);
  await person.slide(getTouchPoints(160), getTouchPoints(160 * factor));
}

test('check 6: a traced plot has its known area, in both units', async ({ person, page }) => {
  const toPage = await startMapTrial(person, MIDDLE);
  // The house ends 13 m into the plot, so the imagery lies where the touches are measured.
  await expectColour(person, toPage(inPlot(12.3, 25)), ROOF);
  await expectColour(person, toPage(inPlot(13.7, 25)), LAWN);
  await expect(page.getByText('Made-up imagery for development')).toBeVisible();

  await person.tapScreen(...[...PLOT, PLOT[0]].map(toPage));
  const area = page.getByTestId('layer-area');
  await expect(area).toHaveText(/[89]\d\d(\.\d)? m²\s+9,\d{3} ft²/);
  const [metric, imperial] = (await area.innerText()).replace(',', '').split('\n').map(parseFloat);
  expect(metric / 900).toBeCloseTo(1, 2);
  expect((imperial * 0.3048 ** 2) / 900).toBeCloseTo(1, 2);
});

test('the loupe shows the ground under the finger at 3×', async ({ person, page }) => {
  const toPage = await startMapTrial(person, MIDDLE);
  await page.getByTestId('map').waitFor();
  await person.slide([toPage(inPlot(29, 5))], [toPage(inPlot(11, 25))], { lift: false, steps: 7 });
  const loupe = page.getByTestId('loupe');
  await (await loupe.elementHandle())!.waitForElementState('stable');
  const { x, y, width } = (await loupe.boundingBox())!;
  // The 2 m to the house's east wall are 10.8 points on the stage.
  await expectColour(person, [x + width / 2 + 26, y + width / 2], ROOF);
  await expectColour(person, [x + width / 2 + 39, y + width / 2], LAWN);
});

test('the imagery keeps to the fingers during a pinch and after it', async ({ person, page }) => {
  const toPage = await startMapTrial(person, MIDDLE);
  await page.getByTestId('map').waitFor();
  const [x, y] = toPage(inPlot(13, 25));
  await person.slide(
    [
      [x, y],
      [x + 80, y],
    ],
    [
      [x - 60, y + 90],
      [x + 100, y + 90],
    ],
    { lift: false },
  );
  await expectColour(person, [x - 66, y + 90], ROOF);
  await expectColour(person, [x - 54, y + 90], LAWN);
  await person.touch('touchEnd');
  await expectColour(person, [x - 66, y + 90], ROOF);
  await expectColour(person, [x - 54, y + 90], LAWN);
});

test('a project reopens at its last centre and zoom', async ({ person, page, backend }) => {
  await backend.signIn(person);
  await person.press('New project');
  const toInitialPage = await openMapAt(person, MIDDLE);
  const lastCenter = inPlot(25, 5);
  await person.press('Select/Move');
  await person.slide([toInitialPage(lastCenter)], [toInitialPage(inPlot(15, 15))]);
  await zoomOut(person, 1 / 2);
  const toPage = await mapToPage(person, lastCenter, SEARCH_ZOOM - 1);
  await person.press('Line');
  await person.tapScreen(...[...PLOT, PLOT[0]].map(toPage));
  await person.press('Back');
  await person.button(/^Untitled/).waitFor();

  await page.reload();
  await person.press(/^Untitled/);
  for (const corner of PLOT) await expectColour(person, toPage(corner), ORANGE);
});

test('a shape across the antimeridian is drawn as it is measured', async ({ person, page }) => {
  await startMapTrial(person, '-16.8005, 180');
  await zoomOut(person, 1 / 4);
  const toPage = await mapToPage(person, { lat: -16.8005, lng: 180 }, SEARCH_ZOOM - 2);
  const corners = [
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
    { lat: -16.801, lng: -179.999 },
    { lat: -16.801, lng: 179.999 },
  ];
  await person.tapScreen(...[...corners, corners[0]].map(toPage));

  // GeographicLib's Planimeter returns 23,673.2 m² for these corners.
  await expect(page.getByTestId('layer-area')).toContainText('23,670 m²');
  await page.getByTestId('map').waitFor();
  await expectColour(person, toPage({ lat: -16.8, lng: 179.9995 }), ORANGE);
  await expectColour(person, toPage({ lat: -16.8, lng: -179.9995 }), ORANGE);
});

test('a long edge is drawn along its great circle', async ({ person, page }) => {
  await startMapTrial(person, '60, 0');
  for (let zoom = SEARCH_ZOOM; zoom > 2; zoom -= 4) await zoomOut(person, 1 / 16);
  const toPage = await mapToPage(person, { lat: 60, lng: 0 }, 2);
  await person.tapScreen(toPage({ lat: 60, lng: -20 }), toPage({ lat: 60, lng: 20 }));

  // At longitude 10°, tan(lat) = tan 60° × cos 10° / cos 20°: 13 points above the straight line.
  await page.getByTestId('map').waitFor();
  await expectColour(person, toPage({ lat: 61.15, lng: 10 }), ORANGE);
});

test('check 12: offline, a map project shows its vertices and area, and can be edited', async ({
  person,
  page,
  context,
  backend,
}) => {
  await backend.signIn(person);
  await person.press('New project');
  const atFirst = await openMapAt(person, MIDDLE);
  await person.tapScreen(...[...PLOT, PLOT[0]].map(atFirst));
  await expect(page.getByTestId('layer-area')).toHaveText(/^(899\.\d|900)/);
  await person.press('Back');
  await person.button(/^Untitled/).waitFor();

  // A new launch has not fetched the map's code yet.
  await page.reload();
  await person.button(/^Untitled/).waitFor();
  await context.setOffline(true);
  await person.press(/^Untitled/);
  await expect(page.getByText('Map unavailable offline')).toBeVisible();
  await expect(page.getByTestId('layer-area')).toHaveText(/^(899\.\d|900)/);
  const toPage = await mapToPage(person, inPlot(15, 15));
  for (const corner of PLOT) await expectColour(person, toPage(corner), ORANGE);
  await expectColour(person, toPage(inPlot(8, 55)), BLANK);

  await person.press('Select/Move');
  await person.slide([toPage(PLOT[2])], [toPage(inPlot(30, 20))]);
  await expect(page.getByTestId('layer-area')).toHaveText(/^(749\.\d|750)/);

  await context.setOffline(false);
  await expectColour(person, toPage(inPlot(8, 55)), ROOF);
  await expect(page.getByText('Map unavailable offline')).toBeHidden();
  await expect(page.getByTestId('plain-shapes')).toHaveCount(0);

  // Now the map itself draws the vertices.
  await context.setOffline(true);
  await expectColour(person, toPage(inPlot(8, 55)), BLANK);
  await expectColour(person, toPage(PLOT[0]), ORANGE);
});

test('a refused key has its own notice, and drawing still works', async ({
  person,
  page,
  tiles,
}) => {
  tiles.faults.set('createSession', 'forbidden');
  const toPage = await startMapTrial(person, MIDDLE);
  await expect(page.getByText('No imagery: the map key was refused')).toBeVisible();
  await person.tapScreen(...[...PLOT, PLOT[0]].map(toPage));
  await expect(page.getByTestId('layer-area')).toHaveText(/^(899\.\d|900)/);
  expect(tiles.calls('2dtiles')).toEqual([]);
});

test('without WebGL, a notice says so and shapes are still drawn', async ({ person, page }) => {
  await page.evaluate(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  const toPage = await startMapTrial(person, MIDDLE);
  await expect(page.getByText('No imagery: this browser lacks WebGL')).toBeVisible();
  await person.tapScreen(...[...PLOT, PLOT[0]].map(toPage));
  await expect(page.getByTestId('plain-shapes')).toBeVisible();
  await expectColour(person, toPage(PLOT[1]), ORANGE);
});

test('after a rate limit and a lapsed token, the imagery returns by itself', async ({
  person,
  page,
  tiles,
}) => {
  tiles.faults.set('2dtiles', 'rateLimitExceeded');
  const toPage = await startMapTrial(person, MIDDLE);
  await expect(page.getByText('Map usage limit reached')).toBeVisible();
  tiles.expireTokens();
  tiles.faults.clear();
  await expectColour(person, toPage(inPlot(8, 25)), ROOF);
  await expect(page.getByText('Map usage limit reached')).toBeHidden();
});

test('Add my position measures a walked field, and questions a rough fix', async ({
  person,
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await startMapTrial(person, '45, -93');
  const corners = [
    [45, -93, 3],
    [45, -92.999, 4],
    [45.001, -92.999, 5],
    [45.001, -93, 35],
  ];
  for (const [latitude, longitude, accuracy] of corners) {
    // However slow this machine is, the fix is still fresh when the button is pressed.
    await page.clock.setFixedTime(new Date());
    await context.setGeolocation({ latitude, longitude, accuracy });
    if (accuracy > 3)
      await expect(page.getByTestId('gps-accuracy')).toContainText(`±${accuracy} m`);
    await person.press('Add my position');
    await expect(person.button('Undo')).toBeEnabled();
  }
  await expect(page.getByText('This position is rough')).toBeVisible();
  await person.press('Add anyway', 'Close');
  await expect(page.getByTestId('layer-area')).toContainText('8,743 m²');
});
