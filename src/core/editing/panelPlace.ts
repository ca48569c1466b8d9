import { focusedLayer } from '@/core/drawing/editState';
import { boxAround } from '@/core/geometry/boxes';
import { traceSegment } from '@/core/geometry/sampling';
import type { EditState } from '@/types/editing.types';
import type { Box, Point, Size, Surface, Viewport } from '@/types/geometry.types';

import { outlineOf } from './touch/outline';

/** Screen points that the selection keeps from the panel. */
const CLEARANCE = 12;
/** A strip of stage beside the panel is worth using from this width on. */
const USEFUL_WIDTH = 140;

function selectionBox(editState: EditState, surface: Surface): Box {
  const layer = focusedLayer(editState);
  const { selection } = editState.focus;
  if (!selection || selection.kind === 'shape') return outlineOf(surface, layer).box;
  const { kind, index } = selection;
  const places = kind === 'vertex' ? [layer.vertices[index]] : traceSegment(surface, layer, index);
  return boxAround(places.map(surface.toPlane));
}

/** The middle, on screen, of what shows of the selection. */
export function selectionSpot(
  editState: EditState,
  { surface, origin, camera, size }: Viewport,
): Point {
  const { minX, minY, maxX, maxY } = selectionBox(editState, surface);
  const shown = (offset: number, most: number): number =>
    Math.max(0, Math.min(most, offset * camera.scale));
  return {
    x: (shown(minX - origin.x, size.width) + shown(maxX - origin.x, size.width)) / 2,
    y: (shown(minY - origin.y, size.height) + shown(maxY - origin.y, size.height)) / 2,
  };
}

/** The end of one of the stage's axes at which a panel is farther from a spot. */
export const endAwayFrom = (spot: number, extent: number): 'flex-start' | 'flex-end' =>
  spot > extent / 2 ? 'flex-start' : 'flex-end';

function shiftOnAxis(spot: number, extent: number, taken: number): number {
  const free = Math.max(0, extent - taken - CLEARANCE);
  // The hint covers the top of the stage, so above a panel the spot moves no more than it must.
  if (endAwayFrom(spot, extent) === 'flex-end') return Math.min(0, free - spot);
  return spot >= extent - free && spot <= extent ? 0 : extent - free / 2 - spot;
}

/** How far the ground must slide for a spot to show, with a panel in the opposite corner. */
export function shiftToReveal(spot: Point, stage: Size, corner: Size): Point {
  const y = shiftOnAxis(spot.y, stage.height, corner.height);
  if (y === 0 || stage.width - corner.width < USEFUL_WIDTH) return { x: 0, y };
  return {
    x: shiftOnAxis(spot.x, stage.width, corner.width),
    y: shiftOnAxis(spot.y, stage.height, 0),
  };
}
