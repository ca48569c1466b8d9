import React, { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';

import { useEditState } from '@/contexts/EditorContext';
import { describeLayer } from '@/core/drawing/describeLayer';
import { focusedLayer } from '@/core/drawing/editState';
import { getLayerFigures } from '@/core/results/getLayerFigures';
import { getSurface } from '@/core/surfaces/getSurface';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';

import { CHIP_PITCH, LayerChip } from './LayerChip';

interface LayerChipsProps {
  isColumn: boolean;
  actions: LayerActions;
  onEditing: (isEditing: boolean) => void;
}

/** Only the chips in view are rendered, so any number of layers costs the same. */
export const LayerChips: React.FC<LayerChipsProps> = ({ isColumn, actions, onEditing }) => {
  const editState = useEditState();
  const notation = useNotation();
  const list = useRef<FlatList<Layer>>(null);

  const { sheet } = editState;
  const { hasScale } = getSurface(sheet);
  const unit = notation.leadingUnit;
  const focusedIndex = sheet.layers.indexOf(focusedLayer(editState));
  const pitch = isColumn ? CHIP_PITCH.down : CHIP_PITCH.across;
  const focusedExtra = isColumn ? 0 : CHIP_PITCH.focusedExtra;

  const scrollToFocusedChip = (): void =>
    list.current?.scrollToIndex({ index: focusedIndex, viewPosition: 0.5, animated: false });
  useEffect(scrollToFocusedChip, [focusedIndex]);

  return (
    <FlatList
      ref={list}
      horizontal={!isColumn}
      showsHorizontalScrollIndicator={false}
      data={sheet.layers}
      initialNumToRender={4}
      windowSize={5}
      onLayout={scrollToFocusedChip}
      onContentSizeChange={scrollToFocusedChip}
      getItemLayout={(_, index) => ({
        index,
        length: pitch + (index === focusedIndex ? focusedExtra : 0),
        offset: pitch * index + (index > focusedIndex ? focusedExtra : 0),
      })}
      renderItem={({ item, index }) => (
        <LayerChip
          layer={item}
          figure={describeLayer(
            item,
            hasScale ? getLayerFigures(sheet, item) : undefined,
            unit,
            notation.decimalMark,
          )}
          isFocused={index === focusedIndex}
          isColumn={isColumn}
          actions={actions}
          onEditing={onEditing}
        />
      )}
    />
  );
};
