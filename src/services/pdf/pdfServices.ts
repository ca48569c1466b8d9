import { NO_SCALES } from '@/core/scale/findPrintedScales';
import { storePicture } from '@/services/pictures/storePicture';
import type { Caller } from '@/types/bridge.types';
import type { PdfServices } from '@/types/pictures.types';
import type { PlanPage } from '@/types/plan.types';
import type { BaseServices } from '@/types/services.types';

import type { PdfAccess } from './openDocument';
import type { PdfJobs } from './pdfJobs';
import type { PlanJobs } from './planJobs';
import type { StructureJobs } from './structure/structureJobs';

/** pdf.js opens files that pdf-lib refuses, so a failure of `callStructure` fails no request. */
export function createPdfServices(
  base: BaseServices,
  call: Caller<PdfJobs>,
  callStructure: Caller<StructureJobs>,
  callPlan: Caller<PlanJobs>,
): PdfServices {
  // Never written down, so a password is in no saved project and no backup.
  const passwords = new Map<string, string | undefined>();
  const accessTo = (uri: string): PdfAccess => ({ uri, password: passwords.get(uri) });
  const addPassword = (page: PlanPage): PlanPage & PdfAccess => ({
    ...page,
    ...accessTo(page.uri),
  });
  let indexing: Promise<unknown> = Promise.resolve();

  return {
    preloadPdfReader(purpose) {
      call('preloadReader', undefined).catch(() => null);
      if (purpose === 'import')
        callStructure('preloadStructureReader', undefined).catch(() => null);
    },
    async openPdf(uri, { password = passwords.get(uri), ...options } = {}) {
      const pageCount = await call('countPages', { uri, password }, options);
      passwords.set(uri, password);
      return pageCount;
    },
    async rasterisePdf(uri, page, { crop, signal } = {}) {
      const access = { ...accessTo(uri), page };
      const [drawn, isIntact] = await Promise.all([
        call('drawPage', { ...access, crop }, { signal }),
        crop ? true : callStructure('checkPage', access, { signal }).catch(() => true),
      ]);
      return {
        ...(await storePicture(base, drawn.format, drawn)),
        pageSize: drawn.pageSize,
        isIncomplete: drawn.isImageMissing || !isIntact,
      };
    },
    async readPageScales({ pdfUri, pdfPage }, { isLowPriority, ...options } = {}) {
      if (pdfUri === null || pdfPage === null) return NO_SCALES;
      if (isLowPriority) await indexing;
      const access = { ...accessTo(pdfUri), page: pdfPage };
      const measures = await callStructure('readMeasures', access, options).catch(() => []);
      return call('readScales', { ...access, measures }, options);
    },
    indexPlanLines(page, options) {
      const index = callPlan('indexPlanLines', addPassword(page), options);
      indexing = Promise.allSettled([index]).then(() => null);
      return index;
    },
    indexPlanWalls: (page, options) => callPlan('indexPlanWalls', addPassword(page), options),
    preparePlanRooms: (page) => callPlan('preparePlanRooms', addPassword(page)),
    outlinePlanRoom: (page, query, options) =>
      callPlan('outlinePlanRoom', { ...addPassword(page), query }, options),
    outlinePlanRooms: (page, query, options) =>
      callPlan('outlinePlanRooms', { ...addPassword(page), query }, options),
    readPageLines: (uri, page, options) =>
      call('readTextLines', { ...accessTo(uri), page }, options),
  };
}
