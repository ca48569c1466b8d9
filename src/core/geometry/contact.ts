import { orient2d } from 'robust-predicates';

import type { Point } from '@/types/geometry.types';
import type { Contact } from '@/types/measure.types';

import { distanceBetween } from './vectors';

/** Radians. Below this angle the intersection point is ill-conditioned, so it counts as a touch. */
const MIN_CROSSING_ANGLE = 1e-5;

/** Positive if `c` lies left of the line from `a` to `b`, with y up. Its sign is exact. */
export const sideOf = (a: Point, b: Point, c: Point): number =>
  orient2d(b.x, b.y, a.x, a.y, c.x, c.y);

const isBetween = (a: Point, b: Point, { x, y }: Point): boolean =>
  (a.x < b.x ? a.x <= x && x <= b.x : b.x <= x && x <= a.x) &&
  (a.y < b.y ? a.y <= y && y <= b.y : b.y <= y && y <= a.y);

const touchAt = (at: Point): Contact => ({ at, side: 0, fractions: [0, 0] });

/** Where the edge from `a` to `b` meets the edge from `c` to `d`. */
export function contactBetween(a: Point, b: Point, c: Point, d: Point): Contact | null {
  const ofA = sideOf(c, d, a);
  const ofB = sideOf(c, d, b);
  if (ofA * ofB > 0) return null;
  const ofC = sideOf(a, b, c);
  const ofD = sideOf(a, b, d);
  if (ofC * ofD > 0) return null;

  if (ofA !== 0 && ofB !== 0 && ofC !== 0 && ofD !== 0) {
    const along = ofA / (ofA - ofB);
    const sine = Math.abs(ofA - ofB) / (distanceBetween(a, b) * distanceBetween(c, d));
    return {
      at: { x: a.x + (b.x - a.x) * along, y: a.y + (b.y - a.y) * along },
      side: sine > MIN_CROSSING_ANGLE ? Math.sign(ofB) : 0,
      fractions: [along, ofC / (ofC - ofD)],
    };
  }
  if (ofA === 0 && isBetween(c, d, a)) return touchAt(a);
  if (ofB === 0 && isBetween(c, d, b)) return touchAt(b);
  if (ofC === 0 && isBetween(a, b, c)) return touchAt(c);
  return ofD === 0 && isBetween(a, b, d) ? touchAt(d) : null;
}

const foldAt = (before: Point, corner: Point, after: Point): Contact | null =>
  sideOf(before, corner, after) === 0 && !isBetween(before, after, corner) ? touchAt(corner) : null;

/** Where two edges of a ring meet, the lower index first. Neighbours meet only by doubling back. */
export function contactInRing(ring: readonly Point[], low: number, high: number): Contact | null {
  const next = high + 1 === ring.length ? 0 : high + 1;
  if (high === low + 1) return foldAt(ring[low], ring[high], ring[next]);
  if (next === low) return foldAt(ring[high], ring[low], ring[low + 1]);
  return contactBetween(ring[low], ring[low + 1], ring[high], ring[next]);
}
