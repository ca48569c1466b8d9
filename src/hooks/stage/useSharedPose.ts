import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getPose } from '@/core/stage/camera';
import type { Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';
import type { Pose } from '@/types/stage.types';

/** Sends each value of `viewport` to the UI thread. */
export function useSharedPose(viewport: Signal<Viewport>): SharedValue<Pose> {
  const pose = useSharedValue(getPose(viewport.get()));
  useLayoutEffect(() => {
    const updatePose = (): void => pose.set(getPose(viewport.get()));
    updatePose();
    return viewport.subscribe(updatePose);
  }, [pose, viewport]);
  return pose;
}
