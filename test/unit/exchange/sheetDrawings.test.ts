import { describeExportScope } from '@/core/exchange/describeExportScope';
import { addDrawing } from '@/core/exchange/report/addDrawing';
import { formatSheetDetails } from '@/core/exchange/report/formatSheetDetails';
import { getPaperSize, PageFlow } from '@/core/exchange/report/PageFlow';
import { getSheetResults } from '@/core/results/getSheetResults';
import { runSteps } from '@/core/tasks';

import { exported } from '../../support/exports';
import {
  createImageSheet,
  createMapSheet,
  createTestProject,
  layerOf,
  places,
  points,
  rectangle,
} from '../../support/projects';

const notation = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;

const createRoom = (fields = {}) => layerOf(rectangle(100, 100, 500, 400), fields);

const createBeds = (columnCount, count = columnCount ** 2) =>
  Array.from({ length: count }, (_, index) => {
    const side = 1200 / columnCount;
    const [x, y] = [(index % columnCount) * side, Math.floor(index / columnCount) * side];
    return layerOf(rectangle(x, y, x + side, y + side), { name: `Herbaceous ${index + 1}` });
  });

/** A page of 0.24 m at 1:50. */
function createPdfSheet() {
  const sheet = createImageSheet([createRoom()]);
  const page = { pdfUri: 'plan.pdf', pdfPage: 2, pageSize: { width: 0.24, height: 0.24 } };
  return { ...sheet, image: { ...sheet.image, ...page } };
}

async function capturePngScene(sheet, rest = {}) {
  const paintScene = jest.fn(async (_scene) => new Uint8Array(1));
  await exported('png', sheet, { paintScene, ...rest });
  const [scene] = paintScene.mock.lastCall!;
  return { ...scene, texts: scene.marks.flatMap(({ text }) => text ?? []) };
}

describe('a PNG', () => {
  test('has the name of the project and the total', async () => {
    const sheet = createImageSheet([createRoom()]);
    const { texts } = await capturePngScene(sheet, {
      project: createTestProject(sheet, { name: 'Flat 4' }),
    });
    expect(texts).toEqual(expect.arrayContaining(['Flat 4', 'Total 12 m²', '129.2 ft²']));
  });

  test('leads with the leading unit', async () => {
    const rest = { notation: { ...notation, leadingUnit: 'ft' } };
    const { texts } = await capturePngScene(createImageSheet([createRoom()]), rest);
    expect(texts).toEqual(expect.arrayContaining(['Total 129.2 ft²', '13.12 ft']));
  });

  test('names a shape that crosses itself', async () => {
    const bowTie = layerOf(points([0, 0], [400, 300], [400, 0], [0, 200]), { name: 'Patio' });
    const { texts } = await capturePngScene(createImageSheet([bowTie]));
    expect(texts).toContain('Shape crosses itself; area may be wrong: Patio');
  });

  test('has a key entry for each shape that shows only its number', async () => {
    const { texts } = await capturePngScene(createImageSheet(createBeds(20, 60)));
    expect(texts.filter((text) => /^Herbaceous \d+ · 0.36 m²$/.test(text))).toHaveLength(60);
    expect(texts.filter((text) => text === '37')).toHaveLength(2);
  });

  test('says how many shapes have no label', async () => {
    const { texts } = await capturePngScene(createImageSheet(createBeds(100, 500)));
    expect(texts).toContain('500 shapes have no room for a label.');
  });

  test('of a large square photo with a long key fits an iOS canvas', async () => {
    const sheet = createImageSheet(createBeds(8));
    const image = { ...sheet.image, widthPx: 4096, heightPx: 4096 };
    const { width, height } = await capturePngScene({ ...sheet, image });
    expect(width * height).toBeLessThan(4096 ** 2);
  });
});

describe('a PDF page', () => {
  const rasterisePdf = jest.fn().mockResolvedValue({ localUri: 'crop.png' });

  test('is rendered again with a pixel for each pixel of the export', async () => {
    const { picture, width } = await capturePngScene(createPdfSheet(), { rasterisePdf });
    const { box, zoom } = rasterisePdf.mock.lastCall[2].crop;
    expect(picture.localUri).toBe('crop.png');
    expect((box.maxX - box.minX) * zoom).toBeCloseTo(width);
  });

  test('leaves no rendering in the file store', async () => {
    const files = { release: jest.fn() };
    await exported('pdf', createPdfSheet(), { rasterisePdf, files });
    expect(files.release.mock.calls).toEqual([['crop.png']]);
  });

  test('is exported from its stored picture while the PDF cannot be opened', async () => {
    expect((await capturePngScene(createPdfSheet())).picture.localUri).toBe('plan.png');
  });

  test('is headed by its ratio', () => {
    expect(formatSheetDetails(createPdfSheet(), notation)).toBe('PDF page 2 · Original scale 1:50');
  });
});

test("a drawing takes its colours from the caller's getColor", () => {
  const flow = new PageFlow(getPaperSize(notation));
  const results = getSheetResults(createImageSheet([createRoom()]));
  runSteps(addDrawing(flow, results, 400, { notation, getColor: () => '#123456' }));
  expect(flow.page.marks[0]).toMatchObject({ fill: '#123456', stroke: '#123456' });
});

describe('the export dialog', () => {
  const describeSheet = (visible) => {
    const sheet = createMapSheet([layerOf(places([0, 0], [0, 1], [1, 1]), { visible })]);
    return describeExportScope(createTestProject(sheet), sheet);
  };

  test('says which formats include a hidden layer', () => {
    expect(describeSheet(false)).toEqual([
      expect.stringMatching(
        /^1 hidden layer is left out of .*DXF, but included in .*GeoJSON and KML/,
      ),
    ]);
  });

  test('has no note when every format includes everything', () => {
    expect(describeSheet(true)).toEqual([]);
  });
});
