import type { Pen } from '@/types/plan.types';

import {
  createPointBand,
  expandBand,
  getBandEnds,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  type Band,
  type BandSearch,
} from './axes';
import type { Strip } from './findStrips';
import type { Line } from './mergeLines';
import type { WallSelection } from './selectWalls';
import { isInWalls, MAX_FINISH_THICKNESS, TOUCH_DISTANCE } from './stripNetworks';

const MIN_FINISH_LENGTH = 200;
const BOXING = {
  minThickness: 90,
  maxThickness: 280,
  maxLength: 3500,
  minBacking: 0.8,
  maxOverlap: 0.5,
};

/** The lines that follow a wall closely: the plaster or board on its core. */
export function findFinishes(
  lines: Line[],
  searchWalls: BandSearch<Band & { pen?: Pen }>,
  { isHeavy }: WallSelection,
): Band[] {
  const isCutLine = (line: Line): boolean =>
    line.pen.isFill ||
    (isHeavy(line.pen) &&
      searchWalls(expandBand(line, 0, MAX_FINISH_THICKNESS)).every(
        ({ pen }) => line.pen.width >= (pen?.width ?? 0) / 2,
      ));
  return lines.filter(
    (line) =>
      getBandLength(line) >= MIN_FINISH_LENGTH &&
      isInWalls(line, searchWalls) &&
      getParallelCoverage(expandBand(line, 0, 2), searchWalls) < 0.5 &&
      // A lighter line farther out is tiling, a skirting board or the back of a cupboard.
      (isCutLine(line) ||
        getParallelCoverage(expandBand(line, 0, TOUCH_DISTANCE), searchWalls) > 0.5),
  );
}

/** True if `band` follows a wall from corner to corner, as the boxing of a cistern or of pipes does. */
export const isBoxingShaped = (band: Band, searchWalls: BandSearch<Band>): boolean =>
  getBandThickness(band) >= BOXING.minThickness &&
  getBandThickness(band) <= BOXING.maxThickness &&
  getBandLength(band) <= BOXING.maxLength &&
  getParallelCoverage(expandBand(band, 0, TOUCH_DISTANCE), searchWalls) > BOXING.minBacking &&
  getParallelCoverage(expandBand(band, 0, -TOUCH_DISTANCE), searchWalls) < BOXING.maxOverlap &&
  getBandEnds(band).every((end) => searchWalls(createPointBand(end, TOUCH_DISTANCE)).length > 0);

export function findBoxings(
  partitions: Strip[],
  searchWalls: BandSearch<Band>,
  { strips }: WallSelection,
): Band[] {
  // In a wall's own pen, any line along the wall pairs with its face.
  const wallPens = new Set(strips.map(({ pen }) => pen));
  return partitions.filter(
    (strip) => !wallPens.has(strip.pen) && isBoxingShaped(strip, searchWalls),
  );
}

/** The thin sill lines of a screen whose glass alone has the walls' pen. */
export const findGlazingFrames = (
  partitions: Band[],
  searchFaces: BandSearch<Band>,
  searchWalls: BandSearch<Band>,
): Band[] =>
  partitions.filter(
    (partition) =>
      getParallelCoverage(partition, searchFaces) > 0.7 &&
      getParallelCoverage(expandBand(partition, 0, MAX_FINISH_THICKNESS), searchWalls) < 0.3,
  );
