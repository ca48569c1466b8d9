import React from 'react';
import { StyleSheet, View } from 'react-native';

/** The top clears the hint, and the bottom clears a map's credits. */
export const RAIL = { top: 40, bottom: 36, gap: 6 } as const;
/** The widest button of the right rail, with a gap on each side. */
export const RIGHT_RAIL_WIDTH = 64;
/** Six tools in a column fit the 320 pt stage of the smallest phone in landscape. */
export const TOOL_GAP = 2;
/** Five buttons in a row fit the 248 pt stage of the smallest phone in landscape. */
export const RAIL_ROW_GAP = 4;

interface RailProps extends React.PropsWithChildren {
  /** Tools run down or across from the top left. Actions stack up from the bottom right. */
  side: 'left' | 'right' | 'top';
  /** Keeps the left rail above a map's credits. */
  clearsCredits?: boolean;
}

export const Rail: React.FC<RailProps> = ({ side, clearsCredits, children }) => (
  <View style={[styles.rail, styles[side], clearsCredits && styles.aboveCredits]}>{children}</View>
);

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    ...RAIL,
    left: RAIL.gap,
    right: RAIL.gap,
    pointerEvents: 'box-none',
  },
  left: {
    bottom: RAIL.gap,
    rowGap: TOOL_GAP,
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
  },
  aboveCredits: { bottom: RAIL.bottom },
  top: { top: RAIL.gap, flexDirection: 'row', alignItems: 'flex-start', gap: RAIL_ROW_GAP },
  right: {
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
  },
});
