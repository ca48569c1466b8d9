import { containsBox, expandBox } from '@/core/geometry/boxes';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import { toScreenBox } from '@/core/surfaces/viewport';
import type { Layer } from '@/types/drawing.types';
import type { Camera, Viewport } from '@/types/geometry.types';

import { fitCameraToBox, getPictureBox } from './camera';

/** In screen points. They clear the rails, the hint and the length labels. */
const INSETS = { right: 72, top: 66, bottom: 48 };
const MIN_MARGIN = 30;
/** A layer that could be shown this many times larger counts as too small. */
const MAX_SPARE_ZOOM = 3;

/**
 * Returns a camera that shows all of `layer`, or null if `viewport` already does. It zooms in on a
 * small layer only if `canZoomIn`. The tools cover `railWidth` screen points on the left.
 */
export function getCameraFramingLayer(
  layer: Layer,
  viewport: Viewport,
  railWidth: number,
  canZoomIn: boolean,
): Camera | null {
  const { surface, camera, size } = viewport;
  if (layer.segments.length === 0 || size.height <= 2 * MIN_MARGIN) return null;
  const bounds = getLayerBounds(surface, layer);
  const fitted = fitCameraToBox(surface, bounds, size, { ...INSETS, left: railWidth + MIN_MARGIN });
  if (canZoomIn && fitted.scale > camera.scale * MAX_SPARE_ZOOM) return fitted;
  const safeArea = { ...expandBox(getPictureBox(size), -MIN_MARGIN), minX: railWidth };
  if (containsBox(safeArea, toScreenBox(bounds, viewport))) return null;
  return { ...fitted, scale: Math.min(fitted.scale, camera.scale) };
}
