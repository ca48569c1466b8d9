import { cross, distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { placeOf, REGION, type Grid } from './grid';

/** An inlet's shore is at least this many times as long as its mouth. A corner's is 1.4 times. */
const INLET_DEPTH = 2.4;
/** In widths of the widest mouth. */
const LONGEST_SHORE = 60;

/** Walks clockwise round the region, noting the middle of each cell side. Holes are left out. */
export function contourOf(plan: Grid): Point[] {
  const { cells, width } = plan;
  const first = cells.indexOf(REGION);
  const ring: Point[] = [];
  let at = first;
  let [dx, dy] = [1, 0];
  do {
    const { x, y } = placeOf(plan, at);
    ring.push({ x: x + (1 + dy) / 2, y: y + (1 - dx) / 2 });
    const ahead = at + dy * width + dx;
    const aheadLeft = ahead - dx * width + dy;
    if (cells[ahead] !== REGION) [dx, dy] = [0 - dy, dx];
    else if (cells[aheadLeft] !== REGION) at = ahead;
    else [at, dx, dy] = [aheadLeft, dy, 0 - dx];
  } while (at !== first || dx !== 1);
  return ring;
}

/** Cuts across the narrow inlets that a vein, a line or a label leaves where it meets the edge. */
export function withoutInlets(ring: readonly Point[], widestMouth: number): Point[] {
  const walked = [0];
  const swept = [0];
  for (let at = 1; at < ring.length; at++) {
    walked.push(walked[at - 1] + distanceBetween(ring[at - 1], ring[at]));
    swept.push(swept[at - 1] + cross(ring[at - 1], ring[at]));
  }
  const mouthOf = (from: number, to: number): number => distanceBetween(ring[from], ring[to]);
  const savingOf = (from: number, to: number): number =>
    walked[to] - walked[from] - INLET_DEPTH * mouthOf(from, to);
  const longest = Math.min(ring.length / 2, LONGEST_SHORE * widestMouth);

  // The most that can be saved from each point onwards, and the point to go to for it.
  const saved = new Float64Array(ring.length);
  const next = ring.map((_, at) => at + 1);
  for (let from = ring.length - 2; from >= 0; from--) {
    saved[from] = saved[from + 1];
    for (let to = from + 2; to < Math.min(ring.length, from + longest); to++) {
      const excess = mouthOf(from, to) - widestMouth;
      if (excess > 0) {
        to += Math.floor(excess);
        continue;
      }
      const isInlet = swept[to] - swept[from] + cross(ring[to], ring[from]) < 0;
      const saving = savingOf(from, to) + saved[to];
      if (isInlet && saving > saved[from]) [saved[from], next[from]] = [saving, to];
    }
  }
  const kept: Point[] = [];
  for (let at = 0; at < ring.length; at = next[at]) kept.push(ring[at]);
  return kept;
}
