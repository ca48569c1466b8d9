import { useEffect, useState } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/core/editing/touch/doubleTap';

/** State that resets to null after the double-tap timeout, for buttons that a press replaces. */
export function useRecentPress<Press>(): [
  recentPress: Press | null,
  recordPress: (press: Press) => void,
] {
  const [recentPress, setRecentPress] = useState<Press | null>(null);
  useEffect(() => {
    if (recentPress === null) return;
    const timer = setTimeout(() => setRecentPress(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [recentPress]);
  return [recentPress, setRecentPress];
}
