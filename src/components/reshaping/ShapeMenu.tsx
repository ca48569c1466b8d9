import React, { useState } from 'react';

import { useRoomBetweenRails } from '@/components/canvas/SelectionEditor/useRoomBetweenRails';
import { RailButton } from '@/components/shared/IconButton';
import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import { isPath } from '@/core/drawing/layerKinds';
import { canReshape } from '@/core/reshaping/planeLayers';
import { getSurface } from '@/core/surfaces/getSurface';

import { OffsetDialog } from './OffsetDialog';
import { ShapeActionsDialog, type ShapeForm } from './ShapeActionsDialog';
import { SlopeDialog } from './SlopeDialog';
import { WidthDialog } from './WidthDialog';

/** One rail button for all that can be done to a finished shape. A plain ruler has only a width. */
export const ShapeMenu: React.FC = () => {
  const editState = useEditState();
  const [opened, setOpened] = useState<ShapeForm | 'menu' | null>(null);
  const { railLayout } = useRoomBetweenRails();
  const { sheet, focus } = editState;
  const layer = focusedLayer(editState);
  const isRuler = layer.role === 'ruler';
  const isFinished = isRuler
    ? layer.visible && layer.segments.length > 0
    : canReshape(sheet, layer);
  const hasActions = isFinished && (layer.role === 'area' || getSurface(sheet).hasScale);
  const isEditingPart = focus.split || (focus.selection && focus.selection.kind !== 'shape');
  if (!hasActions || isEditingPart) return null;

  const dialogProps = { layer, onClose: () => setOpened(null) };
  const isPlainRuler = isRuler && !isPath(layer);
  return (
    <>
      {railLayout === 'columns' && (
        <RailButton
          label={isPlainRuler ? 'Path width' : 'Shape actions'}
          icon={isPlainRuler ? 'add-road' : 'content-cut'}
          caption={isPlainRuler ? 'Width' : 'Shape'}
          repeatable={false}
          onPress={() => setOpened(isPlainRuler ? 'width' : 'menu')}
        />
      )}
      {opened === 'menu' && <ShapeActionsDialog {...dialogProps} onOpen={setOpened} />}
      {opened === 'width' && <WidthDialog {...dialogProps} />}
      {opened === 'offset' && <OffsetDialog {...dialogProps} />}
      {opened === 'slope' && <SlopeDialog {...dialogProps} />}
    </>
  );
};
