import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { getCommittedScene } from '@/core/stage/draftScene';
import { useSignal } from '@/hooks/useSignal';
import type { StaticScene } from '@/types/canvas.types';

/** Returns the committed drawing, less what the touch in progress changes. */
export function useStaticScene(): StaticScene {
  const committed = useEditState();
  return useSignal(useCanvas().staticScene) ?? getCommittedScene(committed);
}
