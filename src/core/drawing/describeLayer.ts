import { formatArea, formatMeasuredLength } from '@/core/units/format';
import type { Layer } from '@/types/drawing.types';
import type { LayerFigures } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import { isPath } from './layerKinds';

/** The few words under a layer's name. Without a scale there are no figures. */
export function describeLayer(
  layer: Layer,
  figures: LayerFigures | undefined,
  notation: Notation,
): string {
  const { leadingUnit, decimalMark } = notation;
  if (layer.vertices.length === 0) return 'Empty';
  if (!layer.closed && layer.role !== 'ruler') return 'Drawing';
  if (!figures) return 'No scale';
  if (layer.role === 'ruler' && !isPath(layer))
    return formatMeasuredLength(figures.perimeter, notation);
  return layer.role === 'cutout'
    ? `−${formatArea(figures.net, leadingUnit, decimalMark)}`
    : formatArea(figures.net, leadingUnit, decimalMark);
}
