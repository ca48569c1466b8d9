import { getSurface } from '@/core/surfaces/getSurface';
import { formatArea, formatNumber } from '@/core/units/format';
import type { Sheet } from '@/types/drawing.types';
import type { Notation } from '@/types/units.types';

import type { SplitPart } from './splitParts';

/** Without a scale, each part is given as a percentage of the whole. */
export function formatPartAreas(
  sheet: Sheet,
  parts: readonly SplitPart[],
  { leadingUnit, decimalMark }: Notation,
): string[] {
  const wholeArea = parts.reduce((sum, { area }) => sum + area, 0) || 1;
  return parts.map(({ area }) =>
    getSurface(sheet).hasScale
      ? formatArea(area, leadingUnit, decimalMark)
      : `${formatNumber((100 * area) / wholeArea, decimalMark)}%`,
  );
}
