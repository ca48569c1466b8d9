import type { QuantityUnit, RateUnit } from '@/types/materials.types';

import { QUANTITY_UNITS } from './quantityUnits';

interface RateUnitDefinition {
  amountUnit: QuantityUnit;
  areaUnit: QuantityUnit;
  /** Multiplies `amountUnit` per `areaUnit`. The default is 1. */
  factor?: number;
  /** True for an area per amount, such as m²/L. */
  isCoverage?: boolean;
}

export const RATE_UNITS: Record<RateUnit, RateUnitDefinition> = {
  'm²/L': { amountUnit: 'L', areaUnit: 'm²', isCoverage: true },
  'L/m²': { amountUnit: 'L', areaUnit: 'm²' },
  'L/ha': { amountUnit: 'L', areaUnit: 'ha' },
  'ft²/gal': { amountUnit: 'gal', areaUnit: 'ft²', isCoverage: true },
  'gal/acre': { amountUnit: 'gal', areaUnit: 'acres' },
  'g/m²': { amountUnit: 'kg', areaUnit: 'm²', factor: 0.001 },
  'kg/m²': { amountUnit: 'kg', areaUnit: 'm²' },
  'kg/ha': { amountUnit: 'kg', areaUnit: 'ha' },
  't/ha': { amountUnit: 't', areaUnit: 'ha' },
  'm²/kg': { amountUnit: 'kg', areaUnit: 'm²', isCoverage: true },
  'lb/1000 ft²': { amountUnit: 'lb', areaUnit: 'ft²', factor: 0.001 },
  'lb/acre': { amountUnit: 'lb', areaUnit: 'acres' },
};

/** Converts `rate` to kilograms, or cubic metres, per square metre. */
export function getAmountPerSquareMetre(rate: number, rateUnit: RateUnit): number {
  const { amountUnit, areaUnit, factor = 1, isCoverage } = RATE_UNITS[rateUnit];
  const unitSize = (factor * QUANTITY_UNITS[amountUnit].size) / QUANTITY_UNITS[areaUnit].size;
  return isCoverage ? unitSize / rate : unitSize * rate;
}
