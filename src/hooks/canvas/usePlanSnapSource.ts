import { useEffect, useMemo, useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/controllers/toasts/notify';
import { getPlanPage } from '@/core/plan/getPlanPage';
import { createPlanSource } from '@/core/plan/snapping/createPlanSource';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { PackedSegments } from '@/types/plan.types';
import type { SnapSource } from '@/types/snap.types';

const OVER_LIMIT_MESSAGE =
  'This page has over a million lines, so points won’t snap to them. Auto outline uses its picture instead.';
const TOO_DENSE_MESSAGE =
  'This page’s lines are too dense to find walls in. Auto outline uses its picture instead.';
/** A read fails while a PDF awaits its password, or while a browser cannot fetch the reader. */
const FIRST_RETRY_DELAY_MS = 3000;

interface LoadedIndex {
  pageKey: string;
  lines: PackedSegments | null;
  walls: PackedSegments | null;
}

/** Snaps to the paths of the active sheet's PDF page. Null without one, and until it has been read. */
export function usePlanSnapSource(): SnapSource | null {
  const { indexPlanLines, indexPlanWalls } = useServices();
  const { sheet } = useEditState();
  const { snapToShapes } = useAppSelector(selectPreferences);
  const { uri, page, scale } = (snapToShapes ? getPlanPage(sheet) : null) ?? {};
  const { millimetresPerPixel = 0, isAssumed = true } = scale ?? {};
  const pageKey = `${page} ${uri}`;
  const [index, setIndex] = useState<LoadedIndex>();

  useEffect(() => {
    if (uri === undefined || page === undefined) return;
    const planPage = { uri, page, scale: { millimetresPerPixel, isAssumed } };
    const request = new AbortController();
    const options = { signal: request.signal };
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadIndex(retryDelayMs: number): Promise<void> {
      try {
        const { segments: lines, isOverLimit } = await indexPlanLines(planPage, options);
        if (isOverLimit) notify(OVER_LIMIT_MESSAGE);
        if (!lines) return;
        // The walls take longer to find, so the lines are used in the meantime.
        setIndex({ pageKey, lines, walls: null });
        const walls = await indexPlanWalls(planPage, options);
        if (walls.isOverLimit) notify(TOO_DENSE_MESSAGE);
        setIndex({ pageKey, lines, walls: walls.segments });
      } catch {
        if (!request.signal.aborted)
          retryTimer = setTimeout(() => loadIndex(2 * retryDelayMs), retryDelayMs);
      }
    }

    void loadIndex(FIRST_RETRY_DELAY_MS);
    return () => {
      request.abort();
      clearTimeout(retryTimer);
    };
  }, [uri, page, pageKey, millimetresPerPixel, isAssumed, indexPlanLines, indexPlanWalls]);

  return useMemo(
    () => (index?.pageKey === pageKey ? createPlanSource(index.lines, index.walls) : null),
    [index, pageKey],
  );
}
