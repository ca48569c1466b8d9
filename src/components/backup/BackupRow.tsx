import React from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useBackup } from '@/hooks/backup/useBackupJobs';
import type { BackupScope } from '@/store/library/exportBackup';
import type { FileDestination } from '@/types/files.types';

import { JobRow } from './JobRow';

const BUSY_LABEL = 'Backing up…';

interface BackupRowProps {
  scope: BackupScope;
  /** By default the row shares the file, and Android gets a second row that saves it. */
  destination?: FileDestination;
}

const SaveToFolderRow: React.FC<{ scope: BackupScope }> = ({ scope }) => (
  <JobRow
    job={useBackup(scope, 'folder')}
    icon="folder"
    label="Save to folder"
    detail="The same backup, in a folder you choose"
    busyLabel={BUSY_LABEL}
  />
);

export const BackupRow: React.FC<BackupRowProps> = ({ scope, destination }) => {
  const { pickFolder } = useServices();
  const isSingleProject = scope === 'open' || (scope !== 'all' && 'id' in scope);
  return (
    <>
      <JobRow
        job={useBackup(scope, destination ?? 'share')}
        icon="archive"
        label={isSingleProject ? 'Backup' : 'Back up all projects'}
        detail={isSingleProject ? 'A file that Ambit can restore' : 'One file, with their pictures'}
        busyLabel={BUSY_LABEL}
      />
      {pickFolder && !destination && <SaveToFolderRow scope={scope} />}
    </>
  );
};
