import { createSketch } from '@/core/exchange/preview/createSketch';
import { findCountries } from '@/core/exchange/preview/locateLayers';
import { readBoundaries } from '@/core/exchange/reading/readBoundaries';
import { TaskCancelledError } from '@/core/tasks';

import { previewFindings, reading } from '../../support/boundaries';
import { box, feature, FIELD, geoJson, HOLE, placemark } from '../../support/boundaryTexts';
import { createTestTask } from '../../support/tasks';

const STRIP = box(-93, 45.0008, -92.999, 45.001);
const GUIDANCE_FILE = `<kml><Document>
  <Folder><name>Boundaries</name>${placemark('Field', FIELD)}${placemark('Pond', HOLE)}</Folder>
  <Folder><name>Sections</name>${placemark('Strip', STRIP)}</Folder></Document></kml>`;

const previewFile = async (text, choices = {}) =>
  previewFindings((await reading(text)).result.value, choices);

test('the overlap is what the total counts twice', async () => {
  expect((await previewFile(GUIDANCE_FILE)).overlap).toMatch(/^Overlap 3,934 m²/);
});

test('shapes are listed by folder, with the area that they lie in', async () => {
  expect((await previewFile(GUIDANCE_FILE)).folders).toMatchObject([
    { name: 'Boundaries', rows: [{ outerName: undefined }, { outerName: 'Field' }] },
    { name: 'Sections', rows: [{ outerName: 'Field' }] },
  ]);
});

test('an excluded strip and a cut-out leave the net field', async () => {
  const choices = { excluded: new Set([2]), cutouts: new Set([1]) };
  expect(await previewFile(GUIDANCE_FILE, choices)).toMatchObject({
    total: expect.stringMatching(/^Total 6,557 m²/),
    overlap: null,
  });
});

test('a chosen cut-out is an area again once its field is excluded', async () => {
  const { layers } = await previewFile(GUIDANCE_FILE, {
    excluded: new Set([0, 2]),
    cutouts: new Set([1]),
  });
  expect(layers).toMatchObject([{ name: 'Pond', role: 'area', cutFromId: null }]);
});

describe('a polygon with a hole', () => {
  const text = geoJson(feature('Polygon', [FIELD, HOLE], { name: 'Top', crop: 'Wheat' }));

  test('is excluded with its hole', async () => {
    expect((await previewFile(text, { excluded: new Set([0]) })).layers).toEqual([]);
  });

  test('is renamed with its hole', async () => {
    const { layers } = await previewFile(text, { nameColumn: 'crop' });
    expect(layers.map(({ name }) => name)).toEqual(['Wheat', 'Wheat hole']);
  });
});

test.each([
  [-93, 45, 'United States of America'],
  [93, 46, 'Mongolia'],
  [51.5, -0.12, 'Open sea'],
])('a shape at %d, %d is located', async (lng, lat, country) => {
  const { layers } = await previewFile(
    geoJson(feature('Polygon', [box(lng, lat, lng + 0.1, lat + 0.1)])),
  );
  expect(await findCountries(layers)).toBe(country);
});

test('the sketch keeps the proportions of the ground, north up', async () => {
  const { layers } = await previewFile(geoJson(feature('Polygon', [FIELD])));
  // 78.6 m by 111.2 m, in 100 points of height between the margins.
  expect(createSketch(layers, { width: 200, height: 124 })[0].commands).toMatch(
    /^M64.6 112L135.4 112L135.4 12L64.6 12/,
  );
});

test('fields that lie far apart are sketched large enough to see', async () => {
  const fields = [FIELD, box(-92, 45, -91.999, 45.001)].map((ring) => feature('Polygon', [ring]));
  const { layers } = await previewFile(geoJson(...fields));
  const [{ commands }] = createSketch(layers, { width: 300, height: 150 });
  const [left, , right] = commands.match(/[\d.]+/g).map(Number);
  expect(right - left).toBeGreaterThan(20);
});

test.each([
  ['CSV', `lat,lon\n${'45.123456,9.123456\n'.repeat(20_000)}`],
  ['GPX', `<gpx><rte>${'<rtept lat="45.1" lon="9.1"/>'.repeat(20_000)}</rte></gpx>`],
])('reading a long %s file can be cancelled part of the way through', async (_, text) => {
  const task = createTestTask(3);
  await expect(readBoundaries(text, { ...task, ask: jest.fn() })).rejects.toThrow(
    TaskCancelledError,
  );
  expect(task.fractions.at(-1)).toBeLessThan(0.5);
});
