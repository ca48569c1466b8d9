import { distanceBetween } from '@/core/geometry/vectors';
import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Layer } from '@/types/drawing.types';
import type { ToolContext, EditState } from '@/types/editing.types';
import type { Point, Position, Viewport } from '@/types/geometry.types';
import type { SnapQuery, SnapSource, SnapTarget } from '@/types/snap.types';

import { createSnapEscape } from '../snapping/snapEscape';

/** In screen points, so zooming in always gets a point as close to a shape as is wanted. */
const VERTEX_PULL = 10;
export const EDGE_PULL = 6;
/** Places this near on screen differ by rounding alone. */
export const ROUNDING_GAP = 1e-4;
/** A snap moves a point by at most this fraction of the step to it, which spares fine detail. */
const MAX_STEP_FRACTION = 1 / 3;

/** Where a touch puts its point: on a target, or under the finger. */
export type SnapResult = Pick<SnapTarget, 'position'> & Partial<SnapTarget>;

/**
 * Snaps one moving point. It remembers the point's path, so each point needs its own `Snap`.
 * `neighbours` are the positions that the point will be joined to.
 */
export type Snap = (point: Point, neighbours?: readonly Position[]) => SnapResult;

function findTarget(sources: readonly SnapSource[], query: SnapQuery): SnapTarget | null {
  for (const source of sources) {
    const target = source(query);
    if (target) return target;
  }
  return null;
}

/** Snaps to the first of `sources` that has a target. */
export function createPointSnap(
  sources: readonly SnapSource[],
  viewport: Viewport,
  layers: readonly Layer[] = [],
): Snap {
  const hasEscaped = createSnapEscape();
  return (point, neighbours = []) => {
    const steps = neighbours.map((position) => distanceBetween(viewport.toScreen(position), point));
    const vertexRadius = Math.min(VERTEX_PULL, Math.min(...steps) * MAX_STEP_FRACTION);
    const edgeRadius = Math.min(EDGE_PULL, vertexRadius);
    const target = findTarget(sources, {
      point,
      viewport,
      vertexRadius,
      edgeRadius,
      layers,
      neighbours,
    });
    const isEscaped = hasEscaped(point, target && viewport.toScreen(target.position));
    return target && !isEscaped ? target : { position: viewport.toWorld(point) };
  };
}

const neighbourLayers = new WeakMap<EditState, Layer[]>();

/** Leaves out the focused layer, which would only come to touch itself. */
export function createSnap(editState: EditState, context: ToolContext): Snap {
  const { sheet, focus } = editState;
  const layers = getOrCompute(neighbourLayers, editState, () =>
    sheet.layers.filter(
      ({ id, visible, vertices }) => visible && vertices.length > 0 && id !== focus.layerId,
    ),
  );
  return createPointSnap(context.snapToShapes ? context.snapSources : [], context.viewport, layers);
}
