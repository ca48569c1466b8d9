import fc from 'fast-check';

import { distanceBetween } from '@/core/geometry/vectors';
import { outlineAllRooms } from '@/core/plan/rooms/outlineRooms';
import { runSteps } from '@/core/tasks';

import {
  drawArc,
  drawHouse,
  drawLine,
  drawRectangle,
  HEAVY,
  ROOMS,
  THIN,
  toPlanPixels,
  WALL_STYLES,
  type PlanPath,
  type XY,
} from '../../support/floorPlans';
import {
  createModel,
  createTag,
  getOutlineArea,
  outlineAt,
  PAGE_BOX,
  SETTINGS,
  tapPlan,
} from '../../support/planGeometry';

const house = createModel(drawHouse('double line'));

describe.each(WALL_STYLES)('%s walls', (style) => {
  const model = createModel(drawHouse(style));

  test.each(Object.entries(ROOMS))('a tap gives %s to its wall faces', (_, { tap, area }) => {
    const outline = outlineAt(model, tap);
    expect(outline.isUnsure).toBe(false);
    expect(outline.corners).toHaveLength(4);
    expect(getOutlineArea(outline) / area).toBeCloseTo(1, 2);
  });

  test('the rooms are the same at any angle', () => {
    const property = fc.property(fc.integer({ min: 1, max: 3599 }), (tenths) => {
      const degrees = tenths / 10;
      const turned = createModel(drawHouse(style), { degrees });
      for (const { tap, area } of Object.values(ROOMS)) {
        expect(getOutlineArea(outlineAt(turned, tap, { degrees })) / area).toBeCloseTo(1, 2);
      }
    });
    fc.assert(property, { seed: 16, numRuns: 8, endOnFailure: true });
  });
});

test('each corner is within 2 mm of the drawn one', () => {
  const { corners } = outlineAt(house, ROOMS.BEDROOM.tap);
  for (const expected of drawRectangle(ROOMS.BEDROOM.box)) {
    const distances = corners.map((corner) => distanceBetween(corner, toPlanPixels(expected)));
    expect(Math.min(...distances)).toBeLessThan(0.2);
  }
});

test.each(['filled', 'double line'] as const)('a curved %s wall becomes curves', (style) => {
  const outline = outlineAt(createModel(drawHouse(style, { hasBay: true })), ROOMS.LIVING.tap);
  expect(outline.controls?.filter(Boolean)).toHaveLength(6);
  expect(getOutlineArea(outline)).toBeCloseTo(20 + (Math.PI * 1.6 ** 2) / 2, 1);
});

test('strokes that a printer driver wrote as filled shapes are read as lines', () => {
  const outlined = drawHouse('double line')
    .filter(({ isDashed }) => !isDashed)
    .flatMap(({ rings, width = 0, color }) =>
      rings.flatMap((ring) =>
        ring.slice(1).flatMap(([x2, y2], index): PlanPath[] => {
          const [x1, y1] = ring[index];
          const factor = width / 2 / Math.hypot(x2 - x1, y2 - y1);
          const [dx, dy] = [(y1 - y2) * factor, (x2 - x1) * factor];
          const body: XY[] = [
            [x1 + dx, y1 + dy],
            [x2 + dx, y2 + dy],
            [x2 - dx, y2 - dy],
            [x1 - dx, y1 - dy],
          ];
          return [
            { rings: [drawArc([x1, y1], width / 2, 0, 360, 8)], color },
            { rings: [body], color },
          ];
        }),
      ),
    );
  expect(getOutlineArea(outlineAt(createModel(outlined), ROOMS.BEDROOM.tap))).toBeCloseTo(14, 1);
});

test('white rooms that are painted on a dark footprint are rooms', () => {
  const model = createModel([
    { rings: [drawRectangle([-0.3, -0.3, 8.9, 6.4])] },
    ...Object.values(ROOMS).map(({ box }) => ({ rings: [drawRectangle(box)], color: '#ffffff' })),
  ]);
  expect(getOutlineArea(outlineAt(model, ROOMS.BATH.tap))).toBeCloseTo(5, 1);
});

test('a tap in the bath gives the whole bathroom', () => {
  const rim = { rings: [drawRectangle([7.92, 4.17, 8.53, 6.03])], width: THIN };
  const model = createModel([...drawHouse('double line'), rim]);
  expect(getOutlineArea(outlineAt(model, [8.2, 5]))).toBeCloseTo(5, 1);
});

test('a filled wall with a dashed outline is to be demolished, and divides nothing', () => {
  const rings = [drawRectangle([3.2, 0, 3.3, 4])];
  const model = createModel([
    ...drawHouse('filled'),
    { rings, color: '#ffff99' },
    { rings, width: THIN, isDashed: true },
  ]);
  expect(getOutlineArea(outlineAt(model, [1, 1]))).toBeCloseTo(20, 1);
});

