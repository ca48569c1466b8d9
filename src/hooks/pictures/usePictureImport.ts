import { importFiles } from '@/core/pictures/importFiles';
import type { SheetDraft } from '@/types/drawing.types';
import type { PictureOrigin } from '@/types/pictures.types';

import { useImportFlow, type ImportFlow } from './useImportFlow';

export interface PictureImport extends ImportFlow {
  handlePick: (origin: PictureOrigin) => void;
}

/** Picks and imports pictures and PDF pages. */
export function usePictureImport(onImported: (drafts: SheetDraft[]) => void): PictureImport {
  const { handleStart, ...flow } = useImportFlow(onImported);
  return {
    ...flow,
    handlePick: (origin) => handleStart((session) => importFiles(session, origin)),
  };
}
