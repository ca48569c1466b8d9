import { boxesMeet, expandBox, getBoxExtent } from '@/core/geometry/boxes';
import { boxAroundBoth } from '@/core/geometry/boxIndex';

import type { SegmentRange } from './findArcs';
import type { SegmentRun } from './findPolylines';

const GLYPH_EXTENT = { min: 40, max: 520 };
const MAX_EXTENT_RATIO = 1.6;
/** As a fraction of the larger glyph's extent. */
const MAX_GLYPH_GAP = 0.8;
/** More than a post, a pier or a frame has, even as two triangles. */
const MIN_CURVED_GLYPH_SEGMENTS = 9;

/** A glyph may be several strokes, a contour with holes, or many triangles. */
function mergeTouching(polylines: SegmentRun[], maxExtent: number): SegmentRun[] {
  const shapes: SegmentRun[] = [];
  const isPartOf = (a: SegmentRun, b: SegmentRun): boolean =>
    a.penIndex === b.penIndex &&
    boxesMeet(a.box, b.box) &&
    Math.max(getBoxExtent(a.box), getBoxExtent(b.box)) <= maxExtent;
  for (const polyline of polylines) {
    let shape = polyline;
    for (let last = shapes.at(-1); last && isPartOf(shape, last); last = shapes.at(-1)) {
      shape = { ...shape, start: last.start, box: boxAroundBoth(last.box, shape.box) };
      shapes.pop();
    }
    shapes.push(shape);
  }
  return shapes;
}

function areNeighbours(a: SegmentRun, b: SegmentRun): boolean {
  const extents = [getBoxExtent(a.box), getBoxExtent(b.box)];
  const extent = Math.max(...extents);
  return (
    a.penIndex === b.penIndex &&
    extent <= MAX_EXTENT_RATIO * Math.min(...extents) &&
    !boxesMeet(a.box, b.box) &&
    boxesMeet(expandBox(a.box, MAX_GLYPH_GAP * extent), b.box)
  );
}

/**
 * Finds text that is written as paths: small shapes of one size that are painted one after another,
 * side by side and without touching. `scale` is millimetres per picture pixel.
 */
export function findLettering(polylines: SegmentRun[], scale: number): SegmentRange[] {
  const glyphs = mergeTouching(polylines, GLYPH_EXTENT.max / scale).filter(
    ({ box }) =>
      getBoxExtent(box) * scale >= GLYPH_EXTENT.min &&
      getBoxExtent(box) * scale <= GLYPH_EXTENT.max,
  );
  const words: SegmentRun[][] = [];
  glyphs.forEach((glyph, index) => {
    if (index === 0 || !areNeighbours(glyphs[index - 1], glyph)) words.push([]);
    words[words.length - 1].push(glyph);
  });
  return words
    .filter(
      (word) =>
        word.length > 1 && word.some(({ start, end }) => end - start >= MIN_CURVED_GLYPH_SEGMENTS),
    )
    .flatMap((word) => word.map(({ start, end }): SegmentRange => [start, end]));
}
