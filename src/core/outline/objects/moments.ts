import type { Point } from '@/types/geometry.types';

/** Sums over a set of cells. */
export interface Moments {
  area: number;
  sumX: number;
  sumY: number;
  sumXX: number;
  sumXY: number;
  sumYY: number;
}

/** The ellipse that has the centre and the covariance of a set of cells. */
export interface Ellipse extends Point {
  xx: number;
  xy: number;
  yy: number;
}

export const createMoments = (): Moments => ({
  area: 0,
  sumX: 0,
  sumY: 0,
  sumXX: 0,
  sumXY: 0,
  sumYY: 0,
});

export function addCell(moments: Moments, x: number, y: number): void {
  moments.area++;
  moments.sumX += x;
  moments.sumY += y;
  moments.sumXX += x * x;
  moments.sumXY += x * y;
  moments.sumYY += y * y;
}

export const addMoments = (a: Moments, b: Moments): Moments => ({
  area: a.area + b.area,
  sumX: a.sumX + b.sumX,
  sumY: a.sumY + b.sumY,
  sumXX: a.sumXX + b.sumXX,
  sumXY: a.sumXY + b.sumXY,
  sumYY: a.sumYY + b.sumYY,
});

export function fitEllipse({ area, sumX, sumY, sumXX, sumXY, sumYY }: Moments): Ellipse {
  const [x, y] = [sumX / area, sumY / area];
  // A cell's own variance is 1/12.
  const [xx, yy] = [sumXX / area - x * x + 1 / 12, sumYY / area - y * y + 1 / 12];
  return { x, y, xx, xy: sumXY / area - x * y, yy };
}

/** The area over that of the fitted ellipse: 1 for an ellipse, and less for any other shape. */
export function getEllipticity(moments: Moments): number {
  const { xx, xy, yy } = fitEllipse(moments);
  return moments.area / (4 * Math.PI * Math.sqrt(xx * yy - xy * xy));
}

/** The squared Mahalanobis distance of (x, y), scaled to be 1 on `ellipse`. */
export function getSquaredRadii(ellipse: Ellipse, x: number, y: number): number {
  const { xx, xy, yy } = ellipse;
  const dx = x - ellipse.x;
  const dy = y - ellipse.y;
  return (yy * dx * dx - 2 * xy * dx * dy + xx * dy * dy) / (4 * (xx * yy - xy * xy));
}

/** How far (x, y) lies outside `ellipse`, along the ray from its centre. Negative inside. */
export function getRadialOffset(ellipse: Ellipse, x: number, y: number): number {
  const distance = Math.hypot(x - ellipse.x, y - ellipse.y);
  return distance * (1 - 1 / Math.sqrt(getSquaredRadii(ellipse, x, y))) || 0;
}
