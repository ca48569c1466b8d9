import { boxesMeet, expandBox } from '@/core/geometry/boxes';
import { getPolygonArea, isInPolygon, type Polygon } from '@/core/geometry/polygons';
import { splitPolygon } from '@/core/geometry/splitPolygon';
import { touchesBorder } from '@/core/straighten/originalBorder';
import type { Point } from '@/types/geometry.types';
import type { FoundOutline } from '@/types/outline.types';
import type { Correction, EditableOutline } from '@/types/outliner.types';
import type { ImageSource } from '@/types/pictures.types';

import { joinPolygons, measureGap, SLIVER_RADIUS, subtractPolygons } from './combinePolygons';
import { fitDividingLine, measureLengthInside } from './dividingLine';
import {
  findOutlineAt,
  getOutlineArea,
  getOutlineBox,
  toOutline,
  toPolygon,
} from './outlinePolygons';
import { getMaxGap } from './sharedWalls';

/** An overlap below this share of an outline's area is rounding. */
const MIN_OVERLAP_SHARE = 1e-4;
/** A piece that leaves less than this share of an outline is that outline, traced again. */
const MIN_REMAINING_SHARE = 0.1;

/** Replaces `target` with `parts`. The first part takes over its layer and its name. */
function replaceOutline(
  outlines: EditableOutline[],
  target: EditableOutline,
  [first, ...others]: EditableOutline[],
): EditableOutline[] {
  const corrected: EditableOutline = { ...target, ...first, seed: undefined, isUnsure: false };
  const { layerId: originId, isCutByBorder } = target;
  const added = others.map((part) => ({ ...part, originId, isCutByBorder }));
  return outlines.flatMap((outline) => (outline === target ? [corrected, ...added] : outline));
}

/** The part of `outline` outside `existing` that holds its seed, or else the largest part. */
export function stopAtOutlines(
  outline: EditableOutline,
  existing: readonly FoundOutline[],
): EditableOutline | null {
  const box = getOutlineBox(outline);
  const neighbours = existing.filter((other) => boxesMeet(box, getOutlineBox(other)));
  if (neighbours.length === 0) return outline;
  const parts = subtractPolygons(toPolygon(outline), neighbours.map(toPolygon));
  const { seed } = outline;
  const part = parts.find((polygon) => seed && isInPolygon(polygon, seed)) ?? parts.at(0);
  if (!part) return null;
  const isWhole = getPolygonArea(part) > (1 - MIN_OVERLAP_SHARE) * getOutlineArea(outline);
  return isWhole ? outline : { ...outline, ...toOutline(part) };
}

export const dropOutline =
  (point: Point): Correction =>
  (outlines) => {
    const target = findOutlineAt(outlines, point);
    return target ? outlines.filter((outline) => outline !== target) : outlines;
  };

/** Adds `outline`, or confirms the one that already holds `point`. */
export const includeOutline =
  (point: Point, outline: EditableOutline): Correction =>
  (outlines) => {
    const target = findOutlineAt(outlines, point);
    if (target) {
      return outlines.map((each) => (each === target ? { ...each, isUnsure: false } : each));
    }
    const clipped = stopAtOutlines(outline, outlines);
    return clipped ? [...outlines, clipped] : outlines;
  };

/**
 * Joins the outline at `point`, or else `foundPiece`, to an adjacent outline: that of
 * `selectedLayerId` if it is adjacent, and otherwise the nearest.
 */
export const addPiece =
  (point: Point, foundPiece: FoundOutline, selectedLayerId: string): Correction =>
  (outlines) => {
    const piece = findOutlineAt(outlines, point) ?? stopAtOutlines(foundPiece, outlines);
    if (!piece || piece.layerId === selectedLayerId) return outlines;
    const maxGap = getMaxGap(piece);
    const box = expandBox(getOutlineBox(piece), maxGap);
    const others = outlines.filter((outline) => outline !== piece);
    const adjacent = others
      .filter((outline) => boxesMeet(box, getOutlineBox(outline)))
      .map((outline) => ({ outline, gap: measureGap(toPolygon(outline), toPolygon(piece)) }))
      .filter(({ gap }) => gap <= maxGap)
      .sort((a, b) => a.gap - b.gap);
    const target =
      adjacent.find(({ outline }) => outline.layerId === selectedLayerId) ?? adjacent.at(0);
    const joined = target && joinPolygons(toPolygon(target.outline), toPolygon(piece), target.gap);
    if (!joined) return outlines;
    const isCutByBorder = target.outline.isCutByBorder || piece.isCutByBorder;
    const union = { ...toOutline(joined), absorbedId: piece.layerId, isCutByBorder };
    return replaceOutline(others, target.outline, [union]);
  };

/** Takes `piece` and its `sharedWalls` out of the outline at `point`. */
export const removePiece =
  (point: Point, piece: FoundOutline, sharedWalls: readonly Polygon[] = []): Correction =>
  (outlines) => {
    const target = findOutlineAt(outlines, point);
    if (!target) return outlines;
    const remainder = subtractPolygons(toPolygon(target), [toPolygon(piece), ...sharedWalls]);
    const parts = remainder.filter((part) => {
      // A room behind a wall is no leftover of the piece, however much smaller it is.
      const isBehindWall = sharedWalls.some((wall) => measureGap(wall, part) <= SLIVER_RADIUS);
      const isApart = isBehindWall && measureGap(toPolygon(piece), part) > SLIVER_RADIUS;
      const wholeArea = isApart ? getPolygonArea(remainder[0]) : getOutlineArea(target);
      return getPolygonArea(part) >= MIN_REMAINING_SHARE * wholeArea;
    });
    return parts.length > 0 ? replaceOutline(outlines, target, parts.map(toOutline)) : outlines;
  };

/** Divides the outline that holds the longest stretch of `stroke`. */
export const divideOutline =
  (stroke: Point[]): Correction =>
  (outlines) => {
    const lengths = outlines.map((outline) => measureLengthInside(stroke, outline));
    const maxLength = Math.max(0, ...lengths);
    if (maxLength === 0) return outlines;
    const target = outlines[lengths.indexOf(maxLength)];
    const polygon = toPolygon(target);
    const parts = splitPolygon(polygon, fitDividingLine(stroke, polygon[0]));
    return parts.length > 1 ? replaceOutline(outlines, target, parts.map(toOutline)) : outlines;
  };

/** Applies `correction`, and clears `isCutByBorder` on the parts that it leaves clear of the border. */
export const updateBorderFlags =
  (correction: Correction, image: ImageSource): Correction =>
  (outlines) => {
    const corrected = correction(outlines);
    if (corrected === outlines) return outlines;
    return corrected.map((outline) =>
      outline.isCutByBorder && !outlines.includes(outline)
        ? { ...outline, isCutByBorder: touchesBorder(image, outline.corners) }
        : outline,
    );
  };
