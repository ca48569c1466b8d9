import { useState } from 'react';

import { openingEntries } from '@/core/scale/openingEntries';
import { PROPOSE_SCALE } from '@/core/scale/proposeScale';
import { useScaleSharing, type ScaleSharing } from '@/hooks/sheets/useScaleSharing';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { setSheetScale } from '@/store/editor/setSheetScale';
import type { ImageSheet } from '@/types/drawing.types';
import type { ImageSource } from '@/types/pictures.types';
import type { Scale, ScaleEntry, ScaleMethod, ScaleWay } from '@/types/scale.types';
import type { Parsed } from '@/types/units.types';

export interface ScaleForm {
  image: ImageSource;
  hasRegions: boolean;
  way: ScaleWay;
  sharing: ScaleSharing;
  entry: ScaleEntry;
  /** What "Done" would store. While checking, that is the last other tab's scale. */
  proposal: Parsed<Scale>;
  /** Why "Done" was refused. */
  refusal: string | null;
  /** What a method would make of this tab's entry, with changes that are not stored yet. */
  propose: (method: ScaleMethod, change?: Partial<ScaleEntry>) => Parsed<Scale>;
  handleWay: (way: ScaleWay) => void;
  handleEntry: (change: Partial<ScaleEntry>) => void;
  handleAccept: (proposal: Parsed<Scale>) => void;
  handleLeave: () => void;
}

export function useScaleForm(sheet: ImageSheet): ScaleForm {
  const { image, scale } = sheet;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const notation = useNotation();
  const [opening] = useState(() => openingEntries(sheet, notation));
  const [entries, setEntries] = useState(opening);
  const [method, setMethod] = useState<ScaleMethod>(scale?.method ?? 'line');
  const [isChecking, setChecking] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const sharing = useScaleSharing(sheet, method);

  const way = isChecking ? 'check' : method;
  const typed = PROPOSE_SCALE[method](entries[method], image, notation.decimalMark);
  // The stored scale has more digits than its tab shows.
  const keepsStored = scale?.method === method && entries[method] === opening[method];
  const handleLeave = (): void => navigation.popTo('Canvas');

  return {
    image,
    hasRegions: sheet.scaleRegions.length > 0,
    way,
    sharing,
    entry: entries[way],
    proposal:
      scale && (keepsStored || (isChecking && !typed.ok)) ? { ok: true, value: scale } : typed,
    refusal,
    propose: (by, change) =>
      PROPOSE_SCALE[by]({ ...entries[way], ...change }, image, notation.decimalMark),
    handleWay(next) {
      setRefusal(null);
      setChecking(next === 'check');
      if (next !== 'check') setMethod(next);
    },
    handleEntry(change) {
      setRefusal(null);
      setEntries((all) => ({ ...all, [way]: { ...all[way], ...change } }));
    },
    handleAccept(proposal) {
      if (!proposal.ok) return setRefusal(proposal.reason);
      dispatch(setSheetScale(proposal.value));
      void sharing.handleScaleSet(proposal.value);
      handleLeave();
    },
    handleLeave,
  };
}
