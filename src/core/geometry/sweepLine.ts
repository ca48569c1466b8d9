import type { Point } from '@/types/geometry.types';

import { sideOf } from './contact';

/** A place in the sweep line: a skip list of the edges that it cuts, from the bottom up. */
export interface Slot {
  edge: number;
  left: Point;
  right: Point;
  /** The neighbours at each level of the list. */
  above: (Slot | undefined)[];
  below: Slot[];
}

const NOWHERE = { x: 0, y: 0 };

/** The slot under all the others. It holds no edge. */
export const createFloor = (): Slot => ({
  edge: -1,
  left: NOWHERE,
  right: NOWHERE,
  above: [],
  below: [],
});

/** Each level holds a quarter of the one below. A hash stands in for the usual coin. */
function levelsFor(edge: number): number {
  const mixed = Math.imul(edge + 1, 0x9e3779b1);
  return 1 + (Math.clz32(Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b)) >> 1);
}

export function insertEdge(floor: Slot, edge: number, left: Point, right: Point): Slot {
  const levels = levelsFor(edge);
  const slot: Slot = { edge, left, right, above: new Array(levels), below: new Array(levels) };
  let under = floor;
  for (let level = Math.max(levels, floor.above.length) - 1; level >= 0; level--) {
    let over = under.above[level];
    while (
      over &&
      (sideOf(over.left, over.right, left) || sideOf(over.left, over.right, right)) > 0
    ) {
      under = over;
      over = under.above[level];
    }
    if (level >= levels) continue;
    slot.below[level] = under;
    slot.above[level] = over;
    under.above[level] = slot;
    if (over) over.below[level] = slot;
  }
  return slot;
}

export function removeSlot({ above, below }: Slot): void {
  for (let level = 0; level < below.length; level++) {
    const over = above[level];
    below[level].above[level] = over;
    if (over) over.below[level] = below[level];
  }
}
