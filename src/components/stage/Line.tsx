import React from 'react';
import { Path } from 'react-native-svg';

import { usePointSize } from '@/contexts/MagnificationContext';
import { shapeStyle } from '@/theme';

const DASH = 7;

interface LineProps {
  path: string;
  color: string;
  width?: number;
  dashed?: boolean;
}

export const Line = React.memo<LineProps>(function Line({
  path,
  color,
  width = shapeStyle.lineWidth,
  dashed = false,
}) {
  const point = usePointSize();
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width * point}
      strokeLinejoin="round"
      strokeLinecap={dashed ? 'butt' : 'round'}
      strokeDasharray={dashed ? [DASH * point, DASH * point] : undefined}
    />
  );
});
