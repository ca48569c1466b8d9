import { interpolatePoint } from '@/core/geometry/polygons';
import { add, distanceBetween, dot, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { SplitTarget } from '@/types/split.types';

import { SPLIT_SPAN, type SplitShape } from './splitShape';

export type SplitLine = [Point, Point];

/** As a fraction of the whole area. */
const RELATIVE_TOLERANCE = 1e-11;
const MAX_ITERATION_COUNT = 60;

/**
 * Extends or trims a line so that it spans every chord of `outline` that it overlaps. Returns null
 * if it overlaps none.
 */
export function fitLineToOutline(outline: Point[], [start, end]: SplitLine): SplitLine | null {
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
  // Each chord runs from an even index to the next.
  const overlapped = fractions.filter((_, index) => {
    const entryIndex = index - (index % 2);
    return fractions[entryIndex] < 1 && fractions[entryIndex + 1] > 0;
  });
  if (overlapped.length === 0) return null;
  return [
    interpolatePoint(start, end, overlapped[0]),
    interpolatePoint(start, end, overlapped[overlapped.length - 1]),
  ];
}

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
      return fitLineToOutline(outline, [
        add(middle, multiply(halfLine, -1)),
        add(middle, halfLine),
      ]);
    })
    .filter((line) => line !== null);
}
