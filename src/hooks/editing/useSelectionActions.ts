import { useWork } from '@/contexts/WorkContext';
import { actionsFor, deleteSelected, letGo, type OfferedAction } from '@/core/editing/actions';
import { closeLayer } from '@/core/editing/edits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editProject, redo, undo } from '@/store/editor/editProject';
import type { Edit } from '@/types/editing.types';

import { useShortcuts } from './useShortcuts';

interface SelectionActionControls {
  actions: OfferedAction[];
  handleEdit: (edit: Edit) => void;
}

/** The actions on offer, and the keys that stand for them. */
export function useSelectionActions(): SelectionActionControls {
  const dispatch = useAppDispatch();
  const handleEdit = (edit: Edit): void => dispatch(editProject(edit));
  useShortcuts({
    undo: () => dispatch(undo()),
    redo: () => dispatch(redo()),
    confirm: () => handleEdit(closeLayer),
    delete: () => handleEdit(deleteSelected),
    cancel: () => handleEdit(letGo),
  });
  return { actions: actionsFor(useWork()), handleEdit };
}
