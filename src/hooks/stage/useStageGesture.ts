import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMultiTouch } from '@/contexts/MultiTouchContext';
import { createStageController } from '@/controllers/stage/createStageController';
import { getPose } from '@/core/stage/camera';
import { createTouchRouter, INITIAL_ROUTER_STATE } from '@/core/stage/createTouchRouter';
import type { Point } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';
import type { Pose, PressHandler, StageEvent, StageView } from '@/types/stage.types';

import { useSharedSignal } from './useSharedSignal';

interface StageGesture {
  gesture: PanGesture;
  pose: SharedValue<Pose>;
  toolPointer: SharedValue<Point>;
  cursor: Signal<Point | undefined>;
}

/** Connects the touch router, on the UI thread, to the stage controller, on the JavaScript thread. */
export function useStageGesture(view: StageView, onPress: PressHandler | undefined): StageGesture {
  const { screenGesture, isMultiTouch } = useMultiTouch();
  const pose = useSharedSignal(view.requested, getPose);
  const limits = useSharedSignal(view.limits);
  const state = useSharedValue(INITIAL_ROUTER_STATE);
  const toolPointer = useSharedValue<Point>({ x: 0, y: 0 });
  const panningTouchId = useSharedValue<number | null>(null);

  const { cursor, handleEvent, setPressHandler } = useMemo(
    () => createStageController(view, (touchId) => panningTouchId.set(touchId)),
    [view, panningTouchId],
  );
  useEffect(() => () => handleEvent({ type: 'cancel' }), [handleEvent]);
  useLayoutEffect(() => {
    setPressHandler((point) => {
      const touch = onPress?.(point) ?? null;
      Keyboard.dismiss();
      return touch;
    });
  }, [setPressHandler, onPress]);

  const gesture = useMemo(() => {
    function emit(event: StageEvent): void {
      'worklet';
      scheduleOnRN(handleEvent, event);
    }
    const sharedValues = { state, pose, limits, toolPointer, panningTouchId, isMultiTouch };
    const router = createTouchRouter({ ...sharedValues, emit });
    // A pan's translation and a pinch's scale omit the activation distance. Raw pointers do not.
    return Gesture.Pan()
      .withTestId('stage')
      .minDistance(0)
      .simultaneousWithExternalGesture(screenGesture)
      .onTouchesDown(({ changedTouches }) => router.handleDown(changedTouches))
      .onTouchesMove(({ changedTouches }) => router.handleMove(changedTouches))
      .onTouchesUp(({ changedTouches }) => router.handleUp(changedTouches))
      .onTouchesCancelled(() => router.handleCancel());
  }, [handleEvent, screenGesture, state, pose, limits, toolPointer, panningTouchId, isMultiTouch]);

  return { gesture, pose, toolPointer, cursor };
}
