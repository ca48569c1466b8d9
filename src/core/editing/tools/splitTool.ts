import { focusedLayer } from '@/core/drawing/editState';
import { getDistanceToSegment } from '@/core/geometry/polygons';
import { segmentEnds } from '@/core/geometry/sampling';
import { add, distanceBetween, subtract } from '@/core/geometry/vectors';
import { canApplySplit, getSplitPlan } from '@/core/reshaping/splitLayer';
import { findChords, joinChords } from '@/core/reshaping/splitLines';
import { getSplitShape } from '@/core/reshaping/splitShape';
import { formatPartAreas } from '@/core/reshaping/wording';
import type { Draft, EditState, Stroke, Tool, ToolContext } from '@/types/editing.types';
import type { Point, Position } from '@/types/geometry.types';

import { nearestIn } from '../touch/nearest';
import { REACH } from '../touch/pick';
import { createPointSnap, type Snap } from '../touch/snap';
import { following } from '../touch/tracer';

/** In screen points. A shorter line has no reliable direction. */
const MIN_LINE_LENGTH = 12;
/** More areas would not fit the readout, and would take over a frame to measure. */
const MAX_LIVE_PART_COUNT = 4;

function setLine(editState: EditState, anchors: Position[]): EditState {
  return { ...editState, focus: { ...editState.focus, anchors } };
}

/** Fits the line from `start` to `end` to the outline, and reads out the areas of its parts. */
function createLineDraft(
  editState: EditState,
  { notation }: ToolContext,
  start: Position,
  end: Position,
): Draft {
  const { plane, outline } = getSplitShape(editState.sheet, focusedLayer(editState));
  const chords = findChords(outline, [plane.project(start), plane.project(end)]);
  const next = setLine(editState, joinChords(chords)?.map(plane.unproject) ?? [start, end]);
  if (editState.focus.split?.target) return { editState: next, readout: 'Sets the direction' };
  if (chords.length >= MAX_LIVE_PART_COUNT) {
    return { editState: next, readout: `${chords.length + 1} pieces` };
  }
  const areas = formatPartAreas(next.sheet, getSplitPlan(next).parts, notation);
  return { editState: next, readout: areas.join(' | ') || undefined };
}

/** Unlike the drawing tools' snap, this one includes the focused layer. */
const createOutlineSnap = ({ sheet }: EditState, context: ToolContext): Snap =>
  createPointSnap(
    context.snapToShapes ? context.snapSources : [],
    context.viewport,
    sheet.layers.filter(({ visible, vertices }) => visible && vertices.length > 0),
  );

/** Moves the free end of a line about `pivot`. `getTapDraft` applies while the two coincide. */
function createPivotStroke(
  pivot: Position,
  editState: EditState,
  context: ToolContext,
  getTapDraft: () => Draft = () => ({ editState }),
): Stroke {
  const { toScreen } = context.viewport;
  const snap = createOutlineSnap(editState, context);
  return following((finger) => {
    const { position, snappedTo } = snap(finger);
    const cursor = toScreen(position);
    if (distanceBetween(toScreen(pivot), cursor) < MIN_LINE_LENGTH) return getTapDraft();
    return { ...createLineDraft(editState, context, pivot, position), cursor, snappedTo };
  });
}

function createSplitStroke(start: Point, editState: EditState, context: ToolContext): Stroke {
  const { viewport } = context;
  const { anchors, split } = editState.focus;
  const ends = anchors.map(viewport.toScreen);
  const grabbedIndex = ends.findIndex((end) => distanceBetween(end, start) <= REACH);
  if (grabbedIndex >= 0) return createPivotStroke(anchors[1 - grabbedIndex], editState, context);

  if (
    !split?.target &&
    ends.length === 2 &&
    getDistanceToSegment(ends[0], ends[1], start) <= REACH
  ) {
    return following((finger) => {
      const [from, to] = ends.map((end) => viewport.toWorld(add(end, subtract(finger, start))));
      return createLineDraft(editState, context, from, to);
    });
  }

  function getTappedSideDraft(): Draft {
    const { edge } = nearestIn([focusedLayer(editState)], viewport, start, REACH);
    return {
      editState: edge ? setLine(editState, segmentEnds(edge.layer, edge.index)) : editState,
    };
  }
  const pivot = createOutlineSnap(editState, context)(start).position;
  return createPivotStroke(pivot, editState, context, getTappedSideDraft);
}

/** Replaces the chosen tool while a split is pending. */
export const splitTool: Tool = {
  hint(editState) {
    if (editState.focus.split?.target) return 'Tap a side to split parallel to it';
    return canApplySplit(editState)
      ? 'Move the line, or press Split'
      : 'Drag a line across the shape';
  },
  press: createSplitStroke,
};
