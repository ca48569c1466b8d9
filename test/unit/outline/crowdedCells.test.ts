import { ClipType } from 'clipper2-ts';

import { clipPolygons, getPolygonArea } from '@/core/geometry/polygons';
import { toPolygon } from '@/core/outline/editing/outlinePolygons';
import { findRoundObject, GREY_MODEL } from '@/core/outline/objects/findRoundObject';
import { getObjectOptions } from '@/core/outline/objects/options';
import { createPyramid } from '@/core/outline/pyramid';
import { DEFAULT_OUTLINE_SETTINGS } from '@/core/outline/sensitivity';

import { createTapper, findAllLike, getRelativeError } from '../../support/outlines';
import { renderRaster } from '../../support/rasters';
import { computeArea } from '../../support/syntheticShapes';

const renderScene = (background: string, ...shapes: string[]) =>
  renderRaster(
    320,
    240,
    `<rect width="320" height="240" fill="${background}"/>${shapes.join('')}`,
    {
      blurSigma: 1,
      noiseSigma: 2,
    },
  );

const drawEllipse = (x: number, y: number, radiusX: number, radiusY: number, style: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" ${style}/>`;

const listAreas = (outlines: ReturnType<typeof findAllLike>) =>
  outlines.map(({ corners }) => computeArea(corners)).sort((a, b) => a - b);

describe('three cells with a faint line and no neck between them', () => {
  const SINGLE_CELL = { x: 50, y: 60 };
  const STACKED_CELL = { x: 200, y: 120 };
  const CELL_AREA = Math.PI * 12.5 * 26.5;
  const renderCells = () =>
    renderScene(
      '#111',
      ...[SINGLE_CELL, { x: 50, y: 170 }, { x: 160, y: 120 }, { x: 180, y: 120 }, STACKED_CELL].map(
        ({ x, y }) => drawEllipse(x, y, 12, 26, 'fill="#999" stroke="#777" stroke-width="2"'),
      ),
    );

  test('are counted one by one', async () => {
    expect(findAllLike(await renderCells(), SINGLE_CELL)).toHaveLength(5);
  });

  test('get outlines that do not overlap', async () => {
    const polygons = findAllLike(await renderCells(), SINGLE_CELL).map(toPolygon);
    const overlaps = polygons.flatMap((polygon, index) =>
      clipPolygons(ClipType.Intersection, [polygon], polygons.slice(index + 1)),
    );
    expect(Math.max(0, ...overlaps.map(getPolygonArea))).toBeLessThan(1e-6);
  });

  test('are separated by a tap at the default sensitivity', async () => {
    const { area } = createTapper(await renderCells())(STACKED_CELL);
    expect(getRelativeError(area, CELL_AREA)).toBeLessThan(0.08);
  });

  test('are one object at the lowest sensitivity', async () => {
    expect(createTapper(await renderCells())(STACKED_CELL, 0).area).toBeGreaterThan(
      2.5 * CELL_AREA,
    );
  });

  test('get a tighter outline at a higher sensitivity', async () => {
    const tapAt = createTapper(await renderCells());
    expect(tapAt(STACKED_CELL, 90).area).toBeLessThan(0.97 * tapAt(STACKED_CELL).area);
  });
});

describe('"Find all like this"', () => {
  test('picks nuclei out of stained cytoplasm', async () => {
    const cytoplasm = '<path d="M20 30L150 15L300 60L280 220L150 170L30 210Z" fill="#999"/>';
    const nuclei = [60, 110, 160, 210, 260].map((x) =>
      drawEllipse(x, 70 + x / 4, 11, 8, 'fill="#444"'),
    );
    const areas = listAreas(
      findAllLike(await renderScene('#eee', cytoplasm, ...nuclei), { x: 60, y: 85 }),
    );
    expect(areas).toHaveLength(5);
    for (const area of areas) expect(getRelativeError(area, Math.PI * 11 * 8)).toBeLessThan(0.1);
  });

  test('finds a dim cell that a bright one overlaps', async () => {
    const raster = await renderScene(
      '#111',
      drawEllipse(60, 60, 14, 14, 'fill="#777"'),
      drawEllipse(183, 120, 14, 14, 'fill="#666"'),
      drawEllipse(160, 120, 14, 14, 'fill="#eee"'),
    );
    expect(findAllLike(raster, { x: 60, y: 60 })).toHaveLength(3);
  });

  test('keeps a clear shape whole that is neither round nor of the usual size', async () => {
    const discs = [40, 80, 120, 160, 200].map((y) => drawEllipse(40, y, 14, 14, 'fill="#333"'));
    const triangle = '<path d="M150 60h110l-55 100Z" fill="#333"/>';
    const areas = listAreas(
      findAllLike(await renderScene('#eee', triangle, ...discs), { x: 40, y: 40 }),
    );
    expect(areas).toHaveLength(6);
    expect(getRelativeError(areas[5], (110 * 100) / 2)).toBeLessThan(0.02);
  });
});

test.each([130, 160, 185])('a tap at x = %i on a leaf of 90 px keeps its tips', async (x) => {
  const leaf = '<path d="M115 120Q160 80 205 120Q160 160 115 120" fill="#2a5018"/>';
  const xs = createTapper(await renderScene('#eee', leaf))({ x, y: 120 }).vertices.map(
    (vertex) => vertex.x,
  );
  expect(Math.max(...xs) - Math.min(...xs)).toBeGreaterThan(87);
});

test('a speck on a shape that the border cuts is not outlined in its place', async () => {
  const raster = await renderScene(
    '#eee',
    drawEllipse(260, 120, 140, 90, 'fill="#555"'),
    drawEllipse(240, 120, 5, 5, 'fill="#444"'),
  );
  expect(createTapper(raster)({ x: 240, y: 120 }).failure).toBe('border');
});

test('edges alone outline a dim cell beside bright ones', async () => {
  const neighbours = [0, 1, 2].map((angle) =>
    drawEllipse(160 + 30 * Math.cos(angle), 120 + 30 * Math.sin(angle), 14, 14, 'fill="#ddd"'),
  );
  const raster = await renderScene(
    '#111',
    drawEllipse(160, 120, 10, 10, 'fill="#282828"'),
    ...neighbours,
  );
  const options = getObjectOptions(DEFAULT_OUTLINE_SETTINGS);
  const result = findRoundObject(
    createPyramid(raster).extended,
    { x: 160, y: 120 },
    GREY_MODEL,
    null,
    options,
  );
  const area = result?.ok ? computeArea(result.outline.corners) : 0;
  expect(getRelativeError(area, Math.PI * 10 ** 2)).toBeLessThan(0.1);
});
