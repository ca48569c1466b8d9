import React from 'react';
import { StyleSheet, View } from 'react-native';

import { CardHeader } from '@/components/results/CardHeader';
import { WarningText } from '@/components/results/WarningText';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Tile } from '@/components/shared/Tile';
import { ValueChip } from '@/components/shared/ValueChip';
import { describeMaterial, formatQuantityFigures } from '@/core/materials/describeMaterial';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';
import type { MaterialQuantity } from '@/types/figures.types';

interface MaterialCardProps {
  quantity: MaterialQuantity;
  currency: string | undefined;
  onEdit: () => void;
  onChooseLayers: () => void;
  onTapShapes: () => void;
}

export const MaterialCard: React.FC<MaterialCardProps> = ({
  quantity,
  currency,
  onEdit,
  onChooseLayers,
  onTapShapes,
}) => {
  const notation = useNotation();
  const { material, layerNames, layerSummary } = quantity;
  const { name } = material;
  const figures = formatQuantityFigures(quantity, notation, currency);
  return (
    <Card testID="results-material" style={styles.card}>
      <CardHeader
        title={name}
        subtitle={describeMaterial(material, { currency, decimalMark: notation.decimalMark })}
        trailing={<IconButton label={`Edit ${name}`} icon="edit" onPress={onEdit} />}
      />
      {layerNames.length === 0 ? (
        <>
          <WarningText text="No visible layer has this material." />
          <View style={styles.grid}>
            <Tile
              label="Choose layers"
              icon="checklist"
              onPress={onChooseLayers}
              style={styles.tile}
            />
            <Tile label="Tap shapes" icon="touch-app" onPress={onTapShapes} style={styles.tile} />
          </View>
        </>
      ) : (
        <>
          <View style={styles.grid}>
            {figures.map((figure) => (
              <View
                key={figure.caption}
                style={[styles.cell, figures.length === 4 && styles.halfCell]}
              >
                <ValueChip {...figure} ground="navy" />
              </View>
            ))}
          </View>
          <View style={styles.layers}>
            <AppText
              variant="secondary"
              color={palette.white}
              numberOfLines={3}
              style={styles.names}
            >
              {layerSummary}
            </AppText>
            <IconButton
              label={`Choose layers for ${name}`}
              icon="checklist"
              onPress={onChooseLayers}
            />
            <IconButton label={`Tap shapes for ${name}`} icon="touch-app" onPress={onTapShapes} />
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexDirection: 'row', flexBasis: 100, flexGrow: 1 },
  halfCell: { flexBasis: '45%' },
  tile: { flexGrow: 1 },
  layers: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
});
