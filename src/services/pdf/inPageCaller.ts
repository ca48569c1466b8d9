import { GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import { withPdfData } from './pdfData';
import { pdfJobs, type PdfJobs } from './pdfJobs';

// Both parsing and drawing stay off the main thread. `metro.config.js` puts the files here.
GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.mjs';
GlobalWorkerOptions.rendererSrc = '/vendor/pdf.renderer.mjs';

const download = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const inPageCaller =
  (files: FileStore): Caller<PdfJobs> =>
  (name, input, { signal = new AbortController().signal } = {}) =>
    pdfJobs[name](input as never, { signal, readFile: withPdfData(files.read, download) }) as never;
