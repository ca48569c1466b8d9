import { getNameFromFile } from '@/core/parsing/parseName';
import type { SheetDraft } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';
import type { ImageSource, PictureHeader, PictureOrigin } from '@/types/pictures.types';

import { identifyFile } from './identifyFile';
import { importPdf } from './importPdf';
import type { ImportSession } from './importSession';
import { refuseForAccess } from './PictureFault';
import { readPhotoDate, toLocalDate } from './readPhotoDate';
import { reductionOf } from './workingSize';

async function importImage(
  session: ImportSession,
  file: PickedFile,
  header: PictureHeader,
): Promise<ImageSource> {
  const { services, show, made } = session;
  show({ kind: 'working', label: 'Preparing the picture…' });
  const copy = await services.makeWorkingCopy(file.uri, header);
  made.push(copy.localUri);
  return {
    ...copy,
    mime: header.mime,
    pdfPage: null,
    pdfUri: null,
    pageSize: null,
    reduction: reductionOf(header),
    straightening: null,
  };
}

/** Imports one picked file: a picture, or the pages that the user chooses from a PDF. */
export async function importPicture(
  session: ImportSession,
  file: PickedFile,
  origin: PictureOrigin,
): Promise<SheetDraft[]> {
  const header = await identifyFile(file, origin).catch(refuseForAccess);
  if (header.mime === 'pdf') return importPdf(session, file);

  const source = {
    source: 'image',
    image: await importImage(session, file, header),
    scale: null,
  } as const;
  // A camera's file name is a random id.
  if (origin === 'camera') return [{ ...source, date: toLocalDate(session.services.device.now()) }];
  const name = getNameFromFile(file.name);
  return [{ ...source, name, fileName: file.name || null, date: await readPhotoDate(file) }];
}
