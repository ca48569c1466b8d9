import { focusedLayer } from '@/core/drawing/editState';
import { appendVertex, closeLayer, isClosable } from '@/core/editing/edits';
import type { Fix } from '@/types/basemap.types';
import type { Layer } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Surface } from '@/types/geometry.types';

/** In metres. Between them, the radius is the error of two fixes: the first and this one. */
const CLOSING_RADIUS = { min: 1, max: 15 } as const;
/** Of the sides around the gap, so that a narrow strip's last corner doesn't close it. */
const MAX_SIDE_FRACTION = 0.45;

function isAtStart({ vertices }: Layer, fix: Fix, surface: Surface): boolean {
  const ends = [...vertices.slice(-2), ...vertices.slice(0, 2)];
  const sides = ends.slice(1).map((vertex, index) => surface.distance(ends[index], vertex));
  const error = Math.max(CLOSING_RADIUS.min, 2 * (fix.accuracy ?? Infinity));
  const radius = Math.min(error, CLOSING_RADIUS.max, Math.min(...sides) * MAX_SIDE_FRACTION);
  return surface.distance(vertices[0], fix) <= radius;
}

/** Adds `fix` as the next corner, or closes the shape if it is the first corner again. */
export const recordFix =
  (fix: Fix): Edit =>
  (editState, context) =>
    isClosable(editState) && isAtStart(focusedLayer(editState), fix, context.surface)
      ? closeLayer(editState, context)
      : appendVertex({ lat: fix.lat, lng: fix.lng })(editState, context);
