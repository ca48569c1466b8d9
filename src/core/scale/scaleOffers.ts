import type { ImageSource } from '@/types/pictures.types';
import type { FoundScale, Scale } from '@/types/scale.types';
import type { DecimalMark, LengthUnit } from '@/types/units.types';

import { getPaperBySize } from './papers';
import { formatPixelSize } from './parsePixelSize';
import { createPrintedScale, PROPOSE_SCALE } from './proposeScale';

/** A scale that the file states, worded for the user to confirm. */
export interface ScaleOffer {
  text: string;
  /** Where the file states it. */
  source: string;
  /** Why it differs from the printed ratio. */
  paperNote: string | null;
  scale: Scale;
}

const PIXEL_SIZE_SOURCES = {
  calibration: 'The calibration saved in the file',
  resolution: 'Saved in the file. Right for a full-size scan',
} as const;

function describePaper({ originalPaper }: FoundScale, { pageSize }: ImageSource): string | null {
  if (!originalPaper || !pageSize) return null;
  return `Drawn for ${originalPaper}, but this page is ${getPaperBySize(pageSize)?.name ?? 'another size'}`;
}

export function listScaleOffers(
  image: ImageSource,
  printedScales: readonly FoundScale[],
  unit: LengthUnit,
  decimalMark: DecimalMark,
): ScaleOffer[] {
  if (image.pixelSize && !image.straightening) {
    const text = formatPixelSize(image.pixelSize, decimalMark);
    const scale = PROPOSE_SCALE.pixel({ marks: [], text, unit }, image, decimalMark);
    const source = PIXEL_SIZE_SOURCES[image.pixelSize.kind];
    return scale.ok ? [{ text, source, paperNote: null, scale: scale.value }] : [];
  }
  return printedScales.map((found) => ({
    text: found.text,
    source: found.context
      ? `The page says “${found.context}”`
      : 'The measuring scale saved in the PDF',
    paperNote: describePaper(found, image),
    scale: createPrintedScale(found, image, unit),
  }));
}
