import React, { useState } from 'react';

import { RenameDialog } from '@/components/modals/RenameDialog';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { useEditState } from '@/contexts/EditorContext';
import { allowsNextLayer } from '@/core/drawing/layerEdits';
import { focusedLayer } from '@/core/drawing/editState';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';

import { CutFromChoice } from './CutFromChoice';
import { InkChoice } from './InkChoice';

export const LayerDialog: React.FC<{ actions: LayerActions; onClose: () => void }> = ({
  actions,
  onClose,
}) => {
  const layer = focusedLayer(useEditState());
  const [color, setColor] = useState(layer.color);
  const [role, setRole] = useState(layer.role);
  const [cutFromId, setCutFromId] = useState(layer.cutFromId);

  const handleSave = (name: string): void =>
    actions.handleRestyle(layer.id, {
      name,
      color,
      role,
      cutFromId: role === 'cutout' ? cutFromId : null,
    });
  const handleDuplicate = (): void => actions.handleDuplicate(layer.id);

  return (
    <RenameDialog
      title="Layer"
      name={layer.name}
      hasOtherFields
      onDuplicate={allowsNextLayer(layer) ? handleDuplicate : undefined}
      onRename={handleSave}
      onClose={onClose}
    >
      {role !== 'ruler' && (
        <ToggleRow
          label="Cut out"
          detail="Take this shape off the areas that it overlaps"
          value={role === 'cutout'}
          onChange={(isCutOut) => setRole(isCutOut ? 'cutout' : 'area')}
        />
      )}
      {role === 'cutout' && (
        <CutFromChoice cutout={layer} value={cutFromId} onChange={setCutFromId} />
      )}
      <InkChoice value={color} onChange={setColor} />
    </RenameDialog>
  );
};
