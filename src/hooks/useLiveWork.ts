import { useCanvas } from '@/contexts/CanvasContext';
import { useWork } from '@/contexts/WorkContext';
import type { Workpiece } from '@/types/editing.types';

import { useSignalPart } from './useSignal';

/** Returns the latest measured draft during a touch, and the committed project otherwise. */
export function useLiveWork(): Workpiece {
  const committed = useWork();
  return useSignalPart(useCanvas().measuredDraft, (draft) => draft?.work) ?? committed;
}
