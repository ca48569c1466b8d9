import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createOfflineFault, damagedFile } from '@/core/pictures/PictureFault';
import { JPEG_QUALITY, scaledSize } from '@/core/pictures/workingSize';
import { findPrintedScales } from '@/core/scale/findPrintedScales';
import type { Size } from '@/types/geometry.types';
import type { PageCrop } from '@/types/pictures.types';
import type { PageScales } from '@/types/scale.types';

import {
  closeDocument,
  getRasterViewport,
  openDocument,
  openPage,
  retainDocument,
  type PageAccess,
  type PdfAccess,
  type PdfJob,
} from './openDocument';
import { readOperators } from './readOperators';
import { getRasterBox, readTextLines } from './readTextLines';
import type { ViewportMeasure } from './structure/readMeasures';

const METRES_PER_POINT = 0.0254 / 72;
const BLANK_SAMPLE = { width: 256, height: 256 };
const MIN_SCAN_PIXELS = 2_000_000;
const SCAN_ASPECT_TOLERANCE = 0.05;

interface DrawnPage extends Size {
  bytes: Uint8Array;
  format: 'jpeg' | 'png';
  pageSize: Size;
  isImageMissing: boolean;
}

const countPages = async (access: PdfAccess, job: PdfJob): Promise<number> =>
  (await (await openDocument(access, job)).document).numPages;

/** In metres, with the page's rotation and /UserUnit applied. */
function getPageSize(page: PDFPageProxy): Size {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width: width * METRES_PER_POINT, height: height * METRES_PER_POINT };
}

function isBlank(canvas: HTMLCanvasElement): boolean {
  const { width, height } = BLANK_SAMPLE;
  const context = Object.assign(document.createElement('canvas'), BLANK_SAMPLE).getContext('2d');
  if (!context) return false;
  context.drawImage(canvas, 0, 0, width, height);
  return context.getImageData(0, 0, width, height).data.every((value) => value === 255);
}

const getElongation = ({ width, height }: Size): number => Math.max(width / height, height / width);

/** True for a large `image` that has the proportions of `page`, in either orientation. */
const isScanOfPage = (image: Size | null, page: Size): boolean =>
  image !== null &&
  image.width * image.height >= MIN_SCAN_PIXELS &&
  Math.abs(getElongation(image) / getElongation(page) - 1) < SCAN_ASPECT_TOLERANCE;

async function drawPage(
  { crop: { zoom, box } = { zoom: 1 }, ...access }: PageAccess & { crop?: PageCrop },
  job: PdfJob,
): Promise<DrawnPage> {
  const opened = await openDocument(access, job);
  const page = await openPage(access, job);
  job.signal.throwIfAborted();
  const raster = getRasterViewport(page);
  const scale = zoom * raster.scale;
  const size = box
    ? scaledSize({ width: box.maxX - box.minX, height: box.maxY - box.minY }, zoom)
    : scaledSize(raster, zoom);
  const offset = box && { offsetX: -box.minX * zoom, offsetY: -box.minY * zoom };

  const canvas = Object.assign(document.createElement('canvas'), size);
  try {
    const rendering = page.render({ canvas, viewport: page.getViewport({ scale, ...offset }) });
    job.signal.onabort = () => rendering.cancel();
    await rendering.promise.finally(() => (job.signal.onabort = null));
    if (opened.isDataMissing) {
      closeDocument(opened);
      throw createOfflineFault();
    }
    // pdf.js stores null for an image that it could not decode, and draws the rest.
    const isImageMissing = [...page.objs].some(([, data]) => data === null);
    if (isImageMissing && !box && isBlank(canvas)) throw damagedFile();

    // A scan's noise makes a PNG large, and slow to encode and decode.
    const format = [...page.objs].some(([, data]) => isScanOfPage(data, raster)) ? 'jpeg' : 'png';
    const blob = await new Promise<Blob | null>((resolve) =>
      canvas.toBlob(resolve, `image/${format}`, JPEG_QUALITY),
    );
    if (!blob) throw new Error('The page could not be saved as a picture');
    return {
      ...size,
      bytes: new Uint8Array(await blob.arrayBuffer()),
      format,
      pageSize: getPageSize(page),
      isImageMissing,
    };
  } finally {
    // Safari limits the memory of all canvases together, and is slow to collect unused ones.
    canvas.width = 0;
  }
}

async function readScales(
  { measures, ...access }: PageAccess & { measures: ViewportMeasure[] },
  job: PdfJob,
): Promise<PageScales> {
  const lines = await readTextLines(access, job);
  const page = await openPage(access, job);
  const viewports = measures.map(({ rectangle, metresPerUnit, unit }) => ({
    box: getRasterBox(page, rectangle),
    ratio: metresPerUnit / (METRES_PER_POINT * page.userUnit),
    unit,
  }));
  return findPrintedScales({ lines, viewports, pageSize: getPageSize(page) });
}

/** Calling any job loads pdf.js, so this one has no work of its own. */
const preloadReader = async (): Promise<null> => null;

/** All that needs pdf.js. It runs in the browser's page, or in a phone's hidden web view. */
export const pdfJobs = {
  preloadReader,
  countPages: retainDocument(countPages),
  drawPage: retainDocument(drawPage),
  readOperators: retainDocument(readOperators),
  readTextLines: retainDocument(readTextLines),
  readScales: retainDocument(readScales),
};

export type PdfJobs = typeof pdfJobs;
