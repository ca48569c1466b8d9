import { isSameLength } from '@/core/editing/shapes/locks';
import { segmentEnds } from '@/core/geometry/sampling';
import type { Constraint, Dimension, Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Point, Surface } from '@/types/geometry.types';

import {
  createSide,
  createSpan,
  getDimensionKey,
  getPlanePoints,
  isSatisfied,
  MAX_PLANNED_VERTICES,
} from './dimensions';

/** Returns the typed diagonals and angles that are still true. */
export function getConstraints(surface: Surface, layer: Layer): Measurement[] {
  if (!layer.constraints) return [];
  const indexById = new Map(layer.vertices.map(({ id }, index) => [id, index]));
  return layer.constraints.flatMap(({ kind, vertexIds, value }) => {
    const indices = vertexIds.map((id) => indexById.get(id) ?? -1);
    if (indices.includes(-1)) return [];
    // Deleting a vertex can turn a diagonal into a side.
    const dimension =
      kind === 'angle' ? { kind, indices } : createSpan(layer, indices[0], indices[1]);
    const measurement = { ...dimension, value };
    return isSatisfied(surface, layer, measurement) ? [measurement] : [];
  });
}

/** Returns every typed value of `layer`: its locked sides, then its diagonals and angles. */
export function getMeasurements(surface: Surface, layer: Layer): Measurement[] {
  const sides = layer.segments.flatMap(({ lockedLength }, index) =>
    lockedLength === null ? [] : [{ ...createSide(layer, index), value: lockedLength }],
  );
  return [...sides, ...getConstraints(surface, layer)];
}

export function omitDimension(measurements: Measurement[], dimension: Dimension): Measurement[] {
  const key = getDimensionKey(dimension);
  return measurements.filter((measurement) => getDimensionKey(measurement) !== key);
}

/** Replaces the typed values of `layer`, which must already satisfy `measurements`. */
export function setMeasurements(layer: Layer, measurements: readonly Measurement[]): Layer {
  const lockedLengths = new Map<number, number>();
  const constraints: Constraint[] = [];
  for (const { kind, indices, value } of measurements) {
    const vertexIds = indices.map((index) => layer.vertices[index].id);
    if (kind === 'side') lockedLengths.set(indices[0], value);
    else constraints.push({ kind, vertexIds, value });
  }
  const segments = layer.segments.map((segment, index) => {
    const lockedLength = lockedLengths.get(index) ?? null;
    return segment.lockedLength === lockedLength ? segment : { ...segment, lockedLength };
  });
  const hasConstraints = constraints.length > 0 || layer.constraints !== undefined;
  return hasConstraints ? { ...layer, segments, constraints } : { ...layer, segments };
}

export const releaseDimension = (surface: Surface, layer: Layer, dimension: Dimension): Layer =>
  setMeasurements(layer, omitDimension(getMeasurements(surface, layer), dimension));

const computeChecksum = (surface: Surface, layer: Layer): number =>
  layer.segments.reduce((sum, _, index) => sum + surface.distance(...segmentEnds(layer, index)), 0);

/** Returns the shape as the user last drew or dragged it, in metres. */
export function getSketchPoints(surface: Surface, layer: Layer): Point[] {
  const { sketch, vertices } = layer;
  const isCurrent =
    sketch?.points.length === vertices.length &&
    isSameLength(computeChecksum(surface, layer), sketch.checksum);
  return isCurrent ? sketch.points : getPlanePoints(surface, layer);
}

/** Gives `adjusted`, which a typed value made from `original`, the sketch of `original`. */
export function copySketch(surface: Surface, original: Layer, adjusted: Layer): Layer {
  const { vertices } = adjusted;
  if (vertices === original.vertices || vertices.length > MAX_PLANNED_VERTICES) return adjusted;
  const points = getSketchPoints(surface, original);
  return { ...adjusted, sketch: { points, checksum: computeChecksum(surface, adjusted) } };
}
