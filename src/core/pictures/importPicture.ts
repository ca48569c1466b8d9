import type { ImageSource, PictureOrigin } from '@/types/pictures.types';

import { identifyFile } from './identifyFile';
import { importPdf } from './importPdf';
import type { ImportSession } from './importSession';
import { refuseForAccess } from './PictureFault';
import { reductionOf } from './workingSize';

const MIME_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'application/pdf'];

/** Opens a picker and imports what is picked. Resolves to null if nothing is. */
export async function importPicture(
  session: ImportSession,
  origin: PictureOrigin,
): Promise<ImageSource | null> {
  const { services, show, made } = session;
  const picking =
    origin === 'files' ? services.pickDocument(MIME_TYPES) : services.pickPhoto(origin);
  // pdf.js loads while the user browses for the file.
  if (origin === 'files') services.preloadPdfReader();
  const file = await picking.catch(refuseForAccess);
  if (!file) return null;

  try {
    const header = await identifyFile(file, origin).catch(refuseForAccess);
    if (header.mime === 'pdf') return await importPdf(session, file.uri);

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
  } finally {
    file.discard();
  }
}
