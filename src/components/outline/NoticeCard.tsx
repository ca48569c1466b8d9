import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '@/components/shared/AlertText';
import { palette } from '@/theme';

import { OutlineCard } from './OutlineCard';

/** Touches pass through the message to the stage. `children` are its buttons. */
export const NoticeCard: React.FC<React.PropsWithChildren<{ message: string }>> = ({
  message,
  children,
}) => (
  <OutlineCard style={styles.card}>
    <View style={styles.message}>
      <AlertText message={message} variant="secondary" color={palette.navy} />
    </View>
    {children}
  </OutlineCard>
);

const styles = StyleSheet.create({
  card: { gap: 6, padding: 8, backgroundColor: palette.warning, pointerEvents: 'box-none' },
  message: { pointerEvents: 'none' },
});
