import simplify from 'simplify-js';

import { boxAround } from '@/core/geometry/boxes';
import { add, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { stepsToLine } from '../shapes/directions';
import { leastBy } from '../shapes/lists';

/** Cutting corners loses area, so the tolerance in screen points shrinks with the sketch. */
const TOLERANCE = { perSpan: 1 / 400, least: 0.2, most: 1 } as const;
/** The part of a loop, at each end, that can be an overshoot. */
const OVERSHOOT = 0.25;
const MOST_OVERSHOT_POINTS = 200;

export function simplified(points: Point[]): Point[] {
  const { minX, minY, maxX, maxY } = boxAround(points);
  const tolerance = Math.sqrt((maxX - minX) * (maxY - minY)) * TOLERANCE.perSpan;
  return simplify(points, Math.max(TOLERANCE.least, Math.min(TOLERANCE.most, tolerance)), true);
}

const overshootOf = (points: Point[]): number =>
  Math.min(MOST_OVERSHOT_POINTS, Math.ceil(points.length * OVERSHOOT));

/** Drops the start of a stroke that retraces a path up to `end`, where that path stopped. */
export function trimRetracedStart(points: Point[], end: Point, reach: number): Point[] {
  const distances = points.map((point) => distanceBetween(point, end));
  let nearest = distances.findIndex((distance) => distance <= reach);
  if (nearest < 0) return points;
  while (nearest < points.length - 1 && distances[nearest + 1] < distances[nearest]) nearest++;
  const next = points.at(nearest + 1);
  const isAhead = next && dot(subtract(points[nearest], end), subtract(next, points[nearest])) > 0;
  return points.slice(isAhead ? nearest : nearest + 1);
}

/**
 * Ends a stroke just before its last `tailLength` points come nearest to `home`. Null if they never
 * come within `reach`.
 */
export function endedAt(
  points: Point[],
  home: Point,
  reach: number,
  tailLength = overshootOf(points),
): Point[] | null {
  const tail = points.slice(-tailLength);
  const nearest = leastBy(tail, (point) => distanceBetween(point, home));
  if (!nearest || distanceBetween(nearest, home) > reach) return null;
  return nearest === points.at(-1) && distanceBetween(nearest, home) > TOLERANCE.most
    ? points
    : points.slice(0, points.lastIndexOf(nearest));
}

/** The loop that a stroke makes where its end runs across its start, without the two loose ends. */
export function loopIn(points: Point[]): Point[] | null {
  const overshoot = overshootOf(points);
  for (let head = 0; head < overshoot; head++) {
    const [a, b] = [points[head], points[head + 1]];
    const step = subtract(b, a);
    for (let tail = Math.max(head + 3, points.length - overshoot); tail < points.length; tail++) {
      const c = points[tail - 1];
      const d = points[tail];
      const onHead = stepsToLine(a, step, c, d);
      if (!(onHead >= 0 && onHead < 1)) continue;
      const onTail = stepsToLine(c, subtract(d, c), a, b);
      if (onTail > 0 && onTail <= 1) {
        return [add(a, multiply(step, onHead)), ...points.slice(head + 1, tail)];
      }
    }
  }
  return null;
}
