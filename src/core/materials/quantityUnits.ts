import { metresPer, squareMetresPer } from '@/core/units/convert';
import { formatNumber } from '@/core/units/format';
import type { QuantityUnit } from '@/types/materials.types';
import type { DecimalMark, LengthUnit } from '@/types/units.types';

interface UnitFacts {
  /** Square or cubic metres. */
  size: number;
  isVolume: boolean;
  /** What a depth is typed in, for a material that is sold by this unit. */
  depthUnit: LengthUnit;
}

export const QUANTITY_UNITS: Record<QuantityUnit, UnitFacts> = {
  'm²': { size: 1, isVolume: false, depthUnit: 'cm' },
  ha: { size: squareMetresPer('ha'), isVolume: false, depthUnit: 'cm' },
  'ft²': { size: squareMetresPer('ft'), isVolume: false, depthUnit: 'in' },
  'yd²': { size: squareMetresPer('yd'), isVolume: false, depthUnit: 'in' },
  acres: { size: squareMetresPer('acres'), isVolume: false, depthUnit: 'in' },
  'm³': { size: 1, isVolume: true, depthUnit: 'cm' },
  L: { size: 0.001, isVolume: true, depthUnit: 'cm' },
  'ft³': { size: metresPer('ft') ** 3, isVolume: true, depthUnit: 'in' },
  'yd³': { size: metresPer('yd') ** 3, isVolume: true, depthUnit: 'in' },
  gal: { size: 231 * metresPer('in') ** 3, isVolume: true, depthUnit: 'in' },
  m: { size: 1, isVolume: false, depthUnit: 'cm' },
  ft: { size: metresPer('ft'), isVolume: false, depthUnit: 'in' },
  yd: { size: metresPer('yd'), isVolume: false, depthUnit: 'in' },
  kg: { size: 1, isVolume: false, depthUnit: 'cm' },
  t: { size: 1000, isVolume: false, depthUnit: 'cm' },
  lb: { size: 0.45359237, isVolume: false, depthUnit: 'in' },
  each: { size: 1, isVolume: false, depthUnit: 'cm' },
};

/** `amount` is in square or cubic metres. */
export const formatQuantity = (
  amount: number,
  unit: QuantityUnit,
  decimalMark: DecimalMark,
): string => `${formatNumber(amount / QUANTITY_UNITS[unit].size, decimalMark)} ${unit}`;

/** The metric and the imperial unit to show a material's volume in. */
export const volumeUnitsFor = (soldBy: QuantityUnit): [QuantityUnit, QuantityUnit] => [
  soldBy === 'L' ? 'L' : 'm³',
  soldBy === 'ft³' ? 'ft³' : 'yd³',
];

/** As many figures as survive the rounding of a unit conversion. */
export const ALL_FIGURES = 13;

/** Money keeps its two decimals, where a measurement keeps four figures. */
export function formatCost(cost: number, decimalMark: DecimalMark): string {
  const hundredths = Math.round(Number((cost * 100).toPrecision(ALL_FIGURES)));
  if (hundredths > 1e11) return formatNumber(cost, decimalMark);
  const whole = formatNumber(Math.floor(hundredths / 100), decimalMark, ALL_FIGURES);
  return whole + decimalMark + String(hundredths % 100).padStart(2, '0');
}
