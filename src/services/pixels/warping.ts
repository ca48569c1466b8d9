import { invert } from '@/core/straighten/homography';
import { warpRows } from '@/core/straighten/warpRows';
import type { Job } from '@/types/bridge.types';
import type { Warp } from '@/types/pixels.types';

import { clearCanvas, encodeCanvas, readRaster } from './canvas';

const ROWS_PER_TURN = 192;

export async function warpPicture(warp: Warp, job: Job): Promise<Uint8Array> {
  const { width, height } = warp;
  const source = await readRaster(warp.localUri, job);
  const target = new ImageData(width, height);
  const toSource = invert(warp.fromOriginal);
  for (let row = 0; row < height; row += ROWS_PER_TURN) {
    job.report(row / height);
    await job.checkpoint();
    warpRows(source, target, toSource, row, Math.min(height, row + ROWS_PER_TURN));
  }
  const brush = clearCanvas(warp);
  brush.putImageData(target, 0, 0);
  return encodeCanvas(brush, 'jpeg');
}
