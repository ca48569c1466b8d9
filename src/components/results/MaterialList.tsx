import React from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import type { Material, MaterialQuantity } from '@/types/materials.types';

import { MaterialCard } from './MaterialCard';

interface MaterialListProps {
  quantities: MaterialQuantity[];
  onAdd: () => void;
  onEdit: (material: Material) => void;
}

export const MaterialList: React.FC<MaterialListProps> = ({ quantities, onAdd, onEdit }) => (
  <>
    {quantities.length === 0 && (
      <AppText variant="secondary">
        Give layers a material, such as turf or gravel, to see how much to order.
      </AppText>
    )}
    {quantities.map((quantity) => (
      <MaterialCard
        key={quantity.material.id}
        quantity={quantity}
        onEdit={() => onEdit(quantity.material)}
      />
    ))}
    <ActionButton label="Add material" icon="add" look="outlined" onPress={onAdd} />
  </>
);
