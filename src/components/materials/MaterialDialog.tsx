import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { useOpenProject } from '@/contexts/EditorContext';
import { formatLayerNames } from '@/core/materials/formatLayerNames';
import { getFormBasis } from '@/core/materials/formChoices';
import { useMaterialForm } from '@/hooks/materials/useMaterialForm';

import { MaterialFields } from './MaterialFields';
import { MaterialLayers } from './MaterialLayers';

export interface MaterialRequest {
  /** Null creates a new material. */
  materialId: string | null;
  /** Shows only the list of layers. */
  isLayersOnly?: boolean;
}

interface MaterialDialogProps extends MaterialRequest {
  /** The layers that are ticked at first, for a user who has just selected them. */
  initialLayerIds?: ReadonlySet<string>;
  onSaved?: (materialId: string) => void;
  onClose: () => void;
}

export const MaterialDialog: React.FC<MaterialDialogProps> = ({
  materialId,
  isLayersOnly = false,
  initialLayerIds,
  onSaved,
  onClose,
}) => {
  const material = useOpenProject().materials.find(({ id }) => id === materialId) ?? null;
  const handleDone = (savedId: string | null): void => {
    if (savedId !== null) onSaved?.(savedId);
    onClose();
  };
  const state = useMaterialForm(material, handleDone, initialLayerIds);
  const { form, layerChoice } = state;
  const formTitle = material ? 'Edit material' : 'New material';
  return (
    <Dialog
      title={isLayersOnly ? form.name : formTitle}
      actions={[
        { label: 'Save', disabled: layerChoice.omittedLengths === null, onPress: state.handleSave },
      ]}
      confirmsDiscard
      onClose={onClose}
    >
      {!isLayersOnly && (
        <>
          <AppText variant="secondary" numberOfLines={1}>
            {layerChoice.layers.length > 0
              ? `For ${formatLayerNames(layerChoice.layers.map(({ name }) => name))}`
              : 'On no layer yet'}
          </AppText>
          <MaterialFields state={state} />
        </>
      )}
      <MaterialLayers materialId={material?.id} basis={getFormBasis(form)} choice={layerChoice} />
      {material && !isLayersOnly && (
        <MenuRow label="Delete material" icon="delete" danger onPress={state.handleDelete} />
      )}
    </Dialog>
  );
};
