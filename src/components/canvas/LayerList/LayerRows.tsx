import React, { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { isSection, type LayerItem } from '@/core/drawing/listLayerItems';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';
import { useLayerScroll } from '@/hooks/canvas/useLayerScroll';
import { useLayerFigureFormat } from '@/hooks/figures/useLayerFigureFormat';
import { useFontScale } from '@/hooks/useFontScale';
import { metrics, palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';

import { getRowLayout, LayerListRow } from './LayerListRow';
import { SECTION_HEIGHT, SectionRow } from './SectionRow';

interface LayerRowsProps {
  items: LayerItem[];
  width: number;
  checkedIds: ReadonlySet<string>;
  actions: LayerActions;
  onCheck: (layers: Layer[], isChecked: boolean) => void;
  onEdit: () => void;
}

export const LayerRows: React.FC<LayerRowsProps> = ({
  items,
  width,
  checkedIds,
  actions,
  onCheck,
  onEdit,
}) => {
  const fontScale = useFontScale();
  const formatFigure = useLayerFigureFormat();
  const getHeight = useCallback(
    (item: LayerItem) =>
      isSection(item) ? SECTION_HEIGHT : getRowLayout(item, width, fontScale).height,
    [width, fontScale],
  );
  const { focusedId, listProps, handleSelect } = useLayerScroll(
    items,
    getHeight,
    actions.handleSelect,
    0.5,
  );

  return (
    <FlatList
      {...listProps}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <AppText variant="secondary" color={palette.grey} style={styles.empty}>
          No layer or group has that name
        </AppText>
      }
      renderItem={({ item }) =>
        isSection(item) ? (
          <SectionRow section={item} checkedIds={checkedIds} onCheck={onCheck} />
        ) : (
          <LayerListRow
            {...getRowLayout(item, width, fontScale)}
            layer={item}
            figure={formatFigure(item)}
            isFocused={item.id === focusedId}
            isChecked={checkedIds.has(item.id)}
            onCheck={onCheck}
            onSelect={handleSelect}
            onEdit={onEdit}
            onRestyle={actions.handleRestyle}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  empty: { padding: metrics.padding, textAlign: 'center' },
});
