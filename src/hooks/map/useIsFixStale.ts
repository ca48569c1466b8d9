import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { MAX_FIX_AGE_MS } from '@/core/position/judgeFix';
import type { Fix } from '@/types/basemap.types';

/** Renders again when `fix` becomes stale, because a receiver that loses its signal says nothing. */
export function useIsFixStale(fix: Fix | null): boolean {
  const { now } = useServices().device;
  const [staleFix, setStaleFix] = useState<Fix | null>(null);
  useEffect(() => {
    if (!fix) return;
    const remainingMs = fix.takenAt + MAX_FIX_AGE_MS - now().getTime();
    const timer = setTimeout(() => setStaleFix(fix), Math.max(0, remainingMs));
    return () => clearTimeout(timer);
  }, [fix, now]);
  return fix !== null && fix === staleFix;
}
