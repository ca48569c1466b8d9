import { fitName, getNameFromFile } from '@/core/parsing/parseName';
import { findPageTitle } from '@/core/sheets/findPageTitle';
import type { ImageSheet, ImageSheetSource, Sheet, SheetDraft } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';
import type { PageQuestion } from '@/types/pictures.types';

import { ask, type ImportSession } from './importSession';
import { checkSheetCount, needsPassword, PictureFault, refuseForRoom } from './PictureFault';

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

const askForPages = (
  session: ImportSession,
  question: Omit<PageQuestion, 'onAnswer'>,
): Promise<number[]> => ask(session, (onAnswer) => ({ kind: 'page', ...question, onAnswer }));

async function importPage(
  session: ImportSession,
  pdfUri: string,
  pdfPage: number,
  fraction?: number,
): Promise<ImageSheetSource> {
  const { services, signal, show, made } = session;
  show({ kind: 'working', label: `Drawing page ${pdfPage}…`, fraction });
  const { isIncomplete, ...raster } = await services.rasterisePdf(pdfUri, pdfPage, { signal });
  made.push(raster.localUri);
  if (isIncomplete)
    await ask(session, (onAnswer) => ({ kind: 'incomplete', page: pdfPage, onAnswer }));
  return {
    source: 'image',
    image: { ...raster, mime: 'pdf', pdfPage, pdfUri, reduction: 1, straightening: null },
    scale: null,
  };
}

/** Imports `pages` of a PDF that has several, and names each after its title. */
async function importPages(
  session: ImportSession,
  pdfUri: string,
  fileName: string | null,
  pages: number[],
): Promise<SheetDraft[]> {
  const { services, signal } = session;
  const drafts: SheetDraft[] = [];
  for (const page of pages) {
    const fraction = pages.length > 1 ? drafts.length / pages.length : undefined;
    const source = await importPage(session, pdfUri, page, fraction);
    const lines = await services.readPageLines(pdfUri, page, { signal }).catch(() => []);
    drafts.push({ ...source, name: fitName(findPageTitle(lines) ?? `Page ${page}`), fileName });
  }
  return drafts;
}

export async function importPdf(session: ImportSession, file: PickedFile): Promise<SheetDraft[]> {
  const { files, device } = session.services;
  const pdfUri = `${device.newId()}.pdf`;
  session.made.push(pdfUri);
  await files.adopt(pdfUri, file.uri).catch(refuseForRoom);
  const pageCount = await countPages(session, pdfUri);
  if (pageCount === 1) {
    const source = await importPage(session, pdfUri, 1);
    return [{ ...source, name: getNameFromFile(file.name), fileName: file.name }];
  }
  const pages = await askForPages(session, { pdfUri, pageCount, suggested: 1, usedPages: [] });
  return importPages(session, pdfUri, file.name, pages);
}

export interface SheetImport {
  drafts: SheetDraft[];
  /** The first chosen page that the project already has. */
  existingSheet?: Sheet;
}

/** Imports other pages of the PDF that `from` shows, except those that are among `sheets`. */
export async function importNextPages(
  session: ImportSession,
  from: ImageSheet,
  sheets: readonly Sheet[],
): Promise<SheetImport | null> {
  const { pdfUri, pdfPage } = from.image;
  if (pdfUri === null || pdfPage === null) return null;
  const pageCount = await countPages(session, pdfUri);
  if (pageCount === 1) throw new PictureFault('onePage', 'Choose the file of the next sheet.');

  const sheetsByPage = new Map<number, Sheet>();
  for (const sheet of sheets) {
    const isSamePdf = sheet.source === 'image' && sheet.image.pdfUri === pdfUri;
    if (isSamePdf && sheet.image.pdfPage !== null) sheetsByPage.set(sheet.image.pdfPage, sheet);
  }
  const suggested = (pdfPage % pageCount) + 1;
  const pages = await askForPages(session, {
    pdfUri,
    pageCount,
    suggested,
    usedPages: [...sheetsByPage.keys()],
  });
  const newPages = pages.filter((page) => !sheetsByPage.has(page));
  checkSheetCount(sheets.length + newPages.length);
  return {
    drafts: await importPages(session, pdfUri, from.fileName, newPages),
    existingSheet: pages.map((page) => sheetsByPage.get(page)).find(Boolean),
  };
}
