import { metresPer } from '@/core/units/convert';
import { formatArea, formatLength } from '@/core/units/format';
import type { Figure, MaterialQuantity } from '@/types/figures.types';
import type { Material, QuantityUnit } from '@/types/materials.types';
import type { DecimalMark, DisplayUnit, LengthUnit, Notation } from '@/types/units.types';

import { getBasis, getWallHeight } from './materialBasis';
import { formatMoney, formatPrice, type MoneyFormat } from './money';
import { formatExact, formatFieldValue, formatQuantity, QUANTITY_UNITS } from './quantityUnits';

type MaterialValues = Omit<Material, 'id'>;

export const joinDetails = (...parts: (string | false | null)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The unit that `metres` was typed in is not stored, but it is the one that needs fewest digits. */
export function formatTypedLength(metres: number, decimalMark: DecimalMark): string {
  const units: LengthUnit[] = metres < 0.9 ? ['cm', 'in'] : ['m', 'ft', 'in'];
  const texts = units.map(
    (unit) => `${formatFieldValue(metres / metresPer(unit), decimalMark)} ${unit}`,
  );
  return texts.reduce((shortest, text) => (text.length < shortest.length ? text : shortest));
}

/** Such as "2.4 m high · 12 m²/L · 2 coats". It may be empty. */
export function describeMeasure(material: MaterialValues, decimalMark: DecimalMark): string {
  const { measure, depth } = material;
  const height = getWallHeight(material);
  return joinDetails(
    depth !== null && `${formatTypedLength(depth, decimalMark)} deep`,
    height !== null && `${formatTypedLength(height, decimalMark)} high`,
    measure?.kind === 'spacing' && `${formatTypedLength(measure.spacing, decimalMark)} apart`,
    measure?.kind === 'rate' && `${formatExact(measure.rate, decimalMark)} ${measure.rateUnit}`,
    measure?.kind === 'rate' && measure.coats > 1 && `${measure.coats} coats`,
    measure?.kind === 'count' && `${formatExact(measure.count, decimalMark)} each`,
  );
}

export function formatPriceUnit(unit: QuantityUnit, hasPacks: boolean): string {
  if (hasPacks) return 'per pack';
  return unit === 'each' ? unit : `per ${unit.replace('acres', 'acre')}`;
}

export function describePacks(
  { unit, packSize }: MaterialValues,
  mark: DecimalMark,
): string | null {
  if (packSize === null) return null;
  const size = formatExact(packSize / QUANTITY_UNITS[unit].size, mark);
  return unit === 'each' ? `packs of ${size}` : `packs of ${size} ${unit}`;
}

/** What was entered, such as "5% waste · packs of 450 ft² · $120.00 per pack". It may be empty. */
export function describeMaterial(material: MaterialValues, format: MoneyFormat): string {
  const { wastePercent, unit, packSize, price } = material;
  const { decimalMark } = format;
  return joinDetails(
    wastePercent > 0 && `${formatExact(wastePercent, decimalMark)}% waste`,
    describeMeasure(material, decimalMark),
    describePacks(material, decimalMark),
    price !== null && `${formatPrice(price, format)} ${formatPriceUnit(unit, packSize !== null)}`,
  );
}

/** Returns the project's unit in the system that `material` is sold by. */
function getDisplayUnit({ unit }: Material, notation: Notation): DisplayUnit {
  const { isImperial } = QUANTITY_UNITS[unit];
  if (isImperial === undefined) return notation.leadingUnit;
  return isImperial ? notation.imperial : notation.metric;
}

/** Returns the figures that the quantity is computed from, unless they equal it. */
function formatBasisFigures(quantity: MaterialQuantity, notation: Notation): Figure[] {
  const { material, area, length, omittedLength } = quantity;
  const { decimalMark } = notation;
  const { dimension } = QUANTITY_UNITS[material.unit];
  const displayUnit = getDisplayUnit(material, notation);
  const height = getWallHeight(material);
  const basis = height === null ? getBasis(material) : 'area';
  if (basis === 'count') return [];

  const formatInDisplayUnit = basis === 'area' ? formatArea : formatLength;
  const createFigure = (caption: string, value: number): Figure => ({
    caption,
    values: [
      basis === dimension
        ? formatQuantity(value, material.unit, decimalMark)
        : formatInDisplayUnit(value, displayUnit, decimalMark),
    ],
  });
  return [
    omittedLength > 0 && createFigure('Before openings', (length + omittedLength) * (height ?? 1)),
    (basis !== dimension || material.wastePercent > 0) &&
      (basis === 'area' ? createFigure('Area', area) : createFigure('Length', length)),
  ].filter((figure) => figure !== false);
}

export const formatPacks = (packs: number, decimalMark: DecimalMark): string =>
  `${formatExact(packs, decimalMark)} ${packs === 1 ? 'pack' : 'packs'}`;

/** Returns the quantity in the unit that it is sold by, and then its volume, packs and cost, if any. */
export function formatOrderFigures(quantity: MaterialQuantity, format: MoneyFormat): Figure[] {
  const { material, amount, packs, cost } = quantity;
  const { dimension, isImperial } = QUANTITY_UNITS[material.unit];
  const volume = material.depth !== null && dimension === 'area' ? amount * material.depth : null;
  return [
    { caption: 'Quantity', values: [formatQuantity(amount, material.unit, format.decimalMark)] },
    volume !== null && {
      caption: 'Volume',
      values: [formatQuantity(volume, isImperial ? 'yd³' : 'm³', format.decimalMark)],
    },
    packs !== null && { caption: 'Packs', values: [formatPacks(packs, format.decimalMark)] },
    cost !== null && { caption: 'Cost', values: [formatMoney(cost, format)] },
  ].filter((figure) => figure !== false);
}

export const formatQuantityFigures = (
  quantity: MaterialQuantity,
  notation: Notation,
  currency: string | undefined,
): Figure[] => [
  ...formatBasisFigures(quantity, notation),
  ...formatOrderFigures(quantity, { currency, decimalMark: notation.decimalMark }),
];

/** Returns null if every used material of `quantities` has a price. */
export function getUnusedWarning(quantities: readonly MaterialQuantity[]): string | null {
  const names = quantities
    .filter(({ layers }) => layers.length === 0)
    .map(({ material }) => material.name);
  return names.length === 0
    ? null
    : `On no visible layer, so not in the quote: ${names.join(', ')}`;
}

export function getUnpricedWarning(quantities: readonly MaterialQuantity[]): string | null {
  const names = quantities
    .filter(({ layers, cost }) => layers.length > 0 && cost === null)
    .map(({ material }) => material.name);
  return names.length === 0 ? null : `No price, so not in the total: ${names.join(', ')}`;
}
