import { indexBoxes } from '@/core/geometry/boxIndex';
import type { Layer } from '@/types/drawing.types';
import type { Box, Surface } from '@/types/geometry.types';
import type { NetRegion, Region, Space } from '@/types/measure.types';

import { outlineOf, spaceOf } from './outline';
import { findOverlapCandidates, measureOverlapArea, toNetRegion } from './overlaps';
import { intersectRegions } from './regions';
import { getOrCompute } from './getOrCompute';

const latestNetRegions = new WeakMap<Region, NetRegion>();
const cutoutAreas = new WeakMap<NetRegion, number>();

/** Returns the same object for as long as `cutouts` has the same items, so it can be a cache key. */
function internNetRegion(region: Region, cutouts: Region[]): NetRegion {
  const latest = latestNetRegions.get(region);
  const isUnchanged =
    latest?.cutouts.length === cutouts.length &&
    cutouts.every((cutout, index) => cutout === latest.cutouts[index]);
  if (isUnchanged) return latest;
  const netRegion = { region, cutouts };
  latestNetRegions.set(region, netRegion);
  return netRegion;
}

/** Groups the closed, visible cut-outs by `cutFromId`, where null stands for every layer. */
function groupCutouts(surface: Surface, layers: readonly Layer[]): Map<string | null, Region[]> {
  const groups = new Map<string | null, Region[]>();
  for (const layer of layers) {
    const region = layer.role === 'cutout' && layer.visible && outlineOf(surface, layer).region;
    if (!region) continue;
    const group = groups.get(layer.cutFromId) ?? [];
    group.push(region);
    groups.set(layer.cutFromId, group);
  }
  return groups;
}

/** Returns a function that gives the unclipped cut-outs that may overlap a layer's `box`. */
export function createCutoutLookup(
  surface: Surface,
  layers: readonly Layer[],
): (layerId: string, box: Box) => Region[] {
  const groups = groupCutouts(surface, layers);
  if (groups.size === 0) return () => [];
  // This merges deeply stacked cut-outs once, instead of once for each layer under them.
  const globalCutouts = (groups.get(null) ?? []).map(toNetRegion);
  const { entries } = findOverlapCandidates(spaceOf(surface), globalCutouts);
  const searchBoxes = indexBoxes(entries.map(({ shape }) => shape.region.box));
  return (layerId, box) =>
    searchBoxes(box)
      .map((index) => entries[index].shape.region)
      .concat(groups.get(layerId) ?? []);
}

/** Returns a function that gives any of `layers` as a net region, or null if it has no interior. */
export function createNetRegionLookup(
  surface: Surface,
  layers: readonly Layer[],
): (layer: Layer) => NetRegion | null {
  const space = spaceOf(surface);
  const findCutouts = createCutoutLookup(surface, layers);
  return (layer) => {
    const { region } = outlineOf(surface, layer);
    if (!region) return null;
    if (layer.role !== 'area') return toNetRegion(region);
    const cutouts = findCutouts(layer.id, region.box)
      .map((cutout) => intersectRegions(space, region, cutout))
      .filter((cutout) => cutout !== null);
    return internNetRegion(region, cutouts);
  };
}

/** Returns the area of the union of the region's cut-outs. */
export function measureCutoutArea(space: Space, netRegion: NetRegion): number {
  const { cutouts } = netRegion;
  if (cutouts.length === 0) return 0;
  return getOrCompute(cutoutAreas, netRegion, () => {
    const summedArea = cutouts.reduce((sum, { area }) => sum + area, 0);
    return summedArea - measureOverlapArea(space, cutouts.map(toNetRegion));
  });
}
