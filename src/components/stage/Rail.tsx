import React from 'react';
import { StyleSheet, View } from 'react-native';

interface RailProps extends React.PropsWithChildren {
  /** Tools hang from the top left. Actions stack up from the bottom right, under the thumb. */
  side: 'left' | 'right';
}

export const Rail: React.FC<RailProps> = ({ side, children }) => (
  <View style={[styles.rail, styles[side]]}>{children}</View>
);

const styles = StyleSheet.create({
  // The top clears the hint, and the bottom clears a map's credits.
  rail: {
    position: 'absolute',
    top: 40,
    bottom: 36,
    left: 6,
    right: 6,
    gap: 6,
    pointerEvents: 'box-none',
  },
  left: { flexWrap: 'wrap', alignContent: 'flex-start', alignItems: 'flex-start' },
  right: {
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
  },
});
