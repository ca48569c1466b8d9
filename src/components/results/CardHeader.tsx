import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { metrics } from '@/theme';

interface CardHeaderProps {
  title: string;
  subtitle: string | null;
  trailing?: React.ReactNode;
}

export const CardHeader: React.FC<CardHeaderProps> = ({ title, subtitle, trailing }) => (
  <View style={styles.row}>
    <View style={styles.titles}>
      <AppText variant="strong" role="heading" aria-level={3}>
        {title}
      </AppText>
      {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  titles: { flex: 1 },
});
