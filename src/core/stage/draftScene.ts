import { focusedLayer } from '@/core/drawing/editState';
import { sliceLayer } from '@/core/drawing/excerpts';
import { boxAround, mergeBoxes } from '@/core/geometry/boxes';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { toScreenBox } from '@/core/surfaces/viewport';
import type { Preview, PreviewPatch, StaticScene } from '@/types/canvas.types';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Draft, EditState, LayerPatch, SegmentRange, Selection } from '@/types/editing.types';
import type { Box, Position, Viewport } from '@/types/geometry.types';

import { padPreviewBounds } from './padPreviewBounds';

const NO_ANCHORS: Position[] = [];

const committedScenes = new WeakMap<EditState, StaticScene>();

/** Returns the scene between touches, in which everything is static. */
export const getCommittedScene = (editState: EditState): StaticScene =>
  getOrCompute(committedScenes, editState, () => {
    const { layers } = editState.sheet;
    const { selection, anchors } = editState.focus;
    const focusedLayerId = focusedLayer(editState).id;
    const unfocusedLayers = layers.filter(({ id }) => id !== focusedLayerId);
    return { layers, unfocusedLayers, focusedLayerId, replaced: null, selection, anchors };
  });

const isSameSegment = (a: Layer, indexInA: number, b: Layer, indexInB: number): boolean =>
  a.segments[indexInA] === b.segments[indexInB] &&
  a.vertices[indexInA] === b.vertices[indexInB] &&
  a.vertices[(indexInA + 1) % a.vertices.length] === b.vertices[(indexInB + 1) % b.vertices.length];

/** Returns the patch that omits the unchanged segments at the start and at the end of `after`. */
function findPatch(
  before: Layer | undefined,
  after: Layer,
  selection: Selection | null,
): LayerPatch {
  const beforeCount = before?.segments.length ?? 0;
  const afterCount = after.segments.length;
  const wholeLayer = { replaced: { first: 0, count: beforeCount }, excerpt: after, selection };
  // A selection's index refers to the whole layer.
  if (!before?.visible || selection) return wholeLayer;

  const sharedCount = Math.min(beforeCount, afterCount);
  let head = 0;
  while (head < sharedCount && isSameSegment(before, head, after, head)) head++;
  let tail = 0;
  while (
    head + tail < sharedCount &&
    isSameSegment(before, beforeCount - 1 - tail, after, afterCount - 1 - tail)
  ) {
    tail++;
  }
  if (head + tail === 0) return wholeLayer;
  return {
    replaced: { first: head, count: beforeCount - head - tail },
    excerpt: sliceLayer(after, { first: head, count: afterCount - head - tail }),
    selection,
  };
}

/** What drawing `patch` needs to know of the whole layer, of which it may be a part. */
function describeWholeLayer(
  sheet: Sheet,
  committedLayer: Layer | undefined,
  { excerpt, replaced }: LayerPatch,
): Pick<PreviewPatch, 'surface' | 'marksStart' | 'marksEnd'> {
  const replacedEnds = getReplacedEnds(committedLayer, replaced);
  const isPartial = committedLayer && replaced.count < committedLayer.segments.length;
  const wholeLayer = isPartial ? committedLayer : excerpt;
  return {
    surface: getLayerSurface(sheet, wholeLayer),
    marksStart: !wholeLayer.closed && replacedEnds.start,
    marksEnd: !wholeLayer.closed && replacedEnds.end,
  };
}

interface DraftScene {
  staticScene: StaticScene;
  preview: Preview;
}

/** Splits `draft` into what it leaves of `committed`, and what it changes. */
export function splitDraft(draft: Draft, committed: EditState): DraftScene {
  // A draft that has a patch changes nothing else, and its `editState` is expensive to read.
  const editState = draft.patch ? committed : draft.editState;
  const { selection, anchors } = editState.focus;
  const layer = focusedLayer(editState);
  const committedLayer = committed.sheet.layers.find(({ id }) => id === layer.id);
  const patch =
    draft.patch ?? (layer === committedLayer ? null : findPatch(committedLayer, layer, selection));

  const committedLayers = new Set(committed.sheet.layers);
  const draftLayers = new Set(editState.sheet.layers);
  const layers = committed.sheet.layers.filter(
    (other) => other === committedLayer || draftLayers.has(other),
  );
  const firstIndex = patch?.replaced.first ?? 0;
  return {
    staticScene: {
      layers,
      unfocusedLayers: layers.filter((other) => other !== committedLayer),
      focusedLayerId: layer.id,
      replaced: patch?.replaced ?? null,
      selection: patch ? null : selection,
      anchors: NO_ANCHORS,
    },
    preview: {
      patch: patch && { ...patch, ...describeWholeLayer(committed.sheet, committedLayer, patch) },
      dashedSegments: (draft.previewSegments ?? [])
        .map((index) => index - firstIndex)
        .filter((index) => patch?.excerpt.segments[index] !== undefined),
      unfocusedLayers: editState.sheet.layers.filter(
        (other) => other !== layer && !committedLayers.has(other),
      ),
      anchors,
      color: layer.color,
      cursor: draft.cursor,
      snapPoint: draft.snappedTo ? (draft.snapPoint ?? draft.cursor) : undefined,
      outlinePath: draft.outlinePath,
    },
  };
}

/** Tells whether `replaced` includes the first and the last vertex of an open `layer`. */
export const getReplacedEnds = (
  layer: Layer | undefined,
  replaced: SegmentRange | null,
): { start: boolean; end: boolean } => ({
  start: replaced?.first === 0,
  end: replaced !== null && replaced.first + replaced.count === (layer?.segments.length ?? 0),
});

const hasSameItems = (a: readonly Layer[], b: readonly Layer[]): boolean =>
  a.length === b.length && a.every((layer, index) => layer === b[index]);

/** Returns `next` with the identity of `previous`, or of its layer lists, where they are equal. */
export function reuseStaticScene(previous: StaticScene, next: StaticScene): StaticScene {
  if (previous.focusedLayerId !== next.focusedLayerId) return next;
  if (!hasSameItems(previous.layers, next.layers)) return next;
  const serialiseScene = ({ replaced, selection, anchors }: StaticScene): string =>
    JSON.stringify([replaced, selection, anchors]);
  if (serialiseScene(previous) === serialiseScene(next)) return previous;
  return { ...next, layers: previous.layers, unfocusedLayers: previous.unfocusedLayers };
}

/** Returns the area of the stage that `preview` covers, or null if it covers none. */
export function getPreviewBounds(preview: Preview, viewport: Viewport): Box | null {
  const { patch, unfocusedLayers, anchors, cursor, outlinePath = [] } = preview;
  const layers = patch ? [patch.excerpt, ...unfocusedLayers] : unfocusedLayers;
  const content = mergeBoxes([
    ...layers.map((layer) => toScreenBox(getLayerBounds(viewport.surface, layer), viewport)),
    boxAround(outlinePath.map(viewport.toScreen)),
    boxAround([...anchors.map(viewport.toScreen), ...(cursor ? [cursor] : [])]),
  ]);
  return padPreviewBounds(content, viewport.size);
}
