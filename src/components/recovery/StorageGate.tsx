import React from 'react';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { Page } from '@/components/shared/Page';
import { Progress } from '@/components/shared/Progress';
import { useStorageStart } from '@/hooks/saving/useStorageStart';

/** Holds the screens back until the settings have been read, however long that takes. */
export const StorageGate: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { phase, hasUnreadSettings, handleKeepSettings, handleResetSettings } = useStorageStart();
  if (phase === 'reading') return null;
  if (phase === 'slow') {
    return (
      <Page title="Ambit">
        <Progress label="This device's storage is slow to answer. Your work is safe." />
      </Page>
    );
  }
  return (
    <>
      {children}
      {hasUnreadSettings && (
        <ConfirmDialog
          title="Couldn't read your settings"
          message="Ambit is using its default units, and has left your stored settings as they are. Reset them to save new ones. Your projects aren't affected."
          confirmLabel="Reset settings"
          onConfirm={handleResetSettings}
          onClose={handleKeepSettings}
        />
      )}
    </>
  );
};
