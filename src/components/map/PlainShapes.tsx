import React, { useId } from 'react';
import { G, Path } from 'react-native-svg';

import { fillOf } from '@/components/canvas/Drawing/fillOf';
import { FocusedShape } from '@/components/canvas/Drawing/FocusedShape';
import { Hatch } from '@/components/canvas/Drawing/Hatch';
import { Line } from '@/components/stage/Line';
import { Overlay, OverlayGroup } from '@/components/stage/Overlay';
import { type ShapesOnMap } from '@/core/basemap/shapeParts';
import { isDrawn } from '@/core/drawing/layers';
import { layerPath, writePoint } from '@/core/drawing/svgPath';
import { getScreenOutline } from '@/core/stage/outlineRuns';
import { useSignal } from '@/hooks/useSignal';
import type { Layer } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';
import type { BackdropProps } from '@/types/stage.types';

const PlainShape = React.memo<{ layer: Layer; viewport: Viewport; hatchId: string }>(
  function PlainShape({ layer, viewport, hatchId }) {
    const path = layerPath(viewport.surface, layer, (at) => writePoint(viewport.toScreen(at)));
    return (
      <>
        <Path d={path} {...fillOf(layer, hatchId)} />
        <Line path={path} color={layer.color} />
      </>
    );
  },
);

/** The shapes without a map, for a browser that lacks WebGL or cannot fetch the map's code. */
export const PlainShapes: React.FC<ShapesOnMap & { view: BackdropProps }> = ({
  layers,
  focusedId,
  isDrafted,
  view,
}) => {
  const viewport = useSignal(view.settled);
  const hatchId = useId();
  const drawn = layers.filter(isDrawn);
  const focused = drawn.find(({ id }) => id === focusedId);
  return (
    <OverlayGroup viewport={viewport}>
      <Overlay viewport={viewport}>
        <G testID={view.inLoupe ? undefined : 'plain-shapes'}>
          <Hatch id={hatchId} unit={1} />
          {drawn
            .filter((layer) => layer !== focused)
            .map((layer) => (
              <PlainShape key={layer.id} layer={layer} viewport={viewport} hatchId={hatchId} />
            ))}
          {focused && !isDrafted && (
            <FocusedShape layer={focused} outline={getScreenOutline(focused, viewport)} isFilled />
          )}
        </G>
      </Overlay>
    </OverlayGroup>
  );
};
