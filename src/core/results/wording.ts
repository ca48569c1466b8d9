import { isImperial } from '@/constants/units';
import { ROUNDING } from '@/core/measure/regions';
import { formatScale } from '@/core/scale/formatScale';
import { getLayerScale } from '@/core/surfaces/layerScale';
import { formatArea, formatMeasuredLength } from '@/core/units/format';
import { formatSlope } from '@/core/units/formatSlope';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Figure, LayerFigures } from '@/types/figures.types';
import type { DecimalMark, DisplayUnit, Notation } from '@/types/units.types';

export const CROSSING_WARNING = 'Shape crosses itself; area may be wrong';
export const MIXED_SCALE_WARNING = 'Shape spans two scales; area may be wrong';
export const OVERLAP_WARNING = 'Some ground is counted twice';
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

function createFigure(
  caption: string,
  { metric, imperial, leadingUnit }: Notation,
  formatValue: (unit: DisplayUnit) => string,
): Figure {
  const figure = { caption, values: [metric, imperial].map(formatValue) };
  return isImperial(leadingUnit) ? { ...figure, isImperialLeading: true } : figure;
}

export const areaFigure = (caption: string, area: number, notation: Notation): Figure =>
  createFigure(caption, notation, (unit) => formatArea(area, unit, notation.decimalMark));

export const lengthFigure = (caption: string, metres: number, notation: Notation): Figure =>
  createFigure(caption, notation, (unit) => formatMeasuredLength(metres, notation, unit));

/** Returns the two values of `figure` with that of the leading unit first. */
export const getLeadingValues = ({ values, isImperialLeading }: Figure): string[] =>
  isImperialLeading ? [...values].reverse() : values;

/** Such as "Covers 2 m² · 21.53 ft²", with the leading unit first. */
export const inOneLine = (figure: Figure): string =>
  `${figure.caption} ${getLeadingValues(figure).join(' · ')}`;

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

/** Returns the figures that lead from a gross area to a smaller net one. */
export const formatDeduction = (
  { net, gross }: Pick<LayerFigures, 'net' | 'gross'>,
  grossCaption: string,
  notation: Notation,
): Figure[] =>
  net < gross
    ? [areaFigure(grossCaption, gross, notation), areaFigure('Deducted', gross - net, notation)]
    : [];

/** Returns the figures that explain a layer's area, as far as they apply. */
export function formatAreaDetails(
  { role, width, slope }: Layer,
  figures: LayerFigures,
  grossCaption: string,
  notation: Notation,
): Figure[] {
  const { net, gross, surface } = figures;
  if (role === 'cutout') {
    const isWhole = Math.abs(gross - net) <= gross * ROUNDING;
    return isWhole ? [] : [areaFigure('Whole shape', gross, notation)];
  }
  const details = formatDeduction(figures, grossCaption, notation);
  if (width) details.push(lengthFigure('Width', width, notation));
  if (slope && net > 0) {
    const caption = `Surface area (${formatSlope(slope, notation.decimalMark)})`;
    details.unshift(areaFigure(caption, surface, notation));
  }
  return details;
}

export const formatOverlapWarning = (overlap: number, notation: Notation): string =>
  `${formatArea(overlap, notation.leadingUnit, notation.decimalMark)} counted twice`;

/** Returns the names of the layers that `layer` is taken out of, or null if there are none. */
export function formatTakenOutOf(
  { role, takenOutOfIds }: Layer,
  layers: readonly Layer[],
): string | null {
  if (role === 'cutout' || !takenOutOfIds?.length) return null;
  return (
    layers.flatMap(({ id, name }) => (takenOutOfIds.includes(id) ? name : [])).join(', ') || null
  );
}
