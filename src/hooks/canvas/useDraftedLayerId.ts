import { useCanvas } from '@/contexts/CanvasContext';
import { useWork } from '@/contexts/WorkContext';
import { focusedLayer } from '@/core/drawing/workpiece';
import { useSignalPart } from '@/hooks/useSignal';

/** The layer that a finger is changing at this moment, if any. */
export function useDraftedLayerId(): string | null {
  const { layers } = useWork().project;
  return useSignalPart(useCanvas().draft, (draft) => {
    const layer = draft && focusedLayer(draft.work);
    return layer && !layers.includes(layer) ? layer.id : null;
  });
}
