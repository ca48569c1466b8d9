import { createLayer } from '@/core/drawing/layers';
import { focusedLayer, withAddedLayer, withLayer } from '@/core/drawing/workpiece';
import type { Edit, Tool } from '@/types/editing.types';

import { readyToDraw } from '../focus';
import { betweenShapes } from '../touch/betweenShapes';
import { dragsFirstSegment, drawStraight } from '../touch/tracer';

/** Far enough that sliding the first point into place under the loupe doesn't count as a drag. */
const RULER_SPAN = 44;
const UNNAMED = /^Layer \d+$/;

const readyToRule: Edit = (work, kit) => {
  const current = focusedLayer(work);
  if (current.role === 'ruler') return readyToDraw(work, kit);
  const ruler = {
    ...createLayer(kit.newId(), work.project.layers, 'Ruler'),
    role: 'ruler',
  } as const;
  if (current.closed) return withAddedLayer(work, ruler);
  const { id, color, name } = current;
  return withLayer(work, { ...ruler, id, color, name: UNNAMED.test(name) ? ruler.name : name });
};

export const rulerTool: Tool = betweenShapes({
  hint(work) {
    const { role, vertices } = focusedLayer(work);
    if (role !== 'ruler' || vertices.length === 0)
      return 'Tap or drag along what you want to measure';
    return vertices.length === 1
      ? 'Tap the next point'
      : 'Tap to go on, or + Layer for a new ruler';
  },
  press: (start, work, kit) =>
    dragsFirstSegment(start, readyToRule(work, kit), kit, RULER_SPAN, drawStraight),
});
