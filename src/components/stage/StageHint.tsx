import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { palette } from '@/theme';

/** One line over the top of a stage. Touches pass through it. */
export const StageHint: React.FC<{ text: string }> = ({ text }) => (
  <View style={styles.strip}>
    <AppText testID="hint" variant="caption" color={palette.white} style={styles.hint}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    zIndex: 1,
    top: 6,
    left: 6,
    right: 6,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 13,
    backgroundColor: palette.overStage,
    textAlign: 'center',
  },
});
