import type { Layer } from '@/types/drawing.types';
import type { Focus, Workpiece } from '@/types/editing.types';

import { createLayer, type Shape } from './layers';

export const focusOn = (layerId: string): Focus => ({ layerId, selection: null, anchors: [] });

export function focusedLayer({ project: { layers }, focus }: Workpiece): Layer {
  return layers.find(({ id }) => id === focus.layerId) ?? layers[layers.length - 1];
}

export const withLayers = (work: Workpiece, layers: Layer[]): Workpiece => ({
  ...work,
  project: { ...work.project, layers },
});

/** Replaces the layer that has the same id. */
export const withLayer = (work: Workpiece, layer: Layer): Workpiece =>
  withLayers(
    work,
    work.project.layers.map((each) => (each.id === layer.id ? layer : each)),
  );

/** Puts a layer on top and turns to it. */
export const withAddedLayer = (work: Workpiece, layer: Layer): Workpiece => ({
  ...withLayers(work, [...work.project.layers, layer]),
  focus: focusOn(layer.id),
});

export const CLOSE_SHAPE_FIRST = 'Close the current shape first';

/** Begun but not closed. A ruler is never meant to be. */
export const isUnfinished = (layer: Layer): boolean =>
  !layer.closed && layer.role !== 'ruler' && layer.vertices.length > 0;

const isEmptyAreaLayer = (layer: Layer): boolean =>
  layer.vertices.length === 0 && layer.role !== 'ruler';

const showAndFocusLayer = (work: Workpiece, layer: Layer): Workpiece => ({
  ...(layer.visible ? work : withLayer(work, { ...layer, visible: true })),
  focus: focusOn(layer.id),
});

/** Focuses an empty area layer, preferring the focused one. Adds a layer only if none is empty. */
export function focusEmptyLayer(work: Workpiece, newId: () => string): Workpiece {
  const { layers } = work.project;
  const emptyLayer = [focusedLayer(work), ...layers].find(isEmptyAreaLayer);
  return emptyLayer
    ? showAndFocusLayer(work, emptyLayer)
    : withAddedLayer(work, createLayer(newId(), layers));
}

/** Gives a whole shape to the focused layer if that is empty, and otherwise to the next layer. */
export function withPlacedShape(work: Workpiece, shape: Shape, newId: () => string): Workpiece {
  const prepared = focusEmptyLayer(work, newId);
  return withLayer(prepared, { ...focusedLayer(prepared), ...shape });
}
