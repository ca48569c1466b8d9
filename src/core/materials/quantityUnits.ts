import { metresPer, squareMetresPer } from '@/core/units/convert';
import { formatNumber } from '@/core/units/format';
import type { QuantityUnit } from '@/types/materials.types';
import type { DecimalMark } from '@/types/units.types';

export type Dimension = 'length' | 'area' | 'volume' | 'mass' | 'count';

interface UnitDefinition {
  dimension: Dimension;
  /** In the dimension's base unit: m, m², m³, kg or items. */
  size: number;
  isImperial?: boolean;
}

export const QUANTITY_UNITS: Record<QuantityUnit, UnitDefinition> = {
  m: { dimension: 'length', size: 1, isImperial: false },
  ft: { dimension: 'length', size: metresPer('ft'), isImperial: true },
  yd: { dimension: 'length', size: metresPer('yd'), isImperial: true },
  'm²': { dimension: 'area', size: 1, isImperial: false },
  ha: { dimension: 'area', size: squareMetresPer('ha'), isImperial: false },
  'ft²': { dimension: 'area', size: squareMetresPer('ft'), isImperial: true },
  'yd²': { dimension: 'area', size: squareMetresPer('yd'), isImperial: true },
  acres: { dimension: 'area', size: squareMetresPer('acres'), isImperial: true },
  'm³': { dimension: 'volume', size: 1, isImperial: false },
  L: { dimension: 'volume', size: 0.001, isImperial: false },
  'ft³': { dimension: 'volume', size: metresPer('ft') ** 3, isImperial: true },
  'yd³': { dimension: 'volume', size: metresPer('yd') ** 3, isImperial: true },
  // The US gallon.
  gal: { dimension: 'volume', size: 231 * metresPer('in') ** 3, isImperial: true },
  kg: { dimension: 'mass', size: 1, isImperial: false },
  t: { dimension: 'mass', size: 1000, isImperial: false },
  lb: { dimension: 'mass', size: 0.45359237, isImperial: true },
  each: { dimension: 'count', size: 1 },
};

/** As many figures as survive the rounding of a unit conversion. */
export const ALL_FIGURES = 13;
const MIN_FIGURES = 4;

/** Formats `value` with no rounding, as it was typed. */
export const formatExact = (value: number, decimalMark: DecimalMark): string =>
  formatNumber(value, decimalMark, ALL_FIGURES);

/** Formats `value` for a text field, without digit grouping. */
export const formatFieldValue = (value: number, decimalMark: DecimalMark): string =>
  String(Number(value.toPrecision(ALL_FIGURES))).replace('.', decimalMark);

/** `amount` is in the base unit of `unit`. Whole digits are never rounded, as they are ordered. */
export function formatQuantity(
  amount: number,
  unit: QuantityUnit,
  decimalMark: DecimalMark,
): string {
  const value = amount / QUANTITY_UNITS[unit].size;
  const wholeDigitCount = Math.min(ALL_FIGURES, Math.floor(Math.log10(value)) + 1);
  const number = formatNumber(value, decimalMark, Math.max(MIN_FIGURES, wholeDigitCount));
  return unit === 'each' ? number : `${number} ${unit}`;
}

/** An excess below both of these is floating-point error, and buys no extra item. */
const CEILING_TOLERANCE = { relative: 1e-6, absolute: 0.01 };

export const roundUpCount = (count: number): number =>
  Math.ceil(count - Math.min(count * CEILING_TOLERANCE.relative, CEILING_TOLERANCE.absolute));
