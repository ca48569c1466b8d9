import { useEffect } from 'react';

import { mapViewOf } from '@/core/stage/sheetView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { mapViewMoved } from '@/store/editor/editorSlice';
import type { StageView } from '@/types/stage.types';

const SAVE_DEBOUNCE_MS = 250;

/** Stores the camera of `view` in a map project, which then reopens at its last view. */
export function useMapViewSaving(view: StageView): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (view.live.get().surface.kind !== 'map') return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushPendingSave(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      dispatch(mapViewMoved(mapViewOf(view.live.get().camera)));
    }

    const unsubscribeFromView = view.live.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(flushPendingSave, SAVE_DEBOUNCE_MS);
    });
    // Flushing on unmount would be too late, because the project may be closed by then.
    const unsubscribeFromNavigation = navigation.addListener('beforeRemove', flushPendingSave);
    return () => {
      unsubscribeFromView();
      unsubscribeFromNavigation();
      clearTimeout(timer);
    };
  }, [dispatch, navigation, view]);
}
