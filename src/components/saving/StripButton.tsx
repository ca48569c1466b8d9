import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { metrics, palette } from '@/theme';

interface StripButtonProps {
  label: string;
  icon?: IconName;
  color: string;
  busy: boolean;
  onPress: () => void;
}

/** A slim banner in the title strip, with the strip's full height as its target. */
export const StripButton: React.FC<StripButtonProps> = ({ label, icon, color, busy, onPress }) => (
  <Touchable label={label} disabled={busy} onPress={onPress} style={styles.target}>
    <View style={[styles.banner, { backgroundColor: color }]}>
      {busy ? (
        <ActivityIndicator color={palette.navy} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={palette.navy} size={18} />
      )}
      <AppText variant="caption" color={palette.navy} style={styles.label}>
        {label}
      </AppText>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { minHeight: metrics.target, maxWidth: '70%', justifyContent: 'center' },
  banner: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: metrics.radius,
  },
  label: { flexShrink: 1 },
});
