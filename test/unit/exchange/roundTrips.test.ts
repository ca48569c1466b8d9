import { area as turfArea } from '@turf/area';
import { polygonArea } from 'd3-polygon';
import fc from 'fast-check';

import { shapeThrough } from '@/core/drawing/layers';
import { getSheetResults } from '@/core/results/getSheetResults';

import { countingIds } from '../../support/baseServices';
import { imported } from '../../support/boundaries';
import { AWKWARD_NAMES, elementsIn, exportedText } from '../../support/exports';
import { layerOf, createMapSheet, points, rectangle } from '../../support/projects';

const newId = countingIds('trip');
const LONDON = { lat: 51.5, lng: -0.12 };
const FIJI = { lat: -16.8, lng: 179.9995 };

const near =
  (origin) =>
  ({ x, y }) => {
    const lng = origin.lng + x / 1e4;
    return { lat: origin.lat + y / 1e4, lng: lng > 180 ? lng - 360 : lng };
  };

function garden(origin) {
  const at = near(origin);
  const box = (sides: [number, number, number, number], rest = {}) =>
    layerOf(rectangle(...sides).map(at), rest);
  const lawn = box([0, 10, 10, 0], { name: AWKWARD_NAMES[0] });
  const bed = shapeThrough(points([12, 0], [16, 0], [16, 4]).map(at), true, newId, [
    at({ x: 14, y: -3 }),
  ]);
  return createMapSheet([
    box([1, 7, 3, 9], { role: 'cutout', cutFromId: lawn.id }),
    lawn,
    box([1, 7, 3, 9], { name: AWKWARD_NAMES[1] }),
    box([1, 1, 4, 4], { role: 'cutout' }),
    box([3, 3, 6, 6], { role: 'cutout' }),
    box([9, -1, 14, 1], { role: 'cutout' }),
    box([7, 7, 8, 8], { role: 'cutout', visible: false }),
    box([2, 2, 3, 3], { name: 'Wholly cut away' }),
    layerOf([], { ...bed, name: AWKWARD_NAMES[2], color: '#12B76A' }),
    layerOf(points([0, 12], [8, 12], [8, 14]).map(at), {
      role: 'ruler',
      closed: false,
      name: AWKWARD_NAMES[3],
    }),
    layerOf(points([0, 20]).map(at), { closed: false }),
  ]);
}

function expectSameFigures(copy, original) {
  const [after, before] = [getSheetResults(copy), getSheetResults(original)];
  const expectClose = (a, b) => expect(Math.abs(a - b)).toBeLessThanOrEqual(Math.max(b, 1) * 1e-9);
  const traits = ({ layers }) =>
    layers.map(({ name, role, color, visible, closed, vertices, cutFromId }) => {
      const cutFrom = layers.findIndex(({ id }) => id === cutFromId);
      return [name, role, color, visible, closed, vertices.length, cutFrom];
    });
  expect(traits(copy)).toEqual(traits(original));
  expectClose(after.totals.net, before.totals.net);
  before.rows.forEach((row, index) => {
    for (const figure of ['gross', 'net', 'perimeter'])
      expectClose(after.rows[index][figure], row[figure]);
  });
}

describe.each(['geojson', 'kml'] as const)('%s', (extension) => {
  const roundTrip = async (sheet) =>
    (await imported(Buffer.from(await exportedText(extension, sheet)))).sheet;

  test.each([LONDON, FIJI])('brings a garden at %j back whole', async (origin) => {
    const sheet = garden(origin);
    expectSameFigures(await roundTrip(sheet), sheet);
  });

  test('brings any drawing back whole', async () => {
    const step = fc.integer({ min: 0, max: 9999 }).map((value) => value / 997);
    const spot = fc.record({ x: step, y: step });
    const sketch = fc.record({
      corners: fc.uniqueArray(spot, { minLength: 3, maxLength: 6, selector: ({ x }) => x }),
      controls: fc.array(fc.option(spot, { nil: undefined, freq: 2 }), { maxLength: 2 }),
      role: fc.constantFrom('area', 'area', 'cutout', 'ruler'),
      isTied: fc.boolean(),
    });
    const sketches = fc.array(sketch, { minLength: 1, maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(LONDON, FIJI), sketches, async (origin, drawn) => {
        const at = near(origin);
        const layers = drawn.map(({ corners, controls, role }) => {
          const pulls = controls.map((control) => control && at(control));
          return layerOf([], {
            role,
            ...shapeThrough(corners.map(at), role !== 'ruler', newId, pulls),
          });
        });
        const cutFromId = layers.find(({ role }) => role === 'area')?.id ?? null;
        const sheet = createMapSheet(
          layers.map((layer, index) =>
            layer.role === 'cutout' && drawn[index].isTied ? { ...layer, cutFromId } : layer,
          ),
        );
        expectSameFigures(await roundTrip(sheet), sheet);
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});

describe.each([LONDON, FIJI])('to other tools, a garden at %j', (origin) => {
  const sheet = garden(origin);
  const { net } = getSheetResults(sheet).totals;

  function expectSensible(polygons) {
    expect(turfArea({ type: 'MultiPolygon', coordinates: polygons }) / net).toBeCloseTo(1, 4);
    for (const rings of polygons) {
      const longitudes = rings.flat().map(([lng]) => lng);
      expect(Math.max(...longitudes.map(Math.abs))).toBeLessThanOrEqual(180);
      expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(1);
      rings.forEach((ring, index) => {
        expect(ring.at(-1)).toEqual(ring[0]);
        expect(polygonArea(ring) < 0 ? 'anticlockwise' : 'clockwise').toBe(
          index === 0 ? 'anticlockwise' : 'clockwise',
        );
      });
    }
  }

  test('is GeoJSON polygons that add up to the total, wound and cut as RFC 7946 says', async () => {
    const { features } = JSON.parse(await exportedText('geojson', sheet));
    expectSensible(
      features.flatMap(({ geometry }) => {
        if (geometry?.type === 'Polygon') return [geometry.coordinates];
        return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
      }),
    );
  });

  test('is the same in KML, with its names and colours', async () => {
    const [kml] = elementsIn(await exportedText('kml', sheet), 'kml');
    const ringOf = ({ text }) => text.split(' ').map((tuple) => tuple.split(',').map(Number));
    expectSensible(
      elementsIn(kml, 'Polygon').map((each) => elementsIn(each, 'coordinates').map(ringOf)),
    );
    const texts = (name) => elementsIn(kml, name).map(({ text }) => text);
    expect(texts('name')).toEqual(expect.arrayContaining(AWKWARD_NAMES));
    expect(texts('color')).toContain('ff6ab712');
  });
});

test('an export that was edited in another tool is read as it now looks', async () => {
  const at = near(LONDON);
  const collection = JSON.parse(
    await exportedText(
      'geojson',
      createMapSheet([
        layerOf(rectangle(0, 0, 10, 10).map(at)),
        layerOf(rectangle(1, 1, 4, 4).map(at), { role: 'cutout' }),
      ]),
    ),
  );
  collection.features[0].geometry.coordinates.pop();
  const { sheet, skipped } = await imported(JSON.stringify(collection));
  expect(getSheetResults(sheet).totals.net / turfArea(collection)).toBeCloseTo(1, 6);
  expect(skipped).toEqual(['1 cut-out that the areas already leave out']);
});
