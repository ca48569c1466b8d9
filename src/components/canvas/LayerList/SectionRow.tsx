import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useEditState } from '@/contexts/EditorContext';
import type { LayerSection } from '@/core/drawing/listLayerItems';
import { isCounted, measureSheet } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import { formatArea } from '@/core/units/format';
import { useNotation } from '@/hooks/useNotation';
import { fonts, metrics, palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';

import { Checkbox } from './Checkbox';

export const SECTION_HEIGHT = metrics.target;

interface SectionRowProps {
  section: LayerSection;
  checkedIds: ReadonlySet<string>;
  onCheck: (layers: Layer[], isChecked: boolean) => void;
}

export const SectionRow = React.memo<SectionRowProps>(function SectionRow({
  section: { name, layers },
  checkedIds,
  onCheck,
}) {
  const { sheet } = useEditState();
  const { leadingUnit, decimalMark } = useNotation();
  const figures = measureSheet(sheet).layers;
  const subtotal = layers.reduce(
    (sum, layer) => sum + (isCounted(layer) ? (figures.get(layer.id)?.net ?? 0) : 0),
    0,
  );
  const isChecked = ({ id }: Layer): boolean => checkedIds.has(id);
  const checked =
    checkedIds.size > 0 && layers.some(isChecked) && (layers.every(isChecked) || 'mixed');

  return (
    <View testID="layer-section" style={styles.row}>
      <Checkbox label={name} checked={checked} onChange={(value) => onCheck(layers, value)} />
      <AppText
        variant="caption"
        color={palette.navy}
        numberOfLines={2}
        style={styles.name}
      >{`${name} (${layers.length})`}</AppText>
      {getSurface(sheet).hasScale && (
        <AppText variant="caption" color={palette.navy}>
          {formatArea(subtotal, leadingUnit, decimalMark)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: SECTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: metrics.target,
    backgroundColor: palette.hairline,
  },
  name: { flex: 1, marginRight: 6, fontFamily: fonts.bold },
});
