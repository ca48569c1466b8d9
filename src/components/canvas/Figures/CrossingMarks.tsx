import React from 'react';
import { G } from 'react-native-svg';

import { Line } from '@/components/stage/Line';
import { usePointSize } from '@/contexts/MagnificationContext';
import { writePoint } from '@/core/drawing/svgPath';
import { boxHolds } from '@/core/geometry/boxes';
import { measureProject } from '@/core/measure/measureProject';
import { useLiveWork } from '@/hooks/useLiveWork';
import { palette } from '@/theme';
import type { Viewport } from '@/types/geometry.types';

const RADIUS = 13;
/** More marks would obscure the shape. The limit applies after culling to the viewport. */
const MAX_MARK_COUNT = 50;

/** Draws a circle at each self-intersection of the visible layers, including during a drag. */
export const CrossingMarks: React.FC<{ viewport: Viewport }> = ({ viewport }) => {
  const { project } = useLiveWork();
  const { layers } = measureProject(project);
  const radius = RADIUS * usePointSize();
  const viewportBounds = {
    minX: 0,
    minY: 0,
    maxX: viewport.size.width,
    maxY: viewport.size.height,
  };
  const formatSemicircle = (deltaX: number): string => `a${radius} ${radius} 0 1 0 ${deltaX} 0`;

  const path = project.layers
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
