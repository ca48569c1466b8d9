import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { exportFile, type Extension } from '@/core/exchange/exportFormats';
import { useNotation } from '@/hooks/useNotation';

import { afterPaint } from './afterPaint';

export type ExportStatus =
  | { extension: Extension; state: 'working' | 'failed' }
  | { extension: Extension; state: 'made'; fileName: string };

interface Exporter {
  /** Of the latest export. */
  status: ExportStatus | null;
  handleExport: (extension: Extension) => Promise<void>;
}

export function useExport(): Exporter {
  const services = useServices();
  const project = useOpenProject();
  const { sheet } = useEditState();
  const notation = useNotation();
  const [status, setStatus] = useState<ExportStatus | null>(null);

  async function handleExport(extension: Extension): Promise<void> {
    setStatus({ extension, state: 'working' });
    try {
      await afterPaint();
      const job = { ...services, project, sheet, notation, madeAt: services.device.now() };
      const file = await exportFile(extension, job);
      await services.shareFile(file);
      setStatus({ extension, state: 'made', fileName: file.name });
    } catch {
      setStatus({ extension, state: 'failed' });
    }
  }

  return { status, handleExport };
}
