import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { metrics, palette } from '@/theme';

import { AppText } from './AppText';

interface ProgressProps {
  label: string;
  /** From 0 to 1, where it is known. */
  fraction?: number;
}

export const Progress: React.FC<ProgressProps> = ({ label, fraction }) => (
  <View style={styles.row}>
    <ActivityIndicator color={palette.action} aria-label={label} />
    <AppText style={styles.label}>
      {fraction === undefined ? label : `${label} ${Math.round(fraction * 100)}%`}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  label: { flexShrink: 1 },
});
