import { getMapView } from '@/core/stage/sheetView';
import { toMercator, WORLD_SIZE } from '@/core/surfaces/mercator';
import type { Bounds, MapArea } from '@/types/basemap.types';
import type { LatLng, Point, Viewport } from '@/types/geometry.types';

export const TILE_POINTS = 256;
export const DEEPEST_TILE_LEVEL = 22;

export const tileLevelOf = ({ camera }: Viewport): number =>
  Math.min(DEEPEST_TILE_LEVEL, Math.round(Math.log2((camera.scale * WORLD_SIZE) / TILE_POINTS)));

export function areaShownBy(viewport: Viewport): MapArea {
  const { size, camera, toWorld } = viewport;
  const { lat: north, lng: west } = toWorld({ x: 0, y: 0 }) as LatLng;
  const { lat: south, lng: east } = toWorld({ x: size.width, y: size.height }) as LatLng;
  const goesAllRound = size.width >= WORLD_SIZE * camera.scale;
  return {
    bounds: goesAllRound ? { north, south, west: -180, east: 180 } : { north, south, west, east },
    center: camera.center as LatLng,
    level: tileLevelOf(viewport),
  };
}

export const boundsHold = ({ north, south, east, west }: Bounds, { lat, lng }: LatLng): boolean =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);

export function tileAtCenter({ center, level }: MapArea): Point {
  const { x, y } = toMercator(center.lat, center.lng);
  const across = 2 ** level;
  const index = (at: number): number =>
    Math.min(across - 1, Math.floor((at / WORLD_SIZE) * across));
  return { x: index(x), y: index(y) };
}

/** A viewport's camera in MapLibre's terms. */
export function poseOf({ camera }: Viewport): { center: [number, number]; zoom: number } {
  const { centerLat, centerLng, zoom } = getMapView(camera);
  return { center: [centerLng, centerLat], zoom };
}
