import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useEditState } from '@/contexts/EditorContext';
import { useSignal } from '@/hooks/useSignal';

import type { OutlinerState } from './createOutliner';
import { useOutliner } from './useOutliner';

const SLOW_AFTER_MS = 400;

interface OutlineControlState extends OutlinerState {
  isSlow: boolean;
  handleSensitivity: (sensitivity: number) => void;
  handleCancel: () => void;
}

export function useOutlineControls(): OutlineControlState {
  const { prepareOutlines } = useServices();
  const { sheet } = useEditState();
  const outliner = useOutliner();
  const state = useSignal(outliner.state);
  const [isSlow, setSlow] = useState(false);

  // The picture is decoded while the user aims. If that fails, the first tap says so.
  const localUri = sheet.source === 'image' ? sheet.image.localUri : null;
  useEffect(() => {
    if (localUri !== null) prepareOutlines(localUri).catch(() => undefined);
  }, [prepareOutlines, localUri]);

  useEffect(() => {
    if (!state.isBusy) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [state.isBusy]);

  return {
    ...state,
    isSlow,
    handleSensitivity: outliner.setSensitivity,
    handleCancel: outliner.cancel,
  };
}
