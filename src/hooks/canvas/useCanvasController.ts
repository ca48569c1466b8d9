import { useEffect, useMemo } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { createCanvasController } from '@/controllers/canvas/createCanvasController';
import { getSheetLimits } from '@/core/stage/sheetView';
import { useSheetView } from '@/hooks/stage/useSheetView';
import { useAppStore } from '@/hooks/useAppStore';
import type { CanvasController } from '@/types/canvas.types';

export function useCanvasController(): CanvasController {
  const store = useAppStore();
  const { device } = useServices();
  const { sheet } = useEditState();
  const view = useSheetView();
  const controller = useMemo(
    () => createCanvasController(store, view, device),
    [store, view, device],
  );
  useEffect(() => view.settled.subscribe(controller.saveMapView), [view, controller]);
  useEffect(() => view.limits.set(getSheetLimits(sheet)), [view, sheet]);
  return controller;
}
