import { CLOSE_SHAPE_FIRST, focusedLayer, isUnfinished } from '@/core/drawing/editState';
import type { Tool } from '@/types/editing.types';

import { following } from './tracer';

/** For a tool that needs a layer of its own, and so must wait while one is unfinished. */
export const betweenShapes = (tool: Tool): Tool => ({
  hint: (editState) =>
    isUnfinished(focusedLayer(editState)) ? CLOSE_SHAPE_FIRST : tool.hint(editState),
  press: (start, editState, context) =>
    isUnfinished(focusedLayer(editState))
      ? following(() => ({ editState, refusal: CLOSE_SHAPE_FIRST }))
      : tool.press(start, editState, context),
});
