import type { ImageryState, ScenePart } from '@/types/basemap.types';

import { TILE_POINTS } from './mapArea';

/** No tile deeper than `levelLimit` is fetched. */
export function imageryParts({ imagery, edition }: ImageryState, levelLimit: number): ScenePart[] {
  if (!imagery) return [];
  const maxzoom = Math.min(imagery.deepestLevel, levelLimit);
  const id = `imagery-${edition}-${maxzoom}`;
  return [
    {
      id,
      tier: 'imagery',
      source: { type: 'raster', tiles: [imagery.tileUrl], tileSize: TILE_POINTS, maxzoom },
      layers: [{ id, source: id, type: 'raster', paint: { 'raster-fade-duration': 0 } }],
    },
  ];
}
