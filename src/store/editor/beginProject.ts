import { createProject } from '@/core/drawing/createProject';
import { createSheet } from '@/core/drawing/sheets';
import type { AppThunk } from '@/store/createAppStore';
import { selectUser } from '@/store/session/sessionSlice';
import type { SheetSource } from '@/types/drawing.types';

import { projectOpened } from './editorSlice';

/** Opens a new project, which is a trial unless someone is signed in. */
export const beginProject =
  (name: string, source: SheetSource): AppThunk =>
  (dispatch, getState, { device }) => {
    const ownerId = selectUser(getState())?.id ?? null;
    const origin = { name, ownerId, createdAt: device.now().toISOString() };
    const sheet = createSheet(source, device.newId);
    dispatch(projectOpened({ project: createProject([sheet], origin, device.newId) }));
  };
