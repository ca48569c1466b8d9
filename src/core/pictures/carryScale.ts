import { findPrintedScales } from '@/core/scale/findPrintedScales';
import { parsePrintedScale } from '@/core/scale/parsePrintedScale';
import { paperPerPixel } from '@/core/scale/proposeScale';
import type { Scale } from '@/types/drawing.types';
import type { ImageSource } from '@/types/pictures.types';

const SAME_SIZE = 0.001;
/** A scale that was set by a line is never exactly the printed one. */
const SAME_RATIO = 0.02;

export interface PictureWithText {
  image: ImageSource;
  /** A PDF page's text. */
  lines: string[];
}

const isNear = (a: number, b: number, part: number): boolean => Math.abs(a / b - 1) <= part;

const allNear = (a: number[], b: number[], part: number): boolean =>
  a.length === b.length && a.every((value, index) => isNear(value, b[index], part));

const ascending = (values: number[]): number[] => values.sort((a, b) => a - b);

/** Of the paper, or of the picture as it was picked, whichever way up. */
const sidesOf = ({ pageSize, widthPx, heightPx, reduction }: ImageSource): number[] =>
  ascending(
    pageSize ? [pageSize.width, pageSize.height] : [widthPx * reduction, heightPx * reduction],
  );

const statedRatios = ({ lines }: PictureWithText): number[] =>
  ascending(
    findPrintedScales(lines).flatMap((text) => {
      const read = parsePrintedScale(text, '.');
      return read.ok ? [read.value.ratio] : [];
    }),
  );

function statesAnotherScale(inUse: number, from: PictureWithText, to: PictureWithText): boolean {
  const stated = statedRatios(to);
  if (stated.length === 0 || stated.some((ratio) => isNear(ratio, inUse, SAME_RATIO))) return false;
  // A set that was saved at a reduced size states the same untrue scale on every sheet.
  return !allNear(stated, statedRatios(from), SAME_RATIO);
}

/** One picture's scale as it holds for the next, or null where it no longer applies. */
export function carryScale(
  scale: Scale | null,
  from: PictureWithText,
  to: PictureWithText,
): Scale | null {
  const paper = paperPerPixel(from.image);
  if (!scale || from.image.straightening || (paper === null) !== (to.image.pageSize === null)) {
    return null;
  }
  // A pixel size belongs to the camera, so it holds for a crop of any size.
  if (scale.method === 'pixel') {
    const growth = from.image.reduction / to.image.reduction;
    const [p1, p2] = [scale.p1, scale.p2].map(({ x, y }) => ({ x: x * growth, y: y * growth }));
    return { ...scale, p1, p2, metersPerPixel: scale.metersPerPixel / growth };
  }
  if (!allNear(sidesOf(from.image), sidesOf(to.image), SAME_SIZE)) return null;
  return paper && statesAnotherScale(scale.metersPerPixel / paper, from, to) ? null : scale;
}
