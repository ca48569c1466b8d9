import { describeMaterial, quantityFigures } from '@/core/materials/describeMaterial';
import { formatCost } from '@/core/materials/quantityUnits';
import { sumOf } from '@/core/results/statisticsOf';
import { areaFigure, CROSSING_WARNING, lengthFigure } from '@/core/results/wording';
import type { Figure, LayerResult, Results } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import { counted, kindOf } from '../wording';
import { addTable, type TableRow } from './addTable';
import type { PageFlow } from './PageFlow';

const listed = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function addLayerTable(
  flow: PageFlow,
  { rows, hasScale, totals, statistics }: Results,
  notation: Notation,
): void {
  const names = new Map(rows.map(({ layer }) => [layer.id, layer.name]));
  const hasCutouts = rows.some(({ layer }) => layer.role === 'cutout');
  const netCaption = hasCutouts ? 'Net area' : 'Area';
  const lengthCaption = rows.every(({ layer }) => layer.closed)
    ? 'Perimeter'
    : 'Perimeter or length';

  function figuresOf({ layer, net, gross, wgs84, perimeter }: LayerResult): Figure[] {
    const isArea = layer.closed && layer.role === 'area';
    return [
      layer.closed && hasCutouts && areaFigure('Gross area', gross, notation),
      isArea && areaFigure(netCaption, net, notation),
      isArea && wgs84 !== null && areaFigure('WGS84', wgs84, notation),
      lengthFigure(lengthCaption, perimeter, notation),
    ].filter((figure) => figure !== false);
  }

  function noteOn({ layer, materials, crossesItself }: LayerResult): string {
    const target = layer.role === 'cutout' && names.get(layer.cutFromId ?? '');
    return listed(
      kindOf(layer) !== 'Area' && `${kindOf(layer)}${target ? ` of ${target}` : ''}`,
      !layer.visible && 'Hidden, not counted',
      ...materials.map(({ name }) => name),
      crossesItself && CROSSING_WARNING,
    );
  }

  const tableRows = rows.map((row, index): TableRow => ({
    key: { number: index + 1, color: row.layer.color },
    name: row.layer.name,
    note: noteOn(row),
    figures: hasScale ? figuresOf(row) : [],
  }));
  if (hasScale && statistics.count > 1) {
    const figures = [
      hasCutouts && areaFigure('Gross area', totals.gross, notation),
      areaFigure(netCaption, totals.net, notation),
      totals.wgs84 !== null && areaFigure('WGS84', totals.wgs84, notation),
      lengthFigure(lengthCaption, totals.perimeter, notation),
    ].filter((figure) => figure !== false);
    tableRows.push({ name: 'Total', note: counted(statistics.count, 'area'), figures, bold: true });
  }
  addTable(flow, 'Layers', ['Gross area', netCaption, 'WGS84', lengthCaption], tableRows);
}

export function addMaterialTable(flow: PageFlow, { materials }: Results, notation: Notation): void {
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
