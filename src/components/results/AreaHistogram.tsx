import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { countInBins } from '@/core/results/histogram';
import { formatArea } from '@/core/units/format';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';

const MAX_BAR_HEIGHT = 80;
/** With more bars than this, their counts would run into each other. */
const MAX_LABELLED_BAR_COUNT = 14;

interface AreaHistogramProps {
  /** In m², ascending and not all equal. */
  areas: number[];
  median: number;
}

export const AreaHistogram: React.FC<AreaHistogramProps> = ({ areas, median }) => {
  const { leadingUnit, decimalMark } = useNotation();
  const counts = countInBins(areas);
  const maxCount = Math.max(...counts);
  const [min, max] = [areas[0], areas[areas.length - 1]];
  const [minText, medianText, maxText] = [min, median, max].map((area) =>
    formatArea(area, leadingUnit, decimalMark),
  );
  const isLabelled = (bin: number): boolean =>
    counts.length <= MAX_LABELLED_BAR_COUNT ? counts[bin] > 0 : bin === counts.indexOf(maxCount);

  return (
    <View
      accessible
      role="img"
      testID="results-histogram"
      aria-label={`Histogram of areas. Median ${medianText}, range ${minText} to ${maxText}`}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {counts.map((count, bin) => (
          <View key={bin} style={styles.bin}>
            {isLabelled(bin) && (
              <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.count}>
                {count}
              </AppText>
            )}
            <View
              style={[styles.bar, { height: Math.ceil((MAX_BAR_HEIGHT * count) / maxCount) }]}
            />
          </View>
        ))}
        <View style={[styles.median, { left: `${(100 * (median - min)) / (max - min)}%` }]} />
      </View>
      <View style={styles.axis}>
        <AppText variant="caption">{minText}</AppText>
        <AppText variant="caption">{maxText}</AppText>
      </View>
      <AppText variant="secondary" color={palette.action}>
        Median {medianText}
      </AppText>
      <AppText variant="secondary">
        Range {minText} to {maxText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 2, paddingVertical: 8 },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  bin: { flex: 1, minWidth: 0, alignItems: 'center' },
  count: { width: 40, textAlign: 'center' },
  bar: { alignSelf: 'stretch', backgroundColor: palette.selection },
  median: {
    position: 'absolute',
    bottom: -6,
    width: 12,
    height: 12,
    marginLeft: -6,
    borderRadius: 6,
    backgroundColor: palette.action,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
});
