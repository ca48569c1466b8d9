import { hideToastOnNextEdit, notify } from './notify';
import type { AppStore } from '@/store/createAppStore';
import { undo } from '@/store/editor/editProject';

/** Call it right after the edit that deleted `name`. The toast's Undo reverts that edit. */
export function notifyDeletion(store: AppStore, name: string): void {
  function handleUndo(): void {
    // The first undo only drops the points that a tool holds.
    if (store.getState().editor.focus.anchors.length > 0) store.dispatch(undo());
    store.dispatch(undo());
  }
  notify(`${name} deleted`, 'info', { text: 'Undo', label: 'Undo deletion', onPress: handleUndo });
  hideToastOnNextEdit(store);
}
