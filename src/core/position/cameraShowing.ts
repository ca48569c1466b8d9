import { boxHolds } from '@/core/geometry/boxes';
import type { Camera, LatLng, Viewport } from '@/types/geometry.types';

/** Any farther out, the corners of a field would run together. */
const FARTHEST_SCALE = 2 ** 13;
const FIELD_SCALE = 2 ** 16;
const RAIL_ROOM = 60;

/** The camera stays as it is if it already shows the place well. */
export function cameraShowing(place: LatLng, { camera, size, toScreen }: Viewport): Camera {
  if (camera.scale < FARTHEST_SCALE) return { center: place, scale: FIELD_SCALE };
  const clear = {
    minX: RAIL_ROOM,
    minY: RAIL_ROOM,
    maxX: size.width - RAIL_ROOM,
    maxY: size.height - RAIL_ROOM,
  };
  return boxHolds(clear, toScreen(place)) ? camera : { ...camera, center: place };
}
