import { createContext, useContext } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

export interface MultiTouch {
  /** The gesture that counts the pointers. The stage's gesture must be simultaneous with it. */
  screenGesture: PanGesture;
  /** True if the last pointer to land anywhere on the screen was not the only one. */
  isMultiTouch: SharedValue<boolean>;
}

export const MultiTouchContext = createContext<MultiTouch | null>(null);

export function useMultiTouch(): MultiTouch {
  const multiTouch = useContext(MultiTouchContext);
  if (!multiTouch) throw new Error('useMultiTouch requires a MultiTouchDetector ancestor');
  return multiTouch;
}
