import { useCallback, type RefCallback } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { StageView } from '@/types/stage.types';

const SETTLE_AFTER_MS = 120;

/** A ref for the view over which a mouse wheel zooms. */
export function useWheelZoom(view: StageView): RefCallback<View> {
  const { claimGestures } = useServices().device;
  return useCallback(
    (target) => {
      let timer: ReturnType<typeof setTimeout>;
      if (!target) return;
      claimGestures?.(target, (point, zoom) => {
        view.move({ from: point, to: point, zoom });
        clearTimeout(timer);
        timer = setTimeout(view.settle, SETTLE_AFTER_MS);
      });
    },
    [claimGestures, view],
  );
}
