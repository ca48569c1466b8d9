import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { importFiles } from '@/core/pictures/importFiles';
import { importNextPages, type SheetImport } from '@/core/pictures/importPdf';
import type { ImportWork } from '@/core/pictures/importSession';
import { offerScale } from '@/core/sheets/shareScale';
import { useImportFlow, type ImportFlow } from '@/hooks/pictures/useImportFlow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { sheetActivated } from '@/store/editor/editorSlice';
import type { PictureOrigin } from '@/types/pictures.types';

import { useAddSheets } from './useAddSheets';

interface SheetImportFlow extends ImportFlow {
  handlePick: (origin: PictureOrigin) => void;
  handleNextPage: () => void;
}

/** Imports pictures and PDF pages as sheets of the open project. */
export function useSheetImport(onDone: () => void): SheetImportFlow {
  const dispatch = useAppDispatch();
  const { sheets } = useOpenProject();
  const { sheet } = useEditState();
  const addSheets = useAddSheets();

  const { handleStart, ...flow } = useImportFlow<SheetImport>(({ drafts, existingSheet }) => {
    onDone();
    if (drafts.length > 0) addSheets(drafts);
    else if (existingSheet) dispatch(sheetActivated(existingSheet));
  });

  const startImport = (importSheets: ImportWork<SheetImport>): void =>
    handleStart(async (session) => {
      const result = await importSheets(session);
      return result && { ...result, drafts: await offerScale(session, sheet, result.drafts) };
    });

  return {
    ...flow,
    handlePick: (origin) =>
      startImport(async (session) => {
        const drafts = await importFiles(session, origin, sheets.length);
        return drafts && { drafts };
      }),
    handleNextPage() {
      if (sheet.source === 'image')
        startImport((session) => importNextPages(session, sheet, sheets));
    },
  };
}
