import { findCrossings } from '@/core/geometry/crossings';
import { createPolygon } from '@/core/geometry/polygons';
import { splitPolygon } from '@/core/geometry/splitPolygon';

import { seededRandom } from '../../../bench/support/shapes';
import { points, rectangle } from '../../support/projects';
import { computeArea } from '../../support/syntheticShapes';

const SQUARE = createPolygon(rectangle(0, 0, 10, 10));
const U_SHAPE = createPolygon(
  points([0, 0], [2, 0], [2, 8], [8, 8], [8, 0], [10, 0], [10, 10], [0, 10]),
);

const getPartAreas = (polygon, ...line: [number, number][]) =>
  splitPolygon(polygon, points(...line)).map(([outer, ...holes]) =>
    Number(holes.reduce((area, hole) => area - computeArea(hole), computeArea(outer)).toFixed(6)),
  );

test('a line across a square gives two parts, the larger first', () => {
  expect(getPartAreas(SQUARE, [3, -1], [3, 11])).toEqual([70, 30]);
});

test('a line from vertex to vertex adds no vertex', () => {
  const parts = splitPolygon(SQUARE, points([0, 0], [10, 10]));
  expect(parts.map(([outer]) => outer.length)).toEqual([3, 3]);
});

test('a line whose ends were snapped to edges cuts despite rounding', () => {
  expect(getPartAreas(SQUARE, [3, 1e-12], [3, 10 - 1e-12])).toEqual([70, 30]);
});

test('a polyline that returns to the same edge cuts out a notch', () => {
  expect(getPartAreas(SQUARE, [6, -1], [6, 4], [2, 4], [2, -1])).toEqual([84, 16]);
});

test('a line through both arms of a U gives three parts', () => {
  expect(getPartAreas(U_SHAPE, [-1, 3], [11, 3])).toEqual([40, 6, 6]);
});

test('a line along an inner edge cuts only where it is inside', () => {
  expect(getPartAreas(U_SHAPE, [-1, 8], [11, 8])).toEqual([20, 16, 16]);
});

test('a hole is shared between the parts', () => {
  const holed = createPolygon(rectangle(0, 0, 10, 10), [rectangle(2, 2, 6, 6)]);
  expect(getPartAreas(holed, [3, -1], [3, 11])).toEqual([58, 26]);
});

test.each([
  ['ends inside', points([3, -1], [3, 5])],
  ['runs along an edge', points([-1, 0], [11, 0])],
  ['misses', points([12, 0], [12, 10])],
])('a line that %s leaves the polygon whole', (_, line) => {
  expect(splitPolygon(SQUARE, line)).toEqual([SQUARE]);
});

test('random polylines cut random stars into simple parts of the same total area', () => {
  const random = seededRandom(1);
  for (let trial = 0; trial < 300; trial++) {
    const star = Array.from({ length: 12 }, (_, index) => {
      const [radius, angle] = [2 + 8 * random(), (index * Math.PI) / 6];
      return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
    });
    const line = Array.from({ length: 5 }, () => ({
      x: 24 * random() - 12,
      y: 24 * random() - 12,
    }));
    const rings = splitPolygon(createPolygon(star), line).flat();
    expect(rings.flatMap((ring) => findCrossings(ring))).toEqual([]);
    expect(rings.reduce((sum, ring) => sum + computeArea(ring), 0)).toBeCloseTo(
      computeArea(star),
      6,
    );
  }
});
