import { boxesMeet } from '@/core/geometry/boxes';
import type { Box, Size } from '@/types/geometry.types';

import type { ClipRegion } from './clipRegion';

/** An opaque fill. It can hide the first `segmentCount` segments, which were painted before it. */
export interface Mask extends ClipRegion {
  segmentCount: number;
}

/** The masks that meet `box` and were painted after segment `index`. */
export type MaskSearch = (box: Box, index: number) => Mask[];

/** In picture pixels. */
const CELL_SIZE = 24;
/** Both bound the cost of a shaded picture that is made of thousands of overlapping fills. */
const MAX_MASKS_PER_CELL = 64;
const MAX_MASKS_PER_SEGMENT = 48;

const toCell = (coordinate: number): number => Math.max(0, Math.floor(coordinate / CELL_SIZE));

/** Each cell of the grid lists its latest mask first, so most searches end after one comparison. */
export function indexMasks(masks: Mask[], size: Size): MaskSearch {
  const columnCount = toCell(size.width) + 2;
  const cells = Array.from({ length: columnCount * (toCell(size.height) + 2) }, (): Mask[] => []);
  function visitCells(box: Box, visit: (cell: Mask[]) => void): void {
    for (let row = toCell(box.minY); row <= toCell(box.maxY); row++) {
      for (let column = toCell(box.minX); column <= toCell(box.maxX); column++) {
        visit(cells[row * columnCount + column]);
      }
    }
  }

  for (const mask of [...masks].reverse()) {
    visitCells(mask.box, (cell) => cell.length < MAX_MASKS_PER_CELL && cell.push(mask));
  }
  return (box, index) => {
    const found: Mask[] = [];
    visitCells(box, (cell) => {
      for (const mask of cell) {
        if (mask.segmentCount <= index || found.length === MAX_MASKS_PER_SEGMENT) break;
        if (boxesMeet(mask.box, box) && !found.includes(mask)) found.push(mask);
      }
    });
    return found;
  };
}
