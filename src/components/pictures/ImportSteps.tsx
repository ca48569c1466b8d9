import React from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { Notice } from '@/components/shared/Notice';
import { Progress } from '@/components/shared/Progress';
import { useServices } from '@/contexts/ServicesContext';
import type { ImportFlow } from '@/hooks/pictures/useImportFlow';

import { KeepScaleDialog } from './KeepScaleDialog';
import { PageDialog } from './PageGrid/PageDialog';
import { PasswordDialog } from './PasswordDialog';
import { SkippedFilesDialog } from './SkippedFilesDialog';
import { TiffPageDialog } from './TiffPageDialog';

/** An import's progress and questions as dialogs, and its fault as a card in place. */
export const ImportSteps: React.FC<{ flow: ImportFlow }> = ({ flow }) => {
  const { step, fault, handleCancel } = flow;
  const { openSystemSettings } = useServices().device;

  switch (step?.kind) {
    case 'working':
      return (
        <Dialog title="Opening file" onClose={handleCancel}>
          <Progress label={step.label} fraction={step.fraction} />
        </Dialog>
      );
    case 'incomplete':
      return (
        <Dialog
          title="Part of the page is missing"
          actions={[{ label: 'Open anyway', onPress: () => step.onAnswer(true) }]}
          onClose={handleCancel}
        >
          <AppText>
            The file is damaged, so page {step.page} may lack lines, dimensions or pictures. Try
            another copy of it before you measure.
          </AppText>
        </Dialog>
      );
    case 'password':
      return (
        <PasswordDialog
          pdfUri={step.pdfUri}
          reason="Enter its password to open it."
          onUnlocked={step.onAnswer}
          onClose={handleCancel}
        />
      );
    case 'page':
      return <PageDialog key={step.pdfUri} {...step} onClose={handleCancel} />;
    case 'tiffPage':
      return <TiffPageDialog {...step} onClose={handleCancel} />;
    case 'skipped':
      return <SkippedFilesDialog {...step} onClose={handleCancel} />;
    case 'keepScale':
      return <KeepScaleDialog {...step} onClose={handleCancel} />;
    default:
      return (
        fault && (
          <Notice title={fault.title} detail={fault.message}>
            {fault.kind === 'denied' && openSystemSettings && (
              <ActionButton label="Open system settings" onPress={openSystemSettings} />
            )}
          </Notice>
        )
      );
  }
};
