import { focusedLayer } from '@/core/drawing/editState';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { add, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Tool, ToolContext } from '@/types/editing.types';
import type { Point, Position } from '@/types/geometry.types';

import { isClosable } from '../edits';
import { readyToDraw } from '../focus';
import { stepsToLine } from '../shapes/directions';
import { liveLength } from '../touch/readout';
import { EDGE_PULL, ROUNDING_GAP, type SnapResult } from '../touch/snap';
import { DRAG_SPAN, dragsFirstSegment, type Tracer } from '../touch/tracer';

/** The nearest allowed angle to the horizontal, from −180° to 180°. */
function angleTowards(from: Point, finger: Point, stepDeg: number): number {
  const free = Math.atan2(finger.y - from.y, finger.x - from.x) / RADIANS_PER_DEGREE;
  return Math.round(free / stepDeg) * stepDeg;
}

/** Level and upright lines come out exactly so. */
function headingAt(degrees: number): Point {
  const [x, y] = [Math.cos, Math.sin].map((part) => part(degrees * RADIANS_PER_DEGREE));
  return degrees % 90 === 0 ? { x: Math.round(x), y: Math.round(y) } : { x, y };
}

/** Snapping only slides the point along the ray, so it never spoils the angle. */
function landOnRay(
  tracer: Tracer,
  last: Position,
  heading: Point,
  finger: Point,
  { surface, viewport, snapToShapes }: ToolContext,
): SnapResult {
  const from = viewport.toScreen(last);
  const along = (point: Point): number => dot(subtract(point, from), heading);
  const placeAt = (reach: number): Position =>
    surface.fromPlane(add(surface.toPlane(last), multiply(heading, reach / viewport.camera.scale)));
  const free = along(finger);

  const { position, snappedTo, edge } = tracer.snap(add(from, multiply(heading, free)), [last]);
  if (snappedTo) {
    const target = viewport.toScreen(position);
    const [a, b] = edge?.map(viewport.toScreen) ?? [];
    const reach = edge ? stepsToLine(from, heading, a, b) : along(target);
    if (Math.abs(reach - free) <= Math.min(2 * EDGE_PULL, free / 2)) {
      const isOnRay = distanceBetween(add(from, multiply(heading, reach)), target) <= ROUNDING_GAP;
      return { position: isOnRay && !edge ? position : placeAt(reach), snappedTo };
    }
  }

  // Stopping abreast of the first corner makes the closing side square to this one.
  const { vertices } = tracer.layer;
  const abreast = along(viewport.toScreen(vertices[0]));
  const isAbreast = Math.abs(abreast - free) <= Math.min(EDGE_PULL, free / 3);
  return snapToShapes && vertices.length > 2 && isAbreast
    ? { position: placeAt(abreast), snappedTo: 'abreast' }
    : { position: placeAt(free) };
}

export const constrainedTool: Tool = {
  hint(editState) {
    const { closed, vertices } = focusedLayer(editState);
    if (closed || vertices.length === 0) return 'Drag the first side: its angle snaps';
    return isClosable(editState)
      ? 'Drag the next side, or tap the start to close'
      : 'Drag the next side';
  },
  press: (start, editState, context) =>
    dragsFirstSegment(
      start,
      readyToDraw(editState, context),
      context,
      DRAG_SPAN,
      (tracer, finger) => {
        const { last } = tracer;
        const plain = tracer.land(finger);
        if (!last || tracer.isOnEnd(plain)) return tracer.drawTo(plain);
        const degrees = angleTowards(context.viewport.toScreen(last), finger, context.snapStepDeg);
        const snapResult = landOnRay(tracer, last, headingAt(degrees), finger, context);
        const draft = tracer.drawTo(snapResult);
        const length = liveLength(
          context.surface.distance(last, snapResult.position),
          draft.editState,
          context,
        );
        return { ...draft, readout: `${Math.abs(degrees)}° · ${length}` };
      },
    ),
};
