import { sizeArcs, smallerSide } from '@/core/geometry/sphericalExcess';
import type { LatLng } from '@/types/geometry.types';

/** Square metres and metres of a closed ring of great circles, in either direction of travel. */
export function measureOnSphere(ring: readonly LatLng[]): { area: number; perimeter: number } {
  const sizes = { lengths: new Float64Array(ring.length), shares: new Float64Array(ring.length) };
  sizeArcs(ring, 0, ring.length, sizes);
  return {
    area: Math.abs(smallerSide(sizes.shares.reduce((a, b) => a + b, 0))),
    perimeter: sizes.lengths.reduce((a, b) => a + b, 0),
  };
}
