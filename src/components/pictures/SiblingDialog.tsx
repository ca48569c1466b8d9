import React, { useState } from 'react';

import { DiscardTrialDialog } from '@/components/saving/DiscardTrialDialog';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { useWork } from '@/contexts/WorkContext';
import { useSibling } from '@/hooks/pictures/useSibling';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsTrial } from '@/store/editor/editorSelectors';
import type { ImageProject } from '@/types/drawing.types';

import { ImportSteps } from './ImportSteps';
import { KeepScaleDialog } from './KeepScaleDialog';
import { PictureSources } from './PictureSources';

interface SiblingDialogProps {
  onClose: () => void;
}

const SiblingSteps: React.FC<SiblingDialogProps & { project: ImageProject }> = ({
  project,
  onClose,
}) => {
  const { flow, offer, handlePick, handleBegin, handleClose } = useSibling(project, onClose);
  if (offer) return <KeepScaleDialog offer={offer} onChoose={handleBegin} onClose={handleClose} />;
  if (flow.step) return <ImportSteps flow={flow} />;
  const isPdf = project.image.mime === 'pdf';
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
  const { project } = useWork();
  const [needsWarning, setNeedsWarning] = useState(useAppSelector(selectIsTrial));
  if (needsWarning) {
    return <DiscardTrialDialog onDiscard={() => setNeedsWarning(false)} onClose={onClose} />;
  }
  return project.source === 'image' && <SiblingSteps project={project} onClose={onClose} />;
};
