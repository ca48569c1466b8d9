import React from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { useHostedPages } from '@/hooks/account/useHostedPages';

export const DeleteAccountDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const { handleOpen } = useHostedPages();
  // iOS shows the page on top of this dialog, and would take it away if the dialog closed first.
  const handleContinue = (): Promise<void> => handleOpen('account').then(onClose);

  return (
    <Dialog
      title="Delete your account?"
      actions={[{ label: 'Continue', look: 'danger', onPress: handleContinue }]}
      onClose={onClose}
    >
      <AppText>
        The projects on this device belong to this account. Once it is deleted, no account can open
        them, not even a new one with the same address. To keep them, back them up first.
      </AppText>
      <BackupRow scope="all" />
      <AppText variant="secondary">Next, the account page e-mails you a code to confirm.</AppText>
    </Dialog>
  );
};
