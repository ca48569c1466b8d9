import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { setAutoFreeze } from 'immer';

import type { Preferences } from '@/types/preferences.types';
import type { Profile } from '@/types/quote.types';
import type { Services } from '@/types/services.types';

import { editorSlice, type EditorState } from './editor/editorSlice';
import { librarySlice, type LibraryState } from './library/librarySlice';
import { persistPreferences } from './persistence/persistPreferences';
import { persistProjects } from './persistence/persistProjects';
import { saveChanges } from './persistence/saveChanges';
import { newsPosted, type SavingState } from './persistence/savingState';
import { profileSlice } from './profile/profileSlice';
import { sessionSlice, type SessionState } from './session/sessionSlice';

export interface RootState {
  editor: EditorState;
  library: LibraryState;
  preferences: Preferences;
  profile: Profile;
  saving: SavingState;
  session: SessionState;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

// Freezing, like the two checks below, would walk every vertex of a large project on each edit.
setAutoFreeze(false);

/** The store reads and writes nothing until `startPersistence` is called. */
export function createAppStore(services: Services): AppStore {
  const store: AppStore = configureStore({
    reducer: combineSlices(editorSlice, librarySlice, profileSlice, sessionSlice, {
      preferences: persistPreferences(services, () =>
        store.dispatch(newsPosted("Couldn't save your settings. They last until Ambit is closed.")),
      ),
      saving: persistProjects(() => store.dispatch(saveChanges())),
    }),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
