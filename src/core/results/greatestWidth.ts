import { polygonHull } from 'd3-polygon';

import { cross, dot, subtract } from '@/core/geometry/vectors';
import type { Point, Position } from '@/types/geometry.types';
import type { Ring, Space } from '@/types/measure.types';

/** Rotating calipers: the pairs of a convex ring's corners that two parallel lines can touch. */
function oppositePairs(hull: readonly Point[]): [number, number][] {
  const next = (index: number): number => (index + 1) % hull.length;
  const edges = hull.map((corner, index) => subtract(hull[next(index)], corner));
  const pairs: [number, number][] = [];
  let far = 1;
  edges.forEach((edge, near) => {
    pairs.push([near, far]);
    while (next(far) !== near && (cross(edges[far], edge) > 0 || dot(edges[far], edge) > 0)) {
      far = next(far);
      pairs.push([near, far]);
    }
    pairs.push([near, next(far)]);
  });
  return pairs;
}

/** The distance between the ring's two farthest points: its greatest Feret diameter. */
export function greatestWidth(space: Space, { points, box }: Ring): number {
  const chart = space.chartAround(space.discAround(box, points[0]).center);
  const flat = points.map(chart.toPlane).map(({ x, y }): [number, number] => [x, y]);
  const hull = (polygonHull(flat) ?? flat).map(([x, y]) => ({ x, y }));
  const corners = hull.map(chart.fromPlane);

  let width = 0;
  let ends: Position[] = [];
  function tryPair(from: Position, to: Position): void {
    const distance = space.distance(from, to);
    if (distance > width) [width, ends] = [distance, [from, to]];
  }
  for (const [near, far] of oppositePairs(hull)) tryPair(corners[near], corners[far]);

  // A chart distorts a large shape, so let each end move to wherever is farthest from the other.
  for (let settled = 0; width > settled;) {
    settled = width;
    for (const end of ends) for (const point of points) tryPair(end, point);
  }
  return width;
}
