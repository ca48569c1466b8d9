import React from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, palette } from '@/theme';

import { AppText } from './AppText';

interface ValueChipProps {
  caption: string;
  /** One line each, such as the metric and the imperial figure. */
  values: readonly string[];
  ground?: 'paper' | 'navy';
  testID?: string;
}

/** A caption over a navy chip of figures. Chips in a row share its width. */
export const ValueChip: React.FC<ValueChipProps> = ({
  caption,
  values,
  ground = 'paper',
  testID,
}) => (
  <View style={styles.column}>
    <AppText
      variant="caption"
      color={ground === 'paper' ? palette.navy : palette.sky}
      numberOfLines={1}
      style={styles.centred}
    >
      {caption}
    </AppText>
    <View style={[styles.chip, ground === 'navy' && styles.onNavy]}>
      <AppText testID={testID} variant="secondary" color={palette.white} style={styles.value}>
        {values.join('\n')}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  column: { flex: 1, gap: 2 },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: 4,
    backgroundColor: palette.navy,
  },
  onNavy: { backgroundColor: palette.deepNavy },
  centred: { textAlign: 'center' },
  value: { fontFamily: fonts.medium, textAlign: 'center' },
});
