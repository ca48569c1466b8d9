import { createSheets } from '@/core/sheets/sheetEdits';
import type { AppThunk } from '@/store/createAppStore';
import type { SheetDraft } from '@/types/drawing.types';

import { editProject } from './editProject';

/** Appends a sheet for each of `drafts` as one undo step, and activates the first. */
export const addSheets =
  (drafts: readonly SheetDraft[]): AppThunk =>
  (dispatch, getState, { device }) => {
    const existing = getState().editor.project?.sheets ?? [];
    const added = createSheets(drafts, existing, device.newId);
    const sheets = [...existing, ...added];
    dispatch(editProject((project) => ({ ...project, sheets }), { activeSheetId: added[0].id }));
  };

/** Deletes a sheet as one undo step, and activates its neighbour. The only sheet is never deleted. */
export const deleteSheet =
  (sheetId: string): AppThunk =>
  (dispatch, getState) => {
    const existing = getState().editor.project?.sheets ?? [];
    const index = existing.findIndex(({ id }) => id === sheetId);
    if (index < 0 || existing.length === 1) return;
    const sheets = existing.filter(({ id }) => id !== sheetId);
    const activeSheetId = sheets[Math.min(index, sheets.length - 1)].id;
    dispatch(editProject((project) => ({ ...project, sheets }), { activeSheetId }));
  };
