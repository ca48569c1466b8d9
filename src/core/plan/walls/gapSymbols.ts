// Reads what is drawn in a gap between two walls.
import { boxesMeet, boxHolds } from '@/core/geometry/boxes';
import { cross } from '@/core/geometry/vectors';

import type { Point } from '@/types/geometry.types';
import { groupBy, type SpatialSearch } from '../collections';
import {
  createPointBand,
  expandBand,
  getBandBounds,
  getBandFaces,
  getBandLength,
  getCoveredLength,
  getParallelCoverage,
  isInBand,
  toAxisFrame,
  type Band,
  type BandSearch,
} from './axes';
import type { Door } from './findDoors';
import type { Gap } from './findGaps';
import type { Line } from './mergeLines';
import { isInWalls, MAX_FINISH_THICKNESS, TOUCH_DISTANCE } from './stripNetworks';

export interface GapContext {
  searchLines: BandSearch<Line>;
  searchDashes: BandSearch<Line>;
  searchDoors: SpatialSearch<Door>;
  searchWalls: BandSearch<Band>;
}

export const FRAME_WIDTH = 140;
export const MAX_DOORWAY_WIDTH = 1300;
/** A line that passes an opening's end by more than this is a grid or dimension line. */
const MAX_SILL_OVERHANG = 300;
/** A leaf's length over the opening's width, which includes the frame. */
const LEAF_RATIO = { min: 0.78, max: 1.1 };
const MIN_SWING_COVERAGE = { plain: 0.65, withSidelight: 0.45 };
const SLIDING_LEAF = {
  minOffset: 5,
  maxOffset: 110,
  maxRatio: 1.4,
  minOverlap: 80,
  minThickness: 15,
  maxThickness: 65,
};
const MIN_DASH_COVERAGE = 0.3;
const MIN_LEAF_SINE = Math.sin((12 * Math.PI) / 180);

/** The doors whose closed leaves fill most of `gap`. */
export function findSwings(gap: Gap, { searchDoors }: GapContext): Door[] {
  const zone = expandBand(gap, FRAME_WIDTH);
  const isBetweenEnds = Math.max(...gap.returnCounts) === 0;
  const spans = searchDoors(getBandBounds(zone)).flatMap((door) => {
    const hinge = toAxisFrame(gap.axis, door.hinge);
    return door.tips
      .map((tip) => toAxisFrame(gap.axis, tip))
      .filter(
        (tip) =>
          boxHolds(zone, hinge) &&
          boxHolds(zone, tip) &&
          Math.abs(tip.y - hinge.y) < 0.25 * door.width,
      )
      .map((tip) => ({ door, minX: Math.min(hinge.x, tip.x), maxX: Math.max(hinge.x, tip.x) }));
  });
  const isFilled =
    getCoveredLength(spans, gap) >=
    (isBetweenEnds ? MIN_SWING_COVERAGE.withSidelight : MIN_SWING_COVERAGE.plain) *
      getBandLength(gap);
  return isFilled ? spans.map(({ door }) => door) : [];
}

/** The free ends of the lines that leave a jamb and are as long as the opening, or half as long. */
function findLeafTips(gap: Gap, { searchLines, searchWalls, searchDoors }: GapContext): Point[][] {
  const width = getBandLength(gap);
  const leafWidth = width > MAX_DOORWAY_WIDTH ? width / 2 : width;
  return [gap.minX, gap.maxX].map((position) => {
    const jamb = expandBand({ ...gap, minX: position, maxX: position }, FRAME_WIDTH, 60);
    const otherLeaves = searchDoors(getBandBounds(jamb)).flatMap((door) => door.leafLines);
    return searchLines(jamb)
      .filter((line) => {
        const ratio = getBandLength(line) / leafWidth;
        const isOpen = Math.abs(cross(line.axis, gap.axis)) >= MIN_LEAF_SINE;
        return (
          ratio >= LEAF_RATIO.min &&
          ratio <= LEAF_RATIO.max &&
          isOpen &&
          !otherLeaves.includes(line)
        );
      })
      .map((line) => [line.from, line.to].filter((end) => !isInBand(jamb, end)))
      .filter((tips) => tips.length === 1 && searchWalls(createPointBand(tips[0], 15)).length === 0)
      .flat();
  });
}

