import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { focusOn, isUnfinished } from '@/core/drawing/workpiece';
import type { MapSource, Project } from '@/types/drawing.types';
import type { Focus, ToolId, Workpiece } from '@/types/editing.types';
import type { UndoStack } from '@/types/history.types';

export interface EditorState {
  /** The one open project. */
  project: Project | null;
  history: UndoStack;
  focus: Focus;
  tool: ToolId;
}

const initialState: EditorState = {
  project: null,
  history: { past: [], future: [] },
  focus: focusOn(''),
  tool: 'line',
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    projectOpened(_, { payload }: PayloadAction<{ project: Project; history?: UndoStack }>) {
      const { project, history = initialState.history } = payload;
      const layer = project.layers.find(isUnfinished) ?? project.layers[project.layers.length - 1];
      return { ...initialState, project, history, focus: focusOn(layer.id) };
    },
    projectClosed: () => initialState,
    projectEdited(state, { payload }: PayloadAction<Workpiece & { history: UndoStack }>) {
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
      if (state.project?.source === 'map') Object.assign(state.project.map, payload);
    },
    focusMoved(state, { payload }: PayloadAction<Focus>) {
      state.focus = payload;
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
  focusMoved,
  toolChosen,
} = editorSlice.actions;
