import { LIMITS } from '@/constants/limits';
import { notify } from '@/controllers/toasts/notify';
import { getSurface } from '@/core/surfaces/getSurface';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBeginProject } from '@/hooks/useBeginProject';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { addSheets } from '@/store/editor/sheetActions';
import type { SheetDraft } from '@/types/drawing.types';

/**
 * Adds sheets to the open project and shows the first: on Set Scale if it needs one. The function
 * returns false if it added none.
 */
export function useAddSheets(): (drafts: SheetDraft[]) => boolean {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (drafts) => {
    // A second tap on a screen that is closing must not add the sheets again.
    if (!navigation.isFocused()) return false;
    if (!dispatch(addSheets(drafts))) {
      notify(`A project holds up to ${LIMITS.sheets} sheets. Delete one first.`, 'error');
      return false;
    }
    navigation.popTo('Canvas');
    if (!getSurface(drafts[0]).hasScale) navigation.navigate('SetScale');
    return true;
  };
}

/** For a screen that both New project and the Canvas lead to. `name` is that of a new project. */
export function useBeginOrExtendProject(): (name: string, ...drafts: SheetDraft[]) => boolean {
  const beginProject = useBeginProject();
  const addToProject = useAddSheets();
  const hasProject = useAppSelector((state) => selectOpenProject(state) !== null);
  return (name, ...drafts) => {
    if (hasProject) return addToProject(drafts);
    beginProject(name, ...drafts);
    return true;
  };
}
