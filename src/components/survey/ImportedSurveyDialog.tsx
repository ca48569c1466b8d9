import React from 'react';

import { useBeginOrExtendProject } from '@/hooks/sheets/useAddSheets';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { toolChosen } from '@/store/editor/editorSlice';
import type { Edit } from '@/types/editing.types';

import { SurveyDialog } from './SurveyDialog';

interface ImportedSurveyDialogProps {
  /** For a new project, if none is open. */
  projectName: string;
  referral: { text: string; reason: string };
  onAdded: () => void;
  onClose: () => void;
}

/** Opens what Import could not put on a map on a new grid sheet. */
export const ImportedSurveyDialog: React.FC<ImportedSurveyDialogProps> = ({
  projectName,
  onAdded,
  ...dialogProps
}) => {
  const dispatch = useAppDispatch();
  const addSheet = useBeginOrExtendProject();

  const handleAdd = (edit: Edit): void => {
    onAdded();
    addSheet(projectName, { source: 'grid', grid: { unit: null } });
    dispatch(editSheet(edit, { amend: true }));
    dispatch(toolChosen('select'));
  };
  return <SurveyDialog {...dialogProps} onAdd={handleAdd} />;
};
