import { directionTo } from '@/core/editing/shapes/directions';
import { add, dot, multiply } from '@/core/geometry/vectors';
import type { Measurement } from '@/types/constraints.types';
import type { Point } from '@/types/geometry.types';

import { measureInPlane, wrapAngle } from './dimensions';
import { computeGradient } from './gradients';
import { solveNormalEquations } from './solveNormalEquations';

/** Relative for lengths, and in radians for angles. */
const TOLERANCE = 1e-11;
/** Redundant measurements agree only to rounding, so the error can stall above `TOLERANCE`. */
const STALL_TOLERANCE = 5e-7;
const MAX_ITERATIONS = 30;
/** An iteration that leaves more than this share of the error is not converging. */
const MAX_ERROR_RATIO = 0.7;
const INITIAL_STEP = 0.25;
const MIN_STEP = 1e-5;
const MAX_STEP_COUNT = 80;
/** A step that rotates a measured line by over 15° may have jumped to a mirrored solution. */
const MIN_ROTATION_COSINE = Math.cos(Math.PI / 12);

export interface Solution {
  /** If not `isSolved`, the nearest that the points came to the measurements. */
  points: Point[];
  isSolved: boolean;
}

function getResidual(points: Point[], target: Measurement): number {
  const difference = target.value - measureInPlane(points, target);
  return target.kind === 'angle' ? wrapAngle(difference) : difference;
}

function getError(points: Point[], targets: Measurement[]): number {
  const errors = targets.map(
    (target) => getResidual(points, target) / (target.kind === 'angle' ? 1 : target.value),
  );
  return Math.max(...errors.map(Math.abs));
}

/** Applies the smallest displacement that satisfies the linearised `targets`. */
function applyNewtonStep(points: Point[], targets: Measurement[]): Point[] {
  const gradients = targets.map((target) => computeGradient(points, target));
  const residuals = targets.map((target) => getResidual(points, target));
  const multipliers = solveNormalEquations(gradients, residuals);
  if (!multipliers) return points;

  const moved = points.slice();
  gradients.forEach((gradient, row) => {
    for (const { index, derivative } of gradient) {
      moved[index] = add(moved[index], multiply(derivative, multipliers[row]));
    }
  });
  return moved;
}

function findNearbySolution(start: Point[], targets: Measurement[]): Point[] | null {
  let points = start;
  let error = getError(points, targets);
  for (let iteration = 0; iteration < MAX_ITERATIONS && error > TOLERANCE; iteration++) {
    const next = applyNewtonStep(points, targets);
    const nextError = getError(next, targets);
    if (!(nextError < error * MAX_ERROR_RATIO)) break;
    [points, error] = [next, nextError];
  }
  const isNearby = targets.every(
    ({ indices: [from, to] }) =>
      dot(directionTo(start[from], start[to]), directionTo(points[from], points[to])) >=
      MIN_ROTATION_COSINE,
  );
  return error <= STALL_TOLERANCE && isNearby ? points : null;
}

/**
 * Deforms `start` until it satisfies `measurements`, by numerical continuation. Each value moves
 * linearly to its target. No triangle of measured lines is flat on the way, so none can flip.
 */
export function solvePoints(start: Point[], measurements: Measurement[]): Solution {
  const initialValues = measurements.map((measurement) => measureInPlane(start, measurement));
  const interpolateTargets = (fraction: number): Measurement[] =>
    measurements.map((measurement, index) => ({
      ...measurement,
      value: initialValues[index] * (1 - fraction) + measurement.value * fraction,
    }));

  let points = start;
  let progress = 0;
  let step = INITIAL_STEP;
  for (let count = 0; count < MAX_STEP_COUNT && progress < 1 && step >= MIN_STEP; count++) {
    const fraction = Math.min(1, progress + step);
    const next = findNearbySolution(points, interpolateTargets(fraction));
    step = (fraction - progress) * (next ? 2 : 0.25);
    if (next) [points, progress] = [next, fraction];
  }
  return { points, isSolved: progress === 1 };
}
