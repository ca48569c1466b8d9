import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import type { DecimalMark } from '@/types/units.types';

import { formatNumber } from './format';

const PITCH_RUN = 12;

export const getSlopeDegrees = (slope: number): number => Math.atan(slope) / RADIANS_PER_DEGREE;

/** Returns `slope`, which is rise over run, as an angle, a pitch and a percentage. */
export const listSlopeNotations = (slope: number, decimalMark: DecimalMark): string[] => [
  `${formatNumber(getSlopeDegrees(slope), decimalMark)}°`,
  `${formatNumber(slope * PITCH_RUN, decimalMark)}:${PITCH_RUN}`,
  `${formatNumber(slope * 100, decimalMark)}%`,
];

/** Prefers a notation in which `slope` is a whole number, as it probably was when typed. */
export function formatSlope(slope: number, decimalMark: DecimalMark): string {
  const notations = listSlopeNotations(slope, decimalMark);
  return notations.find((text) => !text.includes(decimalMark)) ?? notations[0];
}
