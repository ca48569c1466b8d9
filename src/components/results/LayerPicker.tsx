import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { useOpenProject } from '@/contexts/EditorContext';
import type { Layer } from '@/types/drawing.types';

const LAYERS_PER_PAGE = 50;

interface LayerPickerProps {
  /** Returns the name of what `layer` loses if it is selected, such as its other group. */
  getReplacedName: (layer: Layer) => string | undefined;
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export const LayerPicker = React.memo<LayerPickerProps>(function LayerPicker({
  getReplacedName,
  selectedIds,
  onChange,
}) {
  const { sheets } = useOpenProject();
  const [visibleCount, setVisibleCount] = useState(LAYERS_PER_PAGE);
  const entries = sheets.flatMap((sheet) =>
    sheet.layers
      .filter(({ role, vertices }) => role === 'area' && vertices.length > 0)
      .map((layer, index) => ({
        layer,
        heading: index === 0 && sheets.length > 1 ? sheet.name : null,
      })),
  );

  const handleToggle = (id: string, isChecked: boolean): void =>
    onChange(
      new Set(
        isChecked
          ? [...selectedIds, id]
          : [...selectedIds].filter((selectedId) => selectedId !== id),
      ),
    );

  return (
    <View style={styles.list}>
      <AppText variant="secondary">Layers</AppText>
      {entries.length > 2 && (
        <ToggleRow
          label="All layers"
          value={entries.every(({ layer }) => selectedIds.has(layer.id))}
          onChange={(isChecked) =>
            onChange(new Set(isChecked ? entries.map(({ layer }) => layer.id) : []))
          }
        />
      )}
      {entries.slice(0, visibleCount).map(({ layer, heading }) => {
        const replacedName = getReplacedName(layer);
        const isSelected = selectedIds.has(layer.id);
        return (
          <React.Fragment key={layer.id}>
            {heading !== null && <AppText variant="caption">{heading}</AppText>}
            <ToggleRow
              label={layer.name}
              detail={replacedName && `${isSelected ? 'In place of' : 'Has'} ${replacedName}`}
              value={isSelected}
              onChange={(isChecked) => handleToggle(layer.id, isChecked)}
            />
          </React.Fragment>
        );
      })}
      {entries.length > visibleCount && (
        <ActionButton
          label="Show more layers"
          look="plain"
          onPress={() => setVisibleCount(visibleCount + LAYERS_PER_PAGE)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: 6 },
});
