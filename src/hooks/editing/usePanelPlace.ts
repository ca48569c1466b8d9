import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';

import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { endAwayFrom, selectionSpot, shiftToReveal } from '@/core/editing/panelPlace';
import { ORIGIN } from '@/core/editing/shapes/directions';
import { useSignal } from '@/hooks/useSignal';
import type { Size } from '@/types/geometry.types';

interface PanelPlace {
  corner: ViewStyle;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps a panel off the selection, and the selection in view when a keyboard shrinks the stage. */
export function usePanelPlace({ left, top }: { left: number; top: number }): PanelPlace {
  const editState = useEditState();
  const { view } = useCanvas();
  const viewport = useSignal(view.settled);
  const { width, height } = viewport.size;
  const [panel, setPanel] = useState<Size | null>(null);

  const heightBefore = useRef(height);
  const reveal = useEffectEvent((stage: Size, taken: Size) => {
    const seen = { ...stage, height: Math.max(stage.height, heightBefore.current) };
    heightBefore.current = stage.height;
    const shift = shiftToReveal(
      selectionSpot(editState, { ...view.live.get(), size: seen }),
      stage,
      taken,
    );
    if (shift.x === 0 && shift.y === 0) return;
    view.move({ from: ORIGIN, to: shift, zoom: 1 });
    view.settle();
  });
  useEffect(() => {
    if (panel) reveal({ width, height }, { width: left + panel.width, height: top + panel.height });
  }, [width, height, left, top, panel]);

  const { x, y } = selectionSpot(editState, viewport);
  return {
    corner: { alignItems: endAwayFrom(x, width), justifyContent: endAwayFrom(y, height) },
    // Only a new size counts: the panel also moves as the user pans, and must not push back.
    handleLayout: ({ nativeEvent: { layout } }) =>
      setPanel(layout.width === panel?.width && layout.height === panel.height ? panel : layout),
  };
}
