import { EARTH_RADIUS, RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import type { LatLng } from '@/types/geometry.types';

/** Metres. One block, with the streets to its west and south, repeats over the whole earth. */
export const BLOCK = { width: 100, height: 70, street: 10 } as const;

export interface Plot {
  /** Metres from the block's south-west corner. */
  east: number;
  north: number;
  width: number;
  depth: number;
}

export const PLOTS: Plot[] = [10, 40].flatMap((north) => [
  { east: 10, north, width: 20, depth: 30 },
  { east: 30, north, width: 30, depth: 30 },
  { east: 60, north, width: 40, depth: 30 },
]);

const METRES_PER_DEGREE = EARTH_RADIUS * RADIANS_PER_DEGREE;
const ROW_DEGREES = BLOCK.height / METRES_PER_DEGREE;
/** This many rows share a width in degrees, so their streets line up. Sizes stay true to 0.1%. */
const ROWS_PER_BAND = 16;

export interface Block {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function blockAt({ lat, lng }: LatLng): Block {
  const row = Math.floor(lat / ROW_DEGREES);
  const bandLat = (Math.floor(row / ROWS_PER_BAND) + 0.5) * ROWS_PER_BAND * ROW_DEGREES;
  const degreesWide = BLOCK.width / METRES_PER_DEGREE / Math.cos(bandLat * RADIANS_PER_DEGREE);
  const west = Math.floor(lng / degreesWide) * degreesWide;
  return {
    south: row * ROW_DEGREES,
    north: (row + 1) * ROW_DEGREES,
    west,
    east: west + degreesWide,
  };
}

/** The corners of a plot in the block around `place`. */
export function plotCorners(place: LatLng, { east, north, width, depth }: Plot): LatLng[] {
  const block = blockAt(place);
  return [
    [east, north],
    [east + width, north],
    [east + width, north + depth],
    [east, north + depth],
  ].map(([x, y]) => ({
    lat: block.south + (y / BLOCK.height) * (block.north - block.south),
    lng: block.west + (x / BLOCK.width) * (block.east - block.west),
  }));
}
