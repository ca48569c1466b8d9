import { fineSource } from '@/core/basemap/baseStyle';
import { EARTH_RADIUS, RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { palette } from '@/theme';
import type { Fix, SceneLayer, ScenePart } from '@/types/basemap.types';

const ID = 'position';
const RING_PIECES = 48;

const LAYERS: SceneLayer[] = [
  { id: `${ID}-doubt`, source: ID, type: 'fill', paint: { 'fill-color': palette.selectionWash } },
  {
    id: `${ID}-dot`,
    source: ID,
    type: 'circle',
    filter: ['==', ['get', 'look'], 'dot'],
    // Larger than a vertex, so that it shows around a corner recorded on this spot.
    paint: {
      'circle-color': palette.selection,
      'circle-radius': 11,
      'circle-stroke-color': palette.white,
      'circle-stroke-width': 2,
    },
  },
];

function ringAround({ lat, lng, accuracy }: Fix): number[][] {
  const reach = (accuracy ?? 0) / EARTH_RADIUS / RADIANS_PER_DEGREE;
  return Array.from({ length: RING_PIECES + 1 }, (_, step) => {
    const angle = (2 * Math.PI * (step % RING_PIECES)) / RING_PIECES;
    return [
      lng + (reach * Math.cos(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
      lat + reach * Math.sin(angle),
    ];
  });
}

/** The position marker: a dot in a disc as wide as the fix's accuracy. */
export function fixParts(fix: Fix | null): ScenePart[] {
  if (!fix) return [];
  const source = fineSource([
    {
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: [ringAround(fix)] },
    },
    {
      type: 'Feature',
      properties: { look: 'dot' },
      geometry: { type: 'Point', coordinates: [fix.lng, fix.lat] },
    },
  ]);
  return [{ id: ID, tier: 'position', source, layers: LAYERS }];
}
