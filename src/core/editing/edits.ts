import { focusedLayer } from '@/core/drawing/workpiece';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Scale } from '@/types/drawing.types';
import type { Edit, Workpiece } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';

import { readyToDraw, workingOn } from './focus';
import { withTrueLocks } from './shapes/locks';
import { canClose, closedUp, extended } from './shapes/path';
import { bent, bowed, halved } from './shapes/segments';
import { withoutVertex, withVertexAt } from './shapes/vertices';

/** Adds a corner to the focused layer or, if that is closed, starts the next layer with it. */
export const appendVertex =
  (position: Position): Edit =>
  (work, kit) => {
    const ready = readyToDraw(work, kit);
    return workingOn(ready, extended(kit, focusedLayer(ready), position));
  };

export const isClosable = (work: Workpiece): boolean =>
  canClose(surfaceOf(work.project), focusedLayer(work), work.focus.anchors.at(0));

/** Closes the focused layer if it can be, by a curve if the Curve tool holds a point for one. */
export const closeLayer: Edit = (work, kit) => {
  if (!isClosable(work)) return work;
  const shown = { ...focusedLayer(work), visible: true };
  return workingOn(work, closedUp(kit, shown, work.focus.anchors.at(0)));
};

/** Moves a vertex of the focused layer, and leaves it selected. */
export const moveVertex =
  (index: number, position: Position): Edit =>
  (work, { surface }) => {
    const layer = focusedLayer(work);
    const moved = withVertexAt(surface, layer, index, position);
    const hasMerged = moved.vertices.length < layer.vertices.length;
    return workingOn(work, moved, hasMerged ? null : { kind: 'vertex', index });
  };

export const deleteVertex =
  (index: number): Edit =>
  (work, { surface }) =>
    workingOn(work, withoutVertex(surface, focusedLayer(work), index));

/** Adds a vertex halfway along a segment, selected and ready to be dragged. */
export const insertVertex =
  (index: number): Edit =>
  (work, { surface, newId }) =>
    workingOn(work, halved(surface, focusedLayer(work), index, newId()), {
      kind: 'vertex',
      index: index + 1,
    });

/** Bends a straight segment, and straightens a curve. */
export const toggleBend =
  (index: number): Edit =>
  (work, { surface }) => {
    const layer = focusedLayer(work);
    const reshape = layer.segments[index].control ? bent : bowed;
    return workingOn(work, reshape(surface, layer, index), { kind: 'segment', index });
  };

/** Sets a picture's scale, and clears the locks whose lengths it makes untrue. */
export const withScale =
  (scale: Scale): Edit =>
  (work) => {
    if (work.project.source !== 'image') return work;
    const project = { ...work.project, scale };
    const layers = project.layers.map((layer) => withTrueLocks(surfaceOf(project), layer));
    return { ...work, project: { ...project, layers } };
  };
