import { focusedLayer } from '@/core/drawing/workpiece';
import { boxAround } from '@/core/geometry/boxes';
import { traceSegment } from '@/core/geometry/sampling';
import type { Workpiece } from '@/types/editing.types';
import type { Box, Surface, Viewport } from '@/types/geometry.types';

import { outlineOf } from './touch/outline';

function selectionBox(work: Workpiece, surface: Surface): Box {
  const layer = focusedLayer(work);
  const { selection } = work.focus;
  if (!selection || selection.kind === 'shape') return outlineOf(surface, layer).box;
  const { kind, index } = selection;
  const places = kind === 'vertex' ? [layer.vertices[index]] : traceSegment(surface, layer, index);
  return boxAround(places.map(surface.toPlane));
}

/** How far down the stage the middle of what shows of the selection lies. */
export function selectionLevel(
  work: Workpiece,
  { surface, origin, camera, size }: Viewport,
): number {
  const { minY, maxY } = selectionBox(work, surface);
  const [top, bottom] = [minY, maxY].map((y) =>
    Math.max(0, Math.min(size.height, (y - origin.y) * camera.scale)),
  );
  return (top + bottom) / 2;
}

export type PanelSide = 'top' | 'bottom';

export const sideAwayFrom = (level: number, stageHeight: number): PanelSide =>
  level > stageHeight / 2 ? 'top' : 'bottom';

/** How far down the ground must slide to show beside a panel that takes `taken` points of a stage. */
export function shiftToReveal(level: number, stageHeight: number, taken: number): number {
  const free = Math.max(0, stageHeight - taken);
  const middle = sideAwayFrom(level, stageHeight) === 'top' ? stageHeight - free / 2 : free / 2;
  return Math.abs(level - middle) <= free / 2 ? 0 : middle - level;
}
