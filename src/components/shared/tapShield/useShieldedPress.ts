import { useId, useLayoutEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { recordInput, recordTap, shieldRecentTap, wasRecentlyTapped } from './shieldState';

export interface DoubleTapProps {
  /** Both taps of a double tap press the control, as for Undo, unless the first replaces it. */
  repeatable?: boolean;
  /** Takes the second tap of a double tap, even if the control has moved since the first. */
  onSecondTap?: () => void;
}

/** Wraps `onPress` so that a double tap has no second effect, on this control or on another. */
export function useShieldedPress(
  onPress: () => void,
  { repeatable = false, onSecondTap }: DoubleTapProps = {},
): (event?: GestureResponderEvent) => void {
  const controlId = useId();
  useLayoutEffect(
    () => () => {
      if (wasRecentlyTapped(controlId)) shieldRecentTap();
    },
    [controlId],
  );

  return (event) => {
    recordInput();
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no position.
    if (x === 0 && y === 0) return onPress();
    // The second tap can arrive before the shield has been rendered.
    if (!repeatable && wasRecentlyTapped(controlId)) return onSecondTap?.();

    recordTap(controlId, { x, y }, onSecondTap);
    if (!repeatable) shieldRecentTap();
    onPress();
  };
}
