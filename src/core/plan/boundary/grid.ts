import { cross, dot } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { toAxisFrame, type Axis, type Band } from '../walls/axes';

/**
 * Rectangular cells of unequal sizes, in the frame of `axis`, indexed row by row.
 * A side is `4 * cell + direction`, where the directions 0 to 3 face +x, +y, -x and -y.
 */
export interface Grid {
  axis: Axis;
  window: Band;
  /** The positions between the cells, along x and along y. */
  cuts: [number[], number[]];
  centers: [number[], number[]];
  columnCount: number;
  rowCount: number;
  cellCount: number;
  /** By direction, the difference between a cell's index and its neighbour's. */
  steps: number[];
  /** By side, the size of its cell in its direction. */
  depths: Float32Array;
}

/** 1 for each cell of a region, and 0 for the others. */
export type CellMask = Uint8Array;

const MAX_SQUARE_SLOPE = 0.008;

/** True if the two axes are parallel or perpendicular. */
export const areSquare = (a: Axis, b: Axis): boolean =>
  Math.abs(dot(a, b) * cross(a, b)) < MAX_SQUARE_SLOPE;

const getCenters = (cuts: number[]): number[] =>
  cuts.slice(1).map((cut, index) => (cut + cuts[index]) / 2);

export function createGrid(window: Band, xCuts: number[], yCuts: number[]): Grid {
  const [columnCount, rowCount] = [xCuts.length - 1, yCuts.length - 1];
  const depths = new Float32Array(4 * columnCount * rowCount);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const side = 4 * (row * columnCount + column);
      depths[side] = depths[side + 2] = xCuts[column + 1] - xCuts[column];
      depths[side + 1] = depths[side + 3] = yCuts[row + 1] - yCuts[row];
    }
  }
  return {
    axis: window.axis,
    window,
    cuts: [xCuts, yCuts],
    centers: [getCenters(xCuts), getCenters(yCuts)],
    columnCount,
    rowCount,
    cellCount: columnCount * rowCount,
    steps: [1, columnCount, -1, -columnCount],
    depths,
  };
}

/** How many of `sorted` are less than `value`. */
export function countBelow(sorted: readonly number[], value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findCellAt({ axis, cuts, columnCount }: Grid, point: Point): number {
  const { x, y } = toAxisFrame(axis, point);
  return (countBelow(cuts[1], y) - 1) * columnCount + countBelow(cuts[0], x) - 1;
}

/** The outermost cells belong to no region, so every cell of a region has four neighbours. */
export function isBorderCell({ columnCount, cellCount }: Grid, cell: number): boolean {
  const column = cell % columnCount;
  return (
    column === 0 ||
    column === columnCount - 1 ||
    cell < columnCount ||
    cell >= cellCount - columnCount
  );
}

export const getCell = (side: number): number => side >> 2;
export const getDirection = (side: number): number => side & 3;

/** Another side of the same cell. */
export const turnSide = (side: number, quarterTurns: number): number =>
  (side & ~3) | ((side + quarterTurns) & 3);

/** The side with the same direction, in the cell that `side` faces. */
export const getNextSide = (grid: Grid, side: number): number =>
  side + 4 * grid.steps[getDirection(side)];

/** The side that `side` touches. */
export const getOppositeSide = (grid: Grid, side: number): number =>
  turnSide(getNextSide(grid, side), 2);

export const getSideLength = (grid: Grid, side: number): number => grid.depths[turnSide(side, 1)];

export const getCellArea = ({ depths }: Grid, cell: number): number =>
  depths[4 * cell] * depths[4 * cell + 1];

export const getMaskArea = (grid: Grid, mask: CellMask): number =>
  mask.reduce((area, isSet, cell) => area + isSet * getCellArea(grid, cell), 0);
