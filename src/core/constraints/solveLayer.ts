import { leastBy } from '@/core/editing/shapes/lists';
import { isCollapsed } from '@/core/editing/shapes/vertices';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { add, multiply } from '@/core/geometry/vectors';
import type { Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Point, Surface } from '@/types/geometry.types';

import {
  getPlanePoints,
  isSatisfied,
  measureDimension,
  measureInPlane,
  wrapAngle,
} from './dimensions';
import { hasOverlongLength } from './hasOverlongLength';
import { copySketch, getSketchPoints, setMeasurements } from './measurements';
import { moveVertices } from './moveVertices';
import { alignPoints, getSketchDeviation, hasFlippedCorner, scaleSketch } from './sketchFit';
import { solvePoints } from './solvePoints';

/** One pass is exact in a plane. The sphere takes a few. */
const MAX_PASSES = 12;
/** As a share of the shortest typed length. */
const PERTURBATION = 0.01;
/** In square radians. It outweighs the deviation of any plausible sketch. */
const FLIP_PENALTY = 10;
/** In a partly measured shape, the flip of a straighter corner is not worth moving every vertex. */
const MIN_SIGNIFICANT_TURN = 3 * RADIANS_PER_DEGREE;

/** Converts `measurements` to the plane, allowing for the curves of `layer` and for the sphere. */
export function getPlaneTargets(
  surface: Surface,
  layer: Layer,
  points: Point[],
  measurements: Measurement[],
): Measurement[] {
  return measurements.map((measurement) => {
    const planar = measureInPlane(points, measurement);
    const actual = measureDimension(surface, layer, measurement);
    const { kind, value } = measurement;
    const target =
      kind === 'angle' ? value + wrapAngle(planar - actual) : value * (planar / actual);
    return { ...measurement, value: target };
  });
}

function solveFrom(
  start: Point[],
  surface: Surface,
  layer: Layer,
  measurements: Measurement[],
): Layer | null {
  let points = start;
  let moved = moveVertices(surface, layer, points);
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const solution = solvePoints(points, getPlaneTargets(surface, moved, points, measurements));
    if (!solution.isSolved) return null;
    points = solution.points;
    moved = moveVertices(surface, layer, points);
    if (measurements.every((measurement) => isSatisfied(surface, moved, measurement))) {
      return moved.segments.some((_, index) => isCollapsed(surface, moved, index)) ? null : moved;
    }
  }
  return null;
}

/** Moves the measured vertices slightly, because collinear ones have no gradient across their line. */
function perturbPoints(points: Point[], measurements: Measurement[]): Point[] {
  const lengths = measurements.filter(({ kind }) => kind !== 'angle');
  const measuredIndices = new Set(lengths.flatMap(({ indices }) => indices));
  const radius = PERTURBATION * Math.min(...lengths.map(({ value }) => value));
  return points.map((point, index) => {
    const direction = { x: Math.cos(index * index), y: Math.sin(index * index) };
    return measuredIndices.has(index) ? add(point, multiply(direction, radius)) : point;
  });
}

/**
 * Returns `layer` adjusted to `measurements`, or null if they conflict. It moves as little as it
 * can without flipping a corner. With `followsSketch`, it keeps the sketch's proportions instead.
 */
export function solveLayer(
  surface: Surface,
  layer: Layer,
  measurements: Measurement[],
  followsSketch: boolean,
): Layer | null {
  if (hasOverlongLength(layer, measurements)) return null;
  const current = getPlanePoints(surface, layer);
  const sketch = getSketchPoints(surface, layer);
  const solveFromCurrent = (): Layer | null =>
    solveFrom(current, surface, layer, measurements) ??
    solveFrom(perturbPoints(current, measurements), surface, layer, measurements);
  const solveFromSketch = (): Layer | null =>
    solveFrom(
      alignPoints(scaleSketch(sketch, measurements), current),
      surface,
      layer,
      measurements,
    );

  function findBestSolution(): Layer | null {
    if (followsSketch) return solveFromSketch() ?? solveFromCurrent();
    const nearest = solveFromCurrent();
    // Earlier values may have flipped a triangle while the shape was only partly measured.
    const isDetermined = measurements.length >= 2 * current.length - 3;
    const minTurn = isDetermined ? 0 : MIN_SIGNIFICANT_TURN;
    const isFlipped =
      nearest && hasFlippedCorner(layer, getPlanePoints(surface, nearest), sketch, minTurn);
    if (nearest && !isDetermined && !isFlipped) return nearest;
    return leastBy([nearest, solveFromSketch()], (solved) => {
      const points = getPlanePoints(surface, solved);
      // Rounded, so that `nearest` wins if both are the same shape.
      const deviation = Number(getSketchDeviation(layer, points, sketch).toFixed(4));
      return deviation + (hasFlippedCorner(layer, points, sketch, minTurn) ? FLIP_PENALTY : 0);
    });
  }

  const solved = findBestSolution();
  return solved && copySketch(surface, layer, setMeasurements(solved, measurements));
}
