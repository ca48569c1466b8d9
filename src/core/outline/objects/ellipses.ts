import { getSignedArea } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import type { Ellipse } from './moments';

/** It has the area of a circle of `radius`, and its major axis at `angle`. */
export function createEllipse(
  { x, y }: Point,
  radius: number,
  aspectRatio = 1,
  angle = 0,
): Ellipse {
  const major = (radius * radius * aspectRatio) / 4;
  const minor = (radius * radius) / aspectRatio / 4;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {
    x,
    y,
    xx: major * cos * cos + minor * sin * sin,
    xy: (major - minor) * cos * sin,
    yy: major * sin * sin + minor * cos * cos,
  };
}

export const getEllipseArea = ({ xx, xy, yy }: Ellipse): number =>
  4 * Math.PI * Math.sqrt(xx * yy - xy * xy);

export const getMinorRadius = ({ xx, xy, yy }: Ellipse): number =>
  Math.sqrt(2 * (xx + yy - Math.hypot(xx - yy, 2 * xy)));

/** The ellipse with the centre and the covariance of the interior of `ring`, by Green's theorem. */
export function fitRingEllipse(ring: readonly Point[]): Ellipse {
  const [origin] = ring;
  let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (let index = 2; index < ring.length; index++) {
    const ax = ring[index - 1].x - origin.x;
    const ay = ring[index - 1].y - origin.y;
    const bx = ring[index].x - origin.x;
    const by = ring[index].y - origin.y;
    const triangleArea = (ax * by - bx * ay) / 2;
    area += triangleArea;
    sumX += (triangleArea * (ax + bx)) / 3;
    sumY += (triangleArea * (ay + by)) / 3;
    sumXX += (triangleArea * (ax * ax + ax * bx + bx * bx)) / 6;
    sumXY += (triangleArea * (2 * ax * ay + ax * by + bx * ay + 2 * bx * by)) / 12;
    sumYY += (triangleArea * (ay * ay + ay * by + by * by)) / 6;
  }
  const [x, y] = [sumX / area, sumY / area];
  return {
    x: origin.x + x,
    y: origin.y + y,
    xx: sumXX / area - x * x,
    xy: sumXY / area - x * y,
    yy: sumYY / area - y * y,
  };
}

/** The area of `ring` over that of its fitted ellipse: 1 for an ellipse, and less for any other shape. */
export const getRingEllipticity = (ring: readonly Point[]): number =>
  Math.abs(getSignedArea(ring)) / getEllipseArea(fitRingEllipse(ring));
