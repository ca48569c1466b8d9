import { layerPath, writePoint } from '@/core/drawing/svgPath';
import { boxesMeet, containsBox } from '@/core/geometry/boxes';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { getImageSurface } from '@/core/surfaces/getSurface';
import { visibleBox } from '@/core/surfaces/viewport';
import type { Layer } from '@/types/drawing.types';
import type { Box, Position, Viewport } from '@/types/geometry.types';

/** Paths are scaled by the camera, so they need more precision than screen coordinates do. */
const ROUNDING_STEPS_PER_PIXEL = 10_000;

/** In screen points. */
const MAX_SMALL_OUTLINE_SIZE = 72;
/** In screen points. An outline with many vertices is small up to this size for each of them. */
const MAX_SIZE_PER_VERTEX = 4;

const IMAGE_SURFACE = getImageSurface(null);
const pathCache = new WeakMap<Layer, string>();
const boundsCache = new WeakMap<Layer, Box>();

const formatPosition = (position: Position): string =>
  writePoint(IMAGE_SURFACE.toPlane(position), ROUNDING_STEPS_PER_PIXEL);

/** Returns the SVG path data of an image project's `layer`, in image pixels. */
export const getLayerPathData = (layer: Layer): string =>
  getOrCompute(pathCache, layer, () => layerPath(IMAGE_SURFACE, layer, formatPosition));

const getBounds = (layer: Layer): Box =>
  getOrCompute(boundsCache, layer, () => getLayerBounds(IMAGE_SURFACE, layer));

/** Tests the bounding box of an image project's `layer` against the area that `viewport` shows. */
export const isLayerInViewport = (layer: Layer, viewport: Viewport): boolean =>
  boxesMeet(getBounds(layer), visibleBox(viewport));

/** True for a layer from Auto outline that full-size handles and lines would bury. */
export function isSmallOutline(layer: Layer, { camera, surface }: Viewport): boolean {
  if (!layer.detection || !layer.closed || surface.kind !== 'image') return false;
  const { minX, minY, maxX, maxY } = getBounds(layer);
  const maxSize = Math.max(MAX_SMALL_OUTLINE_SIZE, MAX_SIZE_PER_VERTEX * layer.vertices.length);
  return Math.max(maxX - minX, maxY - minY) * camera.scale <= maxSize;
}

export const extendsBeyondViewport = (layer: Layer, viewport: Viewport): boolean =>
  layer.segments.length > 0 && !containsBox(visibleBox(viewport), getBounds(layer));
