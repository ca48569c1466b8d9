import { multiply } from '@/core/geometry/vectors';
import { createPointBand } from '@/core/plan/walls/axes';
import type { WallModel } from '@/core/plan/walls/buildWallModel';

import {
  drawArc,
  drawHouse,
  drawLine,
  drawRectangle,
  HEAVY,
  THIN,
  toPlanPixels,
  WALL_COLOR,
  type Rectangle,
  type XY,
} from '../../support/floorPlans';
import { createModel } from '../../support/planGeometry';

const createProbe = (model: WallModel, point: XY) =>
  createPointBand(multiply(toPlanPixels(point), model.scale), 10);
const hasWallAt = (model: WallModel, point: XY) =>
  model.searchWalls(createProbe(model, point)).length > 0;
const hasLineAt = (model: WallModel, point: XY) =>
  model.searchLines(createProbe(model, point)).length > 0;
const getOpeningKinds = (model: WallModel, point: XY) =>
  model.searchOpenings(createProbe(model, point)).map(({ kind }) => kind);

describe('annotations', () => {
  const drawLetterD = (x: number): XY[] => [...drawArc([x, 0], 0.1, -90, 90), [x, -0.1]];

  test('a word that is written as paths has no lines', () => {
    const model = createModel([0, 0.15, 0.3].map((x) => ({ rings: [drawLetterD(x)] })));
    expect(hasLineAt(model, [0.15, 0])).toBe(false);
  });

  test('a row of posts is not a word', () => {
    const model = createModel(
      [0, 0.3, 0.6].map((x) => ({ rings: [drawRectangle([x, 0, x + 0.2, 0.2])] })),
    );
    expect(hasLineAt(model, [0.3, 0.1])).toBe(true);
  });

  test('a dimension line with a tick at each end is not among the lines', () => {
    const ticks = [0, 5].map((x) => drawLine(x - 0.05, 2.75, x + 0.05, 2.65));
    const model = createModel([
      ...drawHouse('hairline'),
      { rings: [drawLine(0, 2.7, 5, 2.7), ...ticks], width: THIN },
    ]);
    expect(hasLineAt(model, [1, 2.7])).toBe(false);
  });
});

describe('walls', () => {
  test('the block where two walls meet is a wall', () => {
    expect(hasWallAt(createModel(drawHouse('double line')), [-0.15, -0.15])).toBe(true);
  });

  test('a filled wall without parallel faces is a wall', () => {
    const wedge: XY[] = [
      [10, 0],
      [11, 0],
      [12, 4],
      [10, 3],
    ];
    const model = createModel([...drawHouse('filled'), { rings: [wedge], color: WALL_COLOR }]);
    expect(hasWallAt(model, [11.5, 2])).toBe(true);
  });

  test('a break of 20 cm in a wall is closed', () => {
    const rings = [drawRectangle([8.9, 2, 11, 2.1]), drawRectangle([11.2, 2, 14, 2.1])];
    const model = createModel([...drawHouse('filled'), { rings, color: WALL_COLOR }]);
    expect(hasWallAt(model, [11.1, 2.05])).toBe(true);
  });

  test('a hatched strip whose faces have different pens is a wall', () => {
    const hatching = Array.from({ length: 12 }, (_, index) =>
      drawLine(1 + 0.2 * index, 2.6, 1.2 + 0.2 * index, 2.8),
    );
    const model = createModel([
      ...drawHouse('filled'),
      { rings: [drawLine(1, 2.6, 3.4, 2.6)], width: THIN, color: '#ff0000' },
      { rings: [drawLine(1, 2.8, 3.4, 2.8), ...hatching], width: THIN, color: '#0000ff' },
    ]);
    expect(hasWallAt(model, [2, 2.7])).toBe(true);
  });

  test('a dark block at the end of a long partition is a column', () => {
    const model = createModel([
      ...drawHouse('filled'),
      { rings: [drawRectangle([0, 2.6, 3, 2.64])], width: THIN },
      { rings: [drawRectangle([3, 2.4, 4, 2.9])], color: '#111111' },
    ]);
    expect(hasWallAt(model, [3.5, 2.7])).toBe(true);
  });

  describe('two blocks that are 70 cm deep, on a plan of one pen,', () => {
    const blocks = [drawRectangle([8.9, 2, 10.4, 2.7]), drawRectangle([11.9, 2, 13.4, 2.7])];

    test('are walls if a window is between them', () => {
      const window = [2.2, 2.25, 2.3].map((y) => drawLine(10.4, y, 11.9, y));
      const model = createModel([
        ...drawHouse('hairline'),
        { rings: [...blocks, ...window], width: THIN },
      ]);
      expect(hasWallAt(model, [12.6, 2.6])).toBe(true);
    });

    test('are furniture without a window', () => {
      const model = createModel([...drawHouse('hairline'), { rings: blocks, width: THIN }]);
      expect(hasWallAt(model, [12.6, 2.6])).toBe(false);
    });
  });

  describe("a double line in the furniture's pen", () => {
    const addDoubleLines = (...boxes: Rectangle[]) =>
      createModel([...drawHouse('filled'), { rings: boxes.map(drawRectangle), width: THIN }]);

    test('is a wall if it leads from wall to wall through a doorway', () => {
      expect(hasWallAt(addDoubleLines([0, 2.6, 2, 2.7], [2.9, 2.6, 5, 2.7]), [1, 2.65])).toBe(true);
    });

    test('is not a wall if it has a free end', () => {
      expect(hasWallAt(addDoubleLines([0, 2.6, 2, 2.7]), [1, 2.65])).toBe(false);
    });

    test('is not a wall at the depth of a counter from a wall', () => {
      expect(hasWallAt(addDoubleLines([4.3, 0, 4.4, 4]), [4.35, 1])).toBe(false);
    });
  });
});

