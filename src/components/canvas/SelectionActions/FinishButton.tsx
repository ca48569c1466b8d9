import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { effects, metrics, palette } from '@/theme';

/** The Canvas's main action, so unlike the rail's other buttons it is spelt out. */
export const FinishButton: React.FC<{ label: string; onPress: () => void }> = ({
  label,
  onPress,
}) => (
  <Touchable label={label} onPress={onPress} style={styles.button}>
    <Icon name="check" color={palette.navy} size={20} />
    <AppText variant="caption" color={palette.navy}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: metrics.target,
    minHeight: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
    backgroundColor: palette.action,
    ...effects.floating,
  },
});
