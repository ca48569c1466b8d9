import { applyEdit, findBestEdit } from './findBestEdit';
import type { CellMask, Grid } from './grid';
import type { ScoreTable } from './scoreTable';

const MAX_EDIT_COUNT = 16;
const MIN_GAIN = 0.05;

/** The cells that are connected to `start` through cells of its value. */
function findComponent({ steps }: Grid, mask: CellMask, start: number): CellMask {
  const component = new Uint8Array(mask.length);
  const queue = [start];
  component[start] = 1;
  for (const cell of queue) {
    for (const step of steps) {
      if (mask[cell + step] !== mask[start] || component[cell + step]) continue;
      component[cell + step] = 1;
      queue.push(cell + step);
    }
  }
  return component;
}

/** The part of `mask` that holds `seedCell`, with its holes filled. */
export function selectPart(grid: Grid, mask: CellMask, seedCell: number): CellMask {
  const outside = findComponent(grid, findComponent(grid, mask, seedCell), 0);
  return outside.map((isOutside) => 1 - isOutside);
}

/** Hill climbing: adds or removes the best rectangle until none raises the score. */
export function improveMask(grid: Grid, table: ScoreTable, start: CellMask): CellMask {
  let mask = start;
  for (let editCount = 0; editCount < MAX_EDIT_COUNT; editCount++) {
    const addition = findBestEdit(grid, table, mask, 1);
    const removal = findBestEdit(grid, table, mask, 0);
    const edit = addition.gain > removal.gain ? addition : removal;
    if (edit.gain < MIN_GAIN) break;
    mask = applyEdit(grid, mask, edit);
  }
  return mask;
}
