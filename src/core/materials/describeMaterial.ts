import { areaFigure } from '@/core/results/wording';
import { formatLength, formatNumber } from '@/core/units/format';
import type { Figure } from '@/types/figures.types';
import type { Material, MaterialQuantity } from '@/types/materials.types';
import type { DecimalMark, Notation } from '@/types/units.types';

import {
  ALL_FIGURES,
  formatCost,
  formatQuantity,
  QUANTITY_UNITS,
  volumeUnitsFor,
} from './quantityUnits';

/** What was entered, such as "5% waste · packs of 450 ft² · 120 per pack". It may be empty. */
export function describeMaterial(
  { wastePercent, depth, unit, packSize, price }: Material,
  decimalMark: DecimalMark,
): string {
  const { size, depthUnit } = QUANTITY_UNITS[unit];
  const asTyped = (value: number): string => formatNumber(value, decimalMark, ALL_FIGURES);
  const asPrice = (value: number): string =>
    value === Number(value.toFixed(2)) ? formatCost(value, decimalMark) : asTyped(value);
  return [
    wastePercent > 0 && `${asTyped(wastePercent)}% waste`,
    depth !== null && `${formatLength(depth, depthUnit, decimalMark)} deep`,
    packSize !== null && `packs of ${asTyped(packSize / size)} ${unit}`,
    price !== null && `${asPrice(price)} ${pricedPer(unit, packSize !== null)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const pricedPer = (unit: Material['unit'], hasPacks: boolean): string =>
  `per ${hasPacks ? 'pack' : unit.replace('acres', 'acre')}`;

/** The area, and then whichever of the volume, the packs and the cost the material has. */
export function quantityFigures(
  { material, area, volume, packs, cost }: MaterialQuantity,
  notation: Notation,
): Figure[] {
  const { decimalMark } = notation;
  return [
    areaFigure(material.wastePercent > 0 ? 'Area with waste' : 'Area', area, notation),
    volume !== null && {
      caption: 'Volume',
      values: volumeUnitsFor(material.unit).map((unit) =>
        formatQuantity(volume, unit, decimalMark),
      ),
    },
    packs !== null && {
      caption: 'Packs',
      values: [
        `${formatNumber(packs, decimalMark, ALL_FIGURES)} ${packs === 1 ? 'pack' : 'packs'}`,
      ],
    },
    cost !== null && { caption: 'Cost', values: [formatCost(cost, decimalMark)] },
  ].filter((figure) => figure !== false);
}
