import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { describeMaterial, quantityFigures } from '@/core/materials/describeMaterial';
import { useNotation } from '@/hooks/useNotation';
import type { MaterialQuantity } from '@/types/materials.types';

import { CardHeader } from './CardHeader';
import { FigureGrid } from './FigureGrid';

interface MaterialCardProps {
  quantity: MaterialQuantity;
  onEdit: () => void;
}

export const MaterialCard: React.FC<MaterialCardProps> = ({ quantity, onEdit }) => {
  const notation = useNotation();
  const { material, layerCount } = quantity;
  return (
    <Card testID="results-material">
      <CardHeader
        title={material.name}
        subtitle={describeMaterial(material, notation.decimalMark)}
        trailing={<IconButton label={`Edit ${material.name}`} icon="edit" onPress={onEdit} />}
      />
      {layerCount === 0 ? (
        <AppText>No visible layer has this material. Edit it to choose layers.</AppText>
      ) : (
        <FigureGrid figures={quantityFigures(quantity, notation)} />
      )}
    </Card>
  );
};
