import { metresPer } from '@/core/units/convert';
import { formatNumber } from '@/core/units/format';
import type { Fix } from '@/types/basemap.types';
import type { DecimalMark } from '@/types/units.types';

/** A phone under open sky is within about 5 m, and a walker covers 7 m in 5 seconds. */
const POOREST_METRES = 10;
export const MAX_FIX_AGE_MS = 5000;

export type FixVerdict = 'good' | 'stale' | 'poor';

export function judgeFix({ accuracy, takenAt }: Fix, now: Date): FixVerdict {
  if (now.getTime() - takenAt > MAX_FIX_AGE_MS) return 'stale';
  return accuracy !== null && accuracy <= POOREST_METRES ? 'good' : 'poor';
}

/** Always in metres and feet, which suit a GPS error whatever the project's units. */
export function describeAccuracy({ accuracy }: Fix, decimalMark: DecimalMark): string[] {
  if (accuracy === null) return ['Unknown'];
  return (['m', 'ft'] as const).map(
    (unit) => `±${formatNumber(accuracy / metresPer(unit), decimalMark, 2)} ${unit}`,
  );
}
