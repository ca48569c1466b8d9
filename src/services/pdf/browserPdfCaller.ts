import { createOfflineFault } from '@/core/pictures/PictureFault';
import { createWorkerCaller } from '@/services/bridge/workerCaller';
import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import type { PdfWorkers } from './openDocument';
import type { PdfJobs } from './pdfJobs';
import type { PlanJobs } from './planJobs';
import { startParser, startRenderer } from './startWorkers';

async function startWorkers(): Promise<PdfWorkers> {
  const [parser, renderer] = await Promise.all([startParser(), startRenderer()]);
  return { parser, renderer };
}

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

export const createBrowserPlanCaller = (files: FileStore): Caller<PlanJobs> =>
  createWorkerCaller(
    {
      ...files,
      read: async (name) => (await import('./inPageCaller')).createFileReader(files)(name),
    },
    () => new Worker(new URL('./planWorker', window.location.href)),
  );
