import { hasArea, isPath } from '@/core/drawing/layerKinds';
import { counted } from '@/core/exchange/wording';
import { isSignificantOverlap } from '@/core/measure/findOverlaps';
import { findSteadyAreaRatio } from '@/core/outline/editing/printedAreas';
import { formatSheetDate } from '@/core/sheets/sheetDate';
import { formatNumber } from '@/core/units/format';
import type { Layer, Sheet } from '@/types/drawing.types';
import type {
  Figure,
  LayerResult,
  ProjectResults,
  ShapeFigures,
  SheetResults,
  Statistics,
  Totals,
} from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import {
  areaFigure,
  CROSSING_WARNING,
  formatAreaDetails,
  formatDeduction,
  formatLayerArea,
  formatLayerLength,
  formatTakenOutOf,
  lengthFigure,
  MIXED_SCALE_WARNING,
  OVERLAP_WARNING,
} from './wording';

/** Returns the figures that accompany the net total. */
export const formatTotalDetails = (
  { net, gross, surface, perimeter, covers }: Totals,
  wgs84: number | null,
  notation: Notation,
): Figure[] =>
  [
    surface > net && areaFigure('Surface area', surface, notation),
    wgs84 !== null && areaFigure('WGS84 area', wgs84, notation),
    ...formatDeduction({ net, gross }, 'Gross area', notation),
    covers !== null && areaFigure('Covers', covers, notation),
    lengthFigure('Perimeter', perimeter, notation),
  ].filter((figure) => figure !== false);

export const formatStatistics = (
  { sample: { length: count }, mean, standardDeviation }: Statistics,
  notation: Notation,
): Figure[] =>
  [
    { caption: 'Count', values: [formatNumber(count, notation.decimalMark, String(count).length)] },
    mean !== null && areaFigure('Mean', mean, notation),
    standardDeviation !== null && areaFigure('Standard deviation', standardDeviation, notation),
  ].filter((figure) => figure !== false);

export function formatLayerResult(
  result: LayerResult,
  { wgs84, circularity, greatestWidth }: ShapeFigures,
  notation: Notation,
): Figure[] {
  const { layer } = result;
  return [
    (layer.closed || isPath(layer)) && formatLayerArea(layer, result, notation),
    wgs84 !== null && areaFigure('WGS84 area', wgs84, notation),
    ...formatAreaDetails(layer, result, 'Gross area', notation),
    formatLayerLength(layer, result, notation),
    greatestWidth !== null && lengthFigure('Greatest width', greatestWidth, notation),
    circularity !== null && {
      caption: 'Circularity',
      values: [formatNumber(circularity, notation.decimalMark)],
    },
  ].filter((figure) => figure !== false);
}

export const getLayerWarnings = ({ crossesItself, spansScales }: LayerResult): string[] =>
  [crossesItself && CROSSING_WARNING, spansScales && MIXED_SCALE_WARNING].filter(
    (warning) => warning !== false,
  );

/** Such as "14 Mar 2027 · 3 areas". */
export function formatSheetSummary({ sheet, hasScale, statistics }: SheetResults): string {
  const content = hasScale ? counted(statistics.count, 'area') : 'No scale, so not counted';
  return sheet.date ? `${formatSheetDate(sheet.date)} · ${content}` : content;
}

const MAX_NAMED_SHEETS = 5;

function formatSheetNames(sheets: readonly Sheet[]): string {
  const names = sheets.slice(0, MAX_NAMED_SHEETS).map(({ name }) => name);
  const others = sheets.length > names.length ? ` and ${sheets.length - names.length} more` : '';
  return `${names.join(', ')}${others}`;
}

/** Returns each reason why the project's total may be wrong or incomplete. */
export function getTotalWarnings({ sheets, unscaledSheets, totals }: ProjectResults): string[] {
  const suspectRows = sheets.flatMap(({ rows }) =>
    rows.filter((row) => row.layer.visible && (row.crossesItself || row.spansScales)),
  );
  const warnings = [...new Set(suspectRows.flatMap(getLayerWarnings))];
  if (isSignificantOverlap(totals.overlap, totals.net)) {
    warnings.push(OVERLAP_WARNING);
  }
  const misscaledSheets = sheets.flatMap(({ sheet }) => (findSteadyAreaRatio(sheet) ? sheet : []));
  if (misscaledSheets.length > 0) {
    const names = sheets.length > 1 ? ` of ${formatSheetNames(misscaledSheets)}` : '';
    warnings.unshift(`Rooms differ from their printed areas; check the scale${names}`);
  }
  return unscaledSheets.length > 0
    ? [`No scale, so not in the total: ${formatSheetNames(unscaledSheets)}`, ...warnings]
    : warnings;
}

/** Returns why the layer is excluded from the totals or, if it is included, its materials' names. */
export function getLayerSubtitle(
  { layer, materials }: LayerResult,
  layers: readonly Layer[],
): string | null {
  if (!layer.visible) return 'Hidden, so not counted';
  if (hasArea(layer)) {
    const takenOutOf = formatTakenOutOf(layer, layers);
    const notes = [
      isPath(layer) && 'Path',
      takenOutOf && `Taken out of ${takenOutOf}`,
      materials.map(({ name }) => name).join(', '),
    ];
    return notes.filter(Boolean).join(' · ') || null;
  }
  if (layer.role === 'ruler') return ['Ruler', ...materials.map(({ name }) => name)].join(' · ');
  if (!layer.closed) return 'Not closed, so not counted';
  if (layer.cutFromId === null) return 'Cut out of every layer';
  return `Cut out of ${layers.find(({ id }) => id === layer.cutFromId)?.name ?? 'no layer'}`;
}
