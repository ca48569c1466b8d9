import { distanceBetween } from '@/core/geometry/vectors';
import { readLength } from '@/core/parsing/parseLength';
import type { Point } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';
import type { PrintedScale, Scale, ScaleEntry, ScaleMethod } from '@/types/scale.types';
import type { DecimalMark, LengthUnit, Parsed } from '@/types/units.types';

import { parsePixelSize } from './parsePixelSize';
import { parsePrintedScale } from './parsePrintedScale';
import { describeRangeError, scaleFromLine } from './scaleFromLine';

const MOST_DECIMALS = 6;

type Proposer = (entry: ScaleEntry, image: ImageSource, decimalMark: DecimalMark) => Parsed<Scale>;

const across = (pixels: number): Point[] => [
  { x: 0, y: 0 },
  { x: pixels, y: 0 },
];

/** Metres of printed page per pixel. The long edge is exact, where the short one is rounded. */
export const paperPerPixel = ({ pageSize, widthPx, heightPx }: ImageSource): number | null =>
  pageSize && Math.max(pageSize.width, pageSize.height) / Math.max(widthPx, heightPx);

const line: Proposer = ({ marks, text, unit }, _, decimalMark) => {
  if (marks.length < 2) return { ok: false, reason: 'Drag across a known distance on the picture' };
  if (distanceBetween(marks[0], marks[1]) === 0)
    return { ok: false, reason: 'Move the two ends apart' };
  const read = readLength(text, unit, decimalMark);
  if (!read.ok) return read;
  if (read.value.decimals > MOST_DECIMALS) {
    return { ok: false, reason: `Use at most ${MOST_DECIMALS} decimals, or a smaller unit` };
  }
  const scale = scaleFromLine('line', marks, read.value.metres, read.value.unit);
  const reason = describeRangeError(scale.metersPerPixel);
  return reason ? { ok: false, reason } : { ok: true, value: { ...scale, text } };
};

/** The size is that of a pixel of the picked file, which import may have reduced. */
const pixel: Proposer = ({ text, unit }, { reduction }, decimalMark) => {
  const read = parsePixelSize(text, unit, decimalMark);
  if (!read.ok) return read;
  const scale = scaleFromLine('pixel', across(1 / reduction), read.value.metres, read.value.unit);
  return { ok: true, value: { ...scale, text } };
};

/** The scale of a PDF page at a printed ratio. `defaultUnit` applies if the ratio names none. */
export function createPrintedScale(
  { ratio, unit, text }: PrintedScale & { text: string },
  image: ImageSource,
  defaultUnit: LengthUnit,
): Scale {
  const paper = paperPerPixel(image);
  if (paper === null) throw new Error(`Picture ${image.localUri} has no pageSize`);
  const metres = paper * image.widthPx * ratio;
  return { ...scaleFromLine('printed', across(image.widthPx), metres, unit ?? defaultUnit), text };
}

const printed: Proposer = ({ text, unit }, image, decimalMark) => {
  const read = parsePrintedScale(text, decimalMark, image.pageSize);
  if (!read.ok) return read;
  if (!image.pageSize) return { ok: false, reason: 'Only a PDF knows its printed size' };
  return { ok: true, value: createPrintedScale({ ...read.value, text }, image, unit) };
};

/** Straightening makes its scale together with its picture, so it has none to propose. */
const straighten: Proposer = () => ({ ok: false, reason: 'Straighten the photo first' });

export const PROPOSE_SCALE: Record<ScaleMethod, Proposer> = { line, pixel, printed, straighten };
