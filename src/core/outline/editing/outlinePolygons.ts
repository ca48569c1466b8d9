import { writePoint } from '@/core/drawing/svgPath';
import { CURVE_PIECES, pointOnCurve } from '@/core/geometry/bezier';
import { boxAround, boxHolds, getBoxExtent } from '@/core/geometry/boxes';
import { createPolygon, getPolygonArea, isInPolygon, type Polygon } from '@/core/geometry/polygons';
import { distanceBetween } from '@/core/geometry/vectors';
import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Box, Point } from '@/types/geometry.types';
import type { FoundOutline, OutlineRing } from '@/types/outline.types';

/** A side below this share of its ring's extent is a rounding error. */
const MIN_SIDE_SHARE = 1e-9;

const polygonCache = new WeakMap<FoundOutline, Polygon>();
const pathCache = new WeakMap<FoundOutline, string>();
const boxCache = new WeakMap<FoundOutline, Box>();
/** The curve that each sampled point lies on. Clipping keeps the identity of points. */
const curvesBySample = new WeakMap<Point, { control: Point; ends: Point[] }>();

export const isCurveSample = (point: Point): boolean => curvesBySample.has(point);

function flattenRing({ corners, controls }: OutlineRing): Point[] {
  if (!controls) return corners;
  return corners.flatMap((from, index) => {
    const control = controls[index];
    if (!control) return from;
    const to = corners[(index + 1) % corners.length];
    const curve = { control, ends: [from, to] };
    const samples = Array.from({ length: CURVE_PIECES - 1 }, (_, step) =>
      pointOnCurve(from, control, to, (step + 1) / CURVE_PIECES),
    );
    for (const sample of samples) curvesBySample.set(sample, curve);
    return [from, ...samples];
  });
}

/** A cut through a vertex can repeat it. */
function removeRepeatedPoints(ring: Point[]): Point[] {
  const minSide = getBoxExtent(boxAround(ring)) * MIN_SIDE_SHARE;
  const distinct = ring.filter(
    (point, index) => distanceBetween(point, ring[(index + 1) % ring.length]) > minSide,
  );
  return distinct.length >= 3 ? distinct : ring;
}

/** Replaces the samples of each curve that clipping left whole with that curve. */
function restoreCurves(ring: Point[]): OutlineRing {
  const firstCorner = ring.findIndex((point) => !isCurveSample(point));
  const getPoint = (index: number): Point => ring[(Math.max(0, firstCorner) + index) % ring.length];
  const corners: Point[] = [];
  const controls: (Point | null)[] = [];
  for (let index = 0; index < ring.length;) {
    const curve = curvesBySample.get(getPoint(index + 1));
    const isWhole =
      curve?.ends.includes(getPoint(index)) && curve.ends.includes(getPoint(index + CURVE_PIECES));
    corners.push(getPoint(index));
    controls.push(curve && isWhole ? curve.control : null);
    index += isWhole ? CURVE_PIECES : 1;
  }
  // A layer needs three vertices, and one curve with its chord has two.
  return corners.length >= 3 ? { corners, controls } : { corners: ring };
}

export const toPolygon = (outline: FoundOutline): Polygon =>
  getOrCompute(polygonCache, outline, () =>
    createPolygon(flattenRing(outline), outline.holes?.map(flattenRing)),
  );

export const toOutline = ([outer, ...holes]: Polygon): FoundOutline => ({
  controls: undefined,
  ...restoreCurves(removeRepeatedPoints(outer)),
  holes: holes.map(removeRepeatedPoints).map(restoreCurves),
});

export const getOutlineBox = (outline: FoundOutline): Box =>
  getOrCompute(boxCache, outline, () => boxAround(toPolygon(outline)[0]));

/** SVG path data in picture pixels. */
export const getOutlinePathData = (outline: FoundOutline): string =>
  getOrCompute(pathCache, outline, () =>
    toPolygon(outline)
      .map((ring) => `M${ring.map((point) => writePoint(point)).join('L')}Z`)
      .join(''),
  );

/** In square pixels, net of holes. */
export const getOutlineArea = (outline: FoundOutline): number => getPolygonArea(toPolygon(outline));

/** The smallest of `outlines` that contains `point`. */
export const findOutlineAt = <Outline extends FoundOutline>(
  outlines: readonly Outline[],
  point: Point,
): Outline | undefined =>
  outlines
    .filter(
      (outline) =>
        boxHolds(getOutlineBox(outline), point) && isInPolygon(toPolygon(outline), point),
    )
    .sort((a, b) => getOutlineArea(a) - getOutlineArea(b))
    .at(0);
