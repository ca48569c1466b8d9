import { scaleFromLine } from '@/core/scale/scaleFromLine';
import type { ImageSheet, Layer } from '@/types/drawing.types';

import { createImageSheet, layerOf, points, rectangle } from './projects';

const INCH = 0.0254;

/** For a page on which 100 px are one inch. */
export const createPrintedScale = (ratio: number) =>
  scaleFromLine('printed', points([0, 0], [100, 0]), ratio * INCH, 'ft');

export const DETAIL_REGION = {
  id: 'detail',
  box: { minX: 600, minY: 50, maxX: 1150, maxY: 600 },
  scale: createPrintedScale(24),
};

/** 2 × 2 in on the page. */
export const createSquare = (left: number, top: number, fields: Partial<Layer> = {}) =>
  layerOf(rectangle(left, top, left + 200, top + 200), fields);

/** A 12 in page at 1/4" = 1', whose `DETAIL_REGION` is at 1/2" = 1'. */
export function createTwoScaleSheet(layers: Layer[]): ImageSheet {
  const sheet = createImageSheet(layers);
  return {
    ...sheet,
    image: { ...sheet.image, pageSize: { width: 12 * INCH, height: 12 * INCH } },
    scale: createPrintedScale(48),
    scaleRegions: [DETAIL_REGION],
  };
}
