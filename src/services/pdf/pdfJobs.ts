import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { textLines } from '@/core/pictures/textLines';
import { RASTER_EDGE, scaledSize } from '@/core/pictures/workingSize';
import type { Size } from '@/types/geometry.types';
import type { PageCrop } from '@/types/pictures.types';

import {
  openDocument,
  openPage,
  type PageAccess,
  type PdfAccess,
  type PdfJob,
} from './openDocument';

const METRES_PER_POINT = 0.0254 / 72;

const countPages = async (access: PdfAccess, job: PdfJob): Promise<number> =>
  (await openDocument(access, job).document).numPages;

async function drawPage(
  { crop: { zoom, box } = { zoom: 1 }, ...access }: PageAccess & { crop?: PageCrop },
  job: PdfJob,
): Promise<Size & { bytes: Uint8Array; pageSize: Size }> {
  const page = await openPage(access, job);
  job.signal.throwIfAborted();
  // A viewport has the page's rotation and /UserUnit applied.
  const paper = page.getViewport({ scale: 1 });
  const scale = (zoom * RASTER_EDGE) / Math.max(paper.width, paper.height);
  const size = box
    ? scaledSize({ width: box.maxX - box.minX, height: box.maxY - box.minY }, zoom)
    : scaledSize(paper, scale);
  const offset = box && { offsetX: -box.minX * zoom, offsetY: -box.minY * zoom };

  const canvas = Object.assign(document.createElement('canvas'), size);
  try {
    const rendering = page.render({ canvas, viewport: page.getViewport({ scale, ...offset }) });
    job.signal.onabort = () => rendering.cancel();
    await rendering.promise.finally(() => (job.signal.onabort = null));
    const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
    if (!png) throw new Error('The page could not be saved as a picture');
    return {
      ...size,
      bytes: new Uint8Array(await png.arrayBuffer()),
      pageSize: { width: paper.width * METRES_PER_POINT, height: paper.height * METRES_PER_POINT },
    };
  } finally {
    // Safari limits the memory of all canvases together, and is slow to collect unused ones.
    canvas.width = 0;
  }
}

async function readText(access: PageAccess, job: PdfJob): Promise<string[]> {
  const page = await openPage(access, job);
  const upright = page.getViewport({ scale: 1 / page.userUnit }).transform;
  const [{ items }, notes] = await Promise.all([page.getTextContent(), page.getAnnotations()]);
  const runs = items
    .filter((item) => 'str' in item)
    .map(({ str, transform, width, height }) => {
      const [a, b, , , x, y] = Util.transform(upright, transform);
      return { text: str, x, y, angle: Math.atan2(b, a), width, height };
    });
  // AutoCAD draws its own fonts as strokes, and keeps their words in annotations.
  const noted: string[] = notes.flatMap(({ contentsObj }) => contentsObj?.str.match(/.+/g) ?? []);
  return [...textLines(runs), ...noted];
}

/** Calling any job loads pdf.js, so this one has no work of its own. */
const preloadReader = async (): Promise<null> => null;

/** All that needs pdf.js. It runs in the browser's page, or in a phone's hidden web view. */
export const pdfJobs = { preloadReader, countPages, drawPage, readText };

export type PdfJobs = typeof pdfJobs;
