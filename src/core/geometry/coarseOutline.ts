import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Layer } from '@/types/drawing.types';
import type { Box, Point, Surface } from '@/types/geometry.types';

import { boxAround } from './boxes';
import { sampleLayer } from './sampling';

const MAX_POINT_COUNT = 200;

/** In plane units. */
export interface CoarseOutline {
  points: Point[];
  box: Box;
}

const cachesBySurface = new WeakMap<Surface, WeakMap<Layer, CoarseOutline>>();

function createCoarseOutline(surface: Surface, layer: Layer): CoarseOutline {
  const needsSampling =
    layer.vertices.length <= MAX_POINT_COUNT && layer.segments.some(({ control }) => control);
  const positions = needsSampling ? sampleLayer(surface, layer) : layer.vertices;
  const stride = Math.ceil(positions.length / MAX_POINT_COUNT);
  const points: Point[] = [];
  for (let index = 0; index < positions.length; index += stride) {
    points.push(surface.toPlane(positions[index]));
  }
  return { points, box: boxAround(points) };
}

/** Returns a cached approximation of `layer`. Its cost does not grow with the vertex count. */
export function getCoarseOutline(surface: Surface, layer: Layer): CoarseOutline {
  const cache = getOrCompute(cachesBySurface, surface, () => new WeakMap<Layer, CoarseOutline>());
  return cache.get(layer) ?? getOrCompute(cache, layer, () => createCoarseOutline(surface, layer));
}
