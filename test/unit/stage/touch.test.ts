import { createPictureView } from '@/core/stage/createStageView';
import { createTouchRouter } from '@/core/stage/createTouchRouter';
import { LOUPE, loupeCorner } from '@/core/stage/loupe';
import { getOutlineRuns } from '@/core/stage/outlineRuns';

import { layerOf } from '../../support/projects';

const STAGE = { width: 390, height: 600 };
const finger = (id: number, x: number, y: number) => [{ id, x, y }];
const near = (x: number, y: number) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });

function stage({ pans = false } = {}) {
  const view = createPictureView({ width: 1000, height: 1000 });
  view.resize(STAGE);
  const touch = { pans, move: jest.fn(), release: jest.fn(), cancel: jest.fn() };
  const router = createTouchRouter(view, () => {});
  router.handlePressesWith(() => touch);
  return { view, touch, router, ground: (x, y) => view.live.get().toWorld({ x, y }) };
}

test('one finger places its point where it lifts', () => {
  const { router, touch } = stage();
  router.down(finger(0, 100, 100));
  router.move(finger(0, 140, 120));
  router.up(finger(0, 140, 120));
  expect(touch.release.mock.calls).toEqual([[{ x: 140, y: 120 }]]);
});

test('a pinch keeps the ground under both fingers, and places nothing', () => {
  const { router, touch, view, ground } = stage();
  const held = [ground(150, 300), ground(250, 300)];
  router.down(finger(0, 150, 300));
  router.down(finger(1, 250, 300));
  router.move(finger(0, 90, 320));
  router.move(finger(1, 330, 320));
  router.up(finger(1, 330, 320));
  router.up(finger(0, 90, 320));
  expect(held.map(view.settled.get().toScreen)).toEqual([near(90, 320), near(330, 320)]);
  expect(touch.cancel).toHaveBeenCalledTimes(1);
  expect(touch.release).not.toHaveBeenCalled();
});

test('a touch that pans follows the finger from its very start', () => {
  const { router, touch, view, ground } = stage({ pans: true });
  const held = ground(200, 300);
  router.down(finger(0, 200, 300));
  for (let x = 202; x <= 260; x += 2) router.move(finger(0, x, 300));
  router.up(finger(0, 260, 300));
  expect(view.settled.get().toScreen(held)).toEqual(near(260, 300));
  expect(touch.release).not.toHaveBeenCalled();
});

test('the ground stays put when a panel below the stage grows', () => {
  const { view, ground } = stage();
  const held = ground(120, 200);
  view.resize({ width: 390, height: 560 });
  expect(view.live.get().toScreen(held)).toEqual(near(120, 200));
});

test('the loupe is on the stage and clear of the finger, wherever that is', () => {
  const size = { width: 320, height: 340 };
  const radius = LOUPE.side / 2;
  for (let x = 0; x <= size.width; x += 10) {
    for (let y = 0; y <= size.height; y += 10) {
      const corner = loupeCorner({ x, y }, size);
      expect(Math.min(corner.x, corner.y, size.width - corner.x - LOUPE.side)).toBeGreaterThan(0);
      expect(Math.hypot(corner.x + radius - x, corner.y + radius - y) - radius).toBeGreaterThan(22);
    }
  }
});

test('moving a vertex redraws only the runs that it is in', () => {
  const viewport = stage().view.settled.get();
  const layer = layerOf(Array.from({ length: 256 }, (_, x) => ({ x, y: x % 5 })));
  const before = getOutlineRuns(layer, viewport);
  const moved = {
    ...layer,
    vertices: [{ ...layer.vertices[0], y: 99 }, ...layer.vertices.slice(1)],
  };
  const after = getOutlineRuns(moved, viewport);
  expect(after.map((run, at) => run === before[at])).toEqual([false, true, true, false]);
  expect(after).toEqual(getOutlineRuns(moved, { ...viewport }));
});
