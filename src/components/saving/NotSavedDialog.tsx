import React from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { useSaveRetry } from '@/hooks/saving/useSaveRetry';
import { palette } from '@/theme';

interface NotSavedDialogProps {
  onLeave: () => void;
  onClose: () => void;
}

export const NotSavedDialog: React.FC<NotSavedDialogProps> = ({ onLeave, onClose }) => {
  const { isRetrying, hasRetried, handleRetry } = useSaveRetry();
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
      {hasRetried && (
        <AppText variant="secondary" role="alert" color={palette.errorOnNavy}>
          Still not saved.
        </AppText>
      )}
    </Dialog>
  );
};
