import { imageDimensionsFromData } from 'image-dimensions';

import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/types/files.types';
import type { PictureHeader, PictureOrigin } from '@/types/pictures.types';

import { damagedFile, PictureFault } from './PictureFault';

/** A small file can claim billions of pixels, so the header is checked before any decoding. */
const MAX_MEGAPIXELS = 120;
const HEADER_BYTES = 256 * 1024;
/** Readers accept a PDF whose signature follows other bytes, as mail and scanners leave it. */
const PDF_SIGNATURE_REACH = 1024;
const SUPPORTED_NAME = /\.(png|jpe?g|gif|pdf)$/i;
const CHOICES = 'Choose a PNG, JPG, GIF or PDF.';

const unusable = (cause: string): PictureFault => new PictureFault('unusable', cause);

/** Tells a file's type from its bytes, or throws the `PictureFault` that refuses it. */
export async function identifyFile(
  file: PickedFile,
  origin: PictureOrigin,
): Promise<PictureHeader | { mime: 'pdf' }> {
  if (file.size > LIMITS.fileBytes) {
    throw unusable(`It is larger than ${LIMITS.fileBytes / 2 ** 20} MB. Choose a smaller file.`);
  }
  const start = await file.read(HEADER_BYTES);
  const opening = String.fromCharCode(...start.subarray(0, PDF_SIGNATURE_REACH));
  // A camera can put megabytes of depth data ahead of a JPEG's size.
  const found =
    imageDimensionsFromData(start) ??
    (opening.startsWith('\xFF\xD8') ? imageDimensionsFromData(await file.read()) : undefined);

  if (!found) {
    if (opening.includes('%PDF-')) return { mime: 'pdf' };
    throw SUPPORTED_NAME.test(file.name) ? damagedFile() : unusable(CHOICES);
  }
  const { type, width, height } = found;
  if (width * height === 0) throw damagedFile();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw unusable(`It has more than ${MAX_MEGAPIXELS} megapixels. Choose a smaller picture.`);
  }
  if (type === 'png' || type === 'jpeg' || type === 'gif') return { mime: type, width, height };
  if (origin === 'files') throw unusable(`It is in ${type.toUpperCase()} format. ${CHOICES}`);
  // A photo library holds HEIC and the like, which the phone decodes and import saves as JPEG.
  return { mime: 'jpeg', width, height };
}
