import fc from 'fast-check';

import { sizableOf } from '@/core/editing/shapes/typedSize';
import { formatArea, formatLength } from '@/core/units/format';

import { createImageSheet } from '../../support/projects';
import { Desk, GROUNDS } from './Desk';

const shapeOf = (desk: Desk) => sizableOf(desk.context.surface, desk.layer);
const resize = (desk: Desk, width, height) =>
  desk.accept(shapeOf(desk)!.resized({ width, height }));

/** By the trapezoid rule, which is exact to rounding for a smooth closed curve. */
function ellipsePerimeter(width: number, height: number) {
  const angles = Array.from({ length: 5000 }, (_, step) => (2 * Math.PI * step) / 5000);
  const speeds = angles.map((t) => Math.hypot(width * Math.sin(t), height * Math.cos(t)));
  return (Math.PI * speeds.reduce((sum, speed) => sum + speed)) / angles.length;
}

const around = (radius: number, turns: number, drift = 0) =>
  Array.from({ length: Math.round(200 * turns) + 1 }, (_, step) =>
    [Math.cos, Math.sin].map(
      (part) => 200 + (radius + drift * (step / 200 - 0.5)) * part((step * Math.PI) / 100),
    ),
  );

test('a 200 × 100 px ellipse at 0.25 µm per pixel reads 981.7 µm² and 121.1 µm', () => {
  const { figures } = new Desk(createImageSheet([], 0.25e-6)).drag('ellipse', [0, 0], [200, 100]);
  expect(formatArea(figures.gross, 'µm', '.')).toBe('981.7 µm²');
  expect(formatLength(figures.perimeter, 'µm', '.')).toBe('121.1 µm');
});

describe.each(GROUNDS)('on %s', (_, ground) => {
  test('three taps, or a drag along one side and a tap, draw a rectangle', () => {
    const desk = new Desk(ground).tap('rectangle', [100, 100], [100, 100], [180, 160]);
    expect(desk.editState.sheet).toBe(ground);
    expect(desk.tap('rectangle', [110, 170]).corners).toBe('100,100 180,160 150,200 70,140');
    desk.drag('rectangle', [0, 300], [100, 300]).tap('rectangle', [40, 350]);
    expect(desk.corners).toBe('0,300 100,300 100,350 0,350');
    expect(desk.layers).toHaveLength(2);
  });

  test('typed sides square up a rectangle that was traced by eye', () => {
    const desk = new Desk(ground)
      .tap('line', [0, 0], [2, 100], [200, 102], [201, 1])
      .press('Close');
    resize(desk, 8, 3);
    expect(desk.sides).toEqual([3, 8, 3, 8].map((side) => expect.closeTo(side, 6)));
    expect(desk.figures.gross).toBeCloseTo(24, 5);
  });

  test('an ellipse of any typed size and angle is within 0.01% in area and perimeter', () => {
    const sizes = fc.integer({ min: 1, max: 100 });
    fc.assert(
      fc.property(sizes, sizes, fc.nat(200), (width, height, y) => {
        const desk = new Desk(ground).tap('ellipse', [100, 100], [160, y], [20, 300]);
        const { gross, perimeter, crossings } = resize(desk, width, height).figures;
        expect(gross / ((Math.PI * width * height) / 4)).toBeCloseTo(1, 6);
        expect(Math.abs(perimeter / ellipsePerimeter(width, height) - 1)).toBeLessThan(1e-4);
        expect(shapeOf(desk)?.width).toBeCloseTo(width, 6);
        expect(crossings).toEqual([]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('a nearly round ellipse snaps to a circle, and a dented one has no size to type', () => {
    const free = shapeOf(
      new Desk(ground, { snapToShapes: false }).drag('ellipse', [0, 0], [200, 196]),
    )!;
    expect(free.height / free.width).toBeCloseTo(0.98, 5);
    const desk = new Desk(ground).drag('ellipse', [0, 0], [200, 196]);
    expect(shapeOf(desk)!.height / shapeOf(desk)!.width).toBeCloseTo(1, 7);
    expect(shapeOf(desk.drag('select', [100, 100], [150, 300]))?.kind).toBe('ellipse');
    expect(shapeOf(desk.drag('select', [50, 298], [70, 298]))).toBeNull();
  });

  test('freehand stays open until a stroke comes back to the start, and a tap says what to do', () => {
    const desk = new Desk(ground).tap('freehand', [0, 0]);
    expect(desk.draft?.refusal).toMatch('trace');
    desk.drag('freehand', [0, 0], [50, 0], [100, 0], [100, 100]);
    expect(desk.layer.closed).toBe(false);
    desk.drag('freehand', [100, 100], [0, 100], [0, 50], [0, 0]);
    expect(desk.corners).toBe('0,0 100,0 100,100 0,100');
    expect(desk.layer.closed).toBe(true);
  });
});

test.each([
  ['stops short', 150, 0.95, 0],
  ['meets its start', 150, 1, 0],
  ['runs on outside its start', 150, 1.1, 4],
  ['runs on inside its start', 150, 1.1, -4],
  ['is small', 25, 1.05, 1],
])(
  'a freehand loop that %s closes cleanly, in few vertices, within 1%%',
  (_, radius, turns, drift) => {
    const { figures, layer } = new Desk().drag('freehand', ...around(radius, turns, drift));
    expect(figures.crossings).toEqual([]);
    expect(layer.vertices.length).toBeLessThan(50);
    expect(Math.abs(figures.gross / (Math.PI * (radius / 100) ** 2) - 1)).toBeLessThan(0.01);
  },
);

test.each([
  ['at its end', 150, 200],
  ['14 pt behind its end', 147, 200],
  ['47 pt behind its end', 140, 200],
  ['14 pt ahead of its end', 153, 200],
  ['at its end, with a long overshoot', 150, 230],
])('three quarters of a freehand circle, resumed %s, give one circle', (_, resume, stop) => {
  const circle = around(150, 1.2);
  const desk = new Desk().drag('freehand', ...circle.slice(0, 151));
  desk.drag('freehand', ...circle.slice(resume, stop + 1));
  expect(desk.layers).toMatchObject([{ closed: true }]);
  expect(desk.figures.crossings).toEqual([]);
  expect(desk.figures.gross / (Math.PI * 1.5 ** 2)).toBeCloseTo(0.995, 2);
});

test('a freehand stroke that crosses its start loses both loose ends', () => {
  const stroke = [
    [-20, 0],
    [50, 0],
    [100, 0],
    [100, 100],
    [0, 100],
    [0, 50],
    [0, -30],
  ];
  expect(new Desk().drag('freehand', ...stroke).corners).toBe('0,0 100,0 100,100 0,100');
});

test('a freehand loop in whole points, as a mouse gives it, keeps its perimeter within 1%', () => {
  const { figures } = new Desk().drag(
    'freehand',
    ...around(50, 1).map((spot) => spot.map(Math.round)),
  );
  expect(Math.abs(figures.perimeter / Math.PI - 1)).toBeLessThan(0.01);
});
