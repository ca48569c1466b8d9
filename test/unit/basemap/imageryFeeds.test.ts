import { ImageryFailure } from '@/core/basemap/ImageryFailure';
import { imageryParts } from '@/core/basemap/imageryParts';
import { createSignal } from '@/core/signal';
import { createMapView } from '@/core/stage/createStageView';
import { createImageryFeeds } from '@/services/basemap/imageryFeeds';

const IMAGERY = {
  tileUrl: 'tiles/{z}/{x}/{y}',
  deepestLevel: 20,
  provider: 'Maps',
  credit: 'First',
};
const wait = jest.advanceTimersByTimeAsync;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function watch({ zoom = 18, lng = -0.12 } = {}) {
  const source = { describe: jest.fn().mockResolvedValue(IMAGERY), probe: jest.fn() };
  const online = createSignal(true);
  const view = createMapView({ center: { lat: 51.5, lng }, scale: 2 ** zoom });
  view.resize({ width: 390, height: 600 });
  const feed = createImageryFeeds(source, online)(view.settled);
  const stop = feed.subscribe(() => {});
  const pan = () => {
    view.move({ from: { x: 0, y: 0 }, to: { x: 100, y: 0 }, zoom: 1 });
    view.settle();
  };
  await wait(0);
  return { source, online, feed, stop, pan };
}

test('the credit is refreshed once the view rests, and the tiles are kept', async () => {
  const { source, feed, pan } = await watch();
  const { edition } = feed.get();
  source.describe.mockResolvedValue({ ...IMAGERY, credit: 'Second' });
  for (let step = 0; step < 10; step++) {
    pan();
    await wait(100);
  }
  await wait(300);
  expect(source.describe).toHaveBeenCalledTimes(2);
  expect(feed.get()).toMatchObject({ edition, imagery: { credit: 'Second' } });
});

test('a view across the 180th meridian asks for tile level and bounds within range', async () => {
  const { source } = await watch({ lng: 180 });
  const [{ level, bounds }] = source.describe.mock.calls[0];
  expect(level).toBe(19);
  expect([bounds.west, bounds.east]).toEqual([
    expect.closeTo(179.9995, 4),
    expect.closeTo(-179.9995, 4),
  ]);
});

test.each([
  { zoom: 18, stretchedFrom: 17 },
  { zoom: 5, stretchedFrom: 20 },
])(
  'at zoom $zoom, shallower imagery leaves the map stretching from $stretchedFrom',
  async ({ zoom, stretchedFrom }) => {
    const { source, feed, pan } = await watch({ zoom });
    source.describe.mockResolvedValue({ ...IMAGERY, deepestLevel: 17 });
    pan();
    await wait(300);
    expect(imageryParts(feed.get(), 22)[0].source).toMatchObject({
      maxzoom: stretchedFrom,
      tileSize: 256,
    });
  },
);

test('offline there is no imagery and no call, and both return with the connection', async () => {
  const { source, online, feed, pan } = await watch();
  online.set(false);
  pan();
  await wait(120_000);
  expect(feed.get()).toMatchObject({ imagery: null, problem: 'offline' });
  expect(source.describe).toHaveBeenCalledTimes(1);
  online.set(true);
  await wait(0);
  expect(feed.get()).toMatchObject({ imagery: IMAGERY, problem: null });
});

test('a reply that arrives after the connection has gone is ignored', async () => {
  const { source, online, feed, pan } = await watch();
  source.describe.mockImplementation(
    () => new Promise((reply) => setTimeout(reply, 1000, IMAGERY)),
  );
  pan();
  await wait(500);
  online.set(false);
  await wait(2000);
  expect(feed.get()).toMatchObject({ imagery: null, problem: 'offline' });
});

test('retries wait twice as long each time, up to a minute, however the user pans', async () => {
  const { source, feed, pan } = await watch();
  const times: number[] = [];
  source.describe.mockImplementation(async () => {
    if (times.push(Date.now()) < 9) throw new ImageryFailure('limited');
    return IMAGERY;
  });
  while (times.length < 8) {
    pan();
    await wait(500);
  }
  expect(feed.get()).toMatchObject({ imagery: IMAGERY, problem: 'limited' });
  await wait(60_000);
  expect(times.slice(1).map((time, at) => (time - times[at]) / 1000)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);
  expect(feed.get().problem).toBeNull();
});

test('a refused key takes the imagery away and is tried once a minute', async () => {
  const { source, feed, pan, stop } = await watch();
  source.describe.mockClear().mockRejectedValue(new ImageryFailure('refused'));
  pan();
  await wait(61_000);
  expect(feed.get()).toMatchObject({ imagery: null, problem: 'refused' });
  expect(source.describe).toHaveBeenCalledTimes(2);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('failed tiles are explained by one probe, and fetched anew when that succeeds', async () => {
  const { source, feed } = await watch();
  const { edition } = feed.get();
  source.probe.mockRejectedValueOnce(new ImageryFailure('limited'));
  for (let tile = 0; tile < 12; tile++) feed.reportTileFailure();
  await wait(1000);
  expect(feed.get()).toMatchObject({ edition, problem: 'limited' });
  await wait(2000);
  expect(feed.get()).toMatchObject({ edition: edition + 1, problem: null });
  expect(source.probe).toHaveBeenCalledTimes(2);
});

test('one tile that always fails has the view fetched again only five times', async () => {
  const { feed } = await watch();
  const { edition } = feed.get();
  for (let round = 0; round < 20; round++) {
    feed.reportTileFailure();
    await wait(60_000);
  }
  expect(feed.get().edition).toBe(edition + 5);
});

test('tiles that fail behind a Wi-Fi sign-in page are reloaded after signing in', async () => {
  const { source, feed, pan } = await watch();
  const { edition } = feed.get();
  source.describe.mockRejectedValueOnce(new ImageryFailure('captivePortal'));
  pan();
  await wait(300);
  feed.reportTileFailure();
  expect(feed.get()).toMatchObject({ problem: 'captivePortal', imagery: IMAGERY });
  await wait(1000);
  expect(feed.get()).toMatchObject({ problem: null, edition: edition + 1 });
});
