import { segmentCommands, writePoint, type Pen } from '@/core/drawing/svgPath';
import { segmentMiddle } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { Selection } from '@/types/editing.types';
import type { Position, Viewport } from '@/types/geometry.types';

import { getScreenOutline, type ScreenOutline } from './outlineRuns';

export function getSegmentsPath(
  layer: Layer,
  indices: readonly number[],
  viewport: Viewport,
): string {
  const pen: Pen = (position) => writePoint(viewport.toScreen(position));
  return indices
    .map((at) => `M${pen(layer.vertices[at])}${segmentCommands(viewport.surface, layer, at, pen)}`)
    .join('');
}

/** Returns the part of `outline` that is selected. */
export function getSelectedPath(
  layer: Layer,
  selection: Selection | null,
  viewport: Viewport,
  outline: ScreenOutline,
): string {
  if (selection?.kind === 'segment') return getSegmentsPath(layer, [selection.index], viewport);
  return selection?.kind === 'shape' ? outline.path : '';
}

/** Returns the middles that can be dragged: the selected segment's, and those of long curves. */
export function getBendHandles(
  layer: Layer,
  selection: Selection | null,
  viewport: Viewport,
  outline: ScreenOutline = getScreenOutline(layer, viewport),
): Position[] {
  const curves = outline.labelledSegments
    .map(({ index }) => index)
    .filter((index) => layer.segments[index].kind === 'curve');
  const indices = selection?.kind === 'segment' ? [...curves, selection.index] : curves;
  return indices.map((index) => segmentMiddle(viewport.surface, layer, index));
}
