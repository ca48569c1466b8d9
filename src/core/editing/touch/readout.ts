import { focusedLayer } from '@/core/drawing/editState';
import { metresPerUnit } from '@/core/measure/outline';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { formatMeasuredLength, formatNumber } from '@/core/units/format';
import type { ToolContext, EditState } from '@/types/editing.types';

/**
 * Formats `length`, which was measured on the context's surface, at the scale of the layer that
 * `draftState` focuses. It is in pixels until the picture has a scale.
 */
export function liveLength(
  length: number,
  draftState: EditState,
  { surface, notation }: ToolContext,
): string {
  if (!surface.hasScale) return `${formatNumber(length, notation.decimalMark)} px`;
  const layerSurface = getLayerSurface(draftState.sheet, focusedLayer(draftState));
  const metres = length * (metresPerUnit(layerSurface) / metresPerUnit(surface));
  return formatMeasuredLength(metres, notation);
}
