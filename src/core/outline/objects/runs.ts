import type { Point, Size } from '@/types/geometry.types';

/** A set of cells, as the first index and the end index of each of its horizontal runs in turn. */
export type Runs = Int32Array;

/** The first cell whose centre is at or after `coordinate`. */
const toNextCell = (coordinate: number): number => Math.ceil(coordinate - 0.5);

/** The cells of a grid whose centres are inside `ring`. */
export function scanRing({ width, height }: Size, ring: readonly Point[]): Runs {
  const crossings: number[] = [];
  for (let index = 0, from = ring[ring.length - 1]; index < ring.length; from = ring[index++]) {
    const to = ring[index];
    const endRow = Math.min(height, toNextCell(Math.max(from.y, to.y)));
    for (let row = Math.max(0, toNextCell(Math.min(from.y, to.y))); row < endRow; row++) {
      const x = from.x + ((to.x - from.x) * (row + 0.5 - from.y)) / (to.y - from.y);
      crossings.push(row * width + Math.max(0, Math.min(width, toNextCell(x))));
    }
  }
  return new Int32Array(crossings).sort();
}

export function fillRuns(cells: Uint8Array | Int32Array, runs: Runs, value: number): void {
  for (let at = 0; at < runs.length; at += 2) cells.fill(value, runs[at], runs[at + 1]);
}

/** The share of the cells of `runs` that hold `value`. */
export function measureShare(cells: Uint8Array | Int32Array, runs: Runs, value: number): number {
  let [matchCount, cellCount] = [0, 0];
  for (let at = 0; at < runs.length; at += 2) {
    cellCount += runs[at + 1] - runs[at];
    for (let index = runs[at]; index < runs[at + 1]; index++) {
      if (cells[index] === value) matchCount++;
    }
  }
  return matchCount / (cellCount || 1);
}

/** The indices of up to `maxCount` evenly spaced cells of `runs`. */
export function sampleRuns(runs: Runs, maxCount: number): number[] {
  const indices: number[] = [];
  for (let at = 0; at < runs.length; at += 2) {
    for (let index = runs[at]; index < runs[at + 1]; index++) indices.push(index);
  }
  const step = Math.ceil(indices.length / maxCount);
  return indices.filter((_, position) => position % step === 0);
}
