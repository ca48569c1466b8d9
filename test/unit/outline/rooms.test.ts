import sharp from 'sharp';

import { SAMPLE_PLAN } from '@/constants/samplePlan';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { createTapper, getRelativeError } from '../../support/outlines';
import { rectangle } from '../../support/projects';
import { renderRaster, type Degradation } from '../../support/rasters';
import { transformShape } from '../../support/syntheticShapes';

const TAP = { x: 200, y: 250 };
const INTERIOR = rectangle(104, 64, 496, 336);

const drawStroke = (path: string, width: number, colour = 'black') =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

const drawRoom = (gapWidth = 0) =>
  drawStroke(`M${300 + gapWidth / 2} 60H500V340H100V60H${300 - gapWidth / 2}`, 8);

const openPlan = async (svg: string, degradation?: Degradation) =>
  createTapper(await renderRaster(600, 400, svg, degradation));

function expectVertices(actual: Point[], expected: Point[], tolerancePx = 0.5) {
  expect(actual).toHaveLength(expected.length);
  for (const corner of expected) {
    const distances = actual.map((vertex) => distanceBetween(vertex, corner));
    expect(Math.min(...distances)).toBeLessThan(tolerancePx);
  }
}

test('walls between pixel centres are located to 0.15 px', async () => {
  const tapAt = await openPlan(`<g transform="translate(0.3 0.6)">${drawRoom()}</g>`);
  expectVertices(tapAt(TAP).vertices, transformShape(INTERIOR, { x: 0.3, y: 0.6 }), 0.15);
});

test('a skewed, blurred scan keeps its sharp corners', async () => {
  const tapAt = await openPlan(`<g transform="rotate(3)">${drawRoom()}</g>`, {
    blurSigma: 1.5,
    noiseSigma: 8,
    falloff: 0.6,
  });
  expectVertices(tapAt(TAP).vertices, transformShape(INTERIOR, { x: 0, y: 0 }, 1, Math.PI / 60));
});

test('thin lines across a room are ignored', async () => {
  const tapAt = await openPlan(drawRoom() + drawStroke('M0 150H600M260 0V400M100 60L500 340', 1));
  expectVertices(tapAt(TAP).vertices, INTERIOR);
});

test('a grey grid line across a room is ignored', async () => {
  const tapAt = await openPlan(drawStroke('M260 0V400', 4, '#606060') + drawRoom());
  expectVertices(tapAt(TAP).vertices, INTERIOR);
});

test('a wall with a pale lining is traced on its inner face', async () => {
  const floorboards = Array.from(
    { length: 22 },
    (_, index) => `M100 ${70 + 12 * index}H500M${122 + 17 * index} 60V340`,
  );
  const tapAt = await openPlan(
    '<rect x="100" y="60" width="400" height="280" fill="#ecd5b9"/>' +
      '<rect x="100" y="60" width="12" height="280" fill="#e0e0e0"/>' +
      drawStroke(floorboards.join(''), 2) +
      drawRoom(),
  );
  expectVertices(tapAt(TAP).vertices, rectangle(112, 64, 496, 336), 1.5);
});

test('a high sensitivity stops at a thin line', async () => {
  const tapAt = await openPlan(drawRoom() + drawStroke('M260 60V340', 2));
  expectVertices(tapAt(TAP, 80).vertices, rectangle(104, 64, 259, 336));
});

test('a room drawn only in thin lines is outlined', async () => {
  const tapAt = await openPlan(drawStroke('M103.5 63.5H496.5V336.5H103.5Z', 1));
  expectVertices(tapAt(TAP).vertices, INTERIOR);
});

test.each([4, 20, 60, 90])('a gap of %i px is closed along the wall', async (gapWidth) => {
  const tapAt = await openPlan(drawRoom(gapWidth));
  expectVertices(tapAt(TAP).vertices, INTERIOR, 1);
});

test('a wide opening is a leak', async () => {
  expect((await openPlan(drawRoom(200)))(TAP).failure).toBe('leak');
});

test('an open room inside a page frame is a leak', async () => {
  const tapAt = await openPlan(drawStroke('M10 10H590V390H10ZM260 200H160V300H260', 4));
  expect(tapAt(TAP).failure).toBe('leak');
});

describe('the plan of "Try a sample"', () => {
  const { widthPx: width, heightPx: height, pixelsPerMetre } = SAMPLE_PLAN;
  let tapAt: ReturnType<typeof createTapper>;

  beforeAll(async () => {
    const rgba = await sharp('src/assets/sample-plan.png').ensureAlpha().raw().toBuffer();
    tapAt = createTapper({ data: new Uint8ClampedArray(rgba), width, height });
  });

  test.each([
    { room: 'kitchen', x: 1000, y: 400, squareMetres: 12, vertexCount: 4 },
    { room: 'hall', x: 820, y: 1400, squareMetres: 15.04, vertexCount: 8 },
    { room: 'bedroom', x: 110, y: 1590, squareMetres: 12, vertexCount: 4 },
    { room: 'bath', x: 1100, y: 1250, squareMetres: 6.7, vertexCount: 5 },
  ])('the $room is $squareMetres m²', ({ x, y, squareMetres, vertexCount }) => {
    const { area, vertices } = tapAt({ x, y });
    expect(getRelativeError(area, squareMetres * pixelsPerMetre ** 2)).toBeLessThan(0.001);
    expect(vertices).toHaveLength(vertexCount);
  });

  test('the living room includes its curved bay', () => {
    const { area } = tapAt({ x: 400, y: 700 });
    expect(getRelativeError(area, 21.6 * pixelsPerMetre ** 2)).toBeLessThan(0.001);
  });

  test.each([
    [277, 1370],
    [290, 1378],
    [366, 1431],
    [456, 1420],
  ])('a tap on the label at (%i, %i) outlines the room', (x, y) => {
    expectVertices(tapAt({ x, y }).vertices, rectangle(100, 1150, 700, 1600));
  });
});
