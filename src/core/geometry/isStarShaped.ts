import type { Point } from '@/types/geometry.types';

import { sideOf } from './contact';

/**
 * True if `ring` circles the mean of its points exactly once and never turns back. Such a ring has
 * no self-intersection, so this O(n) test spares most rooms, plots and cells the sweep.
 */
export function isStarShaped(ring: readonly Point[]): boolean {
  const count = ring.length;
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < count; index++) {
    sumX += ring[index].x;
    sumY += ring[index].y;
  }
  const center = { x: sumX / count, y: sumY / count };

  let previous = ring[count - 1];
  const direction = Math.sign(sideOf(previous, ring[0], center));
  let revolutionCount = 0;
  for (let index = 0; index < count; index++) {
    const point = ring[index];
    if (sideOf(previous, point, center) * direction <= 0) return false;
    if (previous.y <= center.y && point.y > center.y) revolutionCount++;
    previous = point;
  }
  return revolutionCount === 1;
}
