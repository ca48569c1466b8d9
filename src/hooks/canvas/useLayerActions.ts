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
import { CLOSE_SHAPE_FIRST, focusedLayer } from '@/core/drawing/workpiece';
import { useRecentPress } from '@/hooks/editing/useRecentPress';
import { useAppStore } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import { selectTool, selectWorkpiece } from '@/store/editor/editorSelectors';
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
        const work = selectWorkpiece(getState());
        if (!work || !allowsNextLayer(focusedLayer(work)))
          return notifyRefusal(store, CLOSE_SHAPE_FIRST);
        // An empty layer has nothing to select.
        if (selectTool(getState()) === 'select') dispatch(toolChosen('line'));
        dispatch(editProject(addLayer));
      },
      handleSelect(id) {
        dispatch(editProject(turnToLayer(id)));
        revealFocusedLayer();
      },
      handleRestyle: (id, traits) => dispatch(editProject(restyleLayer(id, traits))),
      handleDuplicate(id) {
        dispatch(toolChosen('select'));
        dispatch(editProject(duplicateLayer(id)));
      },
      handleDelete(id) {
        dispatch(editProject(deleteLayer(id)));
        recordDeletion(id);
      },
      isDeleteDisabled: recentlyDeletedId !== null,
    }),
    [store, dispatch, getState, revealFocusedLayer, recentlyDeletedId, recordDeletion],
  );
}
