import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

/** Counts on round the ring in either direction. */
export const around = <Item>(ring: readonly Item[], index: number): Item =>
  ring[((index % ring.length) + ring.length) % ring.length];

export const lengthAround = (ring: readonly Point[]): number =>
  ring.reduce((sum, point, at) => sum + distanceBetween(point, around(ring, at + 1)), 0);

/** `count` points at equal steps along the ring. */
export function evenlySpaced(ring: readonly Point[], count: number): Point[] {
  const spacing = lengthAround(ring) / count;
  const points: Point[] = [];
  let ahead = spacing / 2;
  ring.forEach((from, at) => {
    const to = around(ring, at + 1);
    const length = distanceBetween(from, to);
    for (; ahead < length; ahead += spacing) {
      points.push(add(from, multiply(subtract(to, from), ahead / length)));
    }
    ahead -= length;
  });
  return points;
}

/** The unit vector that points out of a clockwise ring, judged over `span` points either way. */
export function outwardAt(ring: readonly Point[], at: number, span: number): Point {
  const from = around(ring, at - span);
  const to = around(ring, at + span);
  const length = distanceBetween(from, to) || 1;
  return { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
}
