import { getSurface } from '@/core/surfaces/getSurface';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBeginProject } from '@/hooks/useBeginProject';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { addSheets } from '@/store/editor/sheetActions';
import type { SheetDraft } from '@/types/drawing.types';

/** Adds sheets to the open project and shows the first: on Set Scale if it needs one. */
export function useAddSheets(): (drafts: SheetDraft[]) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (drafts) => {
    // A second tap on a screen that is closing must not add the sheets again.
    if (!navigation.isFocused()) return;
    dispatch(addSheets(drafts));
    navigation.popTo('Canvas');
    if (!getSurface(drafts[0]).hasScale) navigation.navigate('SetScale');
  };
}

/** For a screen that both New project and the Canvas lead to. `name` is that of a new project. */
export function useBeginOrExtendProject(): (name: string, ...drafts: SheetDraft[]) => void {
  const beginProject = useBeginProject();
  const addToProject = useAddSheets();
  const hasProject = useAppSelector((state) => selectOpenProject(state) !== null);
  return hasProject ? (_, ...drafts) => addToProject(drafts) : beginProject;
}
