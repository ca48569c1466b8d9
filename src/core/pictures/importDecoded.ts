import { fitName, getNameFromFile } from '@/core/parsing/parseName';
import type { ImageSheetSource, SheetDraft } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';
import type { DecodedPicture, DecodeRequest, PictureType } from '@/types/pictures.types';

import { ask, type ImportSession } from './importSession';
import { checkSheetCount, refuseForRoom } from './PictureFault';

export const createPictureSource = (
  picture: DecodedPicture,
  mime: PictureType,
): ImageSheetSource => ({
  source: 'image',
  image: { ...picture, mime, pdfPage: null, pdfUri: null, pageSize: null, straightening: null },
  scale: null,
});

export const showPreparing = ({ show }: ImportSession, fraction?: number): void =>
  show({ kind: 'working', label: 'Preparing the picture…', fraction });

/** The decoder reads only from the file store, so `file` is copied there while `work` runs. */
async function withStoredCopy<Result>(
  { services: { files, device } }: ImportSession,
  file: PickedFile,
  work: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = device.newId();
  try {
    await files.adopt(uri, file.uri).catch(refuseForRoom);
    return await work(uri);
  } finally {
    await files.release(uri);
  }
}

async function importDecoded(
  session: ImportSession,
  request: DecodeRequest,
): Promise<ImageSheetSource> {
  const { services, signal, made } = session;
  const onTransfer = (fraction: number): void => showPreparing(session, fraction);
  const picture = await services.decodePicture(request, { signal, onTransfer });
  made.push(picture.localUri);
  return createPictureSource(picture, request.mime);
}

export const import16BitPng = (
  session: ImportSession,
  file: PickedFile,
): Promise<ImageSheetSource> =>
  withStoredCopy(session, file, (uri) => importDecoded(session, { uri, mime: 'png' }));

export const importTiff = (session: ImportSession, file: PickedFile): Promise<SheetDraft[]> =>
  withStoredCopy(session, file, async (uri) => {
    const { services, signal } = session;
    const onTransfer = (fraction: number): void => showPreparing(session, fraction);
    const pageCount = await services.countTiffPages(uri, { signal, onTransfer });
    const pages =
      pageCount === 1
        ? [1]
        : await ask<number[]>(session, (onAnswer) => ({
            kind: 'tiffPage',
            uri,
            pageCount,
            onAnswer,
          }));
    checkSheetCount(pages.length);

    const name = getNameFromFile(file.name);
    const drafts: SheetDraft[] = [];
    for (const page of pages) {
      showPreparing(session, pages.length > 1 ? drafts.length / pages.length : undefined);
      drafts.push({
        ...(await importDecoded(session, { uri, mime: 'tiff', page })),
        name: name && pageCount > 1 ? fitName(name, `, page ${page}`) : name,
        fileName: file.name,
      });
    }
    return drafts;
  });
