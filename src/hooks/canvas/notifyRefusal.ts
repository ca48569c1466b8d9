import Toast from 'react-native-toast-message';

import { notify } from '@/hooks/notify';
import type { AppStore } from '@/store/createAppStore';

/** Shows why an edit was refused. The toast covers the figures, so the next edit hides it. */
export function notifyRefusal(store: AppStore, message: string): void {
  const { history } = store.getState().editor;
  notify(message, 'error');
  const unsubscribe = store.subscribe(() => {
    if (store.getState().editor.history === history) return;
    unsubscribe();
    Toast.hide();
  });
}
