import { deleteLayer } from '@/core/drawing/layerEdits';
import { measureSheet } from '@/core/measure/measureSheet';
import { countOverlapsOnce, getOverlapRemedy } from '@/core/reshaping/takeOut';

import { createImageSheet, layerOf, points, rectangle } from '../../support/projects';
import { createEditState } from '../../support/touches';
import { applyEdits, closeToEach, listNetAreas } from './support';

const lawn = layerOf(rectangle(0, 0, 1000, 1000), { name: 'Lawn' });
const bed = layerOf(rectangle(100, 100, 300, 300));
const getRemedy = (...layers) => getOverlapRemedy(createEditState(createImageSheet(layers)));

test.each([
  ['a bed in a lawn', [lawn, bed], 'Take out of Lawn?'],
  ['a tiny bed in a lawn', [lawn, layerOf(rectangle(1, 1, 3, 3))], 'Take out of Lawn?'],
  ['a lawn around a bed', [bed, lawn], 'Count once'],
  ['a shared side', [lawn, layerOf(rectangle(1000, 0, 1200, 500))], undefined],
  ['a bow-tie', [layerOf(points([0, 0], [200, 200], [200, 0], [0, 200]))], undefined],
])('the remedy for %s', (_, layers, expected) => {
  expect(getRemedy(...layers)?.label).toBe(expected);
});

test('taking a bed out reduces the lawn and adds no layer', () => {
  const { sheet } = applyEdits(createImageSheet([lawn, bed]), getRemedy(lawn, bed).edit);
  expect(listNetAreas(sheet)).toEqual(closeToEach([96, 4]));
  expect(sheet.layers).toHaveLength(2);
});

test('"Count once" makes the total equal the covered area', () => {
  const others = [
    rectangle(200, 200, 400, 400),
    rectangle(900, 0, 1200, 300),
    rectangle(100, 100, 300, 300),
  ];
  const before = createImageSheet([lawn, bed, ...others.map((corners) => layerOf(corners))]);
  expect(measureSheet(applyEdits(before, countOverlapsOnce).sheet)).toMatchObject({
    total: expect.closeTo(106, 6),
    overlap: 0,
  });
});

test('deleting the lawn keeps a bed that was taken out of it', () => {
  const { sheet } = applyEdits(
    createImageSheet([lawn, bed]),
    countOverlapsOnce,
    deleteLayer(lawn.id),
  );
  expect(sheet.layers).toEqual([{ ...bed, takenOutOfIds: [] }]);
});
