import { boxAround, containsBox, expandBox } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import type { Box, Point } from '@/types/geometry.types';

import { getRingEdges } from '../rooms/regions';
import {
  createEdgeBand,
  expandBand,
  getBandCorners,
  getBandLength,
  toAxisFrame,
  type Axis,
  type Band,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { createPlanGrid, findMainAxis } from './createPlanGrid';
import { findBestMask } from './findBestMask';
import { areSquare, findCellAt, getMaskArea, getOppositeSide } from './grid';
import { selectPart } from './improveMask';
import { createObjective } from './objective';
import { createRingMask, findCrossedSides } from './rasterize';
import { rasterizePlan, type PlanRaster } from './rasterizePlan';
import { rateMask, type Rating } from './rateMask';
import { scoreSides } from './scoreSides';
import { traceMask } from './traceMask';

export interface Boundary extends Rating {
  ring: Point[];
  /** The area that is in it or in the traced ring but not in both, as a fraction of its own. */
  change: number;
}

/** How far past the cells that may be the room the features look. */
export const CONTEXT_MARGIN = 1000;
/** More than the depth of a fitting that was traced as a wall. */
export const MAX_GROWTH = 1000;
/** A grid has a fixed number of cuts, so a larger search is coarser and is tried second. */
const SEARCH_RADII = { near: 7000, nearTraced: 14_000, far: 21_000 };
/** A higher cost, or an outline this close to the search's edge, may be a room that extends past it. */
const ENCLOSED = { maxCost: 0.9, minMargin: 300 };
const OBLIQUE_FACE = { minLength: 100, logit: 3 };

export const getFrameBox = (axis: Axis, points: Point[]): Box =>
  boxAround(points.map((point) => toAxisFrame(axis, point)));

/** The features are measured along the grid, so they underrate an oblique or a curved wall. */
function confirmObliqueFaces(raster: PlanRaster, logits: Float32Array, ring: Point[]): void {
  const { grid, obliqueLines } = raster;
  for (const edge of getRingEdges(ring)) {
    const face = createEdgeBand(edge);
    if (areSquare(face.axis, grid.axis) || getBandLength(face) < OBLIQUE_FACE.minLength) continue;
    for (const inwardSide of findCrossedSides(grid, face)) {
      const side = getOppositeSide(grid, inwardSide);
      logits[side] = Math.max(0, logits[side]) + OBLIQUE_FACE.logit;
      obliqueLines.set(side, edge);
    }
  }
}

function fitWithin(model: WallModel, reach: Band, seed: Point, traced: Point[]): Boundary | null {
  const grid = createPlanGrid(model, expandBand(reach, CONTEXT_MARGIN), seed, traced);
  const raster = rasterizePlan(grid, model);
  const logits = scoreSides(raster, createRingMask(grid, getBandCorners(reach)));
  confirmObliqueFaces(raster, logits, traced);
  const seedCell = findCellAt(grid, seed);
  const objective = createObjective(raster, logits, seedCell);
  const tracedMask = createRingMask(grid, traced);
  const start = tracedMask[seedCell] ? selectPart(grid, tracedMask, seedCell) : null;
  const mask = findBestMask(objective, start);
  if (!mask) return null;
  const changed = mask.map((value, cell) => value ^ tracedMask[cell]);
  return {
    ...rateMask(objective, mask),
    ring: traceMask(grid, mask, raster.obliqueLines),
    change: getMaskArea(grid, changed) / getMaskArea(grid, mask),
  };
}

/** The likeliest outline of the room at `seed`. `traced` is its outline by the wall model, or empty. */
export function fitBoundary(model: WallModel, seed: Point, traced: Point[]): Boundary | null {
  const axis = findMainAxis(model, seed);
  const seedBox = getFrameBox(axis, [seed]);
  const isTraced = traced.length > 0;
  const far = isTraced
    ? expandBox(getFrameBox(axis, traced), MAX_GROWTH)
    : expandBox(seedBox, SEARCH_RADII.far);
  const near = boxInBoth(
    far,
    expandBox(seedBox, isTraced ? SEARCH_RADII.nearTraced : SEARCH_RADII.near),
  );
  const boundary = fitWithin(model, { ...near, axis }, seed, traced);
  const isEnclosed =
    boundary !== null &&
    boundary.cost <= ENCLOSED.maxCost &&
    containsBox(near, expandBox(getFrameBox(axis, boundary.ring), ENCLOSED.minMargin));
  if (isEnclosed || containsBox(near, far)) return boundary;
  return fitWithin(model, { ...far, axis }, seed, traced) ?? boundary;
}
