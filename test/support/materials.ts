import { createEmptyMaterialForm, parseMaterialForm } from '@/core/materials/materialForm';
import type { MaterialForm } from '@/types/materials.types';

export const NOTATION = {
  metric: 'm',
  imperial: 'ft',
  leadingUnit: 'm',
  decimalMark: '.',
} as const;

export const createForm = (fields: Partial<MaterialForm> = {}) => ({
  ...createEmptyMaterialForm('m²'),
  name: 'Turf',
  ...fields,
});

/** Builds a material from typed fields. Its id is its name in lower case. */
export function createMaterial(fields: Partial<MaterialForm> = {}) {
  const material = parseMaterialForm(createForm(fields), NOTATION).material!;
  return { id: material.name.toLowerCase(), ...material };
}