describe('windows', () => {
  test('two windows that meet at a corner close it', () => {
    const walls = [drawRectangle([8.9, 0, 11.5, 0.3]), drawRectangle([12.7, 1.5, 13, 5])];
    const panes = [0.1, 0.15].map((offset): XY[] => [
      [11.5, offset],
      [13 - offset, offset],
      [13 - offset, 1.5],
    ]);
    const model = createModel([
      ...drawHouse('filled'),
      { rings: walls, color: WALL_COLOR },
      { rings: panes, width: THIN },
    ]);
    expect(getOpeningKinds(model, [12.85, 0.15])).toContain('window');
  });

  test('the reveal of a cavity wall is closed at its inner leaf', () => {
    const leaves = [2, 2.5].flatMap((y): Rectangle[] => [
      [8.9, y, 11, y + 0.2],
      [12.5, y, 14.5, y + 0.2],
    ]);
    const closers: Rectangle[] = [
      [10.9, 2.2, 11, 2.5],
      [12.5, 2.2, 12.6, 2.5],
    ];
    const model = createModel([
      ...drawHouse('filled'),
      { rings: [...leaves, ...closers].map(drawRectangle), color: WALL_COLOR },
      { rings: [2.1, 2.14, 2.18].map((y) => drawLine(11, y, 12.5, y)), width: THIN },
    ]);
    expect(getOpeningKinds(model, [11.7, 2.65])).toContain('window');
  });

  test("the reveal of a window that has the walls' pen is not floor", () => {
    const piers = [drawRectangle([8.9, 2, 11, 2.4]), drawRectangle([12.5, 2, 14.5, 2.4])];
    const frame = [2.1, 2.14, 2.18].map((y) => drawLine(11, y, 12.5, y));
    const model = createModel([
      ...drawHouse('double line'),
      { rings: [...piers, ...frame], width: HEAVY },
    ]);
    expect(getOpeningKinds(model, [11.7, 2.35])).toContain('window');
  });
});

describe('an archway is', () => {
  test('a single dashed line between two corners', () => {
    const walls: Rectangle[] = [
      [8.9, 2, 11, 2.1],
      [10.9, 2.1, 11, 5],
      [12, 2, 15, 2.1],
      [12, 2.1, 12.1, 5],
    ];
    const arch = { rings: [drawLine(11, 2.05, 12, 2.05)], width: THIN, isDashed: true };
    const model = createModel([
      ...drawHouse('filled'),
      { rings: walls.map(drawRectangle), color: WALL_COLOR },
      arch,
    ]);
    expect(getOpeningKinds(model, [11.5, 2.05])).toContain('archway');
  });

  test('the dashed head over a gap in a glazed partition', () => {
    const screens = [drawRectangle([1, 2.6, 2, 2.68]), drawRectangle([3, 2.6, 4, 2.68])];
    const head = [2.6, 2.68].map((y) => drawLine(2, y, 3, y));
    const model = createModel([
      ...drawHouse('filled'),
      { rings: screens, width: THIN },
      { rings: head, width: THIN, isDashed: true },
    ]);
    expect(getOpeningKinds(model, [2.5, 2.64])).toContain('archway');
  });
});

test('staggered floorboards are not partitions', () => {
  const rings = [0, 1, 2, 3].map((index) =>
    drawLine(0.1 * (index % 2), 2.3 + 0.2 * index, 4.9, 2.3 + 0.2 * index),
  );
  const model = createModel([...drawHouse('filled'), { rings, width: THIN }]);
  expect(model.searchPartitions(createProbe(model, [3, 2.6]))).toEqual([]);
});
