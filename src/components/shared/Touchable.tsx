import React from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { effects } from '@/theme';

import { shieldNewControl } from './tapShield/shieldState';
import { useShieldedPress, type DoubleTapProps } from './tapShield/useShieldedPress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'>, DoubleTapProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it has a name, and shows when it is pressed or disabled. */
export const Touchable: React.FC<TouchableProps> = ({
  label,
  onPress,
  repeatable,
  onSecondTap,
  style,
  ...rest
}) => (
  <Pressable
    ref={shieldNewControl}
    role="button"
    aria-label={label}
    onPress={useShieldedPress(onPress, { repeatable, onSecondTap })}
    style={({ pressed }) => [style, pressed && effects.pressed, rest.disabled && effects.disabled]}
    {...rest}
  />
);
