import { useEditState } from '@/contexts/EditorContext';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { focusedLayer } from '@/core/drawing/editState';
import { actionsFor, deleteSelected, letGo, type OfferedAction } from '@/core/editing/actions';
import { closeLayer } from '@/core/editing/edits';
import { applySplit } from '@/core/reshaping/splitLayer';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useAppStore } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';

import { useShortcuts } from './useShortcuts';

interface SelectionActionControls {
  actions: OfferedAction[];
  handlePress: (action: OfferedAction) => void;
}

/** The actions for the focused layer and its selection, and their keyboard shortcuts. */
export function useSelectionActions(): SelectionActionControls {
  const store = useAppStore();
  const { dispatch } = store;
  const editState = useEditState();
  const { undo, redo } = useOutliner();

  function handleDeleteKey(): void {
    dispatch(editSheet(deleteSelected));
    if (editState.focus.selection?.kind === 'shape')
      notifyDeletion(store, focusedLayer(editState).name);
  }

  useShortcuts({
    undo,
    redo,
    confirm: () => dispatch(editSheet(editState.focus.split ? applySplit : closeLayer)),
    delete: handleDeleteKey,
    cancel: () => dispatch(editSheet(letGo)),
  });

  return {
    actions: actionsFor(editState),
    handlePress: (action) => dispatch(editSheet(action.edit)),
  };
}
