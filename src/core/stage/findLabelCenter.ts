import type { Box, Point, Size } from '@/types/geometry.types';

/** The rows to try in order, as fractions of the height that the label can range over. */
const ROW_FRACTIONS = {
  middle: [0.5, 0.35, 0.65, 0.2, 0.8, 0.05, 0.95],
  top: [0.12, 0.88, 0.28, 0.72, 0.5],
} as const;
/** A row ends the search if it is this many times as wide as the label. Otherwise the widest wins. */
const AMPLE_WIDTH_RATIO = 1.4;

export type LabelAlignment = keyof typeof ROW_FRACTIONS;

type Span = [start: number, end: number];

const subtractSpan = (spans: Span[], [from, to]: Span): Span[] =>
  spans
    .flatMap(([start, end]): Span[] => [
      [start, Math.min(end, from)],
      [Math.max(start, to), end],
    ])
    .filter(([start, end]) => start < end);

/** Returns the x ranges in which `ring` covers the whole band from `top` to `bottom`. */
function getInteriorSpans(ring: readonly Point[], top: number, bottom: number): Span[] {
  const middle = (top + bottom) / 2;
  const crossings: number[] = [];
  const edgeSpans: Span[] = [];
  for (let index = 0; index < ring.length; index++) {
    const from = ring[index];
    const to = ring[(index + 1) % ring.length];
    if ((from.y <= top && to.y <= top) || (from.y >= bottom && to.y >= bottom)) continue;
    const getX = (y: number): number => from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
    const clipX = ({ x, y }: Point): number =>
      y < top ? getX(top) : y > bottom ? getX(bottom) : x;
    if (from.y > middle !== to.y > middle) crossings.push(getX(middle));
    edgeSpans.push([Math.min(clipX(from), clipX(to)), Math.max(clipX(from), clipX(to))]);
  }
  crossings.sort((a, b) => a - b);
  const spans: Span[] = [];
  for (let index = 1; index < crossings.length; index += 2)
    spans.push([crossings[index - 1], crossings[index]]);
  return edgeSpans.reduce(subtractSpan, spans);
}

/** Returns the centre of a label that lies inside `ring` and `bounds` and clear of `obstacles`. */
export function findLabelCenter(
  ring: readonly Point[],
  bounds: Box,
  obstacles: readonly Box[],
  { width, height }: Size,
  alignment: LabelAlignment = 'middle',
): Point | null {
  const rangeY = bounds.maxY - bounds.minY - height;
  if (rangeY < 0 || bounds.maxX - bounds.minX < width) return null;
  let best: { center: Point | null; spanWidth: number } = { center: null, spanWidth: width };
  for (const fraction of ROW_FRACTIONS[alignment]) {
    const top = bounds.minY + fraction * rangeY;
    const blockedSpans = obstacles
      .filter(({ minY, maxY }) => minY < top + height && maxY > top)
      .map(({ minX, maxX }): Span => [minX, maxX]);
    blockedSpans.push([-Infinity, bounds.minX], [bounds.maxX, Infinity]);
    const spans = blockedSpans.reduce(subtractSpan, getInteriorSpans(ring, top, top + height));
    for (const [start, end] of spans) {
      // The factor keeps rounding errors from displacing an earlier row.
      if (end - start < best.spanWidth * (best.center ? 1.05 : 1)) continue;
      best = { center: { x: (start + end) / 2, y: top + height / 2 }, spanWidth: end - start };
    }
    if (best.spanWidth >= width * AMPLE_WIDTH_RATIO) break;
  }
  return best.center;
}
