import { boxAround, boxHolds, getBoxExtent } from '@/core/geometry/boxes';
import { getSignedArea, isInRing } from '@/core/geometry/polygons';
import type { Box, Point, Size } from '@/types/geometry.types';
import type { Pen, PlanGeometry } from '@/types/plan.types';

import { clipSegment, intersectClip, isUnclipped, type ClipRegion } from './clipRegion';
import { createSegmentList } from './createSegmentList';
import { createStrokeReader } from './createStrokeReader';
import { joinTinySegments } from './flattenPath';
import { indexMasks, type Mask } from './indexMasks';
import { isDark, isSamePen, isWhite } from './pens';
import { removeHiddenParts } from './removeHiddenParts';

export const MAX_PLAN_SEGMENTS = 1_000_000;

/** The nesting test is quadratic, so a fill with more subpaths is read as having no holes. */
const MAX_NESTED_RINGS = 300;
/** In picture pixels. Smaller images are logos and pattern tiles. */
const MIN_IMAGE_EXTENT = 150;
/** In picture pixels. Smaller fills are lettering and stipple, and hide too little to matter. */
const MIN_MASK_EXTENT = 4;

export interface GeometryBuilder {
  addStroke(polylines: Point[][], pen: Pen, clip: ClipRegion): void;
  /** A fill that `isOpaque` hides what was painted under it, unless it is a pattern. */
  addFill(rings: Point[][], pen: Pen, clip: ClipRegion, isOpaque: boolean): void;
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
  const segments = createSegmentList();
  const pens: Pen[] = [];
  const imageBoxes: Box[] = [];
  const masks: Mask[] = [];
  const readStrokes = createStrokeReader();
  let lastDarkFill: { ring: Point[]; pen: Pen } | null = null;
  const penIndicesByColor = new Map<string, number[]>();

  const isOverLimit = (): boolean => segments.getCount() > MAX_PLAN_SEGMENTS;

  function getPenIndex(pen: Pen): number {
    const indices = penIndicesByColor.get(pen.color) ?? [];
    const knownIndex = indices.find((index) => isSamePen(pen, pens[index]));
    if (knownIndex !== undefined) return knownIndex;
    penIndicesByColor.set(pen.color, [pens.length, ...indices]);
    return pens.push(pen) - 1;
  }

  function addMask({ box, polygons, isApproximate }: ClipRegion): void {
    const segmentCount = segments.getCount();
    if (segmentCount > 0 && !isApproximate && getBoxExtent(box) >= MIN_MASK_EXTENT)
      masks.push({ box, polygons, segmentCount });
  }

  function addStroke(polylines: Point[][], pen: Pen, clip: ClipRegion): void {
    const penIndex = getPenIndex(pen);
    for (const polyline of polylines) {
      if (isOverLimit()) return;
      const points = joinTinySegments(polyline);
      const needsClipping = !isUnclipped(clip, boxAround(points));
      for (let index = 1; index < points.length; index++) {
        if (!needsClipping) segments.add(points[index - 1], points[index], penIndex);
        else {
          const parts = clipSegment(clip, points[index - 1], points[index]);
          for (const [from, to] of parts) segments.add(from, to, penIndex);
        }
      }
    }
  }

  function addFill(rings: Point[][], pen: Pen, clip: ClipRegion, isOpaque: boolean): void {
    const strokes = readStrokes(rings, pen);
    if (strokes) return strokes.forEach((stroke) => addStroke([stroke.points], stroke.pen, clip));
    if (isOpaque && pen.color !== 'pattern') addMask(intersectClip(clip, rings));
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
    isOverLimit,
    build: () => ({
      ...removeHiddenParts(segments.build(), pens, indexMasks(masks, size)),
      size,
      pens,
      imageBoxes,
    }),
  };
}
