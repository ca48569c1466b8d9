import { vertexAt } from '@/core/drawing/layers';
import { segmentLength, segmentMiddle } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { Position, Surface } from '@/types/geometry.types';

import { chartAt } from './chart';
import { withTrueLocks } from './locks';
import { controlFor } from './segments';
import { isSamePlace } from './vertices';

const MOST_WARP = 0.002;

/**
 * Picks a whole shape up by `grip`, and returns the way to put it down. On a map it slides over the
 * globe: sliding it over the screen would change its area with the latitude. That gives null where
 * the map cannot hold its curves, which is at a pole or half a world from the project.
 */
export function pickUp(
  surface: Surface,
  layer: Layer,
  grip: Position,
): (to: Position) => Layer | null {
  const { lift } = chartAt(surface, grip);
  const corners = layer.vertices.map(lift);
  const indices = [...layer.segments.keys()];
  const locked = indices.filter((at) => layer.segments[at].lockedLength !== null);
  const curves = indices
    .filter((at) => layer.segments[at].control)
    .map((at) => ({
      at,
      middle: lift(segmentMiddle(surface, layer, at)),
      length: segmentLength(surface, layer, at),
    }));

  return (to) => {
    if (isSamePlace(surface, grip, to)) return layer;
    const { put } = chartAt(surface, to);
    const vertices = layer.vertices.map((vertex, at) =>
      vertexAt(vertex === grip ? to : put(corners[at]), vertex.id),
    );
    const segments = curves.length > 0 ? layer.segments.slice() : layer.segments;
    for (const { at, middle } of curves) {
      const end = vertices[(at + 1) % vertices.length];
      const control = controlFor(surface, vertices[at], put(middle), end);
      segments[at] = { ...segments[at], control };
    }
    const moved = { ...layer, vertices, segments };
    const isWarped =
      surface.kind === 'map' &&
      curves.some(
        ({ at, length }) => Math.abs(segmentLength(surface, moved, at) / length - 1) > MOST_WARP,
      );
    return isWarped ? null : withTrueLocks(surface, moved, locked);
  };
}
