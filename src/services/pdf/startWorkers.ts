import { createOfflineFault } from '@/core/pictures/PictureFault';

/** Resolves at the worker's first message, which pdf.js sends once it is ready. */
const startWorker = (url: string): Promise<Worker> =>
  new Promise<Worker>((resolve, reject) => {
    const worker = new Worker(url, { type: 'module' });
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', () => reject(createOfflineFault()), { once: true });
  });

// `metro.config.js` copies both scripts to `public/vendor/`.
export const startParser = (): Promise<Worker> => startWorker('/vendor/pdf.worker.mjs');
export const startRenderer = (): Promise<Worker> => startWorker('/vendor/pdf.renderer.mjs');
