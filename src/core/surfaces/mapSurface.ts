import { alongGreatCircle, haversine, longitudeNear } from '@/core/geometry/sphere';
import type { LatLng, Surface } from '@/types/geometry.types';

import { fromMercator, toMercator } from './mercator';

/** The plane's seam lies opposite `referenceLng`, so shapes near it can span the 180th meridian. */
export function createMapSurface(referenceLng: number): Surface {
  return {
    kind: 'map',
    hasScale: true,
    toPlane: ({ lat, lng }: LatLng) => toMercator(lat, longitudeNear(lng, referenceLng)),
    fromPlane(point) {
      const { lat, lng } = fromMercator(point);
      return { lat, lng: longitudeNear(lng, 0) };
    },
    distance: haversine,
    advance: alongGreatCircle,
  };
}
