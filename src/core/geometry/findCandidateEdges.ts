import type { Point } from '@/types/geometry.types';

import { contactInRing } from './contact';
import { sortPointIndices } from './sortPointIndices';
import { createFloor, insertEdge, removeSlot, type Slot } from './sweepLine';

interface SweepState {
  ring: readonly Point[];
  /** The sentinel below all active edges. */
  sentinel: Slot;
  /** Indexed by edge. Undefined before the edge starts, and once it is a candidate. */
  slots: (Slot | undefined)[];
  candidates: Set<number>;
}

/** Moves the edges directly above `lower` to `candidates`, for as long as they intersect it. */
function removeIntersectingAbove(state: SweepState, lower: Slot): void {
  if (lower === state.sentinel) return;
  const { edge, left, right } = lower;
  const maxY = left.y > right.y ? left.y : right.y;
  for (let upper = lower.above[0]; upper; upper = lower.above[0]) {
    if (upper.left.y > maxY && upper.right.y > maxY) return;
    const contact =
      edge < upper.edge
        ? contactInRing(state.ring, edge, upper.edge)
        : contactInRing(state.ring, upper.edge, edge);
    if (!contact) return;
    state.candidates.add(upper.edge);
    state.slots[upper.edge] = undefined;
    removeSlot(upper);
  }
}

/** An edge that starts where another ends reuses that edge's slot, which avoids a search. */
function startEdge(
  state: SweepState,
  edge: number,
  left: Point,
  right: Point,
  reusedSlot?: Slot,
): void {
  const slot = reusedSlot ?? insertEdge(state.sentinel, edge, left, right);
  slot.edge = edge;
  slot.left = left;
  slot.right = right;
  state.slots[edge] = slot;
  removeIntersectingAbove(state, slot);
  removeIntersectingAbove(state, slot.below[0]);
}

function endEdge(state: SweepState, edge: number): void {
  const slot = state.slots[edge];
  if (!slot) return;
  removeSlot(slot);
  removeIntersectingAbove(state, slot.below[0]);
}

/**
 * Returns edge indices such that every self-intersection of `ring` involves at least one of them,
 * or null if there are more than `maxCount`. This is the Shamos–Hoey sweep, O(n log n) for any
 * shape, except that at an intersection it removes one of the two edges and continues.
 */
export function findCandidateEdges(ring: readonly Point[], maxCount: number): number[] | null {
  const lastIndex = ring.length - 1;
  const slots = new Array<Slot | undefined>(ring.length).fill(undefined);
  const state: SweepState = { ring, sentinel: createFloor(), slots, candidates: new Set() };
  const isVisited = new Array<boolean>(ring.length).fill(false);
  const order = sortPointIndices(ring);

  let lastVisited: Point | undefined;
  for (let rank = 0; rank <= lastIndex; rank++) {
    // Edge `previous` ends at vertex `index`, and edge `index` starts there.
    const index = order[rank];
    const previous = index === 0 ? lastIndex : index - 1;
    const next = index === lastIndex ? 0 : index + 1;
    const point = ring[index];
    const isDuplicate = lastVisited?.x === point.x && lastVisited.y === point.y;
    if (isDuplicate) state.candidates.add(previous).add(index);

    if (isDuplicate || (isVisited[previous] && isVisited[next])) {
      endEdge(state, previous);
      endEdge(state, index);
      if (state.candidates.size > maxCount) return null;
    } else if (isVisited[previous]) {
      startEdge(state, index, point, ring[next], slots[previous]);
    } else if (isVisited[next]) {
      startEdge(state, previous, point, ring[previous], slots[index]);
    } else {
      startEdge(state, previous, point, ring[previous]);
      startEdge(state, index, point, ring[next]);
    }
    isVisited[index] = true;
    lastVisited = point;
  }
  return [...state.candidates];
}
