import React from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { AlertText } from '@/components/shared/AlertText';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { describeSaveFailure } from '@/core/storage/saveFailure';
import { useSaveRetry } from '@/hooks/saving/useSaveRetry';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSaveFailure } from '@/store/persistence/savingSelectors';
import { palette } from '@/theme';

interface NotSavedDialogProps {
  onLeave: () => void;
  onClose: () => void;
}

export const NotSavedDialog: React.FC<NotSavedDialogProps> = ({ onLeave, onClose }) => {
  const { isRetrying, hasRetryFailed, handleRetry } = useSaveRetry(onLeave);
  const failure = useAppSelector(selectSaveFailure);
  return (
    <Dialog
      title="Your latest changes aren't saved"
      actions={[
        { label: 'Leave anyway', look: 'outlined', onPress: onLeave },
        { label: 'Retry', busy: isRetrying, onPress: handleRetry },
      ]}
      onClose={onClose}
    >
      {failure && <AppText>{describeSaveFailure(failure)}</AppText>}
      <AppText variant="secondary">Ambit holds your changes until it is closed.</AppText>
      {failure?.kind !== 'invalid' && <BackupRow scope="open" />}
      {hasRetryFailed && (
        <AlertText message="Still not saved." variant="secondary" color={palette.errorOnNavy} />
      )}
    </Dialog>
  );
};
