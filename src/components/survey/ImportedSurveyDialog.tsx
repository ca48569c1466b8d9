import React from 'react';

import { BLANK_GRID } from '@/core/survey/gridEdits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { toolChosen } from '@/store/editor/editorSlice';
import type { SheetDraft } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';

import { SurveyDialog } from './SurveyDialog';

interface ImportedSurveyDialogProps {
  referral: { text: string; reason: string };
  onOpenSheet: (draft: SheetDraft) => boolean;
  onClose: () => void;
}

/** Opens what Import could not put on a map on a new grid sheet. */
export const ImportedSurveyDialog: React.FC<ImportedSurveyDialogProps> = ({
  onOpenSheet,
  ...dialogProps
}) => {
  const dispatch = useAppDispatch();

  const handleAdd = (edit: Edit): void => {
    if (!onOpenSheet(BLANK_GRID)) return;
    dispatch(editSheet(edit));
    dispatch(toolChosen('select'));
  };
  return <SurveyDialog {...dialogProps} onAdd={handleAdd} />;
};
