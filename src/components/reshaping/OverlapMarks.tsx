import React, { useMemo } from 'react';
import { G, Path } from 'react-native-svg';

import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { usePointSize } from '@/contexts/MagnificationContext';
import { findOverlaps } from '@/core/measure/findOverlaps';
import { getOverlapRemedy } from '@/core/reshaping/takeOut';
import { getRegionPath } from '@/core/stage/regionPath';
import { useSignal } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Sheet } from '@/types/drawing.types';

const MAX_MARK_COUNT = 30;

const SheetOverlaps = React.memo<{ sheet: Sheet }>(function SheetOverlaps({ sheet }) {
  const viewport = useSignal(useCanvas().view.settled);
  const overlaps = useMemo(() => findOverlaps(sheet, MAX_MARK_COUNT), [sheet]);
  return (
    <G
      testID="overlap-marks"
      fill={palette.errorOnPaper}
      fillOpacity={0.5}
      stroke={palette.errorOnPaper}
      strokeWidth={2}
      strokeDasharray={[4, 4]}
    >
      {overlaps.map(({ region }, index) => (
        <Path key={index} d={getRegionPath(region, viewport)} />
      ))}
    </G>
  );
});

/** Shades the ground that is counted twice. The loupe leaves it out, as it does the fills. */
export const OverlapMarks: React.FC = () => {
  const editState = useEditState();
  const isInLoupe = usePointSize() < 1;
  return !isInLoupe && getOverlapRemedy(editState) && <SheetOverlaps sheet={editState.sheet} />;
};
