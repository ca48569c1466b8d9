import { beginProject } from '@/store/editor/beginProject';
import type { SheetSource } from '@/types/drawing.types';

import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';

/** Opens a new project and shows it: on Set Scale if it needs one, and otherwise on the Canvas. */
export function useBeginProject(): (name: string, ground: SheetSource) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (name, ground) => {
    dispatch(beginProject(name, ground));
    const first = ground.source === 'image' && !ground.scale ? 'SetScale' : 'Canvas';
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: first }] });
  };
}
