import { useWork } from '@/contexts/WorkContext';
import { actionsFor, deleteSelected, letGo, type OfferedAction } from '@/core/editing/actions';
import { closeLayer } from '@/core/editing/edits';
import { useAppStore } from '@/hooks/useAppStore';
import { editProject, redo, undo } from '@/store/editor/editProject';
import { selectWorkpiece } from '@/store/editor/editorSelectors';
import type { Workpiece } from '@/types/editing.types';

import { useRecentPress } from './useRecentPress';
import { useShortcuts } from './useShortcuts';

interface SelectionActionControls {
  actions: OfferedAction[];
  handlePress: (action: OfferedAction) => void;
}

interface ActionPress {
  action: OfferedAction;
  actionsBefore: OfferedAction[];
  workAfter: Workpiece | null;
}

/** The actions for the focused layer and its selection, and their keyboard shortcuts. */
export function useSelectionActions(): SelectionActionControls {
  const { dispatch, getState } = useAppStore();
  const work = useWork();
  useShortcuts({
    undo: () => dispatch(undo()),
    redo: () => dispatch(redo()),
    confirm: () => dispatch(editProject(closeLayer)),
    delete: () => dispatch(editProject(deleteSelected)),
    cancel: () => dispatch(editProject(letGo)),
  });

  // The buttons stay for the double-tap timeout. Otherwise the second tap of a double tap would
  // press the button that replaces this one, or add a vertex on the stage below it.
  const [recentPress, recordPress] = useRecentPress<ActionPress>();
  const actions = recentPress?.workAfter === work ? recentPress.actionsBefore : actionsFor(work);

  return {
    actions,
    handlePress(action) {
      if (action === recentPress?.action) return;
      dispatch(editProject(action.edit));
      recordPress({ action, actionsBefore: actions, workAfter: selectWorkpiece(getState()) });
    },
  };
}
