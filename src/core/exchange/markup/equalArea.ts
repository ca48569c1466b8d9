import { EARTH_RADIUS, RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import type { LatLng, Point } from '@/types/geometry.types';

/** Lambert's azimuthal projection, in metres with north up and y down. It keeps every area. */
export function equalAreaAround(centre: LatLng): (place: LatLng) => Point {
  const sinCentre = Math.sin(centre.lat * RADIANS_PER_DEGREE);
  const cosCentre = Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return ({ lat, lng }) => {
    const turn = (lng - centre.lng) * RADIANS_PER_DEGREE;
    const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
    const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
    const inward = cosLat * Math.cos(turn);
    const nearness = Math.max(1 + sinCentre * sinLat + cosCentre * inward, Number.EPSILON);
    const reach = EARTH_RADIUS * Math.sqrt(2 / nearness);
    return {
      x: reach * cosLat * Math.sin(turn),
      y: reach * (sinCentre * inward - cosCentre * sinLat),
    };
  };
}
