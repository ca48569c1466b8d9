import { focusedLayer } from '@/core/drawing/editState';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Tool } from '@/types/editing.types';

import { holding, readyToDraw } from '../focus';
import { createTracer, following, SAME_POINT } from '../touch/tracer';

export const curveTool: Tool = {
  hint(editState) {
    const { closed, vertices } = focusedLayer(editState);
    if (closed || vertices.length === 0) return 'Tap where the curve starts';
    return editState.focus.anchors.length > 0
      ? 'Tap where the curve ends'
      : 'Tap a point that the curve passes through';
  },
  press(_, before, context) {
    const editState = readyToDraw(before, context);
    const through = editState.focus.anchors.at(0);
    const tracer = createTracer(editState, context, through);
    const { toScreen } = context.viewport;

    return following((finger) => {
      const snapResult = tracer.land(finger);
      const { position, snappedTo } = snapResult;
      const cursor = toScreen(position);
      if (through) {
        const isRepeat = distanceBetween(toScreen(through), cursor) <= SAME_POINT;
        return isRepeat ? { editState, cursor } : tracer.drawTo(snapResult);
      }
      if (!tracer.last || tracer.isOnEnd(snapResult)) return tracer.drawTo(snapResult);
      return { editState: holding(editState, [position]), cursor, snappedTo };
    });
  },
};
