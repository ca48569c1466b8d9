import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Job } from '@/types/bridge.types';

export interface PdfWorkers {
  parser: Worker;
  renderer: Worker;
}

export interface PdfJob extends Pick<Job, 'signal' | 'readFile'> {
  /** Gives each document its own workers. Undefined in a phone's web view. */
  startWorkers?: () => Promise<PdfWorkers>;
}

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
  idleTimer?: ReturnType<typeof setTimeout>;
  close(): void;
}

/** The one on the stage, and one that is being imported over it. */
const MOST_OPEN = 2;
const IDLE_MS = 3 * 60_000;
const CLOSING_MS = 1000;
const DATA_FOLDERS = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };

function terminateWorkers(workers?: PdfWorkers): void {
  workers?.parser.terminate();
  workers?.renderer.terminate();
}

function loadDocument(
  { uri, password }: PdfAccess,
  { readFile, startWorkers }: PdfJob,
): OpenDocument {
  // Without its decoders, pdf.js draws a scanned page blank and reports nothing.
  class BinaryDataFactory {
    fetch(wanted: { kind: keyof typeof DATA_FOLDERS; filename: string }): Promise<Uint8Array> {
      return readFile(`./${DATA_FOLDERS[wanted.kind]}/${wanted.filename}`);
    }
  }
  const verbosity = VerbosityLevel.ERRORS;
  const starting = Promise.resolve(startWorkers?.());
  const loading = Promise.all([readFile(uri), starting]).then(([data, workers]) => {
    const worker = PDFWorker.create({ port: workers?.parser, verbosity });
    if (workers) GlobalWorkerOptions.rendererPorts = [workers.renderer];
    return getDocument({
      data,
      password,
      worker,
      verbosity,
      BinaryDataFactory,
      useWorkerFetch: false,
    });
  });
  return {
    uri,
    password,
    document: loading.then((task) => task.promise),
    close() {
      loading.then((task) => task.destroy()).catch(() => null);
      // A parser that is stuck in a bad file never answers, so its answer is not waited for.
      setTimeout(() => starting.then(terminateWorkers, () => null), CLOSING_MS);
    },
  };
}

/** The one used longest ago is first. */
const documents = new Set<OpenDocument>();

function forget(opened: OpenDocument): void {
  clearTimeout(opened.idleTimer);
  if (documents.delete(opened)) opened.close();
}

/** A document stays open for a while, because each zoom draws its page again. */
export function openDocument(access: PdfAccess, job: PdfJob): OpenDocument {
  const opened =
    [...documents].find(
      ({ uri, password }) => uri === access.uri && password === access.password,
    ) ?? loadDocument(access, job);
  documents.delete(opened);
  [...documents.add(opened)].slice(0, -MOST_OPEN).forEach(forget);

  clearTimeout(opened.idleTimer);
  opened.idleTimer = setTimeout(() => forget(opened), IDLE_MS);
  opened.document.catch(() => forget(opened));
  return opened;
}

export async function openPage(access: PageAccess, job: PdfJob): Promise<PDFPageProxy> {
  const opened = openDocument(access, job);
  const page = await (await opened.document).getPage(access.page);
  // Leafing through a scanned set would otherwise hold every decoded page.
  if (opened.lastPage !== page) opened.lastPage?.cleanup();
  return (opened.lastPage = page);
}
