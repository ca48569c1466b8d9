import { preferencesChanged, selectPreferences } from '@/store/preferences/preferencesSlice';
import type { Preferences } from '@/types/preferences.types';

import { useAppDispatch, useAppSelector } from './useAppStore';

interface PreferenceControls {
  preferences: Preferences;
  handleChange: (change: Partial<Preferences>) => void;
}

export function usePreferences(): PreferenceControls {
  const dispatch = useAppDispatch();
  return {
    preferences: useAppSelector(selectPreferences),
    handleChange: (change) => void dispatch(preferencesChanged(change)),
  };
}
