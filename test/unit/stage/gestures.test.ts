import { TAP_TIMEOUT_MS } from '@/controllers/stage/createStageController';
import { createMapView, createPictureView } from '@/core/stage/createStageView';

import { advanceFrame, createTestStage } from './createTestStage';

const STAGE = { width: 390, height: 600 };
const closeToPoint = (x, y) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });

function createStage({
  pans = false,
  skipsTapPreview = false,
  view = createPictureView({ width: 1000, height: 1000 }),
} = {}) {
  view.resize(STAGE);
  const touch = { pans, skipsTapPreview, move: jest.fn(), release: jest.fn(), cancel: jest.fn() };
  const toWorld = (x, y) => view.live.get().toWorld({ x, y });
  return { ...createTestStage(view, () => touch), view, touch, toWorld };
}

test('one pointer releases where it lifts', () => {
  const { down, move, up, touch } = createStage();
  down(100, 100);
  move(140, 120);
  advanceFrame();
  up(140, 120);
  expect(touch.release.mock.calls).toEqual([[{ x: 140, y: 120 }, []]]);
});

test('a tap that skips its preview is released without a move', () => {
  const { down, up, touch } = createStage({ skipsTapPreview: true });
  down(100, 100);
  advanceFrame();
  up(100, 100);
  expect(touch.move).not.toHaveBeenCalled();
  expect(touch.release).toHaveBeenCalledTimes(1);
});

test('a touch that skips its tap preview is previewed once it is held', () => {
  const { down, touch } = createStage({ skipsTapPreview: true });
  down(100, 100);
  jest.advanceTimersByTime(TAP_TIMEOUT_MS);
  advanceFrame();
  expect(touch.move).toHaveBeenCalledTimes(1);
});

test('a burst of moves makes one tool call, with the latest position', () => {
  const { down, move, touch } = createStage();
  down(100, 100);
  touch.move.mockClear();
  for (const x of [110, 120, 130]) move(x, 100);
  advanceFrame();
  const skippedPoints = [110, 120].map((x) => ({ x, y: 100 }));
  expect(touch.move.mock.calls).toEqual([[{ x: 130, y: 100 }, skippedPoints]]);
});

test('a pinch keeps the picture under both pointers', () => {
  const { down, move, up, view, toWorld } = createStage();
  const grabbed = [toWorld(150, 300), toWorld(250, 300)];
  down(150, 300);
  down(250, 300, 1);
  move(90, 320);
  move(330, 320, 1);
  up(330, 320, 1);
  up(90, 320);
  expect(grabbed.map(view.settled.get().toScreen)).toEqual([
    closeToPoint(90, 320),
    closeToPoint(330, 320),
  ]);
});

test('a second pointer on the stage cancels the touch', () => {
  const { down, up, touch } = createStage();
  down(150, 300);
  down(250, 300, 1);
  up(250, 300, 1);
  up(150, 300);
  expect(touch.cancel).toHaveBeenCalledTimes(1);
  expect(touch.release).not.toHaveBeenCalled();
});

test('a second pointer outside the stage cancels the touch', () => {
  const { down, up, touch, isMultiTouch } = createStage();
  down(150, 300);
  isMultiTouch.set(true);
  up(150, 300);
  expect(touch.cancel).toHaveBeenCalledTimes(1);
  expect(touch.release).not.toHaveBeenCalled();
});

test('a lift outside the stage cancels the touch', () => {
  const { down, up, touch } = createStage();
  down(150, 580);
  up(150, 610);
  expect(touch.cancel).toHaveBeenCalledTimes(1);
  expect(touch.release).not.toHaveBeenCalled();
});

test('a pointer that leaves the stage and returns still releases', () => {
  const { down, move, up, touch } = createStage();
  down(150, 580);
  move(150, 610);
  advanceFrame();
  up(150, 590);
  expect(touch.release).toHaveBeenCalledWith({ x: 150, y: 590 }, []);
});

test('a touch that pans follows the pointer from its start', () => {
  const { down, move, up, view, toWorld } = createStage({ pans: true });
  const grabbed = toWorld(200, 300);
  down(200, 300);
  for (let x = 202; x <= 260; x += 2) move(x, 300);
  up(260, 300);
  expect(view.settled.get().toScreen(grabbed)).toEqual(closeToPoint(260, 300));
});

test('a pan that ends before the UI thread learns of it is not a tap', () => {
  const { down, move, up, touch, panningTouchId } = createStage({ pans: true });
  down(200, 300);
  panningTouchId.set(null);
  move(260, 300);
  up(260, 300);
  expect(touch.release).not.toHaveBeenCalled();
});

test('the view settles only when the last pointer lifts', () => {
  const { down, move, view } = createStage({ pans: true });
  const initialViewport = view.settled.get();
  down(200, 300);
  move(330, 400);
  advanceFrame();
  expect(view.live.get()).not.toBe(initialViewport);
  expect(view.settled.get()).toBe(initialViewport);
});

test('the UI thread adopts the wrapped camera after a pan across the antimeridian', () => {
  const view = createMapView({ center: { lat: 0, lng: 179.9 }, scale: 2 ** 8 });
  const { down, move, up, pose } = createStage({ pans: true, view });
  down(300, 300);
  move(100, 300);
  up(100, 300);
  expect(view.settled.get().camera.center).toMatchObject({ lng: expect.closeTo(-179.55, 2) });
  expect(pose.get().origin).toEqual(view.settled.get().origin);
});

test('the picture stays in place when a panel below the stage grows', () => {
  const { view, toWorld } = createStage();
  const position = toWorld(120, 200);
  view.resize({ width: 390, height: 560 });
  expect(view.live.get().toScreen(position)).toEqual(closeToPoint(120, 200));
});

// On a phone, calling any other function on the UI thread throws. Jest and browsers allow it.
test('the touch router calls only worklets', () => {
  const { router, emit } = createStage();
  const findNonWorklets = ([name, value]) => {
    if (value === undefined) return [name];
    if (typeof value !== 'function' || value === emit) return [];
    return value.__closure ? Object.entries(value.__closure).flatMap(findNonWorklets) : [name];
  };
  expect(Object.entries(router).flatMap(findNonWorklets)).toEqual([]);
});
