import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { focusOn } from '@/core/drawing/editState';
import { getInitialFocus, getInitialSheet, getSheet } from '@/core/drawing/sheets';
import type { MapSource, Project, Sheet } from '@/types/drawing.types';
import type { Focus, ToolId } from '@/types/editing.types';
import type { UndoStack } from '@/types/history.types';

export interface EditorState {
  /** The one open project. */
  project: Project | null;
  history: UndoStack;
  activeSheetId: string;
  focus: Focus;
  tool: ToolId;
  /** The material that was last chosen for the material tools. */
  materialId: string | null;
}

const initialState: EditorState = {
  project: null,
  history: { past: [], future: [] },
  activeSheetId: '',
  focus: focusOn(''),
  tool: 'line',
  materialId: null,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    projectOpened(state, { payload }: PayloadAction<{ project: Project; history?: UndoStack }>) {
      const { project, history = initialState.history } = payload;
      const sheet = getInitialSheet({ project, history });
      const focus = getInitialFocus(sheet);
      // Immer would search every vertex of a returned state for drafts.
      Object.assign(state, initialState, { project, history, activeSheetId: sheet.id, focus });
    },
    projectClosed: () => initialState,
    projectEdited(state, { payload }: PayloadAction<Omit<EditorState, 'tool' | 'materialId'>>) {
      Object.assign(state, payload);
    },
    /** Changes that are saved but are no undo step. */
    projectRelabelled(
      state,
      { payload }: PayloadAction<Partial<Pick<Project, 'name' | 'ownerId' | 'updatedAt'>>>,
    ) {
      if (state.project) Object.assign(state.project, payload);
    },
    mapViewMoved(state, { payload }: PayloadAction<Partial<MapSource>>) {
      const sheet = state.project && getSheet(state.project, state.activeSheetId);
      if (sheet?.source === 'map') Object.assign(sheet.map, payload);
    },
    thumbnailStored(state, { payload }: PayloadAction<{ localUri: string; thumbnailUri: string }>) {
      for (const sheet of state.project?.sheets ?? []) {
        if (sheet.source === 'image' && sheet.image.localUri === payload.localUri) {
          sheet.thumbnailUri = payload.thumbnailUri;
        }
      }
    },
    otherScalesIgnored(state) {
      const sheet = state.project && getSheet(state.project, state.activeSheetId);
      if (sheet?.source === 'image') sheet.ignoresOtherScales = true;
    },
    sheetActivated(state, { payload }: PayloadAction<Sheet>) {
      if (payload.id === state.activeSheetId) return;
      state.activeSheetId = payload.id;
      state.focus = getInitialFocus(payload);
    },
    focusMoved(state, { payload }: PayloadAction<Focus>) {
      state.focus = payload;
    },
    materialChosen(state, { payload }: PayloadAction<string>) {
      state.materialId = payload;
      state.tool = 'material';
      state.focus = focusOn(state.focus.layerId);
    },
    toolChosen(state, { payload }: PayloadAction<ToolId>) {
      state.tool = payload;
      state.focus = focusOn(state.focus.layerId);
    },
  },
});

export const {
  projectOpened,
  projectClosed,
  projectEdited,
  projectRelabelled,
  mapViewMoved,
  thumbnailStored,
  otherScalesIgnored,
  sheetActivated,
  focusMoved,
  materialChosen,
  toolChosen,
} = editorSlice.actions;
