import { zipSync } from 'fflate';

import { importArea, imported } from '../../support/boundaries';
import {
  feature,
  FIELD,
  FIELD_AREA,
  geoJson,
  HOLE,
  kml,
  placemark,
  ring,
  shiftEast,
} from '../../support/boundaryTexts';
import { writeShapefile } from '../../support/shapefiles';

const NEXT_FIELD = shiftEast(FIELD, 0.002);

describe('WKT', () => {
  const writeRing = (positions, height = '') =>
    `(${positions.map((position) => position.join(' ') + height).join(', ')})`;
  const polygon = `POLYGON (${writeRing(FIELD)})`;

  test.each([
    [polygon, 1],
    [`polygon(\n  ${writeRing(FIELD).replaceAll(', ', ',\n')}\n)`, 1],
    [`POLYGON Z (${writeRing(FIELD, ' 30')}, ${writeRing(HOLE, ' 30')})`, 0.75],
    [`SRID=4326;MULTIPOLYGON((${writeRing(FIELD)}),(${writeRing(NEXT_FIELD)}))`, 2],
    [`GEOMETRYCOLLECTION (POINT (9 45), ${polygon}, POLYGON EMPTY)`, 1],
    [`${polygon}\nPOLYGON (${writeRing(NEXT_FIELD)})`, 2],
  ])('%j is read', async (text, fieldCount) => {
    expect(await importArea(text)).toBeCloseTo(FIELD_AREA * fieldCount, 2);
  });

  test.each([
    `"${polygon}"`,
    polygon,
    `"${JSON.stringify(feature('Polygon', [FIELD]).geometry).replaceAll('"', '""')}"`,
  ])('a column of geometry is used, and not the centroids beside it (%#)', async (cell) => {
    const text = `latitude,longitude,geometry,name\n45.0005,-92.9995,${cell},Top`;
    expect((await imported(text)).names).toEqual(['Top']);
    expect(await importArea(text)).toBeCloseTo(FIELD_AREA, 2);
  });

  test.each([
    [polygon.slice(0, -1), /cut short/],
    [polygon.replace('45.001', '45.0x1'), /WKT/],
    ['CURVEPOLYGON (CIRCULARSTRING (0 0, 4 0, 0 0))', /curved/],
  ])('%j is refused with its cause', async (text, reason) => {
    await expect(imported(text)).rejects.toThrow(reason);
  });
});

describe('archives', () => {
  test('the rings of a shapefile record become parts and holes in any order', async () => {
    const files = writeShapefile([{ rings: [HOLE, NEXT_FIELD, FIELD], name: 'Top' }]);
    expect(await importArea(zipSync(files))).toBeCloseTo(FIELD_AREA * 1.75, 2);
  });

  test.each(['utf8', 'latin1'] as const)('a shapefile keeps names in %s', async (encoding) => {
    const files = writeShapefile([{ rings: [FIELD], name: 'Pré Müller' }], encoding);
    expect((await imported(zipSync(files))).names).toEqual(['Pré Müller']);
  });

  test('a shapefile that is cut short is refused', async () => {
    const shp = writeShapefile(
      [FIELD, NEXT_FIELD].map((outline) => ({ rings: [outline], name: '' })),
    )['fields.shp'];
    await expect(imported(shp.subarray(0, -20))).rejects.toThrow(/cut short/);
  });

  test('zipped GeoJSON is read, without the metadata beside it', async () => {
    const archive = zipSync({
      'export/fields.geojson': Buffer.from(geoJson(feature('Polygon', [FIELD]))),
      'export/metadata.json': Buffer.from('{"Version": 1}'),
      '__MACOSX/export/._fields.geojson': new Uint8Array(9),
    });
    expect(await importArea(archive)).toBeCloseTo(FIELD_AREA, 2);
  });

  test('a field that an archive holds in two formats counts once', async () => {
    const files = {
      ...writeShapefile([{ rings: [FIELD], name: 'Top' }]),
      'fields.kml': Buffer.from(kml(ring('outer', FIELD))),
    };
    expect(await imported(zipSync(files))).toMatchObject({
      names: ['Top'],
      skipped: ['1 copy of another outline'],
    });
  });
});

describe('KML', () => {
  test("a line along a polygon's outline adds nothing", async () => {
    const outline = `<LineString><coordinates>${[...FIELD].reverse().join(' ')}</coordinates></LineString>`;
    expect((await imported(placemark('Top', FIELD, outline))).names).toEqual(['Top']);
  });

  test.each([
    placemark('Old', NEXT_FIELD, '<visibility>0</visibility>'),
    `<Folder><visibility>0</visibility>${placemark('Old', NEXT_FIELD)}</Folder>`,
  ])('what is switched off becomes a hidden layer (%#)', async (hidden) => {
    const { layers } = await imported(kml(ring('outer', FIELD), 'Field', hidden));
    expect(layers).toMatchObject([{ visible: true }, { name: 'Old', visible: false }]);
  });

  test('a file whose placemarks are all switched off is shown', async () => {
    const { layers } = await imported(placemark('Top', FIELD, '<visibility>0</visibility>'));
    expect(layers).toMatchObject([{ visible: true }]);
  });

  test('a bare ampersand and HTML in a description are tolerated', async () => {
    const text = placemark('Barn & yard &#233;', FIELD, '<description>a < b<br></description>');
    expect((await imported(text)).names).toEqual(['Barn & yard é']);
  });
});

test.each([
  [{ CLIENT_NAME: ['Ann', 'Bo'], FARM_NAME: ['Home', 'Hill'], FIELD_NAME: ['A', 'B'] }],
  [{ 'crop:name': ['Wheat', 'Grass'], flik: ['A', 'B'] }],
  [{ name: ['Polygon', 'Polygon'], label: ['A', 'B'] }],
  [{ dataset_name: ['2026', '2026'], id: ['A', 'B'] }],
])('the property that tells fields apart names them: %j', async (columns) => {
  const features = [FIELD, NEXT_FIELD].map((outline, index) =>
    feature(
      'Polygon',
      [outline],
      Object.fromEntries(Object.entries(columns).map(([key, values]) => [key, values[index]])),
    ),
  );
  expect((await imported(geoJson(...features))).names).toEqual(['A', 'B']);
});
