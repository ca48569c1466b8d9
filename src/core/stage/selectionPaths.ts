import { segmentCommands, writePoint, type Pen } from '@/core/drawing/svgPath';
import { segmentMiddle } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { Selection } from '@/types/editing.types';
import type { Position, Viewport } from '@/types/geometry.types';

import { getOutlineRuns, getLabelledSegments } from './outlineRuns';

export function segmentsPath(layer: Layer, indices: readonly number[], viewport: Viewport): string {
  const pen: Pen = (position) => writePoint(viewport.toScreen(position));
  return indices
    .map((at) => `M${pen(layer.vertices[at])}${segmentCommands(viewport.surface, layer, at, pen)}`)
    .join('');
}

/** The part of the outline that is selected. */
export function selectedPath(
  layer: Layer,
  selection: Selection | null,
  viewport: Viewport,
): string {
  if (selection?.kind === 'segment') return segmentsPath(layer, [selection.index], viewport);
  if (selection?.kind !== 'shape') return '';
  return getOutlineRuns(layer, viewport)
    .map(({ start, commands }) => start + commands)
    .join('');
}

/** The middles that can be dragged: the selected segment's, and those of curves with room. */
export function bendHandles(
  layer: Layer,
  selection: Selection | null,
  viewport: Viewport,
): Position[] {
  const curves = getLabelledSegments(layer, viewport)
    .map(({ index }) => index)
    .filter((index) => layer.segments[index].kind === 'curve');
  const indices = selection?.kind === 'segment' ? [...curves, selection.index] : curves;
  return indices.map((index) => segmentMiddle(viewport.surface, layer, index));
}
