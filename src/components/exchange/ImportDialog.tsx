import React from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { Notice } from '@/components/shared/Notice';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { CLOSE_SHAPE_FIRST, focusedLayer, isUnfinished } from '@/core/drawing/editState';
import { addImportedLayers, getImportCamera } from '@/core/exchange/importedLayers';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import type { Layer } from '@/types/drawing.types';

import { ImportFlow } from './ImportFlow';

/** Adds boundaries to the map project on the Canvas. */
export const ImportDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const editState = useEditState();
  const notation = useNotation();
  const addSheets = useAddSheets();
  const { view } = useCanvas();

  const handleImport = (layers: Layer[]): void => {
    const camera = getImportCamera(layers, view.live.get().size);
    if (camera) view.jumpTo(camera);
    dispatch(editSheet(addImportedLayers(layers)));
  };

  return isUnfinished(focusedLayer(editState)) ? (
    <Dialog title="Import" closeLabel="OK" closesOnScrim onClose={onClose}>
      <Notice title={CLOSE_SHAPE_FIRST} detail="Imported boundaries become new layers." />
    </Dialog>
  ) : (
    <ImportFlow
      existing={editState.sheet.layers}
      notation={notation}
      onImport={handleImport}
      onOpenSheet={(draft) => addSheets([draft])}
      onClose={onClose}
    />
  );
};
