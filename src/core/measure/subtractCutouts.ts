import { boxesMeet, mergeBoxes } from '@/core/geometry/boxes';
import { runSteps } from '@/core/tasks';
import type { NetRegion, Region, Ring, Space } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { buildOverlapGraph, REGION_OPERATIONS } from './overlapGraph';
import { isWellInside, ROUNDING, subtractRegion, uniteAllInSteps, uniteRegions } from './regions';
import { measureRing } from './ring';

/** Up to this many cut-outs, uniting them all is faster than finding the separate ones. */
const MAX_UNCLUSTERED_COUNT = 16;

/** Returns the sign of the outer rings, or 0 if they differ or a ring intersects itself. */
function getOrientation({ rings, area }: Region): number {
  const signedArea = rings.reduce((sum, ring) => sum + ring.signedArea, 0);
  return Math.abs(Math.abs(signedArea) - area) <= area * ROUNDING ? Math.sign(signedArea) : 0;
}

const isSimpleRing = (region: Region): boolean =>
  region.rings.length === 1 && getOrientation(region) !== 0;

function mayTouch(space: Space, a: Region, b: Region): boolean {
  if (!isSimpleRing(a) || !isSimpleRing(b)) return true;
  return uniteRegions(space, a, b).rings.filter(({ signedArea }) => signedArea > 0).length !== 2;
}

/** Groups `regions` so that no two groups overlap or share an edge. */
function* findClusters(space: Space, regions: readonly Region[]): Steps<Region[][]> {
  const { nodes } = yield* buildOverlapGraph(space, REGION_OPERATIONS, regions);
  const clusters = new Map(nodes.map(({ item }) => [item, [item]]));
  for (const { item, neighbours } of nodes) {
    for (const neighbour of neighbours) {
      const [smaller, larger] = [item, neighbour]
        .map((member) => clusters.get(member) ?? [])
        .sort((a, b) => a.length - b.length);
      yield;
      if (smaller === larger || !mayTouch(space, item.shape, neighbour.shape)) continue;
      for (const member of smaller) {
        larger.push(member);
        clusters.set(member, larger);
      }
    }
  }
  return [...new Set(clusters.values())].map((items) => items.map(({ shape }) => shape));
}

/** Clips only the clusters near the region's edge. The others become holes as they are. */
function* subtractClusters(space: Space, { region, cutouts }: NetRegion): Steps<Region | null> {
  const holes: Ring[] = [];
  let holeArea = 0;
  const nearEdge: Region[] = [];
  for (const cluster of yield* findClusters(space, cutouts)) {
    yield;
    const union = yield* uniteAllInSteps(space, cluster);
    if (!union) continue;
    const orientation = getOrientation(union);
    if (orientation === 0 || !isWellInside(space, union, region)) {
      nearEdge.push(union);
      continue;
    }
    holeArea += union.area;
    for (const ring of union.rings) {
      holes.push(orientation < 0 ? ring : measureRing(space, [...ring.points].reverse()));
    }
  }

  const remainder = subtractRegion(space, region, {
    rings: nearEdge.flatMap(({ rings }) => rings),
    // It includes the region's own box, so the clip always runs and orients the outer rings.
    box: mergeBoxes([region, ...nearEdge].map(({ box }) => box)),
    area: nearEdge.reduce((sum, { area }) => sum + area, 0),
  });
  if (!remainder) return null;
  return { ...remainder, rings: remainder.rings.concat(holes), area: remainder.area - holeArea };
}

/** Returns null if nothing remains. */
export function* subtractCutoutsInSteps(space: Space, netRegion: NetRegion): Steps<Region | null> {
  const { region } = netRegion;
  const cutouts = netRegion.cutouts.filter(({ box }) => boxesMeet(box, region.box));
  if (cutouts.length > MAX_UNCLUSTERED_COUNT) {
    return yield* subtractClusters(space, { region, cutouts });
  }
  const union = yield* uniteAllInSteps(space, cutouts);
  return union ? subtractRegion(space, region, union) : region;
}

export const subtractCutouts = (space: Space, netRegion: NetRegion): Region | null =>
  netRegion.cutouts.length === 0
    ? netRegion.region
    : runSteps(subtractCutoutsInSteps(space, netRegion));
