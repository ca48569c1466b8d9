import { focusedLayer } from '@/core/drawing/workpiece';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Tool } from '@/types/editing.types';

import { holding, readyToDraw } from '../focus';
import { createTracer, following, SAME_POINT } from '../touch/tracer';

export const curveTool: Tool = {
  hint(work) {
    const { closed, vertices } = focusedLayer(work);
    if (closed || vertices.length === 0) return 'Tap where the curve starts';
    return work.focus.anchors.length > 0
      ? 'Tap where the curve ends'
      : 'Tap a point that the curve passes through';
  },
  press(_, before, kit) {
    const work = readyToDraw(before, kit);
    const through = work.focus.anchors.at(0);
    const tracer = createTracer(work, kit, through);
    const { toScreen } = kit.viewport;

    return following((finger) => {
      const landing = tracer.land(finger);
      const { position, snappedTo } = landing;
      const cursor = toScreen(position);
      if (through) {
        const isRepeat = distanceBetween(toScreen(through), cursor) <= SAME_POINT;
        return isRepeat ? { work, cursor } : tracer.drawTo(landing);
      }
      if (!tracer.last || tracer.isOnEnd(landing)) return tracer.drawTo(landing);
      return { work: holding(work, [position]), cursor, snappedTo };
    });
  },
};
