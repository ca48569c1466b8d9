import { JPEG_QUALITY, reductionOf, scaledSize } from '@/core/pictures/workingSize';
import type { Size } from '@/types/geometry.types';

/** The browser's decoder applies EXIF rotation, converts the colours and takes a GIF's first frame. */
export async function drawWorkingCopy(
  uri: string,
  format: 'jpeg' | 'png',
): Promise<Size & { bytes: Uint8Array }> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const factor = 1 / reductionOf(bitmap);
    const { width, height } = scaledSize(bitmap, factor);
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d', { alpha: false });
    if (!pen) throw new Error('The browser gave no canvas');
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    // Filling the rounded size instead would give the two axes different scales.
    pen.drawImage(bitmap, 0, 0, bitmap.width * factor, bitmap.height * factor);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
    return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
  } finally {
    bitmap.close();
  }
}
