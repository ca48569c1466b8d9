import type { CellMask, Grid } from './grid';
import {
  BOTTOM_LEFT,
  BOTTOM_RIGHT,
  getPattern,
  PATTERN_COUNT,
  TOP_LEFT,
  TOP_RIGHT,
  type ScoreTable,
} from './scoreTable';

/** Sets a rectangle of cells to `value`. The last column and row are included. */
export interface Edit {
  value: 0 | 1;
  gain: number;
  firstColumn: number;
  firstRow: number;
  lastColumn: number;
  lastRow: number;
}

/** By vertex. An edit's gain is the sum of these at the four corners of its rectangle. */
type CornerSums = Record<'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight', Float64Array>;

const LEFT = TOP_LEFT | BOTTOM_LEFT;
const RIGHT = TOP_RIGHT | BOTTOM_RIGHT;
const TOP = TOP_LEFT | TOP_RIGHT;
const BOTTOM = BOTTOM_LEFT | BOTTOM_RIGHT;

/** A summed-area table, in which a vertex on the rectangle's outline has only some cells changed. */
function sumGains(grid: Grid, table: ScoreTable, mask: CellMask, value: 0 | 1): CornerSums {
  const { columnCount, rowCount, cellCount } = grid;
  const [topLeft, topRight, bottomLeft, bottomRight] = [0, 1, 2, 3].map(
    () => new Float64Array(cellCount),
  );
  // By column, the gains of the vertices above if they are on the left edge, on the right, or within.
  const [leftSums, rightSums, innerSums] = [0, 1, 2].map(() => new Float64Array(columnCount));
  const getGain = (vertex: number, pattern: number, cells: number): number =>
    table[PATTERN_COUNT * vertex + (value ? pattern | cells : pattern & ~cells)] -
    table[PATTERN_COUNT * vertex + pattern];

  for (let row = 0; row < rowCount - 1; row++) {
    let topSum = 0;
    let bottomSum = 0;
    for (let column = 0; column < columnCount - 1; column++) {
      const vertex = row * columnCount + column;
      const pattern = getPattern(grid, mask, vertex);
      bottomRight[vertex] = getGain(vertex, pattern, TOP_LEFT) + rightSums[column] + bottomSum;
      bottomSum += getGain(vertex, pattern, TOP) + innerSums[column];
      bottomLeft[vertex] = getGain(vertex, pattern, TOP_RIGHT) + leftSums[column] - bottomSum;

      leftSums[column] += getGain(vertex, pattern, RIGHT);
      rightSums[column] += getGain(vertex, pattern, LEFT);
      innerSums[column] += getGain(vertex, pattern, LEFT | RIGHT);

      topRight[vertex] = getGain(vertex, pattern, BOTTOM_LEFT) - rightSums[column] + topSum;
      topSum += getGain(vertex, pattern, BOTTOM) - innerSums[column];
      topLeft[vertex] = getGain(vertex, pattern, BOTTOM_RIGHT) - leftSums[column] - topSum;
    }
  }
  return { topLeft, topRight, bottomLeft, bottomRight };
}

/** Of all rectangles within the border cells, the one that gains most when it is set to `value`. */
export function findBestEdit(grid: Grid, table: ScoreTable, mask: CellMask, value: 0 | 1): Edit {
  const { columnCount, rowCount } = grid;
  const { topLeft, topRight, bottomLeft, bottomRight } = sumGains(grid, table, mask, value);
  // Only the rows that the mask has cells in can lose any.
  const minRow = value ? 1 : Math.floor(mask.indexOf(1) / columnCount);
  const maxRow = value ? rowCount - 2 : Math.floor(mask.lastIndexOf(1) / columnCount);
  let maxGain = 0;
  let rectangle = { firstColumn: 1, firstRow: 1, lastColumn: 0, lastRow: 0 };
  for (let firstRow = minRow; firstRow <= maxRow; firstRow++) {
    for (let lastRow = firstRow; lastRow <= maxRow; lastRow++) {
      const top = (firstRow - 1) * columnCount;
      const bottom = lastRow * columnCount;
      let firstColumn = 1;
      let maxLeftGain = -Infinity;
      for (let column = 1; column < columnCount - 1; column++) {
        const leftGain = topLeft[top + column - 1] + bottomLeft[bottom + column - 1];
        if (leftGain > maxLeftGain) {
          maxLeftGain = leftGain;
          firstColumn = column;
        }
        const gain = maxLeftGain + topRight[top + column] + bottomRight[bottom + column];
        if (gain > maxGain) {
          maxGain = gain;
          rectangle = { firstColumn, firstRow, lastColumn: column, lastRow };
        }
      }
    }
  }
  return { ...rectangle, value, gain: maxGain };
}

export function applyEdit({ columnCount }: Grid, mask: CellMask, edit: Edit): CellMask {
  const edited = mask.slice();
  for (let row = edit.firstRow; row <= edit.lastRow; row++) {
    const start = row * columnCount;
    edited.fill(edit.value, start + edit.firstColumn, start + edit.lastColumn + 1);
  }
  return edited;
}
