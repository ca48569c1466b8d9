import { focusedLayer, isUnfinished } from '@/core/drawing/workpiece';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Tool, ToolKit } from '@/types/editing.types';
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

function sketched(layer: Layer, points: Point[], travel: number, kit: ToolKit): Layer {
  const first = layer.vertices.at(0);
  const home = first ? kit.viewport.toScreen(first) : points[0];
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
    (drawn, point) => extended(kit, drawn, kit.viewport.toWorld(point)),
    layer,
  );
  return ring && canClose(kit.surface, path) ? closedUp(kit, path) : path;
}

export const freehandTool: Tool = {
  hint: (work) =>
    isUnfinished(focusedLayer(work))
      ? 'Trace on, back to the start'
      : 'Trace around the shape with one finger',
  press(start, before, kit) {
    const work = readyToEnclose(before, kit);
    const layer = focusedLayer(work);
    const points = [start];
    let travel = 0;
    let trail = extended(kit, layer, kit.viewport.toWorld(start));

    function follow(finger: Point): void {
      const step = distanceBetween(points[points.length - 1], finger);
      if (step < LEAST_STEP) return;
      points.push(finger);
      travel += step;
      trail = extended(kit, trail, kit.viewport.toWorld(finger));
    }

    return {
      move(finger) {
        follow(finger);
        return { work: workingOn(work, trail), cursor: finger };
      },
      release(finger) {
        follow(finger);
        return travel > DRAG_SPAN
          ? { work: workingOn(work, sketched(layer, points, travel, kit)) }
          : { work: before, refusal: 'Keep your finger down and trace the outline' };
      },
    };
  },
};
