import { interpolatePoint } from '@/core/geometry/polygons';
import { add, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { SplitTarget } from '@/types/split.types';

import { SPLIT_SPAN, type SplitShape } from './splitShape';

export type SplitLine = [Point, Point];

/** As a fraction of the whole area. */
const RELATIVE_TOLERANCE = 1e-11;
const MIN_CHORD_FRACTION = 1e-9;
const MAX_ITERATION_COUNT = 60;

/** Returns the chords of `outline` that the line overlaps, each in its full length. */
export function findChords(outline: Point[], [start, end]: SplitLine): SplitLine[] {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const fractions: number[] = [];
  let from = outline[outline.length - 1];
  let fromSide = dx * (from.y - start.y) - dy * (from.x - start.x);
  for (const to of outline) {
    const toSide = dx * (to.y - start.y) - dy * (to.x - start.x);
    if (fromSide > 0 !== toSide > 0) {
      const { x, y } = interpolatePoint(from, to, fromSide / (fromSide - toSide));
      fractions.push(((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy));
    }
    from = to;
    fromSide = toSide;
  }
  fractions.sort((a, b) => a - b);
  const chords: SplitLine[] = [];
  for (let index = 0; index < fractions.length; index += 2) {
    const [entry, exit] = [fractions[index], fractions[index + 1]];
    // A line that only touches a corner has a chord of no length there.
    if (entry >= 1 || exit <= 0 || exit - entry < MIN_CHORD_FRACTION) continue;
    chords.push([interpolatePoint(start, end, entry), interpolatePoint(start, end, exit)]);
  }
  return chords;
}

/** Returns the line that spans all of `chords`, or null if there are none. */
export const joinChords = (chords: readonly SplitLine[]): SplitLine | null =>
  chords.length > 0 ? [chords[0][0], chords[chords.length - 1][1]] : null;

function getOffsetRange(outline: Point[], normal: Point): [number, number] {
  const offsets = outline.map((point) => dot(point, normal));
  return [offsets.reduce((a, b) => Math.min(a, b)), offsets.reduce((a, b) => Math.max(a, b))];
}

/** Returns the line's unit normal that points away from the nearer end of `outline`. */
export function getInwardNormal(outline: Point[], [start, end]: SplitLine): Point {
  const length = distanceBetween(start, end);
  const normal = { x: (start.y - end.y) / length, y: (end.x - start.x) / length };
  const [min, max] = getOffsetRange(outline, normal);
  return dot(start, normal) < (min + max) / 2 ? normal : multiply(normal, -1);
}

/** Sutherland–Hodgman. Separate pieces stay joined along the cut, which adds no area. */
function clipToHalfPlane(ring: Point[], normal: Point, offset: number): Point[] {
  const clipped: Point[] = [];
  let from = ring[ring.length - 1];
  let fromDistance = dot(from, normal) - offset;
  for (const to of ring) {
    const toDistance = to.x * normal.x + to.y * normal.y - offset;
    if (fromDistance < 0 !== toDistance < 0) {
      clipped.push(interpolatePoint(from, to, fromDistance / (fromDistance - toDistance)));
    }
    if (toDistance < 0) clipped.push(to);
    from = to;
    fromDistance = toDistance;
  }
  return clipped;
}

/** Finds the root of the increasing function `getError` by the Illinois method. */
function findRoot(getError: (x: number) => number, min: number, max: number): number {
  let older = { x: min, error: getError(min) };
  let newer = { x: max, error: getError(max) };
  for (let count = 0; count < MAX_ITERATION_COUNT; count++) {
    const x = newer.x - (newer.error * (newer.x - older.x)) / (newer.error - older.error);
    const error = getError(x);
    if (Math.abs(error) < RELATIVE_TOLERANCE) return x;
    older = error * newer.error < 0 ? newer : { x: older.x, error: older.error / 2 };
    newer = { x, error };
  }
  return newer.x;
}

function listFractions(target: SplitTarget, wholeArea: number): number[] {
  if (target.kind === 'area') return [target.area / wholeArea];
  if (target.kind === 'fraction') return [target.fraction];
  return Array.from({ length: target.count - 1 }, (_, index) => (index + 1) / target.count);
}

/** Returns the lines at right angles to `normal` that divide the net area as `target` asks. */
export function solveSplitLines(
  { outline, netRings, measureArea }: SplitShape,
  normal: Point,
  target: SplitTarget,
): SplitLine[] {
  const measureUpTo = (offset: number): number =>
    netRings.reduce(
      (sum, { ring, sign }) => sum + sign * measureArea(clipToHalfPlane(ring, normal, offset)),
      0,
    );
  const wholeArea = measureUpTo(Infinity);
  if (wholeArea === 0) return [];
  const [min, max] = getOffsetRange(outline, normal);
  const halfLine = multiply({ x: -normal.y, y: normal.x }, 10 * SPLIT_SPAN);
  return listFractions(target, wholeArea)
    .filter((fraction) => fraction < 1)
    .map((fraction) => {
      const offset = findRoot((x) => measureUpTo(x) / wholeArea - fraction, min, max);
      const middle = multiply(normal, offset);
      return joinChords(findChords(outline, [subtract(middle, halfLine), add(middle, halfLine)]));
    })
    .filter((line) => line !== null);
}
