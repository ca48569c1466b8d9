import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxBy } from '../collections';
import { intersectLines, type Edge } from '../planeMath';
import { createEdgeBand, fromAxisFrame, toAxisFrame } from '../walls/axes';
import { BARRIER_MARGIN } from './findSpaces';
import { getRegionArea, getRingEdges, offsetRings, type Region } from './regions';
import { findRingArcs, rotateToCorner } from './ringArcs';

/** Architraves, door frames and window boards stand out from a wall by less than this. */
const MAX_TRIM_DEPTH = 48;
const MAX_TRIM_LENGTH = 2200;
const COLLINEAR_TOLERANCE = 21;
const MIN_SIDE_LENGTH = 300;
const MAX_TRIM_EDGES = 60;
const MAX_CORNER_SHIFT = 130;

const getLength = ({ from, to }: Edge): number => distanceBetween(from, to);

/** How many of `following` lie along `edge`'s line, up to the last that returns to that line. */
function countContinuing(edge: Edge, following: Point[]): number {
  const { axis, minY, maxX } = createEdgeBand(edge);
  let [count, reach] = [0, maxX];
  for (const [index, point] of following.entries()) {
    const { x, y } = toAxisFrame(axis, point);
    if (Math.abs(y - minY) > MAX_TRIM_DEPTH || x < reach - MAX_TRIM_DEPTH) break;
    if (Math.abs(y - minY) <= COLLINEAR_TOLERANCE) [count, reach] = [index + 1, x];
    else if (x - reach > MAX_TRIM_LENGTH) break;
    else if (x - reach < getLength(edge)) count = index + 1;
  }
  return count;
}

/** Where the two sides meet, or the step between them if they are nearly parallel. */
export function joinSides(before: Edge, after: Edge, corner: Point): Point[] {
  const intersection = intersectLines(before, after);
  if (distanceBetween(intersection, corner) <= MAX_CORNER_SHIFT) return [intersection];
  return [before, after].map((side) => {
    const { axis, minY } = createEdgeBand(side);
    return fromAxisFrame(axis, toAxisFrame(axis, corner).x, minY);
  });
}

/** Straightens each wall's face past the trim on it. Its longest edge gives the line. */
function tidyRing(ring: Point[]): Point[] {
  const edges = getRingEdges(ring);
  const count = ring.length;
  const arcs = findRingArcs(ring);
  const sides: (Edge | undefined)[] = edges.map((edge, index) =>
    arcs.some(({ start, end }) => index >= start && index < end) ? edge : undefined,
  );
  const byLength = [...edges.keys()].sort((a, b) => getLength(edges[b]) - getLength(edges[a]));
  for (const index of byLength) {
    if (sides[index]) continue;
    const edge = edges[index];
    sides[index] = edge;
    if (getLength(edge) < MIN_SIDE_LENGTH) continue;
    for (const direction of [1, -1]) {
      const unclaimed: number[] = [];
      for (let step = 1; step < Math.min(count, MAX_TRIM_EDGES); step++) {
        const other = (index + direction * step + count) % count;
        if (sides[other]) break;
        unclaimed.push(other);
      }
      const ends = unclaimed.map((other) => (direction > 0 ? edges[other].to : edges[other].from));
      const directed = direction > 0 ? edge : { from: edge.to, to: edge.from };
      for (const other of unclaimed.slice(0, countContinuing(directed, ends))) sides[other] = edge;
    }
  }
  const tidied = ring.flatMap((corner, index) => {
    const [before, after] = [sides[(index || count) - 1], sides[index]];
    return before && after && before !== after ? joinSides(before, after, corner) : [];
  });
  return tidied.length >= 3 ? tidied : ring;
}

/** Moves the boundary of a space from the margin around its barriers to their faces. */
export function fitToFaces(space: Region): Region {
  const tidied = space.map((ring) => tidyRing(rotateToCorner(ring)));
  return findMaxBy(offsetRings(tidied, BARRIER_MARGIN), getRegionArea) ?? space;
}
