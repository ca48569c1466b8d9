import { createProject } from '@/core/drawing/createProject';
import type { AppThunk } from '@/store/createAppStore';
import { selectUser } from '@/store/session/sessionSlice';
import type { Ground } from '@/types/drawing.types';

import { projectOpened } from './editorSlice';

/** Opens a new project, which is a trial unless someone is signed in. */
export const beginProject =
  (name: string, ground: Ground): AppThunk =>
  (dispatch, getState, { device }) => {
    const ownerId = selectUser(getState())?.id ?? null;
    const origin = { name, ownerId, createdAt: device.now().toISOString() };
    dispatch(projectOpened({ project: createProject(ground, origin, device.newId) }));
  };
