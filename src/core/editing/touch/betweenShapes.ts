import { CLOSE_SHAPE_FIRST, focusedLayer, isUnfinished } from '@/core/drawing/workpiece';
import type { Tool } from '@/types/editing.types';

import { following } from './tracer';

/** For a tool that needs a layer of its own, and so must wait while one is unfinished. */
export const betweenShapes = (tool: Tool): Tool => ({
  hint: (work) => (isUnfinished(focusedLayer(work)) ? CLOSE_SHAPE_FIRST : tool.hint(work)),
  press: (start, work, kit) =>
    isUnfinished(focusedLayer(work))
      ? following(() => ({ work, refusal: CLOSE_SHAPE_FIRST }))
      : tool.press(start, work, kit),
});
