import { reductionOf, scaledSize } from '@/core/pictures/workingSize';
import { serveJobs } from '@/services/bridge/serveJobs';
import { workerChannel } from '@/services/bridge/workerChannel';
import { encodeCanvas, whiteCanvas } from '@/services/pixels/canvas';
import type { Size } from '@/types/geometry.types';

interface Picked {
  uri: string;
  format: 'jpeg' | 'png';
}

/** The browser's decoder applies EXIF rotation, converts colours and takes a GIF's first frame. */
async function drawWorkingCopy({ uri, format }: Picked): Promise<Size & { bytes: Uint8Array }> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const factor = 1 / reductionOf(bitmap);
    const size = scaledSize(bitmap, factor);
    const brush = whiteCanvas(size);
    brush.imageSmoothingQuality = 'high';
    // Filling the rounded size instead would give the two axes different scales.
    brush.drawImage(bitmap, 0, 0, bitmap.width * factor, bitmap.height * factor);
    return { ...size, bytes: await encodeCanvas(brush, format) };
  } finally {
    bitmap.close();
  }
}

const jobs = { drawWorkingCopy, wake: async () => null };

export type PictureJobs = typeof jobs;

serveJobs(jobs, workerChannel(self));
