import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { savingReducer, type SavingState } from './savingState';

/** Long enough for the frame that shows an edit to be drawn first. */
const SAVE_DELAY_MS = 50;

/**
 * redux-persist times and flushes the saves. Its engine here is `save`, which stores each project
 * apart, and it rehydrates nothing, because a project is read only when it is opened.
 */
export const persistProjects = (save: () => Promise<void>): Reducer<SavingState> =>
  persistReducer(
    {
      key: 'projects',
      whitelist: ['unsaved'],
      throttle: SAVE_DELAY_MS,
      timeout: 0,
      serialize: false,
      storage: {
        getItem: async () => null,
        // A flush calls this from inside the reducer, where nothing may be dispatched.
        setItem: () => Promise.resolve().then(save),
        removeItem: async () => undefined,
      },
    },
    savingReducer,
  ) as unknown as Reducer<SavingState>;
