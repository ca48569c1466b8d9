import { sumOf } from '@/core/results/statisticsOf';

import { groupBy } from '../collections';
import {
  createEdgeBand,
  getBandLength,
  getBandThickness,
  isInBand,
  projectBand,
  type Band,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import type { OpeningKind } from '../walls/classifyGap';
import { isRoomDoor } from '../walls/findDoors';
import { MIN_WALL_THICKNESS } from '../walls/findStrips';
import { areSquare, getCell, getNextSide, getOppositeSide, isBorderCell, type Grid } from './grid';
import { findCrossedSides, paintBand, paintRing } from './rasterize';

/** What is drawn in the cell of a side, and then what is drawn along the side itself. */
export const FLAG = {
  border: 1 << 0,
  /** No wall, door, window or doorway. */
  floor: 1 << 1,
  wall: 1 << 2,
  /** A long wall, in a pen that draws a good part of the walls. */
  mainWall: 1 << 3,
  partition: 1 << 4,
  thinPartition: 1 << 5,
  door: 1 << 6,
  window: 1 << 7,
  doorway: 1 << 8,
  glazing: 1 << 9,
  passage: 1 << 10,
  /** Where a room's door is when it is closed. */
  closedLeaf: 1 << 11,
  /** Either end of any swing. */
  anyLeaf: 1 << 12,
  swing: 1 << 13,
  /** Short oblique lines, as in a wall's hatching. */
  diagonals: 1 << 14,

  line: 1 << 15,
  noLine: 1 << 16,
  /** A line in a pen that mostly draws wall faces. */
  wallPenLine: 1 << 17,
  /** Dashes or hatching. */
  patternLine: 1 << 18,
  /** A wall that has no thickness in the model. */
  wallLine: 1 << 19,
  /** The side faces a wall from outside it. */
  wallFace: 1 << 20,
  /** The side faces an oblique wall or opening. */
  obliqueFace: 1 << 21,
};

export const BARRIER_FLAGS = FLAG.wall | FLAG.door | FLAG.window | FLAG.doorway;
export const MAX_DIAGONAL_LENGTH = 800;

const OPENING_FLAGS: Record<OpeningKind, number> = {
  door: FLAG.door,
  swing: FLAG.door,
  window: FLAG.window,
  doorway: FLAG.doorway,
  glazing: FLAG.glazing,
  archway: FLAG.passage,
  passage: FLAG.passage,
};

const MAIN_WALL = { minLength: 900, minAspect: 3, minPenFraction: 0.15 };
const LEAF_ZONE_WIDTH = 200;

function selectMainWalls(walls: Band[]): Band[] {
  const { minLength, minAspect, minPenFraction } = MAIN_WALL;
  const long = walls.filter(
    (wall) =>
      getBandThickness(wall) > 0 &&
      getBandLength(wall) > Math.max(minLength, minAspect * getBandThickness(wall)),
  );
  const minPenLength = minPenFraction * sumOf(long, getBandLength);
  return [...groupBy(long, (wall) => 'pen' in wall && wall.pen).values()]
    .filter((ofPen) => sumOf(ofPen, getBandLength) >= minPenLength)
    .flat();
}

function rasterizeCells(grid: Grid, model: WallModel): Uint16Array {
  const { axis, window } = grid;
  const cells = new Uint16Array(grid.cellCount);
  const markBand = (band: Band, flag: number): void => paintBand(grid, cells, band, flag);

  const walls = model.searchWalls(window);
  for (const wall of walls) markBand(wall, FLAG.wall);
  for (const wall of selectMainWalls(walls)) markBand(wall, FLAG.mainWall);
  for (const opening of model.searchOpenings(window))
    markBand(opening, OPENING_FLAGS[opening.kind]);
  for (const band of model.searchPartitions(window)) {
    const isThin = getBandThickness(band) < MIN_WALL_THICKNESS;
    markBand(band, isThin ? FLAG.thinPartition : FLAG.partition);
  }
  for (const door of model.doors.filter(({ hinge }) => isInBand(window, hinge))) {
    paintRing(grid, cells, [door.hinge, ...door.tips], FLAG.swing);
    for (const tip of door.tips) {
      const isClosed = isRoomDoor(door) && door.bareTips.includes(tip);
      const leaf = createEdgeBand({ from: door.hinge, to: tip }, LEAF_ZONE_WIDTH);
      markBand(leaf, FLAG.anyLeaf | (isClosed ? FLAG.closedLeaf : 0));
    }
  }
  for (const line of [...model.searchLines(window), ...model.searchPatterns(window)]) {
    if (!areSquare(line.axis, axis) && getBandLength(line) < MAX_DIAGONAL_LENGTH)
      markBand({ ...projectBand(axis, line), axis }, FLAG.diagonals);
  }
  return cells.map((flags, cell) => {
    if (isBorderCell(grid, cell)) return flags | FLAG.border;
    return flags & BARRIER_FLAGS ? flags : flags | FLAG.floor;
  });
}

/** The flags of each side of `grid`, before the solid lines are added. */
export function rasterizeFlags(grid: Grid, model: WallModel): Int32Array {
  const cells = rasterizeCells(grid, model);
  const flags = new Int32Array(4 * grid.cellCount);
  for (let side = 0; side < flags.length; side++) {
    const own = cells[getCell(side)];
    const isWallFace =
      !(own & (FLAG.wall | FLAG.border)) && cells[getCell(getNextSide(grid, side))] & FLAG.wall;
    flags[side] = own | FLAG.noLine | (isWallFace ? FLAG.wallFace : 0);
  }

  function markLine(line: Band, flag: number): void {
    for (const side of findCrossedSides(grid, line)) {
      flags[side] |= flag;
      flags[getOppositeSide(grid, side)] |= flag;
    }
  }
  for (const wall of model.searchWalls(grid.window))
    if (getBandThickness(wall) === 0) markLine(wall, FLAG.wallLine);
  for (const line of model.searchPatterns(grid.window))
    if (areSquare(line.axis, grid.axis)) markLine(line, FLAG.patternLine);
  return flags;
}
