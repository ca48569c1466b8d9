import { polygonArea, polygonLength } from 'd3-polygon';

import { focusedLayer } from '@/core/drawing/editState';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer, Vertex } from '@/types/drawing.types';
import type { Draft, Stroke, ToolContext, EditState } from '@/types/editing.types';
import type { Point, Position } from '@/types/geometry.types';

import { workingOn } from '../focus';
import { canClose, closedUp, extended } from '../shapes/path';
import { createSnapEscape } from '../snapping/snapEscape';
import { createSnap, type SnapResult, type Snap } from './snap';

/** Two touches this near on screen mean the same point. */
export const SAME_POINT = 3;
/** A touch that travels this far draws from where it began. A shorter one adjusts its point. */
export const DRAG_SPAN = 12;
const CLOSING_REACH = { snapping: 18, free: 8 } as const;
/** Of the shape's width, so that a narrow shape's last corner doesn't close it. */
const CLOSING_SHARE = 0.45;
/** Of a tap's distance to the last vertex, so that a finely traced outline doesn't close early. */
const MAX_CLOSING_RATIO = 0.8;

/** What the tools that draw a layer corner by corner have in common. */
export interface Tracer {
  layer: Layer;
  last: Vertex | undefined;
  /** For a point that a tool derives from the finger. */
  snap: Snap;
  land(finger: Point): SnapResult;
  /** Whether `snapResult` is on the layer's own first or last vertex. */
  isOnEnd(snapResult: SnapResult): boolean;
  drawTo(snapResult: SnapResult): Draft;
}

/** In screen points. A strip's mean width is its area over half of its perimeter. */
function getMeanWidth({ vertices }: Layer, { viewport }: ToolContext): number {
  const ring = vertices.map(viewport.toScreen).map(({ x, y }): [number, number] => [x, y]);
  return (2 * Math.abs(polygonArea(ring))) / polygonLength(ring);
}

/** Short sides near the gap shrink the radius only if the whole shape is narrow too. */
function getClosingRadius(layer: Layer, context: ToolContext): number {
  const { vertices } = layer;
  const maxRadius = CLOSING_REACH[context.snapToShapes ? 'snapping' : 'free'];
  const ends = [...vertices.slice(-2), ...vertices.slice(0, 2)].map(context.viewport.toScreen);
  const shortestSide = Math.min(
    ...ends.slice(1).map((point, index) => distanceBetween(ends[index], point)),
  );
  if (shortestSide * CLOSING_SHARE >= maxRadius) return maxRadius;
  const width = Math.max(shortestSide, getMeanWidth(layer, context));
  return Math.max(SAME_POINT, Math.min(maxRadius, width * CLOSING_SHARE));
}

/** For an `editState` that is ready to draw on. With `through`, the next segment is a curve. */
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
  const reachOfFirst = closes || loops ? getClosingRadius(layer, context) : SAME_POINT;
  const snap = createSnap(editState, context);
  const snapRepeat = createSnap(editState, context);
  const hasEscapedFirst = createSnapEscape();
  const gapTo = (place: Position | undefined, point: Point): number =>
    place ? distanceBetween(viewport.toScreen(place), point) : Infinity;

  function isOnFirst(finger: Point): boolean {
    if (!first) return false;
    const radius = Math.min(reachOfFirst, gapTo(last, finger) * MAX_CLOSING_RATIO);
    const target = gapTo(first, finger) <= radius ? viewport.toScreen(first) : null;
    return !hasEscapedFirst(finger, target) && target !== null;
  }

  return {
    layer,
    last,
    snap: createSnap(editState, context),
    land(finger) {
      if (first && isOnFirst(finger)) return { position: first, snappedTo: first.id };
      const pulled = snapRepeat(finger);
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
