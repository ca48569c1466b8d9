import { createContext, useContext } from 'react';

import type { CanvasController } from '@/types/canvas.types';

export const CanvasContext = createContext<CanvasController | null>(null);

export function useCanvas(): CanvasController {
  const controller = useContext(CanvasContext);
  if (!controller) throw new Error('useCanvas requires a CanvasContext provider');
  return controller;
}
