import { findCrossings } from '@/core/geometry/crossings';

import { seededRandom } from '../../../bench/support/shapes';
import { createTapper, getRelativeError } from '../../support/outlines';
import { renderRaster } from '../../support/rasters';
import { generateShapePhoto, SHAPE_FACTORIES } from '../../support/syntheticShapes';

const CENTRE = { x: 300, y: 200 };
const PHOTO = { blurSigma: 1, noiseSigma: 6, falloff: 0.5 };

const tapCentre = async (svg: string) =>
  createTapper(await renderRaster(600, 400, svg, PHOTO))(CENTRE);

describe.each(Object.keys(SHAPE_FACTORIES))('%s with blur, noise and uneven light', (kind) => {
  test.each([1, 2, 3, 4, 5, 6])('is within 1%% for seed %i', async (seed) => {
    const { raster, tap, expectedArea } = await generateShapePhoto(SHAPE_FACTORIES[kind], seed);
    expect(getRelativeError(createTapper(raster)(tap).area, expectedArea)).toBeLessThan(0.01);
  });
});

test('a small, blurred L-shape has 6 vertices', async () => {
  const { raster, tap } = await generateShapePhoto(SHAPE_FACTORIES['L-shape'], 21);
  expect(createTapper(raster)(tap).vertices).toHaveLength(6);
});

test('a disc has at most 48 vertices', async () => {
  const { vertices } = await tapCentre('<circle cx="300" cy="200" r="150" fill="#444"/>');
  expect(vertices.length).toBeGreaterThanOrEqual(12);
  expect(vertices.length).toBeLessThanOrEqual(48);
});

test('a tap on a vein outlines the whole leaf', async () => {
  const { area } = await tapCentre(
    '<ellipse cx="300" cy="200" rx="240" ry="120" fill="#3a7030"/>' +
      '<path d="M65 200H535M330 110L250 200L330 290" fill="none" stroke="#a8c880" stroke-width="4"/>',
  );
  expect(getRelativeError(area, Math.PI * 240 * 120)).toBeLessThan(0.01);
});

test('a cell includes its nucleus', async () => {
  const { area } = await tapCentre(
    '<circle cx="300" cy="200" r="120" fill="#c890c0"/><circle cx="360" cy="200" r="35" fill="#503070"/>',
  );
  expect(getRelativeError(area, Math.PI * 120 ** 2)).toBeLessThan(0.01);
});

test('a cell with a dark membrane is measured inside the membrane', async () => {
  const { area } = await tapCentre(
    '<circle cx="300" cy="200" r="52" fill="none" stroke="black" stroke-width="4"/>',
  );
  expect(getRelativeError(area, Math.PI * 50 ** 2)).toBeLessThan(0.01);
});

test('a shape that the border of the picture cuts off is refused', async () => {
  expect((await tapCentre('<circle cx="450" cy="200" r="180" fill="#444"/>')).failure).toBe(
    'border',
  );
});

test('noise alone is a leak', async () => {
  expect((await tapCentre('<rect width="600" height="400" fill="#888"/>')).failure).toBe('leak');
});

test('a tap outside the picture is refused', async () => {
  expect(createTapper(await renderRaster(20, 20, ''))({ x: -1, y: 5 }).failure).toBe('outside');
});

test.each([
  [1, 1],
  [2, 3],
  [4096, 1],
  [3, 4096],
])('a picture of %i × %i px has no outline', async (width, height) => {
  const tapAt = createTapper(await renderRaster(width, height, ''));
  for (const sensitivity of [0, 50, 100]) {
    expect(tapAt({ x: width / 2, y: height / 2 }, sensitivity).vertices).toEqual([]);
  }
});

test('every outline in random clutter is a simple polygon with a positive area', async () => {
  const random = seededRandom(1);
  const samplePoint = () => ({ x: 240 * random(), y: 240 * random() });
  const svg = Array.from({ length: 60 }, () => {
    const { x, y } = samplePoint();
    return `<circle cx="${x}" cy="${y}" r="${30 * random()}" stroke="black" fill-opacity="${random()}" fill="teal"/>`;
  }).join('');
  const tapAt = createTapper(await renderRaster(240, 240, svg, PHOTO));
  const outlines = Array.from({ length: 20 }, () => tapAt(samplePoint(), 100 * random())).filter(
    ({ failure }) => failure === null,
  );

  expect(outlines.length).toBeGreaterThan(5);
  for (const { vertices, area } of outlines) {
    expect(area).toBeGreaterThan(0);
    expect(findCrossings(vertices)).toEqual([]);
  }
});
