import { PictureFault } from '@/core/pictures/PictureFault';
import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import type { PdfJobs } from './pdfJobs';

/** `metro.config.js` puts it there. */
const PARSER_URL = '/vendor/pdf.worker.mjs';

function refuseOffline(): never {
  throw new PictureFault('unopened', 'The PDF reader did not load. Check your connection.');
}

const startParser = (): Promise<Worker> =>
  new Promise<Worker>((resolve, reject) => {
    const parser = new Worker(PARSER_URL, { type: 'module' });
    parser.addEventListener('message', () => resolve(parser), { once: true });
    parser.addEventListener('error', reject, { once: true });
  }).catch(refuseOffline);

/** pdf.js is loaded by the first call, so that the app starts without it. */
export function createBrowserPdfCaller(files: FileStore): Caller<PdfJobs> {
  let loading: Promise<Caller<PdfJobs>> | undefined;

  async function load(): Promise<Caller<PdfJobs>> {
    try {
      // The first parser starts while the rest loads, instead of after it.
      const [{ inPageCaller }, ...unused] = await Promise.all([
        import('./inPageCaller'),
        startParser(),
      ]);
      return inPageCaller(files, async () => unused.pop() ?? startParser());
    } catch {
      loading = undefined;
      return refuseOffline();
    }
  }

  return (name, input, options) => (loading ??= load()).then((call) => call(name, input, options));
}
