import { inRuns } from '@/core/drawing/inRuns';
import type { Layer } from '@/types/drawing.types';
import type { Box, Position, Surface } from '@/types/geometry.types';

import { boxAround, mergeBoxes } from './boxes';
import { drawnInterior } from './sampling';

function measureRunBounds(layer: Layer, surface: Surface, first: number, end: number): Box {
  const positions: Position[] = [layer.vertices[end % layer.vertices.length]];
  for (let index = first; index < end; index++) {
    positions.push(layer.vertices[index], ...drawnInterior(surface, layer, index));
  }
  return boxAround(positions.map(surface.toPlane));
}

/** Returns the bounding box of each run of a layer's segments, in plane units. */
export const getRunBounds = inRuns(measureRunBounds);

/** Returns the bounding box of `layer` as it is drawn, in the plane units of `surface`. */
export const getLayerBounds = (surface: Surface, layer: Layer): Box =>
  layer.segments.length === 0
    ? boxAround(layer.vertices.map(surface.toPlane))
    : mergeBoxes(getRunBounds(layer, surface));
