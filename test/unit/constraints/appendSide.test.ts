import { Geodesic } from 'geographiclib-geodesic';

import { appendSide, getEndAzimuth } from '@/core/constraints/appendSide';
import { planMeasurements } from '@/core/constraints/solver';
import { closedUp } from '@/core/editing/shapes/path';
import { measureLayer } from '@/core/measure/measureSheet';
import { parseBearing } from '@/core/parsing/parseBearing';
import { getSurface } from '@/core/surfaces/getSurface';

import { countingIds } from '../../support/baseServices';
import { createGridSheet, createMapSheet, layerOf, places, points } from '../../support/projects';

const gridContext = { surface: getSurface(createGridSheet()), newId: countingIds() };
const L_SHAPE = [
  [6, 90],
  [2, 180],
  [3, 270],
  [3, 180],
  [3, 270],
];

function appendSides(sides: number[][], context = gridContext, start = points([0, 0])) {
  return sides.reduce(
    (layer, [metres, azimuth]) => {
      const result = appendSide(context, layer, metres, azimuth);
      if (!result.ok) throw new Error(result.reason);
      return result.value;
    },
    layerOf(start, { closed: false }),
  );
}

test('five typed sides and Close give the area of an L-shaped room', () => {
  const layer = closedUp(gridContext, appendSides(L_SHAPE));
  expect(measureLayer(createGridSheet([layer]), layer).gross).toBeCloseTo(21, 12);
});

test('typed lengths and directions determine the shape', () => {
  const layer = closedUp(gridContext, appendSides(L_SHAPE));
  expect(planMeasurements(gridContext.surface, layer)!.missingCount).toBe(0);
});

test('a side that ends at the first vertex closes the shape', () => {
  expect(appendSides([...L_SHAPE, [5, 0]])).toMatchObject({
    closed: true,
    vertices: { length: 6 },
  });
});

test('a side that reverses the last one is refused', () => {
  expect(() =>
    appendSides([
      [6, 90],
      [2, 270],
    ]),
  ).toThrow('goes back');
});

test('the end azimuth is that of the last side', () => {
  expect(getEndAzimuth(gridContext.surface, appendSides([[2, 30]]))).toBeCloseTo(30, 9);
});

test('a side on a map ends where GeographicLib puts it', () => {
  const context = { ...gridContext, surface: getSurface(createMapSheet()) };
  const { lat2, lon2 } = new Geodesic.Geodesic(6_371_008.8, 0).Direct(51.5, -0.12, 123, 850);
  expect(appendSides([[850, 123]], context, places([51.5, -0.12])).vertices[1]).toMatchObject({
    lat: expect.closeTo(lat2!, 10),
    lng: expect.closeTo(lon2!, 10),
  });
});

test.each([
  ['45', 45],
  ['22,5°', 22.5],
  ['30°15′', 30.25],
  ['30 15 36', 30.26],
  ['S 30 W', 210],
  ['n45d30mw', 314.5],
])('parseBearing reads %s as %d°', (text, degrees) => {
  expect(parseBearing(text)).toMatchObject({ value: { degrees: expect.closeTo(degrees, 9) } });
});

test.each(['', '361', '-5', '30°75′', 'N 95 E', 'left'])('parseBearing refuses %j', (text) => {
  expect(parseBearing(text).ok).toBe(false);
});
