import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/store/createAppStore';
import type { Project } from '@/types/drawing.types';
import type { Focus, ToolId, Workpiece } from '@/types/editing.types';

export const selectOpenProject = (state: RootState): Project | null => state.editor.project;

const selectFocus = (state: RootState): Focus => state.editor.focus;

export const selectTool = (state: RootState): ToolId => state.editor.tool;

export const selectIsTrial = (state: RootState): boolean => state.editor.project?.ownerId === null;

export const selectCanUndo = ({ editor }: RootState): boolean =>
  editor.history.past.length > 0 || editor.focus.anchors.length > 0;

export const selectCanRedo = ({ editor }: RootState): boolean => editor.history.future.length > 0;

export const selectWorkpiece = createSelector(
  [selectOpenProject, selectFocus],
  (project, focus): Workpiece | null => project && { project, focus },
  { memoize: lruMemoize },
);
