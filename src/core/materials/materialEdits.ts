import type { Layer } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Material } from '@/types/materials.types';

/** Sets `materialId` on the layers in `layerIds` and clears it from all other layers. */
function assignMaterial(
  layers: readonly Layer[],
  materialId: string,
  layerIds: ReadonlySet<string>,
): Layer[] {
  return layers.map((layer) => {
    const isSelected = layerIds.has(layer.id);
    const isAssigned = layer.materialId === materialId;
    if (isSelected === isAssigned) return layer;
    return { ...layer, materialId: isSelected ? materialId : null };
  });
}

/** Inserts or replaces `material`, and assigns it to exactly the layers in `layerIds`. */
export const saveMaterial =
  (material: Material, layerIds: ReadonlySet<string>): Edit =>
  ({ project, focus }) => {
    const materials = project.materials.some(({ id }) => id === material.id)
      ? project.materials.map((existing) => (existing.id === material.id ? material : existing))
      : [...project.materials, material];
    const layers = assignMaterial(project.layers, material.id, layerIds);
    return { project: { ...project, materials, layers }, focus };
  };

export const deleteMaterial =
  (materialId: string): Edit =>
  ({ project, focus }) => {
    const materials = project.materials.filter(({ id }) => id !== materialId);
    const layers = assignMaterial(project.layers, materialId, new Set());
    return { project: { ...project, materials, layers }, focus };
  };
