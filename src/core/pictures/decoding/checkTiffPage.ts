import type { IFD } from 'utif2';

import { damagedFile, PictureFault } from '@/core/pictures/PictureFault';
import { MAX_DECODED_BYTES } from '@/core/pictures/workingSize';

import {
  COMPRESSION,
  getPaddedSize,
  getTag,
  getTagValues,
  isJpeg,
  listBlockOffsets,
  PHOTOMETRIC,
  PREDICTOR,
  SAMPLE_FORMAT,
} from './tiffTags';

/** A0 at 400 dpi, which only a 1-bit scan reaches within `MAX_DECODED_BYTES`. */
const MAX_PIXEL_COUNT = 250e6;

export const refuseEncoding = (cause: string): PictureFault =>
  new PictureFault(
    'unusable',
    `Ambit can't read this TIFF's ${cause}. Save it as an 8-bit or 16-bit grey or RGB TIFF, with LZW or no compression.`,
  );

function hasKnownPredictor(page: IFD): boolean {
  const bits = getTag(page, 'bitsPerSample', 1);
  const predictor = getTag(page, 'predictor', PREDICTOR.none);
  if (predictor === PREDICTOR.horizontal) return [8, 16, 32].includes(bits);
  return predictor === PREDICTOR.float ? bits >= 32 : predictor <= PREDICTOR.none;
}

function hasKnownCompression(page: IFD, file: Uint8Array): boolean {
  const compression = getTag(page, 'compression', COMPRESSION.none);
  const [start] = listBlockOffsets(page);
  // Before TIFF 6.0, LZW codes were packed from the low bit. UTIF never terminates on those.
  if (compression === COMPRESSION.lzw) return !(file[start] === 0 && file[start + 1] % 2 === 1);
  if (isJpeg(page)) return getTag(page, 'photometric', 0) !== PHOTOMETRIC.cmyk;
  return Object.values(COMPRESSION).includes(compression);
}

function hasKnownDepth(page: IFD): boolean {
  const bits = getTag(page, 'bitsPerSample', 1);
  const format = getTag(page, 'sampleFormat', SAMPLE_FORMAT.unsigned);
  if (getTagValues(page, 'bitsPerSample').some((value) => value !== bits)) return false;
  if (format >= SAMPLE_FORMAT.complexInteger) return false;
  if (isJpeg(page)) return bits === 8;
  return bits === 32 || (format === SAMPLE_FORMAT.float ? bits === 64 : bits >= 1 && bits <= 16);
}

/** UTIF returns zeros for data that it cannot decode, so such a page is refused first. */
export function checkTiffPage(page: IFD, file: Uint8Array): void {
  if (!hasKnownCompression(page, file) || !hasKnownPredictor(page)) {
    throw refuseEncoding('compression');
  }
  if (!hasKnownDepth(page)) throw refuseEncoding('bit depth');
  const { width, height } = getPaddedSize(page);
  const bitsPerPixel = getTag(page, 'samplesPerPixel', 1) * getTag(page, 'bitsPerSample', 1);
  if (width * height > MAX_PIXEL_COUNT || (width * height * bitsPerPixel) / 8 > MAX_DECODED_BYTES) {
    throw new PictureFault('unusable', 'It has too many pixels. Choose a smaller picture.');
  }
  const offsets = listBlockOffsets(page);
  const lengths = [
    ...getTagValues(page, 'tileByteCounts'),
    ...getTagValues(page, 'stripByteCounts'),
  ];
  if (
    offsets.length === 0 ||
    offsets.some((offset, index) => offset + (lengths[index] ?? 0) > file.length)
  ) {
    throw damagedFile();
  }
}
