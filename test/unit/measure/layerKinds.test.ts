import fc from 'fast-check';

import { EARTH_RADIUS, RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { measureDeduction } from '@/core/measure/deductions';
import { measureLayer, measureSheet } from '@/core/measure/measureSheet';
import { netOutlines } from '@/core/measure/netOutlines';

import {
  createImageSheet,
  createMapSheet,
  layerOf,
  places,
  points,
  rectangle,
} from '../../support/projects';

const createPath = (corners, width, fields = {}) =>
  layerOf(corners, { role: 'ruler', closed: false, width, ...fields });
const measureAlone = (layer) => measureLayer(createImageSheet([layer]), layer);

describe('a path', () => {
  test.each([
    [1000, 0],
    [600, 800],
  ])('10 m long to (%d, %d) and 1.2 m wide is 12 m²', (x, y) => {
    const { net, perimeter, edgeLength } = measureAlone(createPath(points([0, 0], [x, y]), 1.2));
    expect(net).toBeCloseTo(12, 9);
    expect(perimeter).toBeCloseTo(10, 9);
    expect(edgeLength).toBeCloseTo(22.4, 9);
  });

  test('around a corner is its length times its width', () => {
    const path = createPath(points([0, 0], [1000, 0], [1000, 500]), 2);
    expect(measureAlone(path).net).toBeCloseTo(30, 8);
  });

  test('in a loop leaves its inside out', () => {
    const path = createPath([...rectangle(0, 0, 1000, 1000), { x: 0, y: 0 }], 1);
    expect(measureAlone(path).net).toBeCloseTo(11 ** 2 - 9 ** 2, 8);
  });

  test('counts the ground where it crosses itself once', () => {
    const corners = points([0, 0], [1000, 0], [1000, 500], [500, 500], [500, -500]);
    expect(measureAlone(createPath(corners, 1)).net).toBeCloseTo(29, 8);
  });

  test('keeps its width in metres when the scale changes', () => {
    const path = createPath(points([0, 0], [1000, 0]), 1.2);
    measureAlone(path);
    expect(measureSheet(createImageSheet([path], 0.02)).total).toBeCloseTo(24, 8);
  });

  test.each([-0.12, 180])('on a map at longitude %d is 12 m², with one outline', (lng) => {
    const north = 51.5 + 10 / EARTH_RADIUS / RADIANS_PER_DEGREE;
    const path = createPath(places([51.5, lng], [north, lng]), 1.2);
    const sheet = createMapSheet([path]);
    expect(measureSheet(sheet).total).toBeCloseTo(12, 5);
    expect(netOutlines(sheet).get(path.id)).toHaveLength(1);
  });
});

test('a roof of 100 m² at 6:12 has a surface of 111.8 m²', () => {
  const { net, surface } = measureAlone(layerOf(rectangle(0, 0, 1000, 1000), { slope: 0.5 }));
  expect(net).toBeCloseTo(100, 9);
  expect(surface).toBeCloseTo(111.8034, 4);
});

describe('a bed that is taken out of a lawn', () => {
  const lawn = layerOf(rectangle(0, 0, 1000, 1000));
  const bed = layerOf(rectangle(800, 0, 1200, 500), { takenOutOfIds: [lawn.id] });

  test('keeps its area, and the lawn loses the part under it', () => {
    const { layers, total, overlap } = measureSheet(createImageSheet([lawn, bed]));
    expect(layers.get(bed.id).net).toBeCloseTo(20, 9);
    expect(layers.get(lawn.id).net).toBeCloseTo(90, 9);
    expect(total).toBeCloseTo(110, 9);
    expect(overlap).toBe(0);
  });

  test('takes nothing while it is hidden', () => {
    const sheet = createImageSheet([lawn, { ...bed, visible: false }]);
    expect(measureSheet(sheet).total).toBeCloseTo(100, 9);
  });
});

describe('deductions', () => {
  const room = layerOf(rectangle(0, 0, 1000, 1000));
  const createCutout = (corners) => layerOf(corners, { role: 'cutout' });

  test('leave out what lies outside the area or under a lower cut-out', () => {
    const cutouts = [
      rectangle(100, 100, 400, 400),
      rectangle(300, 300, 600, 600),
      rectangle(900, 0, 1100, 200),
    ].map(createCutout);
    const sheet = createImageSheet([room, ...cutouts]);
    expect(cutouts.map((cutout) => measureDeduction(sheet, cutout))).toEqual(
      [9, 8, 2].map((area) => expect.closeTo(area, 9)),
    );
  });

  test('sum to the gross total minus the net one', () => {
    const coordinate = fc.integer({ min: -2, max: 10 }).map((metres) => metres * 100);
    const size = fc.integer({ min: 1, max: 6 }).map((metres) => metres * 100);
    const layer = fc
      .tuple(
        coordinate,
        coordinate,
        size,
        size,
        fc.constantFrom({}, { role: 'cutout' }, { takenOutOfIds: [room.id] }),
      )
      .map(([x, y, width, height, fields]) =>
        layerOf(rectangle(x, y, x + width, y + height), fields),
      );
    fc.assert(
      fc.property(fc.array(layer, { maxLength: 8 }), (layers) => {
        const sheet = createImageSheet([room, ...layers]);
        let expected = 0;
        for (const each of sheet.layers) {
          if (each.role === 'area') expected += measureLayer(sheet, each).gross;
          expected -= measureDeduction(sheet, each);
        }
        expect(measureSheet(sheet).total).toBeCloseTo(expected, 6);
      }),
      { seed: 18, numRuns: 100 },
    );
  });
});
