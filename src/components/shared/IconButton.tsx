import React from 'react';
import { StyleSheet } from 'react-native';

import { effects, metrics, palette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: string;
  /** Makes it a toggle, teal while on. */
  active?: boolean;
}

export const IconButton: React.FC<IconButtonProps> = ({ icon, color, active, style, ...rest }) => (
  <Touchable
    repeatable
    {...rest}
    aria-pressed={active}
    accessibilityState={{ selected: active }}
    style={[styles.button, style, active && styles.active]}
  >
    <Icon name={icon} color={active ? palette.deepNavy : color} />
  </Touchable>
);

/** A white button that floats over the stage. `main` makes it the amber one. */
export const RailButton: React.FC<IconButtonProps & { main?: boolean }> = ({ main, ...rest }) => (
  <IconButton color={palette.navy} {...rest} style={[styles.floating, main && styles.main]} />
);

const styles = StyleSheet.create({
  button: {
    width: metrics.target,
    height: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
  },
  active: { backgroundColor: palette.selection },
  floating: { backgroundColor: palette.white, ...effects.floating },
  main: { backgroundColor: palette.action },
});
