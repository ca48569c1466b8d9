import { useEditState } from '@/contexts/EditorContext';
import { actionsFor, deleteSelected, letGo, type OfferedAction } from '@/core/editing/actions';
import { closeLayer } from '@/core/editing/edits';
import { useAppStore } from '@/hooks/useAppStore';
import { editSheet, redo, undo } from '@/store/editor/editProject';
import { selectEditState } from '@/store/editor/editorSelectors';
import type { EditState } from '@/types/editing.types';

import { useRecentPress } from './useRecentPress';
import { useShortcuts } from './useShortcuts';

interface SelectionActionControls {
  actions: OfferedAction[];
  handlePress: (action: OfferedAction) => void;
}

interface ActionPress {
  action: OfferedAction;
  actionsBefore: OfferedAction[];
  editStateAfter: EditState | null;
}

/** The actions for the focused layer and its selection, and their keyboard shortcuts. */
export function useSelectionActions(): SelectionActionControls {
  const { dispatch, getState } = useAppStore();
  const editState = useEditState();
  useShortcuts({
    undo: () => dispatch(undo()),
    redo: () => dispatch(redo()),
    confirm: () => dispatch(editSheet(closeLayer)),
    delete: () => dispatch(editSheet(deleteSelected)),
    cancel: () => dispatch(editSheet(letGo)),
  });

  // The buttons stay for the double-tap timeout. Otherwise the second tap of a double tap would
  // press the button that replaces this one, or add a vertex on the stage below it.
  const [recentPress, recordPress] = useRecentPress<ActionPress>();
  const actions =
    recentPress?.editStateAfter === editState ? recentPress.actionsBefore : actionsFor(editState);

  return {
    actions,
    handlePress(action) {
      if (action === recentPress?.action) return;
      dispatch(editSheet(action.edit));
      recordPress({ action, actionsBefore: actions, editStateAfter: selectEditState(getState()) });
    },
  };
}
