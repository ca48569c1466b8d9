import { useMemo } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import {
  addLayer,
  allowsNextLayer,
  deleteLayer,
  duplicateLayer,
  restyleLayer,
  turnToLayer,
  type LayerTraits,
} from '@/core/drawing/layerEdits';
import { CLOSE_SHAPE_FIRST, focusedLayer } from '@/core/drawing/editState';
import { useRecentPress } from '@/hooks/editing/useRecentPress';
import { useAppStore } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { selectTool, selectEditState } from '@/store/editor/editorSelectors';
import { toolChosen } from '@/store/editor/editorSlice';

import { notifyRefusal } from './notifyRefusal';

export interface LayerActions {
  handleAdd: () => void;
  handleSelect: (id: string) => void;
  handleRestyle: (id: string, traits: Partial<LayerTraits>) => void;
  handleDuplicate: (id: string) => void;
  handleDelete: (id: string) => void;
  /** True just after a deletion, when a double tap would delete the neighbouring layer too. */
  isDeleteDisabled: boolean;
}

export function useLayerActions(): LayerActions {
  const store = useAppStore();
  const { dispatch, getState } = store;
  const { revealFocusedLayer } = useCanvas();
  const [recentlyDeletedId, recordDeletion] = useRecentPress<string>();
  return useMemo(
    () => ({
      handleAdd() {
        const editState = selectEditState(getState());
        if (!editState || !allowsNextLayer(focusedLayer(editState)))
          return notifyRefusal(store, CLOSE_SHAPE_FIRST);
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
        dispatch(editSheet(deleteLayer(id)));
        recordDeletion(id);
      },
      isDeleteDisabled: recentlyDeletedId !== null,
    }),
    [store, dispatch, getState, revealFocusedLayer, recentlyDeletedId, recordDeletion],
  );
}
