import { useEffect, useMemo, useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import type * as Solver from '@/core/constraints/solver';
import { focusedLayer } from '@/core/drawing/editState';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { MeasurementPlan } from '@/types/constraints.types';

/** Returns what is left to measure on the focused layer. It is null until the solver has loaded. */
export function useMeasurementPlan(): MeasurementPlan | null {
  const editState = useEditState();
  const layer = focusedLayer(editState);
  const surface = getLayerSurface(editState.sheet, layer);
  const [solver, setSolver] = useState<typeof Solver | null>(null);
  useEffect(() => {
    // The plan is only advice. A failed load is reported when a value is applied.
    import('@/core/constraints/solver').then(setSolver, () => undefined);
  }, []);
  return useMemo(() => solver?.planMeasurements(surface, layer) ?? null, [solver, surface, layer]);
}
