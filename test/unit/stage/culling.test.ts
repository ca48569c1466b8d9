import { isLayerInViewport } from '@/core/stage/imagePaths';
import { containsViewport, expandViewport } from '@/core/stage/overscan';
import { createImageSurface } from '@/core/surfaces/imageSurface';
import { createViewport } from '@/core/surfaces/viewport';

import { layerOf } from '../../support/projects';

/** A 100 × 100 point viewport centred on image pixel (`x`, `y`). */
const createSquareViewport = (x, y, scale = 1) =>
  createViewport(
    createImageSurface(null),
    { center: { x, y }, scale },
    { width: 100, height: 100 },
  );

describe('isLayerInViewport', () => {
  const triangle = layerOf([
    { x: 0, y: 0 },
    { x: 200, y: 0 },
    { x: 100, y: -100 },
  ]);

  test('accepts a layer whose edge crosses the viewport with no vertex in it', () => {
    expect(isLayerInViewport(triangle, createSquareViewport(100, 0))).toBe(true);
  });

  test('rejects a layer outside the viewport', () => {
    expect(isLayerInViewport(triangle, createSquareViewport(100, 120))).toBe(false);
  });

  test('accepts a layer that reaches the viewport only with a curve', () => {
    const [base, ...sides] = triangle.segments;
    const curve = { ...base, kind: 'curve', control: { x: 100, y: 200 } };
    const curved = { ...triangle, segments: [curve, ...sides] };
    expect(isLayerInViewport(curved, createSquareViewport(100, 120))).toBe(true);
  });

  test('rejects an empty layer', () => {
    const empty = { ...triangle, closed: false, vertices: [], segments: [] };
    expect(isLayerInViewport(empty, createSquareViewport(0, 0))).toBe(false);
  });
});

describe('containsViewport', () => {
  const overscan = expandViewport(createSquareViewport(0, 0), 20);

  test.each([
    [20, -20, true],
    [21, 0, false],
    [0, -21, false],
  ])('with a margin of 20 and an offset of (%d, %d) is %s', (x, y, expected) => {
    expect(containsViewport(overscan, createSquareViewport(x, y))).toBe(expected);
  });

  test('is false after the scale changes', () => {
    expect(containsViewport(overscan, createSquareViewport(0, 0, 2))).toBe(false);
  });
});
