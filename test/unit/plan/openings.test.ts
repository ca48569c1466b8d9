import {
  drawArc,
  drawHouse,
  drawLine,
  drawRectangle,
  ROOMS,
  THIN,
  WALL_COLOR,
  type PlanPath,
  type Rectangle,
  type XY,
} from '../../support/floorPlans';
import { createModel, getSureArea, outlineAt } from '../../support/planGeometry';

const addToHouse = (walls: Rectangle[], ...symbols: PlanPath[]) =>
  createModel([
    ...drawHouse('filled'),
    { rings: walls.map(drawRectangle), color: WALL_COLOR },
    ...symbols,
  ]);

describe('a WC of 2.16 m², whose wall stops 0.8 m short of the outer wall', () => {
  const walls: Rectangle[] = [
    [0, 1.8, 1.3, 1.9],
    [1.2, 0.8, 1.3, 1.8],
  ];
  const tap: XY = [0.5, 1.5];

  test('is closed by a sliding door', () => {
    const leaf = { rings: [drawRectangle([1.32, 0.4, 1.36, 1.25])], width: THIN };
    expect(getSureArea(addToHouse(walls, leaf), tap)).toBeCloseTo(2.16, 1);
  });

  test('is closed by a bifold door', () => {
    const rings = [drawLine(1.3, 0.8, 1.58, 0.52), drawLine(1.58, 0.52, 1.3, 0.24)];
    expect(getSureArea(addToHouse(walls, { rings, width: THIN }), tap)).toBeCloseTo(2.16, 1);
  });

  test('is closed by a bypass door', () => {
    const rings = [drawLine(1.23, 0, 1.23, 0.42), drawLine(1.27, 0.38, 1.27, 0.8)];
    expect(getSureArea(addToHouse(walls, { rings, width: THIN }), tap)).toBeCloseTo(2.16, 1);
  });

  test('is closed by a dashed lintel', () => {
    const rings = [1.2, 1.3].map((x) => drawLine(x, 0, x, 0.8));
    const model = addToHouse(walls, { rings, width: THIN, isDashed: true });
    expect(getSureArea(model, tap)).toBeCloseTo(2.16, 1);
  });

  test('is closed by a window', () => {
    const rings = [1.2, 1.25, 1.3].map((x) => drawLine(x, 0, x, 0.8));
    expect(getSureArea(addToHouse(walls, { rings, width: THIN }), tap)).toBeCloseTo(2.16, 1);
  });

  test('is closed by a nib of 8 cm across the gap', () => {
    expect(getSureArea(addToHouse([...walls, [1.2, 0, 1.3, 0.08]]), tap)).toBeCloseTo(2.16, 1);
  });

  test('is unsure if the gap is bare', () => {
    expect(outlineAt(addToHouse(walls), tap).isUnsure).toBe(true);
  });
});

test('a closet behind a bare opening of 2 m is not part of the room', () => {
  const model = addToHouse([
    [0.6, 0, 0.7, 0.5],
    [0.6, 2.5, 0.7, 3],
    [0, 3, 0.7, 3.1],
  ]);
  expect(getSureArea(model, ROOMS.LIVING.tap)).toBeCloseTo(20 - 0.7 * 3.1, 1);
});

test('a single line between the ends of two walls closes a garage', () => {
  const gate = { rings: [drawLine(12.9, 2.3, 12.9, 5.3)], width: THIN };
  const sides: Rectangle[] = [
    [8.9, 2, 12.9, 2.3],
    [8.9, 5.3, 12.9, 5.6],
  ];
  const rings = [drawArc([8.9, 2.8], 0.8, 0, 90), drawLine(8.9, 2.8, 9.7, 2.8)];
  expect(getSureArea(addToHouse(sides, gate, { rings, width: THIN }), [11, 4])).toBeCloseTo(12, 1);
});

test('a swing that is not centred on its hinge has its leaf', () => {
  // An arc of 60° through the tips of a 0.8 m door that is hinged at the origin.
  const rings = [drawArc([-0.293, -0.293], 1.131, 15, 75), drawLine(0, 0, 0.8, 0)];
  expect(createModel([{ rings, width: THIN }]).doors[0].leafLines).toHaveLength(1);
});

test('a swing whose chords differ in width is one door', () => {
  const chords = [0, 1, 2, 3, 4, 5].map((index) => ({
    rings: [drawArc([0, 0], 0.8, 15 * index, 15 * (index + 1), 2)],
    width: THIN * (1 + (index % 2)),
  }));
  expect(createModel(chords).doors).toHaveLength(1);
});

test('a swing of 30° whose centre is 20 cm from its hinge has its leaf', () => {
  const swing = drawArc([-0.2, -0.05], 1, 3, 27);
  const rings = [swing, [[0, 0] as XY, swing[swing.length - 1]]];
  expect(createModel([{ rings, width: THIN }]).doors[0].leafLines).toHaveLength(1);
});

test('a swing whose chords are written out of order is one door', () => {
  const chords = [3, 0, 5, 2, 4, 1].map((index) =>
    drawArc([0, 0], 0.8, 15 * index, 15 * (index + 1), 1),
  );
  const { doors } = createModel([{ rings: [...chords, drawLine(0, 0, 0.8, 0)], width: THIN }]);
  expect(doors.map(({ width }) => Math.round(width))).toEqual([800]);
});

test('a line in a stippled area is not a door', () => {
  const dots = Array.from({ length: 1600 }, (_, index) => {
    const [x, y] = [0.047 * ((17 * index) % 40) - 0.5, 0.047 * Math.floor(index / 40) - 0.9];
    return drawLine(x, y, x + 0.01, y + 0.01);
  });
  expect(createModel([{ rings: [...dots, drawLine(0, 0, 0.8, 0)], width: THIN }]).doors).toEqual(
    [],
  );
});

test('a sliding screen that is drawn partly open divides a room', () => {
  const rings = [0, 1, 2, 3].map((index) =>
    drawRectangle([0.8 * index, 2.6 + 0.04 * index, 0.8 * index + 1.3, 2.63 + 0.04 * index]),
  );
  expect(getSureArea(addToHouse([], { rings, width: THIN }), [3, 0.6])).toBeCloseTo(13, 1);
});
