import { deleteLayer } from '@/core/drawing/layerEdits';
import { focusedLayer } from '@/core/drawing/editState';
import { applySplit, canApplySplit } from '@/core/reshaping/splitLayer';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Edit, EditState } from '@/types/editing.types';

import { closeLayer, deleteVertex, insertVertex, isClosable, toggleBend } from './edits';
import { workingOn } from './focus';
import { sizableOf } from './shapes/typedSize';

const SIZE_LABELS = { rectangle: 'Type sides', ellipse: 'Type diameter' } as const;

export interface OfferedAction {
  label:
    | 'Close'
    | 'Split'
    | 'Cancel split'
    | 'Delete vertex'
    | 'Insert vertex'
    | 'Bend'
    | 'Straighten'
    | 'Deselect'
    | (typeof SIZE_LABELS)[keyof typeof SIZE_LABELS];
  edit: Edit;
}

const selectShape: Edit = (editState) =>
  workingOn(editState, focusedLayer(editState), { kind: 'shape' });

/** Lets go of the selection, and of any point that a tool holds. */
export const letGo: Edit = (editState) => workingOn(editState, focusedLayer(editState));

function getSplitActions(editState: EditState): OfferedAction[] {
  const cancel: OfferedAction = { label: 'Cancel split', edit: letGo };
  return canApplySplit(editState) ? [cancel, { label: 'Split', edit: applySplit }] : [cancel];
}

/** What can be done to the focused layer and its selection, the most wanted first. */
export function actionsFor(editState: EditState): OfferedAction[] {
  if (editState.focus.split) return getSplitActions(editState);
  const layer = focusedLayer(editState);
  const { selection, anchors } = editState.focus;
  const actions: OfferedAction[] = isClosable(editState)
    ? [{ label: 'Close', edit: closeLayer }]
    : [];

  if (selection?.kind === 'vertex') {
    actions.push({ label: 'Delete vertex', edit: deleteVertex(selection.index) });
  } else if (selection?.kind === 'segment') {
    const { index } = selection;
    actions.push(
      { label: 'Insert vertex', edit: insertVertex(index) },
      { label: layer.segments[index].control ? 'Straighten' : 'Bend', edit: toggleBend(index) },
    );
  } else if (!selection && anchors.length === 0 && layer.visible) {
    const kind = sizableOf(getSurface(editState.sheet), layer)?.kind;
    if (kind) actions.push({ label: SIZE_LABELS[kind], edit: selectShape });
  }
  return selection ? [...actions, { label: 'Deselect', edit: letGo }] : actions;
}

/** Whether the selection has something to type: coordinates, a length or a size. */
export function hasSelectionEditor(editState: EditState): boolean {
  const { sheet, focus } = editState;
  if (focus.split) return getSurface(sheet).hasScale;
  switch (focus.selection?.kind) {
    case 'vertex':
      return sheet.source === 'map';
    case 'shape':
      return sizableOf(getSurface(sheet), focusedLayer(editState)) !== null;
    default:
      return focus.selection !== null;
  }
}

/** What the Delete key does: removes the selected vertex or shape, or else an open layer's last. */
export const deleteSelected: Edit = (editState, context) => {
  const { id, closed, visible, vertices } = focusedLayer(editState);
  const { selection, anchors } = editState.focus;
  if (selection?.kind === 'vertex') return deleteVertex(selection.index)(editState, context);
  if (selection?.kind === 'shape') return deleteLayer(id)(editState, context);
  if (anchors.length > 0) return letGo(editState, context);
  const isDrawing = !selection && !closed && visible && vertices.length > 0;
  return isDrawing ? deleteVertex(vertices.length - 1)(editState, context) : editState;
};
