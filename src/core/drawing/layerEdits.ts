import { fitName } from '@/core/parsing/parseName';
import type { Layer } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';

import { createLayer, vertexAt } from './layers';
import { focusEmptyLayer, focusOn, withAddedLayer, withLayer, withLayers } from './workpiece';

export type LayerTraits = Pick<Layer, 'name' | 'color' | 'visible' | 'role' | 'cutFromId'>;

/** A ruler never closes, so it cannot stand in the way. */
export const allowsNextLayer = (current: Layer): boolean =>
  current.closed || current.role === 'ruler';

/** Reuses an empty layer, so that returning to a closed shape leaves no unused layer behind. */
export const addLayer: Edit = (work, { newId }) => focusEmptyLayer(work, newId);

export const turnToLayer =
  (id: string): Edit =>
  (work) => ({ ...work, focus: focusOn(id) });

/** Makes an edit of one layer, which does nothing if that layer is gone. */
const editOfLayer =
  (id: string, edit: (layer: Layer) => Edit): Edit =>
  (work, kit) => {
    const layer = work.project.layers.find((each) => each.id === id);
    return layer ? edit(layer)(work, kit) : work;
  };

export const restyleLayer = (id: string, traits: Partial<LayerTraits>): Edit =>
  editOfLayer(id, (layer) => (work) => ({
    ...withLayer(work, { ...layer, ...traits }),
    focus: focusOn(work.focus.layerId),
  }));

export const deleteLayer = (id: string): Edit =>
  editOfLayer(id, (deleted) => (work, { newId }) => {
    const { layers } = work.project;
    // Left showing, a cut-out of this layer alone would start to come off all the others.
    const rest = layers
      .filter((layer) => layer !== deleted)
      .map((layer) =>
        layer.cutFromId === id ? { ...layer, cutFromId: null, visible: false } : layer,
      );
    if (rest.length === 0) rest.push(createLayer(newId(), []));
    const neighbour = rest[Math.max(0, layers.indexOf(deleted) - 1)];
    const focus = work.focus.layerId === id ? focusOn(neighbour.id) : work.focus;
    return { ...withLayers(work, rest), focus };
  });

/** The copy lies exactly on the original, selected and ready to be moved. */
export const duplicateLayer = (id: string): Edit =>
  editOfLayer(id, (original) => (work, { newId }) => {
    const vertices = original.vertices.map((vertex) => vertexAt(vertex, newId()));
    const segments = original.segments.map((segment, index) => ({
      ...segment,
      fromId: vertices[index].id,
      toId: vertices[(index + 1) % vertices.length].id,
    }));
    const { id: copyId, color } = createLayer(newId(), work.project.layers);
    const name = fitName(original.name, ' copy');
    const copy = { ...original, id: copyId, name, color, visible: true, vertices, segments };
    const next = withAddedLayer(work, copy);
    return { ...next, focus: { ...next.focus, selection: { kind: 'shape' } } };
  });
