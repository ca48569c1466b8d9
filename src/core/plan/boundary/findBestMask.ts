import { sumOf } from '@/core/results/statisticsOf';

import { MIN_ROOM_AREA, SQUARE_METRE } from '../rooms/regions';
import { applyEdit, findBestEdit } from './findBestEdit';
import { getCell, getCellArea, getMaskArea, getNextSide, type CellMask } from './grid';
import { improveMask, selectPart } from './improveMask';
import { getSideMetres, type Objective } from './objective';
import { createScoreTable, scoreMask, type ScoreTerms } from './scoreTable';
import { findBoundarySides } from './traceMask';

/** Every term of the objective is negative, so without these the best region would be a tiny one. */
const REWARDS = { rectangleMetre: 3, tracedMetre: 0.2, squareMetre: 0.4, maxSquareMetres: 30 };
const MIN_MERGED_AREA_RATIO = 1.3;

function findBestRectangle({ raster: { grid }, terms }: Objective): CellMask {
  const boundary = terms.boundary.slice();
  for (let side = 0; side < boundary.length; side++)
    boundary[side] += REWARDS.rectangleMetre * getSideMetres(grid, side);
  const table = createScoreTable(grid, { ...terms, boundary });
  const empty = new Uint8Array(grid.cellCount);
  return applyEdit(grid, empty, findBestEdit(grid, table, empty, 1));
}

/** Rewards what the starting masks hold, so that a part goes only if it is evidently not the room. */
function addRewards(
  { raster: { grid }, terms }: Objective,
  rectangle: CellMask,
  traced: CellMask | null,
): ScoreTerms {
  const tracedWeight = traced
    ? Math.min(1, (REWARDS.maxSquareMetres * SQUARE_METRE) / getMaskArea(grid, traced))
    : 0;
  const cell = terms.cell.map((score, index) => {
    const weight = Math.max(rectangle[index], traced?.[index] ? tracedWeight : 0);
    return score + (weight * REWARDS.squareMetre * getCellArea(grid, index)) / SQUARE_METRE;
  });
  const boundary = terms.boundary.slice();
  for (const side of traced ? findBoundarySides(grid, traced) : [])
    boundary[side] += REWARDS.tracedMetre * getSideMetres(grid, side);
  return { ...terms, cell, boundary };
}

/** True if `whole` is `part` and another room, with a likely boundary between the two. */
function isSeparatePart(
  { raster: { grid }, logits }: Objective,
  part: CellMask,
  whole: CellMask,
): boolean {
  const between = findBoundarySides(grid, part).filter(
    (side) => whole[getCell(getNextSide(grid, side))],
  );
  return (
    getMaskArea(grid, whole) > MIN_MERGED_AREA_RATIO * getMaskArea(grid, part) &&
    sumOf(between, (side) => logits[side] * getSideMetres(grid, side)) > 0
  );
}

/** Climbs from the best rectangle around the seed and from `traced`, and takes the better result. */
export function findBestMask(objective: Objective, traced: CellMask | null): CellMask | null {
  const { grid } = objective.raster;
  const rectangle = findBestRectangle(objective);
  const table = createScoreTable(grid, addRewards(objective, rectangle, traced));
  const starts = [rectangle];
  if (traced?.some((value, cell) => value !== rectangle[cell])) starts.push(traced);
  const [best = null, other] = starts
    .map((start) => selectPart(grid, improveMask(grid, table, start), objective.seedCell))
    .filter((mask) => getMaskArea(grid, mask) >= MIN_ROOM_AREA)
    .sort((a, b) => scoreMask(grid, table, b) - scoreMask(grid, table, a));
  return best && other && isSeparatePart(objective, other, best) ? other : best;
}
