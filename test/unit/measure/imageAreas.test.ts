import { shapeThrough } from '@/core/drawing/layers';
import { measureSheet } from '@/core/measure/measureSheet';
import type { Point } from '@/types/geometry.types';

import { placeOnImage, unitShape } from '../../../bench/support/shapes';
import { countingIds } from '../../support/baseServices';
import { createImageSheet, layerOf, points, rectangle } from '../../support/projects';
import { expectClose, measureFirstLayer } from './support';

describe.each([
  ['forwards', (ring: Point[]) => ring],
  ['in reverse', (ring: Point[]) => [...ring].reverse()],
])('drawn %s', (_, orderVertices) => {
  const createSheet = (...pairs: number[][]) =>
    createImageSheet([layerOf(orderVertices(points(...pairs)))]);
  const measurePolygon = (...pairs: number[][]) => measureFirstLayer(createSheet(...pairs));
  const bowTie = createSheet([0, 0], [200, 200], [200, 0], [0, 200]);
  const triangleFigures = {
    gross: 6,
    net: 6,
    surface: 6,
    perimeter: 12,
    edgeLength: 12,
    crossesItself: false,
    crossings: [],
  };

  test('a 3-4-5 triangle is 6 m² with a perimeter of 12 m', () => {
    expect(measurePolygon([0, 0], [300, 0], [300, 400])).toEqual(triangleFigures);
  });

  test('a bow-tie is 0 m² and covers 2 m²', () => {
    expect(measureSheet(bowTie)).toMatchObject({ total: 0, covers: 2 });
  });

  test('a bow-tie has one crossing, at its centre', () => {
    expect(measureFirstLayer(bowTie)).toMatchObject({
      crossesItself: true,
      crossings: [{ x: 100, y: 100 }],
    });
  });

  test('an edge that doubles back along another is a crossing', () => {
    expect(measurePolygon([0, 0], [300, 0], [200, 0], [200, 200]).crossesItself).toBe(true);
  });

  test('a vertex on a non-adjacent edge is a crossing', () => {
    const figures = measurePolygon([0, 0], [200, 0], [200, 200], [100, 0], [0, 200]);
    expect(figures.crossesItself).toBe(true);
  });

  test('a ring of collinear vertices has no area and crosses itself', () => {
    const figures = measurePolygon([0, 0], [100, 0], [200, 0]);
    expect(figures).toMatchObject({ gross: 0, crossesItself: true });
  });

  test('a repeated vertex does not change the figures', () => {
    expect(measurePolygon([0, 0], [300, 0], [300, 0], [300, 400], [0, 0])).toEqual(triangleFigures);
  });

  test('a vertex inside a straight edge does not change the figures', () => {
    expect(measurePolygon([0, 0], [100, 0], [300, 0], [300, 400])).toEqual(triangleFigures);
  });
});

test('a ring of one repeated point measures 0, not NaN', () => {
  const sheet = createImageSheet([layerOf(points([5, 5], [5, 5], [5, 5]))]);
  expect(measureFirstLayer(sheet)).toMatchObject({ gross: 0, perimeter: 0 });
});

test('a curve is sampled into 32 segments', () => {
  const controls = [undefined, undefined, { x: 100, y: 200 }];
  const shape = shapeThrough(points([0, 0], [100, 0], [200, 0]), true, countingIds('v'), controls);
  const { gross } = measureFirstLayer(createImageSheet([layerOf([], shape)]));
  expectClose(gross, 1.33203125, { relative: 1e-14 });
});

test('an open layer has a length and no area', () => {
  const sheet = createImageSheet([
    layerOf(points([0, 0], [300, 0], [300, 400]), { closed: false }),
  ]);
  expect(measureFirstLayer(sheet)).toMatchObject({ gross: 0, net: 0, perimeter: 7 });
});

test('an empty layer measures 0', () => {
  expect(measureFirstLayer(createImageSheet())).toMatchObject({ gross: 0, perimeter: 0 });
});

test.each([
  ['includes a closed, visible layer', {}, 5],
  ['excludes a hidden layer', { visible: false }, 3],
  ['excludes an open layer', { closed: false }, 3],
])('the total %s', (_, overrides, total) => {
  const layers = [
    layerOf(rectangle(0, 0, 200, 100), overrides),
    layerOf(rectangle(0, 200, 300, 300)),
  ];
  expect(measureSheet(createImageSheet(layers))).toMatchObject({ total, covers: null });
});

test('the same layers are measured again when the scale changes', () => {
  const layers = [layerOf(rectangle(0, 0, 200, 100))];
  const totals = [null, 0.01, 0.02].map(
    (scale) => measureSheet(createImageSheet(layers, scale)).total,
  );
  expect(totals).toEqual([20_000, 2, 8]);
});

describe('a scribble with millions of crossings', () => {
  const scribble = placeOnImage(unitShape('scribble', 10_000), { x: 500, y: 500 }, 400);
  const sheet = createImageSheet([layerOf(scribble)]);

  test('crosses itself', () => {
    expect(measureFirstLayer(sheet).crossesItself).toBe(true);
  });

  test('has no covered area', () => {
    expect(measureSheet(sheet).covers).toBeNull();
  });
});
