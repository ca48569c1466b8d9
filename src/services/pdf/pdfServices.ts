import { storePicture } from '@/services/pictures/storePicture';
import type { Caller } from '@/types/bridge.types';
import type { PdfServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

import type { PdfAccess } from './openDocument';
import type { PdfJobs } from './pdfJobs';

export function createPdfServices(base: BaseServices, call: Caller<PdfJobs>): PdfServices {
  // Never written down, so a password is in no saved project and no backup.
  const passwords = new Map<string, string | undefined>();
  const accessTo = (uri: string): PdfAccess => ({ uri, password: passwords.get(uri) });

  return {
    preloadPdfReader: () => void call('preloadReader', undefined).catch(() => null),
    async openPdf(uri, { password = passwords.get(uri), signal } = {}) {
      const pageCount = await call('countPages', { uri, password }, { signal });
      passwords.set(uri, password);
      return pageCount;
    },
    async rasterisePdf(uri, page, { crop, signal } = {}) {
      const drawn = await call('drawPage', { ...accessTo(uri), page, crop }, { signal });
      return { ...(await storePicture(base, 'png', drawn)), pageSize: drawn.pageSize };
    },
    readPageText: async ({ pdfUri, pdfPage }) =>
      pdfUri === null || pdfPage === null
        ? []
        : call('readText', { ...accessTo(pdfUri), page: pdfPage }),
  };
}
