import { chartAt } from '@/core/editing/shapes/chart';
import { isSameLength } from '@/core/editing/shapes/locks';
import { segmentLength } from '@/core/geometry/sampling';
import { cross, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Dimension, Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Point, Surface } from '@/types/geometry.types';

export const FULL_TURN = 2 * Math.PI;
/** In radians. */
const ANGLE_TOLERANCE = 1e-6;
/** Larger layers get no corner letters, suggestions or stored sketch. */
export const MAX_PLANNED_VERTICES = 60;

/** Returns the equivalent of `radians` between -π and π. */
export const wrapAngle = (radians: number): number =>
  radians - FULL_TURN * Math.round(radians / FULL_TURN);

export const createSide = ({ vertices }: Layer, index: number): Dimension => ({
  kind: 'side',
  indices: [index, (index + 1) % vertices.length],
});

/** Returns null at the ends of an open layer. */
export function createAngle({ vertices, closed }: Layer, index: number): Dimension | null {
  const count = vertices.length;
  if (!closed && (index === 0 || index === count - 1)) return null;
  return { kind: 'angle', indices: [(index + count - 1) % count, index, (index + 1) % count] };
}

/** Returns the side that joins two vertices, or else the diagonal. */
export function createSpan(layer: Layer, indexA: number, indexB: number): Dimension {
  const [low, high] = [Math.min(indexA, indexB), Math.max(indexA, indexB)];
  if (high - low === 1) return createSide(layer, low);
  if (layer.closed && high - low === layer.vertices.length - 1) return createSide(layer, high);
  return { kind: 'diagonal', indices: [low, high] };
}

export const getDimensionKey = ({ kind, indices }: Dimension): string =>
  `${kind} ${indices.join()}`;

/** Returns the vertices in metres from the first, with y down. */
export function getPlanePoints(surface: Surface, { vertices }: Layer): Point[] {
  const { lift, metresPerUnit } = chartAt(surface, vertices[0]);
  return vertices.map((vertex) => multiply(lift(vertex), metresPerUnit));
}

function getClockwiseAngle(from: Point, to: Point): number {
  const angle = Math.atan2(cross(from, to), dot(from, to));
  return angle < 0 ? angle + FULL_TURN : angle;
}

/** Measures a curved side by its chord. */
export function measureInPlane(points: readonly Point[], { kind, indices }: Dimension): number {
  const [first, second, third] = indices.map((index) => points[index]);
  return kind === 'angle'
    ? getClockwiseAngle(subtract(third, second), subtract(first, second))
    : distanceBetween(first, second);
}

export function measureDimension(surface: Surface, layer: Layer, dimension: Dimension): number {
  const { kind, indices } = dimension;
  if (kind === 'side') return segmentLength(surface, layer, indices[0]);
  const [first, second, third] = indices.map((index) => layer.vertices[index]);
  if (kind === 'diagonal') return surface.distance(first, second);
  const { lift } = chartAt(surface, second);
  return getClockwiseAngle(lift(third), lift(first));
}

export function isSatisfied(surface: Surface, layer: Layer, measurement: Measurement): boolean {
  const actual = measureDimension(surface, layer, measurement);
  return measurement.kind === 'angle'
    ? Math.abs(wrapAngle(actual - measurement.value)) <= ANGLE_TOLERANCE
    : isSameLength(actual, measurement.value);
}
