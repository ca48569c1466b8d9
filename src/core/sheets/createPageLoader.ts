import { createSignal } from '@/core/signal';
import type { FileServices } from '@/types/files.types';
import type { PdfServices } from '@/types/pictures.types';
import type { Signal } from '@/types/signal.types';

import { createPageEntry, type PageEntry } from './searchPages';

const PREVIEW_CROP = { zoom: 0.25 };

/** What has been loaded so far, by page number. */
export interface LoadedPages {
  entries: ReadonlyMap<number, PageEntry>;
  /** Null for a page that could not be drawn. */
  previewUris: ReadonlyMap<number, string | null>;
}

export interface PageDemand {
  visiblePages: readonly number[];
  isSearching: boolean;
}

export interface PageLoader {
  loaded: Signal<LoadedPages>;
  setDemand(demand: PageDemand): void;
  /** Returns a function that stops loading and releases the previews. */
  start(): () => void;
}

interface PageJob {
  kind: 'text' | 'preview';
  page: number;
}

/** Visible pages come first, except that a search needs the text of all pages before any preview. */
function findNextJob(
  { entries, previewUris }: LoadedPages,
  demand: PageDemand,
  allPages: number[],
): PageJob | null {
  const unreadPage = [...demand.visiblePages, ...allPages].find((page) => !entries.has(page));
  const undrawnPage = demand.visiblePages.find((page) => !previewUris.has(page));
  const textJob = unreadPage === undefined ? null : ({ kind: 'text', page: unreadPage } as const);
  if (textJob && (demand.isSearching || demand.visiblePages.includes(textJob.page))) return textJob;
  return undrawnPage === undefined ? textJob : { kind: 'preview', page: undrawnPage };
}

/** Loads the text and the previews of a PDF's pages one job at a time, as pdf.js has one worker. */
export function createPageLoader(
  { files, rasterisePdf, readPageLines }: PdfServices & Pick<FileServices, 'files'>,
  pdfUri: string,
  pageCount: number,
): PageLoader {
  const allPages = Array.from({ length: pageCount }, (_, index) => index + 1);
  const loaded = createSignal<LoadedPages>({ entries: new Map(), previewUris: new Map() });
  const previewFiles: string[] = [];
  let demand: PageDemand = { visiblePages: [], isSearching: false };
  let running: { job: PageJob; controller: AbortController } | null = null;
  let isStarted = false;

  async function loadText(page: number, signal: AbortSignal): Promise<void> {
    const lines = await readPageLines(pdfUri, page, { signal }).catch(() => []);
    if (signal.aborted) return;
    const entries = new Map(loaded.get().entries).set(page, createPageEntry(page, lines));
    loaded.set({ ...loaded.get(), entries });
  }

  async function loadPreview(page: number, signal: AbortSignal): Promise<void> {
    const uri = await rasterisePdf(pdfUri, page, { crop: PREVIEW_CROP, signal })
      .then(({ localUri }) => {
        previewFiles.push(localUri);
        return files.locate(localUri);
      })
      .catch(() => null);
    if (signal.aborted) return;
    loaded.set({ ...loaded.get(), previewUris: new Map(loaded.get().previewUris).set(page, uri) });
  }

  async function runJobs(): Promise<void> {
    if (running) return;
    while (isStarted) {
      const job = findNextJob(loaded.get(), demand, allPages);
      if (!job) return;
      running = { job, controller: new AbortController() };
      await (job.kind === 'text' ? loadText : loadPreview)(job.page, running.controller.signal);
      running = null;
    }
    loaded.set({ ...loaded.get(), previewUris: new Map() });
    await Promise.all(previewFiles.splice(0).map((name) => files.release(name)));
  }

  return {
    loaded,
    setDemand(nextDemand) {
      demand = nextDemand;
      const isObsolete =
        running?.job.kind === 'preview' && !demand.visiblePages.includes(running.job.page);
      if (isObsolete) running?.controller.abort();
      if (isStarted) void runJobs();
    },
    start() {
      isStarted = true;
      void runJobs();
      return () => {
        isStarted = false;
        running?.controller.abort();
        void runJobs();
      };
    },
  };
}
