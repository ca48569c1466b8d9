import type { Point } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';

import { mapPoint } from './homography';
import { toOriginal } from './original';

const BORDER_MARGIN_PX = 2;

/** True if a vertex on a straightened picture lies on the edge between the photo and its padding. */
export function touchesOriginalBorder(image: ImageSource, vertices: readonly Point[]): boolean {
  if (!image.straightening) return false;
  const { widthPx, heightPx } = image.straightening.original;
  const homography = toOriginal(image);
  return vertices
    .map((vertex) => mapPoint(homography, vertex))
    .some(({ x, y }) => Math.min(x, y, widthPx - x, heightPx - y) < BORDER_MARGIN_PX);
}
