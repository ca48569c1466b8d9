import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Listing } from '@/core/storage/listProjects';
import { signedIn, signedOut } from '@/store/session/sessionSlice';
import type { ProjectRef, ProjectSummary } from '@/types/storage.types';

/** The signed-in account's projects, in no order. */
export interface LibraryState extends Listing {
  ownerId: string | null;
  status: 'loading' | 'ready' | 'failed';
}

const initialState: LibraryState = { ownerId: null, status: 'loading', summaries: {}, unread: [] };

// A save or a listing can end after its account has signed out, so each says whose it is.
const isShown = (state: LibraryState, { ownerId }: Pick<ProjectRef, 'ownerId'>): boolean =>
  ownerId !== null && ownerId === state.ownerId;

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryRead: (state, { payload }: PayloadAction<LibraryState>) =>
      isShown(state, payload) ? payload : state,
    projectListed(state, { payload }: PayloadAction<ProjectSummary>) {
      if (isShown(state, payload)) state.summaries[payload.id] = payload;
    },
    projectUnlisted(state, { payload }: PayloadAction<ProjectRef>) {
      if (!isShown(state, payload)) return;
      delete state.summaries[payload.id];
      state.unread = state.unread.filter(({ id }) => id !== payload.id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { id } }) =>
        id === state.ownerId ? state : { ...initialState, ownerId: id },
      )
      .addCase(signedOut, () => initialState),
  selectors: {
    selectLibrary: (state): LibraryState => state,
  },
});

export const { libraryRead, projectListed, projectUnlisted } = librarySlice.actions;
export const { selectLibrary } = librarySlice.selectors;
