import { rimOf } from './grid';
import type { Patch } from './patch';

const MARGIN = 1.25;
const MOST_GROWTH = 0.6;
/** How much growth a threshold may save by being e times the preferred one, or an e-th of it. */
const STRAYING_COST = 0.08;

/** The area that each threshold lets the start spread over, until one lets it reach the rim. */
export function areasByThreshold(patch: Patch): number[] {
  const { cells, width, start } = patch;
  const [UNSEEN, RIM, SEEN] = [0, 1, 2];
  const states = new Uint8Array(cells.length).fill(UNSEEN);
  for (const at of rimOf(patch)) states[at] = RIM;
  // One stack of waiting cells for each contrast, linked through `under`.
  const tops = new Int32Array(256).fill(-1);
  const under = new Int32Array(cells.length);
  const areas: number[] = [];
  let spill = 256;

  function offer(at: number, threshold: number): void {
    if (states[at] === SEEN) return;
    const contrast = Math.max(cells[at], threshold);
    if (states[at] === RIM) spill = Math.min(spill, contrast);
    states[at] = SEEN;
    under[at] = tops[contrast];
    tops[contrast] = at;
  }

  offer(start, 0);
  for (let threshold = 0, area = 0; threshold < spill;) {
    const at = tops[threshold];
    if (at < 0) {
      areas[threshold++] = area;
      continue;
    }
    tops[threshold] = under[at];
    area++;
    offer(at - width, threshold);
    offer(at + width, threshold);
    offer(at - 1, threshold);
    offer(at + 1, threshold);
  }
  return areas;
}

export interface ThresholdRange {
  least: number;
  preferred: number;
  most: number;
}

/** The threshold around which the area changes least, as it does at an edge. Null if none holds. */
export function steadiestThreshold(areas: readonly number[], range: ThresholdRange): number | null {
  let best: number | null = null;
  let leastCost = Infinity;
  for (let threshold = Math.round(range.least); threshold <= range.most; threshold++) {
    const above = Math.ceil(threshold * MARGIN);
    if (above >= areas.length) break;
    const growth = (areas[above] - areas[Math.floor(threshold / MARGIN)]) / areas[threshold];
    const cost = growth + STRAYING_COST * Math.abs(Math.log(threshold / range.preferred));
    if (growth <= MOST_GROWTH && cost < leastCost) [best, leastCost] = [threshold, cost];
  }
  return best;
}
