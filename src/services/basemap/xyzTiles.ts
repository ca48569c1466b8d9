import { isAxiosError } from 'axios';

import { ImageryFailure } from '@/core/basemap/ImageryFailure';
import { tileAtCenter } from '@/core/basemap/mapArea';
import type { ImageryProblem, TileSource } from '@/types/basemap.types';
import type { XyzTileSettings } from '@/types/device.types';

import { createTileClient } from './tileClient';

const PROBLEMS_BY_STATUS: Record<number, ImageryProblem | undefined> = {
  401: 'refused',
  403: 'refused',
  429: 'limited',
};

/** Web Mercator tiles from a URL template. */
export function createXyzTiles({ url, credit, maxZoom }: XyzTileSettings): TileSource {
  const client = createTileClient();
  return {
    describe: async () => ({ tileUrl: url, deepestLevel: maxZoom, provider: 'Imagery', credit }),
    async probe(area) {
      const z = Math.min(area.level, maxZoom);
      const tile = { ...tileAtCenter({ ...area, level: z }), z };
      try {
        await client.get(
          url.replace(/\{([xyz])\}/g, (_, axis: keyof typeof tile) => `${tile[axis]}`),
        );
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        const status = error.response?.status ?? 0;
        // A regional source has no tiles outside its coverage.
        if (status !== 404) throw new ImageryFailure(PROBLEMS_BY_STATUS[status] ?? 'unreachable');
      }
    },
  };
}
