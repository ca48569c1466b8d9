import { distanceBetween } from '@/core/geometry/vectors';
import { formatLength } from '@/core/units/format';
import type { Scale } from '@/types/scale.types';
import type { DecimalMark } from '@/types/units.types';

/** A careful finger marks a long line to about this part of its length. */
const AGREEMENT = 0.01;

export interface ScaleVerdict {
  agrees: boolean;
  headline: string;
  detail: string;
}

/** How a scale fares on a second known length, given as the scale that that length would set. */
export function compareScales(scale: Scale, second: Scale, decimalMark: DecimalMark): ScaleVerdict {
  const ratio = scale.metersPerPixel / second.metersPerPixel;
  const percent = (factor: number): string =>
    `${(Math.abs(factor - 1) * 100).toFixed(1).replace('.', decimalMark)}%`;
  const metres = distanceBetween(second.p1, second.p2) * scale.metersPerPixel;
  const measures = `This line measures ${formatLength(metres, second.unit, decimalMark)}.`;
  const agrees = Math.abs(ratio - 1) <= AGREEMENT;
  const areas = `Areas would be ${percent(ratio ** 2)} too ${ratio > 1 ? 'large' : 'small'}.`;
  const cause = scale.method === 'printed' ? ' The plan may have been saved at another size.' : '';
  return {
    agrees,
    headline: `${percent(ratio)} difference`,
    detail: agrees ? `${measures} The scale holds.` : `${measures} ${areas}${cause}`,
  };
}
