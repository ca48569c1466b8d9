import { useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { getDimensionKey, measureDimension } from '@/core/constraints/dimensions';
import { getMeasurements, releaseDimension } from '@/core/constraints/measurements';
import { createAngleMeasurement, formatMeasurement } from '@/core/constraints/wording';
import { focusedLayer } from '@/core/drawing/editState';
import { parseBearing } from '@/core/parsing/parseBearing';
import { parseLength } from '@/core/parsing/parseLength';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { useCommitLayer } from '@/hooks/editing/useApplyLayer';
import { useNotation } from '@/hooks/useNotation';
import type { Dimension, Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Parsed } from '@/types/units.types';

import { useApplyMeasurement, type Conflict } from './useApplyMeasurement';
import { useFramedLayer } from './useFramedLayer';

interface DimensionEntry {
  field: { value: string; error: string | null; onChangeText: (text: string) => void };
  /** The dimension's formatted value in the drawing. */
  currentValue: string;
  isTyped: boolean;
  conflict: Conflict | null;
  handleApply: () => void;
  handleCommit: (layer: Layer) => void;
  handleRelease: () => void;
}

/** The field for `dimension` of the focused layer. It empties when `dimension` changes. */
export function useDimensionEntry(dimension: Dimension, railWidth: number): DimensionEntry {
  const notation = useNotation();
  const editState = useEditState();
  const commitLayer = useCommitLayer();
  const frameLayer = useFramedLayer(railWidth);
  const key = getDimensionKey(dimension);
  const emptyEntry = { key, value: '', error: null as string | null };
  const [storedEntry, setEntry] = useState(emptyEntry);
  const entry = storedEntry.key === key ? storedEntry : emptyEntry;
  const layer = focusedLayer(editState);
  const surface = getLayerSurface(editState.sheet, layer);

  function handleCommit(adjusted: Layer): void {
    const result = commitLayer({ ok: true, value: adjusted });
    setEntry(result.ok ? emptyEntry : { ...entry, error: result.reason });
    if (result.ok) frameLayer(adjusted);
  }
  const { conflict, applyMeasurement, clearConflict } = useApplyMeasurement(handleCommit);

  function parseMeasurement(): Parsed<Measurement> {
    if (dimension.kind !== 'angle') {
      const metres = parseLength(entry.value, notation.leadingUnit, notation.decimalMark);
      return metres.ok ? { ok: true, value: { ...dimension, value: metres.value } } : metres;
    }
    const angle = parseBearing(entry.value);
    if (!angle.ok) return angle;
    const { degrees, isQuadrantBearing } = angle.value;
    return isQuadrantBearing || degrees === 0 || degrees >= 360
      ? { ok: false, reason: 'Enter an angle between 0° and 360°' }
      : { ok: true, value: createAngleMeasurement(surface, layer, dimension, degrees) };
  }

  const current = { ...dimension, value: measureDimension(surface, layer, dimension) };
  return {
    field: {
      value: entry.value,
      error: entry.error,
      onChangeText(value) {
        setEntry({ ...emptyEntry, value });
        clearConflict();
      },
    },
    currentValue: formatMeasurement(surface, layer, current, notation),
    isTyped: getMeasurements(surface, layer).some((typed) => getDimensionKey(typed) === key),
    conflict: entry === storedEntry ? conflict : null,
    handleApply() {
      const measurement = parseMeasurement();
      if (!measurement.ok) return setEntry({ ...entry, error: measurement.reason });
      // A sketch on a grid has no true size, while a tracing should stay on its picture.
      void applyMeasurement(measurement.value, editState.sheet.source === 'grid');
    },
    handleCommit,
    handleRelease: () => handleCommit(releaseDimension(surface, layer, dimension)),
  };
}
