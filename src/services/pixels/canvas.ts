import { JPEG_QUALITY } from '@/core/pictures/workingSize';
import type { Job } from '@/types/bridge.types';
import type { Size } from '@/types/geometry.types';
import type { Raster, PaintScene } from '@/types/pixels.types';

export type Brush = OffscreenCanvasRenderingContext2D;

export function clearCanvas({ width, height }: Size): Brush {
  // Every canvas here is read back, which is slow from one that lives on the GPU.
  const brush = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!brush) throw new Error(`There is no room for a canvas of ${width} × ${height} px`);
  return brush;
}

export function whiteCanvas(size: Size): Brush {
  const brush = clearCanvas(size);
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, size.width, size.height);
  return brush;
}

export async function encodeCanvas(
  brush: Brush,
  format: PaintScene['format'],
): Promise<Uint8Array> {
  const blob = await brush.canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export const decodePicture = async (localUri: string, job: Job): Promise<ImageBitmap> =>
  createImageBitmap(new Blob([(await job.readFile(localUri)) as BlobPart]));

/** A stored picture as the stage shows it, with white behind whatever is transparent. */
export async function readRaster(localUri: string, job: Job): Promise<Raster> {
  const bitmap = await decodePicture(localUri, job);
  const brush = whiteCanvas(bitmap);
  brush.drawImage(bitmap, 0, 0);
  const { data, width, height } = brush.getImageData(0, 0, bitmap.width, bitmap.height);
  bitmap.close();
  return { data, width, height };
}
