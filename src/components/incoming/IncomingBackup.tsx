import React from 'react';

import { SignInButton } from '@/components/account/SignInButton';
import { JobRow } from '@/components/backup/JobRow';
import { AppText } from '@/components/shared/AppText';
import { useRestore } from '@/hooks/backup/useBackupJobs';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUser } from '@/store/session/sessionSlice';
import type { PickedFile } from '@/types/files.types';

const RestoreRow: React.FC<{ ownerId: string; file: PickedFile }> = ({ ownerId, file }) => (
  <JobRow
    job={useRestore(ownerId, file)}
    icon="unarchive"
    label="Restore this backup"
    detail="Adds its projects and replaces none"
    busyLabel="Restoring…"
  />
);

export const IncomingBackup: React.FC<{ file: PickedFile }> = ({ file }) => {
  const user = useAppSelector(selectUser);
  if (user) return <RestoreRow ownerId={user.id} file={file} />;
  return (
    <>
      <AppText variant="secondary">Sign in to restore this backup.</AppText>
      <SignInButton />
    </>
  );
};
