import { polygonContains } from 'd3-polygon';

import { directionTo } from '@/core/editing/shapes/directions';
import { cross, dot, midpoint, subtract } from '@/core/geometry/vectors';
import type { Dimension, MeasurementPlan } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Point, Surface } from '@/types/geometry.types';

import { createSide, createSpan, getPlanePoints, MAX_PLANNED_VERTICES } from './dimensions';
import { getMeasurements } from './measurements';
import { createRowSpace, type RowSpace } from './rowSpace';

const MAX_SUGGESTIONS = 3;

function isCrossing(points: Point[], first: Dimension, second: Dimension): boolean {
  const isSeparating = ({ indices: [from, to] }: Dimension, { indices }: Dimension): boolean => {
    const line = subtract(points[to], points[from]);
    const [a, b] = indices.map((index) => cross(line, subtract(points[index], points[from])));
    return a * b < 0;
  };
  return isSeparating(first, second) && isSeparating(second, first);
}

/** Returns the cosine of the widest angle that `diagonal` subtends at another vertex. */
function getClearance(points: Point[], { indices: [from, to] }: Dimension): number {
  return points.reduce((clearance, point, index) => {
    if (index === from || index === to) return clearance;
    return Math.min(
      clearance,
      dot(directionTo(point, points[from]), directionTo(point, points[to])),
    );
  }, 1);
}

/**
 * Prefers a diagonal inside the shape that crosses none of `lines`, as triangles have one
 * form, and that passes close to no vertex, as a sketch cannot tell which way a sliver points.
 */
function findBestDiagonal(
  layer: Layer,
  points: Point[],
  lines: Dimension[],
  rowSpace: RowSpace,
): Dimension | undefined {
  const diagonals = points
    .flatMap((_, to) => Array.from({ length: to }, (__, from) => createSpan(layer, from, to)))
    .filter((diagonal) => rowSpace.getIndependence(diagonal) > 0)
    .map((diagonal) => ({ diagonal, clearance: getClearance(points, diagonal) }))
    .sort((a, b) => b.clearance - a.clearance)
    .map(({ diagonal }) => diagonal);

  const ring = points.map(({ x, y }): [number, number] => [x, y]);
  const isInterior = (diagonal: Dimension): boolean => {
    const { x, y } = midpoint(points[diagonal.indices[0]], points[diagonal.indices[1]]);
    return (
      polygonContains(ring, [x, y]) && !lines.some((line) => isCrossing(points, diagonal, line))
    );
  };
  return diagonals.find(isInterior) ?? diagonals[0];
}

/** Returns what is left to measure, or null if `layer` has no sides or too many vertices. */
export function planMeasurements(surface: Surface, layer: Layer): MeasurementPlan | null {
  const vertexCount = layer.vertices.length;
  if (vertexCount < 2 || vertexCount > MAX_PLANNED_VERTICES) return null;
  const points = getPlanePoints(surface, layer);
  const measurements = getMeasurements(surface, layer);
  const rowSpace = createRowSpace(points, measurements);
  // Two translations and one rotation do not change a shape.
  const missingCount = Math.max(0, 2 * vertexCount - 3 - rowSpace.getRank());

  const sides = layer.segments.map((_, index) => createSide(layer, index));
  const lines = [...sides, ...measurements.filter(({ kind }) => kind === 'diagonal')];
  const suggestions: Dimension[] = [];
  while (suggestions.length < Math.min(missingCount, MAX_SUGGESTIONS)) {
    const next =
      sides.find((side) => rowSpace.getIndependence(side) > 0) ??
      findBestDiagonal(layer, points, [...lines, ...suggestions], rowSpace);
    if (!next) break;
    suggestions.push(next);
    rowSpace.addDimension(next);
  }
  return { missingCount, suggestions };
}
