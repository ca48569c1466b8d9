import { focusedLayer } from '@/core/drawing/workpiece';
import { measureLayer, measureProject } from '@/core/measure/measureProject';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Workpiece } from '@/types/editing.types';
import type { Figure, ProjectFigures } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

import {
  areaFigure,
  CROSSING_WARNING,
  formatLayerArea,
  formatLayerLength,
  inOneLine,
} from './wording';

/** Returns the focused layer's area, the project's total and the focused layer's perimeter. */
export function formatPanelFigures(work: Workpiece, notation: Notation): Figure[] {
  const layer = focusedLayer(work);
  const layerFigures = measureLayer(work.project, layer);
  return [
    formatLayerArea(layer, layerFigures, notation),
    areaFigure('Total', measureProject(work.project).total, notation),
    formatLayerLength(layer, layerFigures, notation),
  ];
}

/** Returns false if the covered area is indistinguishable from the total at display precision. */
function formatCovers({ covers, total }: ProjectFigures, notation: Notation): Figure | false {
  if (covers === null) return false;
  const figure = areaFigure('Covers', covers, notation);
  const totalValues = areaFigure('Total', total, notation).values;
  return figure.values.every((value, index) => value !== totalValues[index]) && figure;
}

/** Returns the "Gross" and "Covers" lines, each only if it differs from the net figure. */
export function formatPanelNotes(work: Workpiece, notation: Notation): string[] {
  if (!surfaceOf(work.project).hasScale) return [];
  const { net, gross } = measureLayer(work.project, focusedLayer(work));
  return [
    net < gross && areaFigure('Gross', gross, notation),
    formatCovers(measureProject(work.project), notation),
  ]
    .filter((figure) => figure !== false)
    .map(inOneLine);
}

/** A self-intersection in any visible layer affects the total, so an unfocused layer is named. */
export function getCrossingWarning(work: Workpiece): string | null {
  const { layers } = measureProject(work.project);
  if (layers.get(focusedLayer(work).id)?.crossesItself) return CROSSING_WARNING;
  const crossingLayer = work.project.layers.find(
    ({ id, visible }) => visible && layers.get(id)?.crossesItself,
  );
  return crossingLayer ? `${CROSSING_WARNING} (${crossingLayer.name})` : null;
}
