import type { Layer } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';

import { createLayer } from './layers';
import { focusEmptyLayer, focusOn, withLayer, withLayers } from './editState';

export type LayerTraits = Pick<
  Layer,
  'name' | 'color' | 'visible' | 'role' | 'cutFromId' | 'takenOutOfIds' | 'width' | 'slope'
>;

/** A ruler never closes, so it cannot stand in the way. */
export const allowsNextLayer = (current: Layer): boolean =>
  current.closed || current.role === 'ruler';

/** Reuses an empty layer, so that returning to a closed shape leaves no unused layer behind. */
export const addLayer: Edit = (editState, { newId }) => focusEmptyLayer(editState, newId);

export const turnToLayer =
  (id: string): Edit =>
  (editState) => ({ ...editState, focus: focusOn(id) });

/** Makes an edit of one layer, which does nothing if that layer is gone. */
const editOfLayer =
  (id: string, edit: (layer: Layer) => Edit): Edit =>
  (editState, context) => {
    const layer = editState.sheet.layers.find((each) => each.id === id);
    return layer ? edit(layer)(editState, context) : editState;
  };

export const restyleLayer = (id: string, traits: Partial<LayerTraits>): Edit =>
  editOfLayer(id, (layer) => (editState) => ({
    ...withLayer(editState, { ...layer, ...traits }),
    focus: focusOn(editState.focus.layerId),
  }));

export const updateLayers =
  (ids: ReadonlySet<string>, fields: Partial<Pick<Layer, 'visible' | 'color' | 'groupId'>>): Edit =>
  (editState) => {
    const layers = editState.sheet.layers.map((layer) =>
      ids.has(layer.id) ? { ...layer, ...fields } : layer,
    );
    return { ...withLayers(editState, layers), focus: focusOn(editState.focus.layerId) };
  };

/** Also deletes the cut-outs that come off one of these layers alone. */
export const deleteLayers =
  (ids: ReadonlySet<string>): Edit =>
  (editState, { newId }) => {
    const { layers } = editState.sheet;
    const firstIndex = layers.findIndex(({ id }) => ids.has(id));
    if (firstIndex < 0) return editState;
    const isKept = ({ id, cutFromId }: Layer): boolean =>
      !ids.has(id) && (cutFromId === null || !ids.has(cutFromId));
    const rest = layers
      .filter(isKept)
      .map((layer) =>
        layer.takenOutOfIds?.some((id) => ids.has(id))
          ? { ...layer, takenOutOfIds: layer.takenOutOfIds.filter((id) => !ids.has(id)) }
          : layer,
      );
    if (rest.length === 0) rest.push(createLayer(newId(), []));
    const neighbour = layers.slice(0, firstIndex).findLast(isKept) ?? rest[0];
    const keepsFocus = rest.some((layer) => layer.id === editState.focus.layerId);
    const focus = keepsFocus ? editState.focus : focusOn(neighbour.id);
    return { ...withLayers(editState, rest), focus };
  };

export const deleteLayer = (id: string): Edit => deleteLayers(new Set([id]));
