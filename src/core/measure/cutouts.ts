import { indexBoxes } from '@/core/geometry/boxIndex';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';
import type { Region, Space } from '@/types/measure.types';

import { outlineOf, spaceOf } from './outline';
import { overlapAmong, spreadOut, wholePatch, type Patch } from './overlaps';
import { intersect } from './regions';

/** Gives each of the layers' ground, with the bites that the cut-outs among them take from it. */
export function patchFinder(
  surface: Surface,
  layers: readonly Layer[],
): (layer: Layer) => Patch | null {
  const space = spaceOf(surface);
  const cutoutsFrom = new Map<string | null, Region[]>();
  for (const layer of layers) {
    const region = layer.role === 'cutout' && layer.visible && outlineOf(surface, layer).region;
    if (!region) continue;
    const siblings = cutoutsFrom.get(layer.cutFromId) ?? [];
    siblings.push(region);
    cutoutsFrom.set(layer.cutFromId, siblings);
  }

  const { placed } = spreadOut(space, (cutoutsFrom.get(null) ?? []).map(wholePatch));
  const fromAll = placed.map(({ patch }) => patch.region);
  const search = indexBoxes(fromAll.map(({ box }) => box));

  return (layer) => {
    const { region } = outlineOf(surface, layer);
    if (!region) return null;
    if (layer.role !== 'area') return wholePatch(region);
    const bites = search(region.box)
      .map((index) => fromAll[index])
      .concat(cutoutsFrom.get(layer.id) ?? [])
      .flatMap((cutout) => intersect(space, region, cutout) ?? []);
    return { region, bites };
  };
}

/** The area that comes off a patch, with ground under several cut-outs counted once. */
export const bittenArea = (space: Space, { bites }: Patch): number =>
  bites.reduce((sum, { area }) => sum + area, 0) - overlapAmong(space, bites.map(wholePatch));
