import { useMemo } from 'react';

import type { CanvasSession } from '@/contexts/CanvasContext';
import { focusedLayer } from '@/core/drawing/workpiece';
import { measureProject } from '@/core/measure/measureProject';
import { createSignal } from '@/core/signal';
import { cameraFitting } from '@/core/stage/projectView';
import { getCameraRevealingLayer } from '@/core/stage/revealLayer';
import { useProjectView } from '@/hooks/stage/useProjectView';
import { useAppStore } from '@/hooks/useAppStore';
import { selectOpenProject, selectWorkpiece } from '@/store/editor/editorSelectors';
import type { Draft } from '@/types/editing.types';

import { throttleByCost } from './throttleByCost';
import { useMapViewSaving } from './useMapViewSaving';

export function useCanvasSession(): CanvasSession {
  const store = useAppStore();
  const view = useProjectView();
  useMapViewSaving(view);

  return useMemo(() => {
    const draft = createSignal<Draft | null>(null);
    return {
      view,
      draft,
      measuredDraft: throttleByCost(draft, ({ work }) => measureProject(work.project)),
      fitToScreen() {
        const project = selectOpenProject(store.getState());
        const camera = project && cameraFitting(project, view.live.get().size);
        if (camera) view.jumpTo(camera);
      },
      revealFocusedLayer() {
        const work = selectWorkpiece(store.getState());
        const camera = work && getCameraRevealingLayer(focusedLayer(work), view.live.get());
        if (camera) view.jumpTo(camera);
      },
    };
  }, [store, view]);
}
