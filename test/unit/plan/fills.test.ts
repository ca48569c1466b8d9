import {
  drawHouse,
  drawRectangle,
  ROOMS,
  type PlanPath,
  type Rectangle,
  type XY,
} from '../../support/floorPlans';
import { createModel, getSureArea } from '../../support/planGeometry';

/** Replaces each segment of a stroke by a filled rectangle. */
function outlineStroke({ rings, width = 0, color }: PlanPath): PlanPath[] {
  return rings.flatMap((ring) =>
    ring.slice(1).map(([x2, y2], index) => {
      const [x1, y1] = ring[index];
      const factor = width / 2 / Math.hypot(x2 - x1, y2 - y1);
      const [dx, dy] = [(y1 - y2) * factor, (x2 - x1) * factor];
      const corners: XY[] = [
        [x1 + dx, y1 + dy],
        [x2 + dx, y2 + dy],
        [x2 - dx, y2 - dy],
        [x1 - dx, y1 - dy],
      ];
      return { rings: [corners], color };
    }),
  );
}

test('a plan whose strokes are written as fills has its rooms', () => {
  const strokes = drawHouse('double line').filter(({ isDashed }) => !isDashed);
  expect(getSureArea(createModel(strokes.flatMap(outlineStroke)), ROOMS.BEDROOM.tap)).toBeCloseTo(
    14,
    1,
  );
});

test('a wardrobe with a dark fill of its own is not a wall', () => {
  const wardrobe = { rings: [drawRectangle([5.1, 0, 5.6, 2.8])], color: '#513832' };
  expect(
    getSureArea(createModel([...drawHouse('filled'), wardrobe]), ROOMS.BEDROOM.tap),
  ).toBeCloseTo(14, 1);
});

test('short partitions with a fill of their own are walls', () => {
  const boxes: Rectangle[] = [
    [3.6, 0.5, 5, 0.57],
    [3.6, 1.77, 5, 1.84],
    [3.53, 0.5, 3.6, 0.8],
    [3.53, 1.5, 3.6, 1.84],
    [0, 2.8, 1.4, 2.87],
  ];
  const partitions = { rings: boxes.map(drawRectangle), color: '#a4a4a4' };
  expect(getSureArea(createModel([...drawHouse('filled'), partitions]), [4.3, 1])).toBeCloseTo(
    1.68,
    1,
  );
});
