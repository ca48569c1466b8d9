import type { CellMask, Grid } from './grid';

/** The bits of a pattern, which says which of the four cells around a vertex are in a region. */
export const TOP_LEFT = 1;
export const TOP_RIGHT = 2;
export const BOTTOM_LEFT = 4;
export const BOTTOM_RIGHT = 8;
export const PATTERN_COUNT = 16;

const CORNERS_BY_PATTERN = [0, 1, 1, 0, 1, 0, 2, 1, 1, 2, 0, 1, 0, 1, 1, 0];

/** What each part of a region adds to its score. */
export interface ScoreTerms {
  /** By side, where the region ends at it. */
  boundary: Float32Array;
  /** By side, where the region continues past it. */
  interior: Float32Array;
  cell: Float32Array;
  /** By vertex, which has the index of its top left cell. */
  corner: Float32Array;
}

/** The score of each pattern at each vertex. A region's score is the sum over the vertices. */
export type ScoreTable = Float32Array;

/** A vertex accounts for its top left cell, and for the edges on the right of and below that cell. */
export function createScoreTable(grid: Grid, terms: ScoreTerms): ScoreTable {
  const { boundary, interior } = terms;
  const table = new Float32Array(PATTERN_COUNT * grid.cellCount);
  const getEdgeScore = (
    side: number,
    isIn: number,
    opposite: number,
    isOppositeIn: number,
  ): number =>
    isIn && isOppositeIn
      ? interior[side] + interior[opposite]
      : (isIn ? boundary[side] : 0) + (isOppositeIn ? boundary[opposite] : 0);
  for (let cell = 0; cell < grid.cellCount - grid.columnCount; cell++) {
    const below = cell + grid.columnCount;
    for (let pattern = 1; pattern < PATTERN_COUNT; pattern++) {
      const isIn = pattern & TOP_LEFT;
      table[PATTERN_COUNT * cell + pattern] =
        isIn * terms.cell[cell] +
        getEdgeScore(4 * cell, isIn, 4 * (cell + 1) + 2, pattern & TOP_RIGHT) +
        getEdgeScore(4 * cell + 1, isIn, 4 * below + 3, pattern & BOTTOM_LEFT) +
        CORNERS_BY_PATTERN[pattern] * terms.corner[cell];
    }
  }
  return table;
}

export const getPattern = ({ columnCount }: Grid, mask: CellMask, vertex: number): number =>
  mask[vertex] * TOP_LEFT +
  mask[vertex + 1] * TOP_RIGHT +
  mask[vertex + columnCount] * BOTTOM_LEFT +
  mask[vertex + columnCount + 1] * BOTTOM_RIGHT;

export function scoreMask(grid: Grid, table: ScoreTable, mask: CellMask): number {
  let score = 0;
  for (let vertex = 0; vertex < grid.cellCount - grid.columnCount - 1; vertex++)
    score += table[PATTERN_COUNT * vertex + getPattern(grid, mask, vertex)];
  return score;
}
