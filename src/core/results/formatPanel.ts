import { focusedLayer } from '@/core/drawing/workpiece';
import { measureLayer, measureProject } from '@/core/measure/measureProject';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Workpiece } from '@/types/editing.types';
import type { Figure } from '@/types/figures.types';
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

/** Returns the "Gross" and "Covers" lines, each only if it differs from the net figure. */
export function formatPanelNotes(work: Workpiece, notation: Notation): string[] {
  if (!surfaceOf(work.project).hasScale) return [];
  const { net, gross } = measureLayer(work.project, focusedLayer(work));
  const { covers } = measureProject(work.project);
  return [
    net < gross && areaFigure('Gross', gross, notation),
    covers !== null && areaFigure('Covers', covers, notation),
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
