import { createOfflineFault } from '@/core/pictures/PictureFault';
import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import type { PdfWorkers } from './openDocument';
import type { PdfJobs } from './pdfJobs';

// `metro.config.js` copies both to `public/vendor/`.
const PARSER_URL = '/vendor/pdf.worker.mjs';
const RENDERER_URL = '/vendor/pdf.renderer.mjs';

function refuseOffline(): never {
  throw createOfflineFault();
}

/** Resolves at the worker's first message, which pdf.js sends once it is ready. */
const startWorker = (url: string): Promise<Worker> =>
  new Promise<Worker>((resolve, reject) => {
    const worker = new Worker(url, { type: 'module' });
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', reject, { once: true });
  }).catch(refuseOffline);

async function startWorkers(): Promise<PdfWorkers> {
  const [parser, renderer] = await Promise.all([PARSER_URL, RENDERER_URL].map(startWorker));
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
      return refuseOffline();
    }
  }

  return (name, input, options) =>
    (loading ??= loadCaller()).then((call) => call(name, input, options));
}
