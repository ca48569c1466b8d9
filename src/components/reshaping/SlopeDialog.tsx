import React, { useState } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { LENGTH_INPUT_PROPS, MeaningChoices } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { useEditState } from '@/contexts/EditorContext';
import { restyleLayer } from '@/core/drawing/layerEdits';
import { getSurfaceArea } from '@/core/measure/measureLayers';
import { measureLayer } from '@/core/measure/measureSheet';
import { parseSlope } from '@/core/parsing/parseSlope';
import { areaFigure, inOneLine } from '@/core/results/wording';
import { formatSlope, listSlopeNotations } from '@/core/units/formatSlope';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import type { Layer } from '@/types/drawing.types';

export const SlopeDialog: React.FC<{ layer: Layer; onClose: () => void }> = ({
  layer,
  onClose,
}) => {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const { decimalMark } = notation;
  const { net } = measureLayer(useEditState().sheet, layer);
  const initialText = layer.slope ? formatSlope(layer.slope, decimalMark) : '';
  const [text, setText] = useState(initialText);
  const parsed = parseSlope(text, decimalMark);
  const slope = parsed.ok && parsed.value > 0 ? parsed.value : undefined;

  function handleSave(): void {
    if (!parsed.ok) return;
    // `initialText` is rounded, so saving it would change the slope.
    if (text !== initialText) dispatch(editSheet(restyleLayer(layer.id, { slope })));
    onClose();
  }

  return (
    <Dialog
      title="Slope or pitch"
      actions={[{ label: 'Save', disabled: !parsed.ok, onPress: handleSave }]}
      onClose={onClose}
    >
      <TextField
        {...LENGTH_INPUT_PROPS}
        label="Slope"
        placeholder="6:12, 30° or 25%"
        value={text}
        error={parsed.ok ? null : parsed.reason}
        note={
          slope
            ? listSlopeNotations(slope, decimalMark).join(' = ')
            : 'Leave it empty for level ground'
        }
        autoFocus
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
      {!parsed.ok && parsed.choices && (
        <MeaningChoices choices={parsed.choices} onChoose={setText} />
      )}
      {slope !== undefined && (
        <AppText>
          {inOneLine(areaFigure('Surface area', getSurfaceArea({ slope }, net), notation))}
        </AppText>
      )}
    </Dialog>
  );
};
