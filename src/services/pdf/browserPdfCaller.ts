import { PictureFault } from '@/core/pictures/PictureFault';
import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import type { PdfJobs } from './pdfJobs';

function refuseOffline(): never {
  throw new PictureFault('unopened', 'The PDF reader did not load. Check your connection.');
}

/** pdf.js is loaded by the first call, so that the app starts without it. */
export const createBrowserPdfCaller =
  (files: FileStore): Caller<PdfJobs> =>
  async (name, input, options) => {
    const { inPageCaller } = await import('./inPageCaller').catch(refuseOffline);
    return inPageCaller(files)(name, input, options) as never;
  };
