import React from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, palette } from '@/theme';
import type { Figure } from '@/types/figures.types';

import { AppText } from './AppText';

interface ValueChipProps extends Figure {
  /** Makes this chip the wider and brighter one of its row. */
  isPrimary?: boolean;
  ground?: 'paper' | 'navy';
  testID?: string;
}

const TEXT_STYLES = {
  primary: { variant: 'heading', color: palette.action },
  leading: { variant: 'secondary', color: palette.white },
  secondary: { variant: 'caption', color: palette.sky },
} as const;

/** A caption over a navy chip of figures. Chips in a row share its width. */
export const ValueChip: React.FC<ValueChipProps> = ({
  caption,
  values,
  isImperialLeading = false,
  isPrimary = false,
  ground = 'paper',
  testID,
}) => (
  <View style={[styles.column, isPrimary && styles.wideColumn]}>
    <AppText
      variant="caption"
      color={ground === 'paper' ? palette.navy : palette.sky}
      numberOfLines={1}
      style={styles.centred}
    >
      {caption}
    </AppText>
    <View
      testID={testID}
      style={[
        styles.chip,
        ground === 'navy' && styles.onNavy,
        isImperialLeading && styles.reversed,
      ]}
    >
      {values.map((value, index) => {
        const isLeading = index === (isImperialLeading ? 1 : 0);
        const emphasis = isLeading ? (isPrimary ? 'primary' : 'leading') : 'secondary';
        return (
          <AppText key={index} {...TEXT_STYLES[emphasis]} style={styles.value}>
            {/* The space separates the values when they are copied or read aloud. */}
            {index < values.length - 1 ? `${value} ` : value}
          </AppText>
        );
      })}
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
  wideColumn: { flex: 1.3 },
  reversed: { flexDirection: 'column-reverse' },
  onNavy: { backgroundColor: palette.deepNavy },
  centred: { textAlign: 'center' },
  value: { fontFamily: fonts.medium, textAlign: 'center' },
});
