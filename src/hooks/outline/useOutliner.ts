import { useCanvas, type CanvasSession } from '@/contexts/CanvasContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/hooks/useAppStore';

import { createOutliner, type Outliner } from './createOutliner';

const outliners = new WeakMap<CanvasSession, Outliner>();

/** The one outliner that a Canvas's stage and its controls share. */
export function useOutliner(): Outliner {
  const session = useCanvas();
  const store = useAppStore();
  const { findOutline } = useServices();
  const outliner = outliners.get(session) ?? createOutliner(store, findOutline);
  outliners.set(session, outliner);
  return outliner;
}
