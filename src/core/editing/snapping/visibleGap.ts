import { boxAround } from '@/core/geometry/boxes';
import { cross, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { LuminanceLevel, SnapQuery, SnapTarget } from '@/types/snap.types';

/** In screen points, and in pixels of the level. Anything narrower shows as one line. */
const MIN_GAP_WIDTH = { points: 2.2, pixels: 2 } as const;
/** Screen points around the way to the target in which the far side of a gap is looked for. */
const SEARCH_MARGIN = 1.5;
/** In luminance levels out of 255. */
const MIN_CONTRAST = 40;
/** How far behind the target its own region is sampled, as a fraction of the gap's width. */
const BACK_SAMPLE_FRACTION = 0.7;

function readLuminance({ data, width, height }: LuminanceLevel, x: number, y: number): number {
  const column = Math.max(0, Math.min(width - 1, Math.floor(x)));
  const row = Math.max(0, Math.min(height - 1, Math.floor(y)));
  return data[row * width + column];
}

/** The Sobel gradient, scaled so that its length at a sharp edge is the edge's contrast. */
function getGradient(level: LuminanceLevel, { x, y }: Point): Point {
  const gradient = { x: 0, y: 0 };
  for (let offset = -1; offset <= 1; offset++) {
    const weight = offset === 0 ? 0.5 : 0.25;
    gradient.x +=
      weight * (readLuminance(level, x + 1, y + offset) - readLuminance(level, x - 1, y + offset));
    gradient.y +=
      weight * (readLuminance(level, x + offset, y + 1) - readLuminance(level, x + offset, y - 1));
  }
  return gradient;
}

/**
 * Whether `pixel` is on the far side of a band, such as a wall or a path, that borders `target`.
 * Edges that run towards the target are the lines that meet at a shared corner, and do not count.
 */
function isGapEdge(level: LuminanceLevel, pixel: Point, target: Point, minWidth: number): boolean {
  const gradient = getGradient(level, pixel);
  const contrast = Math.hypot(gradient.x, gradient.y);
  if (contrast < MIN_CONTRAST) return false;

  const offset = subtract(pixel, target);
  const normal = multiply(gradient, Math.sign(dot(gradient, offset)) / contrast);
  const width = dot(offset, normal);
  if (width < minWidth) return false;
  // A blurred edge counts only where it is steepest.
  if (dot(getGradient(level, subtract(pixel, normal)), gradient) > contrast ** 2) return false;

  // A shade that continues behind the target is no band: the target is inside it.
  const depth = Math.max(width * BACK_SAMPLE_FRACTION, MIN_GAP_WIDTH.pixels);
  const bandLuminance = readLuminance(level, pixel.x - normal.x, pixel.y - normal.y);
  return [
    subtract(pixel, multiply(normal, width + depth)),
    subtract(target, multiply(offset, depth / distanceBetween(pixel, target))),
  ].some(({ x, y }) => Math.abs(readLuminance(level, x, y) - bandLuminance) >= MIN_CONTRAST);
}

/** The centres of the pixels within `margin` of the segment from `start` to `end`, not past `end`. */
function listPixelsAlong(start: Point, end: Point, margin: number): Point[] {
  const length = distanceBetween(start, end);
  const direction = multiply(subtract(end, start), 1 / length);
  const { minX, minY, maxX, maxY } = boxAround([start, end]);
  const pixels: Point[] = [];
  for (let y = Math.floor(minY - margin) + 0.5; y <= maxY + margin; y++) {
    for (let x = Math.floor(minX - margin) + 0.5; x <= maxX + margin; x++) {
      const offset = subtract({ x, y }, end);
      const isBeforeEnd = dot(direction, offset) < 0;
      if (isBeforeEnd && Math.abs(cross(direction, offset)) <= margin) pixels.push({ x, y });
    }
  }
  return pixels;
}

/**
 * Whether the picture shows a wall or a gap between the query's point and `target`. `levels` go
 * from fine to coarse. While they are null, any distance that could hold a gap counts as one.
 */
export function isAcrossGap(
  levels: readonly LuminanceLevel[] | null,
  target: SnapTarget,
  { point, viewport }: SnapQuery,
): boolean {
  const { surface, camera } = viewport;
  if (distanceBetween(point, viewport.toScreen(target.position)) <= SEARCH_MARGIN) return false;
  if (!levels) return true;

  // The level nearest to what the screen shows, so that texture too fine to see is averaged out.
  const level = levels.filter(({ pixelSize }) => pixelSize * camera.scale <= 1).at(-1) ?? levels[0];
  const pixelsPerPoint = 1 / (level.pixelSize * camera.scale);
  const [start, end] = [viewport.toWorld(point), target.position].map((position) =>
    multiply(surface.toPlane(position), 1 / level.pixelSize),
  );
  const minWidth = Math.max(MIN_GAP_WIDTH.points * pixelsPerPoint, MIN_GAP_WIDTH.pixels);
  const margin = Math.max(SEARCH_MARGIN * pixelsPerPoint, MIN_GAP_WIDTH.pixels);
  return listPixelsAlong(start, end, margin).some((pixel) =>
    isGapEdge(level, pixel, end, minWidth),
  );
}
