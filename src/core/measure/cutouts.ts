import { boxesMeet } from '@/core/geometry/boxes';
import { indexBoxes, type BoxSearch } from '@/core/geometry/boxIndex';
import { mayOverlap } from '@/core/geometry/orientedBox';
import { buildOrientedBoxTree } from '@/core/geometry/orientedBoxTree';
import type { Layer } from '@/types/drawing.types';
import type { Box } from '@/types/geometry.types';
import type { NetRegion, Region, Space } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { getOrCompute } from './getOrCompute';
import { findDirtyBounds } from './intersectionCache';
import { haveSameItems } from './listChanges';
import { memoizePair } from './memoizePair';
import {
  createGraphBuilder,
  measureOverlapArea,
  REGION_OPERATIONS,
  type ShapeOperations,
} from './overlapGraph';
import { getRegionBounds, intersectRegions, uniteAllInSteps } from './regions';
import { subtractCutouts } from './subtractCutouts';

/** Up to this many searches, a scan of every cut-out for each is faster than building a tree. */
const MAX_SCAN_COUNT = 16;
/** A stack that meets more shapes than this is spread out, and would gain nothing from them. */
const MAX_ABSORBED_COUNT = 16;

export interface Cutout {
  region: Region;
  /** Null for a cut-out of every layer. */
  cutFromId: Layer['cutFromId'];
}

/** Gives the unclipped cut-outs that may overlap a layer's `region`. */
export type CutoutLookup = (layerId: string, region: Region) => Region[];

const buildGlobalCutoutGraph = createGraphBuilder(REGION_OPERATIONS);
const buildClippedCutoutGraph = createGraphBuilder(REGION_OPERATIONS);

/** Merges deeply stacked cut-outs once, instead of once for each layer under them. */
function* mergeStackedCutouts(space: Space, cutouts: Region[]): Steps<Region[]> {
  const { nodes, stack } = yield* buildGlobalCutoutGraph(space, cutouts);
  if (!stack.union) return cutouts;
  const stackBounds = getRegionBounds(space, stack.union);
  const shapes = nodes.map(({ item }) => item.shape);
  const absorbed = shapes.filter((shape) => mayOverlap(getRegionBounds(space, shape), stackBounds));
  const union = absorbed.length <= MAX_ABSORBED_COUNT && (yield* uniteAllInSteps(space, absorbed));
  return union ? [union, ...shapes.filter((shape) => !absorbed.includes(shape))] : shapes;
}

function* createCutoutSearch(
  space: Space,
  cutouts: Region[],
  searchCount: number,
): Steps<(region: Region) => Region[]> {
  const regions = searchCount > 1 ? yield* mergeStackedCutouts(space, cutouts) : cutouts;
  if (Math.min(searchCount, regions.length) <= MAX_SCAN_COUNT) {
    return (region) => regions.filter(({ box }) => boxesMeet(box, region.box));
  }
  const tree = yield* buildOrientedBoxTree(regions.map((region) => getRegionBounds(space, region)));
  regions.forEach((_, index) => tree.enable(index));
  return (region) => tree.search(getRegionBounds(space, region)).map((index) => regions[index]);
}

/** `searchCount` is the number of layers that will be looked up. */
export function* createCutoutLookup(
  space: Space,
  cutouts: readonly Cutout[],
  searchCount: number,
): Steps<CutoutLookup> {
  if (cutouts.length === 0) return () => [];
  const groups = new Map<string | null, Region[]>();
  for (const { region, cutFromId } of cutouts) {
    const group = groups.get(cutFromId);
    if (group) group.push(region);
    else groups.set(cutFromId, [region]);
  }
  const searchGlobalCutouts = yield* createCutoutSearch(space, groups.get(null) ?? [], searchCount);
  return (layerId, region) => searchGlobalCutouts(region).concat(groups.get(layerId) ?? []);
}

export interface ClippedCutouts {
  /** The same object for as long as the clipped cut-outs are the same, so it can be a cache key. */
  netRegion: NetRegion;
  /** The area of the union of the clipped cut-outs. */
  cutoutArea: number;
  candidates: Region[];
  /** The intersection of the region with each of `candidates`. */
  intersections: (Region | null)[];
}

const latestClippedCutouts = new WeakMap<Region, ClippedCutouts>();

function* intersectCandidates(
  space: Space,
  region: Region,
  candidates: Region[],
  previous: ClippedCutouts | null | undefined,
): Steps<(Region | null)[]> {
  const previousRegion = candidates.length > 0 && previous?.netRegion.region;
  const isSameRegion = previousRegion === region;
  const dirtyBounds =
    previousRegion && !isSameRegion && findDirtyBounds(space, region, previousRegion);
  function isOutsideEdit(candidate: Region): boolean {
    if (!dirtyBounds) return false;
    const bounds = getRegionBounds(space, candidate);
    return !dirtyBounds.some((dirty) => mayOverlap(dirty, bounds));
  }

  const intersections: (Region | null)[] = [];
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index];
    if (previous?.candidates[index] === candidate) {
      const known = previous.intersections[index];
      const isUnclipped = known === null || known === candidate;
      if (isSameRegion || (isUnclipped && isOutsideEdit(candidate))) {
        intersections.push(known);
        continue;
      }
    }
    intersections.push(intersectRegions(space, region, candidate));
    yield;
  }
  return intersections;
}

/** `previous` is the result for the same layer before an edit. */
export function* clipCutouts(
  space: Space,
  region: Region,
  candidates: Region[],
  previous?: ClippedCutouts | null,
): Steps<ClippedCutouts> {
  const latest = latestClippedCutouts.get(region);
  const intersections = yield* intersectCandidates(space, region, candidates, latest ?? previous);
  const cutouts = intersections.filter((cutout) => cutout !== null);
  if (latest && haveSameItems(cutouts, latest.netRegion.cutouts)) return latest;
  let cutoutArea = cutouts.reduce((sum, { area }) => sum + area, 0);
  if (cutouts.length > 1) {
    cutoutArea -= yield* measureOverlapArea(yield* buildClippedCutoutGraph(space, cutouts));
  }
  const clipped = { netRegion: { region, cutouts }, cutoutArea, candidates, intersections };
  latestClippedCutouts.set(region, clipped);
  return clipped;
}

const cutoutSearches = new WeakMap<NetRegion, BoxSearch>();

function findCutoutsInBox(netRegion: NetRegion, box: Box): Region[] {
  const { cutouts } = netRegion;
  const search = getOrCompute(cutoutSearches, netRegion, () =>
    indexBoxes(cutouts.map((cutout) => cutout.box)),
  );
  return search(box).map((index) => cutouts[index]);
}

export const NET_REGION_OPERATIONS: ShapeOperations<NetRegion> = {
  getOutline: ({ region }) => region,
  toRegion: subtractCutouts,
  fromRegion: (region) => ({ region, cutouts: [] }),
  intersect: memoizePair((space, a: NetRegion, b) => {
    const region = intersectRegions(space, a.region, b.region);
    if (!region) return null;
    const cutouts = [a, b].flatMap((netRegion) => findCutoutsInBox(netRegion, region.box));
    return subtractCutouts(space, { region, cutouts: [...new Set(cutouts)] });
  }),
};
