import React, { useCallback } from 'react';
import { FlatList } from 'react-native';

import { FIGURE_WIDTH, getNameWidth } from '@/components/canvas/LayerList/layerMetrics';
import { useEditState } from '@/contexts/EditorContext';
import { estimateTextWidth } from '@/core/stage/estimateTextWidth';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';
import { useLayerScroll } from '@/hooks/canvas/useLayerScroll';
import { useLayerFigureFormat } from '@/hooks/figures/useLayerFigureFormat';
import { useFontScale } from '@/hooks/useFontScale';
import { typeScale } from '@/theme';
import type { Layer } from '@/types/drawing.types';

import { CHIP_FRAME_WIDTH, LayerChip } from './LayerChip';

/** Only the list shows a longer name in full. */
const MAX_NAME_WIDTH = 200;
/** The widest figure of this many layers sets the minimum width of every chip. */
const FIGURE_SAMPLE_SIZE = 20;

interface LayerChipsProps {
  actions: LayerActions;
  onEdit: () => void;
}

/** Only the chips in view are rendered. */
export const LayerChips: React.FC<LayerChipsProps> = ({ actions, onEdit }) => {
  const { layers } = useEditState().sheet;
  const fontScale = useFontScale();
  const formatFigure = useLayerFigureFormat();
  const minTextWidth = Math.max(
    FIGURE_WIDTH,
    ...layers
      .slice(0, FIGURE_SAMPLE_SIZE)
      .map((layer) => estimateTextWidth(formatFigure(layer), typeScale.caption.fontSize)),
  );
  const getWidth = useCallback(
    (layer: Layer) => {
      const textWidth = Math.max(minTextWidth, Math.min(getNameWidth(layer), MAX_NAME_WIDTH));
      return CHIP_FRAME_WIDTH + Math.ceil(textWidth * fontScale);
    },
    [minTextWidth, fontScale],
  );
  const { focusedId, listProps, handleSelect } = useLayerScroll(
    layers,
    getWidth,
    actions.handleSelect,
    0,
  );

  return (
    <FlatList
      {...listProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      initialNumToRender={4}
      windowSize={5}
      renderItem={({ item }) => (
        <LayerChip
          layer={item}
          width={getWidth(item)}
          figure={formatFigure(item)}
          isFocused={item.id === focusedId}
          onSelect={handleSelect}
          onEdit={onEdit}
          onRestyle={actions.handleRestyle}
        />
      )}
    />
  );
};
