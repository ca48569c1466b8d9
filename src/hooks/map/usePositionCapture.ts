import { useCanvas } from '@/contexts/CanvasContext';
import { useServices } from '@/contexts/ServicesContext';
import { appendVertex } from '@/core/editing/edits';
import { cameraShowing } from '@/core/position/cameraShowing';
import { judgeFix } from '@/core/position/judgeFix';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { Fix } from '@/types/basemap.types';

import { useFixRequest, type FixRequest } from './useFixRequest';

/** Records the place where the user stands as the next corner. */
export function usePositionCapture(): FixRequest {
  const dispatch = useAppDispatch();
  const { view } = useCanvas();
  const { hapticTick, now } = useServices().device;

  function addCorner({ lat, lng }: Fix): void {
    dispatch(editSheet(appendVertex({ lat, lng })));
    view.jumpTo(cameraShowing({ lat, lng }, view.live.get()));
    hapticTick();
  }

  return useFixRequest(addCorner, (fix) => judgeFix(fix, now()) === 'good');
}
