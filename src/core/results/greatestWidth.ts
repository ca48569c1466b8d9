import { sortPointIndices } from '@/core/geometry/sortPointIndices';
import { cross, dot, subtract } from '@/core/geometry/vectors';
import { mapInSteps, POINTS_PER_STEP } from '@/core/steps';
import type { Point, Position } from '@/types/geometry.types';
import type { Ring, Space } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

const turnsClockwise = (a: Point, b: Point, c: Point): boolean =>
  (b.x - a.x) * (c.y - a.y) < (b.y - a.y) * (c.x - a.x);

/** Returns one half of the convex hull as indices, without its last point. */
function* buildHullChain(points: readonly Point[], order: Int32Array): Steps<number[]> {
  const chain: number[] = [];
  let size = 0;
  for (let rank = 0; rank < order.length; rank++) {
    const point = points[order[rank]];
    while (size > 1 && !turnsClockwise(points[chain[size - 2]], points[chain[size - 1]], point))
      size--;
    chain[size++] = order[rank];
    if ((rank + 1) % POINTS_PER_STEP === 0) yield;
  }
  return chain.slice(0, size - 1);
}

/** Andrew's monotone chain. Unlike a library's hull, it can pause. */
function* findHullIndices(points: readonly Point[]): Steps<number[]> {
  const order = sortPointIndices(points);
  const upper = yield* buildHullChain(points, order);
  return upper.concat(yield* buildHullChain(points, order.reverse()));
}

/** Rotating calipers: visits the pairs of a convex ring's corners that two parallel lines can touch. */
function* visitOppositePairs(
  hull: readonly Point[],
  visit: (near: number, far: number) => void,
): Steps {
  const getNext = (index: number): number => (index + 1) % hull.length;
  const edges = yield* mapInSteps(
    hull,
    (corner, index) => subtract(hull[getNext(index)], corner),
    POINTS_PER_STEP,
  );
  let far = 1;
  for (let near = 0; near < edges.length; near++) {
    const edge = edges[near];
    visit(near, far);
    while (getNext(far) !== near && (cross(edges[far], edge) > 0 || dot(edges[far], edge) > 0)) {
      far = getNext(far);
      visit(near, far);
      if ((far + 1) % POINTS_PER_STEP === 0) yield;
    }
    visit(near, getNext(far));
    if ((near + 1) % POINTS_PER_STEP === 0) yield;
  }
}

/** Returns the distance between the ring's two farthest points: its greatest Feret diameter. */
export function* measureGreatestWidth(space: Space, { points, box }: Ring): Steps<number> {
  const chart = space.chartAround(space.discAround(box, points[0]).center);
  const planePoints = yield* mapInSteps(points, chart.toPlane, POINTS_PER_STEP);
  const hullIndices = yield* findHullIndices(planePoints);

  let width = 0;
  let ends: Position[] = [];
  function tryPair(from: Position, to: Position): void {
    const distance = space.distance(from, to);
    if (distance > width) [width, ends] = [distance, [from, to]];
  }
  yield* visitOppositePairs(
    hullIndices.map((index) => planePoints[index]),
    (near, far) => tryPair(points[hullIndices[near]], points[hullIndices[far]]),
  );
  // A chart distorts a large shape, so let each end move to wherever is farthest from the other.
  for (let settled = 0; width > settled;) {
    settled = width;
    for (const end of ends)
      yield* mapInSteps(points, (point) => tryPair(end, point), POINTS_PER_STEP);
  }
  return width;
}
