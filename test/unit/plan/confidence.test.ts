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
  type XY,
} from '../../support/floorPlans';
import { createModel, createTag, outlineAt } from '../../support/planGeometry';

const toModel = (point: XY) => multiply(toPlanPixels(point), 1000 * SHEET.metresPerPixel);

test('a double line that runs from a wall far into a room makes it unsure', () => {
  const partition = { rings: [drawRectangle([3.6, 0, 3.7, 2.2])], width: THIN };
  const model = createModel([...drawHouse('filled'), partition]);
  expect(outlineAt(model, ROOMS.LIVING.tap).isUnsure).toBe(true);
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
  const partition = { rings: [drawRectangle([3.6, 0, 3.7, 2.2])], width: THIN };
  const model = createModel([...drawHouse('filled'), partition]);
  const lines = createTag([2, 2.5], 'LIVING', '20.0 m²');
  expect(outlineAt(model, ROOMS.LIVING.tap, { lines }).isUnsure).toBe(false);
});
