import { createContext, useContext } from 'react';

import type { CanvasController } from '@/types/canvas.types';
import type { Outliner } from '@/types/outliner.types';

/** The active sheet's controller, and the outliner, whose settings and review span the sheets. */
export type CanvasControllers = CanvasController & { outliner: Outliner };

export const CanvasContext = createContext<CanvasControllers | null>(null);

export function useCanvas(): CanvasControllers {
  const controller = useContext(CanvasContext);
  if (!controller) throw new Error('useCanvas requires a CanvasContext provider');
  return controller;
}
