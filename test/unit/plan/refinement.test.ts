// Each fault is put into the wall model, so these do not depend on which faults its rules still have.
import { multiply } from '@/core/geometry/vectors';
import { outlineAllRooms } from '@/core/plan/rooms/outlineRooms';
import { refineRoom } from '@/core/plan/rooms/refineRoom';
import { getRegionArea, SQUARE_METRE } from '@/core/plan/rooms/regions';
import { traceRoom, type TracedRoom } from '@/core/plan/rooms/traceRoom';
import { createBoxBand, createPointBand, indexBands } from '@/core/plan/walls/axes';
import type { WallModel } from '@/core/plan/walls/buildWallModel';
import { runSteps } from '@/core/tasks';

import {
  drawHouse,
  drawLine,
  drawRectangle,
  HEAVY,
  ROOMS,
  SHEET,
  THIN,
  toPlanPixels,
  WALL_COLOR,
  WALL_STYLES,
  type Rectangle,
  type XY,
} from '../../support/floorPlans';
import {
  createModel,
  createTag,
  getOutlineArea,
  getSureArea,
  outlineAt,
  PAGE_BOX,
  SETTINGS,
  tapPlan,
} from '../../support/planGeometry';

const BEDROOM_WINDOW: XY = [6.75, -0.15];
const BEDROOM_DOOR: XY = [5.55, 4.05];

const toModel = (point: XY, degrees = 0) =>
  multiply(toPlanPixels(point, degrees), 1000 * SHEET.metresPerPixel);

/** The model without any barrier near `point`. */
function removeBarriers(model: WallModel, point: XY, degrees = 0): WallModel {
  const zone = createPointBand(toModel(point, degrees), 200);
  const exclude = (search) => (band) => search(band).filter((item) => !search(zone).includes(item));
  return {
    ...model,
    searchWalls: exclude(model.searchWalls),
    searchOpenings: exclude(model.searchOpenings),
    searchPartitions: exclude(model.searchPartitions),
    searchSpans: exclude(model.searchSpans),
  };
}

const findAllAreas = (model: WallModel) =>
  runSteps(outlineAllRooms(model, [], { ...SETTINGS, box: PAGE_BOX }))
    .map((outline) => Number(getOutlineArea(outline).toFixed(1)))
    .sort((a, b) => b - a);

const house = createModel(drawHouse('double line'));

describe.each(WALL_STYLES)('%s walls', (style) => {
  const model = createModel(drawHouse(style));

  test('a room that leaks through a missed window is closed at the wall face', () => {
    expect(getSureArea(removeBarriers(model, BEDROOM_WINDOW), ROOMS.BEDROOM.tap)).toBeCloseTo(
      14,
      1,
    );
  });

  test('a room does not merge with the hall through a missed door', () => {
    expect(getSureArea(removeBarriers(model, BEDROOM_DOOR), ROOMS.BEDROOM.tap)).toBeCloseTo(14, 1);
  });
});

test.each([17, 45, 118])('a leaking room is closed on a plan that is turned by %d°', (degrees) => {
  const turned = createModel(drawHouse('double line'), { degrees });
  const model = removeBarriers(turned, BEDROOM_WINDOW, degrees);
  expect(getOutlineArea(outlineAt(model, ROOMS.BEDROOM.tap, { degrees }))).toBeCloseTo(14, 1);
});

test('a partition that the wall model missed still divides two rooms', () => {
  expect(getSureArea(removeBarriers(house, [5.05, 2]), ROOMS.BEDROOM.tap)).toBeCloseTo(14, 1);
});

test('a filled wardrobe that was taken for a wall is floor', () => {
  const box: Rectangle = [6.2, 3.4, 8.6, 4];
  const model = createModel([
    ...drawHouse('filled'),
    { rings: [drawRectangle(box)], color: '#aaaaaa' },
  ]);
  const [min, max] = [toModel([box[0], box[1]]), toModel([box[2], box[3]])];
  const [{ pen }] = model.searchLines(createPointBand(toModel([7.4, 3.4]), 5));
  const wardrobe = {
    ...createBoxBand({ minX: min.x, minY: min.y, maxX: max.x, maxY: max.y }),
    pen,
  };
  const searchWalls = indexBands([...model.searchWalls(createBoxBand(model.bounds)), wardrobe]);
  expect(getSureArea({ ...model, searchWalls }, ROOMS.BEDROOM.tap)).toBeCloseTo(14, 1);
});

