import { SEGMENTS_PER_RUN } from '@/core/drawing/inRuns';
import { getLayerBounds, getRunBounds } from '@/core/geometry/layerBounds';
import { drawnInterior } from '@/core/geometry/sampling';
import { getImageSurface } from '@/core/surfaces/getSurface';
import type { Layer } from '@/types/drawing.types';
import type { Box, Point, Position, Surface } from '@/types/geometry.types';

/** A run of segments as it is drawn, in straight pieces, with both of its ends. */
interface Polyline {
  positions: Position[];
  /** The same places on the plane. */
  points: Point[];
  /** For each point, the vertex that it is or that it follows. */
  owners: number[];
}

export interface Stretch {
  box: Box;
  start: Position;
  /** Computed on the first call, because a search visits few stretches of a large layer. */
  getPolyline(): Polyline;
}

/** A layer in stretches, so that a search skips most of a long one. */
export interface Outline {
  surface: Surface;
  stretches: Stretch[];
  box: Box;
}

function traceRun(surface: Surface, layer: Layer, first: number): Polyline {
  const end = Math.min(first + SEGMENTS_PER_RUN, layer.segments.length);
  const positions: Position[] = [];
  const owners: number[] = [];
  for (let index = first; index <= end; index++) {
    const owner = index % layer.vertices.length;
    positions.push(layer.vertices[owner]);
    if (index < end) positions.push(...drawnInterior(surface, layer, index));
    while (owners.length < positions.length) owners.push(owner);
  }
  return { positions, points: positions.map(surface.toPlane), owners };
}

function buildOutline(surface: Surface, layer: Layer): Outline {
  const box = getLayerBounds(surface, layer);
  const runBoxes = layer.vertices.length === 1 ? [box] : getRunBounds(layer, surface);
  const stretches = runBoxes.map((runBox, runIndex): Stretch => {
    const first = runIndex * SEGMENTS_PER_RUN;
    let polyline: Polyline | undefined;
    return {
      box: runBox,
      start: layer.vertices[first],
      getPolyline: () => (polyline ??= traceRun(surface, layer, first)),
    };
  });
  return { surface, stretches, box };
}

const outlineCache = new WeakMap<Layer, Outline>();

export function outlineOf(surface: Surface, layer: Layer): Outline {
  // The plane of an image does not depend on its scale, so the stage's cached boxes apply.
  const plane = surface.kind === 'image' ? getImageSurface(null) : surface;
  const cached = outlineCache.get(layer);
  if (cached?.surface === plane) return cached;
  const outline = buildOutline(plane, layer);
  outlineCache.set(layer, outline);
  return outline;
}
