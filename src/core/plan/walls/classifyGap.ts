import { boxHolds } from '@/core/geometry/boxes';
import { cross } from '@/core/geometry/vectors';

import type { Point } from '@/types/geometry.types';
import { groupBy, type SpatialSearch } from '../collections';
import {
  createPointBand,
  expandBand,
  getBandBounds,
  getBandLength,
  getBandThickness,
  getCoveredLength,
  isInBand,
  toAxisFrame,
  type Band,
  type BandSearch,
} from './axes';
import type { Door } from './findDoors';
import type { Gap } from './findGaps';
import type { Line } from './mergeLines';
import { isInWalls, MAX_PARTITION_THICKNESS } from './stripNetworks';

/**
 * - `door`: a gap in a wall, with a swing or a leaf.
 * - `window`: a gap between two wall ends, with lines along it.
 * - `doorway`: a bare, door-sized gap between two wall ends.
 * - `glazing`: lines along a gap that ends at a corner. They may be the front of a bath.
 * - `swing`: a door that is not between two walls. It may be a cubicle's.
 * - `archway`: a wider bare gap between two walls that are in line.
 * - `passage`: a bare gap from a wall's end to the side of another wall.
 */
export type OpeningKind =
  'door' | 'window' | 'doorway' | 'glazing' | 'swing' | 'archway' | 'passage';

export interface GapContext {
  searchLines: BandSearch<Line>;
  searchDoors: SpatialSearch<Door>;
  searchWalls: BandSearch<Band>;
}

const FRAME_WIDTH = 140;
export const MAX_DOORWAY_WIDTH = 1300;
const MAX_PASSAGE_WIDTH = 2600;
const MAX_REVEAL_DEPTH = 300;
/** A line that passes an opening's end by more than this is a grid or dimension line. */
const MAX_SILL_OVERHANG = 300;
/** A leaf's length over the opening's width, which includes the frame. */
const LEAF_RATIO = { min: 0.78, max: 1.1 };
const MIN_SWING_COVERAGE = { plain: 0.65, withSidelight: 0.45 };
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

/** The number of lines that span `zone`: glazing, a sill, a threshold or a sliding door. */
function countSpanningLines(zone: Band, { searchLines, searchWalls }: GapContext): number {
  const lines = searchLines(expandBand(zone, -FRAME_WIDTH, 0)).filter(
    (line) =>
      line.axis === zone.axis &&
      !isInWalls(line, searchWalls) &&
      (line.minX >= zone.minX - MAX_SILL_OVERHANG || line.maxX <= zone.maxX + MAX_SILL_OVERHANG),
  );
  const width = getBandLength(zone);
  if (getCoveredLength(lines, zone) < 0.8 * width) return 0;
  let total = 0;
  for (const collinear of groupBy(lines, (line) => Math.round(line.offset / 5)).values()) {
    total += getCoveredLength(collinear, zone);
  }
  return Math.round(total / width);
}

/** Classifies a gap that has no door swing. */
export function classifyGap(gap: Gap, context: GapContext): OpeningKind | null {
  const width = getBandLength(gap);
  const [near, far] = gap.returnCounts;
  const isPier = getBandLength(gap.source) < getBandThickness(gap.source);
  if (isPier && near + far > 0) return null;
  const mayBeDoor =
    near === 0 &&
    width <= (far === 2 ? MAX_DOORWAY_WIDTH : MAX_PASSAGE_WIDTH) &&
    (far === 0 || getBandThickness(gap) <= MAX_PARTITION_THICKNESS);
  const leafTips = mayBeDoor ? findLeafTips(gap, context) : [];
  if (
    leafTips.filter((tips) => tips.some((tip) => isDoorSymbol(gap, tip, context))).length >=
    (width > MAX_DOORWAY_WIDTH ? 2 : 1)
  )
    return 'door';

  const lineCount = countSpanningLines(expandBand(gap, 0, 15), context);
  if (near + far === 0) {
    if (lineCount >= 1) return 'window';
    if (
      width > MAX_DOORWAY_WIDTH &&
      countSpanningLines(expandBand(gap, 0, MAX_REVEAL_DEPTH), context) >= 3
    )
      return 'glazing';
  } else if (lineCount >= 2) return 'glazing';
  if (isPier || near > 0) return null;
  if (!gap.isAligned) return width <= MAX_DOORWAY_WIDTH ? 'passage' : null;
  if (width <= MAX_DOORWAY_WIDTH) return (['doorway', 'archway', 'passage'] as const)[far];
  return width <= MAX_PASSAGE_WIDTH ? (['archway', 'passage', null] as const)[far] : null;
}