test('a printed area does not change a refined outline', () => {
  const model = removeBarriers(house, BEDROOM_DOOR);
  const lines = createTag([6, 3], 'BEDROOM', '26.0 m²');
  expect(outlineAt(model, ROOMS.BEDROOM.tap, { lines }).corners).toEqual(
    outlineAt(model, ROOMS.BEDROOM.tap).corners,
  );
});

test('a low sensitivity gives the space that the wall model encloses', () => {
  const model = removeBarriers(house, BEDROOM_DOOR);
  const outline = outlineAt(model, ROOMS.BEDROOM.tap, { sensitivity: 10 });
  expect(getOutlineArea(outline)).toBeCloseTo(14 + 12 + 0.08, 1);
});

test.each<XY>([
  [9.3, 3],
  [1.5, 6.9],
  [-0.6, -0.6],
])('a tap just outside the house at %d, %d gives no room', (x, y) => {
  expect(tapPlan(house, [x, y])).toEqual({ ok: false, failure: 'leak' });
});

describe('a long corridor', () => {
  const drawWalls = (...boxes: Rectangle[]) => [
    { rings: boxes.map(drawRectangle), color: WALL_COLOR },
  ];
  const sides: Rectangle[] = [
    [-5, -0.2, 13, 0],
    [-5, 1.5, 13, 1.7],
    [13, -0.2, 13.2, 1.7],
  ];
  const joints = { rings: [-2, 4].map((x) => drawLine(x, 0, x, 1.5)), width: THIN };

  test.each([-4.5, 4.5, 12.5])('is whole from a tap at x = %d', (x) => {
    const model = createModel([...drawWalls(...sides, [-5.2, -0.2, -5, 1.7]), joints]);
    const seed = toModel([x, 0.7]);
    const traced = traceRoom(model, seed, 'betweenRooms') as TracedRoom;
    expect(getRegionArea(refineRoom(model, seed, traced).region) / SQUARE_METRE).toBeCloseTo(27, 1);
  });

  test('that leaks beyond the search is unsure', () => {
    const model = createModel(drawWalls(...sides), { scaleError: 2 });
    expect(refineRoom(model, multiply(toModel([12, 0.7]), 2), null)?.doubts).toContain('unlikely');
  });
});

test.each<XY>([
  [-0.02, 3],
  [2.5, 4.02],
])('a tap on the edge of a wall at %d, %d adds no wall to the room', (x, y) => {
  expect(getSureArea(house, [x, y])).toBeCloseTo(20, 2);
});

test('a tap in the middle of a wall gives no room', () => {
  expect(tapPlan(house, [-0.15, 3])).toEqual({ ok: false, failure: 'tiny' });
});

test('a detached box in the pen of the walls is unsure', () => {
  const box = { rings: [drawRectangle([10.5, 0, 13.5, 5])], width: HEAVY };
  expect(outlineAt(createModel([...drawHouse('double line'), box]), [12, 2]).isUnsure).toBe(true);
});

describe('finding all rooms', () => {
  test('reports its progress before each room', () => {
    const steps = [...outlineAllRooms(house, [], { ...SETTINGS, box: PAGE_BOX })];
    expect(steps.filter((fraction) => fraction !== undefined)).toEqual([0, 0.25, 0.5, 0.75]);
  });

  test('gives each of two rooms that a missed door merges', () => {
    expect(findAllAreas(removeBarriers(house, BEDROOM_DOOR))).toEqual([20, 14, 12, 5]);
  });

  test('gives a room that leaks through a missed window', () => {
    expect(findAllAreas(removeBarriers(house, BEDROOM_WINDOW))).toEqual([20, 14, 12, 5]);
  });
});
