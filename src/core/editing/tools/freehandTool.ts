import { focusedLayer, isUnfinished } from '@/core/drawing/editState';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Tool, ToolContext } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { readyToEnclose, workingOn } from '../focus';
import { canClose, closedUp, extended } from '../shapes/path';
import { REACH } from '../touch/pick';
import { endedAt, loopIn, simplified } from '../touch/sketch';
import { DRAG_SPAN } from '../touch/tracer';

/** In screen points. Finer steps would record the finger's tremor, and lengthen the perimeter. */
const LEAST_STEP = 4;
/** A stroke was meant as a loop if its ends are no farther apart than this part of its length. */
const LOOP_GAP = 0.35;

function sketched(layer: Layer, points: Point[], travel: number, context: ToolContext): Layer {
  const first = layer.vertices.at(0);
  const home = first ? context.viewport.toScreen(first) : points[0];
  const widestGap = travel * LOOP_GAP;
  const isLoop = distanceBetween(home, points[points.length - 1]) <= widestGap;
  const ring = first
    ? endedAt(points, home, REACH)
    : (loopIn(points) ??
      endedAt(points, home, Math.min(REACH, widestGap)) ??
      (isLoop ? points : null));

  const corners = ring
    ? simplified([...ring, first ? home : ring[0]]).slice(0, -1)
    : simplified(points);
  const path = corners.reduce(
    (drawn, point) => extended(context, drawn, context.viewport.toWorld(point)),
    layer,
  );
  return ring && canClose(context.surface, path) ? closedUp(context, path) : path;
}

export const freehandTool: Tool = {
  hint: (editState) =>
    isUnfinished(focusedLayer(editState))
      ? 'Trace on, back to the start'
      : 'Trace around the shape with one finger',
  press(start, before, context) {
    const editState = readyToEnclose(before, context);
    const layer = focusedLayer(editState);
    const points = [start];
    let travel = 0;
    let trail = extended(context, layer, context.viewport.toWorld(start));

    function follow(finger: Point): void {
      const step = distanceBetween(points[points.length - 1], finger);
      if (step < LEAST_STEP) return;
      points.push(finger);
      travel += step;
      trail = extended(context, trail, context.viewport.toWorld(finger));
    }

    return {
      move(finger) {
        follow(finger);
        return { editState: workingOn(editState, trail), cursor: finger };
      },
      release(finger) {
        follow(finger);
        return travel > DRAG_SPAN
          ? { editState: workingOn(editState, sketched(layer, points, travel, context)) }
          : { editState: before, refusal: 'Keep your finger down and trace the outline' };
      },
    };
  },
};
