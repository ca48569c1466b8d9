import { useRef, useState, type RefCallback } from 'react';
import type { TextInput } from 'react-native';

import { isImperial } from '@/constants/units';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenProject } from '@/contexts/EditorContext';
import { deleteMaterial, saveMaterial } from '@/core/materials/materialEdits';
import {
  createEmptyMaterialForm,
  formatMaterialForm,
  parseMaterialForm,
} from '@/core/materials/materialForm';
import { isCounted } from '@/core/measure/measureSheet';
import { notifyDeletion } from '@/hooks/notifyDeletion';
import { useAppStore } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editProject } from '@/store/editor/editProject';
import type {
  Material,
  MaterialForm,
  ParsedMaterialForm,
  QuantityUnit,
} from '@/types/materials.types';

type FieldName = keyof ParsedMaterialForm['fields'];

interface InputProps {
  ref: RefCallback<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
}

export interface MaterialFormState {
  form: MaterialForm;
  fields: ParsedMaterialForm['fields'];
  layerIds: ReadonlySet<string>;
  isSubmitted: boolean;
  getInputProps: (name: FieldName) => InputProps;
  handleUnitChange: (unit: QuantityUnit) => void;
  handleLayersChange: (layerIds: ReadonlySet<string>) => void;
  handleSave: () => void;
  handleDelete: () => void;
}

/** If `existing` is null, creates a material and preselects the counted layers that have none. */
export function useMaterialForm(existing: Material | null, onDone: () => void): MaterialFormState {
  const store = useAppStore();
  const { dispatch } = store;
  const { newId, decimalMark } = useServices().device;
  const { sheets } = useOpenProject();
  const defaultUnit = isImperial(useNotation().leadingUnit) ? 'ft²' : 'm²';

  const [initial] = useState(() => {
    const layers = sheets
      .flatMap((sheet) => sheet.layers)
      .filter((layer) =>
        existing
          ? layer.materialIds.includes(existing.id)
          : layer.materialIds.length === 0 && isCounted(layer),
      );
    return {
      form: existing
        ? formatMaterialForm(existing, decimalMark)
        : createEmptyMaterialForm(defaultUnit),
      layerIds: new Set(layers.map(({ id }) => id)),
    };
  });
  const [form, setForm] = useState(initial.form);
  const [layerIds, setLayerIds] = useState<ReadonlySet<string>>(initial.layerIds);
  const [isSubmitted, setSubmitted] = useState(false);
  const inputs = useRef<Partial<Record<FieldName, TextInput | null>>>({});
  const { fields, material } = parseMaterialForm(form, decimalMark);

  function handleSave(): void {
    if (!material) {
      setSubmitted(true);
      // Focusing scrolls the field and its error into view.
      const invalidName = (Object.keys(fields) as FieldName[]).find((name) => !fields[name].ok);
      if (invalidName) inputs.current[invalidName]?.focus();
      return;
    }
    const isDirty = form !== initial.form || layerIds !== initial.layerIds;
    if (isDirty) {
      dispatch(editProject(saveMaterial({ id: existing?.id ?? newId(), ...material }, layerIds)));
    }
    onDone();
  }

  function handleDelete(): void {
    if (existing) {
      dispatch(editProject(deleteMaterial(existing.id)));
      notifyDeletion(store, existing.name);
    }
    onDone();
  }

  return {
    form,
    fields,
    layerIds,
    isSubmitted,
    getInputProps: (name) => ({
      ref(input) {
        inputs.current[name] = input;
      },
      value: form[name],
      onChangeText: (text) => setForm((current) => ({ ...current, [name]: text })),
    }),
    handleUnitChange: (unit) => setForm((current) => ({ ...current, unit })),
    handleLayersChange: setLayerIds,
    handleSave,
    handleDelete,
  };
}
