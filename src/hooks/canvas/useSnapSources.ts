import { useMemo } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { createLayerSource } from '@/core/editing/snapping/layerSource';
import { isAcrossGap } from '@/core/editing/snapping/visibleGap';
import { useLuminanceLevels } from '@/hooks/pictures/useLuminanceLevels';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { SnapSource } from '@/types/snap.types';

import { usePlanSnapSource } from './usePlanSnapSource';

/** What points snap to on the active sheet, highest rank first. */
export function useSnapSources(): readonly SnapSource[] {
  const { sheet } = useEditState();
  const { snapToShapes } = useAppSelector(selectPreferences);
  const localUri = snapToShapes && sheet.source === 'image' ? sheet.image.localUri : null;
  const levels = useLuminanceLevels(localUri);
  const planSource = usePlanSnapSource();

  return useMemo(() => {
    // Map imagery may not be analysed.
    const layerSource =
      localUri === null
        ? createLayerSource()
        : createLayerSource((target, query) => isAcrossGap(levels, target, query));
    return planSource ? [planSource, layerSource] : [layerSource];
  }, [localUri, levels, planSource]);
}
