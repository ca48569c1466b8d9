import { withScale } from '@/core/editing/edits';
import type { AppThunk } from '@/store/createAppStore';
import type { Scale } from '@/types/scale.types';

import { editSheet } from './editProject';
import { selectActiveSheet } from './editorSelectors';

/** A new project's first scale is not undoable, so that undoing the whole drawing keeps it. */
export const setSheetScale =
  (scale: Scale): AppThunk =>
  (dispatch, getState) => {
    const sheet = selectActiveSheet(getState());
    const { history } = getState().editor;
    const isInitialScale = sheet?.source === 'image' && !sheet.scale && history.past.length === 0;
    dispatch(editSheet(withScale(scale), { clearHistory: isInitialScale }));
  };
