import fc from 'fast-check';

import { getShapeFigures, getShapeFiguresInSteps } from '@/core/results/shapeFigures';

import { createImageSheet, layerOf } from '../../support/projects';

test('equals the greatest distance over all pairs of vertices', () => {
  const anyPoint = fc.record({ x: fc.nat(12), y: fc.nat(12) });
  const anyCorners = fc.uniqueArray(anyPoint, {
    minLength: 3,
    selector: ({ x, y }) => `${x} ${y}`,
  });
  fc.assert(
    fc.property(anyCorners, (corners) => {
      const layer = layerOf(corners);
      const distances = corners.flatMap((a) =>
        corners.map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      const { greatestWidth } = getShapeFigures(createImageSheet([layer], 1), layer);
      expect(greatestWidth).toBeCloseTo(Math.max(...distances), 9);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('pauses at least once for each 1,000 vertices', () => {
  const angles = Array.from({ length: 10_000 }, (_, index) => (2 * Math.PI * index) / 10_000);
  const layer = layerOf(angles.map((angle) => ({ x: Math.cos(angle), y: Math.sin(angle) })));
  const steps = [...getShapeFiguresInSteps(createImageSheet([layer]), layer)];
  expect(steps.length).toBeGreaterThanOrEqual(10);
});
