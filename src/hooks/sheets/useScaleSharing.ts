import { useState } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { notify } from '@/controllers/toasts/notify';
import { counted } from '@/core/exchange/wording';
import { findScalePeers } from '@/core/sheets/shareScale';
import { usePrintedScales } from '@/hooks/scale/usePrintedScales';
import { useAppDispatch } from '@/hooks/useAppStore';
import { shareScale } from '@/store/editor/sheetActions';
import type { ImageSheet } from '@/types/drawing.types';
import type { Scale, ScaleMethod } from '@/types/scale.types';

export interface ScaleSharing {
  /** Null if no other sheet could take the scale. */
  label: string | null;
  isOn: boolean;
  handleToggle: (isOn: boolean) => void;
  handleScaleSet: (scale: Scale) => Promise<void>;
}

/** The option on Set Scale that applies the scale of `sheet` to other sheets too. */
export function useScaleSharing(sheet: ImageSheet, method: ScaleMethod): ScaleSharing {
  const dispatch = useAppDispatch();
  const peers = findScalePeers(sheet, useOpenProject().sheets);
  const printed = usePrintedScales(sheet.image);
  const [choice, setChoice] = useState<boolean | null>(null);

  // A known distance holds for one photo only, so sharing it is never the default.
  const isCalibrated =
    method === 'pixel' || sheet.image.pixelSize !== undefined || printed.scales.length > 0;
  const isOn = peers.length > 0 && (choice ?? (sheet.scale === null && isCalibrated));

  async function handleScaleSet(scale: Scale): Promise<void> {
    if (!isOn) return;
    const sharedCount = await dispatch(shareScale(scale, sheet.image, peers));
    const remainingCount = peers.length - sharedCount;
    notify(
      remainingCount === 0
        ? `Scale set on ${counted(sharedCount + 1, 'sheet')}`
        : `${counted(remainingCount, 'sheet needs its', 'sheets need their')} own scale`,
    );
  }

  return {
    label: peers.length > 0 ? `Use for ${counted(peers.length, 'other sheet')} too` : null,
    isOn,
    handleToggle: setChoice,
    handleScaleSet,
  };
}
