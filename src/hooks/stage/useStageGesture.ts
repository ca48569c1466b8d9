import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { createTouchRouter, type PressHandler } from '@/core/stage/createTouchRouter';
import type { Point } from '@/types/geometry.types';
import type { StageView } from '@/types/stage.types';

/** Reads the pointers' own positions: a pan's translation and a pinch's scale lose their start. */
export function useStageGesture(
  view: StageView,
  onCursor: (point: Point | undefined) => void,
  onPress: PressHandler | undefined,
): PanGesture {
  const router = useMemo(() => createTouchRouter(view, onCursor), [view, onCursor]);
  useLayoutEffect(() => router.handlePressesWith(onPress), [router, onPress]);
  useEffect(() => router.cancel, [router]);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('stage')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(Keyboard.dismiss)
        .onTouchesDown(({ changedTouches }) => router.down(changedTouches))
        .onTouchesMove(({ changedTouches }) => router.move(changedTouches))
        .onTouchesUp(({ changedTouches }) => router.up(changedTouches))
        .onTouchesCancelled(router.cancel),
    [router],
  );
}
