import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
  type PageViewport,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { RASTER_EDGE } from '@/core/pictures/workingSize';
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

export interface OpenDocument extends PdfAccess {
  document: Promise<PDFDocumentProxy>;
  /** A decoder or a character map failed to load. pdf.js omits what needs it, and does not retry. */
  isDataMissing: boolean;
  lastPage?: PDFPageProxy;
  idleTimer?: ReturnType<typeof setTimeout>;
  destroy(): void;
}

/** The one on the stage, and one that is being imported over it. */
const MAX_OPEN_DOCUMENTS = 2;
const IDLE_MS = 3 * 60_000;
const CLOSING_MS = 1000;
const DATA_FOLDERS = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };

function terminateWorkers(workers?: PdfWorkers): void {
  workers?.parser.terminate();
  workers?.renderer.terminate();
}

function loadDocument(
  { uri, password }: PdfAccess,
  data: Uint8Array,
  { readFile, startWorkers }: PdfJob,
): OpenDocument {
  class BinaryDataFactory {
    async fetch(request: {
      kind: keyof typeof DATA_FOLDERS;
      filename: string;
    }): Promise<Uint8Array> {
      try {
        return await readFile(`./${DATA_FOLDERS[request.kind]}/${request.filename}`);
      } catch (error) {
        // A system font replaces a missing standard font.
        if (request.kind !== 'standardFontDataUrl') opened.isDataMissing = true;
        throw error;
      }
    }
  }
  const verbosity = VerbosityLevel.ERRORS;
  const starting = Promise.resolve(startWorkers?.());
  const loading = starting.then((workers) => {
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
  const opened: OpenDocument = {
    uri,
    password,
    isDataMissing: false,
    document: loading.then((task) => task.promise),
    destroy() {
      loading.then((task) => task.destroy()).catch(() => null);
      // A parser that is stuck in a bad file never answers, so its answer is not waited for.
      setTimeout(() => starting.then(terminateWorkers, () => null), CLOSING_MS);
    },
  };
  return opened;
}

/** The one used longest ago is first. */
const documents = new Set<OpenDocument>();

export function closeDocument(opened: OpenDocument): void {
  clearTimeout(opened.idleTimer);
  if (documents.delete(opened)) opened.destroy();
}

/** The file of each job that is running. */
const runningJobs = new Set<{ uri: string }>();

/** pdf.js never answers the calls to a destroyed document, so one that a job uses stays open. */
function closeSurplusDocuments(): void {
  const busyUris = new Set([...runningJobs].map(({ uri }) => uri));
  const surplus = [...documents].slice(0, -MAX_OPEN_DOCUMENTS);
  surplus.filter(({ uri }) => !busyUris.has(uri)).forEach(closeDocument);
}

/** Keeps the document of `runJob` open until that job settles or is cancelled. */
export const retainDocument =
  <Access extends PdfAccess, Output>(runJob: (access: Access, job: PdfJob) => Promise<Output>) =>
  async (access: Access, job: PdfJob): Promise<Output> => {
    const entry = { uri: access.uri };
    function releaseDocument(): void {
      job.signal.removeEventListener('abort', releaseDocument);
      runningJobs.delete(entry);
      closeSurplusDocuments();
    }
    runningJobs.add(entry);
    job.signal.addEventListener('abort', releaseDocument);
    return runJob(access, job).finally(releaseDocument);
  };

const findDocument = (access: PdfAccess): OpenDocument | undefined =>
  [...documents].find(({ uri, password }) => uri === access.uri && password === access.password);

/** A document stays open, because each zoom draws its page again and a phone sends files slowly. */
export async function openDocument(access: PdfAccess, job: PdfJob): Promise<OpenDocument> {
  const found = findDocument(access);
  if (found) return markUsed(found);
  const data = await job.readFile(access.uri, job.signal);
  // Another job may have opened it during the read.
  return markUsed(findDocument(access) ?? loadDocument(access, data, job));
}

function markUsed(opened: OpenDocument): OpenDocument {
  documents.delete(opened);
  documents.add(opened);
  closeSurplusDocuments();

  clearTimeout(opened.idleTimer);
  opened.idleTimer = setTimeout(() => opened.lastPage?.cleanup(), IDLE_MS);
  opened.document.catch(() => closeDocument(opened));
  return opened;
}

/** Maps the page's user space to the pixels of its raster, with rotation and /UserUnit applied. */
export function getRasterViewport(page: PDFPageProxy): PageViewport {
  const { width, height } = page.getViewport({ scale: 1 });
  return page.getViewport({ scale: RASTER_EDGE / Math.max(width, height) });
}

export async function openPage(access: PageAccess, job: PdfJob): Promise<PDFPageProxy> {
  const opened = await openDocument(access, job);
  const page = await (await opened.document).getPage(access.page);
  // Leafing through a scanned set would otherwise hold every decoded page.
  if (opened.lastPage !== page) opened.lastPage?.cleanup();
  return (opened.lastPage = page);
}
