import { Geodesic } from 'geographiclib-geodesic';

import { remember } from '@/core/measure/remember';
import type { LatLng } from '@/types/geometry.types';
import type { Ring } from '@/types/measure.types';

const signedAreas = new WeakMap<Ring, number>();

const signedArea = (ring: Ring): number =>
  remember(signedAreas, ring, () => {
    const polygon = Geodesic.WGS84.Polygon(false);
    for (const { lat, lng } of ring.points as LatLng[]) polygon.AddPoint(lat, lng);
    return polygon.Compute(false, true).area ?? 0;
  });

/** Square metres on the ellipsoid, with geodesic edges. A hole runs the other way round. */
export const wgs84Area = (rings: readonly Ring[]): number =>
  Math.abs(rings.reduce((sum, ring) => sum + signedArea(ring), 0));
