import { Keyboard } from 'react-native';

import { useCanvas } from '@/contexts/CanvasContext';
import { notifyRejectedEdit } from '@/controllers/toasts/notifyRejectedEdit';
import { useAutoOutline } from '@/hooks/outline/useAutoOutline';
import { useAppStore } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import type { Draft } from '@/types/editing.types';
import type { PressHandler } from '@/types/stage.types';

import { useSnapSources } from './useSnapSources';

/** Starts each touch on the canvas controller, with the options that come from React. */
export function useCanvasPress(): PressHandler {
  const store = useAppStore();
  const { startTouch } = useCanvas();
  const notation = useNotation();
  const snapSources = useSnapSources();
  const handleOutlineTouch = useAutoOutline();

  function handleCommit({ refusal, outlinePath }: Draft): void {
    if (refusal) notifyRejectedEdit(store, refusal);
    if (outlinePath) handleOutlineTouch(outlinePath);
  }

  const options = { notation, snapSources, onCommit: handleCommit };
  // The stage dismisses the keyboard on any touch, and that touch must not also edit.
  return (start) => (Keyboard.isVisible() ? null : startTouch(start, options));
}
