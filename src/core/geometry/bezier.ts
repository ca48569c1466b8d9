import type { Point } from '@/types/geometry.types';

/** The number of straight pieces that a curve is measured as. */
export const CURVE_PIECES = 32;

export function pointOnCurve(from: Point, control: Point, to: Point, t: number): Point {
  const rest = 1 - t;
  return {
    x: rest * rest * from.x + 2 * rest * t * control.x + t * t * to.x,
    y: rest * rest * from.y + 2 * rest * t * control.y + t * t * to.y,
  };
}

/** The control point of the curve that is at `through` halfway along. */
export function controlThrough(from: Point, through: Point, to: Point): Point {
  return { x: 2 * through.x - (from.x + to.x) / 2, y: 2 * through.y - (from.y + to.y) / 2 };
}
