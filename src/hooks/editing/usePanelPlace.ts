import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useCanvas } from '@/contexts/CanvasContext';
import { useWork } from '@/contexts/WorkContext';
import {
  selectionLevel,
  shiftToReveal,
  sideAwayFrom,
  type PanelSide,
} from '@/core/editing/panelPlace';
import { useSignalPart } from '@/hooks/useSignal';

interface PanelPlace {
  side: PanelSide;
  stageHeight: number;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps a panel off the selection, and the selection in view when a keyboard shrinks the stage. */
export function usePanelPlace(margin: number): PanelPlace {
  const work = useWork();
  const { view } = useCanvas();
  const [panelHeight, setPanelHeight] = useState(0);
  const stageHeight = useSignalPart(view.settled, ({ size }) => size.height);
  const side = useSignalPart(view.settled, (viewport) =>
    sideAwayFrom(selectionLevel(work, viewport), viewport.size.height),
  );

  const heightBefore = useRef(stageHeight);
  const reveal = useEffectEvent((height: number, taken: number) => {
    const now = view.live.get();
    const seen = { ...now, size: { ...now.size, height: Math.max(height, heightBefore.current) } };
    heightBefore.current = height;
    const shift = shiftToReveal(selectionLevel(work, seen), height, taken);
    if (shift === 0) return;
    view.move({ from: { x: 0, y: 0 }, to: { x: 0, y: shift }, zoom: 1 });
    view.settle();
  });
  useEffect(() => reveal(stageHeight, panelHeight + margin), [stageHeight, panelHeight, margin]);

  return {
    side,
    stageHeight,
    handleLayout: ({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height),
  };
}
