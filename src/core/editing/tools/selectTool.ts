import { focusedLayer } from '@/core/drawing/editState';
import { segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween, subtract } from '@/core/geometry/vectors';
import { getBendHandles } from '@/core/stage/selectionPaths';
import type { Selection, Tool, ToolContext, EditState } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { workingOn } from '../focus';
import { isSamePlace } from '../shapes/vertices';
import { dragHandle, dragShape, dragVertex, type Drag } from '../touch/drags';
import { isOnFill, nearestIn } from '../touch/nearest';
import { pick, REACH, sizeOnScreen } from '../touch/pick';
import { following } from '../touch/tracer';

/** In screen points. A resting finger drifts by less than this. */
const MIN_DRAG_DISTANCE = 1.5;

const HINTS = {
  vertex: 'Drag the corner to move it',
  segment: 'Type a length, or drag the dot to bend',
  shape: 'Drag the shape to move it',
} as const;

/** What a finger holds. `begin` is put off until it moves, because most touches are taps. */
interface Grip {
  cursor?: Point;
  begin(): Drag;
}

/** `part` is what the finger is on, if that belongs to the focused layer. No other is dragged. */
function gripAt(
  start: Point,
  part: Selection | null,
  editState: EditState,
  context: ToolContext,
): Grip | null {
  const { surface, viewport } = context;
  const layer = focusedLayer(editState);
  const { selection } = editState.focus;
  const byVertex = (index: number): Grip => ({
    cursor: viewport.toScreen(layer.vertices[index]),
    begin: () => dragVertex(editState, context, index),
  });

  if (part?.kind === 'vertex') return byVertex(part.index);
  if (part?.kind === 'segment') {
    const middle = segmentMiddle(surface, layer, part.index);
    const cursor = viewport.toScreen(middle);
    const isOnHandle =
      distanceBetween(cursor, start) <= REACH &&
      getBendHandles(layer, selection, viewport).some((at) => isSamePlace(surface, at, middle));
    if (isOnHandle) return { cursor, begin: () => dragHandle(editState, context, part.index) };
    const { vertex } = nearestIn([layer], viewport, start, REACH);
    if (vertex && selection?.kind !== 'shape') return byVertex(vertex.index);
  }

  if (!part && !(layer.visible && isOnFill(layer, viewport, start))) return null;
  // Zoomed in on a shape there is no empty space left to pan by, so it moves only once selected.
  const { width, height } = sizeOnScreen(layer, viewport);
  const fitsInView = width <= viewport.size.width && height <= viewport.size.height;
  return fitsInView || selection?.kind === 'shape'
    ? { begin: () => dragShape(editState, context, start) }
    : null;
}

export const selectTool: Tool = {
  hint(editState) {
    const { selection } = editState.focus;
    if (selection) return HINTS[selection.kind];
    const hasShapes = editState.sheet.layers.some(
      (layer) => layer.visible && layer.vertices.length > 0,
    );
    return hasShapes
      ? 'Tap a corner, a side or a shape'
      : 'Nothing to select: draw or show a shape';
  },
  press(start, editState, context) {
    const layer = focusedLayer(editState);
    const picked = pick(editState, context.viewport, start);
    const tapped = workingOn(editState, picked?.layer ?? layer, picked?.selection);
    const grip = gripAt(
      start,
      picked?.layer === layer ? picked.selection : null,
      editState,
      context,
    );
    if (!grip) return { ...following(() => ({ editState: tapped })), pans: true };

    let drag: Drag | undefined;
    const stroke = following((finger) => {
      if (distanceBetween(start, finger) > MIN_DRAG_DISTANCE) drag ??= grip.begin();
      return drag ? drag(subtract(finger, start)) : { editState: tapped, cursor: grip.cursor };
    });
    return { ...stroke, ignoresTapJitter: true };
  },
};
