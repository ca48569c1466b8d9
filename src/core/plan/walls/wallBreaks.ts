// What lies between two lengths of one wall, where a ray along the wall finds no gap.
import { findMaxBy } from '../collections';
import { expandBand, getBandLength, getBandThickness, type Band, type BandSearch } from './axes';
import { MAX_COLUMN_SIDE } from './deepStrips';
import { MIN_OPENING_WIDTH } from './findGaps';
import { MIN_STUD_THICKNESS } from './findStrips';
import { countLinesAlong, FRAME_WIDTH } from './gapSymbols';
import type { Line } from './mergeLines';
import { areAligned, MAX_WINDOW_WIDTH, shareFace, TOUCH_DISTANCE } from './stripNetworks';

const REVEAL = {
  minPierSize: 180,
  minThicknessRatio: 0.6,
  minLineCount: 3,
  maxOverhang: 200,
  maxFrameDepth: 300,
};
/** The window of a cavity wall is in its outer leaf. A deeper recess in one face is a bay. */
const MAX_SETBACK = { fromLeaf: 450, fromFace: 300 };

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

function findReveal(
  wall: Band,
  searchWalls: BandSearch<Band>,
  searchLines: BandSearch<Line>,
): Band | null {
  const isFace = getBandThickness(wall) === 0;
  const next = findNextWall(
    expandBand(wall, 0, TOUCH_DISTANCE),
    MAX_WINDOW_WIDTH,
    searchWalls,
    (other) =>
      other.maxX > wall.maxX + FRAME_WIDTH &&
      shareFace(wall, other) &&
      getBandThickness(other) >= REVEAL.minThicknessRatio * getBandThickness(wall),
  );
  // The floor runs between two columns.
  if (!next || Math.max(getBandLength(wall), getBandLength(next)) <= MAX_COLUMN_SIDE) return null;
  const gap = isFace
    ? { ...wall, minX: wall.maxX, maxX: next.minX }
    : createBandBetween(wall, next);
  // The window's frame may have been taken for a thin wall.
  const isFramePart = (other: Band): boolean =>
    !isFace && (other.axis === gap.axis || getBandLength(other) < REVEAL.maxFrameDepth);
  const isReveal =
    getBandLength(gap) >= MIN_OPENING_WIDTH &&
    searchWalls(expandBand(gap, -FRAME_WIDTH, isFace ? 0 : -TOUCH_DISTANCE)).every(isFramePart) &&
    hasWindowLines(
      expandBand(gap, 0, isFace ? MAX_SETBACK.fromFace : MAX_SETBACK.fromLeaf),
      searchLines,
    );
  return isReveal ? gap : null;
}

/** The breaks in thick `walls`, or in their faces, that have a window within or close behind them. */
export const findReveals = (
  walls: Band[],
  searchWalls: BandSearch<Band>,
  searchLines: BandSearch<Line>,
): Band[] =>
  walls
    .filter((wall) => (getBandThickness(wall) || getBandLength(wall)) >= REVEAL.minPierSize)
    .flatMap((wall) => findReveal(wall, searchWalls, searchLines) ?? []);
