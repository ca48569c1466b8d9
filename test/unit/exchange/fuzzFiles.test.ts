import fc from 'fast-check';
import { zipSync } from 'fflate';

import { previewFindings, reading } from '../../support/boundaries';
import { box, feature, FIELD, gpx, gpxPoints, HOLE, walkAround } from '../../support/boundaryTexts';
import { exportedText } from '../../support/exports';
import { layerOf, createMapSheet, places } from '../../support/projects';
import { writeShapefile } from '../../support/shapefiles';

const PROJECT = createMapSheet([
  layerOf(places([45, -93], [45, -92.9], [45.1, -92.9], [45.1, -93])),
  layerOf(places([45.02, -92.98], [45.02, -92.95], [45.05, -92.95]), { role: 'cutout' }),
  layerOf(places([45, -93], [45.2, -93.1]), { role: 'ruler', closed: false }),
]);
const GPX = `<gpx><wpt lat="1" lon="2"><name>Gate</name></wpt><trk><name>Walk</name><trkseg>
  <trkpt lat="45.1" lon="9.1"/><trkpt lat="45.2" lon="9.1"/><trkpt lat="45.2" lon="9.2"/>
  </trkseg></trk></gpx>`;
const CSV = 'name,lat,lng\nA,45.1,9.1\nA,45.2,9.1\nA,45.2,9.2\nA,45.1,9.2';

const FILE_FACTORIES: Record<string, () => Promise<string | Uint8Array>> = {
  GeoJSON: () => exportedText('geojson', PROJECT),
  KML: () => exportedText('kml', PROJECT),
  KMZ: async () => zipSync({ 'doc.kml': Buffer.from(await exportedText('kml', PROJECT)) }),
  GPX: async () => GPX,
  CSV: async () => CSV,
  'sectioned CSV': async () =>
    `Top,,\n${CSV}\n\nLong,,\n${CSV.replaceAll('45.', '46.')}\nMean,45,9`,
  'UTM CSV': async () => 'Zone,E,N\n15T,500000,4982950\n15T,500078,4982950\n15T,500078,4983061',
  'labelled text': async () => 'Plot 12/3\nD 45.1, 9.1\nE 45.2, 9.1\n\nF 45.2, 9.2\nG 45.1, 9.2',
  WKT: async () => 'id,wkt\n1,"SRID=4326;MULTIPOLYGON(((9 45, 9.1 45, 9.1 45.1)))"\n2,POINT(9 45)',
  'projected GeoJSON': async () =>
    JSON.stringify({ ...feature('Polygon', [box(5e5, 2e5, 500100, 200100)]), crs: 'EPSG:27700' }),
  'walked GPX': async () =>
    gpx(`<trk>${gpxPoints('trkpt', walkAround({ laps: 1.4, step: 30 }))}</trk>`),
  shapefile: async () =>
    zipSync(writeShapefile([{ rings: [FIELD, HOLE], name: 'Top' }]), { level: 0 }),
};

const mutations = fc.array(
  fc.record({
    offset: fc.noBias(fc.nat()),
    deleteCount: fc.nat(3),
    insertion: fc.constantFrom('', 'e999', 'NaN', 'null', '&#0;', ...'019-.,; \n\0"<>/[]{}&'),
  }),
  { minLength: 1, maxLength: 3 },
);

test.each(Object.keys(FILE_FACTORIES))(
  'a corrupted %s file gives finite figures or a reason',
  async (format) => {
    const original = Buffer.from(await FILE_FACTORIES[format]());
    await fc.assert(
      fc.asyncProperty(mutations, async (edits) => {
        const bytes = [...original];
        for (const { offset, deleteCount, insertion } of edits) {
          bytes.splice(offset % bytes.length, deleteCount, ...Buffer.from(insertion));
        }
        const { result } = await reading(Uint8Array.from(bytes));
        if (!result.ok) return result.reason !== '' && !result.reason.includes('“undefined”');

        const { total, folders } = await previewFindings(result.value);
        const figures = folders.flatMap(({ rows }) => rows.map(({ figure }) => figure));
        return !/NaN|Infinity|∞/.test([total, ...figures].join());
      }),
      { seed: 7, numRuns: 400 },
    );
  },
);

test('no JSON structure makes a reader throw', async () => {
  const keys = ['type', 'features', 'geometry', 'geometries', 'coordinates', 'properties', 'crs'];
  const types = ['Feature', 'Polygon', 'MultiLineString', 'GeometryCollection', 'Point'];
  const recipe = '{"role":"area","color":"#112233","closed":true,"seal":1,"controls":[7]}';
  const json = fc.object({
    key: fc.constantFrom(...keys, 'name', 'ambit', 'toString'),
    values: [fc.constantFrom(...types, recipe, null), fc.integer({ min: -99, max: 99 })],
  });
  await fc.assert(
    fc.asyncProperty(json, async (value) => {
      const { result } = await reading(JSON.stringify(value));
      return result.ok || result.reason !== '';
    }),
    { seed: 7, numRuns: 400 },
  );
});

test('an internal error rejects, so that the tests above can see it', async () => {
  const normalize = jest.spyOn(String.prototype, 'normalize').mockImplementationOnce(() => {
    throw new TypeError('injected');
  });
  await expect(reading(CSV)).rejects.toThrow('injected');
  normalize.mockRestore();
});
