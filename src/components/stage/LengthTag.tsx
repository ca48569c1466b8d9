import React from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import type { LabelSpot } from '@/core/stage/segmentLabel';
import { fonts, palette } from '@/theme';

const LETTER_WIDTH = 6.6;
const LOCK_WIDTH = 11;
const PADDING = 8;
const LOCK = 'm4 -1h8v6h-8zm1.5 0v-2a2.5 2.5 0 0 1 5 0v2h-1.2v-2a1.3 1.3 0 0 0 -2.6 0v2z';

export const LengthTag = React.memo<LabelSpot & { text: string; isLocked?: boolean }>(
  function LengthTag({ x, y, angle, room, text, isLocked = false }) {
    const lockWidth = isLocked ? LOCK_WIDTH : 0;
    const width = text.length * LETTER_WIDTH + lockWidth + PADDING;
    return (
      width <= room && (
        <G transform={`translate(${x} ${y}) rotate(${angle})`}>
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
  },
);
