import { useEffect, useState } from 'react';

import { useSignal } from '@/hooks/useSignal';
import type { Outliner } from '@/controllers/outline/createOutliner';
import type { OutlinerState } from '@/types/outliner.types';

import { useOutliner } from './useOutliner';

const SLOW_AFTER_MS = 400;

interface OutlineControlState extends OutlinerState {
  outliner: Outliner;
  isSlow: boolean;
}

export function useOutlineControls(): OutlineControlState {
  const outliner = useOutliner();
  const state = useSignal(outliner.state);
  const [isSlow, setSlow] = useState(false);

  useEffect(() => outliner.activate(), [outliner]);

  useEffect(() => {
    if (!state.isBusy) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [state.isBusy]);

  return { ...state, outliner, isSlow };
}
