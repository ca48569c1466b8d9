import { mapProjectLayers } from '@/core/drawing/sheets';
import type { Project } from '@/types/drawing.types';
import type { ProjectEdit } from '@/types/editing.types';
import type { Material } from '@/types/materials.types';

/** Assigns `materialId` to the layers in `layerIds` and removes it from all other layers. */
const assignMaterial = (
  project: Project,
  materialId: string,
  layerIds: ReadonlySet<string>,
): Project =>
  mapProjectLayers(project, (layer) => {
    const isSelected = layerIds.has(layer.id);
    if (isSelected === layer.materialIds.includes(materialId)) return layer;
    return { ...layer, materialIds: isSelected ? [materialId] : [] };
  });

/** Inserts or replaces `material`, and assigns it to exactly the layers in `layerIds`. */
export const saveMaterial =
  (material: Material, layerIds: ReadonlySet<string>): ProjectEdit =>
  (project) => ({
    ...assignMaterial(project, material.id, layerIds),
    materials: project.materials.some(({ id }) => id === material.id)
      ? project.materials.map((existing) => (existing.id === material.id ? material : existing))
      : [...project.materials, material],
  });

export const deleteMaterial =
  (materialId: string): ProjectEdit =>
  (project) => ({
    ...assignMaterial(project, materialId, new Set()),
    materials: project.materials.filter(({ id }) => id !== materialId),
  });
