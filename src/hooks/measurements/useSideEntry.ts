import { useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { appendSide, getEndAzimuth } from '@/core/constraints/appendSide';
import { focusedLayer } from '@/core/drawing/editState';
import { ORIGIN } from '@/core/editing/shapes/directions';
import { canClose, extended } from '@/core/editing/shapes/path';
import { parseBearing } from '@/core/parsing/parseBearing';
import { parseLength } from '@/core/parsing/parseLength';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { formatMeasuredLength } from '@/core/units/format';
import { useCommitLayer } from '@/hooks/editing/useApplyLayer';
import { useNotation } from '@/hooks/useNotation';

import { useFramedLayer } from './useFramedLayer';

/** A typed angle is a turn from the last side's direction, or an azimuth. */
export type AngleMeaning = 'left' | 'right' | 'azimuth';

interface FieldState {
  value: string;
  error: string | null;
}

type Field = FieldState & { onChangeText: (text: string) => void };

interface SideEntry {
  lengthField: Field;
  angleField: Field;
  isQuadrantBearing: boolean;
  /** The formatted length of the side that Close would add. */
  closingLength: string | null;
  handleDirection: (azimuth: number) => void;
  handleAngle: (meaning: AngleMeaning) => void;
}

const EMPTY_FIELD: FieldState = { value: '', error: null };

export function useSideEntry(railWidth: number): SideEntry {
  const { newId } = useServices().device;
  const notation = useNotation();
  const editState = useEditState();
  const commitLayer = useCommitLayer();
  const frameLayer = useFramedLayer(railWidth);
  const [length, setLength] = useState(EMPTY_FIELD);
  const [angle, setAngle] = useState(EMPTY_FIELD);

  const layer = focusedLayer(editState);
  const { vertices } = layer;
  const surface = getLayerSurface(editState.sheet, layer);
  const parsedAngle = parseBearing(angle.value);

  function handleDirection(azimuth: number): void {
    const metres = parseLength(length.value, notation.leadingUnit, notation.decimalMark);
    if (!metres.ok) return setLength({ ...length, error: metres.reason });
    const context = { surface, newId };
    const started = vertices.length > 0 ? layer : extended(context, layer, ORIGIN);
    const result = commitLayer(
      appendSide(context, { ...started, visible: true }, metres.value, azimuth),
    );
    if (!result.ok) return setLength({ ...length, error: result.reason });
    setLength(EMPTY_FIELD);
    frameLayer(result.value);
  }

  function handleAngle(meaning: AngleMeaning): void {
    if (!parsedAngle.ok) return setAngle({ ...angle, error: parsedAngle.reason });
    const { degrees } = parsedAngle.value;
    if (meaning === 'azimuth') return handleDirection(degrees);
    handleDirection(getEndAzimuth(surface, layer) + (meaning === 'left' ? -degrees : degrees));
  }

  const closingMetres = canClose(surface, layer)
    ? surface.distance(vertices[vertices.length - 1], vertices[0])
    : null;
  return {
    lengthField: { ...length, onChangeText: (value) => setLength({ value, error: null }) },
    angleField: { ...angle, onChangeText: (value) => setAngle({ value, error: null }) },
    isQuadrantBearing: parsedAngle.ok && parsedAngle.value.isQuadrantBearing,
    closingLength: closingMetres === null ? null : formatMeasuredLength(closingMetres, notation),
    handleDirection,
    handleAngle,
  };
}
