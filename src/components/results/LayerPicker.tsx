import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';

const LAYERS_PER_PAGE = 50;

interface LayerPickerProps {
  /** The id of the edited material. Undefined for a new material. */
  materialId: string | undefined;
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export const LayerPicker = React.memo<LayerPickerProps>(function LayerPicker({
  materialId,
  selectedIds,
  onChange,
}) {
  const { layers } = useEditState().sheet;
  const { materials } = useOpenProject();
  const [visibleCount, setVisibleCount] = useState(LAYERS_PER_PAGE);
  const areaLayers = layers.filter(({ role, vertices }) => role === 'area' && vertices.length > 0);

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
      {areaLayers.length > 2 && (
        <ToggleRow
          label="All layers"
          value={areaLayers.every(({ id }) => selectedIds.has(id))}
          onChange={(isChecked) =>
            onChange(new Set(isChecked ? areaLayers.map(({ id }) => id) : []))
          }
        />
      )}
      {areaLayers.slice(0, visibleCount).map((layer) => {
        const otherMaterial = materials.find(
          ({ id }) => layer.materialIds.includes(id) && id !== materialId,
        );
        const isSelected = selectedIds.has(layer.id);
        return (
          <ToggleRow
            key={layer.id}
            label={layer.name}
            detail={otherMaterial && `${isSelected ? 'In place of' : 'Has'} ${otherMaterial.name}`}
            value={isSelected}
            onChange={(isChecked) => handleToggle(layer.id, isChecked)}
          />
        );
      })}
      {areaLayers.length > visibleCount && (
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
