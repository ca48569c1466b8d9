import { LIMITS } from '@/constants/limits';
import { focusOn } from '@/core/drawing/workpiece';
import { applyChanges, revertChanges } from '@/core/history/applyChanges';
import { findChanges } from '@/core/history/findChanges';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { AppThunk } from '@/store/createAppStore';
import type { Edit, Workpiece } from '@/types/editing.types';
import type { UndoStack } from '@/types/history.types';

import { focusMoved, projectEdited } from './editorSlice';

const commit =
  ({ project, focus }: Workpiece, history: UndoStack): AppThunk =>
  (dispatch, _, { device }) => {
    const updatedAt = device.now().toISOString();
    dispatch(projectEdited({ project: { ...project, updatedAt }, focus, history }));
  };

interface EditOptions {
  /** Merges the edit into the previous undo step, as for a slider's later values. */
  amend?: boolean;
  /** Makes the edited project the earliest state that undo can restore. */
  clearHistory?: boolean;
}

/** The only way to change the open project. Each call is one undo step, unless it only moves the focus. */
export const editProject =
  (edit: Edit, { amend = false, clearHistory = false }: EditOptions = {}): AppThunk =>
  (dispatch, getState, { device: { newId } }) => {
    const { project, focus, history } = getState().editor;
    if (!project) return;
    const next = edit({ project, focus }, { surface: surfaceOf(project), newId });
    const changes = findChanges(project, next.project);
    if (changes.length === 0) {
      if (next.focus !== focus) dispatch(focusMoved(next.focus));
      return;
    }
    if (clearHistory) return dispatch(commit(next, { past: [], future: [] }));

    const joined = amend ? history.past.at(-1) : undefined;
    const step = {
      id: newId(),
      changes: joined ? findChanges(revertChanges(project, joined.changes), next.project) : changes,
      layerBefore: joined?.layerBefore ?? focus.layerId,
      layerAfter: next.focus.layerId,
    };
    const earlier = joined ? history.past.slice(0, -1) : history.past;
    dispatch(commit(next, { past: [...earlier, step].slice(-LIMITS.undoSteps), future: [] }));
  };

export const undo = (): AppThunk => (dispatch, getState) => {
  const { project, focus, history } = getState().editor;
  const step = history.past.at(-1);
  // A point that a tool still holds is the last thing that the user did.
  if (focus.anchors.length > 0) dispatch(focusMoved(focusOn(focus.layerId)));
  else if (project && step) {
    dispatch(
      commit(
        { project: revertChanges(project, step.changes), focus: focusOn(step.layerBefore) },
        { past: history.past.slice(0, -1), future: [...history.future, step] },
      ),
    );
  }
};

export const redo = (): AppThunk => (dispatch, getState) => {
  const { project, history } = getState().editor;
  const step = history.future.at(-1);
  if (!project || !step) return;
  dispatch(
    commit(
      { project: applyChanges(project, step.changes), focus: focusOn(step.layerAfter) },
      { past: [...history.past, step], future: history.future.slice(0, -1) },
    ),
  );
};
