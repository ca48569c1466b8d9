import { Geodesic } from 'geographiclib-geodesic';

import { ROUNDING } from '@/core/measure/regions';
import { SPHERE_SPACE } from '@/core/measure/sphereSpace';
import { subtractCutoutsInSteps } from '@/core/measure/subtractCutouts';
import type { LayerFigures } from '@/types/figures.types';
import type { LatLng } from '@/types/geometry.types';
import type { NetRegion, Ring } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { sumOf } from './statisticsOf';

const POINTS_PER_STEP = 256;

const signedAreas = new WeakMap<Ring, number>();

function* measureSignedArea(ring: Ring): Steps<number> {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const [index, { lat, lng }] of (ring.points as LatLng[]).entries()) {
    polygon.AddPoint(lat, lng);
    if (index % POINTS_PER_STEP === 0) yield;
  }
  const signedArea = polygon.Compute(false, true).area ?? 0;
  signedAreas.set(ring, signedArea);
  return signedArea;
}

/** Square metres on the ellipsoid, with geodesic edges. A hole runs the other way round. */
function* measureRingsOnWgs84(rings: readonly Ring[]): Steps<number> {
  let signedArea = 0;
  for (const ring of rings) signedArea += signedAreas.get(ring) ?? (yield* measureSignedArea(ring));
  return Math.abs(signedArea);
}

/** Returns a map layer's net area on the ellipsoid, given its outline and its spherical figures. */
export function* measureWgs84NetArea(
  outline: readonly Ring[],
  netRegion: NetRegion | null,
  { net, gross }: LayerFigures,
): Steps<number> {
  if (net === 0) return 0;
  if (!netRegion || net === gross) return yield* measureRingsOnWgs84(outline);

  // Disjoint cut-outs need no clipping, unless so little remains that subtraction loses precision.
  const { cutouts } = netRegion;
  const overlapArea = sumOf(cutouts, ({ area }) => area) - (gross - net);
  if (overlapArea < gross * ROUNDING && net > gross / 10) {
    let netArea = yield* measureRingsOnWgs84(outline);
    for (const { rings } of cutouts) netArea -= yield* measureRingsOnWgs84(rings);
    return netArea;
  }

  const remainder = yield* subtractCutoutsInSteps(SPHERE_SPACE, netRegion);
  // The ratio is 1 unless the outline intersects itself, where opposite lobes cancel in `net`.
  return remainder ? (yield* measureRingsOnWgs84(remainder.rings)) * (net / remainder.area) : 0;
}
