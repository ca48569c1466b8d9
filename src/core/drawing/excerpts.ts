import simplify from 'simplify-js';

import { traceLayer } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { SegmentRange } from '@/types/editing.types';
import type { Viewport } from '@/types/geometry.types';

import { shapeThrough } from './layers';

/** In screen points. */
const SIMPLIFICATION_TOLERANCE = 0.5;

const sliceCyclically = <Item>(items: Item[], first: number, length: number): Item[] =>
  Array.from({ length }, (_, offset) => items[(first + offset) % items.length]);

/** Returns the segments of `layer` in `range`, with their vertices, as an open layer. */
export const sliceLayer = (layer: Layer, { first, count }: SegmentRange): Layer => ({
  ...layer,
  closed: false,
  vertices: sliceCyclically(layer.vertices, first, count + 1),
  segments: sliceCyclically(layer.segments, first, count),
});

/**
 * Returns a layer of few vertices that looks like `layer` in `viewport` and up to one frame beyond
 * each side, which is as far as a drag can move it. It is for drawing only, and has no vertex ids.
 */
export function simplifyForScreen(layer: Layer, viewport: Viewport): Layer {
  const { width, height } = viewport.size;
  const points = traceLayer(viewport.surface, layer).map((position) => {
    const { x, y } = viewport.toScreen(position);
    return {
      x: Math.max(-width, Math.min(2 * width, x)),
      y: Math.max(-height, Math.min(2 * height, y)),
    };
  });
  const corners = simplify(points, SIMPLIFICATION_TOLERANCE).map(viewport.toWorld);
  return { ...layer, ...shapeThrough(corners, layer.closed, () => '') };
}
