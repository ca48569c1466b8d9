import { isInRing } from '@/core/geometry/polygons';
import { splitPolygon } from '@/core/geometry/splitPolygon';
import { dot } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import type { LayerPart } from './replaceWithParts';
import type { SplitLine } from './splitLines';
import { SPLIT_SPAN, type SplitShape } from './splitShape';

/** In plane units. It exceeds the tolerance of `splitPolygon`. */
const INSET = SPLIT_SPAN * 1e-6;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

export interface SplitPart extends LayerPart {
  /** Square metres, net of cut-outs. */
  area: number;
}

/** Returns a point just inside the middle of a positive ring's longest edge. */
function getInteriorPoint(ring: Point[]): Point {
  let longest = { from: ring[0], dx: 0, dy: 0, squaredLength: 0 };
  let from = ring[ring.length - 1];
  for (const to of ring) {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const squaredLength = dx * dx + dy * dy;
    if (squaredLength > longest.squaredLength) longest = { from, dx, dy, squaredLength };
    from = to;
  }
  const inset = INSET / Math.sqrt(longest.squaredLength);
  return {
    x: longest.from.x + longest.dx / 2 - longest.dy * inset,
    y: longest.from.y + longest.dy / 2 + longest.dx * inset,
  };
}

const cutRing = (ring: Point[], lines: readonly SplitLine[]): Point[][] =>
  lines.reduce(
    (rings, line) => rings.flatMap((piece) => splitPolygon([piece], line).flat()),
    [ring],
  );

/** Measures the pieces of the net area's rings, which is much faster than clipping the holes. */
function measureNetAreas(
  { outline, netRings, measureArea }: SplitShape,
  lines: readonly SplitLine[],
  pieces: Point[][],
): number[] {
  if (netRings[0]?.ring === outline) return pieces.map(measureArea);
  const areas = pieces.map(() => 0);
  for (const { ring, sign } of netRings) {
    for (const netPiece of cutRing(ring, lines)) {
      const point = getInteriorPoint(netPiece);
      const index = pieces.findIndex((piece) => isInRing(piece, point));
      if (index >= 0) areas[index] += sign * measureArea(netPiece);
    }
  }
  return areas;
}

/**
 * Cuts `shape` along parallel `lines`, and numbers the parts along `normal`. On a concave shape, the
 * separate pieces between the same two lines share a number and get letters.
 */
export function cutIntoParts(
  shape: SplitShape,
  lines: readonly SplitLine[],
  normal: Point,
): SplitPart[] {
  const rings = cutRing(shape.outline, lines);
  if (rings.length < 2) return [];
  const areas = measureNetAreas(shape, lines, rings);
  const pieces = rings
    .map((ring, index) => {
      const offset = dot(getInteriorPoint(ring), normal);
      const stripIndex = lines.filter(([start]) => dot(start, normal) < offset).length;
      return { ring, area: areas[index], stripIndex };
    })
    .sort((a, b) => a.stripIndex - b.stripIndex || b.area - a.area);

  return pieces.map((piece, index) => {
    const { ring, area, stripIndex } = piece;
    if (pieces.length === lines.length + 1) return { ring, area, suffix: String(index + 1) };
    const siblings = pieces.filter((other) => other.stripIndex === stripIndex);
    const siblingIndex = siblings.indexOf(piece);
    const letter = siblings.length > 1 ? (LETTERS[siblingIndex] ?? `.${siblingIndex + 1}`) : '';
    return { ring, area, suffix: `${stripIndex + 1}${letter}` };
  });
}
