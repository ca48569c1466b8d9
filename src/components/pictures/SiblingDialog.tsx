import React, { useState } from 'react';

import { DiscardTrialDialog } from '@/components/saving/DiscardTrialDialog';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { useEditState } from '@/contexts/EditorContext';
import { useSibling } from '@/hooks/pictures/useSibling';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsTrial } from '@/store/editor/editorSelectors';
import type { ImageSheet } from '@/types/drawing.types';

import { ImportSteps } from './ImportSteps';
import { KeepScaleDialog } from './KeepScaleDialog';
import { PictureSources } from './PictureSources';

interface SiblingDialogProps {
  onClose: () => void;
}

const SiblingSteps: React.FC<SiblingDialogProps & { sheet: ImageSheet }> = ({ sheet, onClose }) => {
  const { flow, offer, handlePick, handleBegin, handleClose } = useSibling(sheet, onClose);
  if (offer) return <KeepScaleDialog offer={offer} onChoose={handleBegin} onClose={handleClose} />;
  if (flow.step) return <ImportSteps flow={flow} />;
  const isPdf = sheet.image.mime === 'pdf';
  return (
    (!isPdf || flow.fault) && (
      <Dialog title={isPdf ? 'Next page' : 'Next image'} onClose={handleClose}>
        <AppText variant="secondary">It opens as a new project.</AppText>
        <ImportSteps flow={flow} />
        <PictureSources onPick={handlePick} />
      </Dialog>
    )
  );
};

/** Only one trial project exists, so a trial is warned first. It stays until its sibling opens. */
export const SiblingDialog: React.FC<SiblingDialogProps> = ({ onClose }) => {
  const { sheet } = useEditState();
  const [needsWarning, setNeedsWarning] = useState(useAppSelector(selectIsTrial));
  if (needsWarning) {
    return <DiscardTrialDialog onDiscard={() => setNeedsWarning(false)} onClose={onClose} />;
  }
  return sheet.source === 'image' && <SiblingSteps sheet={sheet} onClose={onClose} />;
};
