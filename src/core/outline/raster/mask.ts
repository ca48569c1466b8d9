import type { Box } from '@/types/geometry.types';

import type { Grid } from './grid';

// Mask values. Foreground resembles the tapped surface, so walls and text are background.
export const BACKGROUND = 0;
export const FOREGROUND = 1;
export const FILLED = 2;

/** A 4-connected component, with its bounding box. */
export interface Component extends Box {
  area: number;
  touchesBorder: boolean;
}

/** Foreground where the contrast is at most `threshold`. */
export function createMask({ cells: contrasts, width, height }: Grid, threshold: number): Grid {
  const cells = new Uint8Array(contrasts.length);
  for (let index = 0; index < cells.length; index++) {
    cells[index] = contrasts[index] <= threshold ? FOREGROUND : BACKGROUND;
  }
  return { cells, width, height };
}

export const copyMask = (mask: Grid): Grid => ({ ...mask, cells: mask.cells.slice() });

/** Scanline fill of the component at `seedIndex`. `newValue` must differ from its current value. */
export function fillComponent(
  { cells, width, height }: Grid,
  seedIndex: number,
  newValue: number,
): Component {
  const oldValue = cells[seedIndex];
  let [minX, minY, maxX, maxY, area] = [width, height, 0, 0, 0];
  const stack = [seedIndex];

  function pushSpans(first: number, last: number): void {
    for (let index = first; index <= last; index++) {
      const startsSpan =
        cells[index] === oldValue && (index === first || cells[index - 1] !== oldValue);
      if (startsSpan) stack.push(index);
    }
  }

  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (cells[index] !== oldValue) continue;
    const y = Math.floor(index / width);
    const rowStart = y * width;
    let left = index;
    let right = index;
    while (left > rowStart && cells[left - 1] === oldValue) left--;
    while (right < rowStart + width - 1 && cells[right + 1] === oldValue) right++;
    cells.fill(newValue, left, right + 1);
    area += right - left + 1;
    minX = Math.min(minX, left - rowStart);
    maxX = Math.max(maxX, right - rowStart);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
    if (y > 0) pushSpans(left - width, right - width);
    if (y < height - 1) pushSpans(left + width, right + width);
  }
  const touchesBorder = minX === 0 || minY === 0 || maxX === width - 1 || maxY === height - 1;
  return { minX, minY, maxX, maxY, area, touchesBorder };
}
