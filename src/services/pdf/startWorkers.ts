import { createOfflineFault } from '@/core/pictures/PictureFault';

import type { PdfWorkers } from './openDocument';

/** Resolves at the worker's first message, which pdf.js sends once it is ready. */
const startWorker = (url: string): Promise<Worker> =>
  new Promise<Worker>((resolve, reject) => {
    const worker = new Worker(url, { type: 'module' });
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', () => reject(createOfflineFault()), { once: true });
  });

export async function startWorkers(): Promise<PdfWorkers> {
  // `metro.config.js` copies both scripts to `public/vendor/`.
  const [parser, renderer] = await Promise.all(
    ['/vendor/pdf.worker.mjs', '/vendor/pdf.renderer.mjs'].map(startWorker),
  );
  return { parser, renderer };
}
