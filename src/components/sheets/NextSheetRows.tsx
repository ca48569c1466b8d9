import React from 'react';

import { MenuRow } from '@/components/shared/MenuRow';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { findNextSheet } from '@/core/sheets/sheetEdits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { sheetActivated } from '@/store/editor/editorSlice';

interface NextSheetRowsProps {
  onOpen: (dialog: 'addSheet' | 'nextPage') => void;
  onClose: () => void;
}

/** The menu rows that lead to another sheet. "Next" adds one unless the project already has it. */
export const NextSheetRows: React.FC<NextSheetRowsProps> = ({ onOpen, onClose }) => {
  const dispatch = useAppDispatch();
  const { sheets } = useOpenProject();
  const { sheet } = useEditState();
  const isPdf = sheet.source === 'image' && sheet.image.mime === 'pdf';
  const nextSheet = sheet.source === 'image' ? findNextSheet(sheet, sheets) : undefined;

  const handleNext = (): void => {
    if (!nextSheet) return onOpen(isPdf ? 'nextPage' : 'addSheet');
    onClose();
    dispatch(sheetActivated(nextSheet));
  };

  return (
    <>
      {sheet.source === 'image' && (
        <MenuRow
          label={isPdf ? 'Next page' : 'Next image'}
          detail={nextSheet?.name}
          icon="skip-next"
          onPress={handleNext}
        />
      )}
      <MenuRow label="Add sheet" icon="library-add" onPress={() => onOpen('addSheet')} />
    </>
  );
};
