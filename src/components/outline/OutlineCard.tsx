import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { effects, metrics, palette } from '@/theme';

export const OutlineCard: React.FC<ViewProps> = ({ style, ...rest }) => (
  <View {...rest} style={[styles.card, style]} />
);

const styles = StyleSheet.create({
  card: {
    width: '100%',
    borderRadius: metrics.radius,
    backgroundColor: palette.overStage,
    ...effects.floating,
  },
});
