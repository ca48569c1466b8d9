import { createOfflineFault } from '@/core/pictures/PictureFault';
import { createWorkerCaller } from '@/services/bridge/workerCaller';
import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import type { PdfJobs } from './pdfJobs';
import type { PlanJobs } from './planJobs';
import { startWorkers } from './startWorkers';

/** pdf.js is loaded by the first call, so that the app starts without it. */
export function createBrowserPdfCaller(files: FileStore): Caller<PdfJobs> {
  let loading: Promise<Caller<PdfJobs>> | undefined;

  async function loadCaller(): Promise<Caller<PdfJobs>> {
    try {
      // The first document's workers start in parallel with the import.
      const [{ createInPageCaller }, ...unused] = await Promise.all([
        import('./inPageCaller'),
        startWorkers(),
      ]);
      return createInPageCaller(files, async () => unused.pop() ?? startWorkers());
    } catch {
      loading = undefined;
      throw createOfflineFault();
    }
  }

  return (name, input, options) =>
    (loading ??= loadCaller()).then((call) => call(name, input, options));
}

export const createBrowserPlanCaller = (
  files: FileStore,
  callPdf: Caller<PdfJobs>,
): Caller<PlanJobs> =>
  createWorkerCaller(
    files,
    () => new Worker(new URL('./planWorker', window.location.href)),
    callPdf,
  );
