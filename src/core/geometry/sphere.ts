import type { LatLng } from '@/types/geometry.types';

export const EARTH_RADIUS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The same longitude, within 180° of `reference`. */
export const longitudeNear = (lng: number, reference: number): number =>
  Math.abs(lng - reference) <= 180 ? lng : lng - 360 * Math.round((lng - reference) / 360);

export function haversine(from: LatLng, to: LatLng): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(north * north + narrowing * east * east);
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, halfChord));
}

/** The place `metres` along the great circle from `from` through `towards`. */
export function alongGreatCircle(from: LatLng, towards: LatLng, metres: number): LatLng {
  const sinFrom = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosFrom = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const cosTo = Math.cos(towards.lat * RADIANS_PER_DEGREE);
  const turn = (towards.lng - from.lng) * RADIANS_PER_DEGREE;
  // Written with differences, so that a bearing over a few centimetres keeps its digits.
  const bearing = Math.atan2(
    Math.sin(turn) * cosTo,
    Math.sin((towards.lat - from.lat) * RADIANS_PER_DEGREE) +
      2 * sinFrom * cosTo * Math.sin(turn / 2) ** 2,
  );
  const arc = metres / EARTH_RADIUS;
  const northward = Math.sin(arc) * Math.cos(bearing);
  const x = cosFrom * Math.cos(arc) - sinFrom * northward;
  const y = Math.sin(arc) * Math.sin(bearing);
  const z = sinFrom * Math.cos(arc) + cosFrom * northward;
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: longitudeNear(from.lng + Math.atan2(y, x) / RADIANS_PER_DEGREE, 0),
  };
}
