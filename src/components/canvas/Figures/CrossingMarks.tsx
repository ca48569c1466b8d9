import React from 'react';
import { G } from 'react-native-svg';

import { Line } from '@/components/stage/Line';
import { usePointSize } from '@/contexts/MagnificationContext';
import { writePoint } from '@/core/drawing/svgPath';
import { boxHolds } from '@/core/geometry/boxes';
import { measureSheet } from '@/core/measure/measureSheet';
import { useLiveEditState } from '@/hooks/useLiveEditState';
import { palette } from '@/theme';
import type { Viewport } from '@/types/geometry.types';

const RADIUS = 13;
/** More marks would obscure the shape. The limit applies after culling to the viewport. */
const MAX_MARK_COUNT = 50;

/** Draws a circle at each self-intersection of the visible layers, including during a drag. */
export const CrossingMarks: React.FC<{ viewport: Viewport }> = ({ viewport }) => {
  const { sheet } = useLiveEditState();
  const { layers } = measureSheet(sheet);
  const radius = RADIUS * usePointSize();
  const viewportBounds = {
    minX: 0,
    minY: 0,
    maxX: viewport.size.width,
    maxY: viewport.size.height,
  };
  const formatSemicircle = (deltaX: number): string => `a${radius} ${radius} 0 1 0 ${deltaX} 0`;

  const path = sheet.layers
    .flatMap(({ id, visible }) => (visible && layers.get(id)?.crossings) || [])
    .map(viewport.toScreen)
    .filter((point) => boxHolds(viewportBounds, point))
    .slice(0, MAX_MARK_COUNT)
    .map(
      ({ x, y }) =>
        `M${writePoint({ x: x - radius, y })}${formatSemicircle(2 * radius)}${formatSemicircle(-2 * radius)}`,
    )
    .join('');

  return (
    path !== '' && (
      <G testID="crossing-marks">
        <Line path={path} color={palette.white} width={7} />
        <Line path={path} color={palette.errorOnPaper} />
      </G>
    )
  );
};
