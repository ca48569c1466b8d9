import { useState } from 'react';

import { isImperial } from '@/constants/units';
import { useServices } from '@/contexts/ServicesContext';
import { useWork } from '@/contexts/WorkContext';
import { deleteMaterial, saveMaterial } from '@/core/materials/materialEdits';
import {
  createEmptyMaterialForm,
  formatMaterialForm,
  parseMaterialForm,
} from '@/core/materials/materialForm';
import { isCounted } from '@/core/measure/measureProject';
import { leadingUnit } from '@/core/units/projectUnits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editProject } from '@/store/editor/editProject';
import type { Material, MaterialForm, ParsedMaterialForm } from '@/types/materials.types';

export interface MaterialFormState {
  form: MaterialForm;
  fields: ParsedMaterialForm['fields'];
  /** True from a failed submit until every field is valid. */
  hasSubmitErrors: boolean;
  layerIds: ReadonlySet<string>;
  handleChange: (change: Partial<MaterialForm>) => void;
  handleLayersChange: (layerIds: ReadonlySet<string>) => void;
  handleSave: () => void;
  handleDelete: () => void;
}

/** If `existing` is null, creates a material and preselects the counted layers that have none. */
export function useMaterialForm(existing: Material | null, onDone: () => void): MaterialFormState {
  const dispatch = useAppDispatch();
  const { newId, decimalMark } = useServices().device;
  const { project } = useWork();
  const usesImperial = isImperial(leadingUnit(project, useNotation()));

  const [form, setForm] = useState(() =>
    existing
      ? formatMaterialForm(existing, decimalMark)
      : createEmptyMaterialForm(usesImperial ? 'ft²' : 'm²'),
  );
  const [layerIds, setLayerIds] = useState<ReadonlySet<string>>(() => {
    const initialLayers = project.layers.filter((layer) =>
      existing ? layer.materialId === existing.id : layer.materialId === null && isCounted(layer),
    );
    return new Set(initialLayers.map(({ id }) => id));
  });
  const [isSubmitted, setSubmitted] = useState(false);
  const { fields, material } = parseMaterialForm(form, decimalMark);

  return {
    form,
    fields,
    layerIds,
    hasSubmitErrors: isSubmitted && !material,
    handleChange: (change) => setForm((current) => ({ ...current, ...change })),
    handleLayersChange: setLayerIds,
    handleSave() {
      setSubmitted(true);
      if (!material) return;
      dispatch(editProject(saveMaterial({ id: existing?.id ?? newId(), ...material }, layerIds)));
      onDone();
    },
    handleDelete() {
      if (existing) dispatch(editProject(deleteMaterial(existing.id)));
      onDone();
    },
  };
}
