import { useCanvas } from '@/contexts/CanvasContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/hooks/useAppStore';
import { createOutliner, type Outliner } from '@/controllers/outline/createOutliner';
import { createPlanProvider } from '@/controllers/outline/createPlanProvider';
import { createRasterProvider } from '@/controllers/outline/createRasterProvider';
import type { CanvasController } from '@/types/canvas.types';

const outliners = new WeakMap<CanvasController, Outliner>();

/** The one outliner that a Canvas's stage and its controls share. */
export function useOutliner(): Outliner {
  const session = useCanvas();
  const store = useAppStore();
  const services = useServices();
  const outliner =
    outliners.get(session) ??
    createOutliner(store, [createPlanProvider(services), createRasterProvider(services)]);
  outliners.set(session, outliner);
  return outliner;
}
