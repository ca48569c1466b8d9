// Doors of several panels, as on closets and balconies.
import { boxAround, boxHolds } from '@/core/geometry/boxes';
import { cross, distanceBetween } from '@/core/geometry/vectors';
import { sumOf } from '@/core/results/statisticsOf';
import type { Point } from '@/types/geometry.types';

import {
  expandBand,
  getBandLength,
  getCoveredLength,
  getParallelCoverage,
  toAxisFrame,
  type Band,
  type BandSearch,
} from './axes';
import { FRAME_WIDTH } from './gapSymbols';
import type { Line } from './mergeLines';
import { TOUCH_DISTANCE } from './stripNetworks';

/** In the frame of the gap. */
interface FoldedPanel {
  foot: Point;
  apex: Point;
  length: number;
}

const FOLDING = {
  minLength: 180,
  maxLength: 900,
  maxLengthRatio: 1.2,
  minSine: 0.2,
  maxSine: 0.99,
  hingeDistance: 80,
  minCoverage: 0.6,
};
/** A panel's length over the opening's width. */
const BYPASS = {
  minRatio: 0.4,
  maxRatio: 0.68,
  minStagger: 15,
  maxOffset: 40,
  maxMullionWidth: 60,
};

const isContinued = (line: Line, searchLines: BandSearch<Line>): boolean =>
  getParallelCoverage(expandBand(line, getBandLength(line), TOUCH_DISTANCE), searchLines) > 0.5;

function findFoldedPanels(gap: Band, searchLines: BandSearch<Line>): FoldedPanel[] {
  const track = expandBand(gap, FOLDING.hingeDistance, FRAME_WIDTH);
  const middle = (gap.minY + gap.maxY) / 2;
  return searchLines(track).flatMap((line) => {
    const length = getBandLength(line);
    const sine = Math.abs(cross(line.axis, gap.axis));
    if (length < FOLDING.minLength || length > FOLDING.maxLength) return [];
    if (sine < FOLDING.minSine || sine > FOLDING.maxSine) return [];
    // The diagonals on a shower or a cupboard are often broken at its centre.
    if (isContinued(line, searchLines)) return [];
    const [foot, apex] = [line.from, line.to]
      .map((end) => toAxisFrame(gap.axis, end))
      .sort((a, b) => Math.abs(a.y - middle) - Math.abs(b.y - middle));
    return boxHolds(track, foot) ? { foot, apex, length } : [];
  });
}

const areHinged = (a: FoldedPanel, b: FoldedPanel): boolean =>
  distanceBetween(a.apex, b.apex) <= FOLDING.hingeDistance &&
  a.foot.x < a.apex.x !== b.foot.x < b.apex.x &&
  Math.max(a.length / b.length, b.length / a.length) <= FOLDING.maxLengthRatio;

/** A bifold or accordion door: pairs of equal panels in a V, which start at a jamb and would fill `gap`. */
export function hasFoldingPanels(gap: Band, searchLines: BandSearch<Line>): boolean {
  const panels = findFoldedPanels(gap, searchLines);
  const hinged = panels.filter((panel) => panels.some((other) => areHinged(panel, other)));
  const first = hinged.find(
    ({ foot }) => Math.min(foot.x - gap.minX, gap.maxX - foot.x) <= FRAME_WIDTH,
  );
  if (!first) return false;
  const foldedWidth = getCoveredLength(
    hinged.map(({ foot, apex }) => boxAround([foot, apex])),
    gap,
  );
  const closedWidth = (foldedWidth * first.length) / Math.abs(first.apex.x - first.foot.x);
  return closedWidth >= FOLDING.minCoverage * getBandLength(gap);
}

/** A bypass door: a panel from each jamb to about the middle of `gap`, on tracks side by side. */
export function hasBypassPanels(gap: Band, searchLines: BandSearch<Line>): boolean {
  const sides = searchLines(expandBand(gap, 0, BYPASS.maxOffset)).filter(
    (line) =>
      line.axis === gap.axis &&
      getBandLength(line) >= BYPASS.minRatio * getBandLength(gap) &&
      getBandLength(line) <= BYPASS.maxRatio * getBandLength(gap),
  );
  const [firsts, seconds] = (['minX', 'maxX'] as const).map((end) =>
    sides.filter((line) => Math.abs(line[end] - gap[end]) <= FRAME_WIDTH),
  );
  const getTrackOffset = (lines: Line[]): number =>
    sumOf(lines, ({ offset }) => offset) / lines.length;
  const areTwins = (first: Line, second: Line): boolean =>
    first.pen === second.pen &&
    second.minX - first.maxX <= BYPASS.maxMullionWidth &&
    Math.abs(getBandLength(first) - getBandLength(second)) <= FRAME_WIDTH;
  return (
    firsts.some((first) => seconds.some((second) => areTwins(first, second))) &&
    Math.abs(getTrackOffset(firsts) - getTrackOffset(seconds)) >= BYPASS.minStagger
  );
}
