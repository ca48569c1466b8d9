import { boxHolds } from '@/core/geometry/boxes';

import { FLOOR, floodFill, placeOf, REGION, WALL, type Grid } from './grid';

const KEPT = 3;
/** The width of the hole in a letter, in heights of a label. */
const COUNTER_SIZE = 0.3;

/** Turns labels, specks and other marks that stand free and are under `labelHeight` into floor. */
export function clearIslands(plan: Grid, start: number, labelHeight: number): void {
  const { cells } = plan;
  const pocket = floodFill({ ...plan, cells: cells.slice() }, start, REGION);
  const isRinged =
    cells[start] === FLOOR && !pocket.reachesRim && pocket.area > (labelHeight * COUNTER_SIZE) ** 2;
  const tapped = placeOf(plan, start);

  for (let at = cells.indexOf(WALL); at >= 0; at = cells.indexOf(WALL, at)) {
    const blot = floodFill(plan, at, KEPT);
    const isSmall = Math.min(blot.maxX - blot.minX, blot.maxY - blot.minY) < labelHeight;
    const isRing = isRinged && boxHolds(blot, tapped);
    if (isSmall && !blot.reachesRim && !isRing) floodFill(plan, at, FLOOR);
  }
  for (let at = 0; at < cells.length; at++) if (cells[at] === KEPT) cells[at] = WALL;
}
