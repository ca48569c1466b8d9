import React from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { AlertText } from '@/components/shared/AlertText';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { useSaveRetry } from '@/hooks/saving/useSaveRetry';
import { palette } from '@/theme';

interface NotSavedDialogProps {
  onLeave: () => void;
  onClose: () => void;
}

export const NotSavedDialog: React.FC<NotSavedDialogProps> = ({ onLeave, onClose }) => {
  const { isRetrying, hasRetryFailed, handleRetry } = useSaveRetry(onLeave);
  return (
    <Dialog
      title="Your latest changes aren't saved"
      actions={[
        { label: 'Leave anyway', look: 'outlined', onPress: onLeave },
        { label: 'Retry', busy: isRetrying, onPress: handleRetry },
      ]}
      onClose={onClose}
    >
      <AppText>
        This device may be full. Ambit holds your changes until it is closed, so free some space and
        retry, or make a backup.
      </AppText>
      <BackupRow scope="open" />
      {hasRetryFailed && (
        <AlertText message="Still not saved." variant="secondary" color={palette.errorOnNavy} />
      )}
    </Dialog>
  );
};
