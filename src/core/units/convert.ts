import { LAND_UNITS, METRES_PER_UNIT } from '@/constants/units';
import type { DisplayUnit, LengthUnit } from '@/types/units.types';

const isLandUnit = (unit: DisplayUnit): unit is keyof typeof LAND_UNITS => unit in LAND_UNITS;

export const lengthUnitOf = (unit: DisplayUnit): LengthUnit =>
  isLandUnit(unit) ? LAND_UNITS[unit].lengthUnit : unit;

export const metresPer = (unit: DisplayUnit): number => METRES_PER_UNIT[lengthUnitOf(unit)];

export const squareMetresPer = (unit: DisplayUnit): number =>
  isLandUnit(unit) ? LAND_UNITS[unit].squareMetres : METRES_PER_UNIT[unit] ** 2;

export const areaSymbol = (unit: DisplayUnit): string => (isLandUnit(unit) ? unit : `${unit}²`);
