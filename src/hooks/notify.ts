import Toast from 'react-native-toast-message';

const READING_MS_PER_CHARACTER = 60;
const SHORTEST_MS = 3000;

/** Shows a passing message. */
export function notify(message: string, type: 'info' | 'error' = 'info'): void {
  const visibilityTime = Math.max(SHORTEST_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ type, text1: message, visibilityTime });
}
