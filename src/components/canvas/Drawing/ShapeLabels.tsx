import React, { useMemo } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { usePointSize } from '@/contexts/MagnificationContext';
import { layOutShapeLabels, SHAPE_LABEL } from '@/core/stage/layOutShapeLabels';
import { getSurface } from '@/core/surfaces/getSurface';
import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import { useLayerFigureFormat } from '@/hooks/figures/useLayerFigureFormat';
import { useSignal } from '@/hooks/useSignal';
import { fonts, palette } from '@/theme';
import type { Box } from '@/types/geometry.types';

const { fontSize, lineHeight } = SHAPE_LABEL;

const Label = React.memo<Box & { firstLine: string; secondLine?: string }>(function Label({
  minX,
  minY,
  maxX,
  maxY,
  firstLine,
  secondLine,
}) {
  const textProps = {
    x: (minX + maxX) / 2,
    fontSize,
    fill: palette.navy,
    textAnchor: 'middle',
  } as const;
  const baseline = minY + lineHeight - 1;
  return (
    <G testID="shape-label">
      <Rect
        x={minX}
        y={minY}
        width={maxX - minX}
        height={maxY - minY}
        rx={4}
        fill={palette.paper}
      />
      <Text {...textProps} y={baseline} fontFamily={fonts.medium}>
        {firstLine}
      </Text>
      {secondLine !== undefined && (
        <Text {...textProps} y={baseline + lineHeight} fontFamily={fonts.regular}>
          {secondLine}
        </Text>
      )}
    </G>
  );
});

const StageLabels: React.FC = () => {
  const viewport = useSignal(useCanvas().view.settled);
  const { sheet, focus } = useEditState();
  const { focusedLayerId, replaced } = useStaticScene();
  const formatFigure = useLayerFigureFormat();
  const labels = useMemo(
    () =>
      layOutShapeLabels(sheet.layers, viewport, {
        focusedLayerId: focus.layerId,
        formatFigure: getSurface(sheet).hasScale ? formatFigure : null,
        // A plan prints each room's name at its centre.
        alignment: sheet.source === 'image' ? 'top' : 'middle',
      }),
    [sheet, focus.layerId, viewport, formatFigure],
  );
  // The label of a layer that a touch or a split is changing would be out of date.
  const draftedLayerId = replaced || focus.split ? focusedLayerId : null;
  return labels
    .filter(({ layerId }) => layerId !== draftedLayerId)
    .map(({ layerId, lines, box }) => (
      <Label key={layerId} {...box} firstLine={lines[0]} secondLine={lines[1]} />
    ));
};

/** Laid out for the committed sheet and the settled view, so the frames of a gesture skip it. */
export const ShapeLabels: React.FC = () => {
  const inLoupe = usePointSize() < 1;
  return !inLoupe && <StageLabels />;
};
