import { boxesMeet } from '@/core/geometry/boxes';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import { visibleBox } from '@/core/surfaces/viewport';
import type { Layer } from '@/types/drawing.types';
import type { Camera, Viewport } from '@/types/geometry.types';

import { fitCameraToBox } from './camera';

/** A layer whose longer side spans fewer screen points than this is too small to recognise. */
const MIN_VISIBLE_EXTENT = 12;
/** The share of the stage that a revealed layer fills. The rest shows its surroundings. */
const FILL_RATIO = 0.7;

/** Returns a camera that frames `layer`, or null if `layer` is empty or `viewport` already shows it. */
export function getCameraRevealingLayer(layer: Layer, viewport: Viewport): Camera | null {
  if (layer.segments.length === 0) return null;
  const { surface, camera, size } = viewport;
  const bounds = getLayerBounds(surface, layer);
  const extent = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) * camera.scale;
  if (extent >= MIN_VISIBLE_EXTENT && boxesMeet(bounds, visibleBox(viewport))) return null;

  const { center, scale } = fitCameraToBox(surface, bounds, size);
  return { center, scale: scale * FILL_RATIO };
}
