import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LuminanceLevel } from '@/types/snap.types';

/** Snapping and the contrast control ask for one picture together, and share the read. */
const pendingReads = new Map<string, Promise<LuminanceLevel[]>>();

/** Null until the picture named `localUri` has been read, and if it cannot be. */
export function useLuminanceLevels(localUri: string | null): LuminanceLevel[] | null {
  const { readLuminanceLevels } = useServices();
  const [loaded, setLoaded] = useState<{ localUri: string; levels: LuminanceLevel[] }>();

  useEffect(() => {
    if (localUri === null) return;
    let isCurrent = true;
    const read =
      pendingReads.get(localUri) ??
      readLuminanceLevels(localUri).finally(() => pendingReads.delete(localUri));
    pendingReads.set(localUri, read);
    read.then(
      (levels) => isCurrent && setLoaded({ localUri, levels }),
      () => null,
    );
    return () => void (isCurrent = false);
  }, [localUri, readLuminanceLevels]);

  return loaded?.localUri === localUri ? loaded.levels : null;
}
