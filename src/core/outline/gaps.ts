import { distanceBetween, dot, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { STEP } from './clearance';
import { floodFill, nearestCell, placeOf, REGION, WALL, type Blot, type Grid } from './grid';
import { splitIntoRooms } from './rooms';

/** In half-widths of a gap: how far through a wall its mouth may be from its middle. */
const DEEPEST_GAP = 3;

export interface Enclosure extends Grid {
  blot: Blot;
  /** In cells: the radius of the largest circle that fits. */
  radius: number;
  hasGaps: boolean;
}

/** The wall's two ends beside a gap, on the face that looks into the room. */
function jambsOf(
  clearance: Grid<Uint16Array>,
  gap: number,
  isInRoom: (at: number) => boolean,
): Point[] {
  const { cells } = clearance;
  const reach = (DEEPEST_GAP * cells[gap]) / STEP + 12;
  const middle = placeOf(clearance, gap);
  const isPastMouth = (at: number): boolean => cells[at] > cells[gap] + STEP && isInRoom(at);
  const mouth = nearestCell(clearance, middle, reach, isPastMouth) ?? middle;
  const across = (jamb: Point): Point | null =>
    nearestCell(
      clearance,
      jamb,
      reach,
      (at, x, y) =>
        cells[at] === 0 &&
        dot(subtract({ x, y }, mouth), subtract(jamb, mouth)) <
          -0.5 * distanceBetween({ x, y }, mouth) * distanceBetween(jamb, mouth),
    );
  // Going over and back squares the line where one side of the gap is a wall that runs on.
  const nearest = nearestCell(clearance, mouth, reach, (at) => cells[at] === 0);
  const far = nearest && across(nearest);
  const near = far && across(far);
  return far && near ? [near, far] : [];
}

function buildWall({ cells, width }: Grid, [from, to]: Point[]): void {
  const steps = Math.ceil(distanceBetween(from, to));
  for (let step = 0; step <= steps; step++) {
    const x = Math.round(from.x + ((to.x - from.x) * step) / steps);
    const y = Math.round(from.y + ((to.y - from.y) * step) / steps);
    cells[y * width + x] = WALL;
  }
}

/** The room around `start` with its gaps walled up, or null if it still reaches the rim. */
export function encloseRoom(
  floorPlan: Grid,
  clearance: Grid<Uint16Array>,
  start: number,
  gapShare: number,
): Enclosure | null {
  const { roomAt, meetings } = splitIntoRooms(clearance, gapShare);
  const room = roomAt(start);
  if (!room || room.reachesRim) return null;

  const plan = { ...floorPlan, cells: floorPlan.cells.slice() };
  const isInRoom = (at: number): boolean => roomAt(at) === room;
  const gaps: number[] = [];
  for (const { at, neighbour } of meetings) {
    if (isInRoom(at) === isInRoom(neighbour)) continue;
    plan.cells[at] = WALL;
    const isKnown = gaps.some(
      (gap) =>
        distanceBetween(placeOf(plan, gap), placeOf(plan, at)) <=
        (2 * clearance.cells[gap]) / STEP + 2,
    );
    if (!isKnown) gaps.push(at);
  }
  for (const gap of gaps) {
    const jambs = jambsOf(clearance, gap, isInRoom);
    if (jambs.length > 0) buildWall(plan, jambs);
  }
  const blot = floodFill(plan, room.middle, REGION);
  return { ...plan, blot, radius: room.radius / STEP, hasGaps: gaps.length > 0 };
}
