import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getSheet } from '@/core/drawing/sheets';
import type { RootState } from '@/store/createAppStore';
import type { Project, Sheet } from '@/types/drawing.types';
import type { Focus, ToolId, EditState } from '@/types/editing.types';
import type { Material } from '@/types/materials.types';

export const selectOpenProject = (state: RootState): Project | null => state.editor.project;

export const selectActiveSheet = ({ editor }: RootState): Sheet | null =>
  editor.project && getSheet(editor.project, editor.activeSheetId);

const selectFocus = (state: RootState): Focus => state.editor.focus;

/** Line stands in for Auto outline on a sheet that has no picture. */
export function selectTool(state: RootState): ToolId {
  const { tool } = state.editor;
  return tool === 'outline' && selectActiveSheet(state)?.source !== 'image' ? 'line' : tool;
}

export const selectIsAssigningMaterials = ({ editor }: RootState): boolean =>
  editor.tool === 'material' || editor.tool === 'omitSides';

/** Null unless a material tool is in use and has a material. */
export function selectActiveMaterial(state: RootState): Material | null {
  if (!selectIsAssigningMaterials(state)) return null;
  const { project, materialId } = state.editor;
  return project?.materials.find(({ id }) => id === materialId) ?? null;
}

export const selectIsTrial = (state: RootState): boolean => state.editor.project?.ownerId === null;

export const selectCanUndo = ({ editor }: RootState): boolean =>
  editor.history.past.length > 0 || editor.focus.anchors.length > 0;

export const selectCanRedo = ({ editor }: RootState): boolean => editor.history.future.length > 0;

export const selectEditState = createSelector(
  [selectActiveSheet, selectFocus],
  (sheet, focus): EditState | null => sheet && { sheet, focus },
  { memoize: lruMemoize },
);
