import { boxAround } from '@/core/geometry/boxes';
import type { Point } from '@/types/geometry.types';

import { getRingEdges } from '../rooms/regions';
import { getBandCorners, getBandEnds, projectBand, toAxisFrame, type Band } from '../walls/axes';
import {
  areSquare,
  countBelow,
  getOppositeSide,
  isBorderCell,
  type CellMask,
  type Grid,
} from './grid';

type Cells = Uint8Array | Uint16Array;

const MAX_CUT_DISTANCE = 20;

/** Sets `flag` in each of `cells` whose centre is within `ring`. */
export function paintRing(grid: Grid, cells: Cells, ring: Point[], flag: number): void {
  const [xCenters, yCenters] = grid.centers;
  const corners = ring.map((point) => toAxisFrame(grid.axis, point));
  const edges = getRingEdges(corners);
  const { minY, maxY } = boxAround(corners);
  for (let row = countBelow(yCenters, minY); yCenters[row] < maxY; row++) {
    const y = yCenters[row];
    const columns = edges
      .filter(({ from, to }) => from.y <= y !== to.y <= y)
      .map(({ from, to }) => from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y))
      .map((x) => countBelow(xCenters, x))
      .sort((a, b) => a - b);
    for (let index = 0; index < columns.length; index += 2) {
      for (let column = columns[index]; column < columns[index + 1]; column++)
        cells[row * grid.columnCount + column] |= flag;
    }
  }
}

export function paintBand(grid: Grid, cells: Cells, band: Band, flag: number): void {
  if (!areSquare(band.axis, grid.axis)) return paintRing(grid, cells, getBandCorners(band), flag);
  const [xCenters, yCenters] = grid.centers;
  const { minX, minY, maxX, maxY } = projectBand(grid.axis, band);
  const firstColumn = countBelow(xCenters, minX);
  for (let row = countBelow(yCenters, minY); yCenters[row] < maxY; row++) {
    for (let column = firstColumn; xCenters[column] < maxX; column++)
      cells[row * grid.columnCount + column] |= flag;
  }
}

export function createRingMask(grid: Grid, ring: Point[]): CellMask {
  const mask = new Uint8Array(grid.cellCount);
  paintRing(grid, mask, ring, 1);
  return mask.map((value, cell) => (isBorderCell(grid, cell) ? 0 : value));
}

/**
 * The sides between the cell centres that `line` separates, facing its positive offsets.
 * An oblique line gives a staircase. A line that is square to the grid but far from a cut gives none.
 */
export function findCrossedSides(grid: Grid, line: Band): number[] {
  const { axis, centers, cuts, steps } = grid;
  const [from, to] = getBandEnds(line)
    .map((end) => toAxisFrame(axis, end))
    .map(({ x, y }) => [x, y]);
  const normal = [from[1] - to[1], to[0] - from[0]];
  const isSquare = areSquare(axis, line.axis);
  const sides: number[] = [];
  for (const across of [0, 1]) {
    const along = 1 - across;
    const slope = (to[across] - from[across]) / (to[along] - from[along]);
    if (isSquare && Math.abs(slope) > 1) continue;
    const start = countBelow(centers[along], Math.min(from[along], to[along]));
    const end = countBelow(centers[along], Math.max(from[along], to[along]));
    for (let index = start; index < end; index++) {
      const position = isSquare
        ? (from[across] + to[across]) / 2
        : from[across] + slope * (centers[along][index] - from[along]);
      const cutIndex = countBelow(centers[across], position);
      if (cutIndex === 0 || cutIndex === centers[across].length) continue;
      if (isSquare && Math.abs(cuts[across][cutIndex] - position) > MAX_CUT_DISTANCE) break;
      const side = 4 * (index * steps[along] + (cutIndex - 1) * steps[across]) + across;
      sides.push(normal[across] > 0 ? side : getOppositeSide(grid, side));
    }
  }
  return sides;
}
