import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { traceSegment } from '@/core/geometry/sampling';
import { getMapSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import type { LatLng } from '@/types/geometry.types';

import { layerOf, places } from '../../support/projects';

const sphere = new Geodesic.Geodesic(6_371_008.8, 0);
const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
const metres = fc.integer({ min: -10, max: 65 }).map((power) => 10 ** (power / 10));

test('a typed length lands where GeographicLib puts it, from 10 cm to 3,000 km', () => {
  fc.assert(
    fc.property(degrees(80), degrees(180), degrees(180), metres, (lat, lng, azimuth, length) => {
      const along = (distance: number) => {
        const { lat2, lon2 } = sphere.Direct(lat, lng, azimuth, distance);
        return { lat: lat2!, lng: lon2! };
      };
      const surface = getMapSurface(lng);
      const reached = surface.advance({ lat, lng }, along(length / 3), length);
      expect(surface.distance(reached, along(length))).toBeLessThan(1e-6);
    }),
    { seed: 11, numRuns: 500 },
  );
});

test('places on both sides of the 180th meridian are neighbours on screen', () => {
  const camera = { center: { lat: -16.8, lng: 180 }, scale: 2 ** 16 };
  const viewport = createViewport(getMapSurface(180), camera, { width: 400, height: 400 });
  const [west, east] = places([-16.8, 179.999], [-16.8, -179.999]).map(viewport.toScreen);
  expect(east.x - west.x).toBeCloseTo((0.002 / 360) * 512 * 2 ** 16, 5);
  expect((viewport.toWorld(east) as LatLng).lng).toBeCloseTo(-179.999, 9);
});

test('a long edge is drawn along its great circle', () => {
  const edge = layerOf(places([41, -109], [41, -102]), { closed: false });
  const drawn = traceSegment(getMapSurface(-105), edge, 0) as LatLng[];
  const line = sphere.InverseLine(41, -109, 41, -102);
  expect(Math.max(...drawn.map(({ lat }) => lat))).toBeCloseTo(
    line.Position(line.s13 / 2).lat2!,
    6,
  );
});
