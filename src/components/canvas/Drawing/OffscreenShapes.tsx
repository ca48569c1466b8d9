import React, { useId, useMemo } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { Overlay } from '@/components/stage/Overlay';
import { MagnificationContext } from '@/contexts/MagnificationContext';
import { extendsBeyondViewport } from '@/core/stage/imagePaths';
import { getScreenOutline, NO_MARKERS } from '@/core/stage/outlineRuns';
import { createViewport } from '@/core/surfaces/viewport';
import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import type { Size, Viewport } from '@/types/geometry.types';

import { FocusedShape } from './FocusedShape';
import { UnfocusedShapes } from './UnfocusedShapes';

/** The drawing spans this many stages in each direction, in a bitmap of one stage's size. */
const COVERAGE = 3;

/** Returns a frame around the stage's own area. The hole winds the other way, for any fill rule. */
function buildClipPath({ width, height }: Size): string {
  const [holeWidth, holeHeight] = [width / COVERAGE, height / COVERAGE];
  const holeCorner = `${(width - holeWidth) / 2} ${(height - holeHeight) / 2}`;
  return `M0 0H${width}V${height}H0ZM${holeCorner}v${holeHeight}h${holeWidth}v${-holeHeight}Z`;
}

/** Renders the shapes around the stage coarsely, because a pan or a pinch renders nothing. */
export const OffscreenShapes: React.FC<{ stage: Viewport }> = ({ stage }) => {
  const clipId = useId();
  const { layers, focusedLayerId } = useStaticScene();
  const viewport = useMemo(() => {
    const { surface, camera, size } = stage;
    return createViewport(surface, { ...camera, scale: camera.scale / COVERAGE }, size);
  }, [stage]);

  const offscreenLayers = layers.filter(
    (layer) => layer.visible && extendsBeyondViewport(layer, stage),
  );
  if (offscreenLayers.length === 0) return null;
  const focusedLayer = offscreenLayers.find(({ id }) => id === focusedLayerId);
  const unfocusedLayers = offscreenLayers.filter((layer) => layer !== focusedLayer);

  return (
    <Overlay viewport={viewport}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={buildClipPath(viewport.size)} />
        </ClipPath>
      </Defs>
      <G testID="offscreen-shapes" clipPath={`url(#${clipId})`}>
        <MagnificationContext value={COVERAGE}>
          <UnfocusedShapes layers={unfocusedLayers} viewport={viewport} />
          {focusedLayer && (
            <FocusedShape
              layer={focusedLayer}
              outline={{ ...getScreenOutline(focusedLayer, viewport), ...NO_MARKERS }}
              isFilled
            />
          )}
        </MagnificationContext>
      </G>
    </Overlay>
  );
};
