import { focusedLayer } from '@/core/drawing/editState';
import type { Sheet } from '@/types/drawing.types';
import type { EditState, Tool } from '@/types/editing.types';

import { isClosable } from '../edits';
import { readyToDraw } from '../focus';
import { createTracer, drawStraight, following } from '../touch/tracer';

export const isEmptyGrid = ({ source, layers }: Sheet): boolean =>
  source === 'grid' && layers.every(({ vertices }) => vertices.length === 0);

/** True if a typed side has a start: the end of an open layer, or anywhere on an empty grid. */
export function canTypeSide(editState: EditState): boolean {
  const { closed, vertices } = focusedLayer(editState);
  return (!closed && vertices.length > 0) || isEmptyGrid(editState.sheet);
}

/** Taps place corners, as with Line. The typed sides come from `SideEntry`. */
export const typedTool: Tool = {
  hint(editState) {
    if (!canTypeSide(editState)) return 'Tap where the next shape starts';
    return isClosable(editState)
      ? 'Type the next side, or press Close'
      : 'Type a length, then tap its direction';
  },
  press(_, editState, context) {
    const tracer = createTracer(readyToDraw(editState, context), context);
    return following((point) => drawStraight(tracer, point));
  },
};
