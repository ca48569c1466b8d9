import { cross, subtract } from '@/core/geometry/vectors';
import type { Box, Point } from '@/types/geometry.types';

export interface Edge {
  from: Point;
  to: Point;
}

export const interpolate = (from: Point, to: Point, t: number): Point => ({
  x: from.x + t * (to.x - from.x),
  y: from.y + t * (to.y - from.y),
});

/** Positive if the interior is on the positive side of each edge, which is `(-dy, dx)`. */
export function getSignedArea(ring: readonly Point[]): number {
  let sum = 0;
  for (let index = 0, from = ring[ring.length - 1]; index < ring.length; from = ring[index++]) {
    sum += from.x * ring[index].y - from.y * ring[index].x;
  }
  return sum / 2;
}

export function isInsideRing(ring: readonly Point[], { x, y }: Point): boolean {
  let isInside = false;
  for (let index = 0, from = ring[ring.length - 1]; index < ring.length; from = ring[index++]) {
    const to = ring[index];
    if (from.y > y === to.y > y) continue;
    if (x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y)) isInside = !isInside;
  }
  return isInside;
}

export function findNearestOnSegment(from: Point, to: Point, point: Point): Point {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const t = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy) || 0;
  return interpolate(from, to, Math.max(0, Math.min(1, t)));
}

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
  return interpolate(a.from, a.to, t);
}

export const getBoxCenter = ({ minX, minY, maxX, maxY }: Box): Point => ({
  x: (minX + maxX) / 2,
  y: (minY + maxY) / 2,
});

export const scaleBox = (box: Box, factor: number): Box => ({
  minX: box.minX * factor,
  minY: box.minY * factor,
  maxX: box.maxX * factor,
  maxY: box.maxY * factor,
});

export const expandBox = (box: Box, margin: number): Box => ({
  minX: box.minX - margin,
  minY: box.minY - margin,
  maxX: box.maxX + margin,
  maxY: box.maxY + margin,
});

export const getBoxExtent = (box: Box): number =>
  Math.max(box.maxX - box.minX, box.maxY - box.minY);
