import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { measureOnSphere } from '@/core/measure/measureOnSphere';
import { measureSheet } from '@/core/measure/measureSheet';
import type { LatLng } from '@/types/geometry.types';

import { realBoundaries } from '../../../bench/support/shapes';
import { layerOf, createMapSheet, places } from '../../support/projects';
import { expectClose, measureFirstLayer, PLANIMETER_CASES } from './support';

const SPHERE_RADIUS = 6_371_008.8;
const sphere = new Geodesic.Geodesic(SPHERE_RADIUS, 0);

const measurePolygon = (ring: LatLng[]) => measureFirstLayer(createMapSheet([layerOf(ring)]));

function expectToMatchGeographicLib(ring: LatLng[]) {
  const polygon = sphere.Polygon(false);
  for (const { lat, lng } of ring) polygon.AddPoint(lat, lng);
  const expected = polygon.Compute(false, true);
  const { gross, perimeter } = measurePolygon(ring);
  expectClose(gross, Math.abs(expected.area!), { relative: 1e-6, absolute: 0.001 });
  expectClose(perimeter, expected.perimeter, { relative: 1e-6, absolute: 1e-7 });
}

test.each(PLANIMETER_CASES)('$name matches Planimeter', ({ ring, sphereArea, spherePerimeter }) => {
  const { gross, perimeter } = measurePolygon(ring);
  expectClose(gross, sphereArea, { absolute: 1e-4 });
  expectClose(perimeter, spherePerimeter, { absolute: 1e-6 });
});

test.each(PLANIMETER_CASES)('measureOnSphere equals the layer figures of $name', ({ ring }) => {
  const { gross, perimeter } = measurePolygon(ring);
  expect(measureOnSphere(ring)).toEqual({ area: gross, perimeter });
});

test('random polygons from 10 cm to 10,000 km match GeographicLib', () => {
  const generateDecimal = (limit: number) =>
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
  const center = fc.record({ lat: generateDecimal(89), lng: generateDecimal(180) });
  const radius = generateDecimal(4).map((exponent) => 1000 * 10 ** exponent);
  const polarOffset = fc.record({ azimuth: generateDecimal(180), fraction: generateDecimal(1) });
  const polarOffsets = fc.array(polarOffset, { minLength: 3, maxLength: 30 });
  fc.assert(
    fc.property(center, radius, polarOffsets, ({ lat, lng }, radiusMetres, offsets) => {
      const ring = offsets
        .map(({ azimuth, fraction }) => sphere.Direct(lat, lng, azimuth, fraction * radiusMetres))
        .map(({ lat2, lon2 }) => ({ lat: lat2!, lng: lon2! }));
      expectToMatchGeographicLib(ring);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test.each([100, 1000, 10_000])(
  'real boundaries of about %d vertices match GeographicLib',
  (count) => {
    realBoundaries(count, 3).forEach(expectToMatchGeographicLib);
  },
);

describe.each([
  ['around the north pole', places([80, 0], [80, 120], [80, -120])],
  ['around the south pole', places([-70, 10], [-75, 100], [-65, -170], [-72, -80])],
  ['around the south pole from the north', places([5, 0], [-60, 100], [-60, -170], [-60, -80])],
  ['with a vertex on the nearer pole', places([0, 0], [0, 90], [90, 0])],
  ['with a vertex on the farther pole', places([10, 0], [10, 90], [-90, 45])],
  ['wider than a hemisphere', places([-5, -120], [-5, 0], [-5, 120], [5, 120], [5, 0], [5, -120])],
])('a ring %s', (_, ring) => {
  test('matches GeographicLib', () => {
    expectToMatchGeographicLib(ring);
  });

  test('has no crossing', () => {
    expect(measurePolygon(ring).crossesItself).toBe(false);
  });
});

test('a 2 m² square around a pole keeps its precision', () => {
  const lat = 90 - 180 / Math.PI / SPHERE_RADIUS;
  const { area } = measureOnSphere(places([lat, 0], [lat, 90], [lat, 180], [lat, -90]));
  expectClose(area, 2, { relative: 1e-6 });
});

test.each([
  ['no point', []],
  ['one repeated point', places([1, 2], [1, 2], [1, 2])],
  ['two points', places([1, 2], [3, 4])],
])('a ring of %s has an area of 0', (_, ring) => {
  expect(measureOnSphere(ring).area).toBe(0);
});

describe.each([10, 179.9995])('a bow-tie at longitude %d', (west) => {
  const east = ((west + 180.001) % 360) - 180;
  const sheet = createMapSheet([
    layerOf(places([0, west], [0.001, east], [0, east], [0.001, west])),
  ]);
  const center = { lat: 0.0005, lng: west + 0.0005 };

  test('has its crossing at its centre', () => {
    const [crossing] = measureFirstLayer(sheet).crossings as LatLng[];
    expect(crossing.lat).toBeCloseTo(center.lat, 8);
    expect(Math.abs(crossing.lng)).toBeCloseTo(center.lng, 8);
  });

  test('covers both of its lobes', () => {
    const lobeArea = measureOnSphere([...places([0, west], [0.001, west]), center]).area;
    expectClose(measureSheet(sheet).covers, 2 * lobeArea, { relative: 1e-6 });
  });
});

test('a crossing lies on the great circles of its edges, not on their straight lines', () => {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const meanTangent = (Math.tan(toRadians(60)) + Math.tan(toRadians(60.005))) / 2;
  const expectedLatitude = Math.atan(meanTangent / Math.cos(toRadians(0.005)));
  const { crossings } = measurePolygon(places([60, 0], [60.005, 0.01], [60, 0.01], [60.005, 0]));
  expectClose(toRadians((crossings[0] as LatLng).lat), expectedLatitude, { relative: 1e-12 });
});

test('an edge that doubles back along a meridian is a crossing', () => {
  const ring = places([51, 1], [51.0002, 1], [51.0001, 1], [51.0001, 1.0001]);
  expect(measurePolygon(ring).crossesItself).toBe(true);
});

// The great circle from (50, -45) to (50, 45) reaches latitude 59.318.
test.each([
  [59.31, 2],
  [59.32, 0],
])('a notch down to latitude %d crosses a long edge %d times', (lat, expectedCount) => {
  const ring = places([50, -45], [50, 45], [70, 45], [lat, 0], [70, -45]);
  expect(measurePolygon(ring).crossings).toHaveLength(expectedCount);
});
