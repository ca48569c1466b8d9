import React from 'react';

import { AlertText } from '@/components/shared/AlertText';
import type { IconName } from '@/components/shared/Icon';
import { MenuRow } from '@/components/shared/MenuRow';
import { TaskProgress } from '@/components/shared/TaskProgress';
import type { BackupJob } from '@/hooks/backup/useBackupJobs';
import { palette } from '@/theme';

const SEVERITY_COLORS = {
  success: palette.successOnNavy,
  warning: palette.action,
  error: palette.errorOnNavy,
} as const;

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
    {job.runningTask ? (
      <TaskProgress label={busyLabel} {...job.runningTask} />
    ) : (
      <MenuRow {...row} onPress={job.handleStart} />
    )}
    {job.outcome && (
      <AlertText
        variant="secondary"
        message={job.outcome.message}
        color={SEVERITY_COLORS[job.outcome.severity]}
      />
    )}
  </>
);
