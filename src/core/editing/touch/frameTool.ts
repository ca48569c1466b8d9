import { shapeThrough, type Shape } from '@/core/drawing/layers';
import { focusedLayer } from '@/core/drawing/editState';
import { distanceBetween, subtract } from '@/core/geometry/vectors';
import type { Draft, Stroke, Tool, ToolContext, EditState } from '@/types/editing.types';
import type { Point, Position } from '@/types/geometry.types';

import { holding, readyToEnclose, workingOn } from '../focus';
import { directionTo, joinAlong, splitAlong } from '../shapes/directions';
import { betweenShapes } from './betweenShapes';
import { liveLength } from './readout';
import { createSnap, type SnapResult } from './snap';
import { DRAG_SPAN, SAME_POINT } from './tracer';

export interface Framed {
  shape: Shape;
  /** The two lengths to show while it is drawn. */
  measures: number[];
  snappedTo?: string;
}

/** A shape that one drag draws upright, and three taps draw at any angle. */
interface Framing {
  /** For no, one and two taps so far. */
  hints: [string, string, string];
  /** Whether the corners of a drag are on the shape, and so worth snapping. */
  snapsCorners: boolean;
  upright(from: Position, to: Position, context: ToolContext): Framed;
  /** On the plane, `depth` leads squarely from the line through `a` and `b` to the third tap. */
  turned(
    taps: [a: Position, b: Position, third: Position],
    depth: Point,
    context: ToolContext,
  ): Framed;
}

/** A touch either finishes the shape or leaves points to hold. */
type Outcome = { snapResult: SnapResult } & ({ framed: Framed } | { anchors: Position[] });

function frameStroke(
  framing: Framing,
  start: Point,
  editState: EditState,
  context: ToolContext,
): Stroke {
  const { surface, viewport } = context;
  const ready = readyToEnclose(editState, context);
  const snap = createSnap(ready, context);
  const snapRepeat = createSnap(ready, context);
  const cornerContext = { ...context, snapToShapes: context.snapToShapes && framing.snapsCorners };
  const snapStart = createSnap(ready, cornerContext);
  const snapEnd = createSnap(ready, cornerContext);
  const held = editState.focus.anchors;
  const offset = (from: Position, to: Position): Point =>
    subtract(surface.toPlane(to), surface.toPlane(from));
  const isSlight = (span: number): boolean => Math.abs(span) * viewport.camera.scale <= SAME_POINT;

  function dragged(finger: Point): Outcome {
    const from = snapStart(start, [viewport.toWorld(finger)]).position;
    const snapped = snapEnd(finger, [from]);
    // A narrow strip along a wall must not be flattened onto it.
    const snapResult = [snapped, { position: viewport.toWorld(finger) }].find(({ position }) => {
      const { x, y } = offset(from, position);
      return !isSlight(x) && !isSlight(y);
    });
    return snapResult
      ? { snapResult, framed: framing.upright(from, snapResult.position, context) }
      : { snapResult: snapped, anchors: [from, snapped.position] };
  }

  function deepened([a, b]: Position[], finger: Point): Outcome {
    const axis = directionTo(surface.toPlane(a), surface.toPlane(b));
    const depthOf = ({ position }: SnapResult): number => splitAlong(axis, offset(a, position)).y;
    const free = { position: viewport.toWorld(finger) };
    const snapResult = [snap(finger, held), free].find((each) => !isSlight(depthOf(each)));
    if (!snapResult) return { snapResult: free, anchors: held };
    const depth = joinAlong(axis, { x: 0, y: depthOf(snapResult) });
    return { snapResult, framed: framing.turned([a, b, snapResult.position], depth, context) };
  }

  function outcomeAt(finger: Point): Outcome {
    if (held.length === 2) return deepened(held, finger);
    if (held.length === 0 && distanceBetween(start, finger) > DRAG_SPAN) return dragged(finger);
    const snapResult = snap(finger, held);
    const isRepeat = held.some((anchor) =>
      [snapResult, snapRepeat(finger)].some(({ position }) =>
        isSlight(distanceBetween(surface.toPlane(anchor), surface.toPlane(position))),
      ),
    );
    return { snapResult, anchors: isRepeat ? held : [...held, snapResult.position] };
  }

  function preview(outcome: Outcome): Draft {
    const { position, snappedTo } = outcome.snapResult;
    const framed = 'framed' in outcome ? outcome.framed : openFrame(outcome.anchors, context);
    const draftState = workingOn(ready, { ...focusedLayer(ready), ...framed.shape });
    const lengths = framed.measures.map((length) => liveLength(length, draftState, context));
    return {
      editState: draftState,
      cursor: viewport.toScreen(position),
      snappedTo: framed.snappedTo ?? snappedTo,
      previewSegments: framed.shape.segments.flatMap(({ control }, at) => (control ? [] : at)),
      readout: lengths.join(' × ') || undefined,
    };
  }

  return {
    move: (finger) => preview(outcomeAt(finger)),
    release(finger) {
      const outcome = outcomeAt(finger);
      if ('framed' in outcome) return preview(outcome);
      // Held points are drawn with the focused layer, so that one must show.
      return {
        editState: holding(focusedLayer(editState).visible ? editState : ready, outcome.anchors),
      };
    },
  };
}

const openFrame = (anchors: Position[], { surface, newId }: ToolContext): Framed => ({
  shape: shapeThrough(anchors, false, newId),
  measures: anchors.slice(1).map((end) => surface.distance(anchors[0], end)),
});

export const createFrameTool = (framing: Framing): Tool =>
  betweenShapes({
    hint: ({ focus }) => framing.hints[focus.anchors.length],
    press: (start, editState, context) => frameStroke(framing, start, editState, context),
  });
