import type { Layer } from '@/types/drawing.types';
import type { Focus, EditState } from '@/types/editing.types';

import { createLayer, type Shape } from './layers';

export const focusOn = (layerId: string): Focus => ({ layerId, selection: null, anchors: [] });

export function focusedLayer({ sheet: { layers }, focus }: EditState): Layer {
  return layers.find(({ id }) => id === focus.layerId) ?? layers[layers.length - 1];
}

export const withLayers = (editState: EditState, layers: Layer[]): EditState => ({
  ...editState,
  sheet: { ...editState.sheet, layers },
});

/** Replaces the layer that has the same id. */
export const withLayer = (editState: EditState, layer: Layer): EditState =>
  withLayers(
    editState,
    editState.sheet.layers.map((each) => (each.id === layer.id ? layer : each)),
  );

/** Puts a layer on top and turns to it. */
export const withAddedLayer = (editState: EditState, layer: Layer): EditState => ({
  ...withLayers(editState, [...editState.sheet.layers, layer]),
  focus: focusOn(layer.id),
});

export const CLOSE_SHAPE_FIRST = 'Close the current shape first';

/** Begun but not closed. A ruler is never meant to be. */
export const isUnfinished = (layer: Layer): boolean =>
  !layer.closed && layer.role !== 'ruler' && layer.vertices.length > 0;

const isEmptyAreaLayer = (layer: Layer): boolean =>
  layer.vertices.length === 0 && layer.role !== 'ruler';

const showAndFocusLayer = (editState: EditState, layer: Layer): EditState => ({
  ...(layer.visible ? editState : withLayer(editState, { ...layer, visible: true })),
  focus: focusOn(layer.id),
});

/** Focuses an empty area layer, preferring the focused one. Adds a layer only if none is empty. */
export function focusEmptyLayer(editState: EditState, newId: () => string): EditState {
  const { layers } = editState.sheet;
  const emptyLayer = [focusedLayer(editState), ...layers].find(isEmptyAreaLayer);
  return emptyLayer
    ? showAndFocusLayer(editState, emptyLayer)
    : withAddedLayer(editState, createLayer(newId(), layers));
}

/** Gives a whole shape to the focused layer if that is empty, and otherwise to the next layer. */
export function withPlacedShape(
  editState: EditState,
  shape: Shape,
  newId: () => string,
): EditState {
  const prepared = focusEmptyLayer(editState, newId);
  return withLayer(prepared, { ...focusedLayer(prepared), ...shape });
}
