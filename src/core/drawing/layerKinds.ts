import type { Layer } from '@/types/drawing.types';

/** A path is a ruler with a width. Its vertices are its centre line. */
export const isPath = (layer: Layer): layer is Layer & { width: number } =>
  layer.width !== undefined && layer.role === 'ruler' && layer.segments.length > 0;

/** True for the layers whose area is part of the total while they are visible. */
export const hasArea = (layer: Layer): boolean =>
  (layer.closed && layer.role === 'area') || isPath(layer);
