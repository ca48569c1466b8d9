import { add, distanceBetween, midpoint, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

export const getCyclic = <Item>(ring: readonly Item[], index: number): Item =>
  ring[((index % ring.length) + ring.length) % ring.length];

export const getPerimeter = (ring: readonly Point[]): number =>
  ring.reduce((sum, point, index) => sum + distanceBetween(point, getCyclic(ring, index + 1)), 0);

/** `count` points at equal arc-length intervals. */
export function resampleRing(ring: readonly Point[], count: number): Point[] {
  const spacing = getPerimeter(ring) / count;
  const points: Point[] = [];
  let offset = spacing / 2;
  ring.forEach((from, index) => {
    const to = getCyclic(ring, index + 1);
    const length = distanceBetween(from, to);
    for (; offset < length; offset += spacing) {
      points.push(add(from, multiply(subtract(to, from), offset / length)));
    }
    offset -= length;
  });
  return points;
}

/** The outward unit normal of a clockwise ring, from the chord between `index ± span`. */
export function getNormal(ring: readonly Point[], index: number, span: number): Point {
  const from = getCyclic(ring, index - span);
  const to = getCyclic(ring, index + span);
  const length = distanceBetween(from, to) || 1;
  return { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
}

/** `count` points at `offset` outside a clockwise ring. */
export function offsetRing(ring: readonly Point[], count: number, offset: number): Point[] {
  const points = resampleRing(ring, count);
  return points.map((point, index) => add(point, multiply(getNormal(points, index, 1), offset)));
}

/** The vector to a point from the midpoint of the chord between `index ± span`. */
export const getSagitta = (ring: readonly Point[], index: number, span: number): Point =>
  subtract(ring[index], midpoint(getCyclic(ring, index - span), getCyclic(ring, index + span)));

export function findMaxIndex<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): number {
  const scores = items.map(getScore);
  return scores.reduce((best, score, index) => (score > scores[best] ? index : best), 0);
}
