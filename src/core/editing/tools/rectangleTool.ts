import { shapeThrough } from '@/core/drawing/layers';
import { add, distanceBetween } from '@/core/geometry/vectors';
import type { Tool, ToolContext } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';

import { createFrameTool, type Framed } from '../touch/frameTool';
import { ROUNDING_GAP } from '../touch/snap';

const through = (corners: Position[], { surface, newId }: ToolContext): Framed => ({
  shape: shapeThrough(corners, true, newId),
  measures: [0, 1].map((side) => surface.distance(corners[side], corners[side + 1])),
});

/** Level with one place and plumb with another. Copied, so that a shared wall is exactly shared. */
function cornerOf(level: Position, plumb: Position): Position {
  return 'lng' in plumb ? { ...level, lng: plumb.lng } : { ...level, x: plumb.x };
}

export const rectangleTool: Tool = createFrameTool({
  hints: [
    'Drag corner to corner, or tap three corners',
    'Tap the other end of this side',
    'Tap the opposite side',
  ],
  snapsCorners: true,
  upright: (from, to, context) =>
    through([from, cornerOf(from, to), to, cornerOf(to, from)], context),
  turned([a, b, third], depth, context) {
    const { surface, viewport } = context;
    const opposite = [b, a].map((end) => {
      const corner = surface.fromPlane(add(surface.toPlane(end), depth));
      const gap = distanceBetween(viewport.toScreen(corner), viewport.toScreen(third));
      return gap <= ROUNDING_GAP ? third : corner;
    });
    return through([a, b, ...opposite], context);
  },
});
