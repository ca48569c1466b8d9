import { focusedLayer } from '@/core/drawing/editState';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { ScaleRegion } from '@/types/drawing.types';
import type { Edit, EditState } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';
import type { Scale } from '@/types/scale.types';

import { readyToDraw, workingOn } from './focus';
import { clearStaleLocks } from './shapes/locks';
import { canClose, closedUp, extended } from './shapes/path';
import { bent, bowed, halved } from './shapes/segments';
import { withoutVertex, withVertexAt } from './shapes/vertices';

/** Adds a corner to the focused layer or, if that is closed, starts the next layer with it. */
export const appendVertex =
  (position: Position): Edit =>
  (editState, context) => {
    const ready = readyToDraw(editState, context);
    return workingOn(ready, extended(context, focusedLayer(ready), position));
  };

export const isClosable = (editState: EditState): boolean =>
  canClose(getSurface(editState.sheet), focusedLayer(editState), editState.focus.anchors.at(0));

/** Closes the focused layer if it can be, by a curve if the Curve tool holds a point for one. */
export const closeLayer: Edit = (editState, context) => {
  if (!isClosable(editState)) return editState;
  const shown = { ...focusedLayer(editState), visible: true };
  return workingOn(editState, closedUp(context, shown, editState.focus.anchors.at(0)));
};

/** Moves a vertex of the focused layer, and leaves it selected. */
export const moveVertex =
  (index: number, position: Position): Edit =>
  (editState) => {
    const layer = focusedLayer(editState);
    const moved = withVertexAt(getLayerSurface(editState.sheet, layer), layer, index, position);
    const hasMerged = moved.vertices.length < layer.vertices.length;
    return workingOn(editState, moved, hasMerged ? null : { kind: 'vertex', index });
  };

export const deleteVertex =
  (index: number): Edit =>
  (editState, { surface }) =>
    workingOn(editState, withoutVertex(surface, focusedLayer(editState), index));

/** Adds a vertex halfway along a segment, selected and ready to be dragged. */
export const insertVertex =
  (index: number): Edit =>
  (editState, { surface, newId }) =>
    workingOn(editState, halved(surface, focusedLayer(editState), index, newId()), {
      kind: 'vertex',
      index: index + 1,
    });

/** Bends a straight segment, and straightens a curve. */
export const toggleBend =
  (index: number): Edit =>
  (editState, { surface }) => {
    const layer = focusedLayer(editState);
    const reshape = layer.segments[index].control ? bent : bowed;
    return workingOn(editState, reshape(surface, layer, index), { kind: 'segment', index });
  };

/** Sets a picture's scale, and clears the locks whose lengths it makes untrue. */
export const withScale =
  (scale: Scale): Edit =>
  (editState) => {
    if (editState.sheet.source !== 'image') return editState;
    return { ...editState, sheet: clearStaleLocks({ ...editState.sheet, scale }) };
  };

/** Replaces the scale regions of a picture that has a scale. */
export const setScaleRegions =
  (scaleRegions: ScaleRegion[]): Edit =>
  (editState) => {
    if (editState.sheet.source !== 'image' || !editState.sheet.scale) return editState;
    return { ...editState, sheet: clearStaleLocks({ ...editState.sheet, scaleRegions }) };
  };
