import { mergeCutPens } from '@/core/plan/extraction/pens';
import { findArcs } from '@/core/plan/walls/findArcs';

import {
  drawArc,
  drawHouse,
  drawLine,
  drawRectangle,
  ROOMS,
  SHEET,
  THIN,
} from '../../support/floorPlans';
import { createGeometry, createModel, getOutlineArea, outlineAt } from '../../support/planGeometry';

test('a swing that is written dash by dash is one arc', () => {
  const rings = [0, 16, 32, 48, 64, 80].map((start) => drawArc([0, 0], 0.8, start, start + 12, 1));
  const arcs = findArcs(createGeometry([{ rings, width: THIN }]));
  expect(arcs).toHaveLength(1);
  expect(arcs[0].radius * SHEET.metresPerPixel).toBeCloseTo(0.8, 2);
});

test('a small chamfered corner is not an arc', () => {
  const rings = [drawArc([0, 0], 0.15, 0, 135, 3)];
  expect(findArcs(createGeometry([{ rings, width: THIN }]))).toEqual([]);
});

test.each(['#f5f5f5', '#dddddd'])('furniture that is shaded %s is not a wall', (color) => {
  const wardrobe = drawRectangle([5.1, 0, 5.7, 2.8]);
  const beds = [drawRectangle([6.6, 0.8, 8.6, 2.4]), drawRectangle([0, 0.5, 2, 2.1])];
  const shelf = drawRectangle([4.6, 0, 5, 2.8]);
  const furniture = { rings: [wardrobe, shelf, ...beds], color };
  const model = createModel([furniture, ...drawHouse('double line')]);
  expect(getOutlineArea(outlineAt(model, ROOMS.BEDROOM.tap))).toBeCloseTo(14, 1);
});

test('boxing along a whole wall is left out of the room', () => {
  const boxing = { rings: [drawRectangle([8.4, 4.1, 8.6, 6.1])], width: THIN, color: '#0000ff' };
  const model = createModel([...drawHouse('double line'), boxing]);
  expect(getOutlineArea(outlineAt(model, ROOMS.BATH.tap))).toBeCloseTo(4.6, 1);
});

test('a glazed screen with a column between its panes bounds a room', () => {
  const panes = [drawRectangle([0, 2.6, 2.3, 2.63]), drawRectangle([2.8, 2.6, 5, 2.63])];
  const column = [drawRectangle([2.3, 2.6, 2.8, 2.8]), drawRectangle([-4, 2.6, -0.3, 2.8])];
  const model = createModel([
    ...drawHouse('double line'),
    { rings: panes, width: THIN, color: '#0000ff' },
    { rings: column },
  ]);
  expect(getOutlineArea(outlineAt(model, [3, 0.6]))).toBeCloseTo(13, 0);
});

test('bold lettering is not a wall', () => {
  const rings = Array.from({ length: 60 }, (_, index) =>
    drawLine(index % 10, index / 10, (index % 10) + 0.3 * Math.cos(index), index / 10 + 0.3),
  );
  expect(createModel([{ rings, width: 0.05 }]).hasWalls).toBe(false);
});

test('only the heavy pens are merged across CAD layers', () => {
  const pens = [0.3, 0.3, 0.3, 1.5, 1.5].map((width, index) => ({
    isFill: false,
    width,
    color: '#000000',
    opacity: 1,
    isDashed: false,
    layerId: String(index),
  }));
  expect(mergeCutPens(pens).map(({ layerId }) => layerId)).toEqual(['0', '1', '2', '3', '3']);
});
