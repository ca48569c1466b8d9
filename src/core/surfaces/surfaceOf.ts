import type { Ground } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';

import { createImageSurface } from './imageSurface';
import { createMapSurface } from './mapSurface';

const REFERENCE_STEP_DEG = 90;

const made = new Map<string, Surface>();

function once(key: string, create: () => Surface): Surface {
  const surface = made.get(key) ?? create();
  made.set(key, surface);
  return surface;
}

export function mapSurfaceAround(lng: number): Surface {
  const reference = Math.round(lng / REFERENCE_STEP_DEG) * REFERENCE_STEP_DEG;
  return once(`map ${reference}`, () => createMapSurface(reference));
}

/** Equal grounds give the same object, so a surface can key a cache. */
export function surfaceOf(ground: Ground): Surface {
  if (ground.source === 'map') return mapSurfaceAround(ground.map.centerLng);
  const metersPerPixel = ground.scale?.metersPerPixel ?? null;
  return once(`image ${metersPerPixel}`, () => createImageSurface(metersPerPixel));
}
