import React from 'react';
import { Path } from 'react-native-svg';

import { usePointSize } from '@/contexts/MagnificationContext';
import { palette, shapeStyle } from '@/theme';

interface DotsProps {
  /** From `dotsPath`. */
  path: string;
  color: string;
  ring?: string;
  radius?: number;
}

/** Ringed dots. In the loupe they shrink, so as not to hide the very spot that is aimed at. */
export const Dots = React.memo<DotsProps>(function Dots({
  path,
  color,
  ring = palette.white,
  radius = shapeStyle.vertexRadius,
}) {
  const point = usePointSize();
  const width = 2 * point * point;
  const dots = { d: path, fill: 'none', strokeLinecap: 'round' } as const;
  return (
    path !== '' && (
      <>
        <Path {...dots} stroke={ring} strokeWidth={(radius + shapeStyle.vertexRing) * width} />
        <Path {...dots} stroke={color} strokeWidth={radius * width} />
      </>
    )
  );
});
