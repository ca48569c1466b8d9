import type { Homography } from '@/types/geometry.types';
import type { Raster } from '@/types/pixels.types';

/** Fills rows of `target` from the source points that they map to, or with white if there is none. */
export function warpRows(
  source: Raster,
  target: Raster,
  toSource: Homography,
  firstRow: number,
  endRow: number,
): void {
  const [a, b, c, d, e, f, g, h, i] = toSource;
  const { data: from, width, height } = source;
  const to = target.data.fill(255, firstRow * target.width * 4, endRow * target.width * 4);

  for (let row = firstRow; row < endRow; row++) {
    const y = row + 0.5;
    for (let column = 0, at = row * target.width * 4; column < target.width; column++, at += 4) {
      const x = column + 0.5;
      const weight = g * x + h * y + i;
      const sourceX = (a * x + b * y + c) / weight;
      const sourceY = (d * x + e * y + f) / weight;
      if (weight <= 0 || sourceX < 0 || sourceY < 0 || sourceX > width || sourceY > height)
        continue;

      // The four pixel centres around the point, and its place between them.
      const left = (sourceX - 0.5) | 0;
      const top = (sourceY - 0.5) | 0;
      const across = Math.max(0, sourceX - 0.5 - left);
      const down = Math.max(0, sourceY - 0.5 - top);
      const right = left + 1 < width ? 4 : 0;
      const below = top + 1 < height ? width * 4 : 0;
      for (let channel = 0, near = (top * width + left) * 4; channel < 3; channel++, near++) {
        const upper = from[near] + (from[near + right] - from[near]) * across;
        const under = near + below;
        const lower = from[under] + (from[under + right] - from[under]) * across;
        to[at + channel] = upper + (lower - upper) * down;
      }
    }
  }
}
