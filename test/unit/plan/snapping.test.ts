import { createPointSnap } from '@/core/editing/touch/snap';
import { getSignedArea } from '@/core/geometry/polygons';
import { add, distanceBetween } from '@/core/geometry/vectors';
import { getRingEdges } from '@/core/plan/rooms/regions';
import { alignFaces } from '@/core/plan/rooms/alignFaces';
import { createPlanSource } from '@/core/plan/snapping/createPlanSource';
import { indexLines, indexWallFaces } from '@/core/plan/snapping/indexPlan';
import { createEdgeBand, indexBands } from '@/core/plan/walls/axes';
import { lineTool } from '@/core/scale/marks';
import { getImageSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import { createFrameChannel } from '@/services/bridge/frameChannel';
import type { Point, Position } from '@/types/geometry.types';
import type { PackedSegments } from '@/types/plan.types';

import {
  drawHouse,
  drawRectangle,
  THIN,
  toPlanPixels,
  type PlanPath,
  type XY,
} from '../../support/floorPlans';
import { createGeometry, createModel } from '../../support/planGeometry';

function createSource(plan: PlanPath[]) {
  const lines = indexLines(createGeometry(plan));
  return createPlanSource(lines, indexWallFaces(createModel(plan), lines));
}

const paths = drawHouse('hatched');
const source = createSource(paths);
// About 68 pt to the metre, so a partition is 6.8 pt thick.
const viewport = createViewport(
  getImageSurface(null),
  { center: toPlanPixels([2.5, 2]), scale: 0.7 },
  { width: 390, height: 520 },
);

const getFinger = (point: XY, [x, y]: XY) => add(viewport.toScreen(toPlanPixels(point)), { x, y });

const snapNear = (point: XY, offset: XY, neighbours: XY[] = []) =>
  createPointSnap([source], viewport)(
    getFinger(point, offset),
    neighbours.map((each) => toPlanPixels(each)),
  );

function expectAt(position: Position, expected: XY) {
  expect(distanceBetween(position as Point, toPlanPixels(expected))).toBeLessThan(0.2);
}

test.each<XY>([
  [4, 4],
  [-4, 4],
  [4, -4],
  [-4, -4],
])('a touch %d, %d pt from the next corner of a room snaps to it', (x, y) => {
  expectAt(snapNear([5, 4], [x, y], [[5, 0]]).position, [5, 4]);
});

test('of two corners that are equally near, the one along the wall from the previous point wins', () => {
  const stub = { rings: [drawRectangle([4, 0, 4.1, 1.2])], color: '#555555' };
  const stubSource = createSource([...drawHouse('filled'), stub]);
  const snapFrom = (previous: XY) =>
    createPointSnap([stubSource], viewport)(getFinger([4.05, 1.2], [0, 4]), [
      toPlanPixels(previous),
    ]).position;
  expectAt(snapFrom([4, 0]), [4, 1.2]);
  expectAt(snapFrom([4.1, 0]), [4.1, 1.2]);
});

test('a touch just across a partition snaps to the corner of the room being traced', () => {
  expectAt(snapNear([5, 0], [8, 4], [[0, 0]]).position, [5, 0]);
});

test("an exact touch reaches the next room's corner", () => {
  expectAt(snapNear([5.1, 0], [0.5, 0.5]).position, [5.1, 0]);
});

test.each<[string, XY, XY]>([
  ['the room that the view frames', [2.5, 2], [5, 0]],
  ['the nearer room if the view frames neither', [4.9, 2], [5.1, 0]],
])('a first touch inside a partition snaps to %s', (_, center, expected) => {
  const view = createViewport(
    viewport.surface,
    { ...viewport.camera, center: toPlanPixels(center) },
    viewport.size,
  );
  const finger = view.toScreen(toPlanPixels([5.065, 0.04]));
  expectAt(createPointSnap([source], view)(finger).position, expected);
});

test('a side across open floor meets the wall at a right angle', () => {
  expectAt(snapNear([5, 2.8], [-4, 4], [[0, 2.8]]).position, [5, 2.8]);
});

test("a room's corner outranks a slightly nearer corner of trim", () => {
  const trim = { rings: [drawRectangle([4.9, 0, 5, 0.1])], color: '#555555' };
  const snap = createPointSnap([createSource([...drawHouse('filled'), trim])], viewport);
  expectAt(snap(getFinger([4.9, 0.06], [-3, 0])).position, [4.9, 0]);
});

test('a wall face attracts after a short step too', () => {
  expectAt(snapNear([5, 3.1], [-4, 0], [[5, 3]]).position, [5, 3.1]);
});

test("the corner where a counter meets a wall outranks the wall's face", () => {
  const kitchen = [
    ...drawHouse('filled'),
    { rings: [drawRectangle([4.4, 2.2, 5, 3])], width: THIN },
  ];
  const kitchenSource = createSource(kitchen);
  expectAt(createPointSnap([kitchenSource], viewport)(getFinger([5, 3], [-4, 4])).position, [5, 3]);
});

test('a side of a room that is off every line moves to the nearest one', () => {
  const toRing = (width: number) =>
    drawRectangle([0, 0, width, 2000])
      .slice(1)
      .map(([x, y]) => ({ x, y }));
  const lines = [3000, 3060].flatMap((width) => getRingEdges(toRing(width)));
  const aligned = alignFaces(toRing(2980), indexBands(lines.map((line) => createEdgeBand(line))));
  expect(Math.abs(getSignedArea(aligned))).toBeCloseTo(3000 * 2000);
});

test('the face on the side of the finger wins', () => {
  expectAt(snapNear([5.05, 3], [-5, 0]).position, [5, 3]);
  expectAt(snapNear([5.05, 3], [5, 0]).position, [5.1, 3]);
});

test('a wall outranks a nearer dimension line', () => {
  const { position } = snapNear([5, 1.2], [-4, 1]);
  expect((position as Point).x).toBeCloseTo(toPlanPixels([5, 0]).x, 0);
});

test('a wall outranks the hatching within it', () => {
  expectAt(snapNear([0, 3], [-4, 0]).position, [0, 3]);
});

test('two lines that cross give a corner', () => {
  expectAt(snapNear([2.2, 1.2], [4, -4]).position, [2.2, 1.2]);
});

test('before the walls are known, a corner along the line from the previous point ranks first', () => {
  const lines = indexLines(createGeometry(drawHouse('double line')));
  const snap = createPointSnap([createPlanSource(lines, null)], viewport);
  expectAt(snap(getFinger([5, 0], [5, 3]), [toPlanPixels([5, 1])]).position, [5, 0]);
});

test('the end of a line attracts', () => {
  expectAt(snapNear([9.6, 1.2], [4, 4]).position, [9.6, 1.2]);
});

test('a line that a later fill hides does not attract', () => {
  const mask = { rings: [drawRectangle([9.2, 0.9, 9.9, 1.5])], color: '#ffffff' };
  const maskedSource = createPlanSource(indexLines(createGeometry([...paths, mask])), null);
  const snap = createPointSnap([maskedSource], viewport);
  expect(snap(getFinger([9.6, 1.2], [4, 4])).snappedTo).toBeUndefined();
});

test('open floor does not snap', () => {
  expect(snapNear([3.5, 0.6], [0, 0]).snappedTo).toBeUndefined();
});

test("an index survives the channel to a phone's web view", async () => {
  const receiver = createFrameChannel(async () => {});
  const received = new Promise((resolve) => receiver.on(resolve));
  const sender = createFrameChannel(async (frame) =>
    receiver.receive(JSON.parse(JSON.stringify(frame))),
  );
  sender.post(indexLines(createGeometry(paths)));
  const snap = createPointSnap(
    [createPlanSource((await received) as PackedSegments, null)],
    viewport,
  );
  expectAt(snap(getFinger([2.2, 1.2], [4, 4])).position, [2.2, 1.2]);
});

test('both ends of a scale line snap', () => {
  const stroke = lineTool([], getFinger([-0.3, -0.3], [-4, -4]), viewport, [source]);
  const { marks } = stroke!(getFinger([8.9, -0.3], [4, -4]));
  expectAt(marks[0], [-0.3, -0.3]);
  expectAt(marks[1], [8.9, -0.3]);
});
