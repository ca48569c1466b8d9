import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/controllers/toasts/notify';
import { useFileDestination } from '@/hooks/exchange/useFileDestination';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useTask, type RunningTask } from '@/hooks/useTask';
import {
  describeBackup,
  describeBackupError,
  describeRestore,
  describeRestoreError,
  type Outcome,
} from '@/store/library/backupMessages';
import { exportBackup, type BackupScope } from '@/store/library/exportBackup';
import { restoreBackup } from '@/store/library/restoreBackup';
import type { FileDestination, PickedFile } from '@/types/files.types';

/** Mail apps and cloud drives label a zip in any of these ways. */
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export interface BackupJob {
  runningTask: RunningTask | null;
  /** Null before the first run, and after a cancellation. */
  outcome: Outcome | null;
  handleStart: () => Promise<void>;
}

function useOutcome(
  run: () => Promise<Outcome | null>,
  describeError: (error: unknown) => string,
): Omit<BackupJob, 'runningTask'> {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  async function handleStart(): Promise<void> {
    setOutcome(null);
    try {
      setOutcome(await run());
    } catch (error) {
      setOutcome({ message: describeError(error), severity: 'error' });
    }
  }
  return { outcome, handleStart };
}

export function useBackup(scope: BackupScope, destination: FileDestination): BackupJob {
  const dispatch = useAppDispatch();
  const openDestination = useFileDestination();
  const { runningTask, runTask } = useTask();
  const runBackup = (): Promise<Outcome | null> =>
    runTask(async (task) => {
      const sendFile = await openDestination(destination);
      return sendFile && describeBackup(await dispatch(exportBackup(scope, sendFile, task)));
    });
  return { runningTask, ...useOutcome(runBackup, describeBackupError) };
}

/** Asks the user for a file, unless `givenFile` is one. */
export function useRestore(ownerId: string, givenFile?: PickedFile): BackupJob {
  const dispatch = useAppDispatch();
  const { pickDocument } = useServices();
  const { runningTask, runTask } = useTask();
  async function runRestore(): Promise<Outcome | null> {
    const file = givenFile ?? (await pickDocument(ZIP_TYPES));
    if (!file) return null;
    const restoring = runTask((task) => dispatch(restoreBackup(file, ownerId, task)));
    const report = await (givenFile ? restoring : restoring.finally(file.discard));
    // A toast, because leaving the screen also cancels.
    if (!report) notify('Restore cancelled. Nothing was changed.');
    return report && describeRestore(report);
  }
  return { runningTask, ...useOutcome(runRestore, describeRestoreError) };
}
