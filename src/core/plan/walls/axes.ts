// Lengths in walls/ and rooms/ are millimetres of the building.
import { boxAround, boxHolds } from '@/core/geometry/boxes';
import type { Box, Point } from '@/types/geometry.types';

import { indexItems } from '../collections';
import type { Edge } from '../planeMath';

/** A unit direction. In its frame, `x` runs along it and `y` is the offset across it. */
export type Axis = Point;

/** A rectangle in the frame of `axis`. */
export interface Band extends Box {
  axis: Axis;
}

const X_AXIS = { x: 1, y: 0 };
/** Bands that share an edge must meet, whatever their floating-point error. */
const ROUNDING_ERROR = 1e-6;

export const toAxisFrame = (axis: Axis, { x, y }: Point): Point => ({
  x: x * axis.x + y * axis.y,
  y: y * axis.x - x * axis.y,
});

export const fromAxisFrame = (axis: Axis, along: number, offset: number): Point => ({
  x: along * axis.x - offset * axis.y,
  y: along * axis.y + offset * axis.x,
});

export const getFrameBox = (axis: Axis, points: Point[]): Box =>
  boxAround(points.map((point) => toAxisFrame(axis, point)));

export const getBandCorners = ({ axis, minX, minY, maxX, maxY }: Band): Point[] => [
  fromAxisFrame(axis, minX, minY),
  fromAxisFrame(axis, maxX, minY),
  fromAxisFrame(axis, maxX, maxY),
  fromAxisFrame(axis, minX, maxY),
];

export const getBandCenter = ({ axis, minX, minY, maxX, maxY }: Band): Point =>
  fromAxisFrame(axis, (minX + maxX) / 2, (minY + maxY) / 2);

/** The middle of each end. */
export const getBandEnds = ({ axis, minX, minY, maxX, maxY }: Band): Point[] =>
  [minX, maxX].map((x) => fromAxisFrame(axis, x, (minY + maxY) / 2));

export const getBandFaces = ({ axis, minX, minY, maxX, maxY }: Band): Band[] =>
  [minY, maxY].map((y) => ({ axis, minX, minY: y, maxX, maxY: y }));

export const getBandBounds = (band: Band): Box => getOrientedBounds(toOrientedBox(band));
export const getBandLength = (band: Box): number => band.maxX - band.minX;
export const getBandThickness = (band: Box): number => band.maxY - band.minY;

export function createEdgeBand({ from, to }: Edge, thickness = 0): Band {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const axis = { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
  const { x, y } = toAxisFrame(axis, from);
  return { axis, minX: x, maxX: x + length, minY: y - thickness / 2, maxY: y + thickness / 2 };
}

export const createPolylineBands = (points: Point[]): Band[] =>
  points.slice(1).map((to, index) => createEdgeBand({ from: points[index], to }));

/** The length of the union of `[minX, maxX]` over `intervals`, within `range`. */
export function getCoveredLength(
  intervals: Pick<Box, 'minX' | 'maxX'>[],
  range: Pick<Box, 'minX' | 'maxX'>,
): number {
  let covered = 0;
  let position = range.minX;
  for (const { minX, maxX } of [...intervals].sort((a, b) => a.minX - b.minX)) {
    const end = Math.min(maxX, range.maxX);
    covered += Math.max(0, end - Math.max(minX, position));
    position = Math.max(position, end);
  }
  return covered;
}

/** The bounding box of `band` in the frame of `axis`. */
export function projectBand(axis: Axis, band: Band): Box {
  if (band.axis === axis) return band;
  const cosine = band.axis.x * axis.x + band.axis.y * axis.y;
  const sine = band.axis.y * axis.x - band.axis.x * axis.y;
  const { minX, minY, maxX, maxY } = band;
  const x = ((minX + maxX) * cosine - (minY + maxY) * sine) / 2;
  const y = ((minX + maxX) * sine + (minY + maxY) * cosine) / 2;
  const halfWidth = ((maxX - minX) * Math.abs(cosine) + (maxY - minY) * Math.abs(sine)) / 2;
  const halfHeight = ((maxX - minX) * Math.abs(sine) + (maxY - minY) * Math.abs(cosine)) / 2;
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export const expandBand = (band: Band, along: number, across = along): Band => ({
  axis: band.axis,
  minX: band.minX - along,
  minY: band.minY - across,
  maxX: band.maxX + along,
  maxY: band.maxY + across,
});

export const createBoxBand = ({ minX, minY, maxX, maxY }: Box): Band => ({
  axis: X_AXIS,
  minX,
  minY,
  maxX,
  maxY,
});

export const createPointBand = ({ x, y }: Point, radius: number): Band =>
  createBoxBand({ minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius });

export const isInBand = (band: Band, point: Point): boolean =>
  boxHolds(band, toAxisFrame(band.axis, point));

/** The fraction of the length of `zone` that the items parallel to it cover. */
export const getParallelCoverage = (zone: Band, search: BandSearch<Band>): number =>
  getCoveredLength(
    search(zone).filter((band) => band.axis === zone.axis),
    zone,
  ) / getBandLength(zone);

/** Returns the items that intersect `band`. */
export type BandSearch<Item> = (band: Band) => Item[];

export const combineSearches =
  (...searches: BandSearch<Band>[]): BandSearch<Band> =>
  (band) =>
    searches.flatMap((search) => search(band));

/** A band by its centre and half sizes, in which form a search compares it without allocating. */
interface OrientedBox extends Point {
  cosine: number;
  sine: number;
  halfLength: number;
  halfThickness: number;
}

const toOrientedBox = ({ axis, minX, minY, maxX, maxY }: Band): OrientedBox => ({
  x: ((minX + maxX) * axis.x - (minY + maxY) * axis.y) / 2,
  y: ((minX + maxX) * axis.y + (minY + maxY) * axis.x) / 2,
  cosine: axis.x,
  sine: axis.y,
  halfLength: (maxX - minX) / 2 + ROUNDING_ERROR,
  halfThickness: (maxY - minY) / 2 + ROUNDING_ERROR,
});

function getOrientedBounds({ x, y, cosine, sine, halfLength, halfThickness }: OrientedBox): Box {
  const halfWidth = halfLength * Math.abs(cosine) + halfThickness * Math.abs(sine);
  const halfHeight = halfLength * Math.abs(sine) + halfThickness * Math.abs(cosine);
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

/** Half of the separating axis test: neither axis of `a` separates it from `b`. */
function overlapsOnAxes(a: OrientedBox, b: OrientedBox): boolean {
  const cosine = Math.abs(a.cosine * b.cosine + a.sine * b.sine);
  const sine = Math.abs(a.sine * b.cosine - a.cosine * b.sine);
  return (
    Math.abs((b.x - a.x) * a.cosine + (b.y - a.y) * a.sine) <=
      a.halfLength + b.halfLength * cosine + b.halfThickness * sine &&
    Math.abs((b.y - a.y) * a.cosine - (b.x - a.x) * a.sine) <=
      a.halfThickness + b.halfLength * sine + b.halfThickness * cosine
  );
}

export function indexBands<Item extends Band>(items: readonly Item[]): BandSearch<Item> {
  const entries = items.map((item) => ({ item, box: toOrientedBox(item) }));
  const search = indexItems(entries, ({ box }) => getOrientedBounds(box));
  return (band) => {
    const zone = toOrientedBox(band);
    const found: Item[] = [];
    for (const { item, box } of search(getOrientedBounds(zone))) {
      if (overlapsOnAxes(zone, box) && overlapsOnAxes(box, zone)) found.push(item);
    }
    return found;
  };
}
