import type { Layer, Sheet } from '@/types/drawing.types';
import type { ProjectEdit } from '@/types/editing.types';
import type { Material } from '@/types/materials.types';

/** Assigns `materialId` to the layers in `layerIds` and removes it from all other layers. */
function assignMaterial(sheet: Sheet, materialId: string, layerIds: ReadonlySet<string>): Sheet {
  const layers = sheet.layers.map((layer): Layer => {
    const isSelected = layerIds.has(layer.id);
    if (isSelected === layer.materialIds.includes(materialId)) return layer;
    return { ...layer, materialIds: isSelected ? [materialId] : [] };
  });
  return { ...sheet, layers };
}

/** Inserts or replaces `material`, and assigns it to exactly the layers in `layerIds`. */
export const saveMaterial =
  (material: Material, layerIds: ReadonlySet<string>): ProjectEdit =>
  (project) => ({
    ...project,
    materials: project.materials.some(({ id }) => id === material.id)
      ? project.materials.map((existing) => (existing.id === material.id ? material : existing))
      : [...project.materials, material],
    sheets: project.sheets.map((sheet) => assignMaterial(sheet, material.id, layerIds)),
  });

export const deleteMaterial =
  (materialId: string): ProjectEdit =>
  (project) => ({
    ...project,
    materials: project.materials.filter(({ id }) => id !== materialId),
    sheets: project.sheets.map((sheet) => assignMaterial(sheet, materialId, new Set())),
  });
