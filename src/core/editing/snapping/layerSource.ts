import { indexBoxes, type BoxSearch } from '@/core/geometry/boxIndex';
import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Layer } from '@/types/drawing.types';
import type { SnapQuery, SnapSource, SnapTarget } from '@/types/snap.types';

import { getSearchBox, nearestIn } from '../touch/nearest';
import { outlineOf } from '../touch/outline';

const layerIndexes = new WeakMap<readonly Layer[], BoxSearch>();

function findNearbyLayers({ layers, viewport, point, vertexRadius }: SnapQuery): Layer[] {
  const searchLayers = getOrCompute(layerIndexes, layers, () =>
    indexBoxes(layers.map((layer) => outlineOf(viewport.surface, layer).box)),
  );
  return searchLayers(getSearchBox(viewport, point, vertexRadius)).map((index) => layers[index]);
}

/** The nearest vertex, then the nearest point of an edge. */
function findLayerTargets(query: SnapQuery): SnapTarget[] {
  const { viewport, point, vertexRadius, edgeRadius } = query;
  const { surface } = viewport;
  const { vertex, edge } = nearestIn(findNearbyLayers(query), viewport, point, vertexRadius);
  const targets: SnapTarget[] = [];
  if (vertex) {
    const { id, ...position } = vertex.layer.vertices[vertex.index];
    targets.push({ position, snappedTo: id });
  }
  if (edge && edge.gap <= edgeRadius) {
    const position = surface.advance(...edge.piece, surface.distance(...edge.piece) * edge.part);
    targets.push({ position, snappedTo: edge.layer.id, edge: edge.piece });
  }
  return targets;
}

/** Snaps to neighbouring layers, except where `isBlocked` rejects the target. */
export const createLayerSource =
  (isBlocked?: (target: SnapTarget, query: SnapQuery) => boolean): SnapSource =>
  (query) =>
    findLayerTargets(query).find((target) => !isBlocked?.(target, query)) ?? null;
