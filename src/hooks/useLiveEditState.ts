import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import type { EditState } from '@/types/editing.types';

import { useSignalPart } from './useSignal';

/** Returns the latest measured draft during a touch, and the committed project otherwise. */
export function useLiveEditState(): EditState {
  const committed = useEditState();
  return useSignalPart(useCanvas().measuredDraft, (draft) => draft?.editState) ?? committed;
}
