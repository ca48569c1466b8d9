import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const READING_MS_PER_CHARACTER = 60;
const SHORTEST_MS = 3000;

/** Shows `message` as a toast, and has a phone's screen reader speak it. */
export function notify(message: string, type: 'info' | 'error' = 'info'): void {
  const visibilityTime = Math.max(SHORTEST_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}
