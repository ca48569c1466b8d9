import { boxAround, boxesMeet } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import { interpolatePoint, isInRing } from '@/core/geometry/polygons';
import type { Box, Point } from '@/types/geometry.types';

/** The intersection of `box` and every polygon, each under the even-odd rule. */
export interface ClipRegion {
  box: Box;
  polygons: Point[][][];
}

/** A more detailed clipping path is replaced by its bounding box, which bounds the cost per segment. */
const MAX_CLIP_VERTICES = 400;
const MAX_CLIP_POLYGONS = 4;
/** In picture pixels. Keeps a line that lies on the edge of a rectangular clip. */
const BOX_MARGIN = 0.01;

const isCornerOf = (box: Box, { x, y }: Point): boolean =>
  Math.min(x - box.minX, box.maxX - x) < BOX_MARGIN &&
  Math.min(y - box.minY, box.maxY - y) < BOX_MARGIN;

export function intersectClip(clip: ClipRegion, rings: Point[][]): ClipRegion {
  const points = rings.flat();
  const box = boxAround(points);
  const isRectangle = points.length === 5 && points.every((point) => isCornerOf(box, point));
  const isBoxEnough = isRectangle || points.length > MAX_CLIP_VERTICES;
  return {
    box: boxInBoth(clip.box, box),
    polygons: isBoxEnough ? clip.polygons : [...clip.polygons, rings].slice(-MAX_CLIP_POLYGONS),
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

/** The parts of the segment that `clip` leaves visible. */
export function clipSegment({ box, polygons }: ClipRegion, from: Point, to: Point): Point[][] {
  if (!boxesMeet(box, boxAround([from, to]))) return [];
  const [startX, endX] = clipAxis(from.x, to.x - from.x, box.minX, box.maxX);
  const [startY, endY] = clipAxis(from.y, to.y - from.y, box.minY, box.maxY);
  const [start, end] = [Math.max(startX, startY), Math.min(endX, endY)];
  if (start >= end) return [];

  const crossings = polygons.flat().flatMap((ring) => findCrossings(from, to, ring));
  const cuts = [start, ...crossings.filter((t) => t > start && t < end).sort((a, b) => a - b), end];
  const isVisible = (point: Point): boolean =>
    polygons.every((rings) => rings.filter((ring) => isInRing(ring, point)).length % 2 === 1);
  return cuts
    .slice(1)
    .map((cut, index) => [interpolatePoint(from, to, cuts[index]), interpolatePoint(from, to, cut)])
    .filter(([a, b]) => isVisible(interpolatePoint(a, b, 0.5)));
}
