import { cross, subtract } from '@/core/geometry/vectors';
import type { Homography, Point, Size } from '@/types/geometry.types';

export const IDENTITY: Homography = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** The divisor at a point. It falls to zero at the horizon, and is negative beyond it. */
export const weightAt = (h: Homography, { x, y }: Point): number => h[6] * x + h[7] * y + h[8];

export function mapPoint(h: Homography, point: Point): Point {
  const weight = weightAt(h, point);
  return {
    x: (h[0] * point.x + h[1] * point.y + h[2]) / weight,
    y: (h[3] * point.x + h[4] * point.y + h[5]) / weight,
  };
}

export const chain = (first: Homography, second: Homography): Homography =>
  [0, 3, 6].flatMap((row) =>
    [0, 1, 2].map(
      (column) =>
        second[row] * first[column] +
        second[row + 1] * first[column + 3] +
        second[row + 2] * first[column + 6],
    ),
  );

export function invert([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((entry) => entry / determinant);
}

/** Takes a rectangle at the origin to four corners, clockwise from the image of the origin. */
export function rectangleOnto({ width, height }: Size, corners: readonly Point[]): Homography {
  const [origin, right, far, down] = corners;
  const toRight = subtract(right, far);
  const toDown = subtract(down, far);
  const toOrigin = subtract(origin, far);
  const rightWeight = cross(toOrigin, toDown) / cross(toRight, toDown);
  const downWeight = cross(toRight, toOrigin) / cross(toRight, toDown);
  const row = (atRight: number, atDown: number, atOrigin: number): number[] => [
    (rightWeight * atRight - atOrigin) / width,
    (downWeight * atDown - atOrigin) / height,
    atOrigin,
  ];
  return [...row(right.x, down.x, origin.x), ...row(right.y, down.y, origin.y), ...row(1, 1, 1)];
}
