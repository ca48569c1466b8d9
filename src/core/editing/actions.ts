import { deleteLayer } from '@/core/drawing/layerEdits';
import { focusedLayer } from '@/core/drawing/workpiece';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Edit, Workpiece } from '@/types/editing.types';

import { closeLayer, deleteVertex, insertVertex, isClosable, toggleBend } from './edits';
import { workingOn } from './focus';
import { sizableOf } from './shapes/typedSize';

const SIZE_LABELS = { rectangle: 'Type sides', ellipse: 'Type diameter' } as const;

export interface OfferedAction {
  label:
    | 'Close'
    | 'Delete vertex'
    | 'Insert vertex'
    | 'Bend'
    | 'Straighten'
    | 'Deselect'
    | (typeof SIZE_LABELS)[keyof typeof SIZE_LABELS];
  edit: Edit;
}

const selectShape: Edit = (work) => workingOn(work, focusedLayer(work), { kind: 'shape' });

/** Lets go of the selection, and of any point that a tool holds. */
export const letGo: Edit = (work) => workingOn(work, focusedLayer(work));

/** What can be done to the focused layer and its selection, the most wanted first. */
export function actionsFor(work: Workpiece): OfferedAction[] {
  const layer = focusedLayer(work);
  const { selection, anchors } = work.focus;
  const actions: OfferedAction[] = isClosable(work) ? [{ label: 'Close', edit: closeLayer }] : [];

  if (selection?.kind === 'vertex') {
    actions.push({ label: 'Delete vertex', edit: deleteVertex(selection.index) });
  } else if (selection?.kind === 'segment') {
    const { index } = selection;
    actions.push(
      { label: 'Insert vertex', edit: insertVertex(index) },
      { label: layer.segments[index].control ? 'Straighten' : 'Bend', edit: toggleBend(index) },
    );
  } else if (!selection && anchors.length === 0 && layer.visible) {
    const kind = sizableOf(surfaceOf(work.project), layer)?.kind;
    if (kind) actions.push({ label: SIZE_LABELS[kind], edit: selectShape });
  }
  return selection ? [...actions, { label: 'Deselect', edit: letGo }] : actions;
}

/** What the Delete key does: removes the selected vertex or shape, or else an open layer's last. */
export const deleteSelected: Edit = (work, kit) => {
  const { id, closed, visible, vertices } = focusedLayer(work);
  const { selection, anchors } = work.focus;
  if (selection?.kind === 'vertex') return deleteVertex(selection.index)(work, kit);
  if (selection?.kind === 'shape') return deleteLayer(id)(work, kit);
  if (anchors.length > 0) return letGo(work, kit);
  const isDrawing = !selection && !closed && visible && vertices.length > 0;
  return isDrawing ? deleteVertex(vertices.length - 1)(work, kit) : work;
};
