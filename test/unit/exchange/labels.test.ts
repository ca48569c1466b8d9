import { polygonContains } from 'd3-polygon';
import fc from 'fast-check';

import { createPlan, getShapesFrame } from '@/core/exchange/markup/createPlan';
import { drawPlan } from '@/core/exchange/markup/drawPlan';
import { fitPlanView } from '@/core/exchange/markup/frames';
import { FAR_OFFSET, NEAR_OFFSET } from '@/core/exchange/markup/labels/dimensions';
import { getDistanceToSegment, interpolatePoint } from '@/core/geometry/polygons';
import { distanceBetween } from '@/core/geometry/vectors';
import { getSheetResults } from '@/core/results/getSheetResults';
import { runSteps } from '@/core/tasks';

import { createCircle, createGardenSheet } from '../../support/garden';
import { createImageSheet, layerOf, rectangle } from '../../support/projects';

const notation = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;
const BOUNDS = { minX: 40, minY: 100, maxX: 555, maxY: 500 };

/** The outlines come from the layers' vertices, and not from the code under test. */
function layOutSheet(sheet) {
  const plan = runSteps(createPlan(getSheetResults(sheet)));
  const view = fitPlanView(getShapesFrame(plan), BOUNDS);
  const drawing = runSteps(drawPlan(plan, view, { notation }));
  const getOutline = (layer) => layer.vertices.map(view.toPage);
  const contains = (layer, { x, y }) =>
    polygonContains(
      getOutline(layer).map((point) => [point.x, point.y]),
      [x, y],
    );
  const isOnNetArea = (layer, point) =>
    contains(layer, point) &&
    (layer.role === 'cutout' ||
      !sheet.layers.some((other) => other.role === 'cutout' && contains(other, point)));
  const labels = drawing.labels.map((label) => ({ ...label, layer: label.shape.row.layer }));
  return { ...drawing, labels, sheet, view, getOutline, contains, isOnNetArea };
}

const samplePlate = ([topLeft, topRight, bottomRight, bottomLeft]) =>
  [0, 0.25, 0.5, 0.75, 1].flatMap((across) => {
    const top = interpolatePoint(topLeft, topRight, across);
    const bottom = interpolatePoint(bottomLeft, bottomRight, across);
    return [0, 0.5, 1].map((down) => interpolatePoint(top, bottom, down));
  });

/** The separating axis test, for convex polygons and segments. */
const areDisjoint = (a, b) =>
  [a, b].some((polygon) =>
    polygon.some((from, index) => {
      const to = polygon[(index + 1) % polygon.length];
      const project = ({ x, y }) => x * (to.y - from.y) - y * (to.x - from.x);
      return Math.max(...a.map(project)) < Math.min(...b.map(project));
    }),
  );

const layerArbitrary = fc
  .record({
    name: fc.constantFrom('WC', 'Pantry', 'Living room', 'Raised bed by the garden shed', '庭'),
    role: fc.constantFrom('area', 'area', 'area', 'cutout', 'ruler'),
    x: fc.integer({ min: 0, max: 1000 }),
    y: fc.integer({ min: 0, max: 1000 }),
    radius: fc.constantFrom(3, 12, 40, 90, 200, 450),
    aspect: fc.constantFrom(1, 1, 0.5, 0.1),
    cornerCount: fc.constantFrom(3, 4, 4, 7, 10, 60),
    angle: fc.constantFrom(0, 0.4, Math.PI / 2, 2),
    isStar: fc.boolean(),
  })
  .map(({ name, role, x, y, radius, aspect, cornerCount, angle, isStar }) => {
    const corners = createCircle(0, 0, radius, cornerCount).map((corner, index) => {
      const reach = isStar && index % 2 === 1 ? 0.55 : 1;
      const [along, across] = [corner.x * reach, corner.y * reach * aspect];
      return {
        x: x + along * Math.cos(angle) - across * Math.sin(angle),
        y: y + along * Math.sin(angle) + across * Math.cos(angle),
      };
    });
    return layerOf(corners, { name, role, closed: role !== 'ruler' });
  });

