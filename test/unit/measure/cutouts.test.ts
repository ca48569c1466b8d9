import { alongGreatCircle, haversine } from '@/core/geometry/sphere';
import { measureOnSphere } from '@/core/measure/measureOnSphere';
import { measureSheet } from '@/core/measure/measureSheet';
import { netOutlines } from '@/core/measure/netOutlines';
import type { Point } from '@/types/geometry.types';

import {
  createImageSheet,
  layerOf,
  createMapSheet,
  places,
  points,
  rectangle,
} from '../../support/projects';
import { createCutout, createQuadrangle, expectClose, measureFirstLayer } from './support';

describe('on an image', () => {
  const room = layerOf(rectangle(0, 0, 1000, 1000));
  const patio = rectangle(100, 100, 400, 400);

  test.each([1e-11, 0.01, 16.09344])(
    'overlapping and overhanging cut-outs count once at %d m per pixel',
    (metresPerPixel) => {
      const cutouts = [patio, rectangle(300, 300, 600, 600), rectangle(900, 0, 1100, 200)];
      const layers = [room, ...cutouts.map((ring) => createCutout(ring))];
      const { gross, net } = measureFirstLayer(createImageSheet(layers, metresPerPixel));
      const unitArea = (100 * metresPerPixel) ** 2;
      expectClose(gross, 100 * unitArea, { relative: 1e-14 });
      expectClose(net, 81 * unitArea, { relative: 1e-14 });
    },
  );

  test('a cut-out is subtracted from every layer, including those above it', () => {
    const sheet = createImageSheet([createCutout(patio), room, layerOf(patio)]);
    expect(measureSheet(sheet)).toMatchObject({ total: 91, covers: null });
  });

  test('a cut-out with a cutFromId is subtracted from that layer only', () => {
    const paving = layerOf(patio);
    const sheet = createImageSheet([room, paving, createCutout(patio, { cutFromId: room.id })]);
    const { layers, covers } = measureSheet(sheet);
    expect([layers.get(room.id)?.net, layers.get(paving.id)?.net, covers]).toEqual([91, 9, null]);
  });

  test.each([
    ['a hidden', { visible: false }],
    ['an open', { closed: false }],
  ])('%s cut-out subtracts nothing', (_, overrides) => {
    expect(measureSheet(createImageSheet([room, createCutout(patio, overrides)])).total).toBe(100);
  });

  test('a bow-tie cut-out subtracts both of its lobes', () => {
    const bowTie = createCutout(points([100, 100], [300, 300], [300, 100], [100, 300]));
    expect(measureSheet(createImageSheet([room, bowTie])).total).toBe(98);
  });

  test('cut-outs that cover a layer leave exactly 0', () => {
    const halves = [
      createCutout(points([-7, -3], [1011, -9], [1003, 1013])),
      createCutout(points([-7, -3], [1003, 1013], [-5, 1001])),
    ];
    expect(measureSheet(createImageSheet([room, ...halves])).total).toBe(0);
  });

  test('a neighbour that is snapped onto a slanted edge does not overlap', () => {
    const triangle = layerOf(points([0, 0], [1000.1, 333.3], [0, 900]));
    const interpolateEdge = (fraction: number) => [1000.1 * fraction, 333.3 * fraction];
    for (let step = 1; step < 30; step++) {
      const ring = points(interpolateEdge(step / 71), interpolateEdge(step / 31), [700, -500]);
      expect(measureSheet(createImageSheet([triangle, layerOf(ring)])).covers).toBeNull();
    }
  });

  test('300 stacked layers cover the area of their union', () => {
    const layers = Array.from({ length: 300 }, (_, x) => layerOf(rectangle(x, 0, x + 100, 100)));
    expectClose(measureSheet(createImageSheet(layers)).covers, 3.99);
  });
});

