import type { Point, Size } from '@/types/geometry.types';

import { getBlue, getGreen, getMaxNorm, getRed } from './colours';
import type { Grid } from './grid';
import { TILE_SIZE } from './illumination';
import type { Level } from './level';

/** Each cell's contrast with the colour that `illumination` expects there. */
export function computeContrastMap(
  { colours, width: stride }: Level,
  { x: left, y: top, width, height }: Point & Size,
  illumination: Grid<Int32Array>,
): Uint8Array {
  const contrasts = new Uint8Array(width * height);
  illumination.cells.forEach((expected, tile) => {
    const startX = (tile % illumination.width) * TILE_SIZE;
    const startY = Math.floor(tile / illumination.width) * TILE_SIZE;
    const endX = Math.min(width, startX + TILE_SIZE);
    const endY = Math.min(height, startY + TILE_SIZE);
    const expectedR = getRed(expected);
    const expectedG = getGreen(expected);
    const expectedB = getBlue(expected);

    for (let y = startY; y < endY; y++) {
      const rowStart = (top + y) * stride + left;
      for (let x = startX; x < endX; x++) {
        const colour = colours[rowStart + x];
        const r = getRed(colour) - expectedR;
        const g = getGreen(colour) - expectedG;
        const b = getBlue(colour) - expectedB;
        contrasts[y * width + x] = getMaxNorm(r, g, b);
      }
    }
  });
  return contrasts;
}
