import { isImperial } from '@/constants/units';
import { formatScale } from '@/core/scale/formatScale';
import { getLayerScale } from '@/core/surfaces/layerScale';
import { formatArea, formatLength } from '@/core/units/format';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Figure, LayerFigures } from '@/types/figures.types';
import type { DecimalMark, Notation } from '@/types/units.types';

export const CROSSING_WARNING = 'Shape crosses itself; area may be wrong';
export const MIXED_SCALE_WARNING = 'Shape spans two scales; area may be wrong';
export const NEEDS_SCALE = 'Set scale to see area';

/** Returns the scale that measures `layer`, or null if `sheet` has only one. */
export function formatLayerScale(
  sheet: Sheet,
  layer: Layer,
  decimalMark: DecimalMark,
): string | null {
  if (sheet.source !== 'image' || sheet.scaleRegions.length === 0) return null;
  const { scale } = getLayerScale(sheet, layer).scaleRegion ?? sheet;
  return scale && layer.vertices.length > 0 ? formatScale(scale, sheet.image, decimalMark) : null;
}

const inBothSystems =
  (format: typeof formatArea) =>
  (caption: string, value: number, { metric, imperial, decimalMark }: Notation): Figure => ({
    caption,
    values: [format(value, metric, decimalMark), format(value, imperial, decimalMark)],
  });

export const areaFigure = inBothSystems(formatArea);
export const lengthFigure = inBothSystems(formatLength);

/** Returns the two values of `figure` with that of the leading unit first. */
export const getLeadingValues = ({ values }: Figure, { leadingUnit }: Notation): string[] =>
  isImperial(leadingUnit) ? [...values].reverse() : values;

/** Such as "Covers 2 m² · 21.53 ft²". */
export const inOneLine = ({ caption, values }: Figure): string =>
  `${caption} ${values.join(' · ')}`;

export function formatLayerArea(
  { role }: Layer,
  { net, gross }: LayerFigures,
  notation: Notation,
): Figure {
  if (role === 'cutout') return areaFigure('Cut-out', net, notation);
  return areaFigure(net < gross ? 'Net area' : 'Area', net, notation);
}

export const formatLayerLength = (
  { closed }: Layer,
  { perimeter }: LayerFigures,
  notation: Notation,
): Figure => lengthFigure(closed ? 'Perimeter' : 'Length', perimeter, notation);
