import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import type { LatLng, Point } from '@/types/geometry.types';

/** MapLibre's world is this many points wide at zoom 0. */
export const WORLD_SIZE = 512;
export const MAX_LATITUDE = 85.0511287798066;

const UNITS_PER_RADIAN = WORLD_SIZE / (2 * Math.PI);

export function toMercator(lat: number, lng: number): Point {
  const shown = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: ((lng + 180) / 360) * WORLD_SIZE,
    y: WORLD_SIZE / 2 - Math.atanh(Math.sin(shown * RADIANS_PER_DEGREE)) * UNITS_PER_RADIAN,
  };
}

/** The longitude is not wrapped: it passes ±180° where the point lies in a neighbouring world. */
export function fromMercator({ x, y }: Point): LatLng {
  const northing = (WORLD_SIZE / 2 - Math.max(0, Math.min(WORLD_SIZE, y))) / UNITS_PER_RADIAN;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lng: (x / WORLD_SIZE) * 360 - 180,
  };
}
