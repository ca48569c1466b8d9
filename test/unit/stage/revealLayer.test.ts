import { boxHolds } from '@/core/geometry/boxes';
import { createPictureView } from '@/core/stage/createStageView';
import { getCameraRevealingLayer } from '@/core/stage/revealLayer';
import { visibleBox } from '@/core/surfaces/viewport';

import { layerOf } from '../../support/projects';

const triangle = layerOf([
  { x: 3000, y: 3000 },
  { x: 3040, y: 3000 },
  { x: 3040, y: 3040 },
]);

function createViewport(camera) {
  const view = createPictureView({ width: 4000, height: 4000 });
  view.resize({ width: 390, height: 600 });
  view.jumpTo(camera);
  return view.live.get();
}

test('keeps the camera when the layer is visible', () => {
  const viewport = createViewport({ center: { x: 2900, y: 2900 }, scale: 1 });
  expect(getCameraRevealingLayer(triangle, viewport)).toBeNull();
});

test.each([
  ['off screen', { center: { x: 500, y: 500 }, scale: 1 }],
  ['too small to see', { center: { x: 2000, y: 2000 }, scale: 0.1 }],
])('frames a layer that is %s', (_, camera) => {
  const viewport = createViewport(getCameraRevealingLayer(triangle, createViewport(camera)));
  const [topLeft, , bottomRight] = triangle.vertices.map(viewport.toScreen);
  // 70% of the 320 points beside the tool rail.
  expect(bottomRight.x - topLeft.x).toBeCloseTo(224);
  expect(triangle.vertices.every((vertex) => boxHolds(visibleBox(viewport), vertex))).toBe(true);
});
