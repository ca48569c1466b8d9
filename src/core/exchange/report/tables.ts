import { describeMaterial, quantityFigures } from '@/core/materials/describeMaterial';
import { formatCost } from '@/core/materials/quantityUnits';
import { compareSheets, formatChange, isTimeSeries } from '@/core/results/compareSheets';
import { formatSheetSummary, getLayerWarnings } from '@/core/results/formatResults';
import { getWgs84Area, getWgs84Total } from '@/core/results/shapeFigures';
import { sumOf } from '@/core/results/statisticsOf';
import { areaFigure, formatLayerScale, lengthFigure } from '@/core/results/wording';
import type { Figure, LayerResult, ProjectResults, SheetResults } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import { counted, kindOf } from '../wording';
import { addTable, type TableRow } from './addTable';
import type { PageFlow } from './PageFlow';

const listed = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function addLayerTable(flow: PageFlow, results: SheetResults, notation: Notation): void {
  const { sheet, rows, hasScale, totals, statistics } = results;
  const names = new Map(rows.map(({ layer }) => [layer.id, layer.name]));
  const hasCutouts = rows.some(({ layer }) => layer.role === 'cutout');
  const netCaption = hasCutouts ? 'Net area' : 'Area';
  const lengthCaption = rows.every(({ layer }) => layer.closed)
    ? 'Perimeter'
    : 'Perimeter or length';

  function figuresOf({ layer, net, gross, perimeter }: LayerResult): Figure[] {
    const wgs84 = getWgs84Area(sheet, layer);
    const isArea = layer.closed && layer.role === 'area';
    return [
      layer.closed && hasCutouts && areaFigure('Gross area', gross, notation),
      isArea && areaFigure(netCaption, net, notation),
      isArea && wgs84 !== null && areaFigure('WGS84', wgs84, notation),
      lengthFigure(lengthCaption, perimeter, notation),
    ].filter((figure) => figure !== false);
  }

  function noteOn(row: LayerResult): string {
    const { layer, materials } = row;
    const target = layer.role === 'cutout' && names.get(layer.cutFromId ?? '');
    return listed(
      kindOf(layer) !== 'Area' && `${kindOf(layer)}${target ? ` of ${target}` : ''}`,
      !layer.visible && 'Hidden, not counted',
      ...materials.map(({ name }) => name),
      formatLayerScale(sheet, layer, notation.decimalMark),
      ...getLayerWarnings(row),
    );
  }

  const tableRows = rows.map((row, index): TableRow => ({
    key: { number: index + 1, color: row.layer.color },
    name: row.layer.name,
    note: noteOn(row),
    figures: hasScale ? figuresOf(row) : [],
  }));
  if (hasScale && statistics.count > 1) {
    const wgs84 = getWgs84Total([results]);
    const figures = [
      hasCutouts && areaFigure('Gross area', totals.gross, notation),
      areaFigure(netCaption, totals.net, notation),
      wgs84 !== null && areaFigure('WGS84', wgs84, notation),
      lengthFigure(lengthCaption, totals.perimeter, notation),
    ].filter((figure) => figure !== false);
    tableRows.push({ name: 'Total', note: counted(statistics.count, 'area'), figures, bold: true });
  }
  addTable(flow, 'Layers', ['Gross area', netCaption, 'WGS84', lengthCaption], tableRows);
}

/** Lists each sheet's subtotal and, for a series of dated sheets, its change from the previous one. */
export function addSheetTable(flow: PageFlow, results: ProjectResults, notation: Notation): void {
  const series = compareSheets(results.sheets);
  const changes = new Map(
    isTimeSeries(series)
      ? series.map(({ sheet, changeFromPrevious }) => [sheet, changeFromPrevious])
      : [],
  );
  const formatFigures = ({ hasScale, totals }: SheetResults | ProjectResults): Figure[] =>
    hasScale
      ? [
          areaFigure('Area', totals.net, notation),
          lengthFigure('Perimeter', totals.perimeter, notation),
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
  addTable(flow, 'Sheets', ['Area', 'Change', 'Perimeter'], rows);
}

export function addGroupTable(
  flow: PageFlow,
  { groups }: ProjectResults,
  notation: Notation,
): void {
  const rows = groups
    .filter(({ layerCount }) => layerCount > 0)
    .map(({ group, layerCount, net }) => ({
      name: group.name,
      note: counted(layerCount, 'area'),
      figures: [areaFigure('Area', net, notation)],
    }));
  addTable(flow, 'Groups', ['Area'], rows);
}

export function addMaterialTable(
  flow: PageFlow,
  { materials }: ProjectResults,
  notation: Notation,
): void {
  const { decimalMark } = notation;
  const used = materials.filter(({ layerCount }) => layerCount > 0);
  const hasWaste = used.some(({ material }) => material.wastePercent > 0);
  const areaCaption = hasWaste ? 'Area with waste' : 'Area';

  const rows = used.map((quantity): TableRow => {
    const { material, layerCount } = quantity;
    const [area, ...others] = quantityFigures(quantity, notation);
    return {
      name: material.name,
      note: listed(counted(layerCount, 'layer'), describeMaterial(material, decimalMark)),
      figures: [{ ...area, caption: areaCaption }, ...others],
    };
  });
  if (used.filter(({ cost }) => cost !== null).length > 1) {
    const total = sumOf(used, ({ cost }) => cost ?? 0);
    const figures = [{ caption: 'Cost', values: [formatCost(total, decimalMark)] }];
    rows.push({ name: 'Total cost', note: '', figures, bold: true });
  }
  addTable(flow, 'Materials', [areaCaption, 'Volume', 'Packs', 'Cost'], rows);
}
