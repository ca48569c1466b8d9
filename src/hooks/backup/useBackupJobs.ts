import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { afterPaint } from '@/hooks/exchange/afterPaint';
import { useAppDispatch } from '@/hooks/useAppStore';
import { exportBackup, type BackupScope } from '@/store/library/exportBackup';
import { restoreBackup } from '@/store/library/restoreBackup';

import { describeBackup, describeRestore, type Outcome } from './backupMessages';

/** Mail apps and cloud drives label a zip in any of these ways. */
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export interface BackupJob {
  /** Null while nothing runs. */
  progress: { fraction?: number } | null;
  outcome: Outcome | null;
  handleStart: () => Promise<void>;
}

type Run = (showProgress: (fraction?: number) => void) => Promise<Outcome | null>;

function useJob(failure: string, run: Run): BackupJob {
  const [progress, setProgress] = useState<BackupJob['progress']>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function handleStart(): Promise<void> {
    setOutcome(null);
    const running = run((fraction) => setProgress({ fraction }));
    setOutcome(await running.catch(() => ({ message: failure, isError: true })));
    setProgress(null);
  }

  return { progress, outcome, handleStart };
}

export function useBackup(scope: BackupScope): BackupJob {
  const dispatch = useAppDispatch();
  return useJob(
    "Couldn't make the backup. Free some space and try again.",
    async (showProgress) => {
      showProgress();
      await afterPaint();
      return describeBackup(await dispatch(exportBackup(scope, showProgress)));
    },
  );
}

export function useRestore(ownerId: string): BackupJob {
  const dispatch = useAppDispatch();
  const { pickDocument } = useServices();
  return useJob(
    "Couldn't restore the backup. Free some space and try again.",
    async (showProgress) => {
      const file = await pickDocument(ZIP_TYPES);
      if (!file) return null;
      showProgress();
      await afterPaint();
      const restored = await dispatch(restoreBackup(file, ownerId)).finally(file.discard);
      return restored.ok
        ? describeRestore(restored.value)
        : { message: `${restored.reason} Nothing was changed.`, isError: true };
    },
  );
}
