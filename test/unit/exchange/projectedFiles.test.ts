import { zipSync } from 'fflate';

import { haversine } from '@/core/geometry/sphere';

import { importArea, imported } from '../../support/boundaries';
import { box, feature, FIELD_AREA } from '../../support/boundaryTexts';
import { writeShapefile } from '../../support/shapefiles';

/** EPSG code, x, y, and the WGS84 latitude and longitude by GDAL 3.6 with PROJ 9. */
const REFERENCE_POINTS = [
  [32615, 500000, 4649776.22, 42, -93],
  [32755, 500000, 5572242.78, -40, 147],
  [25832, 500000, 6818481.69, 61.5, 9],
  [27700, 305103.38, 612807.97, 55.4, -3.5],
  [29903, 200049.08, 238846.58, 53.4, -8],
  [2154, 492598.36, 6592440.76, 46.4, 0.3],
  [28992, 142201.75, 468004.05, 52.2, 5.2],
  [31370, 159311.75, 132142.33, 50.5, 4.5],
  [2056, 2658121.84, 1183485.73, 46.8, 8.2],
  [31467, 3500074.02, 5673895.6, 51.2, 9],
  [5514, -545755.89, -1143270.29, 49.4, 17.3],
  [2100, 491106.55, 4238818.48, 38.3, 23.9],
  [2193, 1557759.07, 5494424.72, -40.7, 172.5],
  [7855, 500000, 6670133.75, -30.1, 147],
  [2263, 1260692.98, 268750.31, 40.9, -73],
  [26715, 500016.3, 5293854.6, 47.8, -93],
  [2048, 0, 3497499.11, -31.6, 19],
  [4277, -3.4986383, 55.3999962, 55.4, -3.5],
  [3371, 500203.74, 5793804.88, 52.295, 177],
  [5513, 1144001.64, 544005.26, 49.395, 17.325],
  [31251, 26674.95, 227959.91, 47.19, 10.685],
];
/** Metres. PROJ shifts some of these datums by a grid, and Ambit by seven parameters. */
const MAX_OFFSET = 3;

/** The corners of the test field in UTM zone 15N, by GDAL. */
const UTM_FIELD = [
  [500000, 4982950.4002],
  [500078.8153, 4982950.4007],
  [500078.8139, 4983061.488],
  [500000, 4983061.4876],
];

const writeGeoJson = (name, ring) =>
  JSON.stringify({ ...feature('Polygon', [ring]), crs: { type: 'name', properties: { name } } });

async function measureOffset(source, lat, lng, ...labels) {
  const [first] = (await imported(source, ...labels)).corners[0];
  return haversine({ lat: first[0], lng: first[1] }, { lat, lng });
}

test.each(REFERENCE_POINTS)('EPSG:%i agrees with PROJ', async (code, x, y, lat, lng) => {
  const text = writeGeoJson(`urn:ogc:def:crs:EPSG::${code}`, box(x, y, x + 1, y + 1));
  expect(await measureOffset(text, lat, lng)).toBeLessThan(MAX_OFFSET);
});

test("Indian 1975 is shifted by EPSG:1304, not by PROJ's default", async () => {
  const text = writeGeoJson('EPSG:24047', box(660_000, 1_520_000, 660_001, 1_520_001));
  expect(await measureOffset(text, 13.7476144, 100.4767733)).toBeLessThan(MAX_OFFSET);
});

