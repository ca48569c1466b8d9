import { boxesMeet } from '@/core/geometry/boxes';
import { boxArea, boxInBoth, indexBoxes } from '@/core/geometry/boxIndex';
import type { Box } from '@/types/geometry.types';
import type { NetRegion, Region, Space } from '@/types/measure.types';

import { memoizePair } from './memoizePair';
import { intersectRegions, subtractRegion, uniteAll } from './regions';

/** A shape whose box is covered more than this many times by larger shapes' boxes is not paired. */
const MAX_OVERLAP_DEPTH = 4;
/** An overlap below this fraction of the merged shapes' area is rounding along shared edges. */
const MERGE_TOLERANCE = 5e-5;

export const toNetRegion = (region: Region): NetRegion => ({ region, cutouts: [] });

export function subtractCutouts(space: Space, { region, cutouts }: NetRegion): Region | null {
  const union = uniteAll(
    space,
    cutouts.filter(({ box }) => boxesMeet(box, region.box)),
  );
  return union ? subtractRegion(space, region, union) : region;
}

function exceedsOverlapDepth(box: Box, neighbours: readonly NetRegion[]): boolean {
  if (neighbours.length <= MAX_OVERLAP_DEPTH) return false;
  let coveredArea = 0;
  for (const { region } of neighbours) {
    if (boxesMeet(box, region.box)) coveredArea += boxArea(boxInBoth(box, region.box));
  }
  return coveredArea > MAX_OVERLAP_DEPTH * boxArea(box);
}

interface OverlapCandidates {
  /** Each shape, with the earlier entries whose boxes meet its own. */
  entries: { shape: NetRegion; neighbours: NetRegion[] }[];
  /** The overlap among the shapes that were merged into the last entry. */
  mergedOverlapArea: number;
}

/**
 * The broad phase: lists the pairs of `shapes` that may overlap. Deeply stacked shapes would give
 * O(n²) pairs, so they are merged into one entry instead.
 */
export function findOverlapCandidates(
  space: Space,
  shapes: readonly NetRegion[],
): OverlapCandidates {
  const boxes = shapes.map(({ region }) => region.box);
  const searchBoxes = indexBoxes(boxes);
  const isListed = shapes.map(() => false);
  const findListedNeighbours = (box: Box): NetRegion[] =>
    searchBoxes(box, (index) => isListed[index]).map((index) => shapes[index]);

  const entries: OverlapCandidates['entries'] = [];
  const indicesByDescendingArea = shapes
    .map((_, index) => index)
    .sort((a, b) => shapes[b].region.area - shapes[a].region.area || a - b);
  let neighbours: NetRegion[] = [];
  for (const index of indicesByDescendingArea) {
    // In a deep stack the previous neighbours usually cover this box too, which saves a search.
    if (exceedsOverlapDepth(boxes[index], neighbours)) continue;
    neighbours = findListedNeighbours(boxes[index]);
    isListed[index] = !exceedsOverlapDepth(boxes[index], neighbours);
    if (isListed[index]) entries.push({ shape: shapes[index], neighbours });
  }

  const stacked = shapes
    .filter((_, index) => !isListed[index])
    .map((shape) => subtractCutouts(space, shape));
  const union = uniteAll(space, stacked);
  if (!union) return { entries, mergedOverlapArea: 0 };
  entries.push({ shape: toNetRegion(union), neighbours: findListedNeighbours(union.box) });
  const overlapArea = stacked.reduce((sum, region) => sum + (region?.area ?? 0), -union.area);
  return {
    entries,
    mergedOverlapArea: overlapArea > union.area * MERGE_TOLERANCE ? overlapArea : 0,
  };
}

const intersectNetRegions = memoizePair((space, a: NetRegion, b) => {
  const region = intersectRegions(space, a.region, b.region);
  return region && subtractCutouts(space, { region, cutouts: [...a.cutouts, ...b.cutouts] });
});

/** Returns the sum of the net areas of `shapes` minus the area of their union. */
export function measureOverlapArea(space: Space, shapes: readonly NetRegion[]): number {
  if (shapes.length < 2) return 0;
  const { entries, mergedOverlapArea } = findOverlapCandidates(space, shapes);
  let overlapArea = mergedOverlapArea;
  for (const { shape, neighbours } of entries) {
    const overlaps = neighbours.map((neighbour) => intersectNetRegions(space, shape, neighbour));
    overlapArea += uniteAll(space, overlaps.filter(Boolean))?.area ?? 0;
  }
  return overlapArea;
}
