import { directionTo, joinAlong, ORIGIN, splitAlong } from '@/core/editing/shapes/directions';
import { add, multiply, subtract } from '@/core/geometry/vectors';
import type { Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';

import { createAngle, measureInPlane } from './dimensions';

const getMean = (points: Point[]): Point => multiply(points.reduce(add), 1 / points.length);

/** Rotates and translates `points` to their least-squares fit on `reference`. */
export function alignPoints(points: Point[], reference: Point[]): Point[] {
  const [mean, referenceMean] = [getMean(points), getMean(reference)];
  const offsets = points.map((point) => subtract(point, mean));
  const correlation = offsets
    .map((offset, index) => splitAlong(offset, subtract(reference[index], referenceMean)))
    .reduce(add);
  const rotation = directionTo(ORIGIN, correlation);
  return offsets.map((offset) => add(referenceMean, joinAlong(rotation, offset)));
}

/** Scales `sketch` so that its measured lines have the typed total length. */
export function scaleSketch(sketch: Point[], measurements: Measurement[]): Point[] {
  const lengths = measurements.filter(({ kind }) => kind !== 'angle');
  const typedTotal = lengths.reduce((sum, { value }) => sum + value, 0);
  const sketchTotal = lengths.reduce((sum, length) => sum + measureInPlane(sketch, length), 0);
  return sketch.map((point) => multiply(point, sketchTotal > 0 ? typedTotal / sketchTotal : 1));
}

/** Returns each corner's signed deviation from straight, in radians. */
const getTurns = (layer: Layer, points: Point[]): number[] =>
  points.map((_, index) => {
    const angle = createAngle(layer, index);
    return angle ? Math.PI - measureInPlane(points, angle) : 0;
  });

/** Ignores corners that `sketch` bends by at most `minTurn` radians. */
export function hasFlippedCorner(
  layer: Layer,
  points: Point[],
  sketch: Point[],
  minTurn: number,
): boolean {
  const turns = getTurns(layer, points);
  return getTurns(layer, sketch).some(
    (turn, index) => Math.abs(turn) > minTurn && turn * turns[index] < 0,
  );
}

/** Returns the sum of the squared differences between the corners of `points` and `sketch`. */
export function getSketchDeviation(layer: Layer, points: Point[], sketch: Point[]): number {
  const turns = getTurns(layer, points);
  return getTurns(layer, sketch).reduce((sum, turn, index) => sum + (turn - turns[index]) ** 2, 0);
}
