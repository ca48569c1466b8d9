import { LIMITS } from '@/constants/limits';
import { measureSheet } from '@/core/measure/measureSheet';

import { imported } from '../../support/boundaries';
import { exportFiles } from '../../support/exports';
import { createCircle } from '../../support/garden';
import { createMapLayer } from '../../support/largeSheets';
import { createMapSheet } from '../../support/projects';

jest.mock('@/constants/limits', () => ({
  LIMITS: {
    ...jest.requireActual('@/constants/limits').LIMITS,
    fileBytes: 400_000,
    importedVertices: 1500,
  },
}));

/** The cut-outs follow all the fields, so a split in the order of the layers would separate them. */
function createFarm(fieldCount, cornerCount) {
  const fields = Array.from({ length: fieldCount }, (_, index) =>
    createMapLayer(createCircle(index * 100, 0, 40, cornerCount), { name: '畑'.repeat(60) }),
  );
  const ponds = fields.map(({ id }, index) =>
    createMapLayer(createCircle(index * 100, 0, 5, 3), { role: 'cutout', cutFromId: id }),
  );
  return createMapSheet([...fields, ...ponds]);
}

describe.each([
  ['kml', 'bytes', createFarm(500, 3)],
  ['geojson', 'bytes', createFarm(500, 3)],
  ['kml', 'vertices', createFarm(4, 500)],
  ['geojson', 'vertices', createFarm(4, 500)],
] as const)('a %s export with too many %s to import', (extension, _, sheet) => {
  let files;
  beforeAll(async () => {
    files = await exportFiles(extension, sheet);
  });

  test('is split into numbered files within the size limit', () => {
    expect(files[1].name).toBe(`Untitled (2 of ${files.length}).${extension}`);
    expect(Math.max(...files.map(({ bytes }) => bytes.length))).toBeLessThan(LIMITS.fileBytes);
  });

  test('has files whose totals, each imported alone, add up to the original', async () => {
    let total = 0;
    for (const { bytes } of files) total += measureSheet((await imported(bytes)).sheet).total;
    expect(total / measureSheet(sheet).total).toBeCloseTo(1, 10);
  });
});

describe.each(['kml', 'geojson'] as const)(
  'a %s export of a field with very many holes',
  (extension) => {
    // As many holes for each byte of the limit as the 66,665 triangles that 200,000 vertices allow.
    const HOLE_COUNT = 176;
    const field = createMapLayer(createCircle(0, 0, 4000, 4));
    const holes = Array.from({ length: HOLE_COUNT }, (_, index) =>
      createMapLayer(createCircle(index * 15, 0, 5, 3), {
        name: `Hole ${index}`.padEnd(60, 'x'),
        role: 'cutout',
        cutFromId: field.id,
      }),
    );
    const sheet = createMapSheet([field, ...holes]);

    test('is within the size limit', async () => {
      const [{ bytes }] = await exportFiles(extension, sheet);
      expect(bytes.length / HOLE_COUNT).toBeLessThan((50 * 2 ** 20) / 66_665);
    });

    test('imports with the same layers and total', async () => {
      const [{ bytes }] = await exportFiles(extension, sheet);
      const result = await imported(bytes);
      expect(result.names).toEqual(sheet.layers.map(({ name }) => name));
      expect(measureSheet(result.sheet).total / measureSheet(sheet).total).toBeCloseTo(1, 10);
    });
  },
);
