import type { LatLng, Point, Position } from '@/types/geometry.types';
import type { EdgeSizes, Ring, Space, Unchanged } from '@/types/measure.types';

/** A sum this small beside its terms is their rounding error, as in a symmetric bow-tie. */
const CANCELLED = 1e-14;

const isSamePlace = (a: Position, b: Position): boolean =>
  'lat' in a
    ? a.lat === (b as LatLng).lat && a.lng === (b as LatLng).lng
    : a.x === (b as Point).x && a.y === (b as Point).y;

export function unchangedBetween(old: readonly Position[], now: readonly Position[]): Unchanged {
  const most = Math.min(old.length, now.length);
  let head = 0;
  while (head < most && (old[head] === now[head] || isSamePlace(old[head], now[head]))) head++;
  let tail = 0;
  for (let a = old.length - 1, b = now.length - 1; tail < most - head; a--, b--, tail++) {
    if (old[a] !== now[b] && !isSamePlace(old[a], now[b])) break;
  }
  return { head, tail };
}

/** Filling with NaN makes the engine store unboxed doubles from the start. */
const allocateDoubles = (length: number): number[] => new Array<number>(length).fill(NaN);

/** Returns `items` with everything between its first `head` and last `tail` items replaced. */
export const replaceMiddle = <Item>(
  items: readonly Item[],
  { head, tail }: Unchanged,
  middle: Item[],
): Item[] => items.slice(0, head).concat(middle, items.slice(items.length - tail));

function measureEdges(space: Space, points: readonly Position[], previous?: Ring): EdgeSizes {
  const count = points.length;
  if (!previous || space.datumOf(previous.points) !== space.datumOf(points)) {
    const sizes = { lengths: allocateDoubles(count), shares: allocateDoubles(count) };
    space.sizeEdges(points, 0, count, sizes);
    return sizes;
  }

  const unchanged = unchangedBetween(previous.points, points);
  const middle = allocateDoubles(count - unchanged.head - unchanged.tail);
  const sizes = {
    lengths: replaceMiddle(previous.lengths, unchanged, middle),
    shares: replaceMiddle(previous.shares, unchanged, middle),
  };
  space.sizeEdges(points, Math.max(0, unchanged.head - 1), count - unchanged.tail, sizes);
  space.sizeEdges(points, count - 1, count, sizes);
  return sizes;
}

/** Measures at least one point, taking from `earlier` the edges that an edit has left alone. */
export function measureRing(space: Space, points: readonly Position[], earlier?: Ring): Ring {
  const size = points.length;
  const { lengths, shares } = measureEdges(space, points, earlier);
  let perimeter = 0;
  let sum = 0;
  let magnitude = 0;
  let shortestEdge = Infinity;
  let longestEdge = 0;
  for (let edge = 0; edge < size; edge++) {
    const length = lengths[edge];
    const share = shares[edge];
    perimeter += length;
    sum += share;
    if (share > 0) magnitude += share;
    if (length < shortestEdge) shortestEdge = length;
    if (length > longestEdge) longestEdge = length;
  }
  const signedArea = Math.abs(sum) > magnitude * CANCELLED ? space.areaOf(sum) : 0;
  const box = space.boxOf(points, sum);
  return { points, lengths, shares, box, signedArea, perimeter, shortestEdge, longestEdge };
}

/** Entry `i` is the sum of the values before index `i`, so there is one more than there are values. */
export function computePrefixSums(values: readonly number[]): Float64Array {
  const totals = new Float64Array(values.length + 1);
  for (let index = 0, sum = 0; index < values.length; index++) {
    sum += values[index];
    totals[index + 1] = sum;
  }
  return totals;
}

/** So that a zigzag between continents cannot swell without bound. */
const MOST_ADDED_POINTS = 4096;

/** `points`, which are some or all of the ring's, with no edge bending over more than `longest`. */
export function straightened(
  space: Space,
  { perimeter, longestEdge, points: all }: Ring,
  points: readonly Position[],
  longest: number,
): readonly Position[] {
  const isFine = (points === all ? longestEdge : perimeter / 2) <= longest;
  return isFine
    ? points
    : space.subdivide(points, Math.max(longest, perimeter / MOST_ADDED_POINTS));
}
