import { CLOSE_SHAPE_FIRST, focusedLayer, isUnfinished } from '@/core/drawing/editState';
import type { EditState, Tool } from '@/types/editing.types';

import { following } from './tracer';

/** Null if the focused layer is not unfinished. With under three vertices, it cannot be closed. */
function getBlockingReason(editState: EditState): string | null {
  const layer = focusedLayer(editState);
  if (!isUnfinished(layer)) return null;
  return layer.vertices.length < 3 ? 'Finish or delete this shape first' : CLOSE_SHAPE_FIRST;
}

/** For a tool that needs a layer of its own, and so must wait while one is unfinished. */
export const betweenShapes = (tool: Tool): Tool => ({
  hint: (editState) => getBlockingReason(editState) ?? tool.hint(editState),
  press(start, editState, context) {
    const reason = getBlockingReason(editState);
    return reason
      ? following(() => ({ editState, refusal: reason }))
      : tool.press(start, editState, context);
  },
});
