import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Preferences } from '@/types/preferences.types';

const initialState: Preferences = {
  metricUnit: 'm',
  imperialUnit: 'ft',
  leadingSystem: null,
  feetAndInches: false,
  snapStepDeg: 15,
  lastProjectId: null,
  snapToShapes: true,
  magnifier: true,
  hasSeenPanHint: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectPreferences: (state): Preferences => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
