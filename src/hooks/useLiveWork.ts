import { useCanvas } from '@/contexts/CanvasContext';
import { useWork } from '@/contexts/WorkContext';
import type { Workpiece } from '@/types/editing.types';

import { useSignalPart } from './useSignal';

/** The drawing as it is under the finger. It changes on every frame of a drag. */
export function useLiveWork(): Workpiece {
  const committed = useWork();
  return useSignalPart(useCanvas().draft, (draft) => draft?.work) ?? committed;
}
