import { FLAG } from './flags';
import { getCell, getCellArea, getNextSide, type Grid } from './grid';

/** Connected cells that nothing of some kind separates. */
export interface Enclosure {
  area: number;
  /** The union of the flags in it and around it. */
  flags: number;
}

/** The enclosure of each cell. A cell with one of `cellFlags` has none. */
export function findEnclosures(
  grid: Grid,
  flags: Int32Array,
  cellFlags: number,
): (Enclosure | undefined)[] {
  const blockingFlags = cellFlags | FLAG.border;
  const enclosures: (Enclosure | undefined)[] = new Array(grid.cellCount).fill(undefined);
  for (let start = 0; start < grid.cellCount; start++) {
    if (enclosures[start] || flags[4 * start] & blockingFlags) continue;
    const enclosure = { area: 0, flags: 0 };
    const queue = [start];
    enclosures[start] = enclosure;
    for (const cell of queue) {
      enclosure.area += getCellArea(grid, cell);
      for (let side = 4 * cell; side < 4 * cell + 4; side++) {
        const next = getNextSide(grid, side);
        enclosure.flags |= flags[next];
        const isBlocked = flags[next] & blockingFlags || flags[side] & FLAG.wallLine;
        if (isBlocked || enclosures[getCell(next)]) continue;
        enclosures[getCell(next)] = enclosure;
        queue.push(getCell(next));
      }
    }
  }
  return enclosures;
}
