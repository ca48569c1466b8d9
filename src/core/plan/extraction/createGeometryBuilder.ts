import { boxAround, boxHolds, getBoxExtent } from '@/core/geometry/boxes';
import { getSignedArea, isInRing } from '@/core/geometry/polygons';
import type { Box, Point, Size } from '@/types/geometry.types';
import type { Pen, PlanGeometry } from '@/types/plan.types';

import { clipSegment, isUnclipped, type ClipRegion } from './clipRegion';
import { createStrokeReader } from './createStrokeReader';
import { isDark, isWhite } from './pens';

export const MAX_PLAN_SEGMENTS = 1_000_000;

/** The nesting test is quadratic, so a fill with more subpaths is read as having no holes. */
const MAX_NESTED_RINGS = 300;
/** In picture pixels. Smaller images are logos and pattern tiles. */
const MIN_IMAGE_EXTENT = 150;
const INITIAL_CAPACITY = 4096;

export interface GeometryBuilder {
  addStroke(polylines: Point[][], pen: Pen, clip: ClipRegion): void;
  addFill(rings: Point[][], pen: Pen, clip: ClipRegion): void;
  addImage(box: Box): void;
  isOverLimit(): boolean;
  build(): PlanGeometry;
}

/** Closes each ring, and orients it so that the filled area is on its positive side. */
function orientRings(rings: Point[][]): Point[][] {
  const boxes = rings.length > 1 && rings.length <= MAX_NESTED_RINGS ? rings.map(boxAround) : [];
  return rings.map((ring, index) => {
    const depth = boxes.filter(
      (box, other) =>
        box.minX < boxes[index].minX &&
        box.minY < boxes[index].minY &&
        ring.every((point) => boxHolds(box, point)) &&
        ring.slice(0, 3).every((point) => isInRing(rings[other], point)),
    ).length;
    const closed = [...ring, ring[0]];
    return getSignedArea(ring) > 0 === (depth % 2 === 0) ? closed : closed.reverse();
  });
}

export function createGeometryBuilder(size: Size): GeometryBuilder {
  let coordinates = new Float32Array(4 * INITIAL_CAPACITY);
  let penIndices = new Uint32Array(INITIAL_CAPACITY);
  let count = 0;
  const pens: Pen[] = [];
  const imageBoxes: Box[] = [];
  const readStrokes = createStrokeReader();
  let lastDarkFill: { ring: Point[]; pen: Pen } | null = null;
  const indexByKey = new Map<string, number>();
  const indexByPen = new WeakMap<Pen, number>();

  function getPenIndex(pen: Pen): number {
    let index = indexByPen.get(pen);
    if (index === undefined) {
      const key = Object.values(pen).join();
      index = indexByKey.get(key) ?? pens.push(pen) - 1;
      indexByKey.set(key, index);
      indexByPen.set(pen, index);
    }
    return index;
  }

  function doubleCapacity(): void {
    const previous = { coordinates, penIndices };
    coordinates = new Float32Array(8 * count);
    coordinates.set(previous.coordinates);
    penIndices = new Uint32Array(2 * count);
    penIndices.set(previous.penIndices);
  }

  function addSegment(from: Point, to: Point, penIndex: number): void {
    if ((from.x === to.x && from.y === to.y) || count > MAX_PLAN_SEGMENTS) return;
    if (count === penIndices.length) doubleCapacity();
    coordinates[4 * count] = from.x;
    coordinates[4 * count + 1] = from.y;
    coordinates[4 * count + 2] = to.x;
    coordinates[4 * count + 3] = to.y;
    penIndices[count++] = penIndex;
  }

  function addStroke(polylines: Point[][], pen: Pen, clip: ClipRegion): void {
    const penIndex = getPenIndex(pen);
    for (const points of polylines) {
      const needsClipping = !isUnclipped(clip, boxAround(points));
      for (let index = 1; index < points.length; index++) {
        if (!needsClipping) addSegment(points[index - 1], points[index], penIndex);
        else {
          const parts = clipSegment(clip, points[index - 1], points[index]);
          for (const [from, to] of parts) addSegment(from, to, penIndex);
        }
      }
    }
  }

  function addFill(rings: Point[][], pen: Pen, clip: ClipRegion): void {
    const strokes = readStrokes(rings, pen);
    if (strokes) return strokes.forEach((stroke) => addStroke([stroke.points], stroke.pen, clip));
    const oriented = orientRings(rings);
    const under = isWhite(pen) && lastDarkFill;
    // Some plans are one dark footprint, with the rooms painted on it in white.
    if (under && rings.flat().every((point) => isInRing(under.ring, point))) {
      return addStroke(
        oriented.map((ring) => ring.reverse()),
        under.pen,
        clip,
      );
    }
    if (!isWhite(pen))
      lastDarkFill =
        isDark(pen) && rings.length === 1 && rings[0].length <= MAX_NESTED_RINGS
          ? { ring: rings[0], pen }
          : null;
    addStroke(oriented, pen, clip);
  }

  return {
    addStroke,
    addFill,
    addImage: (box) => void (getBoxExtent(box) >= MIN_IMAGE_EXTENT && imageBoxes.push(box)),
    isOverLimit: () => count > MAX_PLAN_SEGMENTS,
    build: () => ({
      size,
      coordinates: coordinates.slice(0, 4 * count),
      penIndices: penIndices.slice(0, count),
      pens,
      imageBoxes,
    }),
  };
}
