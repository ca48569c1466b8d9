import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Lapse, User } from '@/types/account.types';

export interface SessionState {
  /** Null for a trial user. A lapse leaves it alone, so work stays open and is still saved. */
  user: User | null;
  lapse: Lapse | null;
  lapseNotice: 'shown' | 'dismissed' | 'signOutWarning';
  /** The screens start afresh whenever this grows. */
  signOutCount: number;
}

const initialState: SessionState = {
  user: null,
  lapse: null,
  lapseNotice: 'shown',
  signOutCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.user = payload;
      state.lapse = null;
    },
    signedOut: (state) => ({ ...initialState, signOutCount: state.signOutCount + 1 }),
    sessionLapsed(state, { payload }: PayloadAction<Lapse>) {
      if (!state.user || state.lapse === payload) return;
      state.lapse = payload;
      state.lapseNotice = 'shown';
    },
    lapseNoticeChanged(state, { payload }: PayloadAction<SessionState['lapseNotice']>) {
      state.lapseNotice = payload;
    },
  },
  selectors: {
    selectUser: (state): User | null => state.user,
    selectLapse: (state): Lapse | null => state.lapse,
    selectLapseNotice: (state): SessionState['lapseNotice'] => state.lapseNotice,
    selectSignOutCount: (state): number => state.signOutCount,
  },
});

export const { signedIn, signedOut, sessionLapsed, lapseNoticeChanged } = sessionSlice.actions;
export const { selectUser, selectLapse, selectLapseNotice, selectSignOutCount } =
  sessionSlice.selectors;
