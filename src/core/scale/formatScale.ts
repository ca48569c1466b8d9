import { isImperial } from '@/constants/units';
import { formatLength, formatNumber } from '@/core/units/format';
import type { ImageSource } from '@/types/pictures.types';
import type { Scale } from '@/types/scale.types';
import type { DecimalMark } from '@/types/units.types';

import { paperPerPixel } from './proposeScale';

const INCHES_PER_FOOT = 12;

/** Inches on the page for one foot, by ratio. */
const ARCHITECTURAL_SCALES: Record<number, string | undefined> = {
  4: '3',
  8: '1 1/2',
  16: '3/4',
  24: '1/2',
  32: '3/8',
  48: '1/4',
  64: '3/16',
  96: '1/8',
  128: '3/32',
  192: '1/16',
  384: '1/32',
};

/** Formats `scale` as a plan states it, such as 1:50, or as a pixel size if `image` is no PDF. */
export function formatScale(scale: Scale, image: ImageSource, decimalMark: DecimalMark): string {
  const paperPixelSize = paperPerPixel(image);
  if (paperPixelSize === null) {
    return `${formatLength(scale.metersPerPixel, scale.unit, decimalMark)} per pixel`;
  }
  const ratio = Number((scale.metersPerPixel / paperPixelSize).toPrecision(6));
  if (isImperial(scale.unit)) {
    const inches = ARCHITECTURAL_SCALES[ratio];
    if (inches) return `${inches}" = 1'`;
    if (ratio % INCHES_PER_FOOT === 0) return `1" = ${ratio / INCHES_PER_FOOT}'`;
  }
  return ratio < 1
    ? `${formatNumber(1 / ratio, decimalMark)}:1`
    : `1:${formatNumber(ratio, decimalMark)}`;
}
