import type { Position } from '@/types/geometry.types';
import type { Disc, Ring, Space } from '@/types/measure.types';

import { getOrCompute } from './getOrCompute';
import { computePrefixSums } from './ring';

const distancesAlong = new WeakMap<Ring, Float64Array>();

/** The last index from `first` on whose distance is at most `limit`, or else `first`. */
function lastWithin(distances: Float64Array, first: number, limit: number): number {
  let low = first;
  let high = distances[first + 1] > limit ? first : distances.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distances[middle] <= limit) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Fewer points that enclose the same ground within the disc. A stretch that is shorter than its
 * start's distance from the disc cannot reach it, and neither can the shortcut that replaces it.
 */
export function cropRing(space: Space, ring: Ring, { center, radius }: Disc): readonly Position[] {
  const { points } = ring;
  if (radius === Infinity) return points;
  const distances = getOrCompute(distancesAlong, ring, () => computePrefixSums(ring.lengths));
  const kept: Position[] = [];
  for (let index = 0; index < points.length;) {
    kept.push(points[index]);
    const gap = Math.min(space.convexRadius, space.distance(points[index], center) - radius);
    index = lastWithin(distances, index + 1, distances[index] + gap);
  }
  return kept;
}
