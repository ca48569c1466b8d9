import { decodePng } from '@/core/pictures/decoding/decodePng';
import { decodeTiffPage } from '@/core/pictures/decoding/decodeTiff';
import {
  getPixelAspect,
  getTag,
  listTiffPages,
  readTiffPixelSize,
} from '@/core/pictures/decoding/tiffTags';
import { renderSamples, type SampleGrid } from '@/core/pictures/renderSamples';
import { scaledSize, WORKING_EDGE } from '@/core/pictures/workingSize';
import { clearCanvas, encodeCanvas } from '@/services/pixels/canvas';
import type { Job } from '@/types/bridge.types';
import type { Size } from '@/types/geometry.types';
import type { DecodedPicture, DecodeRequest } from '@/types/pictures.types';

type Rendering = Size & Pick<DecodedPicture, 'reduction' | 'pixelSize'> & { bytes: Uint8Array };

const IDLE_MS = 60_000;
/** The canvas transform `[a, b, c, d]` for each value of the TIFF tag Orientation except 1. */
const ORIENTATIONS: Record<number, number[] | undefined> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

let cachedFile: { uri: string; buffer: ArrayBuffer } | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

/** The page chooser reads one file many times, and a phone sends it slowly. */
async function readBuffer(uri: string, job: Job): Promise<ArrayBuffer> {
  if (cachedFile?.uri !== uri) {
    cachedFile = { uri, buffer: new Uint8Array(await job.readFile(uri, job.signal)).buffer };
  }
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => (cachedFile = undefined), IDLE_MS);
  return cachedFile.buffer;
}

/** Renders `grid` upright, with square pixels, as a PNG of at most `maxEdge` px a side. */
async function renderGrid(
  grid: SampleGrid,
  maxEdge: number,
  pixelAspect = 1,
  orientation = 1,
): Promise<Rendering> {
  const trueSize = { width: grid.width, height: grid.height * pixelAspect };
  const reduction = Math.max(1, pixelAspect, trueSize.width / maxEdge, trueSize.height / maxEdge);
  const { width, height } = scaledSize(trueSize, 1 / reduction);
  let context = clearCanvas({ width, height });
  context.putImageData(new ImageData(renderSamples(grid, { width, height }), width, height), 0, 0);

  const transform = ORIENTATIONS[orientation];
  if (transform) {
    const [a, b, c, d] = transform;
    const source = context.canvas;
    context = clearCanvas(a === 0 ? { width: height, height: width } : source);
    context.setTransform(a, b, c, d, context.canvas.width / 2, context.canvas.height / 2);
    context.drawImage(source, -width / 2, -height / 2);
  }
  const { canvas } = context;
  return {
    width: canvas.width,
    height: canvas.height,
    reduction,
    bytes: await encodeCanvas(context, 'png'),
  };
}

const countTiffPages = async (uri: string, job: Job): Promise<number> =>
  listTiffPages(await readBuffer(uri, job)).length;

async function decodePicture(
  { uri, mime, page = 1, maxEdge = WORKING_EDGE }: DecodeRequest,
  job: Job,
): Promise<Rendering> {
  const buffer = await readBuffer(uri, job);
  await job.checkpoint();
  if (mime === 'png') return renderGrid(decodePng(new Uint8Array(buffer)), maxEdge);

  const pages = listTiffPages(buffer);
  const tags = pages[page - 1];
  const orientation = getTag(tags, 'orientation', 1);
  return {
    ...(await renderGrid(decodeTiffPage(buffer, tags), maxEdge, getPixelAspect(tags), orientation)),
    pixelSize: readTiffPixelSize(tags, pages[0]),
  };
}

/** Decodes what the platforms cannot, in a browser's worker or a phone's hidden web view. */
export const decodeJobs = { countTiffPages, decodePicture };

export type DecodeJobs = typeof decodeJobs;
