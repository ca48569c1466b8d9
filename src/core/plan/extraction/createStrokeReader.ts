import { boxAround, getBoxCenter, getBoxExtent } from '@/core/geometry/boxes';
import { distanceBetween, midpoint } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Pen } from '@/types/plan.types';

export interface OutlinedStroke {
  points: Point[];
  pen: Pen;
}

/** All in picture pixels. */
const MAX_STROKE_WIDTH = 6;
const ROUNDING_ERROR = 0.45;
const MAX_CHORD_LENGTH = 10;

const MIN_CAP_POINTS = 8;
const MAX_FILLS_SINCE_CAP = 2;

function isCap(ring: Point[]): boolean {
  if (ring.length < MIN_CAP_POINTS) return false;
  const box = boxAround(ring);
  const radius = getBoxExtent(box) / 2;
  const center = getBoxCenter(box);
  return (
    radius <= MAX_STROKE_WIDTH / 2 &&
    ring.every((point) => Math.abs(distanceBetween(center, point) - radius) <= ROUNDING_ERROR)
  );
}

const isQuadrilateral = (ring: Point[]): boolean =>
  ring.length >= 4 && ring.slice(4).every((point) => distanceBetween(point, ring[0]) === 0);

/**
 * Windows' PDF printer writes each stroke as a filled quadrilateral with a filled disc at each end.
 * The returned function gives the strokes that a fill stands for, or null if it is a true fill.
 */
export function createStrokeReader(): (rings: Point[][], fill: Pen) => OutlinedStroke[] | null {
  const pens: Pen[] = [];
  let [capWidth, fillsSinceCap] = [0, Infinity];
  let lastEnd: Point = { x: 0, y: 0 };

  function getStrokePen(fill: Pen): Pen {
    const known = pens.find(
      (pen) => pen.color === fill.color && Math.abs(pen.width - capWidth) <= ROUNDING_ERROR,
    );
    return known ?? pens[pens.push({ ...fill, isFill: false, width: capWidth }) - 1];
  }

  function readStroke([a, b, c, d]: Point[], fill: Pen): OutlinedStroke | null {
    const isEnd = (from: Point, to: Point): boolean =>
      Math.abs(distanceBetween(from, to) - capWidth) <= ROUNDING_ERROR;
    const ends = [
      [a, b, c, d],
      [b, c, d, a],
    ].find((corners) => isEnd(corners[0], corners[1]) && isEnd(corners[2], corners[3]));
    if (!ends) return null;
    const [from, to] = [midpoint(ends[0], ends[1]), midpoint(ends[2], ends[3])].sort(
      (first, second) => distanceBetween(first, lastEnd) - distanceBetween(second, lastEnd),
    );
    // The chords of a curve are joined again, so that it is recognised as an arc.
    const points = [
      distanceBetween(from, lastEnd) <= ROUNDING_ERROR &&
      distanceBetween(from, to) < MAX_CHORD_LENGTH
        ? lastEnd
        : from,
      to,
    ];
    lastEnd = to;
    return { points, pen: getStrokePen(fill) };
  }

  return (rings, fill) => {
    fillsSinceCap++;
    if (!rings.every((ring) => isCap(ring) || isQuadrilateral(ring))) return null;
    const cap = rings.find(isCap);
    if (cap) [capWidth, fillsSinceCap] = [getBoxExtent(boxAround(cap)), 0];
    if (fillsSinceCap > MAX_FILLS_SINCE_CAP) return null;
    const strokes = rings
      .filter((ring) => !isCap(ring))
      .flatMap((ring) => readStroke(ring, fill) ?? []);
    return cap || strokes.length === rings.length ? strokes : null;
  };
}
