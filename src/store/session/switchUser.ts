import type { AppThunk } from '@/store/createAppStore';
import { projectClosed } from '@/store/editor/editorSlice';
import type { User } from '@/types/account.types';

import { selectUser, signedIn, signedOut } from './sessionSlice';

/** An open project stays open only for its own account, or when a trial user signs in. */
export const switchUser =
  (user: User | null): AppThunk =>
  (dispatch, getState) => {
    const previous = selectUser(getState());
    if (previous && previous.id !== user?.id) {
      dispatch(projectClosed());
      dispatch(signedOut());
    }
    if (user) dispatch(signedIn(user));
  };
