import { getNameFromFile } from '@/core/parsing/parseName';
import type { ImageSheetSource, SheetDraft } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';
import type { PictureHeader, PictureOrigin } from '@/types/pictures.types';

import { identifyFile } from './identifyFile';
import { createPictureSource, import16BitPng, importTiff, showPreparing } from './importDecoded';
import { importPdf } from './importPdf';
import type { ImportSession } from './importSession';
import { PictureFault, refuseForAccess } from './PictureFault';
import { readPhotoDate, toLocalDate } from './readPhotoDate';
import { readResolution } from './readResolution';
import { MAX_DECODED_BYTES, reductionOf } from './workingSize';

const PNG_BIT_DEPTH_OFFSET = 24;
const MAX_PNG_PIXEL_BYTES = 8;

async function is16BitPng(
  file: PickedFile,
  { mime, width, height }: PictureHeader,
): Promise<boolean> {
  if (mime !== 'png' || width * height * MAX_PNG_PIXEL_BYTES > MAX_DECODED_BYTES) return false;
  return (await file.read(PNG_BIT_DEPTH_OFFSET + 1))[PNG_BIT_DEPTH_OFFSET] === 16;
}

async function importImage(
  session: ImportSession,
  file: PickedFile,
  header: PictureHeader,
): Promise<ImageSheetSource> {
  if (await is16BitPng(file, header)) return import16BitPng(session, file);
  const copy = await session.services.makeWorkingCopy(file.uri, header).catch((error: unknown) => {
    if (error instanceof PictureFault || header.mime !== 'heic') throw error;
    throw new PictureFault(
      'unusable',
      "This device can't read this HEIC picture. Save it as a JPG.",
    );
  });
  session.made.push(copy.localUri);
  // A phone may reduce a large photo to a little under the working size.
  const reduction =
    reductionOf(header) === 1
      ? 1
      : Math.max(header.width, header.height) / Math.max(copy.widthPx, copy.heightPx);
  return createPictureSource({ ...copy, reduction }, header.mime);
}

/** Imports one picked file: a picture, or the pages that the user chooses from a PDF. */
export async function importPicture(
  session: ImportSession,
  file: PickedFile,
  origin: PictureOrigin,
): Promise<SheetDraft[]> {
  const header = await identifyFile(file, origin).catch(refuseForAccess);
  if (header.mime === 'pdf') return importPdf(session, file);

  showPreparing(session);
  if (header.mime === 'tiff') return importTiff(session, file);

  const source = await importImage(session, file, header);
  // A camera's file name is a random id.
  if (origin === 'camera') return [{ ...source, date: toLocalDate(session.services.device.now()) }];
  const name = getNameFromFile(file.name);
  const image = { ...source.image, pixelSize: await readResolution(file) };
  return [{ ...source, image, name, fileName: file.name || null, date: await readPhotoDate(file) }];
}
