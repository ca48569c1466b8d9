import React, { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { isPath } from '@/core/drawing/layerKinds';
import { joinDetails } from '@/core/materials/describeMaterial';
import { getGrossLength } from '@/core/materials/measureLength';
import { formatArea, formatMeasuredLength } from '@/core/units/format';
import { useResults } from '@/hooks/figures/useResults';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';
import type { LayerResult } from '@/types/figures.types';

const LAYERS_PER_PAGE = 50;

interface LayerPickerProps {
  /** Must keep its identity between renders. */
  isListed: (layer: Layer) => boolean;
  /** What is shown under each name. A ruler always shows its length. */
  figure: 'area' | 'length';
  /** Returns the text after the figure, such as the layer's other group. It may be empty. */
  getNote: (row: LayerResult) => string;
  /** Renders under each selected layer. */
  renderSelected?: (layer: Layer) => React.ReactNode;
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export const LayerPicker: React.FC<LayerPickerProps> = ({
  isListed,
  figure,
  getNote,
  renderSelected,
  selectedIds,
  onChange,
}) => {
  const { sheets } = useResults();
  const notation = useNotation();
  const [visibleCount, setVisibleCount] = useState(LAYERS_PER_PAGE);
  const entries = useMemo(
    () =>
      sheets.flatMap(({ sheet, rows, hasScale }) =>
        rows
          .filter(({ layer }) => isListed(layer))
          .map((row, index) => ({
            row,
            hasScale,
            heading: index === 0 && sheets.length > 1 ? sheet.name : null,
          })),
      ),
    [sheets, isListed],
  );

  const formatFigure = (row: LayerResult): string =>
    figure === 'area' && (row.layer.closed || isPath(row.layer))
      ? formatArea(row.surface, notation.leadingUnit, notation.decimalMark)
      : formatMeasuredLength(getGrossLength(row), notation);

  function handleToggle(layerId: string): void {
    const ids = new Set(selectedIds);
    if (!ids.delete(layerId)) ids.add(layerId);
    onChange(ids);
  }

  return (
    <View style={styles.list}>
      <AppText variant="secondary">
        {entries.length > 0 ? 'Layers' : 'No layer can be measured this way.'}
      </AppText>
      {entries.length > 2 && (
        <ToggleRow
          label="All layers"
          value={entries.every(({ row }) => selectedIds.has(row.layer.id))}
          onChange={(isChecked) =>
            onChange(new Set(isChecked ? entries.map(({ row }) => row.layer.id) : []))
          }
        />
      )}
      {entries.slice(0, visibleCount).map(({ row, hasScale, heading }) => {
        const { layer } = row;
        const isSelected = selectedIds.has(layer.id);
        return (
          <React.Fragment key={layer.id}>
            {heading !== null && <AppText variant="caption">{heading}</AppText>}
            <ToggleRow
              label={layer.name}
              color={layer.color}
              detail={joinDetails(
                hasScale ? formatFigure(row) : 'No scale',
                !layer.visible && 'Hidden',
                getNote(row),
              )}
              value={isSelected}
              onChange={() => handleToggle(layer.id)}
            />
            {isSelected && renderSelected && (
              <View style={styles.indented}>{renderSelected(layer)}</View>
            )}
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
};

const styles = StyleSheet.create({
  list: { gap: 6 },
  indented: { paddingLeft: 36, paddingBottom: 6 },
});
