import type { LatLng } from '@/types/geometry.types';
import type { EdgeSizes } from '@/types/measure.types';

import { EARTH_RADIUS, RADIANS_PER_DEGREE } from './sphere';

const EARTH_AREA = 4 * Math.PI * EARTH_RADIUS ** 2;
/** Radians. Below this, three terms of a Taylor series are exact in a double, and faster than `Math`. */
const MAX_SERIES_ANGLE = 2e-3;

/** 1 for north and -1 for south. Triangles to the nearer pole are smaller, and lose fewer digits. */
export const nearerPole = (ring: readonly LatLng[]): number => (ring[0].lat < 0 ? -1 : 1);

/**
 * Fills in the edges from `first` up to `end`: each one's haversine length, and the spherical
 * excess of its triangle with the pole. The two formulas share their half-angle tangents.
 */
export function sizeArcs(
  ring: readonly LatLng[],
  first: number,
  end: number,
  { lengths, shares }: EdgeSizes,
): void {
  if (first >= end) return;
  const { asin, atan2, sin, sqrt, tan } = Math;
  const half = RADIANS_PER_DEGREE / 2;
  const maxSeriesSquare = MAX_SERIES_ANGLE ** 2;
  const diameter = 2 * EARTH_RADIUS;
  const pole = nearerPole(ring);
  const areaPerHalfExcess = pole * diameter * EARTH_RADIUS;
  const last = ring.length - 1;

  let from = ring[first];
  let fromPolar = tan((90 - pole * from.lat) * half);
  let fromCosine = (2 * fromPolar) / (1 + fromPolar * fromPolar);
  for (let edge = first; edge < end; edge++) {
    const to = ring[edge === last ? 0 : edge + 1];
    const toPolar = tan((90 - pole * to.lat) * half);
    const toCosine = (2 * toPolar) / (1 + toPolar * toPolar);

    // Across the 180th meridian, each side's distance to it is exact where their difference is not.
    let eastward = to.lng - from.lng;
    if (eastward > 180) eastward = to.lng - 180 - (from.lng + 180);
    else if (eastward < -180) eastward = to.lng + 180 - (from.lng - 180);
    const east = eastward * half;
    let square = east * east;
    const turn =
      square < maxSeriesSquare ? east + east * square * (1 / 3 + square * (2 / 15)) : tan(east);
    const turnSquared = turn * turn;

    const polar = fromPolar * toPolar;
    const rise = 2 * turn * polar;
    const run = 1 + turnSquared + polar * (1 - turnSquared);
    const slope = rise / run;
    square = slope * slope;
    const halfExcess =
      square < maxSeriesSquare && run > 0
        ? slope - slope * square * (1 / 3 - square / 5)
        : atan2(rise, run);
    shares[edge] = areaPerHalfExcess * halfExcess;

    let north = (to.lat - from.lat) * half;
    square = north * north;
    north = square < maxSeriesSquare ? north - north * square * (1 / 6 - square / 120) : sin(north);
    const haversine = north * north + (fromCosine * toCosine * turnSquared) / (1 + turnSquared);
    const halfChord = haversine < 1 ? sqrt(haversine) : 1;
    const halfArc =
      haversine < maxSeriesSquare
        ? halfChord + halfChord * haversine * (1 / 6 + haversine * (3 / 40))
        : asin(halfChord);
    lengths[edge] = diameter * halfArc;

    from = to;
    fromPolar = toPolar;
    fromCosine = toCosine;
  }
}

/** A ring parts the sphere in two. This is the signed area of the smaller part. */
export const smallerSide = (sumOfShares: number): number =>
  sumOfShares - EARTH_AREA * Math.round(sumOfShares / EARTH_AREA);
