import type { Point } from '@/types/geometry.types';

import { toPoint, type Grid } from '../raster/grid';
import { FILLED } from '../raster/mask';

/** The outer contour of the `FILLED` cells, clockwise, through the midpoint of each cell side. */
export function traceContour(mask: Grid): Point[] {
  const { cells, width } = mask;
  const firstIndex = cells.indexOf(FILLED);
  const contour: Point[] = [];
  let index = firstIndex;
  let [dx, dy] = [1, 0];
  do {
    const { x, y } = toPoint(mask, index);
    contour.push({ x: x + (1 + dy) / 2, y: y + (1 - dx) / 2 });
    const ahead = index + dy * width + dx;
    const aheadLeft = ahead - dx * width + dy;
    if (cells[ahead] !== FILLED) [dx, dy] = [0 - dy, dx];
    else if (cells[aheadLeft] !== FILLED) index = ahead;
    else [index, dx, dy] = [aheadLeft, dy, 0 - dx];
  } while (index !== firstIndex || dx !== 1);
  return contour;
}
