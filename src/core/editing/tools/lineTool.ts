import { focusedLayer, isUnfinished } from '@/core/drawing/editState';
import type { Tool } from '@/types/editing.types';

import { isClosable } from '../edits';
import { readyToEnclose } from '../focus';
import { createTracer, drawStraight, following } from '../touch/tracer';

export const lineTool: Tool = {
  hint(editState) {
    const layer = focusedLayer(editState);
    if (layer.vertices.length === 0) return 'Tap to place the first corner';
    if (!isUnfinished(layer)) return 'Tap to start the next shape';
    return isClosable(editState)
      ? 'Tap the next corner, or the first to close'
      : 'Tap the next corner';
  },
  press(_, editState, context) {
    const tracer = createTracer(readyToEnclose(editState, context), context);
    return following((finger) => drawStraight(tracer, finger));
  },
};
