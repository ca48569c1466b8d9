import { focusedLayer, isUnfinished } from '@/core/drawing/workpiece';
import type { Tool } from '@/types/editing.types';

import { isClosable } from '../edits';
import { readyToEnclose } from '../focus';
import { createTracer, drawStraight, following } from '../touch/tracer';

export const lineTool: Tool = {
  hint(work) {
    const layer = focusedLayer(work);
    if (layer.vertices.length === 0) return 'Tap to place the first corner';
    if (!isUnfinished(layer)) return 'Tap to start the next shape';
    return isClosable(work) ? 'Tap the next corner, or the first to close' : 'Tap the next corner';
  },
  press(_, work, kit) {
    const tracer = createTracer(readyToEnclose(work, kit), kit);
    return following((finger) => drawStraight(tracer, finger));
  },
};
