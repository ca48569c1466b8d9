import type { Size } from '@/types/geometry.types';
import type { PictureHeader } from '@/types/pictures.types';

/** The largest texture that every phone's graphics chip can hold. */
export const WORKING_EDGE = 4096;
/** The long edge of a PDF page's raster, which a project's coordinates refer to. */
export const RASTER_EDGE = 2048;
/** The limit for the samples of a TIFF or a 16-bit PNG, which a web view holds in memory. */
export const MAX_DECODED_BYTES = 256 * 2 ** 20;
export const JPEG_QUALITY = 0.95;

export const reductionOf = ({ width, height }: Size): number =>
  Math.max(1, width / WORKING_EDGE, height / WORKING_EDGE);

/** A size times a factor, in whole pixels. */
export const scaledSize = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.round(width * factor)),
  height: Math.max(1, Math.round(height * factor)),
});

/** What came in lossless stays so: JPEG would blur line art and a micrograph's edges. */
export const workingFormat = ({ mime }: PictureHeader): 'jpeg' | 'png' =>
  ['jpeg', 'heic', 'avif'].includes(mime) ? 'jpeg' : 'png';
