import { GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import { withPdfData } from './pdfData';
import { pdfJobs, type PdfJobs } from './pdfJobs';

// Drawing stays off the main thread too, so a finger is never held up by a redraw.
GlobalWorkerOptions.rendererSrc = '/vendor/pdf.renderer.mjs';

const download = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export function inPageCaller(
  files: FileStore,
  startParser: () => Promise<Worker>,
): Caller<PdfJobs> {
  const readFile = withPdfData(files.read, download);
  return (name, input, { signal = new AbortController().signal } = {}) =>
    pdfJobs[name](input as never, { signal, readFile, startParser }) as never;
}
