import {
  getDocument,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Job } from '@/types/bridge.types';

export type PdfJob = Pick<Job, 'signal' | 'readFile'>;

export interface PdfAccess {
  uri: string;
  password?: string;
}

export interface PageAccess extends PdfAccess {
  page: number;
}

interface OpenDocument extends PdfAccess {
  document: Promise<PDFDocumentProxy>;
  lastPage?: PDFPageProxy;
  close(): void;
}

const IDLE_MS = 3 * 60_000;
const CLOSING_MS = 1000;
const DATA_FOLDERS = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };

function load({ uri, password }: PdfAccess, { readFile }: PdfJob): OpenDocument {
  // Without its decoders, pdf.js draws a scanned page blank and reports nothing.
  class BinaryDataFactory {
    fetch(wanted: { kind: keyof typeof DATA_FOLDERS; filename: string }): Promise<Uint8Array> {
      return readFile(`./${DATA_FOLDERS[wanted.kind]}/${wanted.filename}`);
    }
  }
  const verbosity = VerbosityLevel.ERRORS;
  const worker = PDFWorker.create({ verbosity });
  const loading = readFile(uri).then((data) =>
    getDocument({ data, password, worker, verbosity, BinaryDataFactory, useWorkerFetch: false }),
  );
  return {
    uri,
    password,
    document: loading.then((task) => task.promise),
    close() {
      void Promise.allSettled([loading.then((task) => task.destroy())]);
      // A worker that is stuck in a bad file never answers, so its answer is not waited for.
      setTimeout(() => worker.destroy(), CLOSING_MS);
    },
  };
}

let current: OpenDocument | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function closeCurrent(): void {
  current?.close();
  current = undefined;
}

/** The last document stays open for a while, because each zoom draws its page again. */
export function openDocument(access: PdfAccess, job: PdfJob): OpenDocument {
  clearTimeout(idleTimer);
  idleTimer = setTimeout(closeCurrent, IDLE_MS);
  if (current?.uri === access.uri && current.password === access.password) return current;

  closeCurrent();
  const opened = load(access, job);
  opened.document.catch(() => current === opened && closeCurrent());
  return (current = opened);
}

export async function openPage(access: PageAccess, job: PdfJob): Promise<PDFPageProxy> {
  const opened = openDocument(access, job);
  const page = await (await opened.document).getPage(access.page);
  // Leafing through a scanned set would otherwise hold every decoded page.
  if (opened.lastPage !== page) opened.lastPage?.cleanup();
  return (opened.lastPage = page);
}
