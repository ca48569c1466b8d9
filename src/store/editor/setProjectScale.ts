import { withScale } from '@/core/editing/edits';
import type { AppThunk } from '@/store/createAppStore';
import type { Scale } from '@/types/drawing.types';

import { editProject } from './editProject';

/** A new project's first scale is not undoable, so that undoing the whole drawing keeps it. */
export const setProjectScale =
  (scale: Scale): AppThunk =>
  (dispatch, getState) => {
    const { project, history } = getState().editor;
    const isInitialScale =
      project?.source === 'image' && !project.scale && history.past.length === 0;
    dispatch(editProject(withScale(scale), { clearHistory: isInitialScale }));
  };
