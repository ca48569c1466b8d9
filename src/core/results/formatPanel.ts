import { focusedLayer } from '@/core/drawing/editState';
import { measureSheet } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerScale } from '@/core/surfaces/layerScale';
import type { Layer } from '@/types/drawing.types';
import type { EditState } from '@/types/editing.types';
import type { Figure, SheetFigures } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import { getLayerFigures, getProvisionalArea } from './getLayerFigures';
import {
  areaFigure,
  formatAreaDetails,
  CROSSING_WARNING,
  formatLayerArea,
  formatLayerLength,
  formatLayerScale,
  inOneLine,
  MIXED_SCALE_WARNING,
} from './wording';

/** Returns the focused layer's area, the project's total and the focused layer's perimeter. */
export function formatPanelFigures(editState: EditState, notation: Notation): Figure[] {
  const layer = focusedLayer(editState);
  const layerFigures = getLayerFigures(editState.sheet, layer);
  const provisionalArea = getProvisionalArea(editState.sheet, layer);
  return [
    provisionalArea === null
      ? formatLayerArea(layer, layerFigures, notation)
      : areaFigure('Provisional', provisionalArea, notation),
    areaFigure('Total', measureSheet(editState.sheet).total, notation),
    formatLayerLength(layer, layerFigures, notation),
  ];
}

/** Returns false if the covered area is indistinguishable from the total at display precision. */
function formatCovers({ covers, total }: SheetFigures, notation: Notation): Figure | false {
  if (covers === null) return false;
  const figure = areaFigure('Covers', covers, notation);
  const totalValues = areaFigure('Total', total, notation).values;
  return figure.values.every((value, index) => value !== totalValues[index]) && figure;
}

/** Returns the lines above the figures, such as "Gross" and "Covers", that add information. */
export function formatPanelNotes(editState: EditState, notation: Notation): string[] {
  if (!getSurface(editState.sheet).hasScale) return [];
  const layer = focusedLayer(editState);
  const scale = formatLayerScale(editState.sheet, layer, notation.decimalMark);
  return [
    scale !== null && { caption: 'Scale', values: [scale] },
    ...formatAreaDetails(layer, getLayerFigures(editState.sheet, layer), 'Gross', notation),
    formatCovers(measureSheet(editState.sheet), notation),
  ]
    .filter((figure) => figure !== false)
    .map(inOneLine);
}

/**
 * Warns of a layer that crosses itself or the border of a scale region. Any visible layer affects
 * the total, so an unfocused one is named.
 */
export function getCrossingWarning(editState: EditState): string | null {
  const { sheet } = editState;
  const figures = measureSheet(sheet).layers;
  function getWarning(layer: Layer): string | null {
    if (figures.get(layer.id)?.crossesItself) return CROSSING_WARNING;
    return getLayerScale(sheet, layer).spansScales ? MIXED_SCALE_WARNING : null;
  }
  const focusedWarning = getWarning(focusedLayer(editState));
  if (focusedWarning) return focusedWarning;
  const otherLayer = sheet.layers.find((layer) => layer.visible && getWarning(layer));
  return otherLayer ? `${getWarning(otherLayer)} (${otherLayer.name})` : null;
}
