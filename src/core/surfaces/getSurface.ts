import type { SheetSource } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';

import { createImageSurface } from './imageSurface';
import { createMapSurface } from './mapSurface';

const REFERENCE_STEP_DEG = 90;

export const GRID_METRES_PER_UNIT = 0.01;

const surfacesByKey = new Map<string, Surface>();

function getCachedSurface(key: string, create: () => Surface): Surface {
  const surface = surfacesByKey.get(key) ?? create();
  surfacesByKey.set(key, surface);
  return surface;
}

export function getMapSurface(lng: number): Surface {
  const reference = Math.round(lng / REFERENCE_STEP_DEG) * REFERENCE_STEP_DEG;
  return getCachedSurface(`map ${reference}`, () => createMapSurface(reference));
}

export const getImageSurface = (metersPerPixel: number | null): Surface =>
  getCachedSurface(`image ${metersPerPixel}`, () => createImageSurface(metersPerPixel));

/**
 * Returns the surface at the sheet's own scale. Measure a layer with `getLayerSurface` instead.
 * Equal sources give the same object, so a surface can key a cache.
 */
export function getSurface(sheet: SheetSource): Surface {
  if (sheet.source === 'map') return getMapSurface(sheet.map.centerLng);
  if (sheet.source === 'grid') return getImageSurface(GRID_METRES_PER_UNIT);
  return getImageSurface(sheet.scale?.metersPerPixel ?? null);
}
