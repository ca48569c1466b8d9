import React from 'react';
import { StyleSheet, View } from 'react-native';

/** The top clears the hint, and the bottom clears a map's credits. */
export const RAIL = { top: 40, bottom: 36, gap: 6 } as const;

interface RailProps extends React.PropsWithChildren {
  /** Tools hang from the top left. Actions stack up from the bottom right, under the thumb. */
  side: 'left' | 'right';
}

export const Rail: React.FC<RailProps> = ({ side, children }) => (
  <View style={[styles.rail, styles[side]]}>{children}</View>
);

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    ...RAIL,
    left: RAIL.gap,
    right: RAIL.gap,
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
