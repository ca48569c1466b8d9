import { configureStore } from '@reduxjs/toolkit';

import { selectActiveSheet } from '@/store/editor/editorSelectors';
import { editorSlice, projectOpened } from '@/store/editor/editorSlice';
import type { Project, Sheet } from '@/types/drawing.types';

import { baseServices } from './baseServices';
import { createTestProject } from './projects';

/** The editor alone, with a project open and nothing saving it. */
export function editorWith(sheet: Sheet, projectFields: Partial<Project> = {}) {
  const store = configureStore({
    reducer: { editor: editorSlice.reducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: baseServices() },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(projectOpened({ project: createTestProject(sheet, projectFields) }));
  return {
    store,
    dispatch: (action) => store.dispatch(action),
    state: () => ({ ...store.getState().editor, sheet: selectActiveSheet(store.getState()) }),
  };
}
