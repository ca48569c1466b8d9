import { Geodesic } from 'geographiclib-geodesic';

import { createShapeDescriber } from '@/core/basemap/shapeParts';
import { getSurface } from '@/core/surfaces/getSurface';

import { layerOf, createMapSheet, places } from '../../support/projects';

const ring = (count: number, lng = 10) =>
  layerOf(
    Array.from({ length: count }, (_, at) => ({
      lat: 0.001 * Math.sin((2 * Math.PI * at) / count),
      lng: lng + 0.001 * Math.cos((2 * Math.PI * at) / count),
    })),
  );

const featuresOf = (part) => part.source.data.features;
const looksOf = (part) => featuresOf(part).map(({ properties }) => properties.look);

function partsOf(
  layers,
  { focused = layers[0], isDrafted = false, describe = createShapeDescriber() } = {},
) {
  return describe(getSurface(createMapSheet(layers)), { layers, focusedId: focused.id, isDrafted });
}

const drawn = (...corners: number[][]) => featuresOf(partsOf([layerOf(places(...corners))]).at(-1));

test('each visible shape is drawn by its role, and only the focused one has vertices', () => {
  const open = layerOf(places([0, 10], [0, 10.001]), { closed: false });
  const layers = [
    ring(4),
    ring(4),
    { ...ring(4), role: 'cutout' },
    open,
    { ...ring(4), visible: false },
    layerOf([], { closed: false }),
  ];
  expect(partsOf(layers).map(looksOf)).toEqual([
    ['tint', 'hatch', 'line'],
    ['tint', 'dot'],
  ]);
  expect(partsOf(layers, { isDrafted: true }).map(looksOf)).toEqual([
    ['tint', 'hatch', 'line'],
    [],
  ]);
});

test('among 200,000 vertices, an edit resends one layer and a new focus two batches', () => {
  const layers = Array.from({ length: 200 }, (_, at) => ring(1000, at / 100));
  const describe = createShapeDescriber();
  const changed = (before, after) =>
    after.filter((part) => !before.includes(part)).map(({ id }) => id);

  const first = partsOf(layers, { describe });
  const edited = [{ ...layers[0], color: '#000000' }, ...layers.slice(1)];
  const second = partsOf(edited, { describe });
  const third = partsOf(edited, { describe, focused: layers[199] });
  expect(changed(first, second)).toEqual(['focused']);
  expect(changed(second, third)).toEqual(['resting-0', 'resting-9', 'focused']);
});

test('a shape across the 180th meridian is drawn the short way round', () => {
  const [{ geometry }] = drawn(
    [-16.8, 179.999],
    [-16.8, -179.999],
    [-16.801, -179.999],
    [-16.801, 179.999],
  );
  expect(geometry.coordinates[0].map(([lng]) => lng)).toEqual([
    179.999, 180.001, 180.001, 179.999, 179.999,
  ]);
});

test('a long edge is drawn along its great circle', () => {
  const [{ geometry }] = drawn([41, -109], [41, -102], [37, -105]);
  const sphere = new Geodesic.Geodesic(6_371_008.8, 0);
  const bearingTo = ([lng, lat]: number[]) => sphere.Inverse(41, -109, lat, lng).azi1!;
  const edge = geometry.coordinates[0].filter(([, lat]) => lat > 41);
  expect(edge.length).toBeGreaterThan(100);
  for (const point of edge) expect(bearingTo(point)).toBeCloseTo(bearingTo([-102, 41]), 6);
});

test('a bow-tie keeps its line, and both lobes are filled', () => {
  const [line, fill] = drawn([0, 0], [0.001, 0.001], [0, 0.001], [0.001, 0]);
  expect(line.geometry.coordinates).toHaveLength(5);
  expect(fill.geometry.coordinates.map(([lobe]) => lobe.length)).toEqual([4, 4]);
});

test('a ring around a pole is one unbroken line', () => {
  const [{ geometry }] = drawn([80, 0], [80, 120], [80, -120]);
  expect(geometry.type).toBe('LineString');
  expect(geometry.coordinates.at(-1)).toEqual([360, 80]);
});

test('large vertex markers start at the zoom where they are 24 points apart', () => {
  // At zoom 15 this ring is 293 points around.
  const getMarkerZoom = (count: number) =>
    featuresOf(partsOf([ring(count)]).at(-1))[1].properties.largeMarkerZoom;
  expect([getMarkerZoom(24), getMarkerZoom(96)]).toEqual([16, 18]);
});
