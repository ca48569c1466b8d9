import { multiply } from '@/core/geometry/vectors';
import { createEdgeBand, createPointBand, indexBands, projectBand } from '@/core/plan/walls/axes';

import {
  drawHouse,
  drawRectangle,
  ROOMS,
  SHEET,
  THIN,
  toPlanPixels,
  WALL_COLOR,
  type Rectangle,
  type XY,
} from '../../support/floorPlans';
import { createModel, createTag, getSureArea, outlineAt } from '../../support/planGeometry';

const toModel = (point: XY) => multiply(toPlanPixels(point), 1000 * SHEET.metresPerPixel);

test('a light double line that stops far from the opposite wall leaves a room whole and sure', () => {
  const partition = { rings: [drawRectangle([3.6, 0, 3.7, 2.2])], width: THIN };
  const model = createModel([...drawHouse('filled'), partition]);
  expect(getSureArea(model, ROOMS.LIVING.tap)).toBeCloseTo(20, 1);
});

test('a wall that nearly divides a room makes it unsure', () => {
  const wall = { rings: [drawRectangle([0, 2.4, 4.1, 2.5])], color: WALL_COLOR };
  expect(outlineAt(createModel([...drawHouse('filled'), wall]), [3, 1]).isUnsure).toBe(true);
});

test('a stub wall leaves a room sure', () => {
  const stub = { rings: [drawRectangle([4, 0, 4.1, 1.2])], color: WALL_COLOR };
  const model = createModel([...drawHouse('filled'), stub]);
  expect(outlineAt(model, ROOMS.LIVING.tap).isUnsure).toBe(false);
});

test.each([
  { size: 0.8, isUnsure: true },
  { size: 0.4, isUnsure: false },
])('a $size m block in a corner of a 5 m² room gives isUnsure $isUnsure', ({ size, isUnsure }) => {
  const block = { rings: [drawRectangle([8.6 - size, 4.1, 8.6, 4.1 + size])], color: '#333333' };
  const gardenWall = { rings: [drawRectangle([10, 0, 10.2, 6])], color: '#333333' };
  const model = createModel([...drawHouse('filled'), block, gardenWall]);
  const outline = outlineAt(model, ROOMS.BATH.tap);
  expect(outline.corners).toHaveLength(6);
  expect(outline.isUnsure).toBe(isUnsure);
});

test('a strip that may be boxing makes a small room unsure', () => {
  const strip = createEdgeBand({ from: toModel([8.48, 4.1]), to: toModel([8.48, 6.1]) }, 240);
  const house = createModel(drawHouse('filled'));
  const [{ axis }] = house.searchWalls(createPointBand(toModel([8.75, 5]), 0));
  const searchPartitions = indexBands([{ ...projectBand(axis, strip), axis }]);
  expect(outlineAt({ ...house, searchPartitions }, ROOMS.BATH.tap).isUnsure).toBe(true);
});

test('a room that conflicts with its tag is unsure once another room confirms the scale', () => {
  const lines = [
    ...createTag([6, 3], 'BEDROOM', '12.0 m²'),
    ...createTag([3, 2], 'LIVING', '20.0 m²'),
  ];
  const model = createModel(drawHouse('double line'));
  expect(outlineAt(model, ROOMS.BEDROOM.tap, { lines }).isUnsure).toBe(true);
});

test('a doubtful room that measures its printed area is sure', () => {
  const wall = { rings: [drawRectangle([0, 2.4, 4.1, 2.5])], color: WALL_COLOR };
  const model = createModel([...drawHouse('filled'), wall]);
  const lines = createTag([2, 1], 'LIVING', '12.0 m²');
  expect(outlineAt(model, [3, 1], { lines }).isUnsure).toBe(false);
});

test.each([
  { pierCount: 2, isUnsure: false },
  { pierCount: 3, isUnsure: true },
])('$pierCount piers in a 5 m² room give isUnsure $isUnsure', ({ pierCount, isUnsure }) => {
  const boxes: Rectangle[] = [
    [6.8, 4.1, 7.1, 4.25],
    [8.45, 4.9, 8.6, 5.2],
    [7.3, 5.95, 7.6, 6.1],
  ];
  const piers = { rings: boxes.slice(0, pierCount).map(drawRectangle), color: WALL_COLOR };
  const outline = outlineAt(createModel([...drawHouse('filled'), piers]), ROOMS.BATH.tap);
  expect(outline.corners).toHaveLength(4 + 4 * pierCount);
  expect(outline.isUnsure).toBe(isUnsure);
});

test('a room with a wide gap and a door is sure', () => {
  const stub = { rings: [drawRectangle([7.5, 4.1, 7.6, 4.9])], color: WALL_COLOR };
  expect(outlineAt(createModel([...drawHouse('filled'), stub]), [6.8, 4.6]).isUnsure).toBe(false);
});

test('a room with a wide gap and no door is unsure', () => {
  const annex: Rectangle[] = [
    [8.9, 3.9, 11.6, 4.1],
    [11.4, 4.1, 11.6, 6.1],
    [8.9, 6.1, 11.6, 6.3],
  ];
  const stub: Rectangle = [10.3, 4.1, 10.4, 4.9];
  const walls = { rings: [...annex, stub].map(drawRectangle), color: WALL_COLOR };
  expect(outlineAt(createModel([...drawHouse('filled'), walls]), [9.6, 4.6]).isUnsure).toBe(true);
});

test('a name does not confirm a leaking outline that surrounds other rooms', () => {
  const slabEdge = { rings: [drawRectangle([-3, -3, 12, 9])], width: THIN };
  const model = createModel([...drawHouse('filled'), slabEdge]);
  const tap: XY = [10.5, 3];
  expect(outlineAt(model, tap, { lines: createTag(tap, 'MEETING') }).isUnsure).toBe(true);
});
