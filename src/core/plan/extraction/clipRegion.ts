import { boxAround, boxHolds, getBoxArea } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import { getSignedArea, interpolatePoint, isInRing } from '@/core/geometry/polygons';
import type { Box, Point } from '@/types/geometry.types';

/** The intersection of `box` and every polygon, each under the even-odd rule. */
export interface ClipRegion {
  box: Box;
  polygons: Point[][][];
  /** A clipping path was simplified or dropped, so the true region is smaller. */
  isApproximate?: boolean;
}

/** A more detailed clipping path is replaced by its bounding box, which bounds the cost per segment. */
const MAX_CLIP_VERTICES = 400;
const MAX_CLIP_POLYGONS = 4;
/** In picture pixels. Keeps a line that lies on the edge of a rectangular clip. */
const BOX_MARGIN = 0.01;
const MIN_RECTANGLE_COVERAGE = 1 - 1e-6;

export function intersectClip(clip: ClipRegion, rings: Point[][]): ClipRegion {
  const points = rings.length === 1 ? rings[0] : rings.flat();
  const box = boxAround(points);
  const isRectangle =
    rings.length === 1 &&
    Math.abs(getSignedArea(points)) >= MIN_RECTANGLE_COVERAGE * getBoxArea(box);
  const isTooDetailed = points.length > MAX_CLIP_VERTICES;
  const polygons = isRectangle || isTooDetailed ? clip.polygons : [...clip.polygons, rings];
  return {
    box: boxInBoth(clip.box, box),
    polygons: polygons.slice(-MAX_CLIP_POLYGONS),
    isApproximate: clip.isApproximate || isTooDetailed || polygons.length > MAX_CLIP_POLYGONS,
  };
}

/** The parameters in `[0, 1]` between which `from + t * delta` is within `min` and `max`. */
function clipAxis(from: number, delta: number, min: number, max: number): [number, number] {
  if (delta === 0) return from >= min - BOX_MARGIN && from <= max + BOX_MARGIN ? [0, 1] : [1, 0];
  const [enter, exit] = delta > 0 ? [min, max] : [max, min];
  return [Math.max(0, (enter - from) / delta), Math.min(1, (exit - from) / delta)];
}

function findCrossings(from: Point, to: Point, ring: Point[]): number[] {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const crossings: number[] = [];
  ring.forEach((a, index) => {
    const b = ring[(index + 1) % ring.length];
    const sideA = dx * (a.y - from.y) - dy * (a.x - from.x);
    const sideB = dx * (b.y - from.y) - dy * (b.x - from.x);
    if (sideA > 0 === sideB > 0) return;
    const { x, y } = interpolatePoint(a, b, sideA / (sideA - sideB));
    crossings.push(((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy));
  });
  return crossings;
}

export const isUnclipped = ({ box, polygons }: ClipRegion, bounds: Box): boolean =>
  polygons.length === 0 &&
  bounds.minX >= box.minX &&
  bounds.maxX <= box.maxX &&
  bounds.minY >= box.minY &&
  bounds.maxY <= box.maxY;

const isInPolygons = (polygons: Point[][][], point: Point): boolean =>
  polygons.every((rings) =>
    rings.reduce((isInside, ring) => isInside !== isInRing(ring, point), false),
  );

export const isInRegion = ({ box, polygons }: ClipRegion, point: Point): boolean =>
  boxHolds(box, point) && isInPolygons(polygons, point);

/** The parameters in `[0, 1]` between which the segment is within `box`. */
function clipToBox(box: Box, from: Point, to: Point): [number, number] {
  const [startX, endX] = clipAxis(from.x, to.x - from.x, box.minX, box.maxX);
  const [startY, endY] = clipAxis(from.y, to.y - from.y, box.minY, box.maxY);
  return [Math.max(startX, startY), Math.min(endX, endY)];
}

/** The parameters, ascending, at which the segment may enter or leave `region`. */
export function findRegionCrossings(region: ClipRegion, from: Point, to: Point): number[] {
  const [start, end] = clipToBox(region.box, from, to);
  if (start >= end) return [];
  const crossings = [start, end];
  for (const rings of region.polygons) {
    for (const ring of rings) {
      for (const t of findCrossings(from, to, ring)) if (t > start && t < end) crossings.push(t);
    }
  }
  return crossings.length > 2 ? crossings.sort((a, b) => a - b) : crossings;
}

/** The parts of the segment that `clip` leaves visible. */
export function clipSegment(clip: ClipRegion, from: Point, to: Point): Point[][] {
  const cuts = findRegionCrossings(clip, from, to);
  return cuts
    .slice(1)
    .map((cut, index) => [interpolatePoint(from, to, cuts[index]), interpolatePoint(from, to, cut)])
    .filter(([a, b]) => isInPolygons(clip.polygons, interpolatePoint(a, b, 0.5)));
}
