import {
  add,
  cross,
  distanceBetween,
  dot,
  midpoint,
  multiply,
  subtract,
} from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

/** The ratio of an arc's largest residual to its root mean square. */
const CREST_FACTOR = 2.3;

/** A run of contour points and its total-least-squares line. */
export interface Side {
  points: Point[];
  centroid: Point;
  /** A unit vector, oriented along the contour. */
  direction: Point;
  length: number;
  /** The peak residual, estimated so that a single outlier counts little. */
  error: number;
}

export const getLastPoint = ({ points }: Side): Point => points[points.length - 1];

export function fitSide(points: Point[]): Side {
  const [first, last] = [points[0], points[points.length - 1]];
  // Each endpoint is shared with an adjacent side, so it has half weight.
  const centroid = multiply(
    subtract(points.reduce(add), midpoint(first, last)),
    1 / (points.length - 1),
  );
  let [varianceDifference, covariance] = [0, 0];
  for (const point of points) {
    const { x, y } = subtract(point, centroid);
    varianceDifference += x * x - y * y;
    covariance += x * y;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const axis = { x: Math.cos(angle), y: Math.sin(angle) };
  const signedLength = dot(axis, subtract(last, first));

  let [maxResidual, sumOfSquares] = [0, 0];
  for (const point of points) {
    const residual = Math.abs(cross(axis, subtract(point, centroid)));
    maxResidual = Math.max(maxResidual, residual);
    sumOfSquares += residual * residual;
  }
  return {
    points,
    centroid,
    direction: multiply(axis, signedLength < 0 ? -1 : 1),
    length: Math.abs(signedLength),
    error: Math.max(
      maxResidual / CREST_FACTOR,
      CREST_FACTOR * Math.sqrt(sumOfSquares / points.length),
    ),
  };
}

export const joinSides = (a: Side, b: Side): Side => fitSide([...a.points, ...b.points.slice(1)]);

export const projectOnSide = ({ centroid, direction }: Side, point: Point): Point =>
  add(centroid, multiply(direction, dot(direction, subtract(point, centroid))));

/** The intersection of two sides' lines, if it is within `maxDistance` of `point`. */
export function intersectSides(a: Side, b: Side, point: Point, maxDistance: number): Point | null {
  const offset =
    cross(subtract(b.centroid, a.centroid), b.direction) / cross(a.direction, b.direction);
  const intersection = add(a.centroid, multiply(a.direction, offset));
  return distanceBetween(intersection, point) <= maxDistance ? intersection : null;
}
