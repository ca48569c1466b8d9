import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { metrics } from '@/theme';

const MIN_FIELD_WIDTH = 140;

/** Lays short fields out in two columns, or in one on a narrow screen or with large text. */
export const FieldGrid: React.FC<React.PropsWithChildren> = ({ children }) => {
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale }];
  return (
    <View style={styles.grid}>
      {React.Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
  cell: { flexGrow: 1, flexShrink: 1, gap: 4 },
});
