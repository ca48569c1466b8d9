import { hideToastOnNextEdit, notify } from './notify';
import type { AppStore } from '@/store/createAppStore';

/** Shows why an edit was refused. The toast covers the figures, so the next edit hides it. */
export function notifyRejectedEdit(store: AppStore, message: string): void {
  notify(message, 'error');
  hideToastOnNextEdit(store);
}
