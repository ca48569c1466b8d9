import { hasArea, isPath } from '@/core/drawing/layerKinds';
import { describeMaterial, formatOrderFigures } from '@/core/materials/describeMaterial';
import { getTotalCost, isUsed } from '@/core/materials/getQuantities';
import { formatMoney } from '@/core/materials/money';
import { formatHoleShare } from '@/core/outline/editing/wording';
import { compareSheets, formatChange, isTimeSeries } from '@/core/results/compareSheets';
import { formatSheetSummary, getLayerWarnings } from '@/core/results/formatResults';
import { getWgs84AreaInSteps, getWgs84TotalInSteps } from '@/core/results/shapeFigures';
import { formatLayerScale, formatTakenOutOf, inOneLine } from '@/core/results/wording';
import { chainSteps, scaleProgress } from '@/core/steps';
import { formatMeasuredLength } from '@/core/units/format';
import { formatSlope } from '@/core/units/formatSlope';
import type { Figure, LayerResult, ProjectResults, SheetResults } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';
import type { Notation } from '@/types/units.types';

import { counted, kindOf } from '../wording';
import { addTable, type TableRow } from './addTable';
import { formatAreaFigure, formatLengthFigure } from './figures';
import type { PageFlow } from './PageFlow';

const listed = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function* addLayerTable(flow: PageFlow, results: SheetResults, notation: Notation): Steps {
  const { sheet, rows, hasScale, totals, statistics } = results;
  const wgs84Total = yield* getWgs84TotalInSteps([results]);
  const names = new Map(rows.map(({ layer }) => [layer.id, layer.name]));
  const hasCutouts = rows.some(({ layer, net, gross }) => layer.role === 'cutout' || net < gross);
  const netCaption = hasCutouts ? 'Net area' : 'Area';
  const lengthCaption = rows.every(({ layer }) => layer.closed)
    ? 'Perimeter'
    : 'Perimeter or length';

  function* formatFigures({ layer, net, gross, edgeLength }: LayerResult): Steps<Figure[]> {
    const isArea = hasArea(layer);
    const wgs84 = isArea ? yield* getWgs84AreaInSteps(sheet, layer) : null;
    return [
      (layer.closed || isArea) && hasCutouts && formatAreaFigure('Gross area', gross, notation),
      isArea && formatAreaFigure(netCaption, net, notation),
      isArea && wgs84 !== null && formatAreaFigure('WGS84', wgs84, notation),
      formatLengthFigure(lengthCaption, edgeLength, notation),
    ].filter((figure) => figure !== false);
  }

  function noteOn(row: LayerResult): string {
    const { layer, materials } = row;
    const target = layer.role === 'cutout' && names.get(layer.cutFromId ?? '');
    const takenOutOf = formatTakenOutOf(layer, sheet.layers);
    const formatSide = (metres: number): string => formatMeasuredLength(metres, notation);
    const formatNote = (caption: string, area: number): string | false =>
      hasScale && inOneLine(formatAreaFigure(caption, area, notation));
    return listed(
      kindOf(layer) !== 'Area' && `${kindOf(layer)}${target ? ` of ${target}` : ''}`,
      !layer.visible && 'Hidden, not counted',
      hasScale && isPath(layer) && `${formatSide(row.perimeter)} × ${formatSide(layer.width)}`,
      layer.role === 'cutout' && layer.visible && formatNote('Deducts', row.net),
      takenOutOf && `Taken out of ${takenOutOf}`,
      hasArea(layer) &&
        layer.slope !== undefined &&
        formatNote(`Surface area (${formatSlope(layer.slope, notation.decimalMark)})`, row.surface),
      layer.detection?.isCutByBorder && 'Cut by the border',
      formatHoleShare(sheet, layer, notation.decimalMark),
      ...materials.map(({ name }) => name),
      formatLayerScale(sheet, layer, notation.decimalMark),
      ...getLayerWarnings(row),
    );
  }

  function* createRow(row: LayerResult, index: number): Steps<TableRow> {
    return {
      key: { number: index + 1, color: row.layer.color },
      name: row.layer.name,
      note: noteOn(row),
      figures: hasScale ? yield* formatFigures(row) : [],
    };
  }

  const tableRows = yield* scaleProgress(0, 0.4, chainSteps(rows, createRow));
  if (hasScale && statistics.count > 1) {
    const figures = [
      hasCutouts && formatAreaFigure('Gross area', totals.gross, notation),
      formatAreaFigure(netCaption, totals.net, notation),
      wgs84Total !== null && formatAreaFigure('WGS84', wgs84Total, notation),
      formatLengthFigure(lengthCaption, totals.perimeter, notation),
    ].filter((figure) => figure !== false);
    tableRows.push({ name: 'Total', note: counted(statistics.count, 'area'), figures, bold: true });
  }
  const captions = ['Gross area', netCaption, 'WGS84', lengthCaption];
  yield* scaleProgress(0.4, 1, addTable(flow, 'Layers', captions, tableRows));
}

/** Lists each sheet's subtotal and, for a series of dated sheets, its change from the previous one. */
export function* addSheetTable(flow: PageFlow, results: ProjectResults, notation: Notation): Steps {
  const series = compareSheets(results.sheets);
  const changes = new Map(
    isTimeSeries(series)
      ? series.map(({ sheet, changeFromPrevious }) => [sheet, changeFromPrevious])
      : [],
  );
  const formatFigures = ({ hasScale, totals }: SheetResults | ProjectResults): Figure[] =>
    hasScale
      ? [
          formatAreaFigure('Area', totals.net, notation),
          formatLengthFigure('Perimeter', totals.perimeter, notation),
        ]
      : [];

  const rows = results.sheets.map((sheetResults): TableRow => {
    const figures = formatFigures(sheetResults);
    const change = changes.get(sheetResults.sheet) ?? null;
    if (change !== null) {
      figures.push({ caption: 'Change', values: [formatChange(change, notation.decimalMark)] });
    }
    return { name: sheetResults.sheet.name, note: formatSheetSummary(sheetResults), figures };
  });
  const note = counted(results.statistics.count, 'area');
  rows.push({ name: 'Total', note, figures: formatFigures(results), bold: true });
  yield* addTable(flow, 'Sheets', ['Area', 'Change', 'Perimeter'], rows);
}

export function* addGroupTable(
  flow: PageFlow,
  { groups }: ProjectResults,
  notation: Notation,
): Steps {
  const rows = groups
    .filter(({ layerCount }) => layerCount > 0)
    .map(({ group, layerCount, net }) => ({
      name: group.name,
      note: counted(layerCount, 'area'),
      figures: [formatAreaFigure('Area', net, notation)],
    }));
  yield* addTable(flow, 'Groups', ['Area'], rows);
}

export function* addMaterialTable(
  flow: PageFlow,
  { materials, currency }: ProjectResults,
  { decimalMark }: Notation,
): Steps {
  const format = { currency, decimalMark };
  const rows = materials.filter(isUsed).map((quantity): TableRow => ({
    name: quantity.material.name,
    note: listed(quantity.layerSummary, describeMaterial(quantity.material, format)),
    figures: formatOrderFigures(quantity, format),
  }));
  const totalCost = getTotalCost(materials, currency);
  if (totalCost !== null && rows.length > 1) {
    const figures = [{ caption: 'Cost', values: [formatMoney(totalCost, format)] }];
    rows.push({ name: 'Total cost', note: '', figures, bold: true });
  }
  yield* addTable(flow, 'Materials', ['Quantity', 'Volume', 'Packs', 'Cost'], rows);
}
