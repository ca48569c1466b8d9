import React from 'react';

import { AlertText } from '@/components/shared/AlertText';
import type { IconName } from '@/components/shared/Icon';
import { MenuRow } from '@/components/shared/MenuRow';
import { Progress } from '@/components/shared/Progress';
import type { BackupJob } from '@/hooks/backup/useBackupJobs';
import { palette } from '@/theme';

interface JobRowProps {
  job: BackupJob;
  label: string;
  detail: string;
  busyLabel: string;
  icon: IconName;
}

/** Reports in place, since a phone hides toasts behind an open dialog. */
export const JobRow: React.FC<JobRowProps> = ({ job, busyLabel, ...row }) => (
  <>
    {job.progress ? (
      <Progress label={busyLabel} {...job.progress} />
    ) : (
      <MenuRow {...row} onPress={job.handleStart} />
    )}
    {job.outcome && (
      <AlertText
        variant="secondary"
        message={job.outcome.message}
        color={job.outcome.isError ? palette.errorOnNavy : palette.successOnNavy}
      />
    )}
  </>
);
