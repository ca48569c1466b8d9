import React, { useId } from 'react';
import { G, Path } from 'react-native-svg';

import { usePointSize } from '@/contexts/MagnificationContext';
import { layerPath, writePoint } from '@/core/drawing/svgPath';
import { placementOfPlane, svgTransform } from '@/core/stage/camera';
import { shapeStyle } from '@/theme';
import type { Layer } from '@/types/drawing.types';
import type { Surface, Viewport } from '@/types/geometry.types';

import { fillOf } from './fillOf';
import { Hatch } from './Hatch';

/** Finer than on screen, because the whole path is scaled as the user zooms. */
const STEPS_PER_PIXEL = 10_000;

const RestingShape = React.memo<{ layer: Layer; surface: Surface; hatchId: string }>(
  function RestingShape({ layer, surface, hatchId }) {
    const path = layerPath(surface, layer, (at) =>
      writePoint(surface.toPlane(at), STEPS_PER_PIXEL),
    );
    return <Path d={path} stroke={layer.color} {...fillOf(layer, hatchId)} />;
  },
);

interface RestingShapesProps {
  layers: readonly Layer[];
  /** The layer that is drawn elsewhere, with its vertices. */
  exceptId?: string;
  viewport: Viewport;
}

/** A picture's shapes, in its own pixels, so that moving the view rewrites no path. */
export const RestingShapes = React.memo<RestingShapesProps>(function RestingShapes({
  layers,
  exceptId,
  viewport,
}) {
  const hatchId = useId();
  const unit = usePointSize() / viewport.camera.scale;
  return (
    <G
      transform={svgTransform(placementOfPlane(viewport))}
      strokeWidth={shapeStyle.lineWidth * unit}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <Hatch id={hatchId} unit={unit} />
      {layers
        .filter(({ id, visible, segments }) => visible && id !== exceptId && segments.length > 0)
        .map((layer) => (
          <RestingShape key={layer.id} layer={layer} surface={viewport.surface} hatchId={hatchId} />
        ))}
    </G>
  );
});
