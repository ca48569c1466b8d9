import { useMemo, useState } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { formatTypedLength } from '@/core/materials/describeMaterial';
import { getDefaultLayerIds, hasBasis, type Basis } from '@/core/materials/materialBasis';
import { parseOmittedLength } from '@/core/materials/materialForm';
import { getOmission } from '@/core/materials/omissions';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';

export interface LayerChoice {
  /** The ticked layers that have the form's basis. */
  layers: Layer[];
  layerIds: ReadonlySet<string>;
  /** In metres by layer id, for each "Leave out" field that was edited. Null if one is invalid. */
  omittedLengths: ReadonlyMap<string, number> | null;
  isDirty: boolean;
  getOmittedText: (layer: Layer) => string;
  handleLayersChange: (layerIds: ReadonlySet<string>) => void;
  handleOmittedTextChange: (layerId: string, text: string) => void;
}

/** Holds the layer list of the material dialog. `materialId` is null for a new material. */
export function useLayerChoice(
  materialId: string | null,
  basis: Basis,
  initialLayerIds?: ReadonlySet<string>,
): LayerChoice {
  const project = useOpenProject();
  const notation = useNotation();
  const [tickedIds, setTickedIds] = useState(initialLayerIds ?? null);
  const [omittedTexts, setOmittedTexts] = useState<ReadonlyMap<string, string>>(new Map());

  const layers = useMemo(() => {
    const ids = tickedIds ?? (materialId === null ? getDefaultLayerIds(project, basis) : null);
    const isTicked = (layer: Layer): boolean =>
      ids ? ids.has(layer.id) : layer.materialIds.some((id) => id === materialId);
    return project.sheets.flatMap((sheet) =>
      sheet.layers.filter((layer) => isTicked(layer) && hasBasis(layer, basis)),
    );
  }, [project, materialId, basis, tickedIds]);
  const layerIds = useMemo(() => new Set(layers.map(({ id }) => id)), [layers]);

  function parseOmittedLengths(): Map<string, number> | null {
    const lengths = new Map<string, number>();
    for (const [layerId, text] of omittedTexts) {
      if (basis !== 'length' || !layerIds.has(layerId)) continue;
      const parsed = parseOmittedLength(text, notation);
      if (!parsed.ok) return null;
      lengths.set(layerId, parsed.value);
    }
    return lengths;
  }

  return {
    layers,
    layerIds,
    omittedLengths: parseOmittedLengths(),
    isDirty: tickedIds !== null || omittedTexts.size > 0,
    getOmittedText(layer) {
      const length = materialId === null ? 0 : getOmission(layer, materialId).length;
      const storedText = length > 0 ? formatTypedLength(length, notation.decimalMark) : '';
      return omittedTexts.get(layer.id) ?? storedText;
    },
    handleLayersChange: setTickedIds,
    handleOmittedTextChange: (layerId, text) =>
      setOmittedTexts((texts) => new Map(texts).set(layerId, text)),
  };
}
