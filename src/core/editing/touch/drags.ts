import { focusedLayer } from '@/core/drawing/editState';
import { segmentEnds, segmentMiddle } from '@/core/geometry/sampling';
import { add, distanceBetween } from '@/core/geometry/vectors';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer } from '@/types/drawing.types';
import type { Draft, ToolContext, EditState } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { moveVertex } from '../edits';
import { workingOn } from '../focus';
import { leastBy } from '../shapes/lists';
import { pickUp } from '../shapes/pickUp';
import { bent } from '../shapes/segments';
import { segmentsAt } from '../shapes/vertices';
import { createSnap } from './snap';
import { SAME_POINT } from './tracer';

/** Past this many corners, only the one nearest to the finger snaps when a shape is moved. */
const MOST_SNAPPING_CORNERS = 16;

/** The drawing once what was grabbed has moved by `shift` screen points, as the finger has. */
export type Drag = (shift: Point) => Draft;

export function dragVertex(editState: EditState, context: ToolContext, index: number): Drag {
  const layer = focusedLayer(editState);
  const vertex = layer.vertices[index];
  const from = context.viewport.toScreen(vertex);
  const neighbours = segmentsAt(layer, index)
    .flatMap((at) => segmentEnds(layer, at))
    .filter((end) => end !== vertex);
  const snap = createSnap(editState, context);

  return (shift) => {
    const { position, snappedTo } = snap(add(from, shift), neighbours);
    const cursor = context.viewport.toScreen(position);
    const twin = neighbours.find(
      (neighbour) =>
        distanceBetween(context.viewport.toScreen(neighbour), cursor) <=
        Math.min(SAME_POINT, distanceBetween(context.viewport.toScreen(neighbour), from) / 4),
    );
    return {
      editState: moveVertex(index, twin ?? position)(editState, context),
      cursor,
      snappedTo: twin?.id ?? snappedTo,
    };
  };
}

/** Drags a segment by its middle. Back on the straight way between its ends, it is a line again. */
export function dragHandle(editState: EditState, context: ToolContext, index: number): Drag {
  const { surface, viewport } = context;
  const layer = focusedLayer(editState);
  const straight = layer.segments[index].control ? bent(surface, layer, index) : layer;
  const [from, rest] = [layer, straight].map((each) =>
    viewport.toScreen(segmentMiddle(surface, each, index)),
  );
  const snap = createSnap(editState, context);
  const showing = (next: Layer): EditState => workingOn(editState, next, editState.focus.selection);

  return (shift) => {
    const handle = add(from, shift);
    if (distanceBetween(handle, rest) <= SAME_POINT) {
      return { editState: showing(straight), cursor: rest, snappedTo: 'straight' };
    }
    const { position, snappedTo } = snap(handle, segmentEnds(layer, index));
    const cursor = viewport.toScreen(position);
    return { editState: showing(bent(surface, layer, index, position)), cursor, snappedTo };
  };
}

export function dragShape(editState: EditState, context: ToolContext, start: Point): Drag {
  const { viewport } = context;
  const layer = focusedLayer(editState);
  const surface = getLayerSurface(editState.sheet, layer);
  const all = layer.vertices.map((vertex) => ({ vertex, from: viewport.toScreen(vertex) }));
  const nearest = leastBy(all, ({ from }) => distanceBetween(from, start)) ?? all[0];
  const corners = (all.length > MOST_SNAPPING_CORNERS ? [nearest] : [nearest, ...all]).map(
    ({ vertex, from }) => ({
      from,
      putDown: pickUp(surface, layer, vertex),
      snap: createSnap(editState, context),
    }),
  );
  let placed = layer;

  return (shift) => {
    const landings = corners.map(({ from, putDown, snap }) => {
      const free = add(from, shift);
      const snapResult = snap(free);
      return {
        ...snapResult,
        putDown,
        gap: distanceBetween(free, viewport.toScreen(snapResult.position)),
      };
    });
    const snapped = landings.filter(({ snappedTo }) => snappedTo);
    const onVertices = snapped.filter(({ edge }) => !edge);
    const { position, putDown, snappedTo } =
      leastBy(onVertices.length > 0 ? onVertices : snapped, ({ gap }) => gap) ?? landings[0];
    placed = putDown(position) ?? placed;
    return { editState: workingOn(editState, placed, editState.focus.selection), snappedTo };
  };
}
