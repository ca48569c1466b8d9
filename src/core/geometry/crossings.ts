import type { Point } from '@/types/geometry.types';
import type { Crossing, Unchanged } from '@/types/measure.types';

import { boxAround } from './boxes';
import { boxAroundBoth, indexBoxes } from './boxIndex';
import { contactInRing } from './contact';
import { findCandidateEdges } from './findCandidateEdges';
import { isStarShaped } from './isStarShaped';

/** A scribble's crossings grow with the square of its length, so the search gives up here. */
export const MOST_CROSSINGS = 5000;
/** With more changed edges than this, a new sweep is quicker than trying each against the rest. */
const MOST_RECHECKED_EDGES = 100;

/** Adds to `found` every crossing that involves a suspect. Null if there are too many. */
function withCrossingsOf(
  ring: readonly Point[],
  suspects: readonly number[],
  found: Crossing[],
): Crossing[] | null {
  if (suspects.length === 0) return found;
  const last = ring.length - 1;
  const boxes = suspects.map((edge) => boxAround([ring[edge], ring[edge === last ? 0 : edge + 1]]));
  const { minX, minY, maxX, maxY } = boxes.reduce(boxAroundBoth);
  const search = indexBoxes(boxes);
  const isSuspect = new Set(suspects);

  for (let edge = last, to = ring[0]; edge >= 0; to = ring[edge--]) {
    const from = ring[edge];
    if ((from.x < minX && to.x < minX) || (from.x > maxX && to.x > maxX)) continue;
    if ((from.y < minY && to.y < minY) || (from.y > maxY && to.y > maxY)) continue;
    for (const hit of search(boxAround([from, to]))) {
      const other = suspects[hit];
      if (other >= edge && isSuspect.has(edge)) continue;
      const low = Math.min(edge, other);
      const high = Math.max(edge, other);
      const contact = contactInRing(ring, low, high);
      if (contact) found.push({ ...contact, edges: [low, high] });
    }
    if (found.length > MOST_CROSSINGS) return null;
  }
  return found.sort((a, b) => a.edges[0] - b.edges[0] || a.edges[1] - b.edges[1]);
}

/** Every pair of edges that meet, or null if there are too many. No edge may have zero length. */
export function findCrossings(ring: readonly Point[]): Crossing[] | null {
  if (ring.length < 3 || isStarShaped(ring)) return [];
  const candidates = findCandidateEdges(ring, 2 * MOST_CROSSINGS);
  return candidates && withCrossingsOf(ring, candidates, []);
}

/** As `findCrossings`, for a ring that an edit made from one of `earlierSize` points. */
export function updateCrossings(
  ring: readonly Point[],
  { head, tail }: Unchanged,
  earlier: readonly Crossing[],
  earlierSize: number,
): Crossing[] | null {
  const size = ring.length;
  const isSmallEdit = size - head - tail < Math.min(MOST_RECHECKED_EDGES, head + tail);
  if (!isSmallEdit || Math.min(size, earlierSize) < 3) return findCrossings(ring);

  const changed = new Set(head === 0 ? [size - 1] : []);
  for (let edge = Math.max(0, head - 1); edge < size - tail; edge++) changed.add(edge);

  const isKept = (edge: number): boolean =>
    edge < head - 1 || (edge >= earlierSize - tail && (head > 0 || edge < earlierSize - 1));
  const renumber = (edge: number): number => (edge < head - 1 ? edge : edge + size - earlierSize);
  const kept = earlier
    .filter(({ edges }) => edges.every(isKept))
    .map((crossing): Crossing => {
      const [low, high] = crossing.edges;
      return { ...crossing, edges: [renumber(low), renumber(high)] };
    });
  return withCrossingsOf(ring, [...changed], kept);
}
