import { imageDimensionsFromData } from 'image-dimensions';

import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/types/files.types';
import type { PictureHeader, PictureOrigin, PictureType } from '@/types/pictures.types';

import { damagedFile, PictureFault } from './PictureFault';

/** A small file can claim billions of pixels, so the header is checked before any decoding. */
const MAX_MEGAPIXELS = 120;
const HEADER_BYTES = 256 * 1024;
/** Readers accept a PDF whose signature follows other bytes, as mail and scanners leave it. */
const PDF_SIGNATURE_REACH = 1024;
const IMAGE_NAME = /\.(png|jpe?g|gif|pdf)$/i;
const OTHER_NAME = /\.(tiff?|webp|hei[cf]|avif)$/i;
const PDF_SIGNATURE = '%PDF-';
const JPEG_SIGNATURE = '\xFF\xD8';
/** TIFF and BigTIFF, each in both byte orders. */
const TIFF_SIGNATURES = ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'];

const unusable = (cause: string): PictureFault => new PictureFault('unusable', cause);

function checkOtherType(type: PictureType, origin: PictureOrigin): void {
  if (origin !== 'files') return;
  throw unusable(`It is in ${type.toUpperCase()} format. Open it with “Other file”.`);
}

function refuseUnknownType(name: string, origin: PictureOrigin): PictureFault {
  if (IMAGE_NAME.test(name)) return damagedFile();
  if (origin === 'files') {
    return unusable('Choose a PNG, JPG, GIF or PDF. “Other file” opens TIFF, WebP and HEIC.');
  }
  return OTHER_NAME.test(name) ? damagedFile() : unusable('Choose a TIFF, WebP or HEIC picture.');
}

/** True if the name or the first bytes are those of a picture or a PDF, even of an unusable one. */
export async function isPictureFile(file: PickedFile): Promise<boolean> {
  const start = await file.read(HEADER_BYTES);
  const opening = String.fromCharCode(...start.subarray(0, PDF_SIGNATURE_REACH));
  const signatures = [...TIFF_SIGNATURES, JPEG_SIGNATURE];
  return (
    [IMAGE_NAME, OTHER_NAME].some((pattern) => pattern.test(file.name)) ||
    signatures.some((signature) => opening.startsWith(signature)) ||
    opening.includes(PDF_SIGNATURE) ||
    imageDimensionsFromData(start) !== undefined
  );
}

/** Tells a file's type from its bytes, or throws the `PictureFault` that refuses it. */
export async function identifyFile(
  file: PickedFile,
  origin: PictureOrigin,
): Promise<PictureHeader | { mime: 'pdf' } | { mime: 'tiff' }> {
  if (file.size > LIMITS.fileBytes) {
    throw unusable(`It is larger than ${LIMITS.fileBytes / 2 ** 20} MB. Choose a smaller file.`);
  }
  const start = await file.read(HEADER_BYTES);
  const opening = String.fromCharCode(...start.subarray(0, PDF_SIGNATURE_REACH));
  if (TIFF_SIGNATURES.includes(opening.slice(0, 4))) {
    checkOtherType('tiff', origin);
    return { mime: 'tiff' };
  }
  // A camera can put megabytes of depth data ahead of a JPEG's size.
  const found =
    imageDimensionsFromData(start) ??
    (opening.startsWith(JPEG_SIGNATURE) ? imageDimensionsFromData(await file.read()) : undefined);

  if (!found) {
    if (opening.includes(PDF_SIGNATURE)) return { mime: 'pdf' };
    throw refuseUnknownType(file.name, origin);
  }
  const { type, width, height } = found;
  if (width * height === 0) throw damagedFile();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw unusable(`It has more than ${MAX_MEGAPIXELS} megapixels. Choose a smaller picture.`);
  }
  if (type !== 'png' && type !== 'jpeg' && type !== 'gif') checkOtherType(type, origin);
  return { mime: type, width, height };
}
