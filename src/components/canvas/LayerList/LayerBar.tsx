import React from 'react';
import { StyleSheet, View, type GestureResponderHandlers } from 'react-native';

export const BAR_CONTENT_HEIGHT = 48;

/** The row of the strip, which is also the header of the list. */
export const LayerBar: React.FC<React.PropsWithChildren<GestureResponderHandlers>> = (props) => (
  <View {...props} style={styles.bar} />
);

const styles = StyleSheet.create({
  bar: { height: BAR_CONTENT_HEIGHT + 8, flexDirection: 'row', alignItems: 'center', padding: 4 },
});
