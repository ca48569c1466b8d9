import { focusedLayer, withLayers } from '@/core/drawing/editState';
import { simplifyForScreen, sliceLayer } from '@/core/drawing/excerpts';
import { segmentEnds, segmentMiddle } from '@/core/geometry/sampling';
import { add, distanceBetween } from '@/core/geometry/vectors';
import { sumOf } from '@/core/results/statisticsOf';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Vertex } from '@/types/drawing.types';
import type { Draft, ToolContext, EditState } from '@/types/editing.types';
import type { Point, Position } from '@/types/geometry.types';

import { moveVertex } from '../edits';
import { workingOn } from '../focus';
import { leastBy } from '../shapes/lists';
import { pickUp } from '../shapes/pickUp';
import { bent } from '../shapes/segments';
import { segmentsAt, withVerticesAt } from '../shapes/vertices';
import { createLazyDraft } from './lazyDraft';
import { createSnap } from './snap';
import { SAME_POINT } from './tracer';

/** Past this many corners, only the one nearest to the finger snaps when a shape is moved. */
const MAX_SNAPPING_CORNERS = 16;
/** Past this many vertices, a simplified outline previews the move of a shape. */
const MAX_PREVIEWED_VERTICES = 256;

/** The drawing once what was grabbed has moved by `shift` screen points, as the finger has. */
export type Drag = (shift: Point) => Draft;

export function dragVertex(editState: EditState, context: ToolContext, index: number): Drag {
  const { toScreen } = context.viewport;
  const layer = focusedLayer(editState);
  const surface = getLayerSurface(editState.sheet, layer);
  const vertex = layer.vertices[index];
  const from = toScreen(vertex);
  const adjacentSegments = segmentsAt(layer, index);
  const replaced = { first: adjacentSegments[0] ?? 0, count: adjacentSegments.length };
  const excerpt = sliceLayer(layer, replaced);
  const excerptIndex = excerpt.vertices.indexOf(vertex);
  const neighbours = excerpt.vertices.filter((other) => other !== vertex);
  const snap = createSnap(editState, context);

  return (shift) => {
    const snapResult = snap(add(from, shift), neighbours);
    const cursor = toScreen(snapResult.position);
    const mergeTarget = neighbours.find(
      (neighbour) =>
        distanceBetween(toScreen(neighbour), cursor) <=
        Math.min(SAME_POINT, distanceBetween(toScreen(neighbour), from) / 4),
    );
    const position = mergeTarget ?? snapResult.position;
    return createLazyDraft(() => moveVertex(index, position)(editState, context), {
      patch: {
        replaced,
        excerpt: withVerticesAt(surface, excerpt, [[excerptIndex, position]]),
        selection: { kind: 'vertex', index: excerptIndex },
      },
      cursor,
      snappedTo: mergeTarget?.id ?? snapResult.snappedTo,
    });
  };
}

/** Drags a segment by its middle. Back on the straight way between its ends, it is a line again. */
export function dragHandle(editState: EditState, context: ToolContext, index: number): Drag {
  const { surface, viewport } = context;
  const layer = focusedLayer(editState);
  const replaced = { first: index, count: 1 };
  const excerpt = sliceLayer(layer, replaced);
  const from = viewport.toScreen(segmentMiddle(surface, excerpt, 0));
  const straightMiddle = viewport.toScreen(segmentMiddle(surface, bent(surface, excerpt, 0), 0));
  const snap = createSnap(editState, context);

  function bendThrough(through: Position | undefined, cursor: Point, snappedTo?: string): Draft {
    const isUnchanged = !through && !layer.segments[index].control;
    const applyBend = (): EditState =>
      workingOn(
        editState,
        isUnchanged ? layer : bent(surface, layer, index, through),
        editState.focus.selection,
      );
    return createLazyDraft(applyBend, {
      patch: {
        replaced,
        excerpt: bent(surface, excerpt, 0, through),
        selection: { kind: 'segment', index: 0 },
      },
      cursor,
      snappedTo,
    });
  }

  return (shift) => {
    const handle = add(from, shift);
    if (distanceBetween(handle, straightMiddle) <= SAME_POINT) {
      return bendThrough(undefined, straightMiddle, 'straight');
    }
    const { position, snappedTo } = snap(handle, segmentEnds(layer, index));
    return bendThrough(position, viewport.toScreen(position), snappedTo);
  };
}

/** Moves the focused layer with the cut-outs that are tied to it, so its net area stays the same. */
export function dragShape(editState: EditState, context: ToolContext, start: Point): Drag {
  const { viewport } = context;
  const { selection } = editState.focus;
  const layer = focusedLayer(editState);
  const surface = getLayerSurface(editState.sheet, layer);
  const { vertices, segments } = layer;
  const replaced = { first: 0, count: segments.length };
  const isSimplified = vertices.length > MAX_PREVIEWED_VERTICES;
  const excerpt = isSimplified ? simplifyForScreen(layer, viewport) : layer;
  const { layers } = editState.sheet;
  const holes = layers.filter(({ cutFromId }) => cutFromId === layer.id);
  const movingLayers = [layer, ...holes];
  const previewsHoles =
    holes.length > 0 &&
    sumOf(movingLayers, (each) => each.vertices.length) <= MAX_PREVIEWED_VERTICES;
  const otherLayers = layers.filter(({ cutFromId }) => cutFromId !== layer.id);
  const snapState = holes.length > 0 ? withLayers(editState, otherLayers) : editState;

  const nearest =
    leastBy(vertices, (vertex) => distanceBetween(viewport.toScreen(vertex), start)) ?? vertices[0];
  const grips = vertices.length > MAX_SNAPPING_CORNERS ? [nearest] : [nearest, ...vertices];
  const corners = grips.map((grip) => ({
    grip,
    moveExcerpt: pickUp(surface, excerpt, grip),
    snap: createSnap(snapState, context),
  }));

  function applyMove(grip: Vertex, position: Position): EditState {
    const movedLayers = new Map(
      movingLayers.map((each) => [each, pickUp(surface, each, grip)(position) ?? each]),
    );
    const movedLayer = movedLayers.get(layer) ?? layer;
    if (movedLayer === layer) return workingOn(editState, layer, selection);
    const nextLayers = layers.map((each) => movedLayers.get(each) ?? each);
    return workingOn(withLayers(editState, nextLayers), movedLayer, selection);
  }
  let lastValidDraft: Draft = { editState };

  return (shift) => {
    const candidates = corners.map((corner) => {
      const free = add(viewport.toScreen(corner.grip), shift);
      const snapResult = corner.snap(free);
      const gap = distanceBetween(free, viewport.toScreen(snapResult.position));
      return { ...corner, ...snapResult, gap };
    });
    const snapped = candidates.filter(({ snappedTo }) => snappedTo);
    const onVertices = snapped.filter(({ edge }) => !edge);
    const { grip, position, moveExcerpt, snappedTo } =
      leastBy(onVertices.length > 0 ? onVertices : snapped, ({ gap }) => gap) ?? candidates[0];
    const movedExcerpt = moveExcerpt(position);
    if (!movedExcerpt) return lastValidDraft;
    const snapFields = { snappedTo, snapPoint: viewport.toScreen(position) };
    const patch = { replaced, excerpt: movedExcerpt, selection, isSimplified };
    lastValidDraft = previewsHoles
      ? { editState: applyMove(grip, position), ...snapFields }
      : createLazyDraft(() => applyMove(grip, position), { patch, ...snapFields });
    return lastValidDraft;
  };
}
