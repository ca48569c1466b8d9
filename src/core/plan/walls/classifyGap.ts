import { expandBand, getBandFaces, getBandLength, getBandThickness } from './axes';
import type { Gap } from './findGaps';
import {
  countSpanningLines,
  hasDashedSpan,
  hasHingedLeaf,
  hasLintel,
  hasSlidingLeaf,
  MAX_DOORWAY_WIDTH,
  type GapContext,
} from './gapSymbols';
import { hasBypassPanels, hasFoldingPanels } from './panelDoors';
import { MAX_PARTITION_THICKNESS, MAX_WINDOW_WIDTH } from './stripNetworks';

/**
 * - `door`: a gap in a wall, with a swing, a leaf, or folding or bypass panels.
 * - `window`: a gap in a wall, or its reveal, with lines along it.
 * - `doorway`: a bare gap between two wall ends, or one under a dashed lintel.
 * - `glazing`: lines along a gap that ends at a corner. They may be the front of a bath.
 * - `swing`: a door that is not between two walls. It may be a cubicle's.
 * - `archway`: a bare gap from a wall's end to a corner that is in line with it, or one dashed line.
 * - `passage`: a bare gap from a wall's end to the side of another wall.
 */
export type OpeningKind =
  'door' | 'window' | 'doorway' | 'glazing' | 'swing' | 'archway' | 'passage';

export const MAX_PASSAGE_WIDTH = 2600;
const MAX_REVEAL_DEPTH = 300;
const FACE_TOLERANCE = 15;
const MIN_WINDOW_LINE_COUNT = 3;

const isFromPier = ({ source }: Gap): boolean => getBandLength(source) < getBandThickness(source);

const countLinedFaces = (gap: Gap, context: GapContext): number =>
  getBandFaces(gap).filter(
    (face) => countSpanningLines(expandBand(face, 0, FACE_TOLERANCE), context) > 0,
  ).length;

const isBesideWindow = (gap: Gap, context: GapContext): boolean =>
  countSpanningLines(expandBand(gap, 0, MAX_REVEAL_DEPTH), context) >= MIN_WINDOW_LINE_COUNT;

const isPanelDoor = (gap: Gap, { searchLines }: GapContext): boolean =>
  !gap.isRecess &&
  getBandLength(gap) <= MAX_WINDOW_WIDTH &&
  (hasFoldingPanels(gap, searchLines) || hasBypassPanels(gap, searchLines));

const isArch = (gap: Gap, context: GapContext): boolean =>
  getBandLength(gap) <= MAX_DOORWAY_WIDTH && hasDashedSpan(gap, context);

function classifyByDoor(gap: Gap, context: GapContext): OpeningKind | null {
  const [near, far] = gap.returnCounts;
  const mayBeDoor =
    near === 0 &&
    getBandLength(gap) <= (far === 2 ? MAX_DOORWAY_WIDTH : MAX_PASSAGE_WIDTH) &&
    (far === 0 || getBandThickness(gap) <= MAX_PARTITION_THICKNESS);
  const isAtCorner =
    Math.max(near, far) === 1 &&
    getBandLength(gap) <= MAX_DOORWAY_WIDTH &&
    getBandThickness(gap) <= MAX_PARTITION_THICKNESS;
  if ((mayBeDoor || isAtCorner) && hasHingedLeaf(gap, context)) return 'door';
  if (!mayBeDoor) return null;
  if (hasSlidingLeaf(gap, context)) return 'door';
  // Between two columns, dashes are a beam.
  const isFromColumn = isFromPier(gap) && getBandThickness(gap) > MAX_PARTITION_THICKNESS;
  return !isFromColumn && hasLintel(gap, context) ? 'doorway' : null;
}

function classifyByLines(gap: Gap, context: GapContext): OpeningKind | null {
  const [near, far] = gap.returnCounts;
  const lineCount = countSpanningLines(expandBand(gap, 0, FACE_TOLERANCE), context);
  if (near + far === 0) {
    if (lineCount >= 1) return 'window';
    if (getBandLength(gap) <= MAX_DOORWAY_WIDTH || !isBesideWindow(gap, context)) return null;
    return gap.isAligned && !isFromPier(gap) ? 'window' : 'glazing';
  }
  if (lineCount < (gap.isAligned && far < 2 ? 1 : 2)) return null;
  const fillsWall =
    (gap.isAligned && lineCount >= 2 && getBandThickness(gap) > MAX_PARTITION_THICKNESS) ||
    countLinedFaces(gap, context) === 2;
  return (far < 2 || gap.isAligned || lineCount >= MIN_WINDOW_LINE_COUNT) && fillsWall
    ? 'window'
    : 'glazing';
}

function classifyByShape(gap: Gap): OpeningKind | null {
  const [near, far] = gap.returnCounts;
  const isDoorSized = getBandLength(gap) <= MAX_DOORWAY_WIDTH;
  const isBetweenNibs =
    gap.isAligned && isDoorSized && getBandThickness(gap) <= MAX_PARTITION_THICKNESS;
  if (near > 0 || getBandLength(gap) > MAX_PASSAGE_WIDTH || (isFromPier(gap) && !isBetweenNibs))
    return null;
  if (!gap.isAligned) return isDoorSized ? 'passage' : null;
  return isDoorSized
    ? (['doorway', 'archway', 'passage'] as const)[far]
    : (['doorway', 'passage', null] as const)[far];
}

/** Classifies a gap that has no door swing. */
export function classifyGap(gap: Gap, context: GapContext): OpeningKind | null {
  if (isPanelDoor(gap, context)) return 'door';
  if (isFromPier(gap) && Math.max(...gap.returnCounts) > 0) return null;
  // The floor runs between two columns, up to the wall or the glazing behind them.
  if (
    isFromPier(gap) &&
    getBandLength(gap) > MAX_PASSAGE_WIDTH &&
    countLinedFaces(gap, context) < 2
  )
    return null;
  // The wall below a window is drawn as a sill line. A window that reaches the floor has none.
  if (gap.isRecess) {
    const hasSill = !isFromPier(gap) && countLinedFaces(gap, context) > 0;
    return hasSill && getBandThickness(gap) <= MAX_REVEAL_DEPTH ? 'window' : null;
  }
  return (
    classifyByDoor(gap, context) ??
    classifyByLines(gap, context) ??
    classifyByShape(gap) ??
    (isArch(gap, context) ? 'archway' : null)
  );
}