describe('in random drawings', () => {
  const layersArbitrary = fc.array(layerArbitrary, { minLength: 1, maxLength: 45, size: 'max' });
  const drawings = fc
    .sample(fc.noBias(layersArbitrary), { seed: 19, numRuns: 40 })
    .map((layers) => layOutSheet(createImageSheet(layers)));
  const listLabels = (isSelected) => {
    const selected = drawings.flatMap((drawing) =>
      drawing.labels.filter(isSelected).map((label) => ({ ...label, drawing })),
    );
    expect(selected.length).toBeGreaterThan(20);
    return selected;
  };

  test('a label without a leader lies on the net area of its own shape', () => {
    for (const { drawing, layer, corners } of listLabels(({ line }) => !line)) {
      expect(samplePlate(corners).filter((point) => !drawing.isOnNetArea(layer, point))).toEqual(
        [],
      );
    }
  });

  test('a leader starts on its own shape', () => {
    const leaders = listLabels(({ kind, line }) => line && kind !== 'length');
    for (const { drawing, layer, line } of leaders) {
      const outline = drawing.getOutline(layer);
      const isOnOutline = outline
        .slice(1)
        .some((to, index) => getDistanceToSegment(outline[index], to, line[0]) < 1e-6);
      expect(isOnOutline || (layer.closed && drawing.isOnNetArea(layer, line[0]))).toBe(true);
    }
  });

  test('a leader ends at its text', () => {
    for (const { corners, line } of listLabels(({ kind, line }) => line && kind !== 'length')) {
      const distances = samplePlate(corners).map((point) => distanceBetween(point, line[1]));
      expect(Math.min(...distances)).toBeCloseTo(0);
    }
  });

  test('a dimension line spans one edge of its shape, and states the length of that edge', () => {
    for (const { drawing, layer, line, block } of listLabels(({ kind }) => kind === 'length')) {
      const outline = drawing.getOutline(layer);
      const isBeside = (a, b) =>
        [NEAR_OFFSET, FAR_OFFSET].some((offset) => Math.abs(distanceBetween(a, b) - offset) < 1e-6);
      const spansEdge = outline.some(
        (from, index) =>
          isBeside(from, line[0]) && isBeside(outline[(index + 1) % outline.length], line[1]),
      );
      const metres = distanceBetween(line[0], line[1]) / drawing.view.scale / 100;
      expect(spansEdge).toBe(true);
      expect(parseFloat(block.lines[0]) / metres).toBeCloseTo(1, 2);
    }
  });

  test('no text overlaps another text, a leader or a dimension line', () => {
    for (const { drawing, corners } of listLabels(() => true)) {
      const obstacles = drawing.labels
        .filter((other) => other.corners !== corners)
        .flatMap((other) => (other.line ? [other.corners, other.line] : [other.corners]));
      expect(obstacles.filter((obstacle) => !areDisjoint(corners, obstacle))).toEqual([]);
    }
  });

  test('every shape has exactly one name or number', () => {
    for (const { sheet, labels } of drawings) {
      const labelledIds = labels
        .filter(({ kind }) => kind !== 'length')
        .map(({ layer }) => layer.id);
      expect(labelledIds).toEqual(sheet.layers.map(({ id }) => id));
    }
  });
});

describe('in a garden', () => {
  const { sheet, labels, isOnNetArea, getOutline } = layOutSheet(createGardenSheet());
  const [lawn, , drive] = sheet.layers;
  const findLabel = (text) => labels.find(({ block }) => block.lines[0] === text)!;

  test('the lawn is labelled off the house, although a round cut-out overhangs its edge', () => {
    expect(samplePlate(findLabel('Lawn').corners).every((point) => isOnNetArea(lawn, point))).toBe(
      true,
    );
  });

  test("the length of the lot's side is not beside the drive", () => {
    const [{ x: left }, { x: right }] = getOutline(drive);
    const { corners } = findLabel('51 m');
    expect(corners.every(({ x }) => x < left) || corners.every(({ x }) => x > right)).toBe(true);
  });
});

test('a rectangle has one dimension for each pair of sides', () => {
  const { labels } = layOutSheet(createImageSheet([layerOf(rectangle(0, 0, 400, 300))]));
  const lengths = labels.filter(({ kind }) => kind === 'length');
  expect(lengths.map(({ block }) => block.lines[0])).toEqual(['4 m', '3 m']);
});

test('copies of one shape each get a label', () => {
  const copies = [1, 2, 3].map(() => layerOf(rectangle(0, 0, 400, 300)));
  expect(layOutSheet(createImageSheet(copies)).unlabelledCount).toBe(0);
});
