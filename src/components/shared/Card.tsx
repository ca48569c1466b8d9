import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { metrics, palette } from '@/theme';

import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
}

export const Card: React.FC<CardProps> = ({ title, style, children, ...rest }) => (
  <View style={[cardStyles.card, style]} {...rest}>
    {title !== undefined && (
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
    )}
    {children}
  </View>
);

export const cardStyles = StyleSheet.create({
  card: {
    gap: metrics.gap,
    padding: metrics.padding,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.selection, backgroundColor: palette.selectionWash },
});
