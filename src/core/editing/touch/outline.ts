import { boxAround } from '@/core/geometry/boxes';
import { drawnInterior } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { Box, Point, Position, Surface } from '@/types/geometry.types';

const PIECES_PER_STRETCH = 64;

/** A layer as it is drawn, in straight pieces. A closed one ends with its first point again. */
export interface Outline {
  surface: Surface;
  positions: Position[];
  /** The same places on the plane. */
  points: Point[];
  /** For each point, the vertex that it is or that it follows. */
  owners: number[];
  box: Box;
  /** Runs of points with their boxes, so that a search skips most of a long outline. */
  stretches: { first: number; last: number; box: Box }[];
}

function trace(surface: Surface, layer: Layer): Outline {
  const positions: Position[] = [];
  const owners: number[] = [];
  const pass = (position: Position, owner: number): void => {
    positions.push(position);
    owners.push(owner);
  };
  layer.vertices.forEach((vertex, index) => {
    pass(vertex, index);
    if (index === layer.segments.length) return;
    for (const via of drawnInterior(surface, layer, index)) pass(via, index);
  });
  if (layer.closed) pass(layer.vertices[0], 0);

  const points = positions.map(surface.toPlane);
  const stretches: Outline['stretches'] = [];
  for (let first = 0; first < points.length; first += PIECES_PER_STRETCH) {
    const last = Math.min(first + PIECES_PER_STRETCH, points.length - 1);
    stretches.push({ first, last, box: boxAround(points.slice(first, last + 1)) });
  }
  return { surface, positions, points, owners, box: boxAround(points), stretches };
}

const traced = new WeakMap<Layer, Outline>();

export function outlineOf(surface: Surface, layer: Layer): Outline {
  const known = traced.get(layer);
  if (known?.surface === surface) return known;
  const outline = trace(surface, layer);
  traced.set(layer, outline);
  return outline;
}
