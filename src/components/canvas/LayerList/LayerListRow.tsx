import React from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, palette, typeScale } from '@/theme';
import type { Layer } from '@/types/drawing.types';

import { Checkbox } from './Checkbox';
import { CONTROLS_WIDTH, LayerControls, type LayerControlsProps } from './LayerControls';
import { FIGURE_WIDTH, getNameWidth } from './layerMetrics';

/** The share of a line that wrapped text can be expected to fill. */
const WRAPPED_LINE_FILL = 0.75;

interface RowLayout {
  height: number;
  nameLineCount: number;
  /** True if the figure is beside the name, and false if it is under it. */
  isInline: boolean;
}

export function getRowLayout(layer: Layer, listWidth: number, fontScale: number): RowLayout {
  const textWidth = (listWidth - metrics.target - CONTROLS_WIDTH) / fontScale;
  const nameWidth = getNameWidth(layer);
  const nameLineCount =
    nameWidth <= textWidth ? 1 : Math.ceil(nameWidth / (textWidth * WRAPPED_LINE_FILL));
  const isInline = nameWidth + 1.5 * FIGURE_WIDTH <= textWidth;
  const textHeight =
    nameLineCount * typeScale.secondary.lineHeight + (isInline ? 0 : typeScale.caption.lineHeight);
  return {
    height: Math.max(metrics.target, Math.ceil(textHeight * fontScale) + 6),
    nameLineCount,
    isInline,
  };
}

interface LayerListRowProps extends LayerControlsProps, RowLayout {
  isChecked: boolean;
  onCheck: (layers: Layer[], isChecked: boolean) => void;
}

export const LayerListRow = React.memo<LayerListRowProps>(function LayerListRow({
  height,
  isInline,
  isChecked,
  onCheck,
  ...controls
}) {
  const { layer, isFocused } = controls;
  return (
    <View testID="layer-chip" style={[styles.row, { height }, isFocused && styles.focused]}>
      <Checkbox
        label={layer.name}
        checked={isChecked}
        onChange={(value) => onCheck([layer], value)}
      />
      <LayerControls {...controls} textStyle={isInline && styles.inline} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  focused: { backgroundColor: palette.selectionOnPaper },
  inline: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 6 },
});
