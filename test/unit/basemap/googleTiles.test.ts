import { createGoogleTiles } from '@/services/basemap/google/googleTiles';

import { startTileStandIn } from '../../../dev/tiles/tileStandIn';
import { startTileServer, type TileServer } from '../../support/tileServer';

const DAY_MS = 86_400_000;
const AREA = {
  bounds: { north: 51.501, south: 51.499, east: -0.119, west: -0.121 },
  center: { lat: 51.5, lng: -0.12 },
  level: 19,
};

let server: TileServer;
beforeEach(async () => void (server = await startTileServer()));
afterEach(() => server.close());

const google = (options = {}) =>
  createGoogleTiles({
    url: server.url,
    key: 'a key&more',
    language: 'en-GB',
    region: 'GB',
    highDpi: true,
    now: () => new Date(),
    ...options,
  });

/** Describes a place with a server that gives every call the same reply. */
async function describeWithReply(reply: unknown, center = AREA.center) {
  const fixed = await startTileStandIn({ host: '127.0.0.1', port: 0 }, (_, response) =>
    response.end(JSON.stringify(reply)),
  );
  return google({ url: `http://127.0.0.1:${fixed.port}` })
    .describe({ ...AREA, center })
    .finally(fixed.close);
}

test('one token serves many views, and the tile address that it gives works', async () => {
  const tiles = google();
  await tiles.describe(AREA);
  const imagery = await tiles.describe(AREA);

  expect(imagery).toMatchObject({
    deepestLevel: 21,
    provider: 'Google Maps',
    credit: 'Made-up imagery for development',
  });
  expect(server.calls('createSession')).toHaveLength(1);
  expect(Object.fromEntries(server.calls('viewport')[0].url.searchParams)).toEqual({
    key: 'a key&more',
    session: expect.any(String),
    zoom: '19',
    north: '51.501',
    south: '51.499',
    east: '-0.119',
    west: '-0.121',
  });
  const tile = await fetch(imagery.tileUrl.replace('{z}/{x}/{y}', '1/0/0'));
  expect(tile.headers.get('content-type')).toBe('image/jpeg');
});

test('the headers that restrict a key go with the token, viewport and tile calls', async () => {
  const tiles = google({ headers: { 'X-Android-Package': 'app.ambit.measure' } });
  await tiles.describe(AREA);
  await tiles.probe(AREA);
  for (const call of ['createSession', 'viewport', '2dtiles'] as const) {
    expect(server.calls(call)[0].headers['x-android-package']).toBe('app.ambit.measure');
  }
  expect(server.calls('2dtiles')[0].url.pathname).toBe('/v1/2dtiles/19/261969/174356');
});

test('a token is renewed before its expiry, without a failed call', async () => {
  let days = 0;
  const tiles = google({ now: () => new Date(Date.now() + days * DAY_MS) });
  const first = await tiles.describe(AREA);
  days = 13;
  expect((await tiles.describe(AREA)).tileUrl).toBe(first.tileUrl);
  days = 13.99;
  expect((await tiles.describe(AREA)).tileUrl).not.toBe(first.tileUrl);
  expect(server.calls('viewport')).toHaveLength(3);
});

test('a token that Google drops early is replaced', async () => {
  const tiles = google();
  const first = await tiles.describe(AREA);
  server.expireTokens();
  expect((await tiles.describe(AREA)).tileUrl).not.toBe(first.tileUrl);
});

test('a refusal that outlasts one new token is a refused key', async () => {
  const tiles = google();
  await tiles.describe(AREA);
  server.faults.set('viewport', 'forbidden');
  await expect(tiles.describe(AREA)).rejects.toMatchObject({ problem: 'refused' });
  expect(server.calls('createSession')).toHaveLength(2);
});

test.each(['rateLimitExceeded', 'quotaExceeded'] as const)(
  '%s is a limit, whatever its status',
  async (reason) => {
    const tiles = google();
    await tiles.describe(AREA);
    server.faults.set('2dtiles', reason);
    await expect(tiles.probe(AREA)).rejects.toMatchObject({ problem: 'limited' });
    expect(server.calls('createSession')).toHaveLength(1);
  },
);

test('a tile past the last level is no fault', async () => {
  await expect(google().probe({ ...AREA, level: 22 })).resolves.toBeUndefined();
});

test('without a key, nothing is sent', async () => {
  await expect(google({ key: '' }).describe(AREA)).rejects.toMatchObject({ problem: 'unkeyed' });
  expect(server.calls('createSession')).toEqual([]);
});

test('a reply without a session is not taken for a token', async () => {
  await expect(describeWithReply({})).rejects.toMatchObject({ problem: 'unreachable' });
});

test('the deepest level is the highest among the rectangles that hold the centre', async () => {
  const maxZoomRects = [
    { maxZoom: 12, north: 90, south: -90, west: -180, east: 180 },
    { maxZoom: 20, north: 52, south: 51, west: -1, east: 1 },
    { maxZoom: 22, north: 52, south: 51.6, west: -1, east: 1 },
    { maxZoom: 18, north: -16, south: -17, west: 179, east: -179 },
  ];
  const levelAt = async (lat: number, lng: number) =>
    (await describeWithReply({ session: 'token', expiry: '0', maxZoomRects }, { lat, lng }))
      .deepestLevel;
  expect([
    await levelAt(51.5, -0.12),
    await levelAt(-16.8, -179.9),
    await levelAt(-16.8, 0),
  ]).toEqual([20, 18, 12]);
});
