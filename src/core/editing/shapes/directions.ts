import { add, cross, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

export const ORIGIN: Point = { x: 0, y: 0 };

/** The unit vector from one point to another. Between equal points, it points right. */
export function directionTo(from: Point, to: Point): Point {
  const length = distanceBetween(from, to);
  if (length === 0) return { x: 1, y: 0 };
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

/** Clockwise on screen. */
export const quarterTurn = ({ x, y }: Point): Point => ({ x: -y, y: x });

/** A vector as so much along `axis` (x) and so much across it (y). */
export const splitAlong = (axis: Point, vector: Point): Point => ({
  x: dot(axis, vector),
  y: cross(axis, vector),
});

/** The reverse of `splitAlong`. */
export const joinAlong = (axis: Point, { x, y }: Point): Point =>
  add(multiply(axis, x), multiply(quarterTurn(axis), y));

/** How many steps lead from `start` to the line through `a` and `b`. Not finite if parallel. */
export function stepsToLine(start: Point, step: Point, a: Point, b: Point): number {
  const line = subtract(b, a);
  return cross(subtract(a, start), line) / cross(step, line);
}
