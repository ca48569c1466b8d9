import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findNearestOnSegment, intersectLines, type Edge } from '../planeMath';
import { fromAxisFrame } from '../walls/axes';
import { getCell, getDirection, getNextSide, turnSide, type CellMask, type Grid } from './grid';

/** Consecutive sides that follow one straight line. */
interface Run {
  line: Edge;
  start: Point;
  end: Point;
}

/** By direction, the corner of its cell at which a side starts. */
const START_CORNERS = [
  [1, 0],
  [1, 1],
  [0, 1],
  [0, 0],
];
const MAX_CORNER_SHIFT = 600;

function getSideStart({ axis, cuts, columnCount }: Grid, side: number): Point {
  const cell = getCell(side);
  const [dx, dy] = START_CORNERS[getDirection(side)];
  const [column, row] = [(cell % columnCount) + dx, Math.floor(cell / columnCount) + dy];
  return fromAxisFrame(axis, cuts[0][column], cuts[1][row]);
}

/** The sides around `mask`, in order. */
export function findBoundarySides(grid: Grid, mask: CellMask): number[] {
  const first = 4 * mask.indexOf(1) + 3;
  const sides: number[] = [];
  let side = first;
  do {
    sides.push(side);
    side = turnSide(side, 1);
    while (mask[getCell(getNextSide(grid, side))]) side = turnSide(getNextSide(grid, side), 3);
  } while (side !== first);
  return sides;
}

function joinRuns(before: Run, after: Run): Point[] {
  const intersection = intersectLines(before.line, after.line);
  return distanceBetween(intersection, before.end) <= MAX_CORNER_SHIFT
    ? [intersection]
    : [before, after].map(({ line }) => findNearestOnSegment(line.from, line.to, before.end));
}

/** The outline of `mask`. A staircase of sides that has a line in `obliqueLines` becomes that line. */
export function traceMask(grid: Grid, mask: CellMask, obliqueLines: Map<number, Edge>): Point[] {
  const runs: Run[] = [];
  let previousKey: Edge | number | undefined;
  for (const side of findBoundarySides(grid, mask)) {
    const [start, end] = [getSideStart(grid, side), getSideStart(grid, turnSide(side, 1))];
    const oblique = obliqueLines.get(side);
    const key = oblique ?? getDirection(side);
    const runStart = key === previousKey ? (runs.pop()?.start ?? start) : start;
    runs.push({ line: oblique ?? { from: runStart, to: end }, start: runStart, end });
    previousKey = key;
  }
  return runs.flatMap((run, index) => joinRuns(run, runs[(index + 1) % runs.length]));
}
