import React from 'react';
import { StyleSheet, View } from 'react-native';

import { BAR_CONTENT_HEIGHT } from '@/components/canvas/LayerList/LayerBar';
import {
  CONTROLS_WIDTH,
  LayerControls,
  type LayerControlsProps,
} from '@/components/canvas/LayerList/LayerControls';
import { metrics, palette } from '@/theme';

const GAP = 4;
const BORDER_WIDTH = 2;
/** What a chip adds to the width of its text, with the gap after it. */
export const CHIP_FRAME_WIDTH = CONTROLS_WIDTH + 2 * (GAP + BORDER_WIDTH);

export const LayerChip = React.memo<LayerControlsProps & { width: number }>(function LayerChip({
  width,
  ...controls
}) {
  return (
    <View
      testID="layer-chip"
      style={[styles.chip, { width: width - GAP }, controls.isFocused && styles.focused]}
    >
      <LayerControls {...controls} nameLineCount={1} />
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    height: BAR_CONTENT_HEIGHT,
    flexDirection: 'row',
    marginRight: GAP,
    paddingLeft: GAP,
    borderRadius: metrics.radius,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.hairline,
    backgroundColor: palette.white,
  },
  focused: { borderColor: palette.selection },
});
