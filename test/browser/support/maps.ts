import sharp from 'sharp';

import { startTileServer, type TileServer } from '../../support/tileServer';
import { test as base } from './fixtures';
import type { Person, XY } from './Person';

type Place = { lat: number; lng: number };

/** The zoom at which Map Search shows what it has found. */
export const SEARCH_ZOOM = 18;

/** Serves the made-up neighbourhood to every test. Join it to other fixtures with `mergeTests`. */
export const test = base.extend<{ tiles: TileServer }>({
  tiles: [
    async ({ ports }, provide) => {
      const tiles = await startTileServer(ports.tiles);
      await provide(tiles);
      await tiles.close();
    },
    { auto: true },
  ],
});

export async function searchFor(person: Person, text: string) {
  await person.type('Address or coordinates', text);
  await person.press('Search');
}

/** Converts places to page points, for a stage that is centred on `center` at this moment. */
export async function mapToPage(person: Person, center: Place, zoom = SEARCH_ZOOM) {
  const stage = person.page.getByTestId('stage');
  await (await stage.elementHandle())?.waitForElementState('stable');
  const { x, y, width, height } = (await stage.boundingBox())!;
  const perDegree = (512 * 2 ** zoom) / 360;
  const stretched = (lat: number) =>
    (Math.log(Math.tan(((90 + lat) * Math.PI) / 360)) * 180) / Math.PI;
  return ({ lat, lng }: Place): XY => [
    x + width / 2 + (((lng - center.lng + 540) % 360) - 180) * perDegree,
    y + height / 2 - (stretched(lat) - stretched(center.lat)) * perDegree,
  ];
}

/** Goes from New project to a map Canvas centred on "lat, lng". Returns its `mapToPage`. */
export async function openMapAt(person: Person, coordinates: string) {
  await person.press('Map');
  await searchFor(person, coordinates);
  await person.press('Use this view');
  await person.page.getByTestId('layer-area').waitFor();
  const [lat, lng] = coordinates.split(',').map(Number);
  return mapToPage(person, { lat, lng });
}

/** The same, from Welcome. */
export async function startMapTrial(person: Person, coordinates: string) {
  await person.press('Start trial');
  return openMapAt(person, coordinates);
}

/** The red, green and blue that the screen shows at a page point. */
export async function colourAt({ page }: Person, [x, y]: XY) {
  const shot = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  return [...(await sharp(shot).raw().toBuffer()).subarray(0, 3)];
}
