import { hasOverlongLength } from '@/core/constraints/hasOverlongLength';
import { bowed } from '@/core/editing/shapes/segments';
import { getImageSurface } from '@/core/surfaces/getSurface';

import { layerOf, rectangle } from '../../support/projects';

const ROOM = layerOf(rectangle(0, 0, 400, 300));

const createSides = (...values: number[]) =>
  values.map((value, index) => ({ kind: 'side', indices: [index, (index + 1) % 4], value }));

test.each([
  [9.9, false],
  [10, false],
  [10.1, true],
])('a side of %f m against three that sum to 10 m gives %s', (value, expected) => {
  expect(hasOverlongLength(ROOM, createSides(value, 3, 4, 3))).toBe(expected);
});

test('finds a diagonal that exceeds the two sides of its triangle', () => {
  const diagonal = { kind: 'diagonal', indices: [2, 0], value: 7.5 };
  expect(hasOverlongLength(ROOM, [...createSides(4, 3), diagonal])).toBe(true);
});

test('allows a curve to exceed the other sides', () => {
  const curved = bowed(getImageSurface(0.01), ROOM, 0);
  expect(hasOverlongLength(curved, createSides(10.5, 3, 4, 3))).toBe(false);
});
