import type { LatLng } from '@/types/geometry.types';
import type { Chart } from '@/types/measure.types';

import { EARTH_RADIUS, longitudeNear, RADIANS_PER_DEGREE } from './sphere';

/**
 * The whole sphere but one point, in metres near `center`. It has no seam and no trouble at a
 * pole, and the nearer a great circle passes to the centre, the straighter it is.
 */
export function stereographicChart(center: LatLng): Chart {
  const { atan2, cos, hypot, sin, tan } = Math;
  const radians = RADIANS_PER_DEGREE;
  const diameter = 2 * EARTH_RADIUS;
  const sinCenter = sin(center.lat * radians);
  const cosCenter = cos(center.lat * radians);
  return {
    name: `${center.lat} ${center.lng}`,
    farPoint: { x: longitudeNear(center.lng + 180, 0), y: -center.lat },
    toPlane({ lat, lng }: LatLng) {
      // Two half-angle tangents replace four calls to sin and cos in this hot path.
      const t = tan((lat * radians) / 2);
      const u = tan(((lng - center.lng) * radians) / 2);
      const sinLat = (2 * t) / (1 + t * t);
      const cosLat = (1 - t * t) / (1 + t * t);
      const east = (cosLat * 2 * u) / (1 + u * u);
      const forward = (cosLat * (1 - u * u)) / (1 + u * u);
      const scale = diameter / (1 + sinCenter * sinLat + cosCenter * forward);
      return { x: scale * east, y: scale * (cosCenter * sinLat - sinCenter * forward) };
    },
    fromPlane({ x, y }) {
      const up = (diameter - (x * x + y * y) / diameter) / 2;
      const forward = cosCenter * up - sinCenter * y;
      return {
        lat: atan2(sinCenter * up + cosCenter * y, hypot(forward, x)) / radians,
        lng: longitudeNear(center.lng + atan2(x, forward) / radians, 0),
      };
    },
  };
}
