import { configureStore } from '@reduxjs/toolkit';

import { editorSlice, projectOpened } from '@/store/editor/editorSlice';
import type { Project } from '@/types/drawing.types';

import { baseServices } from './baseServices';

/** The editor alone, with a project open and nothing saving it. */
export function editorWith(project: Project) {
  const store = configureStore({
    reducer: { editor: editorSlice.reducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: baseServices() },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(projectOpened({ project }));
  return { dispatch: (action) => store.dispatch(action), state: () => store.getState().editor };
}
