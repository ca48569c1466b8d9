import React from 'react';

import { Line } from '@/components/stage/Line';
import { useCanvas } from '@/contexts/CanvasContext';
import { writePoint } from '@/core/drawing/svgPath';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { palette } from '@/theme';

/** The stroke of "Divide", while the finger is down. */
export const DividingLine: React.FC = () => {
  const { view, preview } = useCanvas();
  const viewport = useSignal(view.settled);
  const isDividing = useSignalPart(useOutliner().state, ({ mode }) => mode === 'divide');
  const points = useSignalPart(preview, (current) => isDividing && current?.outlinePath);
  if (!points) return null;
  const path = `M${points.map((point) => writePoint(viewport.toScreen(point))).join('L')}`;
  return (
    <>
      <Line path={path} color={palette.navy} />
      <Line path={path} color={palette.white} dashed />
    </>
  );
};
