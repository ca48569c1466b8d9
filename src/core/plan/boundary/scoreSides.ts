import boundaryModel from './boundaryModel.json';
import { BARRIER_FLAGS, FLAG } from './flags';
import { getCell, getDirection, getNextSide, getSideLength, type CellMask } from './grid';
import { getNearerEnd, getSpanWidth, measureSpan } from './probeSide';
import type { PlanRaster } from './rasterizePlan';
import { FEATURE_NAMES, readFeatures } from './sideFeatures';
import { createPredictor } from './trees';

const OPEN_FLOOR_LOGIT = -7;

const DRAWN_FLAGS = FLAG.line | FLAG.patternLine | FLAG.obliqueFace;
const MAX_FACE_DISTANCE = 1400;
const MAX_LINE_GAP = 1400;
/** Consecutive sides that look the same share one logit, up to this length. */
const MAX_SHARED_LENGTH = 500;
const COMPARED_FLAGS = DRAWN_FLAGS | BARRIER_FLAGS | FLAG.border;

const predictLogit = createPredictor(boundaryModel.trees);

/** False for a side in the open floor, where no line or wall suggests a boundary. */
export function isCandidateSide(raster: PlanRaster, side: number): boolean {
  const { grid, flags } = raster;
  const nextFlags = flags[getNextSide(grid, side)];
  if (nextFlags & FLAG.border) return false;
  if (flags[side] & DRAWN_FLAGS) return true;
  if (flags[side] & FLAG.floor && nextFlags & BARRIER_FLAGS) return true;
  return (
    getNearerEnd(measureSpan(raster, side, FLAG.wallFace | FLAG.wallPenLine)) < MAX_FACE_DISTANCE ||
    getSpanWidth(measureSpan(raster, side, FLAG.line)) < MAX_LINE_GAP
  );
}

function areAlike({ grid, flags, lines }: PlanRaster, a: number, b: number): boolean {
  const differences =
    (flags[a] ^ flags[b]) | (flags[getNextSide(grid, a)] ^ flags[getNextSide(grid, b)]);
  return lines[a] === lines[b] && !(differences & COMPARED_FLAGS);
}

/** For each side of the cells in `ratedCells`, the log-odds that a room which holds its cell ends there. */
export function scoreSides(raster: PlanRaster, ratedCells: CellMask): Float32Array {
  const { grid } = raster;
  const logits = new Float32Array(4 * grid.cellCount).fill(OPEN_FLOOR_LOGIT);
  const sharedLengths = new Float32Array(logits.length).fill(Infinity);
  const values = new Float32Array(FEATURE_NAMES.length);
  for (let side = 0; side < logits.length; side++) {
    if (!ratedCells[getCell(side)]) continue;
    const previous = side - 4 * (getDirection(side) % 2 === 0 ? grid.columnCount : 1);
    const length = getSideLength(grid, side);
    if (sharedLengths[previous] + length <= MAX_SHARED_LENGTH && areAlike(raster, previous, side)) {
      sharedLengths[side] = sharedLengths[previous] + length;
      logits[side] = logits[previous];
      continue;
    }
    sharedLengths[side] = length;
    if (!isCandidateSide(raster, side)) continue;
    const logit = predictLogit(readFeatures(raster, side, values));
    logits[side] = Math.max(OPEN_FLOOR_LOGIT, logit);
  }
  return logits;
}
