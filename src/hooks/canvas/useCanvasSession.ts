import { useMemo } from 'react';

import type { CanvasSession } from '@/contexts/CanvasContext';
import { focusedLayer } from '@/core/drawing/editState';
import { measureSheet } from '@/core/measure/measureSheet';
import { createSignal } from '@/core/signal';
import { cameraFitting } from '@/core/stage/sheetView';
import { getCameraRevealingLayer } from '@/core/stage/revealLayer';
import { useSheetView } from '@/hooks/stage/useSheetView';
import { useAppStore } from '@/hooks/useAppStore';
import { selectActiveSheet, selectEditState } from '@/store/editor/editorSelectors';
import type { Draft } from '@/types/editing.types';

import { throttleByCost } from './throttleByCost';
import { useMapViewSaving } from './useMapViewSaving';

export function useCanvasSession(): CanvasSession {
  const store = useAppStore();
  const view = useSheetView();
  useMapViewSaving(view);

  return useMemo(() => {
    const draft = createSignal<Draft | null>(null);
    return {
      view,
      draft,
      measuredDraft: throttleByCost(draft, ({ editState }) => measureSheet(editState.sheet)),
      fitToScreen() {
        const sheet = selectActiveSheet(store.getState());
        const camera = sheet && cameraFitting(sheet, view.live.get().size);
        if (camera) view.jumpTo(camera);
      },
      revealFocusedLayer() {
        const editState = selectEditState(store.getState());
        const camera =
          editState && getCameraRevealingLayer(focusedLayer(editState), view.live.get());
        if (camera) view.jumpTo(camera);
      },
    };
  }, [store, view]);
}
