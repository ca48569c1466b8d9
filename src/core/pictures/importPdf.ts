import type { ImageSource } from '@/types/pictures.types';

import { ask, type ImportSession } from './importSession';
import { needsPassword, PictureFault, refuseForRoom } from './PictureFault';

async function countPages(session: ImportSession, pdfUri: string): Promise<number> {
  const { services, signal, show } = session;
  const showProgress = (fraction?: number): void =>
    show({ kind: 'working', label: 'Reading the PDF…', fraction });
  showProgress();
  try {
    return await services.openPdf(pdfUri, { signal, onTransfer: showProgress });
  } catch (error) {
    if (!needsPassword(error)) throw error;
    return ask(session, (onAnswer) => ({ kind: 'password', pdfUri, onAnswer }));
  }
}

async function importPage(
  session: ImportSession,
  pdfUri: string,
  pageCount: number,
  suggested: number,
): Promise<ImageSource> {
  const { services, signal, show, made } = session;
  const question = { kind: 'page', pdfUri, pageCount, suggested } as const;
  const pdfPage =
    pageCount === 1 ? 1 : await ask<number>(session, (onAnswer) => ({ ...question, onAnswer }));

  show({ kind: 'working', label: `Drawing page ${pdfPage}…` });
  const { isIncomplete, ...raster } = await services.rasterisePdf(pdfUri, pdfPage, { signal });
  made.push(raster.localUri);
  if (isIncomplete)
    await ask(session, (onAnswer) => ({ kind: 'incomplete', page: pdfPage, onAnswer }));
  return { ...raster, mime: 'pdf', pdfPage, pdfUri, reduction: 1, straightening: null };
}

export async function importPdf(session: ImportSession, pickedUri: string): Promise<ImageSource> {
  const { files, device } = session.services;
  const pdfUri = `${device.newId()}.pdf`;
  session.made.push(pdfUri);
  await files.adopt(pdfUri, pickedUri).catch(refuseForRoom);
  return importPage(session, pdfUri, await countPages(session, pdfUri), 1);
}

/** Imports another page of a stored PDF, which the two projects then share. */
export async function importNextPage(
  session: ImportSession,
  pdfUri: string,
  after: number,
): Promise<ImageSource> {
  const pageCount = await countPages(session, pdfUri);
  if (pageCount === 1) throw new PictureFault('onePage', 'Choose the file of the next sheet.');
  return importPage(session, pdfUri, pageCount, (after % pageCount) + 1);
}
