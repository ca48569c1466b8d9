import { createContext, useContext } from 'react';

import type { Draft } from '@/types/editing.types';
import type { Signal, WritableSignal } from '@/types/signal.types';
import type { StageView } from '@/types/stage.types';

export interface CanvasSession {
  view: StageView;
  /** The touch in progress. It stays out of the store until the finger lifts. */
  draft: WritableSignal<Draft | null>;
  /** The latest `draft` whose figures are cached. It skips frames when measuring is slow. */
  measuredDraft: Signal<Draft | null>;
  /** Brings the whole picture into view or, on a map, every shape. */
  fitToScreen(): void;
  /** Moves the camera to the focused layer if that is off screen or too small to see. */
  revealFocusedLayer(): void;
}

export const CanvasContext = createContext<CanvasSession | null>(null);

export function useCanvas(): CanvasSession {
  const session = useContext(CanvasContext);
  if (!session) throw new Error('This part belongs on the Canvas');
  return session;
}
