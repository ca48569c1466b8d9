import { BackupError, type BackupErrorKind } from '@/core/backup/backupFormat';
import { counted } from '@/core/exchange/wording';
import { classifySaveError, describeSaveFailure } from '@/core/storage/saveFailure';
import type { BackupReport } from './exportBackup';
import type { RestoreReport } from './restoreBackup';

export interface Outcome {
  message: string;
  severity: 'success' | 'warning' | 'error';
}

const RESTORE_ERRORS: Record<BackupErrorKind, string> = {
  foreign: "This file isn't an Ambit backup.",
  tooLarge: 'This file is larger than a backup can be.',
  newer: 'This backup is from a newer version of Ambit. Update the app to restore it.',
  damaged: 'This backup is damaged or incomplete. Try another copy of it.',
};

const formatProjectCount = (count: number): string => counted(count, 'project');

const joinSentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

function describeDelivery({ projectCount, fileCount, delivery }: BackupReport): string {
  const projects = formatProjectCount(projectCount);
  if (delivery === 'unconfirmed') {
    const files = fileCount === 1 ? 'the file' : `all ${fileCount} files`;
    return `Check that ${files} arrived: Ambit can't tell. If you cancelled, there is no backup of your ${projects}.`;
  }
  return fileCount === 1
    ? `The backup holds ${projects}. Keep it somewhere other than this device.`
    : `The backup holds ${projects}. It is in ${fileCount} files, so keep them all.`;
}

export function describeBackup(report: BackupReport): Outcome {
  const { projectCount, unreadCount, withoutPictureCount, profileStatus, delivery } = report;
  const message = joinSentences(
    projectCount + unreadCount === 0 && 'There are no projects to back up yet.',
    projectCount > 0 && describeDelivery(report),
    profileStatus === 'included' && 'The backup has your saved materials and business details.',
    profileStatus === 'unread' && "Your saved materials and business details couldn't be read.",
    unreadCount > 0 && `It leaves out ${formatProjectCount(unreadCount)} that couldn't be read.`,
    withoutPictureCount > 0 &&
      `A picture is missing from ${formatProjectCount(withoutPictureCount)}.`,
  );
  if (unreadCount + withoutPictureCount > 0 || profileStatus === 'unread')
    return { message, severity: 'error' };
  return { message, severity: delivery === 'saved' ? 'success' : 'warning' };
}

export function describeRestore({
  restoredCount,
  alreadyHereCount,
  hasProfile,
}: RestoreReport): Outcome {
  const message = joinSentences(
    restoredCount > 0 && `Restored ${formatProjectCount(restoredCount)}.`,
    alreadyHereCount > 0 &&
      `Skipped ${formatProjectCount(alreadyHereCount)} that you already have.`,
    hasProfile === true && 'Added any saved materials and business details that you lacked.',
  );
  return { message, severity: 'success' };
}

export const describeBackupError = (error: unknown): string =>
  error instanceof BackupError
    ? "Couldn't make the backup. A project is larger than a backup can be."
    : `Couldn't make the backup. ${describeSaveFailure(classifySaveError(error))}`;

export const describeRestoreError = (error: unknown): string =>
  error instanceof BackupError
    ? `${RESTORE_ERRORS[error.kind]} Nothing was changed.`
    : `Couldn't restore the backup. ${describeSaveFailure(classifySaveError(error))}`;