/** The projection, its parameters, the datum, then a reference point as above. */
test.each([
  [
    'Mercator',
    { Central_Meridian: 100, Standard_Parallel_1: -41 },
    'D_WGS_1984',
    [6100221.6, -3935671.97, -42.5, 172.505],
  ],
  [
    'Stereographic_North_Pole',
    { Central_Meridian: 0, Standard_Parallel_1: 71 },
    'D_WGS_1984',
    [0, -1638783.24, 75, 0],
  ],
  [
    'Transverse_Mercator',
    { False_Easting: 500000, Central_Meridian: 105, Scale_Factor: 0.9996 },
    'D_Vietnam_2000',
    [507298.63, 1754114.02, 15.865, 105.07],
  ],
])(
  'an Esri .prj file in %s with %j on %s agrees with PROJ',
  async (projection, parameters, datum, [x, y, lat, lng]) => {
    const nodes = Object.entries(parameters).map(
      ([name, value]) => `PARAMETER["${name}",${value}]`,
    );
    const archive = zipSync({
      ...writeShapefile([{ rings: [box(x, y, x + 1, y + 1)], name: 'Top' }]),
      'fields.prj': Buffer.from(
        `PROJCS["Grid",GEOGCS["GCS",DATUM["${datum}",SPHEROID["WGS_1984",6378137.0,298.257223563]],` +
          `PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["${projection}"],${nodes},UNIT["Meter",1.0]]`,
      ),
    });
    expect(await measureOffset(archive, lat, lng)).toBeLessThan(MAX_OFFSET);
  },
);

test.each(['EPSG:99999', 'Mine grid 4'])(
  'the unknown system %s is refused by name',
  async (name) => {
    await expect(imported(writeGeoJson(name, UTM_FIELD))).rejects.toThrow(`“${name}”`);
  },
);

describe('an Esri .prj file', () => {
  const [, x, y, lat, lng] = REFERENCE_POINTS.find(([code]) => code === 31467);
  const createArchive = (datum) =>
    zipSync({
      ...writeShapefile([{ rings: [box(x, y, x + 100, y + 100)], name: 'Top' }]),
      'fields.prj': Buffer.from(
        `PROJCS["Zone_3",GEOGCS["GCS",DATUM["${datum}",SPHEROID["Bessel_1841",6377397.155,299.1528128]],` +
          'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Gauss_Kruger"],' +
          'PARAMETER["False_Easting",3500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",9.0],' +
          'PARAMETER["Scale_Factor",1.0],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]',
      ),
    });

  test('gets the shift of the datum that it names', async () => {
    expect(
      await measureOffset(createArchive('D_Deutsches_Hauptdreiecksnetz'), lat, lng),
    ).toBeLessThan(MAX_OFFSET);
  });

  test('is refused by name if its datum is unknown', async () => {
    await expect(imported(createArchive('D_Island_1901'))).rejects.toThrow('“Zone 3”');
  });
});

describe('a table', () => {
  const writeRows = (write) => UTM_FIELD.map(([x, y]) => write(x, y)).join('\n');

  test.each([
    `EPSG:32615\nEasting,Northing\n${writeRows((x, y) => `${x},${y}`)}`,
    `WGS 84 / UTM zone 15N\nNorthing;Easting\n${writeRows((x, y) => `${y};${x}`)}`,
    `X (UTM 15N),Y (UTM 15N)\n${writeRows((x, y) => `${x},${y}`)}`,
    `Zone,Easting,Northing\n${writeRows((x, y) => `15T,${x},${y}`)}`,
    `Easting,Northing,EPSG\n${writeRows((x, y) => `${x},${y},32615`)}`,
    `UTM 15 north\n${writeRows((x, y) => `${x} ${y}`)}`,
    writeRows((x, y) => `15T ${x} ${y}`),
    `SRID=32615;POLYGON((${UTM_FIELD.map((position) => position.join(' '))}))`,
  ])('%j is converted from the system that it names', async (text) => {
    expect(await measureOffset(text, 45, -93)).toBeLessThan(0.01);
    expect(await importArea(text)).toBeCloseTo(FIELD_AREA, 1);
  });

  test('is asked about a hemisphere that it does not give', async () => {
    const text = `UTM zone 15\nE,N\n${writeRows((x, y) => `${x},${y}`)}`;
    expect(await measureOffset(text, 45, -93, 'North')).toBeLessThan(0.01);
  });

  test('is asked which of X and Y is the easting', async () => {
    const [, x, y, lat, lng] = REFERENCE_POINTS.find(([code]) => code === 27700);
    const text = `British National Grid\nX,Y\n${box(y, x, y + 50, x + 50).join('\n')}`;
    expect(await measureOffset(text, lat, lng, 'Northing first')).toBeLessThan(MAX_OFFSET);
  });
});
