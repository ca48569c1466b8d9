import { createLayer } from '@/core/drawing/layers';
import { focusedLayer, focusEmptyLayer, withLayer } from '@/core/drawing/editState';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Edit, Stroke, Tool, ToolContext, EditState } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { readyToDraw } from '../focus';
import { betweenShapes } from '../touch/betweenShapes';
import { dragsFirstSegment, drawStraight, following } from '../touch/tracer';

/** In screen points. A shorter drag only adjusts one point under the loupe. */
const MIN_DRAG_DISTANCE = 44;
const DEFAULT_LAYER_NAME = /^Layer \d+$/;

const addRuler: Edit = (editState, { newId }) => {
  const prepared = focusEmptyLayer(editState, newId);
  const { id, color, name } = focusedLayer(prepared);
  const ruler = createLayer(id, prepared.sheet.layers, 'Ruler');
  return withLayer(prepared, {
    ...ruler,
    role: 'ruler',
    color,
    name: DEFAULT_LAYER_NAME.test(name) ? ruler.name : name,
  });
};

/** Extends the focused ruler, unless the touch is a drag that starts away from its last vertex. */
function createRulerStroke(start: Point, editState: EditState, context: ToolContext): Stroke {
  const createStroke = (prepare: Edit): Stroke =>
    dragsFirstSegment(start, prepare(editState, context), context, MIN_DRAG_DISTANCE, drawStraight);
  const isFarFromStart = (point: Point): boolean =>
    distanceBetween(start, point) > MIN_DRAG_DISTANCE;

  const { role, vertices } = focusedLayer(editState);
  if (role !== 'ruler') return createStroke(addRuler);

  const extendStroke = createStroke(readyToDraw);
  const lastVertex = vertices[vertices.length - 1];
  if (vertices.length < 2 || !isFarFromStart(context.viewport.toScreen(lastVertex)))
    return extendStroke;

  const newRulerStroke = createStroke(addRuler);
  return following((point) => (isFarFromStart(point) ? newRulerStroke : extendStroke).move(point));
}

export const rulerTool: Tool = betweenShapes({
  hint(editState) {
    const { role, vertices } = focusedLayer(editState);
    if (role !== 'ruler' || vertices.length === 0)
      return 'Tap or drag along what you want to measure';
    return vertices.length === 1 ? 'Tap the next point' : 'Tap to go on, or drag a new ruler';
  },
  press: createRulerStroke,
});
