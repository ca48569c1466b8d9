import { focusedLayer } from '@/core/drawing/editState';
import { segmentEnds } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Selection, EditState } from '@/types/editing.types';
import type { Point, Size, Viewport } from '@/types/geometry.types';

import { leastBy } from '../shapes/lists';
import { isOnFill, nearestIn, type Hit, type Nearest } from './nearest';
import { outlineOf } from './outline';

/** Half of a 44 pt target. */
export const REACH = 22;
/** A vertex claims this much of each side, which leaves even a short side a middle to tap. */
const VERTEX_SHARE = 0.35;
/** The outline claims this much of a shape's breadth, which leaves even a small shape a fill. */
const OUTLINE_SHARE = 0.3;
/** Another layer's line must be this much nearer to be taken over the focused layer's. */
const LOYALTY = 6;

export interface Picked {
  layer: Layer;
  selection: Selection;
}

export function sizeOnScreen(layer: Layer, { surface, camera }: Viewport): Size {
  const { minX, minY, maxX, maxY } = outlineOf(surface, layer).box;
  return { width: (maxX - minX) * camera.scale, height: (maxY - minY) * camera.scale };
}

function partOf({ vertex, edge }: Nearest, viewport: Viewport): Picked | null {
  const picked = (kind: 'vertex' | 'segment', { layer, index }: Hit): Picked => ({
    layer,
    selection: { kind, index },
  });
  if (!edge) return vertex && picked('vertex', vertex);
  if (!vertex) return picked('segment', edge);
  const [from, to] = segmentEnds(edge.layer, edge.index).map(viewport.toScreen);
  const claimed = Math.hypot(edge.gap, distanceBetween(from, to) * VERTEX_SHARE);
  return vertex.gap <= claimed ? picked('vertex', vertex) : picked('segment', edge);
}

/** What is under the finger: points before lines before fills, and small fills before large. */
export function pick(editState: EditState, viewport: Viewport, finger: Point): Picked | null {
  const shown = editState.sheet.layers.filter(({ visible }) => visible);
  const focused = focusedLayer(editState);
  const own = shown.filter((layer) => layer === focused);
  const others = shown.filter((layer) => layer !== focused);

  const fills = [...others, ...own]
    .reverse()
    .filter((layer) => isOnFill(layer, viewport, finger))
    .map((layer) => ({ layer, ...sizeOnScreen(layer, viewport) }));
  const fill = leastBy(fills, ({ width, height }) => Math.round(width * height));
  const reach = fill ? Math.min(REACH, Math.min(fill.width, fill.height) * OUTLINE_SHARE) : REACH;

  const onOwn = nearestIn(own, viewport, finger, reach);
  const ownGap = (onOwn.edge ?? onOwn.vertex)?.gap ?? Infinity;
  const { edge, vertex } = nearestIn(others, viewport, finger, Math.min(reach, ownGap - LOYALTY));
  const rival = (edge ?? vertex)?.layer;
  const part = partOf(rival ? nearestIn([rival], viewport, finger, reach) : onOwn, viewport);
  return part ?? (fill && { layer: fill.layer, selection: { kind: 'shape' } });
}
