import React, { useEffect, useEffectEvent } from 'react';

import { ImportSteps } from '@/components/pictures/ImportSteps';
import { importPicture } from '@/core/pictures/importPicture';
import { checkSheetCount } from '@/core/pictures/PictureFault';
import { useFileTargets, type FileTarget } from '@/hooks/incoming/useFileTargets';
import { useImportFlow } from '@/hooks/pictures/useImportFlow';
import type { SheetDraft } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';

import { TargetButtons } from './TargetButtons';

interface IncomingPictureProps {
  file: PickedFile;
  opensImmediately: boolean;
}

export const IncomingPicture: React.FC<IncomingPictureProps> = ({ file, opensImmediately }) => {
  const targets = useFileTargets(file.name);
  const { handleStart, ...flow } = useImportFlow<{ target: FileTarget; drafts: SheetDraft[] }>(
    ({ target, drafts }) => target.openSheets(drafts),
  );

  const handleChoose = (target: FileTarget): void =>
    handleStart(async (session) => {
      const drafts = await importPicture(session, file, 'otherFiles');
      checkSheetCount(target.existingSheetCount + drafts.length);
      return { target, drafts };
    });

  const chooseFirstTarget = useEffectEvent(() => handleChoose(targets[0]));
  useEffect(() => {
    if (opensImmediately) chooseFirstTarget();
  }, [opensImmediately]);

  return (
    <>
      <ImportSteps flow={flow} />
      <TargetButtons targets={targets} onChoose={handleChoose} />
    </>
  );
};
