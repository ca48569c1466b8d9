import type { LatLng } from '@/types/geometry.types';

import { measureRing } from './ring';
import { SPHERE_SPACE } from './sphereSpace';

/** Square metres and metres of a closed ring of great circles, in either direction of travel. */
export function measureOnSphere(ring: readonly LatLng[]): { area: number; perimeter: number } {
  if (ring.length === 0) return { area: 0, perimeter: 0 };
  const { signedArea, perimeter } = measureRing(SPHERE_SPACE, ring);
  return { area: Math.abs(signedArea), perimeter };
}
