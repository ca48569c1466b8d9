import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { AppStore } from '@/store/createAppStore';

const READING_MS_PER_CHARACTER = 60;
const MIN_VISIBILITY_MS = { plain: 3000, withAction: 6000 } as const;

export interface ToastAction {
  text: string;
  /** The accessible name, which tells it from a control of the screen that has the same text. */
  label: string;
  onPress: () => void;
}

/** Shows `message` as a toast, and has a phone's screen reader speak it. */
export function notify(
  message: string,
  type: 'info' | 'error' = 'info',
  action?: ToastAction,
): void {
  const visibilityTime = Math.max(
    MIN_VISIBILITY_MS[action ? 'withAction' : 'plain'],
    message.length * READING_MS_PER_CHARACTER,
  );
  // A swipeable toast takes any touch that moves by 2 pt away from its button.
  Toast.show({ type, text1: message, visibilityTime, swipeable: !action, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a toast about the current state of the drawing. Closing the project hides it too. */
export function hideToastOnNextEdit(store: AppStore): void {
  const { history } = store.getState().editor;
  const unsubscribe = store.subscribe(() => {
    if (store.getState().editor.history === history) return;
    unsubscribe();
    Toast.hide();
  });
}
