import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useLingering } from '@/hooks/useLingering';
import type { Fix } from '@/types/basemap.types';

/** A fix that comes sooner than this needs no dialog. */
const UNNOTICED_WAIT_MS = 400;

export interface FixRequest {
  /** The user has asked, and no fix has been good enough yet. */
  isHeldUp: boolean;
  handleAsk: () => void;
  handleTake: (fix: Fix) => void;
  handleCancel: () => void;
}

/** Each ask ends in at most one `onFix`. The receiver stays on until the screen is left. */
export function useFixRequest(
  onFix: (fix: Fix) => void,
  isGoodEnough: (fix: Fix) => boolean = () => true,
): FixRequest {
  const { locator } = useServices();
  const [isWaiting, setWaiting] = useState(false);
  const hasJustAsked = useLingering(!isWaiting, UNNOTICED_WAIT_MS);

  function handleTake(fix: Fix): void {
    setWaiting(false);
    onFix(fix);
  }

  function takeIfGood(): boolean {
    const { fix } = locator.get();
    const isGood = fix !== null && isGoodEnough(fix);
    if (isGood) handleTake(fix);
    return isGood;
  }

  const handleNews = useEffectEvent(takeIfGood);
  useEffect(() => {
    if (!isWaiting) return;
    const stop = locator.subscribe(() => {
      if (handleNews()) stop();
    });
    locator.start();
    return stop;
  }, [isWaiting, locator]);

  useEffect(() => locator.stop, [locator]);

  return {
    isHeldUp: isWaiting && !hasJustAsked,
    handleAsk: () => setWaiting(!takeIfGood()),
    handleTake,
    handleCancel() {
      setWaiting(false);
      if (!locator.get().fix) locator.stop();
    },
  };
}
