import { useRef, useState, type RefCallback } from 'react';
import type { TextInput } from 'react-native';

import { isImperial } from '@/constants/units';
import { useServices } from '@/contexts/ServicesContext';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { getFormBasis } from '@/core/materials/formChoices';
import { deleteMaterial, saveMaterial } from '@/core/materials/materialEdits';
import {
  createEmptyMaterialForm,
  formatMaterialForm,
  parseMaterialForm,
} from '@/core/materials/materialForm';
import { upsertSavedMaterial } from '@/core/profile/profileEdits';
import { useAppStore } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editProject } from '@/store/editor/editProject';
import { editPrices } from '@/store/profile/pricingActions';
import { editProfile } from '@/store/profile/profileActions';
import type {
  Material,
  MaterialFieldName,
  MaterialForm,
  ParsedMaterialForm,
} from '@/types/materials.types';

import { useLayerChoice, type LayerChoice } from './useLayerChoice';
import { useMoneyFormat } from './useMoneyFormat';

type InputName = MaterialFieldName | 'name';

interface InputProps {
  ref: RefCallback<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
}

export interface MaterialFormState {
  form: MaterialForm;
  parsed: ParsedMaterialForm;
  layerChoice: LayerChoice;
  isSubmitted: boolean;
  getInputProps: (name: InputName) => InputProps;
  handleChange: (form: MaterialForm) => void;
  handleSave: () => void;
  handleDelete: () => void;
}

/** If `existing` is null, creates a material. `onDone` gets its id, or null once it is deleted. */
export function useMaterialForm(
  existing: Material | null,
  onDone: (materialId: string | null) => void,
  initialLayerIds?: ReadonlySet<string>,
): MaterialFormState {
  const store = useAppStore();
  const { dispatch } = store;
  const { newId } = useServices().device;
  const notation = useNotation();
  const { currency } = useMoneyFormat();

  const [initialForm] = useState(() =>
    existing
      ? formatMaterialForm(existing, notation.decimalMark)
      : createEmptyMaterialForm(isImperial(notation.leadingUnit) ? 'ft²' : 'm²'),
  );
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setSubmitted] = useState(false);
  const layerChoice = useLayerChoice(existing?.id ?? null, getFormBasis(form), initialLayerIds);
  const inputs = useRef<Partial<Record<InputName, TextInput | null>>>({});
  const parsed = parseMaterialForm(form, notation);

  function showErrors(): void {
    setSubmitted(true);
    // Focusing scrolls the field and its error into view.
    const fields = { name: parsed.name, ...parsed.fields };
    const invalidName = (Object.keys(fields) as InputName[]).find((name) => !fields[name]?.ok);
    if (invalidName) inputs.current[invalidName]?.focus();
  }

  function handleSave(): void {
    const { layerIds, omittedLengths } = layerChoice;
    if (!parsed.material || !omittedLengths) return showErrors();
    const isUnchanged = existing !== null && form === initialForm;
    const material = isUnchanged ? existing : { id: existing?.id ?? newId(), ...parsed.material };
    if (!isUnchanged || layerChoice.isDirty) {
      dispatch(editPrices(saveMaterial(material, layerIds, omittedLengths)));
    }
    // Ticking a layer in an old project must not bring its old price back into the saved list.
    if (!isUnchanged) {
      void dispatch(editProfile(upsertSavedMaterial({ material: parsed.material, currency })));
    }
    onDone(material.id);
  }

  function handleDelete(): void {
    if (existing) {
      dispatch(editProject(deleteMaterial(existing.id)));
      notifyDeletion(store, existing.name);
    }
    onDone(null);
  }

  return {
    form,
    parsed,
    layerChoice,
    isSubmitted,
    getInputProps: (name) => ({
      ref(input) {
        inputs.current[name] = input;
      },
      value: form[name],
      onChangeText: (text) => setForm((current) => ({ ...current, [name]: text })),
    }),
    handleChange: setForm,
    handleSave,
    handleDelete,
  };
}