test.each([0.5, 2, 10])(
  'rooms are found when the scale is wrong by a factor of %d',
  (scaleError) => {
    const outline = outlineAt(
      createModel(drawHouse('double line'), { scaleError }),
      ROOMS.BEDROOM.tap,
    );
    expect(getOutlineArea(outline)).toBeCloseTo(14, 1);
  },
);

test('a section line in the pen of the walls does not bound a room', () => {
  const section = { rings: [drawLine(5.55, -4, 5.55, 10)], width: HEAVY };
  const model = createModel([...drawHouse('double line'), section]);
  expect(getOutlineArea(outlineAt(model, ROOMS.BEDROOM.tap))).toBeCloseTo(14, 1);
});

test('a coloured floor that is cut out around the furniture is not a wall', () => {
  const floor = {
    rings: [drawRectangle(ROOMS.BEDROOM.box), drawRectangle([6.6, 0.4, 8.2, 2.4])],
    color: '#becd89',
  };
  const model = createModel([floor, ...drawHouse('double line')]);
  expect(getOutlineArea(outlineAt(model, ROOMS.BEDROOM.tap))).toBeCloseTo(14, 1);
});

test('a bare gap in a glazed screen makes the room unsure', () => {
  const screen = {
    rings: [drawRectangle([0, 2.8, 3, 2.83]), drawRectangle([4, 2.8, 5, 2.83])],
    width: THIN,
    color: '#0000ff',
  };
  const outline = outlineAt(createModel([...drawHouse('double line'), screen]), [3, 1]);
  expect(outline.isUnsure).toBe(true);
});

test('a piece is the smallest area that solid lines enclose', () => {
  expect(getOutlineArea(outlineAt(house, [1, 3.7], { extent: 'piece' }))).toBeCloseTo(1.56, 1);
});

describe('printed tags', () => {
  test('the outline takes the name and the printed area', () => {
    const lines = createTag([6, 3], 'BEDROOM', '14.0 m²');
    expect(outlineAt(house, ROOMS.BEDROOM.tap, { lines })).toMatchObject({
      name: 'BEDROOM',
      printedArea: 14,
    });
  });

  test('a wrong printed area does not change the outline', () => {
    const lines = createTag([6, 3], 'BEDROOM', '30.0 m²');
    const { corners } = outlineAt(house, ROOMS.BEDROOM.tap);
    expect(outlineAt(house, ROOMS.BEDROOM.tap, { lines })).toMatchObject({
      corners,
      isUnsure: false,
    });
  });

  test('an open plan with two tagged areas is unsure', () => {
    const lines = [
      ...createTag([1, 1], 'KITCHEN', '8 m²'),
      ...createTag([4, 2], 'LIVING', '12 m²'),
    ];
    expect(outlineAt(house, ROOMS.LIVING.tap, { lines }).isUnsure).toBe(true);
  });
});

describe('where there is no room', () => {
  test('a tap outside the house leaks', () => {
    expect(tapPlan(house, [12, 3])).toEqual({ ok: false, failure: 'leak' });
  });

  test('a terrace that only a thin line encloses is unsure', () => {
    const terrace = { rings: [drawRectangle([8.9, 2, 11.9, 6])], width: THIN };
    const outline = outlineAt(createModel([...drawHouse('double line'), terrace]), [10, 4]);
    expect(outline.isUnsure).toBe(true);
    expect(getOutlineArea(outline)).toBeCloseTo(12, 1);
  });

  test('a page of too many nearby lines is over the limit', () => {
    const rings = Array.from({ length: 12_000 }, (_, index) =>
      drawLine(index / 7000, 0, 1 + Math.cos(index), 2),
    );
    expect(createModel([{ rings, width: THIN }])).toMatchObject({
      isOverLimit: true,
      hasWalls: false,
    });
  });

  test('a page without walls is left to the raster method', () => {
    const model = createModel([
      { rings: [drawArc([4, 3], 3, 0, 360, 40), drawLine(0, 0, 5, 0)], width: THIN },
    ]);
    expect(tapPlan(model, [4, 3])).toBeNull();
  });
});

describe('finding all rooms', () => {
  const findAreas = (box: typeof PAGE_BOX) =>
    runSteps(outlineAllRooms(house, [], { ...SETTINGS, box })).map((outline) =>
      Math.round(getOutlineArea(outline)),
    );

  test('gives each room once, in reading order', () => {
    expect(findAreas(PAGE_BOX)).toEqual([20, 14, 12, 5]);
  });

  test('leaves out the rooms that are not in view', () => {
    expect(findAreas({ ...PAGE_BOX, minX: toPlanPixels([5.5, 0]).x })).toEqual([14, 5]);
  });
});
