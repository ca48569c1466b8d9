import fc from 'fast-check';
import { zipSync } from 'fflate';

import { addImportedLayers, layersFor } from '@/core/exchange/importedLayers';
import { measureSheet } from '@/core/measure/measureSheet';
import { focusOn } from '@/core/drawing/editState';
import { getSurface } from '@/core/surfaces/getSurface';

import { countingIds } from '../../support/baseServices';
import { ENCODINGS, imported, reading } from '../../support/boundaries';
import {
  box,
  feature,
  FIELD,
  geoJson,
  gpx,
  gpxPoints,
  HOLE,
  kml,
  ring,
} from '../../support/boundaryTexts';
import { layerOf, createMapSheet, places } from '../../support/projects';

const CORNERS = FIELD.slice(0, -1).map(([lng, lat]) => [lat, lng]);

describe.each(Object.entries(ENCODINGS))('saved as %s', (_, encode) => {
  const name = 'Pré Müller';
  test.each(
    Object.entries({
      GeoJSON: encode(geoJson(feature('Polygon', [FIELD], { name }))),
      KML: encode(kml(ring('outer', FIELD), name)),
      KMZ: zipSync({
        'a.png': new Uint8Array(9),
        'doc.kml': encode(kml(ring('outer', FIELD), name)),
      }),
      GPX: encode(gpx(`<rte><name>${name}</name>${gpxPoints('rtept', FIELD)}</rte>`)),
      CSV: encode(['name;lng;lat', ...FIELD.map((at) => [name, ...at].join(';'))].join('\r\n')),
    }),
  )('%s keeps its name and corners', async (_format, bytes) => {
    const { names, corners, sheet } = await imported(bytes);
    expect({ names, corners }).toEqual({ names: [name], corners: [CORNERS] });
    expect(measureSheet(sheet).total).toBeCloseTo(8742.8365, 3);
  });
});

test("a multi-polygon's hole comes off its own polygon, not off the island in it", async () => {
  const { layers, sheet } = await imported(
    geoJson(feature('MultiPolygon', [[FIELD, HOLE], [HOLE]], { FIELD_NAME: 'Farm' })),
  );
  expect(layers).toMatchObject([
    { name: 'Farm 1', role: 'area' },
    { name: 'Farm 1 hole', role: 'cutout', cutFromId: layers[0].id },
    { name: 'Farm 2', role: 'area' },
  ]);
  expect(measureSheet(sheet).total).toBeCloseTo(8742.8365, 3);
});

test('what cannot be measured is listed as skipped', async () => {
  const { layers, skipped } = await imported(
    geoJson(
      feature('Polygon', [FIELD]),
      feature('Point', [1, 2]),
      { type: 'Feature', geometry: null },
      feature('Polygon', [FIELD.slice(0, 2), HOLE]),
      feature('Polygon', [box(0, 86, 1, 87)]),
    ),
  );
  expect(layers).toHaveLength(1);
  expect(skipped).toEqual([
    '1 separate point',
    '1 item with no outline',
    '1 shape with fewer than 3 corners',
    '1 shape past 85° of latitude, where the map ends',
  ]);
});

test('KML is read with spaced commas, prefixes, the hole first and an overlay', async () => {
  const overlay = `<GroundOverlay><LatLonBox><north>2</north><south>1</south><east>2</east>
    <west>1</west></LatLonBox><description>a&nbsp;b</description></GroundOverlay>`;
  const text = kml(
    ring('inner', HOLE) + ring('outer', FIELD, ', '),
    'A &amp; <![CDATA[B]]>',
    overlay,
  );
  const { corners, names, skipped } = await imported(text.replace(/<(\/?)(?=\w)/g, '<$1kml:'));
  expect(names).toEqual(['A & B', 'A & B hole']);
  expect(corners[0]).toEqual(CORNERS);
  expect(skipped).toEqual(['1 item with no outline']);
});

test('a walked track or waypoints become an area only if the user says so', async () => {
  const segments = [FIELD.slice(0, 2), FIELD.slice(2, 4)].map(
    (part) => `<trkseg>${gpxPoints('trkpt', part)}</trkseg>`,
  );
  const track = gpx(`<trk>${segments.join('')}</trk>`);
  expect(await imported(track, 'Area')).toMatchObject({
    corners: [CORNERS],
    layers: [{ closed: true, role: 'area' }],
  });
  expect((await imported(track, 'Length')).layers).toMatchObject([
    { name: 'Ruler 1', closed: false, role: 'ruler' },
    { name: 'Ruler 2', closed: false, role: 'ruler' },
  ]);
  const pegs = gpx(gpxPoints('wpt', FIELD.slice(0, 4)).replace(/\.(?=\d{3})/g, ','));
  expect((await imported(pegs, 'Join the points')).corners).toEqual([CORNERS]);
  await expect(imported(pegs, 'Skip the points')).rejects.toThrow(/only 4 separate points/);
});

const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::27700' } };

