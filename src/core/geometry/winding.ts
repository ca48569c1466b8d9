import type { Point } from '@/types/geometry.types';

import { sideOf } from './contact';

/** The winding number on the left of the edge that starts at the ring's leftmost point. */
export function outermostWinding(ring: readonly Point[]): { edge: number; winding: number } {
  let edge = 0;
  let { x, y } = ring[0];
  for (let index = 1; index < ring.length; index++) {
    const point = ring[index];
    if (point.x > x || (point.x === x && point.y > y)) continue;
    edge = index;
    ({ x, y } = point);
  }
  const before = ring[(edge || ring.length) - 1];
  return { edge, winding: sideOf(before, ring[edge], ring[(edge + 1) % ring.length]) > 0 ? 1 : 0 };
}

/** How often the rings wind around the origin, or null if an edge comes within `clearance` of it. */
export function windingAtOrigin(rings: readonly Point[][], clearance: number): number | null {
  let winding = 0;
  for (const ring of rings) {
    for (let index = 0, from = ring[ring.length - 1]; index < ring.length; from = ring[index++]) {
      const to = ring[index];
      const dx = to.x - from.x;
      const dy = to.y - from.y;
      const along = Math.max(
        0,
        Math.min(1, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy) || 0),
      );
      if ((from.x + along * dx) ** 2 + (from.y + along * dy) ** 2 <= clearance ** 2) return null;
      const turn = from.x * to.y - from.y * to.x;
      if (from.y <= 0 && to.y > 0 && turn > 0) winding++;
      if (from.y > 0 && to.y <= 0 && turn < 0) winding--;
    }
  }
  return winding;
}
