import React, { useState } from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { LengthField } from '@/components/shared/LengthField';
import { TileChoice } from '@/components/shared/TileChoice';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { offsetLayer } from '@/core/reshaping/offsetLayer';
import { metresPer } from '@/core/units/convert';
import { useCheckedEdit } from '@/hooks/editing/useCheckedEdit';
import { useLengthEntry } from '@/hooks/editing/useLengthEntry';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';

const DIRECTIONS = ['Grow', 'Shrink'] as const;

export const OffsetDialog: React.FC<{ layer: Layer; onClose: () => void }> = ({
  layer,
  onClose,
}) => {
  const applyCheckedEdit = useCheckedEdit();
  const { field, metres, refuse } = useLengthEntry(metresPer(useNotation().leadingUnit), 'exact');
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('Grow');
  const [keepsMargin, setKeepsMargin] = useState(false);

  function handleApply(): void {
    if (!metres.ok) return;
    const distance = direction === 'Grow' ? metres.value : -metres.value;
    const refusal = applyCheckedEdit((editState, context) =>
      offsetLayer(editState, context, { distance, keepsMargin }),
    );
    if (refusal) refuse(refusal);
    else onClose();
  }

  return (
    <Dialog
      title="Grow or shrink"
      actions={[{ label: 'Apply', disabled: !metres.ok, onPress: handleApply }]}
      onClose={onClose}
    >
      <TileChoice
        label="Direction"
        options={DIRECTIONS}
        value={direction}
        layout="row"
        onChange={setDirection}
      />
      <LengthField {...field} label="Distance" onSubmitEditing={handleApply} />
      {layer.role === 'area' && (
        <ToggleRow
          label="Margin as a layer"
          detail="The strip around the edge gets its own area"
          value={keepsMargin}
          onChange={setKeepsMargin}
        />
      )}
    </Dialog>
  );
};
