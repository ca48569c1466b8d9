import { counted } from '@/core/exchange/wording';
import type { BackupReport } from '@/store/library/exportBackup';
import type { RestoreReport } from '@/store/library/restoreBackup';

export interface Outcome {
  message: string;
  isError: boolean;
}

const formatProjectCount = (count: number): string => counted(count, 'project');

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

export function describeBackup(report: BackupReport): Outcome {
  const { projectCount, fileCount, unreadCount, withoutPictureCount } = report;
  const message = sentences(
    projectCount + unreadCount === 0 && 'There are no projects to back up yet.',
    projectCount > 0 && `The backup holds ${formatProjectCount(projectCount)}.`,
    fileCount === 1 && 'Keep it somewhere other than this device.',
    fileCount > 1 && `It is in ${fileCount} files, so keep them all.`,
    unreadCount > 0 && `It leaves out ${formatProjectCount(unreadCount)} that couldn't be read.`,
    withoutPictureCount > 0 &&
      `A picture is missing from ${formatProjectCount(withoutPictureCount)}.`,
  );
  return { message, isError: unreadCount + withoutPictureCount > 0 };
}

export function describeRestore({ restoredCount, alreadyHereCount }: RestoreReport): Outcome {
  const message = sentences(
    restoredCount > 0 && `Restored ${formatProjectCount(restoredCount)}.`,
    alreadyHereCount > 0 &&
      `Skipped ${formatProjectCount(alreadyHereCount)} that you already have.`,
  );
  return { message, isError: false };
}