/** A leaf that is drawn with a thickness, or with a straight line for its swing. */
function isDoorSymbol(gap: Gap, tip: Point, { searchLines }: GapContext): boolean {
  const [tipZone, gapZone] = [createPointBand(tip, 70), expandBand(gap, FRAME_WIDTH, 60)];
  const isJoiningLine = (from: Point, to: Point): boolean =>
    isInBand(tipZone, from) && isInBand(gapZone, to);
  return (
    searchLines(tipZone).filter(
      ({ from, to }) => isJoiningLine(from, to) || isJoiningLine(to, from),
    ).length >= 2
  );
}

/** A door without an arc. A wide gap needs a leaf at each jamb. */
export const hasHingedLeaf = (gap: Gap, context: GapContext): boolean =>
  findLeafTips(gap, context).filter((tips) => tips.some((tip) => isDoorSymbol(gap, tip, context)))
    .length >= (getBandLength(gap) > MAX_DOORWAY_WIDTH ? 2 : 1);

/** The number of lines that span `zone`: glazing, a sill, a threshold or a sliding door. */
export function countSpanningLines(zone: Band, { searchLines, searchWalls }: GapContext): number {
  const lines = searchLines(expandBand(zone, -FRAME_WIDTH, 0)).filter(
    (line) =>
      line.axis === zone.axis &&
      !isInWalls(line, searchWalls) &&
      (line.minX >= zone.minX - MAX_SILL_OVERHANG || line.maxX <= zone.maxX + MAX_SILL_OVERHANG),
  );
  return getCoveredLength(lines, zone) < 0.8 * getBandLength(zone)
    ? 0
    : countLinesAlong(zone, lines);
}

/** How many times `lines` cover the length of `zone`. Coincident lines count once. */
export function countLinesAlong(zone: Band, lines: Line[]): number {
  let total = 0;
  for (const collinear of groupBy(lines, (line) => Math.round(line.offset / 5)).values()) {
    total += getCoveredLength(collinear, zone);
  }
  return Math.round(total / getBandLength(zone));
}

/** A panel as wide as `gap` that is drawn beside it, or partly slid out of it. */
export function hasSlidingLeaf(gap: Gap, { searchLines, searchDoors }: GapContext): boolean {
  const width = getBandLength(gap);
  const hingedLeaves = searchDoors(getBandBounds(expandBand(gap, width, 2 * FRAME_WIDTH))).flatMap(
    (door) => door.leafLines,
  );
  // A panel that fills the gap may as well be a shower screen.
  const fillsGap = (line: Line): boolean =>
    boxesMeet(line, expandBand(gap, 0, SLIDING_LEAF.minOffset)) &&
    getCoveredLength([line], gap) >= LEAF_RATIO.min * getBandLength(line);
  const sides = searchLines(expandBand(gap, 0, SLIDING_LEAF.maxOffset)).filter(
    (line) =>
      line.axis === gap.axis &&
      !hingedLeaves.includes(line) &&
      getBandLength(line) >= LEAF_RATIO.min * width &&
      getBandLength(line) <= SLIDING_LEAF.maxRatio * width &&
      getCoveredLength([line], gap) >= SLIDING_LEAF.minOverlap &&
      !fillsGap(line),
  );
  return sides.some((side) =>
    sides.some(
      (other) =>
        other.offset - side.offset >= SLIDING_LEAF.minThickness &&
        other.offset - side.offset <= SLIDING_LEAF.maxThickness &&
        Math.abs(other.minX - side.minX) + Math.abs(other.maxX - side.maxX) < TOUCH_DISTANCE,
    ),
  );
}

/** An arch or a beam is often a single dashed line from jamb to jamb. */
export function hasDashedSpan(gap: Gap, { searchDashes }: GapContext): boolean {
  const getCoverage = (zone: Band): number =>
    getParallelCoverage(expandBand(zone, -TOUCH_DISTANCE, TOUCH_DISTANCE), searchDashes);
  return getCoverage(gap) >= MIN_DASH_COVERAGE && getCoverage(gap.source) < MIN_DASH_COVERAGE;
}

/** A lintel or a high window is above the plan's cut, so both of the wall's faces continue dashed. */
export function hasLintel(gap: Gap, { searchLines, searchDashes }: GapContext): boolean {
  return getBandFaces(gap).every((side) => {
    const face = expandBand(side, -TOUCH_DISTANCE, MAX_FINISH_THICKNESS);
    const dashes = [...searchDashes(face), ...searchLines(face)].filter(
      (line) =>
        line.axis === gap.axis &&
        (line.pen.isDashed || getBandLength(line) < getBandLength(gap) / 2),
    );
    return getCoveredLength(dashes, face) >= MIN_DASH_COVERAGE * getBandLength(face);
  });
}
