import { useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import type { MeasurementResult } from '@/core/constraints/applyMeasurement';
import { focusedLayer } from '@/core/drawing/editState';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { useAppStore } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { selectActiveSheet } from '@/store/editor/editorSelectors';
import type { Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';

export type Conflict = Extract<MeasurementResult, { ok: false }>;

const LOAD_FAILURE: Conflict = { ok: false, reason: "That couldn't be worked out. Try again." };

interface MeasurementApplier {
  /** Why the last measurement was not applied. It lasts until the layer changes. */
  conflict: Conflict | null;
  applyMeasurement: (measurement: Measurement, followsSketch?: boolean) => Promise<void>;
  clearConflict: () => void;
}

/** Adjusts the focused layer to a measurement with the solver, and passes it to `onSolved`. */
export function useApplyMeasurement(onSolved: (layer: Layer) => void): MeasurementApplier {
  const store = useAppStore();
  const notation = useNotation();
  const editState = useEditState();
  const layer = focusedLayer(editState);
  const [failure, setFailure] = useState<{ layer: Layer; conflict: Conflict } | null>(null);

  return {
    conflict: failure?.layer === layer ? failure.conflict : null,
    async applyMeasurement(measurement, followsSketch) {
      const solver = await import('@/core/constraints/solver').catch(() => null);
      // The layer may have been edited while the solver was loading.
      if (!selectActiveSheet(store.getState())?.layers.includes(layer)) return;
      const surface = getLayerSurface(editState.sheet, layer);
      const options = { notation, followsSketch };
      const result = solver?.applyMeasurement(surface, layer, measurement, options) ?? LOAD_FAILURE;
      setFailure(result.ok ? null : { layer, conflict: result });
      if (result.ok) onSolved(result.value);
    },
    clearConflict: () => setFailure(null),
  };
}
