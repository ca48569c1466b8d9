import { getOutlineRuns, getScreenOutline } from '@/core/stage/outlineRuns';

import { createImageSheet, layerOf } from '../../support/projects';
import { createToolContext } from '../../support/touches';

const { viewport } = createToolContext(createImageSheet(), () => '');
const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const SQUARE = layerOf(toPoints([10, 10], [90, 10], [90, 90], [10, 90]));

const createCircle = (vertexCount, radius) =>
  layerOf(
    Array.from({ length: vertexCount }, (_, index) => {
      const angle = (2 * Math.PI * index) / vertexCount;
      return { x: 200 + radius * Math.cos(angle), y: 300 + radius * Math.sin(angle) };
    }),
  );

const countLines = (layer) => getScreenOutline(layer, viewport).path.split('L').length - 1;

test.each([
  [null, 'M10 10L90 10L90 90L10 90L10 10'],
  [{ first: 1, count: 2 }, 'M10 10L90 10M10 90L10 10'],
  [{ first: 3, count: 2 }, 'M90 10L90 90L10 90'],
  [{ first: 0, count: 4 }, ''],
])('omits the segment range %j', (omitted, expectedPath) => {
  expect(getScreenOutline(SQUARE, viewport, omitted).path).toBe(expectedPath);
});

test('draws a dense outline with a few lines for each screen point', () => {
  expect(countLines(createCircle(20_000, 50))).toBeLessThan(4 * 2 * Math.PI * 50);
});

test('draws one line for each run that is off screen', () => {
  expect(countLines(createCircle(6400, 5000))).toBe(100);
});

test('moving a vertex rebuilds only the runs that contain it', () => {
  const layer = layerOf(Array.from({ length: 256 }, (_, x) => ({ x, y: x % 5 })));
  const before = getOutlineRuns(layer, viewport);
  const moved = {
    ...layer,
    vertices: [{ ...layer.vertices[0], y: 99 }, ...layer.vertices.slice(1)],
  };
  const after = getOutlineRuns(moved, viewport);
  expect(after.map((run, index) => run === before[index])).toEqual([false, true, true, false]);
  expect(after).toEqual(getOutlineRuns(moved, { ...viewport }));
});

test('a traced leaf with a long stalk has no large handles', () => {
  const detection = { seed: null, sensitivity: 50, printedArea: null, isCutByBorder: false };
  const leaf = layerOf([...createCircle(60, 50).vertices, { x: 290, y: 298 }], { detection });
  expect(getScreenOutline(leaf, viewport).largeMarkers).toBe('');
});
