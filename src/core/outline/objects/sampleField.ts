import type { Point, Size } from '@/types/geometry.types';

import { getMedian } from '../quantile';
import type { Crop, Field } from './field';

const NOISE_SAMPLE_COUNT = 997;

/** Bilinear interpolation, clamped to the field. The first cell's centre is (0.5, 0.5). */
export function sampleField({ cells, width, height }: Field, x: number, y: number): number {
  const u = x < 0.5 ? 0 : x > width - 0.501 ? width - 1.001 : x - 0.5;
  const v = y < 0.5 ? 0 : y > height - 0.501 ? height - 1.001 : y - 0.5;
  const index = (v | 0) * width + (u | 0);
  const weight = u - (u | 0);
  const above = cells[index] + (cells[index + 1] - cells[index]) * weight;
  const below = cells[index + width] + (cells[index + width + 1] - cells[index + width]) * weight;
  return above + (below - above) * (v - (v | 0));
}

/** The point nearest to (x, y) that is not in the field's frame. */
export function clampToField({ width, height }: Size, { x, y }: Point): Point {
  return { x: Math.max(1, Math.min(width - 1, x)), y: Math.max(1, Math.min(height - 1, y)) };
}

/** Converts picture pixels to coordinates in `crop`'s field. */
export const toFieldPoint = (crop: Crop, { x, y }: Point): Point => ({
  x: x / crop.level.scale - crop.x + 1,
  y: y / crop.level.scale - crop.y + 1,
});

/** The median slope of `field`, which the flat parts between edges decide. */
export function measureNoise({ cells }: Field): number {
  const slopes = Array.from({ length: NOISE_SAMPLE_COUNT }, (_, sample) => {
    const index = Math.floor((sample * (cells.length - 2)) / NOISE_SAMPLE_COUNT);
    return Math.abs(cells[index + 2] - cells[index]) / 2;
  });
  return getMedian(slopes);
}
