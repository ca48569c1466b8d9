import { isDrawn } from '@/core/drawing/layers';
import type { ScenePart } from '@/types/basemap.types';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';

import { fineSource } from './baseStyle';
import { outlineFeatures, createVertexFeatures } from './layerFeatures';
import { createVertexLayers, outlineLayers } from './shapeLayers';

/** A change resends one batch, and each batch costs a little on every frame. */
const VERTICES_PER_BATCH = 20_000;

function inBatches(layers: readonly Layer[]): Layer[][] {
  const batches: Layer[][] = [];
  let room = -1;
  for (const layer of layers) {
    if (layer.vertices.length > room) {
      batches.push([]);
      room = VERTICES_PER_BATCH;
    }
    batches[batches.length - 1].push(layer);
    room -= layer.vertices.length;
  }
  return batches;
}

const restingPart = (id: string, surface: Surface, layers: Layer[]): ScenePart => ({
  id,
  tier: 'resting',
  source: fineSource(layers.flatMap((layer) => outlineFeatures(surface, layer))),
  layers: outlineLayers(id),
});

const focusedPart = (id: string, surface: Surface, layers: Layer[]): ScenePart => ({
  id,
  tier: 'focused',
  source: fineSource(
    layers.flatMap((layer) => [
      ...outlineFeatures(surface, layer),
      ...createVertexFeatures(surface, layer),
    ]),
  ),
  layers: [...outlineLayers(id), ...createVertexLayers(id)],
});

export interface ShapesOnMap {
  layers: readonly Layer[];
  /** The layer that is drawn on top, with its vertices. */
  focusedId: string;
  /** True while a finger changes that layer, and the stage draws it in the map's place. */
  isDrafted: boolean;
}

/** Describes shapes to a map. A part whose layers are unchanged comes back as the same object. */
export function createShapeDescriber(): (surface: Surface, shapes: ShapesOnMap) => ScenePart[] {
  let known = new Map<string, { members: Layer[]; part: ScenePart }>();

  return (surface, { layers, focusedId, isDrafted }) => {
    const earlier = known;
    known = new Map();

    function partOf(id: string, candidates: Layer[], describe: typeof restingPart): ScenePart {
      const members = candidates.filter(isDrawn);
      const before = earlier.get(id);
      const isSame =
        before?.members.length === members.length &&
        members.every((layer, at) => layer === before.members[at]);
      const part = isSame ? before.part : describe(id, surface, members);
      known.set(id, { members, part });
      return part;
    }

    return [
      ...inBatches(layers).map((batch, index) =>
        partOf(
          `resting-${index}`,
          batch.filter(({ id }) => id !== focusedId),
          restingPart,
        ),
      ),
      partOf('focused', isDrafted ? [] : layers.filter(({ id }) => id === focusedId), focusedPart),
    ];
  };
}
