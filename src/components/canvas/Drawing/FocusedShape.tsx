import React, { useId } from 'react';
import { Path } from 'react-native-svg';

import { Dots } from '@/components/stage/Dots';
import { Line } from '@/components/stage/Line';
import { usePointSize } from '@/contexts/MagnificationContext';
import { getOutlineRuns } from '@/core/stage/outlineRuns';
import { palette, shapeStyle } from '@/theme';
import type { Layer } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';

import { fillOf } from './fillOf';
import { Hatch } from './Hatch';

interface FocusedShapeProps {
  layer: Layer;
  viewport: Viewport;
  isFilled: boolean;
}

export const FocusedShape = React.memo<FocusedShapeProps>(function FocusedShape({
  layer,
  viewport,
  isFilled,
}) {
  const hatchId = useId();
  const point = usePointSize();
  const runs = getOutlineRuns(layer, viewport);
  return (
    <>
      {layer.role === 'cutout' && <Hatch id={hatchId} unit={point} />}
      {isFilled && layer.closed && (
        <Path
          d={`${runs[0].start}${runs.map(({ commands }) => commands).join('')}Z`}
          {...fillOf(layer, hatchId)}
        />
      )}
      {runs.map(({ start, commands }, index) => (
        <Line key={index} path={start + commands} color={layer.color} />
      ))}
      {runs.map(
        ({ smallMarkers }, index) =>
          smallMarkers !== '' && (
            <Line
              key={index}
              path={smallMarkers}
              color={palette.white}
              width={2 * shapeStyle.smallVertexRadius}
            />
          ),
      )}
      {runs.map(({ largeMarkers }, index) => (
        <Dots key={index} path={largeMarkers} color={layer.color} />
      ))}
    </>
  );
});
