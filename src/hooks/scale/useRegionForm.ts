import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { setScaleRegions } from '@/core/editing/edits';
import {
  createRegionEntry,
  getDiagonalCorners,
  parseRegionEntry,
  type RegionEntry,
} from '@/core/scale/scaleRegions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { ImageSheet, ScaleRegion } from '@/types/drawing.types';
import type { FoundScale } from '@/types/scale.types';

export interface RegionForm {
  sheet: ImageSheet;
  entry: RegionEntry;
  /** Every region but the edited one. */
  otherRegions: ScaleRegion[];
  /** Why "Done" was refused. */
  error: string | null;
  handleChange: (change: Partial<RegionEntry>) => void;
  /** Null starts a new region. */
  handleSelect: (region: ScaleRegion | null) => void;
  handleStatedScale: (stated: FoundScale) => void;
  handleDone: () => void;
  handleDelete: () => void;
}

export function useRegionForm(sheet: ImageSheet): RegionForm {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { newId, decimalMark } = useServices().device;
  const [entry, setEntry] = useState(() => createRegionEntry(sheet, null));
  const [error, setError] = useState<string | null>(null);
  const otherRegions = sheet.scaleRegions.filter(({ id }) => id !== entry.regionId);

  function handleChange(change: Partial<RegionEntry>): void {
    setError(null);
    setEntry((current) => ({ ...current, ...change }));
  }

  function saveRegions(regions: ScaleRegion[]): void {
    store.dispatch(editSheet(setScaleRegions(regions)));
    navigation.popTo('Canvas');
  }

  return {
    sheet,
    entry,
    otherRegions,
    error,
    handleChange,
    handleSelect: (region) => handleChange(createRegionEntry(sheet, region)),
    handleStatedScale({ text, viewports }) {
      const usesViewport = entry.corners.length === 0 && viewports.length === 1;
      handleChange({
        text,
        corners: usesViewport ? getDiagonalCorners(viewports[0]) : entry.corners,
      });
    },
    handleDone() {
      const region = parseRegionEntry(entry, sheet, decimalMark);
      if (!region.ok) return setError(region.reason);
      const id = entry.regionId ?? newId();
      // A second tap during the transition then saves the same region, not another.
      handleChange({ regionId: id });
      saveRegions([...otherRegions, { id, ...region.value }]);
    },
    handleDelete() {
      saveRegions(otherRegions);
      notifyDeletion(store, 'Scale region');
    },
  };
}
