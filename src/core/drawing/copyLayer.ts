import type { Layer, Segment } from '@/types/drawing.types';

import { vertexAt } from './layers';

type Side = Pick<Segment, 'fromId' | 'toId'>;

/** Copies `layer` with new ids. Whatever named one of its vertices names that of the copy. */
export function copyLayer(layer: Layer, newId: () => string): Layer {
  const { constraints, omissions } = layer;
  const vertices = layer.vertices.map((vertex) => vertexAt(vertex, newId()));
  const segments = layer.segments.map((segment, index) => ({
    ...segment,
    fromId: vertices[index].id,
    toId: vertices[(index + 1) % vertices.length].id,
  }));
  const copy = { ...layer, id: newId(), vertices, segments };
  if (!constraints && !omissions) return copy;

  const vertexIds = new Map(layer.vertices.map(({ id }, index) => [id, vertices[index].id]));
  const mapId = (id: string): string => vertexIds.get(id) ?? id;
  const mapSide = ({ fromId, toId }: Side): Side => ({ fromId: mapId(fromId), toId: mapId(toId) });
  return {
    ...copy,
    ...(constraints && {
      constraints: constraints.map((each) => ({ ...each, vertexIds: each.vertexIds.map(mapId) })),
    }),
    ...(omissions && {
      omissions: omissions.map((each) => ({ ...each, sides: each.sides.map(mapSide) })),
    }),
  };
}
