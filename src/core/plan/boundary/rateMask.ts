import { sumOf } from '@/core/results/statisticsOf';

import { MIN_ROOM_AREA } from '../rooms/regions';
import { applyEdit, findBestEdit } from './findBestEdit';
import { BARRIER_FLAGS, FLAG } from './flags';
import { getCell, getMaskArea, getNextSide, type CellMask, type Grid } from './grid';
import { selectPart } from './improveMask';
import { getSideMetres, getSoftplus, type Objective } from './objective';
import { createScoreTable } from './scoreTable';
import { findBoundarySides } from './traceMask';

export interface Rating {
  /** The negative log-likelihood of the sides on the outline and within it, per metre of the outline. */
  cost: number;
  /** The length of the outline that has no line and no barrier, in metres. */
  openMetres: number;
  /** The longest unbroken part of that length. */
  gapMetres: number;
  /** The part of that length that is not like a doorway or a window either. */
  unsupportedMetres: number;
  /** The length of the likely boundaries within the outline, such as those of a lift core. */
  innerMetres: number;
  /** The fraction of the area that would go if the sides within it were somewhat likelier boundaries. */
  doubtfulFraction: number;
}

/** An outline with more runs across the open floor. */
export const MAX_UNSUPPORTED_METRES = 0.6;
/** Cutting a traced room takes more evidence than closing one that leaks. */
const MIN_SUPPORTED_LOGITS = { cut: -1.5, closure: -3 };
const PERTURBATION = { logit: 2.5, interiorFactor: 3 };

function findInteriorSides(grid: Grid, mask: CellMask): number[] {
  const sides: number[] = [];
  for (let side = 0; side < 4 * grid.cellCount; side++) {
    if (mask[getCell(side)] && mask[getCell(getNextSide(grid, side))]) sides.push(side);
  }
  return sides;
}

function getDoubtfulFraction(
  { raster: { grid }, logits, terms, seedCell }: Objective,
  mask: CellMask,
  interiorSides: number[],
): number {
  const boundary = terms.boundary.slice();
  const interior = terms.interior.slice();
  for (const side of interiorSides) {
    boundary[side] = -getSoftplus(-logits[side] - PERTURBATION.logit) * getSideMetres(grid, side);
    interior[side] *= PERTURBATION.interiorFactor;
  }
  const table = createScoreTable(grid, { ...terms, boundary, interior });
  const reduced = applyEdit(grid, mask, findBestEdit(grid, table, mask, 0));
  const area = getMaskArea(grid, selectPart(grid, reduced, seedCell));
  return area < MIN_ROOM_AREA ? 0 : 1 - area / getMaskArea(grid, mask);
}

export function rateMask(objective: Objective, mask: CellMask, traced: CellMask): Rating {
  const { logits, terms } = objective;
  const { grid, flags, lines } = objective.raster;
  const getMetres = (side: number): number => getSideMetres(grid, side);
  const sides = findBoundarySides(grid, mask);
  const interiorSides = findInteriorSides(grid, mask);
  const score =
    sumOf(sides, (side) => terms.boundary[side]) +
    sumOf(interiorSides, (side) => terms.interior[side]);
  const isOpen = (side: number): boolean =>
    !lines[side] && (flags[getNextSide(grid, side)] & BARRIER_FLAGS) === 0;
  const isUnsupported = (side: number): boolean =>
    logits[side] <
    MIN_SUPPORTED_LOGITS[traced[getCell(getNextSide(grid, side))] ? 'cut' : 'closure'];
  const openSides = sides.filter(isOpen);
  let [gapMetres, runMetres] = [0, 0];
  for (const side of sides) {
    runMetres = isOpen(side) && !(flags[side] & FLAG.wallLine) ? runMetres + getMetres(side) : 0;
    gapMetres = Math.max(gapMetres, runMetres);
  }
  return {
    cost: -score / sumOf(sides, getMetres),
    openMetres: sumOf(openSides, getMetres),
    gapMetres,
    unsupportedMetres: sumOf(openSides.filter(isUnsupported), getMetres),
    innerMetres: sumOf(
      interiorSides.filter((side) => logits[side] > 0),
      getMetres,
    ),
    doubtfulFraction: getDoubtfulFraction(objective, mask, interiorSides),
  };
}
