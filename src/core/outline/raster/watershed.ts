import { CHAMFER_UNIT, type DistanceMap } from './distanceTransform';

export interface GapRule {
  /** The widest gap, as a fraction of the width of an enclosed basin beside it. */
  maxGapRatio: number;
  /** How many times wider than a gap the basins on both sides must be. */
  minWidening: number;
}

export interface Basin {
  /** The centre and the chamfer radius of the largest inscribed circle. */
  centreIndex: number;
  radius: number;
  touchesBorder: boolean;
  /** Union-find link. */
  parent: Basin | null;
}

export interface Watershed {
  getBasin(index: number): Basin | null;
  /** Adjacent cells of different basins. Each gap's saddle point comes before its other cells. */
  ridge: { index: number; neighbour: number }[];
}

function findRoot(basin: Basin): Basin {
  let root = basin;
  while (root.parent) root = root.parent;
  if (root !== basin) basin.parent = root;
  return root;
}

const getEnclosedRadius = ({ touchesBorder, radius }: Basin): number =>
  touchesBorder ? 0 : radius;

/** The index of the maximum that each cell reaches by steepest ascent, or -1 for the background. */
function findPeaks({ cells, width, height }: DistanceMap): Int32Array {
  const peaks = new Int32Array(cells.length).fill(-1);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const distance = cells[index];
      if (distance === 0) continue;
      const left = x > 0 ? index - 1 : index;
      const right = x < width - 1 ? index + 1 : index;
      const above = y > 0 ? index - width : index;
      const below = y < height - 1 ? index + width : index;
      const horizontal = cells[left] > cells[right] ? left : right;
      const vertical = cells[above] > cells[below] ? above : below;
      const highest = cells[horizontal] > cells[vertical] ? horizontal : vertical;
      // A plateau drains to its first cell, so that no links form a cycle.
      if (cells[highest] > distance) peaks[index] = highest;
      else if (x > 0 && cells[left] === distance) peaks[index] = left;
      else peaks[index] = cells[above] === distance ? above : index;
    }
  }
  for (let index = 0; index < peaks.length; index++) {
    let peak = peaks[index];
    if (peak < 0) continue;
    while (peaks[peak] !== peak) peak = peaks[peak];
    for (let step = index, next = peaks[step]; next !== peak; step = next, next = peaks[step]) {
      peaks[step] = peak;
    }
  }
  return peaks;
}

/** The cells on the border or beside a cell of another peak, by descending distance. */
function listFrontierCells({ cells, width, height }: DistanceMap, peaks: Int32Array): number[] {
  const isOtherPeak = (neighbour: number, peak: number): boolean =>
    peaks[neighbour] !== peak && peaks[neighbour] >= 0;
  const indices: number[] = [];
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const peak = peaks[index];
      if (peak < 0) continue;
      const isFrontier =
        x === 0 ||
        y === 0 ||
        x === width - 1 ||
        y === height - 1 ||
        isOtherPeak(index - 1, peak) ||
        isOtherPeak(index + 1, peak) ||
        isOtherPeak(index - width, peak) ||
        isOtherPeak(index + width, peak);
      if (isFrontier) indices.push(index);
    }
  }
  return indices.sort((a, b) => cells[b] - cells[a]);
}

/** Grows basins from the distance maxima, and merges two that meet anywhere but in a gap. */
export function computeWatershed(distances: DistanceMap, rule: GapRule): Watershed {
  const { cells, width } = distances;
  const peaks = findPeaks(distances);
  const basins = new Map<number, Basin>();
  const ridge: Watershed['ridge'] = [];

  function getBasin(index: number): Basin | null {
    const peak = peaks[index];
    if (peak < 0) return null;
    const basin = basins.get(peak) ?? {
      centreIndex: peak,
      radius: cells[peak],
      touchesBorder: false,
      parent: null,
    };
    basins.set(peak, basin);
    return findRoot(basin);
  }

  function mergeBasins(index: number, neighbour: number): void {
    const own = getBasin(index);
    const other = getBasin(neighbour);
    if (!own || !other || own === other) return;
    const [smaller, larger] = own.radius < other.radius ? [own, other] : [other, own];
    const isGap =
      cells[index] <
        rule.maxGapRatio * Math.max(getEnclosedRadius(own), getEnclosedRadius(other)) &&
      smaller.radius > rule.minWidening * cells[index] + CHAMFER_UNIT;
    if (isGap) {
      ridge.push({ index, neighbour });
    } else {
      smaller.parent = larger;
      larger.touchesBorder ||= smaller.touchesBorder;
    }
  }

  for (const index of listFrontierCells(distances, peaks)) {
    const x = index % width;
    // Each pair of cells is visited once, from the one that comes later in the order.
    if (x > 0 && cells[index - 1] >= cells[index]) mergeBasins(index, index - 1);
    if (index >= width && cells[index - width] >= cells[index]) mergeBasins(index, index - width);
    if (x < width - 1 && cells[index + 1] > cells[index]) mergeBasins(index, index + 1);
    const isLastRow = index + width >= cells.length;
    if (!isLastRow && cells[index + width] > cells[index]) mergeBasins(index, index + width);
    const basin = (x === 0 || x === width - 1 || index < width || isLastRow) && getBasin(index);
    if (basin) basin.touchesBorder = true;
  }
  return { ridge, getBasin };
}
