import { Geodesic } from 'geographiclib-geodesic';

import { ROUNDING } from '@/core/measure/regions';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { SPHERE_SPACE } from '@/core/measure/sphereSpace';
import { subtractCutouts } from '@/core/measure/subtractCutouts';
import type { LayerFigures } from '@/types/figures.types';
import type { LatLng } from '@/types/geometry.types';
import type { NetRegion, Ring } from '@/types/measure.types';

import { sumOf } from './statisticsOf';

const signedAreas = new WeakMap<Ring, number>();

const signedArea = (ring: Ring): number =>
  getOrCompute(signedAreas, ring, () => {
    const polygon = Geodesic.WGS84.Polygon(false);
    for (const { lat, lng } of ring.points as LatLng[]) polygon.AddPoint(lat, lng);
    return polygon.Compute(false, true).area ?? 0;
  });

/** Square metres on the ellipsoid, with geodesic edges. A hole runs the other way round. */
const measureRingsOnWgs84 = (rings: readonly Ring[]): number =>
  Math.abs(rings.reduce((sum, ring) => sum + signedArea(ring), 0));

/** Returns a map layer's net area on the ellipsoid, given its outline and its spherical figures. */
export function measureWgs84NetArea(
  outline: Ring,
  netRegion: NetRegion | null,
  { net, gross }: LayerFigures,
): number {
  if (net === 0) return 0;
  if (!netRegion || net === gross) return measureRingsOnWgs84([outline]);

  // Disjoint cut-outs need no clipping, unless so little remains that subtraction loses precision.
  const { cutouts } = netRegion;
  const overlapArea = sumOf(cutouts, ({ area }) => area) - (gross - net);
  if (overlapArea < gross * ROUNDING && net > gross / 10) {
    return (
      measureRingsOnWgs84([outline]) - sumOf(cutouts, ({ rings }) => measureRingsOnWgs84(rings))
    );
  }

  const remainder = subtractCutouts(SPHERE_SPACE, netRegion);
  // The ratio is 1 unless the outline intersects itself, where opposite lobes cancel in `net`.
  return remainder ? measureRingsOnWgs84(remainder.rings) * (net / remainder.area) : 0;
}
