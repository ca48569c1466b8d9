import React, { useId } from 'react';
import { Path } from 'react-native-svg';

import { Dots } from '@/components/stage/Dots';
import { Line } from '@/components/stage/Line';
import { usePointSize } from '@/contexts/MagnificationContext';
import type { ScreenOutline } from '@/core/stage/outlineRuns';
import { palette, shapeStyle } from '@/theme';
import type { Layer } from '@/types/drawing.types';

import { fillOf } from './fillOf';
import { Hatch } from './Hatch';

interface FocusedShapeProps {
  layer: Layer;
  outline: ScreenOutline;
  isFilled: boolean;
}

export const FocusedShape: React.FC<FocusedShapeProps> = ({ layer, outline, isFilled }) => {
  const hatchId = useId();
  const point = usePointSize();
  return (
    <>
      {isFilled && layer.closed && (
        <>
          {layer.role === 'cutout' && <Hatch id={hatchId} unit={point} />}
          <Path d={outline.path} {...fillOf(layer, hatchId)} />
        </>
      )}
      <Line path={outline.path} color={layer.color} />
      {outline.smallMarkers !== '' && (
        <Line
          path={outline.smallMarkers}
          color={palette.white}
          width={2 * shapeStyle.smallVertexRadius}
        />
      )}
      <Dots path={outline.largeMarkers} color={layer.color} />
    </>
  );
};
