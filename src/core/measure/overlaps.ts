import { boxesMeet } from '@/core/geometry/boxes';
import { boxArea, boxInBoth, indexBoxes } from '@/core/geometry/boxIndex';
import type { Box } from '@/types/geometry.types';
import type { Region, Space } from '@/types/measure.types';

import { intersect, uniteAll, without } from './regions';

/** A box that larger shapes' boxes cover this many times over lies in a pile. */
const PILE_DEPTH = 4;
/** A pile that overlaps by less than this part of its area only shares walls. */
const PILE_ROUNDING = 5e-5;

/** A region less the bites that cut-outs take from it. */
export interface Patch {
  region: Region;
  bites: readonly Region[];
}

export const wholePatch = (region: Region): Patch => ({ region, bites: [] });

export function groundOf(space: Space, { region, bites }: Patch): Region | null {
  const bitten = uniteAll(
    space,
    bites.filter(({ box }) => boxesMeet(box, region.box)),
  );
  return bitten ? without(space, region, bitten) : region;
}

interface Spread {
  /** Each patch, with those before it that it may overlap. */
  placed: { patch: Patch; neighbours: Patch[] }[];
  /** The area that went by merging piles. */
  merged: number;
}

/** Pairs off patches that may overlap. Piles would make too many pairs, so they become one patch. */
export function spreadOut(space: Space, patches: readonly Patch[]): Spread {
  const boxes = patches.map(({ region }) => region.box);
  const search = indexBoxes(boxes);
  const isPlaced = patches.map(() => false);
  const placedNear = (box: Box): Patch[] =>
    search(box, (index) => isPlaced[index]).map((index) => patches[index]);
  const isBuried = (box: Box, under: Patch[]): boolean =>
    under.reduce(
      (sum, { region }) =>
        sum + (boxesMeet(box, region.box) ? boxArea(boxInBoth(box, region.box)) : 0),
      0,
    ) >
    PILE_DEPTH * boxArea(box);

  const placed: Spread['placed'] = [];
  const largestFirst = [...patches.keys()].sort(
    (a, b) => patches[b].region.area - patches[a].region.area || a - b,
  );
  let neighbours: Patch[] = [];
  for (const index of largestFirst) {
    // What buried the last patch often buries this one too, which spares a search of the pile.
    if (isBuried(boxes[index], neighbours)) continue;
    neighbours = placedNear(boxes[index]);
    isPlaced[index] = !isBuried(boxes[index], neighbours);
    if (isPlaced[index]) placed.push({ patch: patches[index], neighbours });
  }

  const buried = patches
    .filter((_, index) => !isPlaced[index])
    .map((patch) => groundOf(space, patch));
  const pile = uniteAll(space, buried);
  if (!pile) return { placed, merged: 0 };
  placed.push({ patch: wholePatch(pile), neighbours: placedNear(pile.box) });
  const merged = buried.reduce((sum, ground) => sum + (ground?.area ?? 0), -pile.area);
  return { placed, merged: merged > pile.area * PILE_ROUNDING ? merged : 0 };
}

function sharedGround(space: Space, a: Patch, b: Patch): Region | null {
  const region = intersect(space, a.region, b.region);
  return region && groundOf(space, { region, bites: [...a.bites, ...b.bites] });
}

/** By how much the sum of the patches' areas exceeds the ground that they cover. */
export function overlapAmong(space: Space, patches: readonly Patch[]): number {
  if (patches.length < 2) return 0;
  const { placed, merged } = spreadOut(space, patches);
  return placed.reduce((sum, { patch, neighbours }) => {
    const shared = neighbours.map((neighbour) => sharedGround(space, patch, neighbour));
    return sum + (uniteAll(space, shared.filter(Boolean))?.area ?? 0);
  }, merged);
}
