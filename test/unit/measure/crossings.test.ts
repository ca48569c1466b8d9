import fc from 'fast-check';

import { findCrossings, MOST_CROSSINGS, updateCrossings } from '@/core/geometry/crossings';
import { findCandidateEdges } from '@/core/geometry/findCandidateEdges';
import { unchangedBetween } from '@/core/measure/ring';
import type { Point } from '@/types/geometry.types';

import { SIMPLE_FAMILIES, unitShape } from '../../../bench/support/shapes';
import { points } from '../../support/projects';

/** A reference implementation: tests every pair of edges in exact BigInt arithmetic. */
function findIntersectingPairs(ring: Point[]) {
  const exact = ring.map(({ x, y }) => [BigInt(x * 2 ** 100), BigInt(y * 2 ** 100)]);
  const subtractVectors = (a: bigint[], b: bigint[]) => [a[0] - b[0], a[1] - b[1]];
  const computeCrossProduct = (a: bigint[], b: bigint[]) => a[0] * b[1] - a[1] * b[0];
  const computeDotProduct = (a: bigint[], b: bigint[]) => a[0] * b[0] + a[1] * b[1];
  const isInUnitInterval = (numerator: bigint, denominator: bigint) =>
    numerator * (denominator - numerator) >= 0n;
  const getDirection = (edge: number) =>
    subtractVectors(exact[(edge + 1) % ring.length], exact[edge]);

  function doEdgesIntersect(i: number, j: number) {
    const [r, s, offset] = [getDirection(i), getDirection(j), subtractVectors(exact[j], exact[i])];
    const determinant = computeCrossProduct(r, s);
    const areAdjacent = j - i === 1 || j - i === ring.length - 1;
    if (areAdjacent) return determinant === 0n && computeDotProduct(r, s) < 0n;
    if (determinant !== 0n) {
      return [s, r].every((direction) =>
        isInUnitInterval(computeCrossProduct(offset, direction), determinant),
      );
    }
    const projections = [
      computeDotProduct(offset, r),
      computeDotProduct(offset, r) + computeDotProduct(s, r),
    ];
    return (
      computeCrossProduct(offset, r) === 0n &&
      projections.some((projection) => projection >= 0n) &&
      projections.some((projection) => projection <= computeDotProduct(r, r))
    );
  }
  return ring.flatMap((_, i) =>
    ring.flatMap((_, j) => (i < j && doEdgesIntersect(i, j) ? [[i, j]] : [])),
  );
}

const removeRepeatedPoints = (ring: Point[]) =>
  ring.filter(({ x, y }, index) => x !== ring.at(index - 1)!.x || y !== ring.at(index - 1)!.y);

const sortByAngle = (ring: Point[]) =>
  [...ring].sort((a, b) => Math.atan2(a.y - 10, a.x - 10) - Math.atan2(b.y - 10, b.x - 10));

const generateGridPoint = (max: number) => fc.record({ x: fc.nat(max), y: fc.nat(max) });

// Tenths are inexact in binary, so points that look collinear are off their line by a few ulps.
const nearlyCollinearPoint = fc
  .tuple(generateGridPoint(5), fc.integer({ min: -2, max: 2 }))
  .map(([{ x, y }, ulps]) => ({ x: 1 + x / 10 + ulps * Number.EPSILON, y: 1 + (3 * y) / 10 }));

const generateRing = (
  point: fc.Arbitrary<Point>,
  maxLength: number,
  orderPoints = (points: Point[]) => points,
) =>
  fc
    .array(point, { minLength: 3, maxLength, size: 'max' })
    .map((points) => removeRepeatedPoints(orderPoints(points)))
    .filter((ring) => ring.length >= 3);

test.each([
  ['on a coarse grid', generateRing(generateGridPoint(4), 9)],
  ['on a fine grid', generateRing(generateGridPoint(1000), 25)],
  ['a few ulps from collinear', generateRing(nearlyCollinearPoint, 9)],
  ['that are nearly simple', generateRing(generateGridPoint(20), 40, sortByAngle)],
])('findCrossings agrees with exact arithmetic for rings %s', (_, rings) => {
  fc.assert(
    fc.property(rings, (ring) => {
      expect(findCrossings(ring)?.map(({ edges }) => edges)).toEqual(findIntersectingPairs(ring));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('updateCrossings equals findCrossings after points are moved, inserted or removed', () => {
  const point = generateGridPoint(6);
  const splice = fc.tuple(fc.nat(), fc.nat(2), fc.array(point, { maxLength: 2 }));
  fc.assert(
    fc.property(generateRing(point, 14), splice, (oldRing, [start, deleteCount, inserted]) => {
      const newRing = removeRepeatedPoints(
        oldRing.toSpliced(start % (oldRing.length + 1), deleteCount, ...inserted),
      );
      const unchanged = unchangedBetween(oldRing, newRing);
      expect(updateCrossings(newRing, unchanged, findCrossings(oldRing)!, oldRing.length)).toEqual(
        findCrossings(newRing),
      );
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each(SIMPLE_FAMILIES)(
  'the sweep finds no crossing in a %s ring of 20,000 vertices',
  (family) => {
    expect(findCandidateEdges(unitShape(family, 20_000), Infinity)).toEqual([]);
  },
);

test('a pentagram, which circles its centre twice, has five crossings', () => {
  const ring = points([0, 10], [6, -8], [-10, 3], [10, 3], [-6, -8]);
  expect(findCrossings(ring)).toHaveLength(5);
});

test('findCrossings lists every crossing of a scribble below the limit', () => {
  const ring = unitShape('scribble', 150);
  expect(findCrossings(ring)).toHaveLength(findIntersectingPairs(ring).length);
});

test('findCrossings returns null for a scribble above the limit', () => {
  const ring = unitShape('scribble', 300);
  expect(findIntersectingPairs(ring).length).toBeGreaterThan(MOST_CROSSINGS);
  expect(findCrossings(ring)).toBeNull();
});
