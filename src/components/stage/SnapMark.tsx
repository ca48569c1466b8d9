import React from 'react';
import { G, Path } from 'react-native-svg';

import { usePointSize } from '@/contexts/MagnificationContext';
import { palette } from '@/theme';
import type { Point } from '@/types/geometry.types';

/** In screen points. It clears a vertex's dot, and ends where the loupe's crosshair does. */
const RADIUS = 20;

/** A diamond around a point that has snapped. `point` is in screen points. */
export const SnapMark: React.FC<{ point: Point }> = ({ point: { x, y } }) => {
  const pointSize = usePointSize();
  const radius = RADIUS * pointSize;
  const path = `M${x - radius} ${y}L${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}Z`;
  return (
    <G testID="snap-mark" fill="none" strokeLinejoin="round">
      <Path d={path} stroke={palette.white} strokeWidth={6 * pointSize} />
      <Path d={path} stroke={palette.selection} strokeWidth={3 * pointSize} />
    </G>
  );
};
