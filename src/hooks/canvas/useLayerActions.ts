import { useMemo } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { notifyRejectedEdit } from '@/controllers/toasts/notifyRejectedEdit';
import { duplicateLayer } from '@/core/drawing/duplicateLayer';
import {
  addLayer,
  allowsNextLayer,
  deleteLayer,
  restyleLayer,
  turnToLayer,
  type LayerTraits,
} from '@/core/drawing/layerEdits';
import { CLOSE_SHAPE_FIRST, focusedLayer } from '@/core/drawing/editState';
import { useAppStore } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { selectTool, selectEditState } from '@/store/editor/editorSelectors';
import { toolChosen } from '@/store/editor/editorSlice';

export interface LayerActions {
  handleAdd: () => void;
  handleSelect: (id: string) => void;
  handleRestyle: (id: string, traits: Partial<LayerTraits>) => void;
  handleDuplicate: (id: string) => void;
  handleDelete: (id: string) => void;
}

export function useLayerActions(): LayerActions {
  const store = useAppStore();
  const { dispatch, getState } = store;
  const { revealFocusedLayer } = useCanvas();
  return useMemo(
    () => ({
      handleAdd() {
        const editState = selectEditState(getState());
        if (!editState) return;
        const layer = focusedLayer(editState);
        if (!allowsNextLayer(layer)) {
          const isEmpty = layer.vertices.length === 0;
          return notifyRejectedEdit(
            store,
            isEmpty ? `Draw a shape on ${layer.name} first` : CLOSE_SHAPE_FIRST,
          );
        }
        // An empty layer has nothing to select.
        if (selectTool(getState()) === 'select') dispatch(toolChosen('line'));
        dispatch(editSheet(addLayer));
      },
      handleSelect(id) {
        dispatch(editSheet(turnToLayer(id)));
        revealFocusedLayer();
      },
      handleRestyle: (id, traits) => dispatch(editSheet(restyleLayer(id, traits))),
      handleDuplicate(id) {
        dispatch(toolChosen('select'));
        dispatch(editSheet(duplicateLayer(id)));
      },
      handleDelete(id) {
        const layer = selectEditState(getState())?.sheet.layers.find((each) => each.id === id);
        if (!layer) return;
        dispatch(editSheet(deleteLayer(id)));
        notifyDeletion(store, layer.name);
      },
    }),
    [store, dispatch, getState, revealFocusedLayer],
  );
}
