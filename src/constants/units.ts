import type { DisplayUnit, LengthUnit } from '@/types/units.types';

export const METRES_PER_UNIT = {
  nm: 1e-9,
  µm: 1e-6,
  mm: 0.001,
  cm: 0.01,
  m: 1,
  km: 1000,
  in: 0.0254,
  ft: 0.3048,
  yd: 0.9144,
  mi: 1609.344,
} as const satisfies Record<LengthUnit, number>;

/** Units of area alone, with the unit that lengths take beside them. */
export const LAND_UNITS = {
  ha: { squareMetres: 10_000, lengthUnit: 'm' },
  acres: { squareMetres: 4046.8564224, lengthUnit: 'ft' },
} as const;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const LENGTH_UNITS = ['nm', 'µm', 'mm', 'cm', 'm', 'km', 'in', 'ft', 'yd', 'mi'] as const;
export const METRIC_UNITS = ['nm', 'µm', 'mm', 'cm', 'm', 'km', 'ha'] as const;
export const IMPERIAL_UNITS = ['in', 'ft', 'yd', 'mi', 'acres'] as const;

export const isImperial = (unit: DisplayUnit): boolean =>
  IMPERIAL_UNITS.some((imperial) => imperial === unit);
