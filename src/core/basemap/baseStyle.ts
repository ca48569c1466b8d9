import type { Feature } from 'geojson';

import { palette } from '@/theme';
import type { ScenePart, SceneTier } from '@/types/basemap.types';

const TIERS: SceneTier[] = ['imagery', 'position', 'resting', 'focused'];

/** The stage's closest zoom, and room for the loupe's 3× beyond it. */
export const CLOSEST_ZOOM = 24;
export const HATCH = { id: 'hatch', points: 14 } as const;

/** The unseen layer that a tier's layers go under, in whatever order they arrive. */
export const ceilingOf = (tier: SceneTier): string => `above-${tier}`;

export const BASE_STYLE = {
  version: 8 as const,
  sources: {},
  transition: { duration: 0, delay: 0 },
  layers: [
    { id: 'ground', type: 'background' as const, paint: { 'background-color': palette.stage } },
    ...TIERS.map((tier) => ({
      id: ceilingOf(tier),
      type: 'background' as const,
      layout: { visibility: 'none' as const },
    })),
  ],
};

/** MapLibre's defaults round corners to about 2 cm, which shows on a flower bed. */
export const fineSource = (features: Feature[]): ScenePart['source'] => ({
  type: 'geojson',
  data: { type: 'FeatureCollection', features },
  maxzoom: 22,
  tolerance: 0.2,
});
