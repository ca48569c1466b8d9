import {
  EMPTY_PROFILE,
  isProfileEmpty,
  mergeProfile,
  type ProfileEdit,
} from '@/core/profile/profileEdits';
import { editStoredProfile, readProfile } from '@/core/profile/profileStorage';
import type { AppStore, AppThunk } from '@/store/createAppStore';
import { selectIsTrial } from '@/store/editor/editorSelectors';
import { newsPosted } from '@/store/persistence/savingState';
import { selectUser } from '@/store/session/sessionSlice';
import type { Profile } from '@/types/quote.types';

import { profileChanged, selectProfile } from './profileSlice';

/** A read or a write can finish after its account has signed out. */
const showProfile =
  (ownerId: string, profile: Profile): AppThunk =>
  (dispatch, getState) => {
    if (selectUser(getState())?.id === ownerId) dispatch(profileChanged(profile));
  };

/** Rejects if the profile of `ownerId` cannot be read or written. */
export const saveProfile =
  (ownerId: string, edit: ProfileEdit): AppThunk<Promise<void>> =>
  async (dispatch, _, { storage }) => {
    const profile = await storage.runExclusive(() => editStoredProfile(storage, ownerId, edit));
    dispatch(showProfile(ownerId, profile));
  };

/** Shows the edit at once and, unless this is a trial, stores it. */
export const editProfile =
  (edit: ProfileEdit): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(profileChanged(edit(selectProfile(getState()))));
    const user = selectUser(getState());
    if (!user) return;
    await dispatch(saveProfile(user.id, edit)).catch(() =>
      dispatch(newsPosted("Couldn't remember this for your other projects.")),
    );
  };

const loadProfile =
  (ownerId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const trialProfile = selectProfile(getState());
    if (!isProfileEmpty(trialProfile)) return dispatch(editProfile(mergeProfile(trialProfile)));
    try {
      dispatch(
        showProfile(ownerId, await storage.runExclusive(() => readProfile(storage, ownerId))),
      );
    } catch {
      dispatch(newsPosted("Couldn't read your saved materials and business details."));
    }
  };

/** Loads the profile at sign-in. A trial's joins it then, or is dropped when the trial closes. */
export function watchProfile({ dispatch, getState, subscribe }: AppStore): void {
  let previous: { ownerId?: string; isTrial: boolean } = { isTrial: false };

  function syncProfile(): void {
    const before = previous;
    const ownerId = selectUser(getState())?.id;
    const isTrial = selectIsTrial(getState());
    previous = { ownerId, isTrial };
    if (ownerId === undefined) {
      if (before.isTrial && !isTrial) dispatch(profileChanged(EMPTY_PROFILE));
    } else if (ownerId !== before.ownerId) void dispatch(loadProfile(ownerId));
  }

  subscribe(syncProfile);
  syncProfile();
}
