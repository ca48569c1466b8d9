import { SQUARE_METRE } from '../rooms/regions';
import type { Enclosure } from './findEnclosures';
import { BARRIER_FLAGS, FLAG } from './flags';
import {
  getCell,
  getDirection,
  getNextSide,
  getOppositeSide,
  getSideLength,
  turnSide,
} from './grid';
import { getStrength, type GridLine, type PlanRaster } from './rasterizePlan';

/** What is ahead of a side, within `NEAR_LIMIT`. */
interface View {
  /** The first side that is ahead. */
  start: number;
  lineCount: number;
  nearest: GridLine | undefined;
  nearestDistance: number;
  farthestDistance: number;
  strongest: GridLine | undefined;
  strongestDistance: number;
  /** To the next line in the pen of the side's own line. */
  partnerDistance: number;
  /** The first of each kind of enclosure that is ahead. */
  space: Enclosure | undefined;
  compartment: Enclosure | undefined;
}

/** The distances from the middle of a side to something on either hand. */
interface Span {
  left: number;
  right: number;
}

/** The measurements around a side that several features share. */
export interface Probe {
  raster: PlanRaster;
  side: number;
  line: GridLine | undefined;
  /** Away from the side's cell, and back across it. */
  outward: View;
  inward: View;
  /** The parallel side just past the plaster. */
  beyond: number;
  /** To the barriers: at `beyond`, past the depth of a wall, and within the room. */
  gap: Span;
  outerGap: Span;
  innerGap: Span;
  /** To the wall faces that are in line with the side. */
  faceGap: Span;
  /** To where no line continues the side. */
  run: Span;
}

/** More than the depth of a counter, a wardrobe or a wall. */
const NEAR_LIMIT = 900;
const SPAN_LIMIT = 2800;
/** Closer lines are the plaster or the trim of the same face. */
const PLASTER_DEPTH = 40;
const GAP_DEPTHS = { outer: 450, inner: 200 };
/** Smaller ones are slivers between the layers of a wall. */
const MIN_ENCLOSURE_AREA = 0.1 * SQUARE_METRE;
const BORDER_FLAG = FLAG.border;

/** Walks from `side`'s cell, in its direction plus `quarterTurns`, to a parallel side that has `mask`. */
export function measureDistance(
  { grid, flags }: PlanRaster,
  side: number,
  mask: number,
  limit = NEAR_LIMIT,
  quarterTurns = 0,
): number {
  const { depths, steps } = grid;
  const heading = turnSide(side, quarterTurns);
  const step = 4 * steps[getDirection(heading)];
  for (let offset = 0, distance = 0; distance < limit; offset += step) {
    if (flags[side + offset] & mask) return distance;
    if (flags[side + offset] & BORDER_FLAG) break;
    distance += depths[heading + offset];
  }
  return limit;
}

export function measureSpan(raster: PlanRaster, side: number, mask: number): Span {
  if (raster.flags[side] & mask) return { left: 0, right: 0 };
  const halfLength = getSideLength(raster.grid, side) / 2;
  return {
    left: measureDistance(raster, side, mask, SPAN_LIMIT + halfLength, 1) - halfLength,
    right: measureDistance(raster, side, mask, SPAN_LIMIT + halfLength, 3) - halfLength,
  };
}

export const getSpanWidth = ({ left, right }: Span): number => left + right;
export const getNearerEnd = ({ left, right }: Span): number => Math.min(left, right);

/** The parallel side of the cell that is `distance` ahead of `side`. */
function findSideAhead({ grid, flags }: PlanRaster, side: number, distance: number): number {
  let ahead = side;
  let depth = 0;
  while (depth < distance && !(flags[ahead] & BORDER_FLAG)) {
    ahead = getNextSide(grid, ahead);
    depth += grid.depths[ahead];
  }
  return ahead;
}

function findEnclosureAhead(
  { grid, flags }: PlanRaster,
  enclosures: (Enclosure | undefined)[],
  start: number,
): Enclosure | undefined {
  let distance = 0;
  for (let side = start; !(flags[side] & BORDER_FLAG); side = getNextSide(grid, side)) {
    const enclosure = enclosures[getCell(side)];
    if (enclosure && enclosure.area >= MIN_ENCLOSURE_AREA) return enclosure;
    distance += grid.depths[side];
    if (distance >= NEAR_LIMIT) break;
  }
  return undefined;
}

function getView(raster: PlanRaster, side: number): View {
  const { grid, flags, lines } = raster;
  const start = getNextSide(grid, side);
  const view: View = {
    start,
    lineCount: 0,
    nearest: undefined,
    nearestDistance: NEAR_LIMIT,
    farthestDistance: 0,
    strongest: undefined,
    strongestDistance: NEAR_LIMIT,
    partnerDistance: NEAR_LIMIT,
    space: findEnclosureAhead(raster, raster.spaces, start),
    compartment: findEnclosureAhead(raster, raster.compartments, start),
  };
  let distance = 0;
  for (let ahead = start; !(flags[ahead] & BORDER_FLAG); ahead += start - side) {
    distance += grid.depths[ahead];
    if (distance >= NEAR_LIMIT) break;
    const found = lines[ahead];
    if (!found || distance < PLASTER_DEPTH) continue;
    view.farthestDistance = distance;
    if (view.lineCount++ === 0) {
      view.nearest = found;
      view.nearestDistance = distance;
    }
    if (getStrength(found) > getStrength(view.strongest)) {
      view.strongest = found;
      view.strongestDistance = distance;
    }
    if (found.line.pen === lines[side]?.line.pen)
      view.partnerDistance = Math.min(view.partnerDistance, distance);
  }
  return view;
}

export function probeSide(raster: PlanRaster, side: number): Probe {
  const opposite = getOppositeSide(raster.grid, side);
  const beyond = findSideAhead(raster, side, PLASTER_DEPTH);
  const outer = findSideAhead(raster, side, GAP_DEPTHS.outer);
  const inner = turnSide(findSideAhead(raster, opposite, GAP_DEPTHS.inner), 2);
  return {
    raster,
    side,
    line: raster.lines[side],
    outward: getView(raster, side),
    inward: getView(raster, opposite),
    beyond,
    gap: measureSpan(raster, beyond, BARRIER_FLAGS),
    outerGap: measureSpan(raster, outer, BARRIER_FLAGS),
    innerGap: measureSpan(raster, inner, BARRIER_FLAGS),
    faceGap: measureSpan(raster, side, FLAG.wallFace),
    run: measureSpan(raster, side, FLAG.noLine),
  };
}
