import { WALL, type Grid } from './grid';

/** Clearance counts in fifths of a cell, which makes a diagonal step very nearly 7. */
export const STEP = 5;
const DIAGONAL = 7;

function sweep(cells: Uint16Array, width: number, height: number, way: 1 | -1): void {
  let at = way > 0 ? 0 : cells.length - 1;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at += way) {
      let least = cells[at];
      if (least === 0) continue;
      if (column > 0) least = Math.min(least, cells[at - way] + STEP);
      if (row > 0) {
        const behind = at - way * width;
        least = Math.min(least, cells[behind] + STEP);
        if (column > 0) least = Math.min(least, cells[behind - way] + DIAGONAL);
        if (column < width - 1) least = Math.min(least, cells[behind + way] + DIAGONAL);
      }
      cells[at] = least;
    }
  }
}

/** Each cell's distance from the nearest wall. */
export function clearanceOf({ cells: plan, width, height }: Grid): Grid<Uint16Array> {
  const far = STEP * (width + height);
  const cells = new Uint16Array(plan.length);
  for (let at = 0; at < cells.length; at++) cells[at] = plan[at] === WALL ? 0 : far;
  sweep(cells, width, height, 1);
  sweep(cells, width, height, -1);
  return { cells, width, height };
}

/** The floor's cells, from the one with the most clearance to those beside a wall. */
export function roomiestFirst({ cells, width, height }: Grid<Uint16Array>): Int32Array {
  const places = new Int32Array(STEP * (width + height) + 1);
  for (let at = 0; at < cells.length; at++) places[cells[at]]++;
  let total = 0;
  for (let clearance = places.length - 1; clearance > 0; clearance--) {
    total += places[clearance];
    places[clearance] = total - places[clearance];
  }
  const order = new Int32Array(total);
  for (let at = 0; at < cells.length; at++) if (cells[at] > 0) order[places[cells[at]]++] = at;
  return order;
}
