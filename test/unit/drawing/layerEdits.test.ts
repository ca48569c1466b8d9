import { duplicateLayer } from '@/core/drawing/duplicateLayer';
import {
  addLayer,
  allowsNextLayer,
  deleteLayer,
  restyleLayer,
  turnToLayer,
} from '@/core/drawing/layerEdits';
import { editSheet, undo } from '@/store/editor/editProject';

import { editorWith } from '../../support/editor';
import { createImageSheet, layerOf, points, rectangle } from '../../support/projects';

const lawn = layerOf(rectangle(0, 0, 900, 900), { name: 'Layer 1' });
const patio = layerOf(rectangle(1, 1, 99, 99), {
  name: 'Layer 2',
  role: 'cutout',
  cutFromId: lawn.id,
});

function after(...edits) {
  const { dispatch, state } = editorWith(createImageSheet([lawn, patio]));
  edits.forEach((edit) => dispatch(edit === undo ? undo() : editSheet(edit)));
  return { layers: state().sheet!.layers, focus: state().focus };
}

test('only a closed shape or a ruler lets the next layer start', () => {
  const open = layerOf(points([0, 0], [9, 9]), { closed: false });
  const empty = layerOf([], { closed: false });
  expect([lawn, { ...open, role: 'ruler' as const }, open, empty].map(allowsNextLayer)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a new layer repeats no name, also after a deletion', () => {
  const { layers, focus } = after(
    restyleLayer(patio.id, { cutFromId: null }),
    deleteLayer(lawn.id),
    addLayer,
  );
  expect(layers.map(({ name }) => name)).toEqual(['Layer 2', 'Layer 3']);
  expect(focus.layerId).toBe(layers[1].id);
});

test('adding a layer reuses an empty one', () => {
  const { layers, focus } = after(addLayer, turnToLayer(lawn.id), addLayer);

  expect(layers).toHaveLength(3);
  expect(focus.layerId).toBe(layers[2].id);
});

test('a hidden empty layer becomes visible when it is reused', () => {
  const hideFocusedLayer = (editState, context) =>
    restyleLayer(editState.focus.layerId, { visible: false })(editState, context);

  const { layers } = after(addLayer, hideFocusedLayer, turnToLayer(lawn.id), addLayer);

  expect(layers[2].visible).toBe(true);
});

test('deleting a layer deletes its own cut-outs in the same undo step', () => {
  expect(after(deleteLayer(lawn.id)).layers).toMatchObject([{ vertices: [] }]);
  expect(after(deleteLayer(lawn.id), undo).layers).toEqual([lawn, patio]);
});

test('deleting the last layer leaves an empty one to draw on', () => {
  const { layers, focus } = after(deleteLayer(lawn.id), deleteLayer(patio.id));
  expect(layers).toMatchObject([
    { id: focus.layerId, name: 'Layer 1', vertices: [], closed: false },
  ]);
});

test('a duplicate has the same shape under ids of its own', () => {
  const copy = after(duplicateLayer(lawn.id)).layers[2];
  const ids = copy.vertices.map(({ id }) => id);
  expect(copy).toMatchObject({ name: 'Layer 1 copy', vertices: rectangle(0, 0, 900, 900) });
  expect(lawn.vertices.filter(({ id }) => ids.includes(id))).toEqual([]);
  expect(copy.segments.map(({ fromId, toId }) => [fromId, toId])).toEqual(
    ids.map((id, at) => [id, ids[(at + 1) % 4]]),
  );
});
