import { useEffect } from 'react';

import type { Point } from '@/types/geometry.types';

import { useOutliner } from './useOutliner';

/** Passes a touch's path, in picture pixels, to the outliner. Leaving the Canvas cancels it. */
export function useAutoOutline(): (path: Point[]) => void {
  const { handleTouch, cancel } = useOutliner();
  useEffect(() => cancel, [cancel]);
  return handleTouch;
}
