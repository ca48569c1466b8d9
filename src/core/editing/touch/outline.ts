import { inRuns } from '@/core/drawing/inRuns';
import { boxAround } from '@/core/geometry/boxes';
import { drawnInterior } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { Box, Point, Position, Surface } from '@/types/geometry.types';

/** A run of segments as it is drawn, in straight pieces, with both of its ends. */
export interface Stretch {
  positions: Position[];
  /** The same places on the plane. */
  points: Point[];
  /** For each point, the vertex that it is or that it follows. */
  owners: number[];
  box: Box;
}

/** A layer in stretches, so that a search skips most of a long one. */
export interface Outline {
  surface: Surface;
  stretches: Stretch[];
  box: Box;
}

function traceStretch(layer: Layer, surface: Surface, first: number, end: number): Stretch {
  const positions: Position[] = [];
  const owners: number[] = [];
  for (let at = first; at <= end; at++) {
    const owner = at % layer.vertices.length;
    positions.push(layer.vertices[owner]);
    if (at < end) positions.push(...drawnInterior(surface, layer, at));
    while (owners.length < positions.length) owners.push(owner);
  }
  const points = positions.map(surface.toPlane);
  return { positions, points, owners, box: boxAround(points) };
}

const stretchesOf = inRuns(traceStretch);
const traced = new WeakMap<Layer, Outline>();

export function outlineOf(surface: Surface, layer: Layer): Outline {
  const known = traced.get(layer);
  if (known?.surface === surface) return known;
  const stretches =
    layer.vertices.length === 1
      ? [traceStretch(layer, surface, 0, 0)]
      : stretchesOf(layer, surface);
  const corners = stretches.flatMap(({ box }) => [
    { x: box.minX, y: box.minY },
    { x: box.maxX, y: box.maxY },
  ]);
  const outline = { surface, stretches, box: boxAround(corners) };
  traced.set(layer, outline);
  return outline;
}
