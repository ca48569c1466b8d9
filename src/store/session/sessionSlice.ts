import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/types/account.types';

export interface SessionState {
  /** Null for a trial user. */
  user: User | null;
}

const initialState: SessionState = { user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    signedOut: () => initialState,
  },
  selectors: { selectUser: (state): User | null => state.user },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectUser } = sessionSlice.selectors;
