import { mergeLayerPens } from '@/core/plan/walls/mergeLayerPens';

import {
  drawHouse,
  drawLine,
  drawRectangle,
  HEAVY,
  ROOMS,
  THIN,
  WALL_COLOR,
  type Rectangle,
  type XY,
} from '../../support/floorPlans';
import { createModel, getOutlineArea, getSureArea, outlineAt } from '../../support/planGeometry';

test('dimension lines in a heavy pen are not walls', () => {
  const rings = [0.4, 0.8, 7, 7.4].map((y) => drawLine(-1, y, 9.6, y));
  const model = createModel([...drawHouse('filled'), { rings, width: HEAVY, color: '#ff0000' }]);
  expect(getSureArea(model, ROOMS.BEDROOM.tap)).toBeCloseTo(14, 1);
});

test('a column in a pen of its own is left out of the room', () => {
  const column = { rings: [drawRectangle([8.2, -0.3, 8.9, 0.4])], width: HEAVY, color: '#ff0000' };
  const model = createModel([...drawHouse('double line'), column]);
  expect(getSureArea(model, ROOMS.BEDROOM.tap)).toBeCloseTo(14 - 0.16, 1);
});

test('a niche between two piers is floor', () => {
  const room: XY[] = [
    [0, 0],
    [4, 0],
    [4, 1],
    [4.5, 1],
    [4.5, 1.5],
    [4, 1.5],
    [4, 3],
    [0, 3],
    [0, 0],
  ];
  const walls = { rings: [room, drawRectangle([-0.3, -0.3, 4.7, 3.3])], width: HEAVY };
  const grid = { rings: [5, 6, 7, 8, 9].map((y) => drawLine(0, y, 4, y)), width: THIN };
  expect(getOutlineArea(outlineAt(createModel([walls, grid]), [2, 2]))).toBeCloseTo(12.25, 1);
});

test('the floor between two filled walls of different lengths is not a wall', () => {
  const walls: XY[] = [
    [0, 2.3],
    [1.6, 2.3],
    [1.6, 3.1],
    [0.9, 3.1],
    [0.9, 3],
    [1.5, 3],
    [1.5, 2.4],
    [0, 2.4],
  ];
  const nib = drawRectangle([0, 3, 0.2, 3.1]);
  const model = createModel([...drawHouse('filled'), { rings: [walls, nib], color: WALL_COLOR }]);
  expect(getSureArea(model, [0.5, 2.7])).toBeCloseTo(0.9, 1);
});

test('a partition that continues as dashes is solid', () => {
  const rings = [1.2, 1.3].flatMap((x) => [
    drawLine(x, 0, x, 3.2),
    ...[3.26, 3.46, 3.66, 3.86].map((y) => drawLine(x, y, x, y + 0.14)),
  ]);
  const model = createModel([...drawHouse('double line'), { rings, width: HEAVY }]);
  expect(getSureArea(model, [0.6, 2.5])).toBeCloseTo(4.8, 1);
});

test('cupboards along the walls are floor, even if their pen draws nothing else', () => {
  const cupboards: Rectangle[] = [
    [5.1, 0.2, 5.5, 3],
    [4.6, 0.2, 5, 3],
    [0, 0.2, 0.4, 3],
  ];
  const furniture = { rings: cupboards.map(drawRectangle), width: THIN, color: '#0000ff' };
  const model = createModel([...drawHouse('filled'), furniture]);
  expect(getSureArea(model, ROOMS.BEDROOM.tap)).toBeCloseTo(14, 1);
});

test('a bed whose pen draws mostly double lines is floor', () => {
  const parts: Rectangle[] = [
    [3, 1.4, 5, 3],
    [3.08, 1.48, 4.5, 2.92],
    [4.58, 1.48, 4.92, 2.92],
    [4.6, 0.9, 5, 1.4],
    [4.6, 3, 5, 3.5],
  ];
  const bed = { rings: parts.map(drawRectangle), width: HEAVY, color: '#0000ff' };
  expect(getSureArea(createModel([...drawHouse('filled'), bed]), [1.5, 2.6])).toBeCloseTo(20, 1);
});

test('tiling 3 cm from the walls is not their face', () => {
  const tiling = { rings: [drawRectangle([6.13, 4.13, 8.57, 6.07])], width: 2 * THIN };
  const house = drawHouse('double line').map((path) =>
    path.width === HEAVY ? { ...path, width: 5 * THIN } : path,
  );
  expect(getSureArea(createModel([...house, tiling]), ROOMS.BATH.tap)).toBeCloseTo(5, 1);
});

test('pens of nearly one width are merged within a CAD layer', () => {
  const style = { isFill: false, color: '#000000', opacity: 1, isDashed: false };
  const pens = [
    ...[0.57, 0.43, 0.2].map((width) => ({ ...style, width, layerId: 'walls' })),
    ...['doors', 'grid', 'text'].map((layerId) => ({ ...style, width: 0.43, layerId })),
  ];
  expect(mergeLayerPens(pens).map(({ width }) => width)).toEqual([
    0.57, 0.57, 0.2, 0.43, 0.43, 0.43,
  ]);
});
