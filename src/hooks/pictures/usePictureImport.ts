import { importPicture } from '@/core/pictures/importPicture';
import type { ImageSource, PictureOrigin } from '@/types/pictures.types';

import { useImportFlow, type ImportFlow } from './useImportFlow';

export interface PictureImport extends ImportFlow {
  handlePick: (origin: PictureOrigin) => void;
}

/** Picks and imports a picture or a PDF page. */
export function usePictureImport(onImported: (image: ImageSource) => void): PictureImport {
  const { handleStart, ...flow } = useImportFlow(onImported);
  return {
    ...flow,
    handlePick: (origin) => handleStart((session) => importPicture(session, origin)),
  };
}
