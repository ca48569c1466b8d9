import { boxInBoth } from '@/core/geometry/boxIndex';
import { getPictureSize } from '@/core/stage/sheetView';
import type { Sheet } from '@/types/drawing.types';
import type { ExportJob } from '@/types/exchange.types';
import type { Box } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';
import type { PaintScene } from '@/types/pixels.types';

import { boxAt, sizeOf } from './frames';

/** A file in the store, and the part of the plan that it shows. */
interface PicturePart {
  localUri: string;
  box: Box;
}

const getPictureBox = (image: ImageSource): Box => boxAt({ x: 0, y: 0 }, getPictureSize(image));

/** Renders `frame` from the original PDF. Resolves to null if the stored raster must do. */
async function renderPdfCrop(
  { rasterisePdf, task }: ExportJob,
  image: ImageSource,
  frame: Box,
  zoom: number,
): Promise<PicturePart | null> {
  const { pdfUri, pdfPage, straightening } = image;
  const box = boxInBoth(frame, getPictureBox(image));
  const { width, height } = sizeOf(box);
  if (pdfUri === null || pdfPage === null || straightening) return null;
  if (zoom <= 1 || width <= 0 || height <= 0) return null;
  try {
    const options = { crop: { box, zoom }, signal: task.signal };
    const { localUri } = await rasterisePdf(pdfUri, pdfPage, options);
    return { localUri, box };
  } catch {
    // A protected PDF is locked again after a restart, which must not fail the export.
    await task.checkpoint();
    return null;
  }
}

/** Paints `scene`, whose width spans `frame`, over the sheet's picture. Map imagery is never used. */
export async function paintOverPicture(
  job: ExportJob,
  sheet: Sheet,
  frame: Box,
  scene: Omit<PaintScene, 'picture'>,
): Promise<Uint8Array> {
  const options = { signal: job.task.signal };
  if (sheet.source !== 'image') return job.paintScene({ ...scene, picture: null }, options);

  const { image } = sheet;
  const zoom = scene.width / sizeOf(frame).width;
  const crop = await renderPdfCrop(job, image, frame, zoom);
  const { localUri, box } = crop ?? { localUri: image.localUri, box: getPictureBox(image) };
  const picture = {
    localUri,
    x: (box.minX - frame.minX) * zoom,
    y: (box.minY - frame.minY) * zoom,
    width: sizeOf(box).width * zoom,
    height: sizeOf(box).height * zoom,
  };
  try {
    return await job.paintScene({ ...scene, picture }, options);
  } finally {
    if (crop) await job.files.release(crop.localUri);
  }
}
