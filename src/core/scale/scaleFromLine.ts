import { distanceBetween } from '@/core/geometry/vectors';
import { metresPer } from '@/core/units/convert';
import type { Scale, ScaleMethod } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { LengthUnit } from '@/types/units.types';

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
