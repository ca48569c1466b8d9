import { focusedLayer } from '@/core/drawing/workpiece';
import { segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween, subtract } from '@/core/geometry/vectors';
import { TAP_SLOP } from '@/core/stage/createTouchRouter';
import { bendHandles } from '@/core/stage/selectionPaths';
import type { Selection, Tool, ToolKit, Workpiece } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { workingOn } from '../focus';
import { isSamePlace } from '../shapes/vertices';
import { dragHandle, dragShape, dragVertex, type Drag } from '../touch/drags';
import { isOnFill, nearestIn } from '../touch/nearest';
import { pick, REACH, sizeOnScreen } from '../touch/pick';
import { following } from '../touch/tracer';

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
function gripAt(start: Point, part: Selection | null, work: Workpiece, kit: ToolKit): Grip | null {
  const { surface, viewport } = kit;
  const layer = focusedLayer(work);
  const { selection } = work.focus;
  const byVertex = (index: number): Grip => ({
    cursor: viewport.toScreen(layer.vertices[index]),
    begin: () => dragVertex(work, kit, index),
  });

  if (part?.kind === 'vertex') return byVertex(part.index);
  if (part?.kind === 'segment') {
    const middle = segmentMiddle(surface, layer, part.index);
    const cursor = viewport.toScreen(middle);
    const isOnHandle =
      distanceBetween(cursor, start) <= REACH &&
      bendHandles(layer, selection, viewport).some((at) => isSamePlace(surface, at, middle));
    if (isOnHandle) return { cursor, begin: () => dragHandle(work, kit, part.index) };
    const { vertex } = nearestIn([layer], viewport, start, REACH);
    if (vertex && selection?.kind !== 'shape') return byVertex(vertex.index);
  }

  if (!part && !(layer.visible && isOnFill(layer, viewport, start))) return null;
  // Zoomed in on a shape there is no empty space left to pan by, so it moves only once selected.
  const { width, height } = sizeOnScreen(layer, viewport);
  const fitsInView = width <= viewport.size.width && height <= viewport.size.height;
  return fitsInView || selection?.kind === 'shape'
    ? { begin: () => dragShape(work, kit, start) }
    : null;
}

export const selectTool: Tool = {
  hint(work) {
    const { selection } = work.focus;
    if (selection) return HINTS[selection.kind];
    const hasShapes = work.project.layers.some(
      (layer) => layer.visible && layer.vertices.length > 0,
    );
    return hasShapes
      ? 'Tap a corner, a side or a shape'
      : 'Nothing to select: draw or show a shape';
  },
  press(start, work, kit) {
    const layer = focusedLayer(work);
    const picked = pick(work, kit.viewport, start);
    const tapped = workingOn(work, picked?.layer ?? layer, picked?.selection);
    const grip = gripAt(start, picked?.layer === layer ? picked.selection : null, work, kit);
    if (!grip) return { ...following(() => ({ work: tapped })), pans: true };

    let drag: Drag | undefined;
    return following((finger) => {
      if (distanceBetween(start, finger) > TAP_SLOP) drag ??= grip.begin();
      return drag ? drag(subtract(finger, start)) : { work: tapped, cursor: grip.cursor };
    });
  },
};
