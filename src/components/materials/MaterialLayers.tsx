import React, { useCallback } from 'react';

import { LayerPicker } from '@/components/results/LayerPicker';
import { LengthField } from '@/components/shared/LengthField';
import { counted } from '@/core/exchange/wording';
import { hasBasis, type Basis } from '@/core/materials/materialBasis';
import { getOmittedSegments } from '@/core/materials/omissions';
import type { LayerChoice } from '@/hooks/materials/useLayerChoice';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';
import type { LayerResult } from '@/types/figures.types';

interface MaterialLayersProps {
  /** Undefined for a new material. */
  materialId: string | undefined;
  basis: Basis;
  choice: LayerChoice;
}

export const MaterialLayers: React.FC<MaterialLayersProps> = ({ materialId, basis, choice }) => {
  const { leadingUnit } = useNotation();
  const isListed = useCallback((layer: Layer) => hasBasis(layer, basis), [basis]);

  function getNote({ layer, materials }: LayerResult): string {
    const sideCount =
      materialId && basis === 'length' ? getOmittedSegments(layer, materialId).size : 0;
    if (sideCount > 0) return `${counted(sideCount, 'side')} left out`;
    const names = materials.filter(({ id }) => id !== materialId).map(({ name }) => name);
    return names.length > 0 ? `Has ${names.join(', ')}` : '';
  }

  const renderOmittedLength = (layer: Layer): React.ReactNode => (
    <LengthField
      label={`Leave out of ${layer.name}`}
      optional
      placeholder="Doors and gaps"
      unit={leadingUnit}
      value={choice.getOmittedText(layer)}
      onChangeText={(text) => choice.handleOmittedTextChange(layer.id, text)}
    />
  );

  return (
    <LayerPicker
      isListed={isListed}
      figure={basis === 'length' ? 'length' : 'area'}
      getNote={getNote}
      renderSelected={basis === 'length' ? renderOmittedLength : undefined}
      selectedIds={choice.layerIds}
      onChange={choice.handleLayersChange}
    />
  );
};
