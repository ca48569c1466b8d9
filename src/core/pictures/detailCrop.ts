import { visibleBox } from '@/core/surfaces/viewport';
import type { Viewport } from '@/types/geometry.types';
import type { PageCrop, StoredPicture } from '@/types/pictures.types';

import { WORKING_EDGE } from './workingSize';

export type DetailCrop = Required<PageCrop>;

/** More than a screen has, because the loupe magnifies the same picture. */
const PIXELS_PER_POINT = 4;
const MOST_PIXELS = 8e6;
/** A smaller gain in sharpness than this is not worth a new picture. */
const WORTHWHILE_GAIN = 1.2;

const covers = ({ box: outer, zoom }: DetailCrop, { box, zoom: needed }: DetailCrop): boolean =>
  zoom * WORTHWHILE_GAIN >= needed &&
  outer.minX <= box.minX &&
  outer.minY <= box.minY &&
  outer.maxX >= box.maxX &&
  outer.maxY >= box.maxY;

/** The part of a page to draw again for a view, or null if what is shown is sharp enough. */
export function detailCrop(
  viewport: Viewport,
  { widthPx, heightPx }: StoredPicture,
  shown?: DetailCrop,
): DetailCrop | null {
  const visible = visibleBox(viewport);
  const box = {
    minX: Math.max(0, visible.minX),
    minY: Math.max(0, visible.minY),
    maxX: Math.min(widthPx, visible.maxX),
    maxY: Math.min(heightPx, visible.maxY),
  };
  const [width, height] = [box.maxX - box.minX, box.maxY - box.minY];
  if (width <= 0 || height <= 0) return null;

  const zoom = Math.min(
    viewport.camera.scale * PIXELS_PER_POINT,
    Math.sqrt(MOST_PIXELS / (width * height)),
    WORKING_EDGE / Math.max(width, height),
  );
  const crop = { box, zoom };
  return zoom <= WORTHWHILE_GAIN || (shown && covers(shown, crop)) ? null : crop;
}
