import { sumOf } from '@/core/results/statisticsOf';
import type { Project, Sheet } from '@/types/drawing.types';
import type { LayerResult, MaterialQuantity, SheetResults } from '@/types/figures.types';
import type { Material } from '@/types/materials.types';

import { formatLayerNames, formatLayersBySheet } from './formatLayerNames';
import { getBasis, getWallHeight } from './materialBasis';
import { getGrossLength, measureLength } from './measureLength';
import { roundMoney } from './money';
import { QUANTITY_UNITS, roundUpCount } from './quantityUnits';
import { getAmountPerSquareMetre } from './rateUnits';

type LayerQuantity = Pick<MaterialQuantity, 'area' | 'length' | 'omittedLength' | 'netAmount'>;

function measureLayer(sheet: Sheet, row: LayerResult, material: Material): LayerQuantity {
  const { measure, depth, unit } = material;
  const length = getBasis(material) === 'length' ? measureLength(sheet, row, material.id) : null;
  const area = length ? length.net * (getWallHeight(material) ?? 0) : row.surface;

  function getAmount(): number {
    switch (measure?.kind) {
      case undefined:
        return QUANTITY_UNITS[unit].dimension === 'volume' ? area * (depth ?? 0) : area;
      case 'length':
        return length?.net ?? 0;
      case 'wall':
        return area;
      case 'spacing':
        return length
          ? sumOf(length.runs, (run) => roundUpCount(run / measure.spacing)) + length.openRunCount
          : roundUpCount(area / measure.spacing ** 2);
      case 'rate':
        return area * getAmountPerSquareMetre(measure.rate, measure.rateUnit) * measure.coats;
      case 'count':
        return measure.count;
    }
  }

  return {
    area,
    length: length?.net ?? 0,
    omittedLength: length ? getGrossLength(row) - length.net : 0,
    netAmount: getAmount(),
  };
}

/** Sums the layers of all sheets first, so that packs and the cost are rounded once. */
function getQuantity(
  material: Material,
  sheets: readonly SheetResults[],
  project: Project,
): MaterialQuantity {
  const { wastePercent, unit, packSize, price } = material;
  const parts = sheets.flatMap(({ sheet, rows }) =>
    rows
      .filter(({ layer, materials }) => layer.visible && materials.includes(material))
      .map((row) => ({ sheet, layer: row.layer, ...measureLayer(sheet, row, material) })),
  );
  const netAmount = sumOf(parts, (part) => part.netAmount);
  const amountWithWaste = netAmount * (1 + wastePercent / 100);
  const amount = unit === 'each' ? roundUpCount(amountWithWaste) : amountWithWaste;
  const packs = packSize === null ? null : roundUpCount(amount / packSize);
  const pricedQuantity = packs ?? amount / QUANTITY_UNITS[unit].size;
  return {
    material,
    layers: parts.map(({ layer }) => layer),
    layerNames: parts.map(({ sheet, layer }) =>
      project.sheets.length > 1 ? `${layer.name} (${sheet.name})` : layer.name,
    ),
    layerSummary:
      project.sheets.length > 1
        ? formatLayersBySheet(parts)
        : formatLayerNames(parts.map(({ layer }) => layer.name)),
    area: sumOf(parts, ({ area }) => area),
    length: sumOf(parts, ({ length }) => length),
    omittedLength: sumOf(parts, ({ omittedLength }) => omittedLength),
    netAmount,
    amount,
    packs,
    pricedQuantity,
    cost: price === null ? null : roundMoney(price * pricedQuantity, project.currency),
  };
}

/** Every one of `scaledSheets` must have a scale. */
export const getQuantities = (
  project: Project,
  scaledSheets: readonly SheetResults[],
): MaterialQuantity[] =>
  project.materials.map((material) => getQuantity(material, scaledSheets, project));

export const isUsed = ({ layers }: MaterialQuantity): boolean => layers.length > 0;

/** Sums the rounded costs, so that the lines add up. Returns null if no used material has a price. */
export function getTotalCost(
  quantities: readonly MaterialQuantity[],
  currency: string | undefined,
): number | null {
  const costs = quantities.filter(isUsed).flatMap(({ cost }) => cost ?? []);
  if (costs.length === 0) return null;
  const total = sumOf(costs, (cost) => cost);
  return roundMoney(total, currency);
}
