import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useLingering } from '@/hooks/useLingering';
import { useSignalPart } from '@/hooks/useSignal';
import type { Fix } from '@/types/basemap.types';

/** A fix that comes sooner than this needs no dialog. */
const UNNOTICED_WAIT_MS = 400;
/** Receivers report shorter losses between two good fixes. */
const SIGNAL_LOSS_TIMEOUT_MS = 250;

interface FixRequestOptions {
  isGoodEnough?: (fix: Fix) => boolean;
  /** A user without a signal walks off to find one, so the next fix is of another place. */
  expiresWithoutSignal?: boolean;
}

export interface FixRequest {
  /** The user has asked, and no fix has been taken yet. */
  isHeldUp: boolean;
  /** No fix is taken until the user asks again. */
  isExpired: boolean;
  handleAsk: () => void;
  handleTake: (fix: Fix) => void;
  handleCancel: () => void;
}

/** Each ask ends in at most one `onFix`. The receiver stays on until the screen is left. */
export function useFixRequest(
  onFix: (fix: Fix) => void,
  { isGoodEnough = () => true, expiresWithoutSignal = false }: FixRequestOptions = {},
): FixRequest {
  const { locator } = useServices();
  const [status, setStatus] = useState<'idle' | 'waiting' | 'expired'>('idle');
  const isWaiting = status === 'waiting';
  const hasJustAsked = useLingering(status === 'idle', UNNOTICED_WAIT_MS);
  const hasNoSignal = useSignalPart(locator, ({ problem }) => problem === 'unavailable');

  function handleTake(fix: Fix): void {
    setStatus('idle');
    onFix(fix);
  }

  function takeIfGood(): boolean {
    const { fix } = locator.get();
    const isGood = fix !== null && isGoodEnough(fix);
    if (isGood) handleTake(fix);
    return isGood;
  }

  const handleLocatorChange = useEffectEvent(takeIfGood);
  useEffect(() => {
    if (!isWaiting) return;
    const unsubscribe = locator.subscribe(() => {
      if (handleLocatorChange()) unsubscribe();
    });
    locator.start();
    return unsubscribe;
  }, [isWaiting, locator]);

  useEffect(() => {
    if (!isWaiting || !hasNoSignal || !expiresWithoutSignal) return;
    const timer = setTimeout(() => setStatus('expired'), SIGNAL_LOSS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, hasNoSignal, expiresWithoutSignal]);

  useEffect(() => locator.stop, [locator]);

  return {
    isHeldUp: status !== 'idle' && !hasJustAsked,
    isExpired: status === 'expired',
    handleAsk() {
      if (isWaiting) locator.start();
      else if (!takeIfGood()) setStatus('waiting');
    },
    handleTake,
    handleCancel() {
      setStatus('idle');
      if (!locator.get().fix) locator.stop();
    },
  };
}
