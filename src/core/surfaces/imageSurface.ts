import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import type { Point, Surface } from '@/types/geometry.types';

const bare = ({ x, y }: Point): Point => ({ x, y });

export function createImageSurface(metersPerPixel: number | null): Surface {
  const distance = (from: Point, to: Point): number =>
    distanceBetween(from, to) * (metersPerPixel ?? 1);
  return {
    kind: 'image',
    hasScale: metersPerPixel !== null,
    toPlane: bare,
    fromPlane: bare,
    distance,
    advance(from: Point, towards: Point, length) {
      const whole = distance(from, towards);
      return whole === 0
        ? bare(from)
        : add(from, multiply(subtract(towards, from), length / whole));
    },
  };
}
