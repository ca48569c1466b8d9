import { useEffect, useState } from 'react';

import { getWgs84TotalInSteps, includesMap } from '@/core/results/shapeFigures';
import type { SheetResults } from '@/types/figures.types';

const TIME_SLICE_MS = 12;

/**
 * Returns null until the total is known, and if no sheet is a map. Geodesic areas of thousands of
 * layers take seconds, so they are summed in time slices after the render.
 */
export function useWgs84Total(sheets: SheetResults[]): number | null {
  const [result, setResult] = useState<{ sheets: SheetResults[]; total: number | null } | null>(
    null,
  );

  useEffect(() => {
    if (!includesMap(sheets)) return;
    const steps = getWgs84TotalInSteps(sheets);
    function sumSlice(): void {
      const deadline = performance.now() + TIME_SLICE_MS;
      while (performance.now() < deadline) {
        const step = steps.next();
        if (step.done) return setResult({ sheets, total: step.value });
      }
      timer = setTimeout(sumSlice);
    }
    let timer = setTimeout(sumSlice);
    return () => clearTimeout(timer);
  }, [sheets]);

  return result?.sheets === sheets ? result.total : null;
}
