import { distanceBetween } from '@/core/geometry/vectors';
import { metresPer } from '@/core/units/convert';
import type { Point } from '@/types/geometry.types';
import type { Scale, ScaleMethod } from '@/types/scale.types';
import type { LengthUnit } from '@/types/units.types';

/** Metres per pixel. Far beyond any instrument, and far inside what a project can store. */
const MIN_PIXEL_SIZE = 1e-24;
const MAX_PIXEL_SIZE = 1e24;

/** Why no scale can have `metersPerPixel`, or null if one can. */
export function describeRangeError(metersPerPixel: number): string | null {
  if (metersPerPixel < MIN_PIXEL_SIZE) return 'That is too small. Check the number and unit';
  return metersPerPixel <= MAX_PIXEL_SIZE ? null : 'That is too large. Check the number and unit';
}

/** The scale at which the line between two picture points is `metres` long. */
export function scaleFromLine(
  method: ScaleMethod,
  [p1, p2]: readonly Point[],
  metres: number,
  unit: LengthUnit,
): Scale {
  return {
    method,
    p1,
    p2,
    knownLength: metres / metresPer(unit),
    unit,
    metersPerPixel: metres / distanceBetween(p1, p2),
  };
}
