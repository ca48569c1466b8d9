import { fetchBytes } from '@/services/files/fetchBytes';
import type { Caller } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import type { PdfWorkers } from './openDocument';
import { withPdfData } from './pdfData';
import { pdfJobs, type PdfJobs } from './pdfJobs';

export function createInPageCaller(
  files: FileStore,
  startWorkers: () => Promise<PdfWorkers>,
): Caller<PdfJobs> {
  const readFile = withPdfData(files.read, fetchBytes);
  return (name, input, { signal = new AbortController().signal } = {}) =>
    pdfJobs[name](input as never, { signal, readFile, startWorkers }) as never;
}
