import { focusOn } from '@/core/drawing/editState';
import { deleteLayers, updateLayers } from '@/core/drawing/layerEdits';
import { listLayerItems } from '@/core/drawing/listLayerItems';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Edit } from '@/types/editing.types';

import { createImageSheet, layerOf, rectangle } from '../../support/projects';

const corners = rectangle(0, 0, 100, 100);
const lawn = layerOf(corners, { name: 'Lawn' });
const bed = layerOf(corners, { name: 'Rosé bed', groupId: 'back', takenOutOfIds: [lawn.id] });
const pond = layerOf(corners, { name: 'Pond', role: 'cutout', cutFromId: lawn.id });
const patio = layerOf(corners, { name: 'Patio', groupId: 'back' });
const layers = [lawn, bed, pond, patio];
const groups = [
  { id: 'front', name: 'Front' },
  { id: 'back', name: 'Back' },
];

const listNames = (query: string, knownGroups = groups) =>
  listLayerItems(layers, knownGroups, query).map(({ name }) => name);

function applyEdit(edit: Edit) {
  const sheet = createImageSheet(layers);
  return edit(
    { sheet, focus: focusOn(patio.id) },
    { surface: getSurface(sheet), newId: () => 'new' },
  );
}

test('without groups, the layers follow one heading', () => {
  expect(listNames('', [])).toEqual(['All layers', 'Lawn', 'Rosé bed', 'Pond', 'Patio']);
});

test('each group that has a layer on the sheet gets a heading', () => {
  expect(listNames('')).toEqual([
    'All layers',
    'Back',
    'Rosé bed',
    'Patio',
    'No group',
    'Lawn',
    'Pond',
  ]);
});

test('a search ignores case, accents and word order', () => {
  expect(listNames(' BED rose')).toEqual(['Back', 'Rosé bed']);
});

test("a group's name finds its layers", () => {
  expect(listNames('back')).toEqual(['All matches', 'Back', 'Rosé bed', 'Patio']);
});

test('updateLayers changes only the given layers', () => {
  const { sheet } = applyEdit(updateLayers(new Set([lawn.id, patio.id]), { visible: false }));
  expect(sheet.layers.map(({ visible }) => visible)).toEqual([false, true, true, false]);
});

test('deleteLayers leaves no reference to a deleted layer', () => {
  const { sheet, focus } = applyEdit(deleteLayers(new Set([lawn.id, patio.id])));
  expect(sheet.layers).toEqual([{ ...bed, takenOutOfIds: [] }]);
  expect(focus.layerId).toBe(bed.id);
});

test('deleting every layer leaves one empty layer', () => {
  const { sheet } = applyEdit(deleteLayers(new Set(layers.map(({ id }) => id))));
  expect(sheet.layers).toMatchObject([{ id: 'new', vertices: [] }]);
});
