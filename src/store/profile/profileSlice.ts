import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_PROFILE } from '@/core/profile/profileEdits';
import { signedOut } from '@/store/session/sessionSlice';
import type { Profile } from '@/types/quote.types';

/** The signed-in account's profile. A trial's is held only here. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: EMPTY_PROFILE,
  reducers: {
    profileChanged: (_, { payload }: PayloadAction<Profile>) => payload,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => EMPTY_PROFILE),
  selectors: {
    selectProfile: (state): Profile => state,
  },
});

export const { profileChanged } = profileSlice.actions;
export const { selectProfile } = profileSlice.selectors;
