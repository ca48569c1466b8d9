import { polygonContains } from 'd3-polygon';

import { boxesMeet } from '@/core/geometry/boxes';
import { layOutShapeLabels } from '@/core/stage/layOutShapeLabels';
import { getImageSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import type { Layer } from '@/types/drawing.types';

import { layerOf, points, rectangle } from '../../support/projects';

/** One plane unit is one screen point. */
const viewport = createViewport(
  getImageSurface(null),
  { center: { x: 200, y: 300 }, scale: 1 },
  { width: 400, height: 600 },
);
const layOut = (...layers: Layer[]) =>
  layOutShapeLabels(layers, viewport, { focusedLayerId: '', formatFigure: () => '12.34 m²' });

test('a room has its name and area at its centre', () => {
  const [{ lines, box }] = layOut(layerOf(rectangle(100, 100, 300, 200), { name: 'Kitchen' }));
  expect(lines).toEqual(['Kitchen', '12.34 m²']);
  expect([(box.minX + box.maxX) / 2, (box.minY + box.maxY) / 2]).toEqual([200, 150]);
});

test("on a picture, a label leaves the room's centre free for its printed name", () => {
  const options = { focusedLayerId: '', formatFigure: null, alignment: 'top' } as const;
  const [{ box }] = layOutShapeLabels([layerOf(rectangle(100, 100, 300, 200))], viewport, options);
  expect(box.maxY).toBeLessThan(135);
});

test("the focused shape's label clears the length tag of a slanted side", () => {
  const diamond = layerOf(points([200, 220], [280, 300], [200, 380], [120, 300]));
  const options = { focusedLayerId: diamond.id, formatFigure: () => '12.34 m²' };
  const [{ box }] = layOutShapeLabels([diamond], viewport, options);
  expect(boxesMeet(box, { minX: 205, minY: 305, maxX: 251, maxY: 351 })).toBe(false);
});

test('a low shape has only its name', () => {
  expect(layOut(layerOf(rectangle(100, 100, 300, 122), { name: 'Hall' }))[0].lines).toEqual([
    'Hall',
  ]);
});

test('a shape whose name is too long has only its area', () => {
  const layer = layerOf(rectangle(100, 100, 200, 200), { name: 'Bedroom with a window seat' });
  expect(layOut(layer)[0].lines).toEqual(['12.34 m²']);
});

test.each([
  ['small', layerOf(rectangle(100, 100, 125, 200))],
  ['thin and slanted', layerOf(points([0, 0], [20, 0], [400, 380], [380, 380]))],
  ['hidden', layerOf(rectangle(100, 100, 300, 200), { visible: false })],
  ['unfinished', layerOf(rectangle(100, 100, 300, 200), { closed: false })],
  ['off screen', layerOf(rectangle(500, 100, 700, 200))],
])('a shape that is %s has no label', (_, layer) => {
  expect(layOut(layer)).toEqual([]);
});

test('the label of a shape that runs off screen is centred on the visible part', () => {
  const [{ box }] = layOut(layerOf(rectangle(300, 100, 3000, 200)));
  expect((box.minX + box.maxX) / 2).toBe(350);
});

test("a lawn's label avoids the bed at its centre", () => {
  const lawn = layerOf(rectangle(100, 100, 300, 400));
  const labels = layOut(lawn, layerOf(rectangle(130, 200, 270, 300)));
  const { box } = labels.find(({ layerId }) => layerId === lawn.id)!;
  expect(boxesMeet(box, { minX: 130, minY: 200, maxX: 270, maxY: 300 })).toBe(false);
});

test('a ruler is labelled at its middle', () => {
  const [{ box }] = layOut(
    layerOf(points([100, 100], [100, 300]), { closed: false, role: 'ruler' }),
  );
  expect((box.minY + box.maxY) / 2).toBe(200);
});

test('labels lie inside concave shapes', () => {
  for (let seed = 1; seed <= 100; seed++) {
    const ring = Array.from({ length: 12 }, (_, index): [number, number] => {
      const radius = 130 + 60 * Math.sin(seed * index * index);
      const angle = (index * Math.PI) / 6;
      return [200 + radius * Math.cos(angle), 300 + radius * Math.sin(angle)];
    });
    const [{ box }] = layOut(layerOf(points(...ring)));
    const corners = rectangle(box.minX, box.minY, box.maxX, box.maxY);
    expect(corners.filter(({ x, y }) => !polygonContains(ring, [x, y]))).toEqual([]);
  }
});
