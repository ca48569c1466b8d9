import React, { useMemo, useState } from 'react';

import { AlertText } from '@/components/shared/AlertText';
import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { useEditState } from '@/contexts/EditorContext';
import { restyleLayer } from '@/core/drawing/layerEdits';
import { hasArea, isPath } from '@/core/drawing/layerKinds';
import { findNeighbours, mergeLayers } from '@/core/reshaping/mergeLayers';
import { startSplit } from '@/core/reshaping/splitLayer';
import { formatTakenOutOf } from '@/core/results/wording';
import { getSurface } from '@/core/surfaces/getSurface';
import { formatMeasuredLength } from '@/core/units/format';
import { formatSlope } from '@/core/units/formatSlope';
import { useCheckedEdit } from '@/hooks/editing/useCheckedEdit';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import { palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';

export type ShapeForm = 'width' | 'offset' | 'slope';

interface ShapeActionsDialogProps {
  layer: Layer;
  onOpen: (form: ShapeForm) => void;
  onClose: () => void;
}

export const ShapeActionsDialog: React.FC<ShapeActionsDialogProps> = ({
  layer,
  onOpen,
  onClose,
}) => {
  const dispatch = useAppDispatch();
  const applyCheckedEdit = useCheckedEdit();
  const { sheet } = useEditState();
  const notation = useNotation();
  const [error, setError] = useState<string | null>(null);
  const isArea = layer.role === 'area';
  const neighbours = useMemo(
    () => (isArea ? findNeighbours(sheet, layer) : []),
    [isArea, sheet, layer],
  );
  const { hasScale } = getSurface(sheet);
  const takenOutOf = formatTakenOutOf(layer, sheet.layers);

  function handleEdit(edit: Edit): void {
    onClose();
    dispatch(editSheet(edit));
  }

  function handleMerge(neighbour: Layer): void {
    const refusal = applyCheckedEdit((editState, context) =>
      mergeLayers(editState, context, neighbour),
    );
    setError(refusal);
    if (!refusal) onClose();
  }

  return (
    <Dialog title={layer.name} closeLabel="Done" closesOnScrim onClose={onClose}>
      {isPath(layer) && (
        <MenuRow
          label="Path width"
          detail={formatMeasuredLength(layer.width, notation)}
          icon="add-road"
          onPress={() => onOpen('width')}
        />
      )}
      {isArea && (
        <MenuRow
          label="Split"
          detail="By a line, an area or equal parts"
          icon="content-cut"
          onPress={() => handleEdit(startSplit)}
        />
      )}
      {hasScale && layer.closed && (
        <MenuRow
          label="Grow or shrink"
          detail="By a distance, for a margin"
          icon="zoom-out-map"
          onPress={() => onOpen('offset')}
        />
      )}
      {hasScale && hasArea(layer) && (
        <MenuRow
          label="Slope or pitch"
          detail={
            layer.slope ? formatSlope(layer.slope, notation.decimalMark) : 'For a roof or a bank'
          }
          icon="roofing"
          onPress={() => onOpen('slope')}
        />
      )}
      {takenOutOf && (
        <MenuRow
          label={`Put back into ${takenOutOf}`}
          icon="flip-to-back"
          onPress={() => handleEdit(restyleLayer(layer.id, { takenOutOfIds: [] }))}
        />
      )}
      {neighbours.map((neighbour) => (
        <MenuRow
          key={neighbour.id}
          label={`Merge with ${neighbour.name}`}
          icon="merge-type"
          onPress={() => handleMerge(neighbour)}
        />
      ))}
      {error && <AlertText message={error} variant="secondary" color={palette.errorOnNavy} />}
    </Dialog>
  );
};
