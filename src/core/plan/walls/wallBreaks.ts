// What lies between two lengths of one wall, where a ray along the wall finds no gap.
import { findMaxBy } from '../collections';
import {
  expandBand,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  type Band,
  type BandSearch,
} from './axes';
import { MAX_COLUMN_SIDE } from './deepStrips';
import { MIN_OPENING_WIDTH } from './findGaps';
import { MIN_STUD_THICKNESS } from './findStrips';
import { countLinesAlong } from './gapSymbols';
import type { Line } from './mergeLines';
import { areAligned, MAX_WINDOW_WIDTH, shareFace, TOUCH_DISTANCE } from './stripNetworks';

const REVEAL = { minThickness: 180, minThicknessRatio: 0.6, minLineCount: 3, maxOverhang: 200 };

/** The first wall past the end of `wall` that `isContinuation` accepts, unless it touches that end. */
function findNextWall(
  { axis, minY, maxX, maxY }: Band,
  reach: number,
  searchWalls: BandSearch<Band>,
  isContinuation: (other: Band) => boolean,
): Band | null {
  const ahead = searchWalls({ axis, minX: maxX + 1, minY, maxX: maxX + reach, maxY });
  const next = findMaxBy(ahead.filter(isContinuation), (other) => -other.minX);
  return next && next.minX > maxX ? next : null;
}

const createBandBetween = (wall: Band, next: Band): Band => ({
  axis: wall.axis,
  minX: wall.maxX,
  minY: Math.max(wall.minY, next.minY),
  maxX: next.minX,
  maxY: Math.min(wall.maxY, next.maxY),
});

/** The breaks that are too narrow to be openings, as between the dashes of a lintel. */
export const findSlits = (walls: Band[], searchWalls: BandSearch<Band>): Band[] =>
  walls
    .filter((wall) => getBandThickness(wall) >= MIN_STUD_THICKNESS)
    .flatMap((wall) => {
      const next = findNextWall(wall, MIN_OPENING_WIDTH, searchWalls, (other) =>
        areAligned(wall, other),
      );
      return next ? createBandBetween(wall, next) : [];
    });

function hasWindowLines(gap: Band, searchLines: BandSearch<Line>): boolean {
  const lines = searchLines(expandBand(gap, 0, TOUCH_DISTANCE)).filter(
    (line) =>
      line.axis === gap.axis &&
      line.minX >= gap.minX - REVEAL.maxOverhang &&
      line.maxX <= gap.maxX + REVEAL.maxOverhang,
  );
  return countLinesAlong(gap, lines) >= REVEAL.minLineCount;
}

/** The reveals of the windows whose frames were taken for thin walls. */
export const findReveals = (
  walls: Band[],
  searchWalls: BandSearch<Band>,
  searchLines: BandSearch<Line>,
): Band[] =>
  walls
    .filter((wall) => getBandThickness(wall) >= REVEAL.minThickness)
    .flatMap((wall) => {
      const minThickness = Math.max(
        REVEAL.minThickness,
        REVEAL.minThicknessRatio * getBandThickness(wall),
      );
      const next = findNextWall(
        wall,
        MAX_WINDOW_WIDTH,
        searchWalls,
        (other) => shareFace(wall, other) && getBandThickness(other) >= minThickness,
      );
      // The floor runs between two columns.
      if (!next || Math.max(getBandLength(wall), getBandLength(next)) <= MAX_COLUMN_SIDE) return [];
      const gap = createBandBetween(wall, next);
      const isReveal =
        getBandLength(gap) >= MIN_OPENING_WIDTH &&
        getParallelCoverage(expandBand(gap, 0, -TOUCH_DISTANCE), searchWalls) > 0.5 &&
        hasWindowLines(gap, searchLines);
      return isReveal ? gap : [];
    });
