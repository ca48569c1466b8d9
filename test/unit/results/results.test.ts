import fc from 'fast-check';

import { ellipseBetween, ellipseShape } from '@/core/editing/shapes/ellipse';
import { formatLayerResult, getLayerSubtitle } from '@/core/results/formatResults';
import { getSheetResults } from '@/core/results/getSheetResults';
import { getShapeFigures, getWgs84Total } from '@/core/results/shapeFigures';
import { inOneLine } from '@/core/results/wording';
import { getSurface } from '@/core/surfaces/getSurface';
import { getNotation } from '@/core/units/projectUnits';
import type { Layer, Sheet } from '@/types/drawing.types';

import { placeOnMap, realBoundaries, unitShape } from '../../../bench/support/shapes';
import { countingIds } from '../../support/baseServices';
import {
  createImageSheet,
  layerOf,
  createMapSheet,
  points,
  rectangle,
} from '../../support/projects';
import { createCutout, createQuadrangle, expectClose, PLANIMETER_CASES } from '../measure/support';

describe('a project with every kind of layer', () => {
  const lawn = layerOf(rectangle(0, 200, 500, 300), { name: 'Lawn' });
  const layers = [
    layerOf(rectangle(0, 0, 200, 100)),
    lawn,
    layerOf(rectangle(0, 400, 900, 500)),
    createCutout(rectangle(0, 200, 50, 300)),
    createCutout(rectangle(50, 0, 100, 300), { cutFromId: lawn.id }),
    layerOf(rectangle(0, 0, 900, 900), { visible: false }),
    layerOf(points([0, 0], [300, 400]), { closed: false, role: 'ruler' }),
    layerOf(points([0, 0], [300, 400]), { closed: false }),
    layerOf([], { closed: false }),
  ];
  const { rows, totals, statistics } = getSheetResults(createImageSheet(layers));

  test('sums only the closed, visible areas', () => {
    expect(totals).toEqual({
      net: 15,
      surface: 15,
      overlap: 0,
      gross: 16,
      perimeter: 38,
      covers: null,
    });
  });

  test('has the count, mean and sample standard deviation of those net areas', () => {
    expect(statistics).toMatchObject({ count: 3, mean: 5, standardDeviation: Math.sqrt(13) });
  });

  test('says why each other layer is excluded', () => {
    expect(rows.slice(3).map((row) => getLayerSubtitle(row, layers))).toEqual([
      'Cut out of every layer',
      'Cut out of Lawn',
      'Hidden, so not counted',
      'Ruler',
      'Not closed, so not counted',
    ]);
  });
});

test('an empty project has no mean', () => {
  const { statistics } = getSheetResults(createImageSheet());
  expect(statistics).toMatchObject({ count: 0, mean: null, standardDeviation: null });
});

test('a single layer has no standard deviation', () => {
  const { statistics } = getSheetResults(createImageSheet([layerOf(rectangle(0, 0, 100, 100))]));
  expect(statistics).toMatchObject({ count: 1, mean: 1, standardDeviation: null });
});

test('a 200 × 100 px ellipse at 0.25 µm per pixel is shown in µm', () => {
  const surface = getSurface(createImageSheet([], 0.25e-6));
  const ellipse = ellipseBetween(surface, points([0, 50], [100, 0], [200, 50], [100, 100]));
  const layer = layerOf([], ellipseShape({ surface, newId: countingIds('v') }, ellipse));
  const sheet = createImageSheet([layer], 0.25e-6);
  const units = getNotation(
    { ...sheet, scale: { unit: 'µm' } },
    { metricUnit: 'm', imperialUnit: 'in' },
    { decimalMark: '.', unitSystem: 'metric' },
  );
  const [result] = getSheetResults(sheet).rows;
  expect(
    formatLayerResult(result, getShapeFigures(sheet, layer), { ...units, decimalMark: '.' }).map(
      inOneLine,
    ),
  ).toEqual([
    'Area 981.7 µm² · 1.522 × 10⁻⁶ in²',
    'Perimeter 121.1 µm · 0.004768 in',
    'Greatest width 50 µm · 0.001969 in',
    'Circularity 0.8412',
  ]);
});

describe('the WGS84 area', () => {
  test.each(PLANIMETER_CASES)('of $name matches Planimeter', ({ ring, wgs84Area }) => {
    expectClose(getWgs84Total([getSheetResults(createMapSheet([layerOf(ring)]))]), wgs84Area, {
      absolute: 1e-3,
    });
  });

  const measureWgs84 = (layers: Layer[]) =>
    getWgs84Total([getSheetResults(createMapSheet(layers))])!;
  const field = layerOf(createQuadrangle(52, -106, 52.01, -105.98));
  const hole = createQuadrangle(52.002, -105.995, 52.009, -105.99);
  const nestedHole = createQuadrangle(52.003, -105.994, 52.008, -105.991);

  test.each([
    ['one cut-out', [hole]],
    ['overlapping cut-outs', [hole, nestedHole]],
  ])('is net of %s', (_, rings) => {
    const expected = measureWgs84([field]) - measureWgs84([layerOf(hole)]);
    expectClose(measureWgs84([field, ...rings.map((ring) => createCutout(ring))]), expected);
  });
});

describe('the greatest width matches a brute-force search', () => {
  function expectFarthestPairDistance(sheet: Sheet) {
    const { vertices } = sheet.layers[0];
    const { distance } = getSurface(sheet);
    const expected = Math.max(
      ...vertices.map((from) => Math.max(...vertices.map((to) => distance(from, to)))),
    );
    expectClose(getShapeFigures(sheet, sheet.layers[0]).greatestWidth ?? 0, expected, {
      relative: 1e-6,
    });
  }

  const rings = fc.array(fc.record({ x: fc.nat(12), y: fc.nat(12) }), { minLength: 3 });

  test.each([
    ['an image', rings.map((ring) => createImageSheet([layerOf(ring)]))],
    [
      'a map',
      rings.map((ring) =>
        createMapSheet([layerOf(placeOnMap(ring, { lat: -40, lng: 179.999 }, 20))]),
      ),
    ],
  ])('for random polygons on %s', (_, projects) => {
    fc.assert(fc.property(projects, expectFarthestPairDistance), { seed: 7, numRuns: 200 });
  });

  test('for real boundaries', () => {
    for (const ring of realBoundaries(150, 3)) {
      expectFarthestPairDistance(createMapSheet([layerOf(ring)]));
    }
  });

  test('for a polar cap', () => {
    const ring = placeOnMap(unitShape('smooth', 60), { lat: -85, lng: 0 }, 2e6);
    expectFarthestPairDistance(createMapSheet([layerOf(ring)]));
  });
});
