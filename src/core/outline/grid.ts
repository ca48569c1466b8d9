import type { Box, Point, Size } from '@/types/geometry.types';

/** One number per cell, row by row. The outermost cells are its rim. */
export interface Grid<Cells = Uint8Array> extends Size {
  cells: Cells;
}

export const placeOf = ({ width }: Size, at: number): Point => ({
  x: at % width,
  y: Math.floor(at / width),
});

export const boxAbout = ({ x, y }: Point, reach: number): Box => ({
  minX: x - reach,
  minY: y - reach,
  maxX: x + reach,
  maxY: y + reach,
});

/** Visits the cells of a box that lie inside the grid. */
export function forCellsIn(
  { width, height }: Size,
  { minX, minY, maxX, maxY }: Box,
  visit: (at: number, x: number, y: number) => void,
): void {
  for (let y = Math.max(0, minY); y <= Math.min(height - 1, maxY); y++) {
    for (let x = Math.max(0, minX); x <= Math.min(width - 1, maxX); x++) visit(y * width + x, x, y);
  }
}

/** The cell nearest to `centre`, at most `reach` away along either axis, that passes a test. */
export function nearestCell(
  size: Size,
  centre: Point,
  reach: number,
  passes: (at: number, x: number, y: number) => boolean,
): Point | null {
  let nearest: Point | null = null;
  let least = Infinity;
  forCellsIn(size, boxAbout(centre, Math.ceil(reach)), (at, x, y) => {
    const squared = (x - centre.x) ** 2 + (y - centre.y) ** 2;
    if (squared >= least || !passes(at, x, y)) return;
    least = squared;
    nearest = { x, y };
  });
  return nearest;
}

export function rimOf({ width, height }: Size): number[] {
  const rim: number[] = [];
  for (let x = 0; x < width; x++) rim.push(x, (height - 1) * width + x);
  for (let y = 1; y < height - 1; y++) rim.push(y * width, y * width + width - 1);
  return rim;
}

export interface Blot extends Box {
  area: number;
  reachesRim: boolean;
}

/** Paints the cells that are joined to `start`, side to side, and hold the same value. */
export function floodFill({ cells, width, height }: Grid, start: number, paint: number): Blot {
  const old = cells[start];
  let [minX, minY, maxX, maxY, area] = [width, height, 0, 0, 0];
  const waiting = [start];
  for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
    if (cells[at] !== old) continue;
    const y = Math.floor(at / width);
    const row = y * width;
    let left = at;
    let right = at;
    while (left > row && cells[left - 1] === old) left--;
    while (right < row + width - 1 && cells[right + 1] === old) right++;
    cells.fill(paint, left, right + 1);
    area += right - left + 1;
    minX = Math.min(minX, left - row);
    maxX = Math.max(maxX, right - row);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
    for (
      let step = y > 0 ? -width : width;
      step <= (y < height - 1 ? width : 0);
      step += 2 * width
    ) {
      for (let next = left + step; next <= right + step; next++) {
        if (cells[next] === old && (next === left + step || cells[next - 1] !== old)) {
          waiting.push(next);
        }
      }
    }
  }
  const reachesRim = minX === 0 || minY === 0 || maxX === width - 1 || maxY === height - 1;
  return { minX, minY, maxX, maxY, area, reachesRim };
}

export const WALL = 0;
export const FLOOR = 1;
export const REGION = 2;

/** Floor where the contrast is at most `threshold`, and wall elsewhere. */
export function floorPlanOf({ cells: contrast, width, height }: Grid, threshold: number): Grid {
  const cells = new Uint8Array(contrast.length);
  for (let at = 0; at < cells.length; at++) cells[at] = contrast[at] <= threshold ? FLOOR : WALL;
  return { cells, width, height };
}
