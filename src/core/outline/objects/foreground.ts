import type { Grid } from '../raster/grid';
import { BACKGROUND, fillComponent, FILLED, FOREGROUND } from '../raster/mask';
import { findBasins } from './basins';
import type { Field } from './field';

const THRESHOLD_ITERATIONS = 8;
/** Two hills are one object if their saddle reaches this fraction of the lower peak. */
const MIN_SADDLE_RATIO = 0.74;
/** An area in cells, and fractions of the median height. */
const PLATEAU = { fullArea: 1500, minHeight: 0.88, maxHeight: 1.04 };
const RIDGE_GAIN = 3;
/** A true hole has this area in cells, and falls to this fraction of the object's threshold. */
const HOLE = { minArea: 4, maxHeight: 0.5 };

export interface ForegroundOptions {
  /** The example's height, from which each object's own is sought. */
  contrast: number;
  /** The least height of an object. */
  minContrast: number;
  /** The fraction of an object's height at which its edge lies. */
  edgeFraction: number;
}

export interface Foreground {
  mask: Grid;
  /** The height of the edge of the object at a foreground cell. */
  getThreshold(index: number): number;
}

/** The median of the `descending` heights above half of that median, sought from `initial`. */
function measureObjectHeight(descending: Float32Array, initial: number): number {
  let count = 1;
  function getMedianAbove(floor: number): number {
    while (count < descending.length && descending[count] > floor) count++;
    while (count > 1 && descending[count - 1] <= floor) count--;
    return descending[count >> 1];
  }

  let median = Math.min(initial, descending[0]);
  for (let iteration = 0; iteration < THRESHOLD_ITERATIONS; iteration++) {
    median = getMedianAbove(median / 2);
  }
  // The slope of the edge lowers the median of an object that is large enough to have a plateau.
  const plateauShare = Math.min(1, count / PLATEAU.fullArea);
  const plateau = Math.min(getMedianAbove(PLATEAU.minHeight * median), PLATEAU.maxHeight * median);
  return median + plateauShare * (plateau - median);
}

/**
 * Thresholds each hill of `heights` at a fraction of its own height, so that dim objects keep their
 * size. Cells above `localMeans` count for more, so that a pale stalk stays connected.
 */
export function findForeground(
  heights: Field,
  localMeans: Field,
  options: ForegroundOptions,
): Foreground {
  const { contrast, minContrast, edgeFraction } = options;
  const { labels, labelCount, order } = findBasins(
    heights,
    edgeFraction * minContrast,
    (peak) => MIN_SADDLE_RATIO * peak,
  );

  // Each basin's heights in descending order, one basin after another.
  const starts = new Int32Array(labelCount + 1);
  for (let rank = 0; rank < order.length; rank++) starts[labels[order[rank]] + 1]++;
  for (let label = 1; label <= labelCount; label++) starts[label] += starts[label - 1];
  const sorted = new Float32Array(order.length);
  const ends = starts.slice();
  for (let rank = 0; rank < order.length; rank++) {
    sorted[ends[labels[order[rank]]]++] = heights.cells[order[rank]];
  }

  const thresholds = new Float32Array(labelCount).fill(Infinity);
  for (let label = 1; label < labelCount; label++) {
    const objectHeight = measureObjectHeight(sorted.subarray(starts[label], ends[label]), contrast);
    if (objectHeight >= minContrast) thresholds[label] = edgeFraction * objectHeight;
  }

  const cells = new Uint8Array(labels.length);
  for (let rank = 0; rank < order.length; rank++) {
    const index = order[rank];
    const height = heights.cells[index];
    const ridge = Math.max(0, height - localMeans.cells[index]);
    if (height + RIDGE_GAIN * ridge > thresholds[labels[index]]) cells[index] = FOREGROUND;
  }
  return { mask: { ...heights, cells }, getThreshold: (index) => thresholds[labels[index]] };
}

/** Fills, in place, the holes that are texture: those that are tiny or do not reach the background. */
export function fillShallowHoles({ mask, getThreshold }: Foreground, heights: Field): void {
  const { cells, width } = mask;
  fillComponent(mask, 0, FILLED);
  for (
    let first = cells.indexOf(BACKGROUND);
    first >= 0;
    first = cells.indexOf(BACKGROUND, first)
  ) {
    const { minX, minY, maxX, maxY, area } = fillComponent(mask, first, FILLED);
    let lowest = Infinity;
    for (let y = minY; y <= maxY; y++) {
      for (let x = minX; x <= maxX; x++) lowest = Math.min(lowest, heights.cells[y * width + x]);
    }
    const isShallow = lowest > HOLE.maxHeight * getThreshold(first - 1);
    if (isShallow || area < HOLE.minArea) fillComponent(mask, first, FOREGROUND);
  }
  for (let index = 0; index < cells.length; index++) cells[index] &= FOREGROUND;
}
