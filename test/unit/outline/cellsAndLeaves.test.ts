import { seededRandom } from '../../../bench/support/shapes';
import { createTapper, findAllLike, getRelativeError } from '../../support/outlines';
import { renderRaster } from '../../support/rasters';
import { computeArea } from '../../support/syntheticShapes';

const CENTRE = { x: 300, y: 200 };

const drawDisc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const renderScene = (background: string, ...shapes: string[]) =>
  renderRaster(
    600,
    400,
    `<rect width="600" height="400" fill="${background}"/>${shapes.join('')}`,
    {
      blurSigma: 1,
      noiseSigma: 2,
      falloff: 0.3,
    },
  );

const expectArea = (actual: number, expected: number, tolerance = 0.02) =>
  expect(getRelativeError(actual, expected)).toBeLessThan(tolerance);

/** Three cells that lie side by side, with a faint line and no neck between them. */
const STACKED_CELLS = [272, 300, 328].map(
  (x) =>
    `<ellipse cx="${x}" cy="200" rx="17" ry="40" fill="#999" stroke="#808080" stroke-width="2"/>`,
);

describe('a tap', () => {
  test('follows the edges of a cell that overlaps its neighbour', async () => {
    const { area } = createTapper(await renderScene('#111', ...STACKED_CELLS))({ x: 328, y: 200 });
    expectArea(area, Math.PI * 17.5 * 40.5, 0.08);
  });

  test('outlines a cell that is only 12 levels brighter than its background', async () => {
    const raster = await renderScene('#0a0a0a', drawDisc(300, 200, 25, '#161616'));
    const { area, outline } = createTapper(raster)(CENTRE);
    expectArea(area, Math.PI * 25 ** 2);
    expect(outline?.isUnsure).toBe(false);
  });

  test('separates a cell from one that it touches', async () => {
    const raster = await renderScene(
      '#111',
      drawDisc(300, 200, 25, '#999'),
      drawDisc(346, 200, 25, '#999'),
    );
    expectArea(createTapper(raster)(CENTRE).area, Math.PI * 25 ** 2, 0.03);
  });

  test('outlines a red wound, not the limb around it', async () => {
    const limb = '<rect x="170" width="260" height="400" fill="#d8a088"/>';
    const raster = await renderScene('#222', limb, drawDisc(300, 200, 35, '#d06058'));
    expectArea(createTapper(raster)(CENTRE).area, Math.PI * 35 ** 2);
  });

  test.each([
    ['a leaflet', 300],
    ['the stalk', 210],
  ])('on %s keeps a compound leaf whole', async (_, x) => {
    const leaflets = [120, 300, 480].map(
      (cx) => `<ellipse cx="${cx}" cy="200" rx="45" ry="90" fill="#2a5018"/>`,
    );
    const stalk = '<rect x="120" y="196" width="360" height="8" fill="#2a5018"/>';
    const { area } = createTapper(await renderScene('white', stalk, ...leaflets))({ x, y: 200 });
    expectArea(area, 3 * Math.PI * 45 * 90 + 2 * 90 * 8, 0.01);
  });
});

describe('a leaf with two holes and a pale spot', () => {
  async function tapLeaf(findsHoles: boolean) {
    const raster = await renderScene(
      '#eee',
      drawDisc(300, 200, 150, '#2a5018'),
      drawDisc(220, 200, 30, '#eee'),
      drawDisc(350, 260, 20, '#eee'),
      drawDisc(340, 120, 20, '#6a8038'),
    );
    return createTapper(raster)(CENTRE, 50, { findsHoles });
  }

  test('includes its holes by default', async () => {
    const { area, outline } = await tapLeaf(false);
    expectArea(area, Math.PI * 150 ** 2, 0.005);
    expect(outline?.holes).toEqual([]);
  });

  test('gives only the holes with "Holes" on', async () => {
    const areas = (await tapLeaf(true)).outline!.holes!.map(({ corners }) => computeArea(corners));
    expect(areas).toHaveLength(2);
    expectArea(areas[0], Math.PI * 30 ** 2);
    expectArea(areas[1], Math.PI * 20 ** 2);
  });
});

describe('with the border as an edge', () => {
  const tapGap = (raster) => createTapper(raster)(CENTRE, 50, { isBorderEdge: true });

  test('a dark scratch is outlined from border to border', async () => {
    const { area, outline } = tapGap(
      await renderScene('#aaa', '<rect x="230" width="140" height="400" fill="#333"/>'),
    );
    expectArea(area, 140 * 400, 0.01);
    expect(outline?.isCutByBorder).toBe(false);
  });

  test('a scratch that differs only in texture is outlined', async () => {
    const random = seededRandom(1);
    const cells = Array.from({ length: 9000 }, (_, index) => {
      const x = 216 * random();
      return drawDisc(index % 2 ? x : 600 - x, 400 * random(), 3, random() < 0.5 ? '#555' : '#bbb');
    });
    expectArea(tapGap(await renderScene('#888', ...cells)).area, 164 * 400, 0.05);
  });
});

describe('"Find all like this"', () => {
  test('measures dim and bright cells alike', async () => {
    const cells = ['#fff', '#888', '#333'].map((fill, index) =>
      drawDisc(200 + 100 * index, 200, 20, fill),
    );
    const outlines = findAllLike(await renderScene('#0a0a0a', ...cells), CENTRE);
    expect(outlines).toHaveLength(3);
    for (const { corners } of outlines) expectArea(computeArea(corners), Math.PI * 20 ** 2);
  });

  test('counts each cell of a clump', async () => {
    const clump = [
      [100, 100],
      [136, 100],
      [100, 136],
      [136, 136],
    ].map(([x, y]) => drawDisc(x, y, 20, '#748'));
    const raster = await renderScene('#eee', drawDisc(300, 200, 20, '#748'), ...clump);
    expect(findAllLike(raster, CENTRE)).toHaveLength(5);
  });

  test('marks a cell that the border cuts', async () => {
    const raster = await renderScene(
      '#111',
      drawDisc(300, 200, 20, '#999'),
      drawDisc(595, 300, 20, '#999'),
    );
    expect(findAllLike(raster, CENTRE).map(({ isCutByBorder }) => isCutByBorder)).toEqual([
      false,
      true,
    ]);
  });

  test('leaves out objects of another colour', async () => {
    const cells = ['#c22', '#2c2', '#191'].map((fill, index) =>
      drawDisc(200 + 100 * index, 200, 20, fill),
    );
    expect(findAllLike(await renderScene('#eee', ...cells), CENTRE)).toHaveLength(2);
  });

  test('finds fainter cells at a higher sensitivity', async () => {
    const raster = await renderScene(
      '#111',
      drawDisc(300, 200, 20, '#eee'),
      drawDisc(100, 200, 20, '#303030'),
    );
    const counts = [50, 90].map(
      (sensitivity) => findAllLike(raster, CENTRE, { sensitivity }).length,
    );
    expect(counts).toEqual([1, 2]);
  });
});
