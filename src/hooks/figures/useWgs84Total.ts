import { useEffect, useState } from 'react';

import { includesMap, iterateWgs84Areas } from '@/core/results/shapeFigures';
import type { SheetResults } from '@/types/figures.types';

const TIME_SLICE_MS = 12;

/**
 * Returns null until the total is known, and if no sheet is a map. Geodesic areas of thousands of
 * layers take seconds, so they are summed in time slices after the render.
 */
export function useWgs84Total(sheets: SheetResults[]): number | null {
  const [result, setResult] = useState<{ sheets: SheetResults[]; total: number } | null>(null);

  useEffect(() => {
    if (!includesMap(sheets)) return;
    const areas = iterateWgs84Areas(sheets);
    let total = 0;
    function sumSlice(): void {
      const deadline = performance.now() + TIME_SLICE_MS;
      while (performance.now() < deadline) {
        const next = areas.next();
        if (next.done) return setResult({ sheets, total });
        total += next.value;
      }
      timer = setTimeout(sumSlice);
    }
    let timer = setTimeout(sumSlice);
    return () => clearTimeout(timer);
  }, [sheets]);

  return result?.sheets === sheets ? result.total : null;
}
