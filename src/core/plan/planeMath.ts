import { interpolatePoint, projectOnSegment } from '@/core/geometry/polygons';
import { cross, subtract } from '@/core/geometry/vectors';
import type { Box, Point } from '@/types/geometry.types';

export interface Edge {
  from: Point;
  to: Point;
}

export const findNearestOnSegment = (from: Point, to: Point, point: Point): Point =>
  interpolatePoint(from, to, projectOnSegment(from, to, point));

export function findCircumcenter(a: Point, b: Point, c: Point): Point {
  const [bx, by, cx, cy] = [b.x - a.x, b.y - a.y, c.x - a.x, c.y - a.y];
  const determinant = 2 * (bx * cy - by * cx);
  const [bSquared, cSquared] = [bx * bx + by * by, cx * cx + cy * cy];
  return {
    x: a.x + (cy * bSquared - by * cSquared) / determinant,
    y: a.y + (bx * cSquared - cx * bSquared) / determinant,
  };
}

/** Where the infinite lines through two edges meet. Not finite if they are parallel. */
export function intersectLines(a: Edge, b: Edge): Point {
  const direction = subtract(b.to, b.from);
  const t = cross(subtract(b.from, a.from), direction) / cross(subtract(a.to, a.from), direction);
  return interpolatePoint(a.from, a.to, t);
}

export const scaleBox = (box: Box, factor: number): Box => ({
  minX: box.minX * factor,
  minY: box.minY * factor,
  maxX: box.maxX * factor,
  maxY: box.maxY * factor,
});
