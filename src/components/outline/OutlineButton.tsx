import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { effects, metrics, palette } from '@/theme';

interface OutlineButtonProps extends TouchableProps {
  icon: IconName;
  /** The visible text, where `label` is too long for it. */
  caption?: string;
  isMain?: boolean;
  /** Makes it a toggle, teal while on. */
  isOn?: boolean;
}

export const OutlineButton: React.FC<OutlineButtonProps> = ({
  icon,
  caption,
  isMain,
  isOn,
  style,
  ...rest
}) => (
  <Touchable
    {...rest}
    aria-pressed={isOn}
    accessibilityState={{ selected: isOn }}
    style={[styles.button, isMain && styles.main, isOn && styles.on, style]}
  >
    <Icon name={icon} color={palette.deepNavy} size={20} />
    <AppText variant="caption" color={palette.deepNavy} maxFontSizeMultiplier={1.1}>
      {caption ?? rest.label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: 52,
    minHeight: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
    backgroundColor: palette.white,
    ...effects.floating,
  },
  main: { backgroundColor: palette.action },
  on: { backgroundColor: palette.selection },
});
