import { ParseSpeeds, PDFDocument, type PDFPageLeaf } from '@cantoo/pdf-lib';

import type { PageAccess, PdfAccess } from '@/services/pdf/openDocument';
import type { Job } from '@/types/bridge.types';

import { isPageIntact } from './isPageIntact';
import { readMeasures, type ViewportMeasure } from './readMeasures';

/** A parsed file is a second copy in memory, so it is kept only while pages are being added. */
const IDLE_MS = 30_000;

export type StructureJobs = {
  preloadStructureReader: () => Promise<null>;
  checkPage: (access: PageAccess, job: Job) => Promise<boolean>;
  readMeasures: (access: PageAccess, job: Job) => Promise<ViewportMeasure[]>;
};

/** Reads with pdf-lib what pdf.js does not expose: a page's `/VP` entry and its raw streams. */
export function createStructureJobs(
  readPdf: (access: PdfAccess, job: Job) => Promise<Uint8Array>,
): StructureJobs {
  let cached: { uri: string; document: Promise<PDFDocument> } | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const parseDocument = async (access: PdfAccess, job: Job): Promise<PDFDocument> =>
    PDFDocument.load(await readPdf(access, job), {
      password: access.password ?? '',
      parseSpeed: ParseSpeeds.Fast,
      updateMetadata: false,
    });

  async function loadPage(access: PageAccess, job: Job): Promise<PDFPageLeaf> {
    if (cached?.uri !== access.uri)
      cached = { uri: access.uri, document: parseDocument(access, job) };
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => (cached = undefined), IDLE_MS);
    try {
      return (await cached.document).getPage(access.page - 1).node;
    } catch (error) {
      cached = undefined;
      throw error;
    }
  }

  return {
    preloadStructureReader: async () => null,
    checkPage: async (access, job) => isPageIntact(await loadPage(access, job)),
    readMeasures: async (access, job) => readMeasures(await loadPage(access, job)),
  };
}
