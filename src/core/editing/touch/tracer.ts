import { focusedLayer } from '@/core/drawing/editState';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer, Vertex } from '@/types/drawing.types';
import type { Draft, Stroke, ToolContext, EditState } from '@/types/editing.types';
import type { Point, Position } from '@/types/geometry.types';

import { workingOn } from '../focus';
import { canClose, closedUp, extended } from '../shapes/path';
import { createSnap, type SnapResult, type Snap } from './snap';

/** Two touches this near on screen mean the same point. */
export const SAME_POINT = 3;
/** A touch that travels this far draws from where it began. A shorter one adjusts its point. */
export const DRAG_SPAN = 12;
const CLOSING_REACH = { snapping: 18, free: 8 } as const;
/** Of the steps around the gap, so that a narrow shape's last corner doesn't close it. */
const CLOSING_SHARE = 0.45;

/** What the tools that draw a layer corner by corner have in common. */
export interface Tracer {
  layer: Layer;
  last: Vertex | undefined;
  snap: Snap;
  land(finger: Point): SnapResult;
  /** Whether a landing is on the layer's own first or last vertex. */
  isOnEnd(snapResult: SnapResult): boolean;
  drawTo(snapResult: SnapResult): Draft;
}

function closingReach({ vertices }: Layer, { viewport, snapToShapes }: ToolContext): number {
  const around = [...vertices.slice(-2), ...vertices.slice(0, 2)].map(viewport.toScreen);
  const steps = around.slice(1).map((point, at) => distanceBetween(around[at], point));
  const most = CLOSING_REACH[snapToShapes ? 'snapping' : 'free'];
  return Math.max(SAME_POINT, Math.min(most, Math.min(...steps) * CLOSING_SHARE));
}

/** For a workpiece that is ready to draw on. With `through`, the next segment is a curve. */
export function createTracer(
  editState: EditState,
  context: ToolContext,
  through?: Position,
): Tracer {
  const { viewport, surface } = context;
  const layer = focusedLayer(editState);
  const last = layer.vertices.at(-1);
  const first = layer.vertices.length > 1 ? layer.vertices[0] : undefined;
  const closes = canClose(surface, layer, through);
  const loops = layer.role === 'ruler' && layer.vertices.length > 2;
  const reachOfFirst = closes || loops ? closingReach(layer, context) : SAME_POINT;
  const snap = createSnap(editState, context);
  const gapTo = (place: Position | undefined, point: Point): number =>
    place ? distanceBetween(viewport.toScreen(place), point) : Infinity;

  return {
    layer,
    last,
    snap,
    land(finger) {
      if (first && gapTo(first, finger) <= Math.min(reachOfFirst, gapTo(last, finger))) {
        return { position: first, snappedTo: first.id };
      }
      const pulled = snap(finger);
      if (!last) return pulled;
      // The last touch may have snapped away from under the finger, and so would its repeat.
      const gap = Math.min(gapTo(last, finger), gapTo(last, viewport.toScreen(pulled.position)));
      return gap <= SAME_POINT ? { position: last } : snap(finger, [last]);
    },
    isOnEnd: ({ position }) => position === first || position === last,
    drawTo({ position, snappedTo }) {
      const cursor = viewport.toScreen(position);
      const isClosing = position === first && layer.role !== 'ruler';
      if (isClosing && !closes)
        return { editState, cursor, refusal: 'A shape needs at least 3 corners' };
      const next = isClosing
        ? closedUp(context, layer, through)
        : extended(context, layer, position, through);
      if (next === layer) return { editState, cursor };
      return {
        editState: workingOn(editState, next),
        cursor,
        snappedTo,
        previewSegments: last && [next.segments.length - 1],
        readout: isClosing ? 'Lift to close the shape' : undefined,
      };
    },
  };
}

/** A stroke whose release keeps what its last move showed. */
export const following = (move: Stroke['move']): Stroke => ({ move, release: move });

/**
 * Draws with `draw`. On an empty layer, a finger that travels over `span` screen points places both
 * ends of the first segment.
 */
export function dragsFirstSegment(
  start: Point,
  editState: EditState,
  context: ToolContext,
  span: number,
  draw: (tracer: Tracer, finger: Point) => Draft,
): Stroke {
  const tracer = createTracer(editState, context);
  const begun = tracer.last ? tracer : createTracer(draw(tracer, start).editState, context);
  return following((finger) =>
    draw(distanceBetween(start, finger) > span ? begun : tracer, finger),
  );
}

export const drawStraight = (tracer: Tracer, finger: Point): Draft =>
  tracer.drawTo(tracer.land(finger));
