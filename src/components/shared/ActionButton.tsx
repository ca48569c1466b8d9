import React from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  main: { ink: palette.navy, backgroundColor: palette.action, borderColor: palette.action },
  outlined: { ink: palette.white, backgroundColor: 'transparent', borderColor: palette.outline },
  danger: { ink: palette.white, backgroundColor: palette.errorOnPaper, borderColor: 'transparent' },
  plain: { ink: palette.sky, backgroundColor: 'transparent', borderColor: 'transparent' },
} as const;

export interface ActionButtonProps extends TouchableProps {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export const ActionButton: React.FC<ActionButtonProps> = ({
  look = 'main',
  icon,
  busy = false,
  disabled,
  style,
  ...rest
}) => {
  const { ink, ...ground } = LOOKS[look];
  return (
    <Touchable {...rest} disabled={disabled || busy} style={[styles.button, ground, style]}>
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText variant="strong" color={ink} style={styles.label}>
        {rest.label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: '100%',
    maxWidth: metrics.formWidth,
    minHeight: metrics.controlHeight,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: metrics.padding,
    borderRadius: metrics.radius,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
