import { getSurface } from '@/core/surfaces/getSurface';
import { beginProject } from '@/store/editor/beginProject';
import type { SheetDraft } from '@/types/drawing.types';

import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';

/** Opens a new project and shows it: on Set Scale if it needs one, and otherwise on the Canvas. */
export function useBeginProject(): (name: string, ...drafts: SheetDraft[]) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (name, ...drafts) => {
    dispatch(beginProject(name, ...drafts));
    const needsScale = !getSurface(drafts[0]).hasScale;
    // Back from the first Set Scale returns to New project, with the name that was typed.
    const keptRoutes = navigation
      .getState()
      .routes.filter(
        (route) => route.name === 'Home' || (needsScale && route.name === 'NewProject'),
      )
      .map((route) => ({ key: route.key, name: route.name }));
    navigation.reset({
      index: keptRoutes.length,
      routes: [...keptRoutes, { name: needsScale ? 'SetScale' : 'Canvas' }],
    });
  };
}