describe('on a map', () => {
  const beltLongitudes = [-130, -45, 45, 130];

  test.each([
    [
      'a flower bed',
      createQuadrangle(51.5, -0.12, 51.50002, -0.11996),
      createQuadrangle(51.500005, -0.11999, 51.50001, -0.11998),
    ],
    [
      'a field on the antimeridian',
      createQuadrangle(-17, 179.99, -16.99, -179.99),
      createQuadrangle(-16.997, 179.998, -16.994, -179.995),
    ],
    ['a polar cap', places([70, 0], [70, 120], [70, -120]), places([88, 0], [88, 120], [88, -120])],
    ['a continent', createQuadrangle(-30, -20, 35, 50), createQuadrangle(0, 10, 0.01, 10.01)],
    [
      'a belt around most of the equator',
      [
        ...beltLongitudes.map((lng) => ({ lat: -20, lng })),
        ...beltLongitudes.map((lng) => ({ lat: 20, lng: -lng })),
      ],
      createQuadrangle(-5, 95, 5, 105),
    ],
  ])('a hole is subtracted from %s', (_, outer, hole) => {
    const { gross, net } = measureFirstLayer(createMapSheet([layerOf(outer), createCutout(hole)]));
    expectClose(gross - net, measureOnSphere(hole).area, { relative: 1e-6 });
  });

  test.each([0.0001, 0.1, 4, 40])('a cut along a meridian halves a shape %d° wide', (width) => {
    const shape = layerOf(createQuadrangle(20, -width / 2, 20 + width, width / 2));
    const eastHalf = createCutout(createQuadrangle(20 - width / 2, 0, 20 + width * 1.3, width));
    const { gross, net } = measureFirstLayer(createMapSheet([shape, eastHalf]));
    expectClose(net, gross / 2, { relative: 1e-7 });
  });

  test('a cut along the antimeridian halves a field that spans it', () => {
    const field = layerOf(createQuadrangle(-16.801, 179.999, -16.8, -179.999));
    const eastHalf = createCutout(createQuadrangle(-16.802, 180, -16.799, -179.998));
    const { gross, net } = measureFirstLayer(createMapSheet([field, eastHalf]));
    expectClose(net, gross / 2, { relative: 1e-8 });
  });

  test('clipping follows great circles, which lie north of the parallels through their ends', () => {
    const colorado = layerOf(createQuadrangle(37, -109, 41, -102));
    const outside = createQuadrangle(37.01, -105.6, 37.03, -105.4);
    const inside = createQuadrangle(41.01, -105.6, 41.03, -105.4);
    const sheet = createMapSheet([colorado, createCutout(outside), createCutout(inside)]);
    const { gross, net } = measureFirstLayer(sheet);
    expectClose(gross - net, measureOnSphere(inside).area, { relative: 1e-8 });
  });

  test('antipodal shapes do not overlap', () => {
    const layers = [
      layerOf(createQuadrangle(-30, 150, 30, -150)),
      layerOf(createQuadrangle(-10, -10, 10, 10)),
    ];
    expect(measureSheet(createMapSheet(layers)).covers).toBeNull();
  });

  test.each([0.0001, 0.005, 3])('neighbours that share an edge of %d° do not overlap', (size) => {
    const [from, to] = places([48, 9], [48 + size / 3, 9 + size]);
    const apexes = places([48 + size, 9], [48 - size, 9 + size]);
    const interpolateEdge = (fraction: number) =>
      alongGreatCircle(from, to, haversine(from, to) * fraction);
    for (const [apex, oppositeApex] of [apexes, [...apexes].reverse()]) {
      const layers = [
        layerOf([from, to, apex]),
        layerOf([interpolateEdge(0.2), interpolateEdge(0.7), oppositeApex]),
      ];
      expect(measureSheet(createMapSheet(layers)).covers).toBeNull();
    }
  });
});

describe('netOutlines', () => {
  const split = layerOf(rectangle(0, 0, 900, 300));
  const removed = layerOf(rectangle(310, 400, 320, 410));
  const untouched = layerOf(rectangle(0, 800, 9, 809));
  const strip = createCutout(rectangle(300, -50, 400, 500));
  const hole = createCutout(rectangle(100, 100, 200, 200));
  const outlines = netOutlines(createImageSheet([split, removed, untouched, strip, hole]));

  test('assigns each hole to the polygon that contains it', () => {
    const polygons = outlines.get(split.id) as Point[][][];
    const getMinX = (ring: Point[]) => Math.min(...ring.map(({ x }) => x));
    expect(polygons.map((rings) => rings.map(getMinX))).toEqual([[400], [0, 100]]);
  });

  test('has no polygon for a layer that is entirely cut out', () => {
    expect(outlines.get(removed.id)).toEqual([]);
  });

  test('omits a layer that no cut-out overlaps', () => {
    expect(outlines.has(untouched.id)).toBe(false);
  });
});
