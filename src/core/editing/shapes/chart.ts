import { EARTH_RADIUS, longitudeNear, RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { add, subtract } from '@/core/geometry/vectors';
import type { LatLng, Point, Position, Surface } from '@/types/geometry.types';

/**
 * A flat sheet laid on the ground at one place, x to the right and y down. Distances and directions
 * from that place are true, so what is lifted from one chart and put on another keeps its size.
 */
export interface Chart {
  metresPerUnit: number;
  lift(position: Position): Point;
  put(point: Point): Position;
}

/** The azimuthal equidistant projection, in radians of arc. */
function sphereChart(origin: LatLng): Chart {
  const sinOrigin = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOrigin = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    metresPerUnit: EARTH_RADIUS,
    lift({ lat, lng }: LatLng) {
      const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
      const rise = (lat - origin.lat) * RADIANS_PER_DEGREE;
      const turn = (lng - origin.lng) * RADIANS_PER_DEGREE;
      const sag = 2 * cosLat * Math.sin(turn / 2) ** 2;
      const east = cosLat * Math.sin(turn);
      const north = Math.sin(rise) + sinOrigin * sag;
      const sine = Math.sqrt(east * east + north * north);
      const stretch = sine && Math.atan2(sine, Math.cos(rise) - cosOrigin * sag) / sine;
      return { x: east * stretch, y: -north * stretch };
    },
    put({ x, y }) {
      const arc = Math.sqrt(x * x + y * y);
      const shrink = arc && Math.sin(arc) / arc;
      const east = x * shrink;
      const out = cosOrigin * Math.cos(arc) + sinOrigin * y * shrink;
      const up = sinOrigin * Math.cos(arc) - cosOrigin * y * shrink;
      return {
        lat: Math.atan2(up, Math.sqrt(out * out + east * east)) / RADIANS_PER_DEGREE,
        lng: longitudeNear(origin.lng + Math.atan2(east, out) / RADIANS_PER_DEGREE, 0),
      };
    },
  };
}

export function chartAt(surface: Surface, origin: Position): Chart {
  if ('lat' in origin) return sphereChart(origin);
  return {
    metresPerUnit: surface.distance({ x: 0, y: 0 }, { x: 1, y: 0 }),
    lift: (position: Point) => subtract(position, origin),
    put: (point) => add(origin, point),
  };
}
