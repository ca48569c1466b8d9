import { expandBox } from '@/core/geometry/boxes';
import type { Point } from '@/types/geometry.types';

import { getRingEdges } from '../rooms/regions';
import {
  createEdgeBand,
  expandBand,
  getBandCorners,
  getBandLength,
  getFrameBox,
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
import { MAX_UNSUPPORTED_METRES, rateMask, type Rating } from './rateMask';
import { scoreSides } from './scoreSides';
import { traceMask } from './traceMask';

export interface Boundary extends Rating {
  ring: Point[];
  /** The area that is in it or in the traced ring but not in both, as a fraction of its own. */
  change: number;
}

/** How far the grid extends past the rated cells, so that their features see what is around them. */
export const CONTEXT_MARGIN = 1000;
/** More than the depth of a fitting that was traced as a wall. */
export const MAX_GROWTH = 1000;
/** A grid has a fixed number of cuts, so a larger search is coarser and is tried second. */
const SEARCH_RADII = { near: 7000, far: 21_000 };
/** Above this, the room may extend past the search. */
const MAX_ENCLOSED_COST = 0.9;
const OBLIQUE_FACE = { minLength: 100, logit: 3 };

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

function fitWithin(
  model: WallModel,
  searchArea: Band,
  seed: Point,
  traced: Point[],
): Boundary | null {
  const grid = createPlanGrid(model, expandBand(searchArea, CONTEXT_MARGIN), seed, traced);
  const raster = rasterizePlan(grid, model);
  const logits = scoreSides(raster, createRingMask(grid, getBandCorners(searchArea)));
  confirmObliqueFaces(raster, logits, traced);
  const seedCell = findCellAt(grid, seed);
  const objective = createObjective(raster, logits, seedCell);
  const tracedMask = createRingMask(grid, traced);
  const start = tracedMask[seedCell] ? selectPart(grid, tracedMask, seedCell) : null;
  const mask = findBestMask(objective, start);
  if (!mask) return null;
  const changed = mask.map((value, cell) => value ^ tracedMask[cell]);
  return {
    ...rateMask(objective, mask, tracedMask),
    ring: traceMask(grid, mask, raster.obliqueLines),
    change: getMaskArea(grid, changed) / getMaskArea(grid, mask),
  };
}

/** The likeliest outline of the room at `seed`. `traced` is its outline by the wall model, or empty. */
export function fitBoundary(model: WallModel, seed: Point, traced: Point[]): Boundary | null {
  const axis = findMainAxis(model, seed);
  const fitAround = (points: Point[], margin: number): Boundary | null =>
    fitWithin(model, { ...expandBox(getFrameBox(axis, points), margin), axis }, seed, traced);
  if (traced.length > 0) return fitAround(traced, MAX_GROWTH);
  const near = fitAround([seed], SEARCH_RADII.near);
  const isEnclosed =
    near && near.cost <= MAX_ENCLOSED_COST && near.unsupportedMetres <= MAX_UNSUPPORTED_METRES;
  return isEnclosed ? near : (fitAround([seed], SEARCH_RADII.far) ?? near);
}
