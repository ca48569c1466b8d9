import type { Pen } from '@/types/plan.types';

import { getBandFaces, getBandLength, getBandThickness, type Band } from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { createLine, type Line } from '../walls/mergeLines';
import { indexJoins, type JoinSearch } from '../walls/removeVoids';
import { FLAG, MAX_DIAGONAL_LENGTH } from './flags';
import { areSquare, getOppositeSide, getSideLength, type Grid } from './grid';
import { findCrossedSides } from './rasterize';

/** A line on the grid. Its lengths are those of its sides. */
export interface MeasuredLine {
  line: Line;
  sides: number[];
  length: number;
  faceLength: number;
  lengthInWalls: number;
  /** It has floor on both sides of a wall that it runs through, as a dimension line or a duct has. */
  crossesWall: boolean;
  /** How many of its ends are a corner with another line of its pen. */
  joinCount: number;
}

export const SOLID_FILL: Pen = {
  isFill: true,
  width: 0,
  color: '#000000',
  opacity: 1,
  isDashed: false,
  layerId: '',
};

/** A wall that is one thick stroke looks like a filled one, but has no lines along its faces. */
const getStrokeFaces = (walls: Band[]): Line[] =>
  walls
    .filter((wall) => !('pen' in wall) && getBandThickness(wall) > 0)
    .flatMap((wall) =>
      getBandFaces(wall).map((face, index) =>
        createLine({ ...face, pen: SOLID_FILL, offset: face.minY, filledSide: index ? -1 : 1 }),
      ),
    );

function measureLine(
  grid: Grid,
  flags: Int32Array,
  line: Line,
  searchJoins: JoinSearch,
): MeasuredLine | null {
  const sides = findCrossedSides(grid, line);
  if (sides.length === 0) return null;
  let [length, faceLength, lengthInWalls, floorRunCount, wasOnFloor] = [0, 0, 0, 0, false];
  for (const side of sides) {
    const sideLength = getSideLength(grid, side);
    const bothFlags = flags[side] | flags[getOppositeSide(grid, side)];
    const isOnFloor = (bothFlags & FLAG.floor) !== 0;
    length += sideLength;
    if (bothFlags & FLAG.wallFace) faceLength += sideLength;
    else if (bothFlags & FLAG.wall) lengthInWalls += sideLength;
    if (isOnFloor && !wasOnFloor) floorRunCount++;
    wasOnFloor = isOnFloor;
  }
  const joins = searchJoins(line).filter((joined) => joined.some(({ pen }) => pen === line.pen));
  const crossesWall = floorRunCount > 1;
  return { line, sides, length, faceLength, lengthInWalls, crossesWall, joinCount: joins.length };
}

export function measureLines(grid: Grid, flags: Int32Array, model: WallModel): MeasuredLine[] {
  const lines = [
    ...model.searchLines(grid.window),
    ...getStrokeFaces(model.searchWalls(grid.window)),
  ].filter((line) => areSquare(line.axis, grid.axis) || getBandLength(line) >= MAX_DIAGONAL_LENGTH);
  const searchJoins = indexJoins(lines);
  return lines.flatMap((line) => measureLine(grid, flags, line, searchJoins) ?? []);
}
