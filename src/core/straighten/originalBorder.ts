import type { Point } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';

import { mapPoint } from './homography';
import { toOriginal } from './original';

const BORDER_MARGIN_PX = 2;
/** Of the long side. A large picture is traced at a reduced size, so its margin is wider. */
const BORDER_MARGIN_SHARE = 0.002;

const getBorderDistance = ({ x, y }: Point, widthPx: number, heightPx: number): number =>
  Math.min(x, y, widthPx - x, heightPx - y);

/** True if a vertex on a straightened picture lies on the edge between the photo and its padding. */
export function touchesOriginalBorder(image: ImageSource, vertices: readonly Point[]): boolean {
  if (!image.straightening) return false;
  const { widthPx, heightPx } = image.straightening.original;
  const homography = toOriginal(image);
  return vertices.some(
    (vertex) =>
      getBorderDistance(mapPoint(homography, vertex), widthPx, heightPx) < BORDER_MARGIN_PX,
  );
}

/** True if a vertex lies on the border of the picture, or of the photo that it was straightened from. */
export function touchesBorder(image: ImageSource, vertices: readonly Point[]): boolean {
  const { widthPx, heightPx } = image;
  const margin = Math.max(BORDER_MARGIN_PX, BORDER_MARGIN_SHARE * Math.max(widthPx, heightPx));
  return (
    vertices.some((vertex) => getBorderDistance(vertex, widthPx, heightPx) < margin) ||
    touchesOriginalBorder(image, vertices)
  );
}
