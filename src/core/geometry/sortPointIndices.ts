import type { Point } from '@/types/geometry.types';

import { boxAround } from './boxes';

/** Sort keys stay below 2³⁰, which every engine stores as a small integer. */
const KEY_BITS = 30;
/** Up to this bucket size, insertion sort is faster than a call to `sort` with a comparator. */
const MAX_INSERTION_SORT_SIZE = 12;

const comparePoints = (a: Point, b: Point): number => a.x - b.x || a.y - b.y;

function sortBucket(points: readonly Point[], order: Int32Array, start: number, end: number): void {
  if (end - start > MAX_INSERTION_SORT_SIZE) {
    order.subarray(start, end).sort((a, b) => comparePoints(points[a], points[b]));
    return;
  }
  for (let next = start + 1; next < end; next++) {
    const index = order[next];
    let rank = next;
    for (; rank > start && comparePoints(points[order[rank - 1]], points[index]) > 0; rank--) {
      order[rank] = order[rank - 1];
    }
    order[rank] = index;
  }
}

/**
 * Returns the indices of `points`, sorted by x and then by y. A native integer sort is several
 * times faster than a comparator, so each key packs a quantised x (the bucket) above the index,
 * and only the points within one bucket are compared.
 */
export function sortPointIndices(points: readonly Point[]): Int32Array {
  const count = points.length;
  const { minX, maxX } = boxAround(points);
  const indexBits = 32 - Math.clz32(count);
  const indexMask = (1 << indexBits) - 1;
  const maxBucket = (1 << (KEY_BITS - indexBits)) - 1;
  const bucketsPerUnit = maxX > minX ? maxBucket / (maxX - minX) : 0;

  const order = new Int32Array(count);
  for (let index = 0; index < count; index++) {
    order[index] = (((points[index].x - minX) * bucketsPerUnit) << indexBits) | index;
  }
  order.sort();

  for (let start = 0, end = 0; start < count; start = end) {
    const bucket = order[start] >> indexBits;
    do order[end++] &= indexMask;
    while (end < count && order[end] >> indexBits === bucket);
    if (end - start > 1) sortBucket(points, order, start, end);
  }
  return order;
}
