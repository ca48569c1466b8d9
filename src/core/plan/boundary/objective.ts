import { getCell, getSideLength, type Grid } from './grid';
import type { PlanRaster } from './rasterizePlan';
import type { ScoreTerms } from './scoreTable';

/** What a room's cells maximise: a log-likelihood, in which each metre of a side is one observation. */
export interface Objective {
  raster: PlanRaster;
  logits: Float32Array;
  seedCell: number;
  terms: ScoreTerms;
}

const CORNER_SCORES = { square: -0.25, step: -0.01 };
/** Outweighs every other term, so that the best region holds the seed. */
const SEED_SCORE = 1000;
/** Below this, running past a side costs nothing, however many such sides a large room has. */
const MIN_COSTLY_LOGIT = -5;

export const getSideMetres = (grid: Grid, side: number): number => getSideLength(grid, side) / 1000;

/** The negative log of the probability that an event with log-odds `logit` does not happen. */
export const getSoftplus = (logit: number): number => Math.log1p(Math.exp(logit));

export function createObjective(
  raster: PlanRaster,
  logits: Float32Array,
  seedCell: number,
): Objective {
  const { grid } = raster;
  const boundary = new Float32Array(logits.length);
  const interior = new Float32Array(logits.length);
  for (let side = 0; side < logits.length; side++) {
    const metres = getSideMetres(grid, side);
    if (logits[side] > MIN_COSTLY_LOGIT) interior[side] = -getSoftplus(logits[side]) * metres;
    boundary[side] = logits[side] * metres + interior[side];
  }
  const corner = new Float32Array(grid.cellCount).fill(CORNER_SCORES.square);
  for (const side of raster.obliqueLines.keys()) {
    for (const offset of [0, 1, grid.columnCount, grid.columnCount + 1])
      corner[getCell(side) - offset] = CORNER_SCORES.step;
  }
  const cell = new Float32Array(grid.cellCount);
  cell[seedCell] = SEED_SCORE;
  return { raster, logits, seedCell, terms: { boundary, interior, corner, cell } };
}
