import { useEffect, useEffectEvent } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import { getCameraFramingLayer } from '@/core/stage/frameLayer';
import { useSignalPart } from '@/hooks/useSignal';
import type { Layer } from '@/types/drawing.types';

/** Returns a function that brings a layer into view after a typed value has changed it. */
export function useFrameLayer(railWidth: number): (layer: Layer) => void {
  const { view } = useCanvas();
  const isOnGrid = useEditState().sheet.source === 'grid';
  return (layer) => {
    const camera = getCameraFramingLayer(layer, view.live.get(), railWidth, isOnGrid);
    if (camera) view.jumpTo(camera);
  };
}

/** As `useFrameLayer`. On a grid it also keeps the focused layer in view when the stage resizes. */
export function useFramedLayer(railWidth: number): (layer: Layer) => void {
  const editState = useEditState();
  const frameLayer = useFrameLayer(railWidth);
  const stageHeight = useSignalPart(useCanvas().view.settled, ({ size }) => size.height);
  const handleResize = useEffectEvent(() => {
    if (editState.sheet.source === 'grid') frameLayer(focusedLayer(editState));
  });
  useEffect(() => handleResize(), [stageHeight]);
  return frameLayer;
}
