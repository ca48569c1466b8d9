import { useMemo } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';

/** In points. */
const MIN_SWIPE_DISTANCE = 20;

/** Returns the handlers for a view. It leaves taps and horizontal drags to its children. */
export const useVerticalSwipe = (onSwipe: (isUpward: boolean) => void): GestureResponderHandlers =>
  useMemo(() => {
    const swipe = { isUpward: false };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture(_, { dx, dy, numberActiveTouches }) {
        swipe.isUpward = dy < 0;
        return (
          numberActiveTouches === 1 && Math.abs(dy) > Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(dx))
        );
      },
      onPanResponderRelease: () => onSwipe(swipe.isUpward),
    }).panHandlers;
  }, [onSwipe]);
