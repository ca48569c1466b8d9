// Threshold selection as in maximally stable extremal regions (MSER), for one seed.
import { maxInt, minInt } from '../raster/colours';
import { listBorderIndices } from '../raster/grid';
import type { Patch } from './patch';

/** Growth is measured from `threshold ÷ DELTA` to `threshold × DELTA`. */
const DELTA = 1.25;
const MAX_STABLE_GROWTH = 0.6;
/** The cost, in units of growth, of |ln(threshold ÷ preferred)| = 1. */
const DEVIATION_COST = 0.08;
/** Up to this contrast, a cell has the seed's own colour. */
export const MAX_MATCHING_CONTRAST = 30;
export const MIN_REGION_AREA = 30;
/** The thresholds that are searched first, in multiples of `edgeContrast`. */
export const THRESHOLD_RANGE = { min: 0.4, max: 1.5 };

const [UNVISITED, BORDER, VISITED] = [0, 1, 2];

/** The seed's component at one threshold: its area, and the part that has the seed's colour. */
export interface AreaSample {
  area: number;
  matchingArea: number;
}

/** Indexed by threshold. Its length is the threshold at which the component reaches the border. */
export type AreaCurve = readonly AreaSample[];

/** A priority flood from the seed. */
export function computeAreaCurve(patch: Patch): AreaCurve {
  const { cells, width, seedIndex } = patch;
  const states = new Uint8Array(cells.length).fill(UNVISITED);
  for (const index of listBorderIndices(patch)) states[index] = BORDER;
  // A bucket queue: one linked list of cells per contrast.
  const heads = new Int32Array(256).fill(-1);
  const links = new Int32Array(cells.length);
  const curve: AreaSample[] = [];
  let leakThreshold = 256;

  function enqueueCell(index: number): void {
    if (states[index] === VISITED) return;
    const priority = maxInt(cells[index], curve.length);
    if (states[index] === BORDER) leakThreshold = minInt(leakThreshold, priority);
    states[index] = VISITED;
    links[index] = heads[priority];
    heads[priority] = index;
  }

  enqueueCell(seedIndex);
  let area = 0;
  let matchingArea = 0;
  while (curve.length < leakThreshold) {
    const index = heads[curve.length];
    if (index < 0) {
      curve.push({ area, matchingArea });
      continue;
    }
    heads[curve.length] = links[index];
    area++;
    if (cells[index] <= MAX_MATCHING_CONTRAST) matchingArea++;
    enqueueCell(index - width);
    enqueueCell(index + width);
    enqueueCell(index - 1);
    enqueueCell(index + 1);
  }
  return curve;
}

/** The relative change in area around `threshold`. It is small at a true edge. */
export function getGrowth(curve: AreaCurve, threshold: number): number {
  const above = curve[Math.ceil(threshold * DELTA)];
  const below = curve[Math.floor(threshold / DELTA)];
  return above && below.area >= MIN_REGION_AREA ? above.area / below.area - 1 : Infinity;
}

export const isStable = (curve: AreaCurve, threshold: number): boolean =>
  getGrowth(curve, threshold) <= MAX_STABLE_GROWTH;

/** The threshold from `min` to `max` with the least growth, or null if none is stable. */
export function findStableThreshold(
  curve: AreaCurve,
  min: number,
  max: number,
  preferred: number,
): number | null {
  let best: number | null = null;
  let minCost = Infinity;
  for (let threshold = Math.round(min); threshold <= max; threshold++) {
    const cost =
      getGrowth(curve, threshold) + DEVIATION_COST * Math.abs(Math.log(threshold / preferred));
    if (isStable(curve, threshold) && cost < minCost) [best, minCost] = [threshold, cost];
  }
  return best;
}
