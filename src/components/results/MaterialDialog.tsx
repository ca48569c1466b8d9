import React, { useCallback } from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { useOpenProject } from '@/contexts/EditorContext';
import { useMaterialForm } from '@/hooks/figures/useMaterialForm';
import type { Layer } from '@/types/drawing.types';
import type { Material } from '@/types/materials.types';

import { LayerPicker } from './LayerPicker';
import { MaterialFields } from './MaterialFields';

interface MaterialDialogProps {
  /** Null creates a new material. */
  material: Material | null;
  onClose: () => void;
}

export const MaterialDialog: React.FC<MaterialDialogProps> = ({ material, onClose }) => {
  const state = useMaterialForm(material, onClose);
  const { materials } = useOpenProject();
  const getOtherMaterialName = useCallback(
    ({ materialIds }: Layer) =>
      materials.find(({ id }) => materialIds.includes(id) && id !== material?.id)?.name,
    [materials, material],
  );
  return (
    <Dialog
      title={material ? 'Edit material' : 'New material'}
      actions={[{ label: 'Save', onPress: state.handleSave }]}
      onClose={onClose}
    >
      <MaterialFields state={state} />
      <LayerPicker
        getReplacedName={getOtherMaterialName}
        selectedIds={state.layerIds}
        onChange={state.handleLayersChange}
      />
      {material && (
        <MenuRow label="Delete material" icon="delete" danger onPress={state.handleDelete} />
      )}
    </Dialog>
  );
};
