import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { dotsPath, writePoint } from '@/core/drawing/svgPath';
import { getSeriesEndLabels, getSeriesPositions } from '@/core/results/compareSheets';
import { palette } from '@/theme';
import type { SheetComparison } from '@/types/figures.types';

const HEIGHT = 110;
const DOT_SIZE = 10;
const INSET = DOT_SIZE / 2 + 1;
const BASELINE = HEIGHT - INSET;

/** A line chart of each sheet's area. Its vertical axis starts at zero. */
export const SeriesChart: React.FC<{ series: SheetComparison[] }> = ({ series }) => {
  const [width, setWidth] = useState(0);
  const maxArea = Math.max(...series.map(({ area }) => area)) || 1;
  const points = getSeriesPositions(series).map((position, index) => ({
    x: INSET + position * (width - 2 * INSET),
    y: BASELINE - (series[index].area / maxArea) * (BASELINE - INSET),
  }));
  const line = `M${points.map((point) => writePoint(point)).join('L')}`;
  const [start, end] = getSeriesEndLabels(series);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of the area from ${start} to ${end}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path d={`${line}V${BASELINE}H${INSET}Z`} fill={palette.selectionWash} />
        <Path d={`M0 ${BASELINE}H${width}`} stroke={palette.outline} />
        <Path d={line} fill="none" stroke={palette.sky} strokeWidth={2} />
        <Path
          d={dotsPath(points)}
          stroke={palette.action}
          strokeWidth={DOT_SIZE}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.axis}>
        {[start, end].map((label, index) => (
          <AppText key={index} variant="caption" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
  label: { flexShrink: 1 },
});
