import { areaD, ClipType } from 'clipper2-ts';

import { boxesMeet, boxHolds } from '@/core/geometry/boxes';
import { boxAroundBoth, boxInBoth } from '@/core/geometry/boxIndex';
import { clipPlane } from '@/core/geometry/clipPlane';
import { windingAtOrigin } from '@/core/geometry/winding';
import type { Box, Point, Position } from '@/types/geometry.types';
import type { Chart, Region, Ring, Space } from '@/types/measure.types';

import { cropRing } from './crop';
import { remember } from './remember';
import { measureRing, straightened } from './ring';

/** Metres. A piece this long bends in a chart by a ten-millionth of its distance from the centre. */
const STRAIGHT_PIECE = 10_000;
/** Areas that differ by less than this part are the same area. */
export const ROUNDING = 1e-9;
/** A sliver is dropped only if it is less than this part of the smaller shape. */
const LARGEST_SLIVER = 1e-3;

/** A square so far out in a chart of the sphere that only a few square metres lie beyond it. */
const HORIZON = [
  { x: -1e14, y: -1e14 },
  { x: 1e14, y: -1e14 },
  { x: 1e14, y: 1e14 },
  { x: -1e14, y: 1e14 },
];

type ChartPoint = Point & { position?: Position };

/** Two sets of rings in one chart, true within `radius` of its origin. */
interface Layout {
  chart: Chart;
  radius: number;
  subject: ChartPoint[][];
  other: ChartPoint[][];
}

function layOut(space: Space, subject: readonly Ring[], other: readonly Ring[], box: Box): Layout {
  const disc = space.discAround(box, subject[0].points[0]);
  const chart = space.chartAround(disc.center);

  function flatten(ring: Ring): ChartPoint[][] {
    if (!boxesMeet(ring.box, box)) return [];
    const mayHoldFarPoint = chart.farPoint && boxHolds(ring.box, chart.farPoint);
    const near = mayHoldFarPoint ? ring.points : cropRing(space, ring, disc);
    const flat = straightened(space, ring, near, STRAIGHT_PIECE).map((position) => {
      const { x, y } = chart.toPlane(position);
      return { x, y, position };
    });
    // A ring around the far point is turned inside out: its ground reaches to the horizon.
    if (!mayHoldFarPoint || areaD(flat) * ring.signedArea >= 0) return [flat];
    return [flat, ring.signedArea > 0 ? HORIZON : [...HORIZON].reverse()];
  }

  return {
    chart,
    radius: disc.radius,
    subject: subject.flatMap(flatten),
    other: other.flatMap(flatten),
  };
}

function clip(
  space: Space,
  type: ClipType,
  { chart, radius, subject, other }: Layout,
): Region | null {
  const rings = clipPlane(type, subject, other, radius).map((flat: ChartPoint[]) =>
    measureRing(
      space,
      flat.map((point) => point.position ?? chart.fromPlane(point)),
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
  clip(space, ClipType.Union, layOut(space, [ring], [], ring.box));

type Operation<Result> = (space: Space, a: Region, b: Region) => Result;

/** Regions never change, so a drag works out again only the pairs that hold the dragged shape. */
function perPair<Result>(operation: Operation<Result>): Operation<Result> {
  const results = new WeakMap<Region, WeakMap<Region, Result>>();
  return (space, a, b) =>
    remember(
      remember(results, a, () => new WeakMap()),
      b,
      () => operation(space, a, b),
    );
}

/** The ground in both, or null where they share no more than a wall. */
export const intersect = perPair((space, a, b) => {
  if (!boxesMeet(a.box, b.box)) return null;
  const [small, large] = a.area < b.area ? [a, b] : [b, a];
  const layout = layOut(space, small.rings, large.rings, boxInBoth(a.box, b.box));
  const winding = windingAtOrigin(layout.other, layout.radius);
  if (winding !== null) return winding === 0 ? null : small;

  const shared = clip(space, ClipType.Intersection, layout);
  if (!shared || shared.area < small.area * ROUNDING) return null;
  const length = shared.rings.reduce((sum, { perimeter }) => sum + perimeter, 0) / 2;
  if (shared.area < Math.min(space.sliverRatio * length ** 2, small.area * LARGEST_SLIVER))
    return null;
  return shared.area > small.area * (1 - ROUNDING) ? small : shared;
});

/** The ground in `a` but not in `b`. */
export const without = perPair((space, a, b) => {
  if (!boxesMeet(a.box, b.box)) return a;
  const rest = clip(space, ClipType.Difference, layOut(space, a.rings, b.rings, a.box));
  return rest && rest.area > a.area * ROUNDING ? rest : null;
});

const unite = perPair((space, a, b): Region => {
  const box = boxAroundBoth(a.box, b.box);
  return boxesMeet(a.box, b.box)
    ? (clip(space, ClipType.Union, layOut(space, a.rings, b.rings, box)) ?? a)
    : { rings: [...a.rings, ...b.rings], box, area: a.area + b.area };
});

/** The ground in any of them. Halves are joined, so a change to one costs only log n unions. */
export function uniteAll(space: Space, regions: readonly (Region | null)[]): Region | null {
  if (regions.length < 2) return regions[0] ?? null;
  const half = regions.length >> 1;
  const first = uniteAll(space, regions.slice(0, half));
  const second = uniteAll(space, regions.slice(half));
  return first && second ? unite(space, first, second) : (first ?? second);
}
