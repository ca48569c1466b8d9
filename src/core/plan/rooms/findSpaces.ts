import { boxAround, boxHolds, expandBox, getBoxArea, getBoxExtent } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import type { Box, Point } from '@/types/geometry.types';

import { findMaxBy } from '../collections';
import {
  createEdgeBand,
  expandBand,
  getBandCorners,
  type Band,
  type BandSearch,
} from '../walls/axes';
import {
  fillSlots,
  getRegionDistance,
  getRingEdges,
  splitAtNecks,
  subtractRings,
  type Region,
} from './regions';

/** Gives a line an area, and joins barriers that touch. */
export const BARRIER_MARGIN = 25;
/** Nobody walks through a narrower gap. */
export const MIN_CLEAR_WIDTH = 340 - 2 * BARRIER_MARGIN;
/** Door leaves, cubicle partitions and stray lines stand on the floor of the room. */
export const MAX_SLOT_WIDTH = 56;
/** Columns, tags and furniture that stand free of the walls are part of the room. */
const MAX_ISLAND_EXTENT = 2400;

export const MAX_SEED_DISTANCE = 150;
const WINDOW_RADII = [5000, 11_000, 30_000, Infinity];

const toBarrierRing = (band: Band): Point[] => getBandCorners(expandBand(band, BARRIER_MARGIN));

const removeIslands = ([outer, ...holes]: Region): Region => [
  outer,
  ...holes.filter((hole) => getBoxExtent(boxAround(hole)) > MAX_ISLAND_EXTENT),
];

/** The connected parts of `area` that `barriers` leave. */
export const findFaces = (area: Region, barriers: Band[]): Region[] =>
  subtractRings(area, barriers.map(toBarrierRing)).map(removeIslands);

/** The parts of `face` within which a person can walk. */
export const splitFace = (face: Region): Region[] =>
  splitAtNecks(
    removeIslands(fillSlots(face, MAX_SLOT_WIDTH + 2 * BARRIER_MARGIN)),
    MIN_CLEAR_WIDTH,
  );

export const findAlongBoundary = <Item>(
  region: Region,
  search: BandSearch<Item>,
  distance: number,
): Item[] => [
  ...new Set(
    region
      .flatMap(getRingEdges)
      .flatMap((edge) => search(expandBand(createEdgeBand(edge), -10, distance))),
  ),
];

/** Null if `seed` is within a wall. */
export function findSpaceAt(faces: Region[], seed: Point): Region | null {
  const getProximity = (region: Region): number => -getRegionDistance(region, seed);
  const near = faces.filter((face) => getRegionDistance(face, seed) <= 2 * BARRIER_MARGIN);
  const space = findMaxBy(near.flatMap(splitFace), getProximity);
  return space && getRegionDistance(space, seed) <= MAX_SEED_DISTANCE ? space : null;
}

/** Ever larger parts of `bounds` around `seed`. Most rooms are within the first. */
export const getWindows = (seed: Point, bounds: Box): Box[] =>
  WINDOW_RADII.map((radius) => boxInBoth(expandBox(boxAround([seed]), radius), bounds)).filter(
    (window, index, windows) => index === 0 || getBoxArea(window) > getBoxArea(windows[index - 1]),
  );

export function touchesBorder([outer]: Region, window: Box): boolean {
  const inner = expandBox(window, -BARRIER_MARGIN);
  return outer.some((point) => !boxHolds(inner, point));
}
