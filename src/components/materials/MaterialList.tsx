import React from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { useOpenProject } from '@/contexts/EditorContext';
import { getUnpricedWarning } from '@/core/materials/describeMaterial';
import { getTotalCost } from '@/core/materials/getQuantities';
import { getBasis, getDefaultLayerIds } from '@/core/materials/materialBasis';
import { useSavedMaterials } from '@/hooks/materials/useSavedMaterials';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { materialChosen } from '@/store/editor/editorSlice';
import type { MaterialQuantity } from '@/types/figures.types';
import type { SavedMaterial } from '@/types/quote.types';

import { CostCard } from './CostCard';
import { MaterialCard } from './MaterialCard';
import type { MaterialRequest } from './MaterialDialog';
import { SavedMaterialTiles } from './SavedMaterialTiles';

interface MaterialListProps {
  quantities: MaterialQuantity[];
  onOpen: (request: MaterialRequest) => void;
}

export const MaterialList: React.FC<MaterialListProps> = ({ quantities, onOpen }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const { offers, handleAdd } = useSavedMaterials();
  const { currency } = project;
  const totalCost = getTotalCost(quantities, currency);

  function handleAddSaved(saved: SavedMaterial): void {
    const layerIds = getDefaultLayerIds(project, getBasis(saved.material));
    const materialId = handleAdd(saved, layerIds);
    if (layerIds.size === 0) onOpen({ materialId, isLayersOnly: true });
  }

  function handleTapShapes(materialId: string): void {
    dispatch(materialChosen(materialId));
    navigation.popTo('Canvas');
  }

  return (
    <>
      {quantities.length === 0 && (
        <AppText variant="secondary">
          Give layers materials, such as turf, skirting or paint, to see how much to order and to
          make a quote.
        </AppText>
      )}
      {totalCost !== null && (
        <CostCard
          caption="Total cost"
          cost={totalCost}
          currency={currency}
          warnings={[getUnpricedWarning(quantities)]}
          testID="total-cost"
        >
          <ActionButton
            label="Quote"
            icon="request-quote"
            onPress={() => navigation.navigate('Quote')}
          />
        </CostCard>
      )}
      {quantities.map((quantity) => (
        <MaterialCard
          key={quantity.material.id}
          quantity={quantity}
          currency={currency}
          onEdit={() => onOpen({ materialId: quantity.material.id })}
          onChooseLayers={() => onOpen({ materialId: quantity.material.id, isLayersOnly: true })}
          onTapShapes={() => handleTapShapes(quantity.material.id)}
        />
      ))}
      {offers.length > 0 && <SavedMaterialTiles offers={offers} onAdd={handleAddSaved} />}
      <ActionButton
        label="Add material"
        icon="add"
        look="outlined"
        onPress={() => onOpen({ materialId: null })}
      />
    </>
  );
};
