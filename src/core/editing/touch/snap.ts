import { distanceBetween } from '@/core/geometry/vectors';
import type { ToolContext, EditState } from '@/types/editing.types';
import type { Point, Position } from '@/types/geometry.types';

import { nearestIn } from './nearest';

/** In screen points, so zooming in always gets a point as close to a shape as is wanted. */
const VERTEX_PULL = 10;
export const EDGE_PULL = 6;
/** Places this near on screen differ by rounding alone. */
export const ROUNDING_GAP = 1e-4;
/** A snap moves a point by at most this part of the step to it, which spares fine detail. */
const PART_OF_STEP = 1 / 3;

/** Where a touch puts its point. */
export interface SnapResult {
  position: Position;
  /** The id of the vertex, or of the layer whose edge it is on. */
  snappedTo?: string;
  /** The straight piece of that edge. */
  edge?: [Position, Position];
}

/** `neighbours` are the places that the point will be joined to. */
export type Snap = (finger: Point, neighbours?: readonly Position[]) => SnapResult;

/** Snaps to every visible layer but the focused one, which would only come to touch itself. */
export function createSnap({ sheet, focus }: EditState, context: ToolContext): Snap {
  const { surface, viewport, snapToShapes } = context;
  const targets = sheet.layers.filter(
    ({ id, visible }) => snapToShapes && visible && id !== focus.layerId,
  );

  return (finger, neighbours = []) => {
    const steps = neighbours.map((place) => distanceBetween(viewport.toScreen(place), finger));
    const pull = Math.min(VERTEX_PULL, Math.min(...steps) * PART_OF_STEP);
    const { vertex, edge } = nearestIn(targets, viewport, finger, pull);
    if (vertex) {
      const { id, ...position } = vertex.layer.vertices[vertex.index];
      return { position, snappedTo: id };
    }
    if (!edge || edge.gap > EDGE_PULL) return { position: viewport.toWorld(finger) };
    const position = surface.advance(...edge.piece, surface.distance(...edge.piece) * edge.part);
    return { position, snappedTo: edge.layer.id, edge: edge.piece };
  };
}
