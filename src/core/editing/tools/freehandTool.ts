import { focusedLayer, isUnfinished } from '@/core/drawing/editState';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Tool, ToolContext } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { readyToEnclose, workingOn } from '../focus';
import { canClose, closedUp, extended } from '../shapes/path';
import { REACH } from '../touch/pick';
import { endedAt, loopIn, simplified, trimRetracedStart } from '../touch/sketch';
import { DRAG_SPAN } from '../touch/tracer';

/** In screen points. Finer steps would record the finger's tremor, and lengthen the perimeter. */
const LEAST_STEP = 4;
/** A stroke is a loop if the gap between its ends is within both limits. A wider one is a pause. */
const MAX_LOOP_GAP = { fractionOfLength: 0.15, points: 56 } as const;

function findRing(points: Point[], travel: number): Point[] | null {
  const maxGap = Math.min(travel * MAX_LOOP_GAP.fractionOfLength, MAX_LOOP_GAP.points);
  const isLoop = distanceBetween(points[0], points[points.length - 1]) <= maxGap;
  return (
    loopIn(points) ??
    endedAt(points, points[0], Math.min(REACH, maxGap)) ??
    (isLoop ? points : null)
  );
}

/** The part of a resumed stroke that completes the ring from `end` back to `home`, if it does. */
function findRingRemainder(points: Point[], home: Point, end: Point): Point[] | null {
  const gap = distanceBetween(home, end);
  // A short stroke can be mostly overshoot, so all of it is searched, within a radius that its
  // own start is outside of.
  const radius = Math.min(REACH, gap / 2);
  return endedAt(points, home, radius, points.length) ?? endedAt(points, home, REACH);
}

function appendStroke(layer: Layer, stroke: Point[], travel: number, context: ToolContext): Layer {
  const { toScreen } = context.viewport;
  const first = layer.vertices.at(0);
  const home = first ? toScreen(first) : stroke[0];
  const end = first && toScreen(layer.vertices[layer.vertices.length - 1]);
  const points = end ? trimRetracedStart(stroke, end, REACH) : stroke;
  const ring = end ? findRingRemainder(points, home, end) : findRing(points, travel);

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
      move(finger, skippedPoints = []) {
        [...skippedPoints, finger].forEach(follow);
        return { editState: workingOn(editState, trail), cursor: finger };
      },
      release(finger, skippedPoints = []) {
        [...skippedPoints, finger].forEach(follow);
        return travel > DRAG_SPAN
          ? { editState: workingOn(editState, appendStroke(layer, points, travel, context)) }
          : { editState: before, refusal: 'Keep your finger down and trace the outline' };
      },
    };
  },
};
