import { useCanvas } from '@/contexts/CanvasContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignalPart } from '@/hooks/useSignal';
import { selectFocus } from '@/store/editor/editorSelectors';

/** Below this the tools wrap into three columns, as when a keyboard opens on a small phone. */
const LOWEST_ROOMY_STAGE = 220;

/** True where the selection's editor needs the whole stage, and the rails step aside for it. */
export function useIsCramped(): boolean {
  const hasSelection = useAppSelector((state) => selectFocus(state).selection !== null);
  const { settled } = useCanvas().view;
  return useSignalPart(settled, ({ size }) => hasSelection && size.height < LOWEST_ROOMY_STAGE);
}
