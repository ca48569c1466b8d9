import React from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { Notice } from '@/components/shared/Notice';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { CLOSE_SHAPE_FIRST, focusedLayer, isUnfinished } from '@/core/drawing/editState';
import { isEmptyGrid } from '@/core/editing/tools/typedTool';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { toolChosen } from '@/store/editor/editorSlice';
import type { Edit } from '@/types/editing.types';

import { SurveyDialog } from './SurveyDialog';

/** Adds a deed or a site grid to the grid sheet on the Canvas. */
export const GridSurveyDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const { fitToScreen, fitAfterResize } = useCanvas();
  const editState = useEditState();

  const handleAdd = (edit: Edit): void => {
    onClose();
    dispatch(editSheet(edit));
    dispatch(toolChosen('select'));
    fitToScreen();
    // The panel under an empty grid now closes, and the stage grows.
    if (isEmptyGrid(editState.sheet)) fitAfterResize();
  };

  return isUnfinished(focusedLayer(editState)) ? (
    <Dialog title="Deed or site grid" closeLabel="OK" closesOnScrim onClose={onClose}>
      <Notice title={CLOSE_SHAPE_FIRST} detail="The boundary becomes a new layer." />
    </Dialog>
  ) : (
    <SurveyDialog onAdd={handleAdd} onClose={onClose} />
  );
};
