import { useEffect, useMemo, useState } from 'react';

import type { CanvasControllers } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { createCanvasController } from '@/controllers/canvas/createCanvasController';
import { createOutliner } from '@/controllers/outline/createOutliner';
import { createPlanProvider } from '@/controllers/outline/createPlanProvider';
import { createRasterProvider } from '@/controllers/outline/createRasterProvider';
import { getSheetLimits } from '@/core/stage/sheetView';
import { useSheetView } from '@/hooks/stage/useSheetView';
import { useAppStore } from '@/hooks/useAppStore';

export function useCanvasController(): CanvasControllers {
  const store = useAppStore();
  const services = useServices();
  const { sheet } = useEditState();
  const view = useSheetView();
  const [outliner] = useState(() =>
    createOutliner(store, [createPlanProvider(services), createRasterProvider(services)]),
  );
  const controller = useMemo(
    () => ({ ...createCanvasController(store, view, services.device), outliner }),
    [store, view, services, outliner],
  );
  useEffect(() => view.settled.subscribe(controller.saveMapView), [view, controller]);
  useEffect(() => view.limits.set(getSheetLimits(sheet)), [view, sheet]);
  return controller;
}
