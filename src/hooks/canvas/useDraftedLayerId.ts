import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import { useSignalPart } from '@/hooks/useSignal';

/** The layer that a finger is changing at this moment, if any. */
export function useDraftedLayerId(): string | null {
  const { layers } = useEditState().sheet;
  return useSignalPart(useCanvas().draft, (draft) => {
    const layer = draft && focusedLayer(draft.editState);
    return layer && !layers.includes(layer) ? layer.id : null;
  });
}
