import { indexBoxes } from '@/core/geometry/boxIndex';
import type { Box, Point } from '@/types/geometry.types';

import type { Ring } from './corners';
import { flattenRing } from './nesting';

const BOX_SIDES = ['minX', 'minY', 'maxX', 'maxY'] as const;

const createSquare = ({ x, y }: Point, radius: number): Box => ({
  minX: x - radius,
  minY: y - radius,
  maxX: x + radius,
  maxY: y + radius,
});

/**
 * The indices of the rings that repeat an earlier one: their area, centroid and bounds agree to
 * within `tolerance` of its size, and `canReplace` accepts the pair.
 */
export function findCopies(
  rings: readonly Ring[],
  tolerance: number,
  canReplace: (original: number, copy: number) => boolean = () => true,
): Set<number> {
  const copies = new Set<number>();
  if (rings.length < 2) return copies;
  const flatRings = rings.map(flattenRing);
  const searchCentroids = indexBoxes(flatRings.map(({ centroid }) => createSquare(centroid, 0)));

  flatRings.forEach(({ box, centroid, signedArea }, index) => {
    if (copies.has(index) || signedArea === 0) return;
    const maxOffset = tolerance * Math.sqrt(Math.abs(signedArea));
    const isCopy = (other: number): boolean =>
      other > index &&
      Math.abs(Math.abs(flatRings[other].signedArea / signedArea) - 1) <= 2 * tolerance &&
      BOX_SIDES.every((side) => Math.abs(flatRings[other].box[side] - box[side]) <= maxOffset) &&
      canReplace(index, other);
    for (const copy of searchCentroids(createSquare(centroid, maxOffset), isCopy)) copies.add(copy);
  });
  return copies;
}
