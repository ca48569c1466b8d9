import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import type { PdfWorkers } from './openDocument';
import { withPdfData } from './pdfData';
import { pdfJobs, type PdfJobs } from './pdfJobs';

const download = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export function createInPageCaller(
  files: FileStore,
  startWorkers: () => Promise<PdfWorkers>,
): Caller<PdfJobs> {
  const readFile = withPdfData(files.read, download);
  return (name, input, { signal = new AbortController().signal } = {}) =>
    pdfJobs[name](input as never, { signal, readFile, startWorkers }) as never;
}
