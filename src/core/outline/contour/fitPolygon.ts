import { cross, distanceBetween, dot, midpoint, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxIndex, getCyclic } from './rings';
import {
  fitSide,
  getLastPoint,
  intersectSides,
  joinSides,
  projectOnSide,
  type Side,
} from './sides';

/** Sides that turn by less than about 30° form no corner. */
const MAX_CORNER_COSINE = 0.87;

/** In picture pixels. */
export interface FitOptions {
  /** The largest distance between a side and the contour. */
  tolerance: number;
  /** Limits for a defect: a rounded corner or a dent, which gets no side of its own. */
  maxDefectLength: number;
  maxDefectArea: number;
}

/** Douglas–Peucker subdivision. */
function splitIntoSides(points: Point[], tolerance: number): Side[] {
  const [from, to] = [points[0], points[points.length - 1]];
  const chord = distanceBetween(from, to);
  const getDeviation = (point: Point): number =>
    chord > tolerance
      ? Math.abs(cross(subtract(to, from), subtract(point, from))) / chord
      : distanceBetween(from, point);
  const splitIndex = findMaxIndex(points, getDeviation);
  if (getDeviation(points[splitIndex]) <= tolerance) return [fitSide(points)];
  return [
    ...splitIntoSides(points.slice(0, splitIndex + 1), tolerance),
    ...splitIntoSides(points.slice(splitIndex), tolerance),
  ];
}

/** Greedily merges adjacent sides that one line fits within `tolerance`. */
function mergeSides(initial: readonly Side[], tolerance: number): Side[] {
  const sides = [...initial];
  const joinWithNext = (index: number): Side =>
    joinSides(getCyclic(sides, index), getCyclic(sides, index + 1));
  const candidates = sides.map((_, index) => joinWithNext(index));
  while (sides.length > 3) {
    const bestIndex = findMaxIndex(candidates, ({ error }) => -error);
    const merged = candidates[bestIndex];
    if (merged.error > tolerance) break;
    sides[bestIndex] = merged;
    const removedIndex = (bestIndex + 1) % sides.length;
    sides.splice(removedIndex, 1);
    candidates.splice(removedIndex, 1);
    const index = sides.indexOf(merged);
    candidates[index] = joinWithNext(index);
    candidates[(index || sides.length) - 1] = joinWithNext(index - 1);
  }
  return sides;
}

const sumLengths = (sides: readonly Side[]): number =>
  sides.reduce((sum, { length }) => sum + length, 0);

/** True if the long sides `a` and `b` would form one corner or one line without `between`. */
function isDefect(a: Side, between: readonly Side[], b: Side, options: FitOptions): boolean {
  const [from, to] = [getLastPoint(a), b.points[0]];
  const span = distanceBetween(from, to);
  const isStraight = dot(a.direction, b.direction) > MAX_CORNER_COSINE;
  const isSupported = isStraight
    ? a.length + b.length >= span && joinSides(a, b).error <= options.tolerance
    : a.length + b.length >= 4 * span && Math.min(a.length, b.length) >= span;
  if (!isSupported) return false;
  const apex = isStraight ? from : intersectSides(a, b, midpoint(from, to), 2 * span);
  if (!apex) return false;

  const offsets = between.flatMap(({ points }) => points).map((point) => subtract(point, apex));
  const shoelaceSum = offsets
    .slice(1)
    .reduce((sum, offset, index) => sum + cross(offsets[index], offset), 0);
  return Math.abs(shoelaceSum) / 2 <= options.maxDefectArea;
}

function removeDefects(sides: readonly Side[], options: FitOptions): Side[] {
  const first = findMaxIndex(sides, ({ length }) => length);
  const end = first + sides.length;
  const retainedSides: Side[] = [];
  for (let index = first, nextIndex = index; index < end; index = nextIndex) {
    const side = getCyclic(sides, index);
    retainedSides.push(side);
    nextIndex = index + 1;
    const between: Side[] = [];
    for (let candidate = index + 2; candidate <= end; candidate++) {
      between.push(getCyclic(sides, candidate - 1));
      if (sumLengths(between) > options.maxDefectLength) break;
      if (isDefect(side, between, getCyclic(sides, candidate), options)) nextIndex = candidate;
    }
  }
  return retainedSides.length < 3 ? [...sides] : retainedSides;
}

function findVertex(previous: Side, side: Side, tolerance: number): Point {
  const [from, to] = [getLastPoint(previous), side.points[0]];
  const joint = midpoint(from, to);
  return (
    intersectSides(previous, side, joint, 2 * distanceBetween(from, to) + 6 * tolerance) ??
    midpoint(projectOnSide(previous, joint), projectOnSide(side, joint))
  );
}

/**
 * Split-and-merge approximation of a dense contour. Least-squares sides preserve its area, and
 * their intersections restore the corners that blur has rounded.
 */
export function fitPolygon(contour: readonly Point[], options: FitOptions): Point[] {
  const { tolerance } = options;
  const first = findMaxIndex(contour, (point) => distanceBetween(point, contour[0]));
  const closed = [...contour.slice(first), ...contour.slice(0, first + 1)];
  let sides = mergeSides(splitIntoSides(closed, tolerance), tolerance);
  let previousCount = Infinity;
  while (sides.length < previousCount) {
    previousCount = sides.length;
    sides = mergeSides(removeDefects(sides, options), tolerance);
  }
  return sides.map((side, index) => findVertex(getCyclic(sides, index - 1), side, tolerance));
}
