import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { importPicture } from '@/core/pictures/importPicture';
import { useBeginProject } from '@/hooks/useBeginProject';
import type { SheetDraft } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';

import { useImportFlow, type ImportFlow } from './useImportFlow';

interface RecoveredPhoto {
  photo: PickedFile | null;
  flow: ImportFlow;
  handleUse: () => void;
  handleDiscard: () => void;
  /** Keeps the file, which is offered again at the next launch. */
  handlePostpone: () => void;
}

/** The photo that was being taken when the system ended the app. */
export function useRecoveredPhoto(): RecoveredPhoto {
  const { recoverPhoto } = useServices();
  const beginProject = useBeginProject();
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  useEffect(() => void recoverPhoto?.().then(setPhoto, () => null), [recoverPhoto]);

  function handleDiscard(): void {
    photo?.discard();
    setPhoto(null);
  }

  const { handleStart, ...flow } = useImportFlow<SheetDraft[]>((drafts) => {
    handleDiscard();
    beginProject('Untitled', ...drafts);
  });

  return {
    photo,
    flow,
    handleUse: () =>
      handleStart(async (session) => photo && importPicture(session, photo, 'camera')),
    handleDiscard,
    handlePostpone: () => setPhoto(null),
  };
}
