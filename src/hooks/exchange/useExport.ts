import { useState } from 'react';

import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { exportFile, type Extension } from '@/core/exchange/exportFormats';
import { useNotation } from '@/hooks/useNotation';
import { useTask, type RunningTask } from '@/hooks/useTask';
import type { DeliveryStatus, FileDestination } from '@/types/files.types';

import { useFileDestination } from './useFileDestination';

export type ExportStatus =
  | { extension: Extension; state: 'working' | 'failed' }
  | { extension: Extension; state: DeliveryStatus; fileName: string };

export interface Exporter {
  /** Of the latest export. Null after a cancellation. */
  status: ExportStatus | null;
  runningTask: RunningTask | null;
  handleExport: (extension: Extension) => Promise<void>;
}

export function useExport(destination: FileDestination): Exporter {
  const services = useServices();
  const project = useOpenProject();
  const { sheet } = useEditState();
  const notation = useNotation();
  const openDestination = useFileDestination();
  const { runningTask, runTask } = useTask();
  const [status, setStatus] = useState<ExportStatus | null>(null);

  async function handleExport(extension: Extension): Promise<void> {
    setStatus({ extension, state: 'working' });
    const exporting = runTask(async (task): Promise<ExportStatus | null> => {
      const sendFile = await openDestination(destination);
      if (!sendFile) return null;
      const job = { ...services, project, sheet, notation, madeAt: services.device.now() };
      const file = await exportFile(extension, job);
      await task.checkpoint();
      return { extension, state: await sendFile(file), fileName: file.name };
    });
    setStatus(await exporting.catch(() => ({ extension, state: 'failed' }) as const));
  }

  return { status, runningTask, handleExport };
}
