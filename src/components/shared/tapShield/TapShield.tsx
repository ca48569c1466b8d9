import React from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useSignal } from '@/hooks/useSignal';

import { activeShield, pauseShieldTimer, restartShieldTimer } from './shieldState';

/**
 * The last child of each window: the app's root and every `Modal`. As a view, it protects stages,
 * sliders and text fields as well as buttons.
 */
export const TapShield: React.FC = () => {
  const shield = useSignal(activeShield);
  if (!shield) return null;
  const { x, y, width, height, onPress } = shield;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="tap-shield"
      android_disableSound
      // A browser clicks whatever is under the finger when it lifts.
      onTouchStart={pauseShieldTimer}
      onTouchEnd={restartShieldTimer}
      onTouchCancel={restartShieldTimer}
      onPress={() => onPress?.()}
      style={[styles.shield, { left: x, top: y, width, height }]}
    />
  );
};

const styles = StyleSheet.create({
  // On Android the stage's gesture receives touches through a view that has no background.
  shield: { position: 'absolute', backgroundColor: '#00000001' },
});
