import { measureLayer } from '@/core/measure/measureSheet';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';

import { layerOf, places } from '../../support/projects';

export const createCutout = (vertices: Position[], overrides: Partial<Layer> = {}) =>
  layerOf(vertices, { role: 'cutout', ...overrides });

export const measureFirstLayer = (sheet: Sheet) => measureLayer(sheet, sheet.layers[0]);

export const createQuadrangle = (south: number, west: number, north: number, east: number) =>
  places([south, west], [south, east], [north, east], [north, west]);

/** Asserts that `actual` is within the larger of the two tolerances of `expected`. */
export function expectClose(
  actual: number | null,
  expected: number,
  { relative = 1e-9, absolute = 0 } = {},
) {
  const tolerance = Math.max(Math.abs(expected) * relative, absolute);
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

/** Reference values from GeographicLib's Planimeter 2.1.2, in m² and m. */
const PLANIMETER_POLYGONS = [
  {
    name: 'a flower bed',
    ring: createQuadrangle(51.5, -0.12, 51.50001, -0.11998),
    sphereArea: 1.5394,
    spherePerimeter: 4.992724,
    wgs84Area: 1.5452,
  },
  {
    name: 'a lot',
    ring: createQuadrangle(45, -93, 45.001, -92.999),
    sphereArea: 8_742.8365,
    spherePerimeter: 379.642379,
    wgs84Area: 8_762.3135,
  },
  {
    name: 'a field on the antimeridian',
    ring: createQuadrangle(-16.8, 179.999, -16.801, -179.999),
    sphereArea: 23_673.1964,
    spherePerimeter: 648.185912,
    wgs84Area: 23_593.7508,
  },
  {
    name: 'a quarter section',
    ring: createQuadrangle(52, -106, 52.007232, -105.988283),
    sphereArea: 644_989.8579,
    spherePerimeter: 3_212.453168,
    wgs84Area: 647_478.8969,
  },
  {
    name: 'Colorado',
    ring: createQuadrangle(37, -109, 41, -102),
    sphereArea: 268_931_501_487,
    spherePerimeter: 2_098_333.449,
    wgs84Area: 269_154_549_884,
  },
];

export const PLANIMETER_CASES = PLANIMETER_POLYGONS.flatMap((polygon) => [
  polygon,
  { ...polygon, name: `${polygon.name}, reversed`, ring: [...polygon.ring].reverse() },
]);
