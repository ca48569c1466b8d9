import React, { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LayerBar } from '@/components/canvas/LayerList/LayerBar';
import { LayerList } from '@/components/canvas/LayerList/LayerList';
import { IconButton } from '@/components/shared/IconButton';
import { useLayerActions } from '@/hooks/canvas/useLayerActions';
import { useVerticalSwipe } from '@/hooks/canvas/useVerticalSwipe';
import { useHasSidePanel } from '@/hooks/useHasSidePanel';
import { metrics, palette } from '@/theme';

import { LayerButtons } from './LayerButtons';
import { LayerChips } from './LayerChips';
import { LayerDialog } from './LayerDialog';

/** The share of the window's height that the list takes under the stage. */
const LIST_HEIGHT_RATIO = 0.42;

interface LayerStripProps {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onSearchFocusChange: (isFocused: boolean) => void;
}

/** One row of layers that pulls up into a list. Beside the stage it is always the list. */
export const LayerStrip = React.memo<LayerStripProps>(function LayerStrip({
  isExpanded,
  onExpandedChange,
  onSearchFocusChange,
}) {
  const actions = useLayerActions();
  const hasSidePanel = useHasSidePanel();
  const { width, height } = useWindowDimensions();
  const [isEditing, setEditing] = useState(false);
  const swipeHandlers = useVerticalSwipe(onExpandedChange);
  const handleEdit = useCallback(() => setEditing(true), []);

  const expandButton = !hasSidePanel && (
    <IconButton
      label="Layer list"
      caption="List"
      icon={isExpanded ? 'expand-more' : 'expand-less'}
      color={palette.navy}
      repeatable={false}
      aria-expanded={isExpanded}
      onPress={() => onExpandedChange(!isExpanded)}
    />
  );
  const layerButtons = <LayerButtons actions={actions} />;
  const expandedStyle = isExpanded && { height: height * LIST_HEIGHT_RATIO, flexShrink: 1 };

  return (
    <View style={[styles.strip, hasSidePanel ? styles.beside : expandedStyle]}>
      {hasSidePanel || isExpanded ? (
        <LayerList
          width={hasSidePanel ? metrics.sidePanelWidth : width}
          actions={actions}
          leading={expandButton}
          trailing={layerButtons}
          barHandlers={hasSidePanel ? undefined : swipeHandlers}
          onEdit={handleEdit}
          onSearchFocusChange={onSearchFocusChange}
        />
      ) : (
        <LayerBar {...swipeHandlers}>
          {expandButton}
          <LayerChips actions={actions} onEdit={handleEdit} />
          {layerButtons}
        </LayerBar>
      )}
      {isEditing && <LayerDialog actions={actions} onClose={() => setEditing(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.paper },
  beside: { flex: 1 },
});
