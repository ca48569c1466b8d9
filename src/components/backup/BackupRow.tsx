import React from 'react';

import { useBackup } from '@/hooks/backup/useBackupJobs';
import type { BackupScope } from '@/store/library/exportBackup';

import { JobRow } from './JobRow';

export const BackupRow: React.FC<{ scope: BackupScope }> = ({ scope }) => (
  <JobRow
    job={useBackup(scope)}
    icon="archive"
    label={scope === 'all' ? 'Back up all projects' : 'Backup'}
    detail={scope === 'all' ? 'One file, with their pictures' : 'A file that Ambit can restore'}
    busyLabel="Backing up…"
  />
);
