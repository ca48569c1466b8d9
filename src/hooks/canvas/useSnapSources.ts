import { useEffect, useMemo, useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { createLayerSource } from '@/core/editing/snapping/layerSource';
import { isAcrossGap } from '@/core/editing/snapping/visibleGap';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { LuminanceLevel, SnapSource } from '@/types/snap.types';

/** Null until the picture named `localUri` has been read. */
function useLuminanceLevels(localUri: string | null): LuminanceLevel[] | null {
  const { readLuminanceLevels } = useServices();
  const [loaded, setLoaded] = useState<{ localUri: string; levels: LuminanceLevel[] }>();

  useEffect(() => {
    if (localUri === null) return;
    const request = new AbortController();
    readLuminanceLevels(localUri, { signal: request.signal }).then(
      (levels) => setLoaded({ localUri, levels }),
      // Without levels, snapping keeps to a distance that cannot hold a wall.
      () => {},
    );
    return () => request.abort();
  }, [localUri, readLuminanceLevels]);

  return loaded?.localUri === localUri ? loaded.levels : null;
}

/** What points snap to on the active sheet, highest rank first. */
export function useSnapSources(): readonly SnapSource[] {
  const { sheet } = useEditState();
  const { snapToShapes } = useAppSelector(selectPreferences);
  const localUri = snapToShapes && sheet.source === 'image' ? sheet.image.localUri : null;
  const levels = useLuminanceLevels(localUri);

  return useMemo(() => {
    // Map imagery may not be analysed.
    const layerSource =
      localUri === null
        ? createLayerSource()
        : createLayerSource((target, query) => isAcrossGap(levels, target, query));
    return [layerSource];
  }, [localUri, levels]);
}
