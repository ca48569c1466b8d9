import { createGoogleTiles } from '@/services/basemap/google/googleTiles';
import { createXyzTiles } from '@/services/basemap/xyzTiles';

import { createTileStandIn, startTileStandIn } from '../../../dev/tiles/tileStandIn';

const AREA = {
  bounds: { north: 51.501, south: 51.499, east: -0.119, west: -0.121 },
  center: { lat: 51.5, lng: -0.12 },
  level: 19,
};

let server: Awaited<ReturnType<typeof startTileStandIn>>;
/** While it is set, every request gets an HTML page with this status. */
let pageStatus: number | null;
let requestedPath: string | undefined;

beforeEach(async () => {
  pageStatus = null;
  const standIn = createTileStandIn();
  server = await startTileStandIn({ host: '127.0.0.1', port: 0 }, (request, response) => {
    requestedPath = request.url;
    if (pageStatus === null) return standIn(request, response);
    response.writeHead(pageStatus, { 'Content-Type': 'text/html; charset=utf-8' }).end('<html>');
  });
});
afterEach(() => server.close());

const createGoogleSource = () =>
  createGoogleTiles({
    url: `http://127.0.0.1:${server.port}`,
    key: 'key',
    language: 'en-GB',
    region: 'GB',
    highDpi: false,
    now: () => new Date(),
  });

const createXyzSource = () =>
  createXyzTiles({
    url: `http://127.0.0.1:${server.port}/{z}/{y}/{x}.jpg`,
    credit: '© County survey',
    maxZoom: 10,
  });

describe('Google behind a Wi-Fi sign-in page', () => {
  test('the page is not taken for a token', async () => {
    pageStatus = 200;
    await expect(createGoogleSource().describe(AREA)).rejects.toMatchObject({
      problem: 'captivePortal',
    });
  });

  test.each(['describe', 'probe'] as const)(
    '%s reports the page once it has a token',
    async (call) => {
      const source = createGoogleSource();
      await source.describe(AREA);
      pageStatus = 200;
      await expect(source[call](AREA)).rejects.toMatchObject({ problem: 'captivePortal' });
    },
  );
});

describe('an XYZ source', () => {
  test('gives its own credit and deepest level', async () => {
    expect(await createXyzSource().describe(AREA)).toMatchObject({
      credit: '© County survey',
      deepestLevel: 10,
    });
  });

  test('probes the centre tile at its deepest level, and accepts that it is missing', async () => {
    pageStatus = 404;
    await createXyzSource().probe(AREA);
    expect(requestedPath).toBe('/10/340/511.jpg');
  });

  test.each([
    [200, 'captivePortal'],
    [511, 'captivePortal'],
    [403, 'refused'],
    [429, 'limited'],
    [502, 'unreachable'],
  ])('reports a page with status %d as %s', async (status, problem) => {
    pageStatus = status;
    await expect(createXyzSource().probe(AREA)).rejects.toMatchObject({ problem });
  });
});
