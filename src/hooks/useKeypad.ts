import { Platform, type TextInputProps } from 'react-native';

import { createSignal } from '@/core/signal';

import { useSignal } from './useSignal';

interface Keypad extends Pick<TextInputProps, 'keyboardType'> {
  /** The button that changes between the number pad and the full keyboard, where one is needed. */
  keypadSwitch?: { label: string; onPress: () => void };
}

/** Shared by all fields, so that someone who types feet and inches switches only once. */
const prefersFullKeyboard = createSignal(false);

/** Gives Android a replacement for the `numbers-and-punctuation` keyboard, which it ignores. */
export function useKeypad({ keyboardType, multiline }: TextInputProps): Keypad {
  const isFullKeyboard = useSignal(prefersFullKeyboard);
  if (Platform.OS !== 'android' || keyboardType !== 'numbers-and-punctuation') {
    return { keyboardType };
  }
  // The number pad has no line break. This keyboard has a row of digits and no suggestions.
  if (multiline) return { keyboardType: 'visible-password' };
  return {
    keyboardType: isFullKeyboard ? 'visible-password' : 'numeric',
    keypadSwitch: {
      label: isFullKeyboard ? '123' : `abc ' "`,
      onPress: () => prefersFullKeyboard.set(!isFullKeyboard),
    },
  };
}
