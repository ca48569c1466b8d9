import { CLOSE_SHAPE_FIRST, focusedLayer } from '@/core/drawing/editState';
import { measureLayer } from '@/core/measure/measureSheet';
import { formatArea, formatNumber } from '@/core/units/format';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { EditState } from '@/types/editing.types';
import type {
  EditableOutline,
  OutlineMode,
  OutlineNotice,
  OutlinerState,
  Review,
} from '@/types/outliner.types';
import type { DecimalMark, Notation } from '@/types/units.types';

import { isHoleOf } from './layerOutlines';
import { findSteadyAreaRatio } from './printedAreas';

export const CUT_BY_BORDER = 'Cut by the border, so left out of statistics';

const NOTICES: Record<OutlineNotice['kind'], { problem: string; advice?: string }> = {
  leak: { problem: 'The region leaks.', advice: 'Draw it by hand, or tap elsewhere.' },
  tiny: { problem: 'That spot is too small to outline.', advice: 'Tap a larger one.' },
  border: { problem: "The region leaks over the picture's border." },
  outside: { problem: 'Tap inside the picture.' },
  unchanged: { problem: 'The region leaks or vanishes that way, so the outline stays as it was.' },
  notRedrawn: {
    problem: 'This outline stays as it is.',
    advice: 'The setting is for your next tap.',
  },
  reviewElsewhere: { problem: 'Keep or discard the outlines of the other sheet first.' },
  unreadable: { problem: "Couldn't read the picture.", advice: 'Tap to try again.' },
  unfinished: { problem: `${CLOSE_SHAPE_FIRST}.` },
  covered: { problem: 'That is already outlined.' },
  notAdjacent: { problem: 'Tap a piece that lies next to the outline.' },
  noPiece: { problem: 'No edge sets a piece apart there.', advice: 'Use Divide, then Drop.' },
  notCrossed: { problem: 'Keep your finger down and draw across an outline.' },
  noOutline: { problem: 'Tap inside an outline.' },
};

const MODE_HINTS: Record<Exclude<OutlineMode, 'outline'>, string> = {
  add: 'Tap a piece beside an outline',
  remove: 'Tap the piece to remove',
  divide: 'Draw a line across an outline',
  drop: 'Tap an outline to drop it',
};

/** Names a sensitivity only if the same tap was tried with it and gave an outline. */
export function formatNotice(notice: OutlineNotice, sensitivity: number): string {
  const { problem, advice } = NOTICES[notice.kind];
  const { workingSensitivity } = notice;
  if (workingSensitivity === undefined) return advice ? `${problem} ${advice}` : problem;
  const verb = workingSensitivity > sensitivity ? 'Raise' : 'Lower';
  return `${problem} ${verb} the sensitivity to ${workingSensitivity}.`;
}

/** Null where the tool's own hint applies. */
export function getOutlineHint({ mode, review }: OutlinerState, sheetId: string): string | null {
  if (mode !== 'outline') return MODE_HINTS[mode];
  if (!review) return null;
  return review.isAllSheets || review.sheetId === sheetId
    ? 'Tap to drop one or add a missed one'
    : 'Another sheet has outlines to keep';
}

/** Such as "38 found · 3 cut by the border". */
export function formatCandidateCount(
  review: Review,
  candidates: EditableOutline[],
  activeSheetId: string,
): string {
  const sheetCount = Object.keys(review.found).length;
  const sheets = sheetCount > 1 ? `${sheetCount} sheets` : 'another sheet';
  const sure = candidates.filter(({ isUnsure }) => !isUnsure);
  const unsureCount = candidates.length - sure.length;
  const borderCount = sure.filter(({ isCutByBorder }) => isCutByBorder).length;
  const found = `${sure.length} ${review.search.kind === 'similar' ? 'more found' : 'found'}`;
  return [
    sheetCount === 1 && review.sheetId === activeSheetId ? found : `${found} on ${sheets}`,
    borderCount > 0 && `${borderCount} cut by the border`,
    unsureCount > 0 && `${unsureCount} unsure, tap to include`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Such as "3 holes, 4.2% of the area". Null for a layer without outlined holes. */
export function formatHoleShare(sheet: Sheet, layer: Layer, mark: DecimalMark): string | null {
  if (!layer.detection) return null;
  const count = sheet.layers.filter((each) => each.visible && isHoleOf(each, layer.id)).length;
  if (count === 0) return null;
  const { net, gross } = measureLayer(sheet, layer);
  const percent = formatNumber(100 * (1 - net / gross), mark, 3);
  return `${count} ${count === 1 ? 'hole' : 'holes'}, ${percent}% of the area`;
}

function formatPrintedArea(sheet: Sheet, layer: Layer, notation: Notation): string | null {
  const printedArea = layer.detection?.printedArea;
  if (!printedArea) return null;
  const [printed, measured] = [printedArea, measureLayer(sheet, layer).net].map((area) =>
    formatArea(area, notation.leadingUnit, notation.decimalMark),
  );
  const hasScale = sheet.source === 'image' && sheet.scale !== null;
  return hasScale ? `Printed ${printed} · measured ${measured}` : `Printed ${printed}`;
}

/** The selected layer's detection details, one line each. */
export function formatOutlineNotes(editState: EditState, notation: Notation): string[] {
  const layer = focusedLayer(editState);
  return [
    formatPrintedArea(editState.sheet, layer, notation),
    formatHoleShare(editState.sheet, layer, notation.decimalMark),
    layer.detection?.isCutByBorder ? CUT_BY_BORDER : null,
  ].filter((note) => note !== null);
}

export function formatScaleWarning(sheet: Sheet, mark: DecimalMark): string | null {
  const ratio = findSteadyAreaRatio(sheet);
  if (ratio === null) return null;
  return `Rooms measure ${formatNumber(ratio, mark, 3)} times their printed areas`;
}
