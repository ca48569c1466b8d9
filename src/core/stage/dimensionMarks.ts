import { polygonArea } from 'd3-polygon';

import { MAX_PLANNED_VERTICES } from '@/core/constraints/dimensions';
import { formatVertexName } from '@/core/constraints/wording';
import { directionTo, quarterTurn } from '@/core/editing/shapes/directions';
import { traceSegment } from '@/core/geometry/sampling';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { add, distanceBetween, midpoint, multiply } from '@/core/geometry/vectors';
import type { Dimension } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Point, Viewport } from '@/types/geometry.types';

import type { LabelSpot } from './segmentLabel';

// In screen points.
const LETTER_OFFSET = 20;
const ANGLE_ARM_LENGTH = 24;
const ANGLE_LABEL_OFFSET = 36;

interface DimensionMark {
  path: string;
  label: LabelSpot;
}

const buildPath = (points: Point[]): string =>
  `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

/** Returns the point `distance` from `corner` on its bisector, to the right of the outline. */
function offsetCorner([previous, corner, next]: Point[], distance: number): Point {
  const tangent = directionTo(directionTo(corner, previous), directionTo(corner, next));
  return add(corner, multiply(quarterTurn(tangent), distance));
}

/** Returns 1 if the inside of `layer` is to the right of its outline, and otherwise -1. */
const getInsideSign = ({ vertices }: Layer, { toScreen }: Viewport): number =>
  polygonArea(vertices.map(toScreen).map(({ x, y }) => [x, y])) <= 0 ? 1 : -1;

export function getDimensionMark(
  layer: Layer,
  { kind, indices }: Dimension,
  viewport: Viewport,
): DimensionMark {
  const { surface, toScreen } = viewport;
  const points = indices.map((index) => toScreen(layer.vertices[index]));
  const [first, second] = points;
  if (kind === 'angle') {
    const [start, end] = [first, points[2]].map((point) =>
      add(second, multiply(directionTo(second, point), ANGLE_ARM_LENGTH)),
    );
    const position = offsetCorner(points, ANGLE_LABEL_OFFSET * getInsideSign(layer, viewport));
    const shorterSide = Math.min(
      distanceBetween(first, second),
      distanceBetween(second, points[2]),
    );
    // The middle of each side has its length label.
    const room = shorterSide / 2 - ANGLE_ARM_LENGTH;
    return { path: buildPath([start, second, end]), label: { ...position, angle: 0, room } };
  }
  const angle = Math.atan((second.y - first.y) / (second.x - first.x)) / RADIANS_PER_DEGREE || 0;
  const room = distanceBetween(first, second);
  const line = kind === 'side' ? traceSegment(surface, layer, indices[0]).map(toScreen) : points;
  // Diagonals cross near their middles, where the layer's name is too.
  const middle = midpoint(first, second);
  const position = layer.closed ? midpoint(first, middle) : middle;
  return { path: buildPath(line), label: { ...position, angle, room } };
}

/** Returns each vertex's letter, placed outside the shape. */
export function getVertexLabels(
  layer: Layer,
  viewport: Viewport,
): (LabelSpot & { text: string })[] {
  const count = layer.vertices.length;
  if (count > MAX_PLANNED_VERTICES) return [];
  const points = layer.vertices.map(viewport.toScreen);
  const offset = -LETTER_OFFSET * getInsideSign(layer, viewport);
  return points.map((point, index) => {
    const corner = [points[(index + count - 1) % count], point, points[(index + 1) % count]];
    const text = formatVertexName(index);
    return { ...offsetCorner(corner, offset), angle: 0, room: Infinity, text };
  });
}
