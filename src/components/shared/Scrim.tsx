import React from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useShieldedPress } from './tapShield/useShieldedPress';

interface ScrimProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Fills the space around a menu, where a tap closes it. */
export const Scrim: React.FC<ScrimProps> = ({ onPress, style }) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={useShieldedPress(onPress)}
    style={[StyleSheet.absoluteFill, style]}
  />
);
