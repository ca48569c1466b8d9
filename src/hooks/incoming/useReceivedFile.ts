import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { classifyFile, type FileKind } from '@/core/incoming/classifyFile';
import type { PickedFile } from '@/types/files.types';

type ReceivedFile = { kind: 'loading' | 'unreadable' } | { kind: FileKind; file: PickedFile };

/** Keeps a copy of the file at `url` for as long as the component is mounted. */
export function useReceivedFile(url: string): ReceivedFile {
  const { incomingFiles } = useServices();
  const [received, setReceived] = useState<ReceivedFile>({ kind: 'loading' });

  useEffect(() => {
    if (!incomingFiles) return;
    const pendingFile = incomingFiles.receive(url);
    pendingFile
      .then(async (file) => setReceived({ kind: await classifyFile(file), file }))
      .catch(() => setReceived({ kind: 'unreadable' }));
    // A copy that cannot be deleted now is deleted at the next launch.
    return () => void pendingFile.then((file) => file.discard()).catch(() => undefined);
  }, [incomingFiles, url]);

  return received;
}
