import { useState } from 'react';

import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { createExportFiles, type Extension } from '@/core/exchange/exportFormats';
import { useNotation } from '@/hooks/useNotation';
import { useTask, type RunningTask } from '@/hooks/useTask';
import type { ExportOptions } from '@/types/exchange.types';
import type { DeliveryStatus, FileDestination } from '@/types/files.types';
import type { TaskContext } from '@/types/tasks.types';

import { useFileDestination } from './useFileDestination';

export type ExportStatus =
  | { extension: Extension; state: 'working' | 'failed' }
  | { extension: Extension; state: DeliveryStatus; fileNames: string[] };

export interface Exporter {
  /** Of the latest export. Null after a cancellation. */
  status: ExportStatus | null;
  runningTask: RunningTask | null;
  handleExport: (extension: Extension) => Promise<void>;
}

export function useExport(destination: FileDestination, options: ExportOptions = {}): Exporter {
  const services = useServices();
  const project = useOpenProject();
  const { sheet } = useEditState();
  const notation = useNotation();
  const openDestination = useFileDestination();
  const { runningTask, runTask } = useTask();
  const [status, setStatus] = useState<ExportStatus | null>(null);

  async function sendFiles(extension: Extension, task: TaskContext): Promise<ExportStatus | null> {
    const sendFile = await openDestination(destination);
    if (!sendFile) return null;
    const madeAt = services.device.now();
    const job = { ...services, ...options, project, sheet, notation, madeAt, task };
    const files = await createExportFiles(extension, job);
    let state: DeliveryStatus = 'saved';
    for (const file of files) {
      await task.checkpoint();
      state = await sendFile(file);
    }
    return { extension, state, fileNames: files.map(({ name }) => name) };
  }

  async function handleExport(extension: Extension): Promise<void> {
    setStatus({ extension, state: 'working' });
    const exporting = runTask((task) =>
      sendFiles(extension, task).catch((): ExportStatus | null =>
        // After Cancel, a service rejects with an error of its own.
        task.signal.aborted ? null : { extension, state: 'failed' },
      ),
    );
    setStatus(await exporting);
  }

  return { status, runningTask, handleExport };
}
