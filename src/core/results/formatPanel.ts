import { focusedLayer } from '@/core/drawing/editState';
import { measureLayer, measureSheet } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import type { EditState } from '@/types/editing.types';
import type { Figure, SheetFigures } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import {
  areaFigure,
  CROSSING_WARNING,
  formatLayerArea,
  formatLayerLength,
  inOneLine,
} from './wording';

/** Returns the focused layer's area, the project's total and the focused layer's perimeter. */
export function formatPanelFigures(editState: EditState, notation: Notation): Figure[] {
  const layer = focusedLayer(editState);
  const layerFigures = measureLayer(editState.sheet, layer);
  return [
    formatLayerArea(layer, layerFigures, notation),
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

/** Returns the "Gross" and "Covers" lines, each only if it differs from the net figure. */
export function formatPanelNotes(editState: EditState, notation: Notation): string[] {
  if (!getSurface(editState.sheet).hasScale) return [];
  const { net, gross } = measureLayer(editState.sheet, focusedLayer(editState));
  return [
    net < gross && areaFigure('Gross', gross, notation),
    formatCovers(measureSheet(editState.sheet), notation),
  ]
    .filter((figure) => figure !== false)
    .map(inOneLine);
}

/** A self-intersection in any visible layer affects the total, so an unfocused layer is named. */
export function getCrossingWarning(editState: EditState): string | null {
  const { layers } = measureSheet(editState.sheet);
  if (layers.get(focusedLayer(editState).id)?.crossesItself) return CROSSING_WARNING;
  const crossingLayer = editState.sheet.layers.find(
    ({ id, visible }) => visible && layers.get(id)?.crossesItself,
  );
  return crossingLayer ? `${CROSSING_WARNING} (${crossingLayer.name})` : null;
}
