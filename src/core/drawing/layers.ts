import { LAYER_INKS } from '@/constants/layerInks';
import type { Layer, Segment, Vertex } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';

/** "Layer 3" follows "Layer 2", also after "Layer 1" is deleted. */
function nextName(siblings: readonly Layer[], stem: string): string {
  const highest = siblings.reduce((most, { name }) => {
    const number = name.startsWith(`${stem} `) ? Number(name.slice(stem.length + 1)) : 0;
    return Number.isSafeInteger(number) ? Math.max(most, number) : most;
  }, 0);
  return `${stem} ${highest + 1}`;
}

/** An empty area layer with the name and the colour that come after its siblings'. */
export function createLayer(id: string, siblings: readonly Layer[], stem = 'Layer'): Layer {
  const lastInk = LAYER_INKS.findIndex(({ hex }) => hex === siblings.at(-1)?.color);
  return {
    id,
    name: nextName(siblings, stem),
    color: LAYER_INKS[(lastInk + 1) % LAYER_INKS.length].hex,
    visible: true,
    closed: false,
    role: 'area',
    cutFromId: null,
    groupId: null,
    materialIds: [],
    vertices: [],
    segments: [],
  };
}

export function joinVertices(from: Vertex, to: Vertex, control?: Position): Segment {
  return control
    ? { fromId: from.id, toId: to.id, kind: 'curve', lockedLength: null, control }
    : { fromId: from.id, toId: to.id, kind: 'line', lockedLength: null };
}

export type Shape = Pick<Layer, 'vertices' | 'segments' | 'closed'>;

/** A shape through `corners`. `controls[i]` bends the segment that starts at corner `i`. */
export function shapeThrough(
  corners: readonly Position[],
  closed: boolean,
  newId: () => string,
  controls: readonly (Position | undefined)[] = [],
): Shape {
  const vertices = corners.map((corner) => vertexAt(corner, newId()));
  const segments = (closed ? vertices : vertices.slice(0, -1)).map((from, index) =>
    joinVertices(from, vertices[(index + 1) % vertices.length], controls[index]),
  );
  return { vertices, segments, closed };
}

/** Every vertex is built here, so that all share one layout and loops over them stay fast. */
export const vertexAt = (position: Position, id: string): Vertex =>
  'lat' in position
    ? { id, lat: position.lat, lng: position.lng }
    : { id, x: position.x, y: position.y };

export const isDrawn = (layer: Layer): boolean => layer.visible && layer.segments.length > 0;
