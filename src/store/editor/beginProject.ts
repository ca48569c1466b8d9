import { createProject } from '@/core/drawing/createProject';
import { createSheets } from '@/core/sheets/sheetEdits';
import type { AppThunk } from '@/store/createAppStore';
import { selectUser } from '@/store/session/sessionSlice';
import type { SheetDraft } from '@/types/drawing.types';

import { projectOpened } from './editorSlice';

/** Opens a new project, which is a trial unless someone is signed in. */
export const beginProject =
  (name: string, ...drafts: SheetDraft[]): AppThunk =>
  (dispatch, getState, { device }) => {
    const ownerId = selectUser(getState())?.id ?? null;
    const origin = { name, ownerId, createdAt: device.now().toISOString() };
    const sheets = createSheets(drafts, [], device.newId);
    dispatch(projectOpened({ project: createProject(sheets, origin, device.newId) }));
  };
