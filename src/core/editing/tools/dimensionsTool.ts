import { createAngle, createSpan } from '@/core/constraints/dimensions';
import { focusedLayer } from '@/core/drawing/editState';
import { segmentEnds } from '@/core/geometry/sampling';
import type { Dimension } from '@/types/constraints.types';
import type { EditState, Tool } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';

import { holding, workingOn } from '../focus';
import { pick, type Picked } from '../touch/pick';
import { following } from '../touch/tracer';

/** Returns what the tapped vertices, which are the anchors, select: one an angle, two a length. */
export function getChosenDimension(editState: EditState): Dimension | null {
  const layer = focusedLayer(editState);
  const indices = editState.focus.anchors.map((anchor) =>
    layer.vertices.findIndex((vertex) => vertex === anchor),
  );
  if (indices.length === 0 || indices.includes(-1)) return null;
  return indices.length === 1
    ? createAngle(layer, indices[0])
    : createSpan(layer, indices[0], indices[1]);
}

function getNextAnchors({ focus }: EditState, { layer, selection }: Picked): Position[] {
  if (selection.kind === 'shape') return [];
  if (selection.kind === 'segment') return segmentEnds(layer, selection.index);
  const vertex = layer.vertices[selection.index];
  const isSecondVertex =
    layer.id === focus.layerId && focus.anchors.length === 1 && focus.anchors[0] !== vertex;
  return isSecondVertex ? [...focus.anchors, vertex] : [vertex];
}

export const dimensionsTool: Tool = {
  hint(editState) {
    if (focusedLayer(editState).segments.length === 0) return 'Sketch a shape first, or tap one';
    return editState.focus.anchors.length === 1
      ? 'Type the angle, or tap a second corner'
      : 'Tap a side, a corner or two corners';
  },
  press(start, editState, { viewport }) {
    const picked = pick(editState, viewport, start);
    const tapped = picked
      ? holding(workingOn(editState, picked.layer), getNextAnchors(editState, picked))
      : holding(editState, []);
    return { ...following(() => ({ editState: tapped })), pans: true };
  },
};
