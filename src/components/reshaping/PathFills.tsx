import React from 'react';
import { Path } from 'react-native-svg';

import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { usePointSize } from '@/contexts/MagnificationContext';
import { isPath } from '@/core/drawing/layerKinds';
import { getLayerOutline } from '@/core/measure/pathOutline';
import { getRegionPath } from '@/core/stage/regionPath';
import { useLiveEditState } from '@/hooks/useLiveEditState';
import { useSignal } from '@/hooks/useSignal';
import { shapeStyle } from '@/theme';
import type { Region } from '@/types/measure.types';

const PathFill = React.memo<{ region: Region; color: string }>(function PathFill({
  region,
  color,
}) {
  const viewport = useSignal(useCanvas().view.settled);
  const pointSize = usePointSize();
  return (
    <Path
      testID="path-fill"
      d={getRegionPath(region, viewport)}
      fill={color}
      fillOpacity={shapeStyle.fillOpacity}
      stroke={color}
      strokeWidth={(shapeStyle.lineWidth / 2) * pointSize}
    />
  );
});

const LivePathFills: React.FC = () => {
  const { sheet } = useLiveEditState();
  return sheet.layers.filter(isPath).map((layer) => {
    const region = layer.visible && getLayerOutline(sheet, layer).region;
    return region && <PathFill key={layer.id} region={region} color={layer.color} />;
  });
};

/** The ground that each path covers. A sheet without paths does not follow the drafts. */
export const PathFills: React.FC = () =>
  useEditState().sheet.layers.some(isPath) && <LivePathFills />;
