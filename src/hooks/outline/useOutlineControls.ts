import { useEffect } from 'react';

import { useSignalPart } from '@/hooks/useSignal';
import type { Outliner, OutlinerState } from '@/types/outliner.types';

import { useOutliner } from './useOutliner';

type ControlState = Pick<
  OutlinerState,
  'settings' | 'notice' | 'question' | 'review' | 'isAdjusting'
>;

/** Activates the outliner. It omits `isBusy`, which changes twice on every tap. */
export function useOutlineControls(): ControlState & { outliner: Outliner } {
  const outliner = useOutliner();
  useEffect(() => outliner.activate(), [outliner]);
  return {
    outliner,
    settings: useSignalPart(outliner.state, ({ settings }) => settings),
    notice: useSignalPart(outliner.state, ({ notice }) => notice),
    question: useSignalPart(outliner.state, ({ question }) => question),
    review: useSignalPart(outliner.state, ({ review }) => review),
    isAdjusting: useSignalPart(outliner.state, ({ isAdjusting }) => isAdjusting),
  };
}
