import { formatNumber } from '@/core/units/format';
import type { Layer } from '@/types/drawing.types';
import type { Figure, LayerResult, Statistics, Totals } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import { areaFigure, formatLayerArea, formatLayerLength, lengthFigure } from './wording';

export const formatTotals = (
  { net, gross, perimeter, covers, wgs84 }: Totals,
  notation: Notation,
): Figure[] =>
  [
    areaFigure(net < gross ? 'Net area' : 'Area', net, notation),
    wgs84 !== null && areaFigure('WGS84 area', wgs84, notation),
    net < gross && areaFigure('Gross area', gross, notation),
    covers !== null && areaFigure('Covers', covers, notation),
    lengthFigure('Perimeter', perimeter, notation),
  ].filter((figure) => figure !== false);

export const formatStatistics = (
  { count, mean, standardDeviation }: Statistics,
  notation: Notation,
): Figure[] =>
  [
    { caption: 'Count', values: [formatNumber(count, notation.decimalMark, String(count).length)] },
    mean !== null && areaFigure('Mean', mean, notation),
    standardDeviation !== null && areaFigure('Standard deviation', standardDeviation, notation),
  ].filter((figure) => figure !== false);

export function formatLayerResult(result: LayerResult, notation: Notation): Figure[] {
  const { layer, net, gross, wgs84, circularity, greatestWidth } = result;
  return [
    layer.closed && formatLayerArea(layer, result, notation),
    wgs84 !== null && areaFigure('WGS84 area', wgs84, notation),
    net < gross && areaFigure('Gross area', gross, notation),
    formatLayerLength(layer, result, notation),
    greatestWidth !== null && lengthFigure('Greatest width', greatestWidth, notation),
    circularity !== null && {
      caption: 'Circularity',
      values: [formatNumber(circularity, notation.decimalMark)],
    },
  ].filter((figure) => figure !== false);
}

/** Returns why the layer is excluded from the totals or, if it is included, its materials' names. */
export function getLayerSubtitle(
  { layer, materials }: LayerResult,
  layers: readonly Layer[],
): string | null {
  if (!layer.visible) return 'Hidden, so not counted';
  if (layer.role === 'ruler') return 'Ruler';
  if (!layer.closed) return 'Not closed, so not counted';
  if (layer.role === 'area') return materials.map(({ name }) => name).join(', ') || null;
  if (layer.cutFromId === null) return 'Cut out of every layer';
  return `Cut out of ${layers.find(({ id }) => id === layer.cutFromId)?.name ?? 'no layer'}`;
}
