import { AppState } from 'react-native';

export function onForegroundChange(listener: (isInForeground: boolean) => void): () => void {
  const watch = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => watch.remove();
}
