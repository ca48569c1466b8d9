import { areaD, ClipType } from 'clipper2-ts';

import { boxesMeet, boxHolds } from '@/core/geometry/boxes';
import { boxAroundBoth, boxInBoth } from '@/core/geometry/boxIndex';
import { clipPlane } from '@/core/geometry/clipPlane';
import { toOrientedBox } from '@/core/geometry/orientedBox';
import { windingAtOrigin } from '@/core/geometry/winding';
import type { Box, Point, Position } from '@/types/geometry.types';
import type { Chart, OrientedBox, Region, Ring, Space } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { cropRing } from './crop';
import { getOrCompute } from './getOrCompute';
import { findReusableIntersection, storeIntersection } from './intersectionCache';
import { memoizePair } from './memoizePair';
import { measureRing, straightened } from './ring';

/** Metres. A piece this long bends in a chart by a ten-millionth of its distance from the centre. */
const STRAIGHT_PIECE = 10_000;
/** Areas that differ by less than this part are the same area. */
export const ROUNDING = 1e-9;
/** A sliver is dropped only if it is less than this part of the smaller shape. */
const LARGEST_SLIVER = 1e-3;

/** A longer ring keeps its upright box, which a drag does not have to fit again on each frame. */
const MAX_FITTED_POINT_COUNT = 2000;

/** A square so far out in a chart of the sphere that only a few square metres lie beyond it. */
const HORIZON = [
  { x: -1e14, y: -1e14 },
  { x: 1e14, y: -1e14 },
  { x: 1e14, y: 1e14 },
  { x: -1e14, y: 1e14 },
];

type ChartPoint = Point & { position?: Position };

/** Both operands of a clip, projected into one chart and exact within `radius` of its origin. */
interface ClipOperands {
  chart: Chart;
  radius: number;
  /** Lazy, because a containment test on `other` often makes the clip unnecessary. */
  getSubject: () => ChartPoint[][];
  other: ChartPoint[][];
}

function projectOperands(
  space: Space,
  subject: readonly Ring[],
  other: readonly Ring[],
  box: Box,
): ClipOperands {
  const disc = space.discAround(box, subject[0].points[0]);
  const chart = space.chartAround(disc.center);

  function projectRing(ring: Ring): ChartPoint[][] {
    if (!boxesMeet(ring.box, box)) return [];
    const mayContainFarPoint = chart.farPoint && boxHolds(ring.box, chart.farPoint);
    const cropped = mayContainFarPoint ? ring.points : cropRing(space, ring, disc);
    const projected = straightened(space, ring, cropped, STRAIGHT_PIECE).map((position) => {
      const { x, y } = chart.toPlane(position);
      return { x, y, position };
    });
    // A ring that contains `farPoint` projects with its interior outside, bounded by `HORIZON`.
    if (!mayContainFarPoint || areaD(projected) * ring.signedArea >= 0) return [projected];
    return [projected, ring.signedArea > 0 ? HORIZON : [...HORIZON].reverse()];
  }

  return {
    chart,
    radius: disc.radius,
    getSubject: () => subject.flatMap(projectRing),
    other: other.flatMap(projectRing),
  };
}

function clipOperands(
  space: Space,
  type: ClipType,
  { chart, radius, getSubject, other }: ClipOperands,
): Region | null {
  const rings = clipPlane(type, getSubject(), other, radius).map((projected: ChartPoint[]) =>
    measureRing(
      space,
      projected.map((point) => point.position ?? chart.fromPlane(point)),
    ),
  );
  const area = Math.abs(space.areaOf(rings.reduce((sum, ring) => sum + ring.signedArea, 0)));
  return area > 0 ? { rings, area, box: rings.map(({ box }) => box).reduce(boxAroundBoth) } : null;
}

/** The area must be given for a ring that crosses itself. */
export const regionIn = (ring: Ring, area = Math.abs(ring.signedArea)): Region => ({
  rings: [ring],
  box: ring.box,
  area,
});

/** The ground that a ring winds around, however it crosses or touches itself. */
export const fillRing = (space: Space, ring: Ring): Region | null =>
  clipOperands(space, ClipType.Union, projectOperands(space, [ring], [], ring.box));

const regionBounds = new WeakMap<Region, OrientedBox>();

export const getRegionBounds = (space: Space, region: Region): OrientedBox =>
  getOrCompute(regionBounds, region, () =>
    region.rings.length === 1 && region.rings[0].points.length <= MAX_FITTED_POINT_COUNT
      ? space.fitBounds(region.rings[0])
      : toOrientedBox(region.box),
  );

/** True only if `inner` lies in `outer` without touching its edge. May be false near that edge. */
export function isWellInside(space: Space, inner: Region, outer: Region): boolean {
  const { other, radius } = projectOperands(space, inner.rings, outer.rings, inner.box);
  return Boolean(windingAtOrigin(other, radius));
}

/** True if the ring's mean width is within the snap tolerance for its length. */
function isSliver(space: Space, { signedArea, perimeter }: Ring): boolean {
  const length = perimeter / 2;
  return Math.abs(signedArea) < space.getSnapTolerance(length) * length;
}

function computeIntersection(space: Space, a: Region, b: Region): Region | null {
  const [smaller, larger] = a.area < b.area ? [a, b] : [b, a];
  const operands = projectOperands(space, smaller.rings, larger.rings, boxInBoth(a.box, b.box));
  const winding = windingAtOrigin(operands.other, operands.radius);
  if (winding !== null) return winding === 0 ? null : smaller;

  const result = clipOperands(space, ClipType.Intersection, operands);
  if (!result || result.area < smaller.area * ROUNDING) return null;
  const isSharedEdge =
    result.area < smaller.area * LARGEST_SLIVER &&
    result.rings.every((ring) => isSliver(space, ring));
  if (isSharedEdge) return null;
  return result.area > smaller.area * (1 - ROUNDING) ? smaller : result;
}

/** Returns a ∩ b, or null if the regions are disjoint or share only an edge. */
export const intersectRegions = memoizePair((space, a: Region, b) => {
  if (!boxesMeet(a.box, b.box)) return null;
  let result = findReusableIntersection(a, b);
  if (result === undefined) result = findReusableIntersection(b, a);
  if (result === undefined) result = computeIntersection(space, a, b);
  storeIntersection(a, b, result);
  storeIntersection(b, a, result);
  return result;
});

/** Returns a − b, or null if nothing remains. */
export const subtractRegion = memoizePair((space, a: Region, b) => {
  if (!boxesMeet(a.box, b.box)) return a;
  const operands = projectOperands(space, a.rings, b.rings, a.box);
  const result = clipOperands(space, ClipType.Difference, operands);
  return result && result.area > a.area * ROUNDING ? result : null;
});

export const uniteRegions = memoizePair((space, a: Region, b): Region => {
  const box = boxAroundBoth(a.box, b.box);
  if (!boxesMeet(a.box, b.box)) {
    return { rings: [...a.rings, ...b.rings], box, area: a.area + b.area };
  }
  return clipOperands(space, ClipType.Union, projectOperands(space, a.rings, b.rings, box)) ?? a;
});

/** The ground in any of them. Halves are joined, so a change to one costs only log n unions. */
export function* uniteAllInSteps(
  space: Space,
  regions: readonly (Region | null)[],
): Steps<Region | null> {
  if (regions.length < 2) return regions[0] ?? null;
  const half = regions.length >> 1;
  const first = yield* uniteAllInSteps(space, regions.slice(0, half));
  const second = yield* uniteAllInSteps(space, regions.slice(half));
  yield;
  return first && second ? uniteRegions(space, first, second) : (first ?? second);
}
