import { add, cross, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

/** A stretch of a ring, and the line that fits it by least squares. */
export interface Side {
  points: Point[];
  centre: Point;
  /** A unit vector, the way the ring runs. */
  way: Point;
  length: number;
  /** The distance of the point that is furthest from the line. */
  error: number;
}

export const endOf = ({ points }: Side): Point => points[points.length - 1];

export function sideThrough(points: Point[]): Side {
  const centre = multiply(points.reduce(add), 1 / points.length);
  let [spread, lean] = [0, 0];
  for (const point of points) {
    const { x, y } = subtract(point, centre);
    spread += x * x - y * y;
    lean += 2 * x * y;
  }
  const angle = Math.atan2(lean, spread) / 2;
  const axis = { x: Math.cos(angle), y: Math.sin(angle) };
  const run = dot(axis, subtract(points[points.length - 1], points[0]));
  const error = points.reduce(
    (most, point) => Math.max(most, Math.abs(cross(axis, subtract(point, centre)))),
    0,
  );
  return { points, centre, way: multiply(axis, run < 0 ? -1 : 1), length: Math.abs(run), error };
}

export const footOn = ({ centre, way }: Side, point: Point): Point =>
  add(centre, multiply(way, dot(way, subtract(point, centre))));

/** Where two sides' lines cross, if that is within `reach` of a point. */
export function meetingNear(a: Side, b: Side, point: Point, reach: number): Point | null {
  const along = cross(subtract(b.centre, a.centre), b.way) / cross(a.way, b.way);
  const meeting = add(a.centre, multiply(a.way, along));
  return distanceBetween(meeting, point) <= reach ? meeting : null;
}