test.each([
  [geoJson(feature('Polygon', [box(530000, 180000, 530100, 180100)])), /projected/],
  [JSON.stringify({ ...feature('Polygon', [box(0, 0, 50, 50)]), crs }), /27700.*projected/],
  [geoJson({ geometry: { type: 'Polygon', coordinates: [box(0, 0, 50, 50)], crs } }), /27700/],
  ['[{"lat": 45, "lng": 9}]', /JSON, but not GeoJSON/],
  [geoJson(feature('Polygon', [CORNERS])), /longitude first/],
  [geoJson(feature('Polygon', [[...FIELD, [1, null]]])), /\[1,null\]/],
  [geoJson(feature('Circle', [1, 2])), /“Circle” is no GeoJSON type/],
  [geoJson(feature('Polygon', [FIELD])).slice(0, -9), /isn't valid JSON/],
  [kml(ring('outer', [...FIELD, ['x', 45]])), /“x,45,0”, in the list that ends on line 10/],
  [kml(ring('outer', FIELD)).slice(0, -40), /cut short/],
  [gpx(`<rte>${gpxPoints('rtept', [...FIELD, [1, '']])}</rte>`), /line 6 has no valid lat/],
  ['<Folder>'.repeat(101), /nested more than 100/],
  ['<svg/>', /neither KML nor GPX/],
  [zipSync({ 'xl/workbook.xml': new Uint8Array(9) }), /holds no KML/],
  [zipSync({ 'field.shp': new Uint8Array(9) }), /shapefile is damaged/],
  [zipSync({ 'doc.kml': Buffer.from(kml(ring('outer', FIELD))) }).slice(0, 99), /damaged/],
])('a faulty file is refused with its cause (%#)', async (source, reason) => {
  await expect(imported(source)).rejects.toThrow(reason);
});

test('200,000 vertices are taken, and one more is refused', async () => {
  const polygon = (count) => {
    const corners = Array.from({ length: count }, (_, at) => [at / 1e6, (at % 2) / 1e6]);
    return geoJson(feature('Polygon', [[...corners, corners[0]]]));
  };
  expect((await reading(polygon(200_000))).result.ok).toBe(true);
  await expect(imported(polygon(200_001))).rejects.toThrow(/more than 200,000 vertices/);
  await expect(imported(gpx('<wpt lat="1" lon="2"/>'.repeat(300_001)))).rejects.toThrow(
    /more than 200,000/,
  );
});

test.each([
  ['nested JSON arrays', `{"features":${'['.repeat(2_000_000)}`, /200,000 vertices/],
  ['JSON features', `{"features":[${'{},'.repeat(300_000)}{}]}`, /200,000 vertices/],
  ['KML values', kml(ring('outer', [['1,'.repeat(800_000)]])), /200,000 vertices/],
  ['empty GPX tracks', gpx('<trk/>'.repeat(300_001)), /200,000 vertices/],
  ['numeric lines', '1.5,2.5\n'.repeat(300_001), /200,000 vertices/],
  ['characters on one line', ','.repeat(10_000_001), /line of more than/],
])('an excess of %s is refused', async (_, text, reason) => {
  await expect(imported(text)).rejects.toThrow(reason);
});

test('a KMZ that unpacks to more than 50 MB is refused', async () => {
  const archive = zipSync({ 'doc.kml': new Uint8Array(51 * 2 ** 20) }, { level: 1 });
  await expect(imported(archive)).rejects.toThrow(/larger than 50 MB when unpacked/);
});

test('imported layers follow the drawn ones, and an empty layer makes way', () => {
  const corners = places(...CORNERS);
  const sheet = createMapSheet([layerOf(corners), layerOf([], { name: 'Layer 2', closed: false })]);
  const shape = { name: '', corners, role: 'area', closed: true } as const;
  const newId = countingIds();
  const layers = layersFor([shape, { ...shape }], sheet.layers, newId);
  const context = { newId, surface: getSurface(sheet) };
  const after = addImportedLayers(layers)({ sheet, focus: focusOn(sheet.layers[1].id) }, context);
  expect(after.sheet.layers.map(({ name }) => name)).toEqual(['Layer 1', 'Layer 2', 'Layer 3']);
  expect(new Set(after.sheet.layers.map(({ color }) => color)).size).toBe(3);
  expect(after.focus.layerId).toBe(layers[0].id);
});

test('no JSON gives a corner that is not a number', async () => {
  const type = fc.constantFrom('Polygon', 'MultiPolygon', 'LineString', 'MultiPoint');
  const position = fc.array(fc.oneof(fc.integer({ min: -99, max: 99 }), fc.jsonValue()));
  const coordinates = fc.oneof(fc.jsonValue(), fc.array(position), fc.array(fc.array(position)));
  await fc.assert(
    fc.asyncProperty(type, coordinates, fc.json(), async (kind, value, ambit) => {
      const { result } = await reading(geoJson(feature(kind, value, { ambit })));
      const corners = result.ok ? result.value.shapes.flatMap((shape) => shape.corners) : [];
      return corners.every(({ lat, lng }) => Number.isFinite(lat + lng));
    }),
    { seed: 7, numRuns: 300 },
  );
});
