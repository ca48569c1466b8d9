import React, { useId } from 'react';
import { G, Path } from 'react-native-svg';

import { usePointSize } from '@/contexts/MagnificationContext';
import { placementOfPlane, svgTransform } from '@/core/stage/camera';
import { getLayerPathData, isLayerInViewport, isSmallOutline } from '@/core/stage/imagePaths';
import { shapeStyle } from '@/theme';
import type { Layer } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';

import { fillOf } from './fillOf';
import { Hatch } from './Hatch';

const UnfocusedShape = React.memo<{ layer: Layer; hatchId: string; strokeWidth?: number }>(
  function UnfocusedShape({ layer, hatchId, strokeWidth }) {
    return (
      <Path
        d={getLayerPathData(layer)}
        stroke={layer.color}
        strokeWidth={strokeWidth}
        {...fillOf(layer, hatchId)}
      />
    );
  },
);

interface UnfocusedShapesProps {
  layers: readonly Layer[];
  viewport: Viewport;
}

/** Renders `layers` in image pixels under one transform, so a camera change rebuilds no path. */
export const UnfocusedShapes = React.memo<UnfocusedShapesProps>(function UnfocusedShapes({
  layers,
  viewport,
}) {
  const hatchId = useId();
  const pixelsPerPoint = usePointSize() / viewport.camera.scale;
  const lineWidth = shapeStyle.lineWidth * pixelsPerPoint;
  const renderedLayers = layers.filter(
    (layer) => layer.visible && isLayerInViewport(layer, viewport),
  );
  return (
    <G
      transform={svgTransform(placementOfPlane(viewport))}
      strokeWidth={lineWidth}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <Hatch id={hatchId} unit={pixelsPerPoint} />
      {renderedLayers.map((layer) => (
        <UnfocusedShape
          key={layer.id}
          layer={layer}
          hatchId={hatchId}
          strokeWidth={isSmallOutline(layer, viewport) ? lineWidth / 2 : undefined}
        />
      ))}
    </G>
  );
});
