import Flatbush from 'flatbush';

import type { Box } from '@/types/geometry.types';

import { boxesMeet } from './boxes';

/** Up to this many boxes, a linear scan is faster than building an R-tree. */
const MAX_LINEAR_SCAN_SIZE = 16;

/** Gives the indices of the boxes that meet `box`, in ascending order. */
export type BoxSearch = (box: Box, accepts?: (index: number) => boolean) => number[];

export function indexBoxes(boxes: readonly Box[]): BoxSearch {
  if (boxes.length <= MAX_LINEAR_SCAN_SIZE) {
    const indices = boxes.map((_, index) => index);
    return (box, accepts) =>
      indices.filter((index) => boxesMeet(box, boxes[index]) && (!accepts || accepts(index)));
  }
  const index = new Flatbush(boxes.length);
  for (const { minX, minY, maxX, maxY } of boxes) index.add(minX, minY, maxX, maxY);
  index.finish();
  return ({ minX, minY, maxX, maxY }, accepts) =>
    index.search(minX, minY, maxX, maxY, accepts).sort((a, b) => a - b);
}

export const boxAroundBoth = (a: Box, b: Box): Box => ({
  minX: Math.min(a.minX, b.minX),
  minY: Math.min(a.minY, b.minY),
  maxX: Math.max(a.maxX, b.maxX),
  maxY: Math.max(a.maxY, b.maxY),
});

/** The part that two boxes have in common, given that they meet. */
export const boxInBoth = (a: Box, b: Box): Box => ({
  minX: Math.max(a.minX, b.minX),
  minY: Math.max(a.minY, b.minY),
  maxX: Math.min(a.maxX, b.maxX),
  maxY: Math.min(a.maxY, b.maxY),
});
