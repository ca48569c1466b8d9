import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Pose } from '@/types/stage.types';

export const PoseContext = createContext<SharedValue<Pose> | null>(null);

/** Returns the camera of the enclosing stage or loupe, as the UI thread holds it. */
export function usePose(): SharedValue<Pose> {
  const pose = useContext(PoseContext);
  if (!pose) throw new Error('usePose requires a Stage ancestor');
  return pose;
}
