import React from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { useWork } from '@/contexts/WorkContext';
import { segmentLength } from '@/core/geometry/sampling';
import { outlineRuns } from '@/core/stage/outlineRuns';
import { labelSpot, type LabelSpot } from '@/core/stage/segmentLabel';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { formatLength } from '@/core/units/format';
import { leadingUnit } from '@/core/units/projectUnits';
import { useNotation } from '@/hooks/useNotation';
import { fonts, palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';

const LETTER_WIDTH = 6.6;
const LOCK_WIDTH = 11;
const PADDING = 8;
/** Labels stand beside the line, which leaves the line and its handle in view. */
const LIFT = -17;
const LOCK = 'm4 -1h8v6h-8zm1.5 0v-2a2.5 2.5 0 0 1 5 0v2h-1.2v-2a1.3 1.3 0 0 0 -2.6 0v2z';

const LengthTag = React.memo<LabelSpot & { text: string; isLocked: boolean }>(function LengthTag({
  x,
  y,
  angle,
  room,
  text,
  isLocked,
}) {
  const lockWidth = isLocked ? LOCK_WIDTH : 0;
  const width = text.length * LETTER_WIDTH + lockWidth + PADDING;
  return (
    width <= room && (
      <G transform={`translate(${x} ${y}) rotate(${angle}) translate(0 ${LIFT})`}>
        <Rect x={-width / 2} y={-9} width={width} height={18} rx={4} fill={palette.overStage} />
        {isLocked && (
          <Path testID="length-lock" d={`M${-width / 2} 0${LOCK}`} fill={palette.action} />
        )}
        <Text
          x={lockWidth / 2}
          y={4}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={12}
          fill={palette.white}
        >
          {text}
        </Text>
      </G>
    )
  );
});

export const SegmentLengths: React.FC<{ layer: Layer; viewport: Viewport }> = ({
  layer,
  viewport,
}) => {
  const { project } = useWork();
  const notation = useNotation();
  const surface = surfaceOf(project);
  if (!surface.hasScale) return null;
  const unit = leadingUnit(project, notation);

  return outlineRuns(layer, viewport)
    .flatMap(({ roomy }) => roomy)
    .map((index) => {
      const spot = labelSpot(layer, index, viewport);
      return (
        spot && (
          <LengthTag
            key={index}
            {...spot}
            text={formatLength(segmentLength(surface, layer, index), unit, notation.decimalMark)}
            isLocked={layer.segments[index].lockedLength !== null}
          />
        )
      );
    });
};
