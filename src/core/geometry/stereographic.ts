import type { LatLng } from '@/types/geometry.types';
import type { Chart } from '@/types/measure.types';

import { EARTH_RADIUS, longitudeNear, RADIANS_PER_DEGREE } from './sphere';

/**
 * The whole sphere but one point, in metres near `center`. It has no seam and no trouble at a
 * pole, and the nearer a great circle passes to the centre, the straighter it is.
 */
export function stereographicChart(center: LatLng): Chart {
  const { atan2, cos, hypot, sin } = Math;
  const radians = RADIANS_PER_DEGREE;
  const diameter = 2 * EARTH_RADIUS;
  const sinCenter = sin(center.lat * radians);
  const cosCenter = cos(center.lat * radians);
  return {
    name: `${center.lat} ${center.lng}`,
    farPoint: { x: longitudeNear(center.lng + 180, 0), y: -center.lat },
    toPlane({ lat, lng }: LatLng) {
      const turn = (lng - center.lng) * radians;
      const sinLat = sin(lat * radians);
      const cosLat = cos(lat * radians);
      const forward = cosLat * cos(turn);
      const stretch = diameter / (1 + sinCenter * sinLat + cosCenter * forward);
      return {
        x: stretch * cosLat * sin(turn),
        y: stretch * (cosCenter * sinLat - sinCenter * forward),
      };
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
