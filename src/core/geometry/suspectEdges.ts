import type { Point } from '@/types/geometry.types';

import { contactInRing } from './contact';
import { createFloor, insertEdge, removeSlot, type Slot } from './sweepLine';

/**
 * Edges of a ring such that every crossing involves one of them, or null if there are more than
 * `most`. It is Shamos and Hoey's sweep, which takes n log n whatever the shape. Where that would
 * stop at the first crossing, this sets one of the two edges aside and goes on.
 */
export function suspectEdges(ring: readonly Point[], most: number): number[] | null {
  const last = ring.length - 1;
  const floor = createFloor();
  const slots = new Array<Slot | undefined>(ring.length).fill(undefined);
  const isPassed = new Uint8Array(ring.length);
  const suspects = new Set<number>();

  function clearAbove(under: Slot): void {
    if (under === floor) return;
    const { edge, left, right } = under;
    const top = left.y > right.y ? left.y : right.y;
    for (let over = under.above[0]; over; over = under.above[0]) {
      if (over.left.y > top && over.right.y > top) return;
      if (!contactInRing(ring, Math.min(edge, over.edge), Math.max(edge, over.edge))) return;
      suspects.add(over.edge);
      slots[over.edge] = undefined;
      removeSlot(over);
    }
  }

  function enter(slot: Slot): void {
    slots[slot.edge] = slot;
    clearAbove(slot);
    clearAbove(slot.below[0]);
  }

  function leave(edge: number): void {
    const slot = slots[edge];
    if (!slot) return;
    removeSlot(slot);
    clearAbove(slot.below[0]);
  }

  // Most edges go on from where another ends, and take over its slot without a search.
  function follow(ended: number, edge: number, left: Point, right: Point): void {
    const slot = slots[ended] ?? insertEdge(floor, edge, left, right);
    slot.edge = edge;
    slot.left = left;
    slot.right = right;
    enter(slot);
  }

  const order = ring.map((_, index) => index);
  order.sort((a, b) => ring[a].x - ring[b].x || ring[a].y - ring[b].y);

  let latest: Point | undefined;
  for (let rank = 0; rank <= last; rank++) {
    const index = order[rank];
    const before = index === 0 ? last : index - 1;
    const after = index === last ? 0 : index + 1;
    const point = ring[index];
    if (latest && latest.x === point.x && latest.y === point.y) {
      suspects.add(before).add(index);
      leave(before);
      leave(index);
    } else if (isPassed[before] && isPassed[after]) {
      leave(before);
      leave(index);
    } else if (isPassed[before]) follow(before, index, point, ring[after]);
    else if (isPassed[after]) follow(index, before, point, ring[before]);
    else {
      enter(insertEdge(floor, before, point, ring[before]));
      enter(insertEdge(floor, index, point, ring[after]));
    }
    if (suspects.size > most) return null;
    isPassed[index] = 1;
    latest = point;
  }
  return [...suspects];
}
