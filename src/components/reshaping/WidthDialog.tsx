import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { LengthField } from '@/components/shared/LengthField';
import { MenuRow } from '@/components/shared/MenuRow';
import { restyleLayer, type LayerTraits } from '@/core/drawing/layerEdits';
import { MAX_OFFSET_METRES } from '@/core/geometry/localPlane';
import { metresPer } from '@/core/units/convert';
import { useLengthEntry } from '@/hooks/editing/useLengthEntry';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import type { Layer } from '@/types/drawing.types';

export const WidthDialog: React.FC<{ layer: Layer; onClose: () => void }> = ({
  layer,
  onClose,
}) => {
  const dispatch = useAppDispatch();
  const { leadingUnit } = useNotation();
  const { field, metres, refuse } = useLengthEntry(layer.width ?? metresPer(leadingUnit), 'exact');

  function saveTraits(traits: Partial<LayerTraits>): void {
    dispatch(editSheet(restyleLayer(layer.id, traits)));
    onClose();
  }

  function handleSave(): void {
    if (!metres.ok) return;
    if (metres.value > MAX_OFFSET_METRES) refuse('A path can be at most 100 km wide');
    else saveTraits({ width: metres.value });
  }

  return (
    <Dialog
      title="Path width"
      actions={[{ label: 'Save', disabled: !metres.ok, onPress: handleSave }]}
      onClose={onClose}
    >
      <AppText variant="secondary">
        The ruler is the centre line of the path, and the path’s area counts in the total.
      </AppText>
      <LengthField {...field} label="Width" autoFocus onSubmitEditing={handleSave} />
      {layer.width !== undefined && (
        <MenuRow
          label="Remove width"
          icon="straighten"
          onPress={() =>
            saveTraits({ width: undefined, slope: undefined, takenOutOfIds: undefined })
          }
        />
      )}
    </Dialog>
  );
};
