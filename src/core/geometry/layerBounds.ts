import type { Layer } from '@/types/drawing.types';
import type { Box, Surface } from '@/types/geometry.types';

import { boxAround } from './boxes';
import { traceLayer } from './sampling';

/** Returns the bounding box of `layer` as it is drawn, in the plane units of `surface`. */
export const getLayerBounds = (surface: Surface, layer: Layer): Box =>
  boxAround(traceLayer(surface, layer).map(surface.toPlane));
