import { mapProjectLayers } from '@/core/drawing/sheets';
import type { Layer } from '@/types/drawing.types';
import type { ProjectEdit } from '@/types/editing.types';
import type { Material } from '@/types/materials.types';

import { acceptsMaterial } from './materialBasis';
import { getOmission, setOmission } from './omissions';

/** Adds `materialId` to `layer`, or removes it with its omission. Other materials stay. */
export function setLayerMaterial(layer: Layer, materialId: string, isAssigned: boolean): Layer {
  if (isAssigned === layer.materialIds.includes(materialId)) return layer;
  if (isAssigned) return { ...layer, materialIds: [...layer.materialIds, materialId] };
  return {
    ...setOmission(layer, { materialId, sides: [], length: 0 }),
    materialIds: layer.materialIds.filter((id) => id !== materialId),
  };
}

/** Adds `material` to each of `layerIds` that accepts it, or removes it. Other layers keep it. */
export const assignMaterial =
  (material: Material, layerIds: ReadonlySet<string>, isAssigned: boolean): ProjectEdit =>
  (project) =>
    mapProjectLayers(project, (layer) =>
      layerIds.has(layer.id) && acceptsMaterial(layer, material)
        ? setLayerMaterial(layer, material.id, isAssigned)
        : layer,
    );

/**
 * Inserts or replaces `material`, and assigns it to exactly the layers in `layerIds`.
 * `omittedLengths` holds, by layer id, the typed lengths in metres that replace the stored ones.
 */
export const saveMaterial =
  (
    material: Material,
    layerIds: ReadonlySet<string>,
    omittedLengths: ReadonlyMap<string, number> = new Map(),
  ): ProjectEdit =>
  (project) => ({
    ...mapProjectLayers(project, (layer) => {
      const assigned = setLayerMaterial(layer, material.id, layerIds.has(layer.id));
      const length = omittedLengths.get(layer.id);
      return length === undefined || !layerIds.has(layer.id)
        ? assigned
        : setOmission(assigned, { ...getOmission(assigned, material.id), length });
    }),
    materials: project.materials.some(({ id }) => id === material.id)
      ? project.materials.map((existing) => (existing.id === material.id ? material : existing))
      : [...project.materials, material],
  });

export const deleteMaterial =
  (materialId: string): ProjectEdit =>
  (project) => ({
    ...mapProjectLayers(project, (layer) => setLayerMaterial(layer, materialId, false)),
    materials: project.materials.filter(({ id }) => id !== materialId),
  });
