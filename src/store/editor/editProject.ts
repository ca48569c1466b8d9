import { focusOn } from '@/core/drawing/editState';
import { getInitialFocus, getSheet, replaceSheet } from '@/core/drawing/sheets';
import { clearStaleLocks } from '@/core/editing/shapes/locks';
import { applyChanges, revertChanges } from '@/core/history/applyChanges';
import { findChanges } from '@/core/history/findChanges';
import { limitSteps } from '@/core/history/limitSteps';
import { getSurface } from '@/core/surfaces/getSurface';
import type { AppThunk } from '@/store/createAppStore';
import type { Project } from '@/types/drawing.types';
import type { Edit, Focus, ProjectEdit } from '@/types/editing.types';
import type { LayerRef, UndoStack } from '@/types/history.types';

import { focusMoved, projectEdited } from './editorSlice';

interface EditResult {
  project: Project;
  activeSheetId: string;
  focus: Focus;
}

interface EditOptions {
  /** Merges the edit into the previous undo step, as for a slider's later values. */
  amend?: boolean;
  /** Makes the edited project the earliest state that undo can restore. */
  clearHistory?: boolean;
  /** Keeps the redo steps, for an edit that none of them depends on. */
  keepRedo?: boolean;
}

interface ProjectEditOptions extends EditOptions {
  /** The sheet to activate after the edit, and again on redo. */
  activeSheetId?: string;
}

/** Thumbnails are stored outside the history, so any step that swaps the picture must drop its own. */
function clearStaleThumbnail(
  previous: Project | null,
  { project, activeSheetId }: EditResult,
): Project {
  const sheet = getSheet(project, activeSheetId);
  const before = previous?.sheets.find(({ id }) => id === sheet.id);
  if (sheet.source !== 'image' || before?.source !== 'image') return project;
  const isStale = sheet.thumbnailUri !== null && sheet.image.localUri !== before.image.localUri;
  return isStale ? replaceSheet(project, { ...sheet, thumbnailUri: null }) : project;
}

const commitResult =
  (result: EditResult, history: UndoStack): AppThunk =>
  (dispatch, getState, { device }) => {
    const project = clearStaleThumbnail(getState().editor.project, result);
    const updatedAt = device.now().toISOString();
    dispatch(projectEdited({ ...result, project: { ...project, updatedAt }, history }));
  };

/** Commits `result` as one undo step, unless it only moves the focus. */
const recordEdit =
  (
    project: Project,
    result: EditResult,
    { amend, clearHistory, keepRedo }: EditOptions,
  ): AppThunk =>
  (dispatch, getState, { device }) => {
    const { activeSheetId, focus, history } = getState().editor;
    const changes = findChanges(project, result.project);
    if (changes.length === 0) {
      if (result.focus !== focus) dispatch(focusMoved(result.focus));
      return;
    }
    if (clearHistory) return dispatch(commitResult(result, { past: [], future: [] }));

    const amendedStep = amend ? history.past.at(-1) : undefined;
    const step = {
      id: device.newId(),
      changes: amendedStep
        ? findChanges(revertChanges(project, amendedStep.changes), result.project)
        : changes,
      focusBefore: amendedStep?.focusBefore ?? { sheetId: activeSheetId, layerId: focus.layerId },
      focusAfter: { sheetId: result.activeSheetId, layerId: result.focus.layerId },
    };
    const earlierSteps = amendedStep ? history.past.slice(0, -1) : history.past;
    const past = limitSteps([...earlierSteps, step]);
    dispatch(commitResult(result, { past, future: keepRedo ? history.future : [] }));
  };

/** Applies `edit` to the active sheet as one undo step. */
export const editSheet =
  (edit: Edit, options: EditOptions = {}): AppThunk =>
  (dispatch, getState, { device: { newId } }) => {
    const { project, activeSheetId, focus } = getState().editor;
    if (!project) return;
    const sheet = getSheet(project, activeSheetId);
    const next = edit({ sheet, focus }, { surface: getSurface(sheet), newId });
    // An edit can move the focused layer into or out of a scale region.
    const editedSheet =
      next.sheet.source === 'image' && next.sheet.scaleRegions.length > 0
        ? clearStaleLocks(next.sheet, ({ id }) => id === next.focus.layerId)
        : next.sheet;
    const result = {
      project: replaceSheet(project, editedSheet),
      activeSheetId,
      focus: next.focus,
    };
    dispatch(recordEdit(project, result, options));
  };

/** Applies `edit` to the whole open project as one undo step. */
export const editProject =
  (edit: ProjectEdit, options: ProjectEditOptions = {}): AppThunk =>
  (dispatch, getState, { device: { newId } }) => {
    const { project, activeSheetId, focus } = getState().editor;
    if (!project) return;
    const editedProject = edit(project, { newId });
    const sheet = getSheet(editedProject, options.activeSheetId ?? activeSheetId);
    const result = {
      project: editedProject,
      activeSheetId: sheet.id,
      focus: sheet.id === activeSheetId ? focus : getInitialFocus(sheet),
    };
    dispatch(recordEdit(project, result, options));
  };

const toEditResult = (project: Project, { sheetId, layerId }: LayerRef): EditResult => ({
  project,
  activeSheetId: sheetId,
  focus: focusOn(layerId),
});

export const undo = (): AppThunk => (dispatch, getState) => {
  const { project, focus, history } = getState().editor;
  const step = history.past.at(-1);
  // A point that a tool still holds is the last thing that the user did.
  if (focus.anchors.length > 0) dispatch(focusMoved(focusOn(focus.layerId)));
  else if (project && step) {
    dispatch(
      commitResult(toEditResult(revertChanges(project, step.changes), step.focusBefore), {
        past: history.past.slice(0, -1),
        future: [...history.future, step],
      }),
    );
  }
};

export const redo = (): AppThunk => (dispatch, getState) => {
  const { project, history } = getState().editor;
  const step = history.future.at(-1);
  if (!project || !step) return;
  dispatch(
    commitResult(toEditResult(applyChanges(project, step.changes), step.focusAfter), {
      past: [...history.past, step],
      future: history.future.slice(0, -1),
    }),
  );
};
