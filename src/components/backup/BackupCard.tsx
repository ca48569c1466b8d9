import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useRestore } from '@/hooks/backup/useBackupJobs';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUser } from '@/store/session/sessionSlice';

import { BackupRow } from './BackupRow';
import { JobRow } from './JobRow';

const RestoreRow: React.FC<{ ownerId: string }> = ({ ownerId }) => (
  <JobRow
    job={useRestore(ownerId)}
    icon="unarchive"
    label="Restore a backup"
    detail="Adds its projects and replaces none"
    busyLabel="Restoring…"
  />
);

export const BackupCard: React.FC = () => {
  const user = useAppSelector(selectUser);
  return (
    <Card title="Backup">
      {user ? (
        <>
          <AppText variant="secondary">
            Your projects are only on this device. A backup keeps them safe, or takes them to
            another.
          </AppText>
          <BackupRow scope="all" />
          <RestoreRow ownerId={user.id} />
        </>
      ) : (
        <AppText variant="secondary">
          Sign in to back up or restore your projects. To back up a trial drawing, use Export on the
          Canvas.
        </AppText>
      )}
    </Card>
  );
};
