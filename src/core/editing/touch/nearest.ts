import { boxesMeet, boxHolds } from '@/core/geometry/boxes';
import { indexBoxes, type BoxSearch } from '@/core/geometry/boxIndex';
import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import { windingAtOrigin } from '@/core/geometry/winding';
import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Layer } from '@/types/drawing.types';
import type { Box, Point, Position, Viewport } from '@/types/geometry.types';

import { outlineOf, type Outline, type Stretch } from './outline';

export interface Hit {
  layer: Layer;
  /** Of the vertex or the segment. */
  index: number;
  /** Screen points from the finger. */
  gap: number;
}

interface EdgeHit extends Hit {
  /** The straight piece that was hit, which for a curve is one of many. */
  piece: [Position, Position];
  /** How far along the piece, from 0 to 1. */
  part: number;
}

export interface Nearest {
  vertex: Hit | null;
  edge: EdgeHit | null;
}

const onPlane = ({ origin, camera }: Viewport, finger: Point): Point =>
  add(origin, multiply(finger, 1 / camera.scale));

/** The square on the plane that reaches `radius` screen points to each side of `point`. */
export function getSearchBox(viewport: Viewport, point: Point, radius: number): Box {
  const { x, y } = onPlane(viewport, point);
  const margin = radius / viewport.camera.scale;
  return { minX: x - margin, minY: y - margin, maxX: x + margin, maxY: y + margin };
}

const getBoxDistance = ({ minX, minY, maxX, maxY }: Box, { x, y }: Point): number =>
  Math.hypot(Math.max(minX - x, 0, x - maxX), Math.max(minY - y, 0, y - maxY));

const stretchIndexes = new WeakMap<Outline, BoxSearch>();

/** The stretches that meet `box`, nearest to `point` first, with their boxes' distances. */
function findStretches(
  outline: Outline,
  box: Box,
  point: Point,
): { stretch: Stretch; distance: number }[] {
  if (!boxesMeet(outline.box, box)) return [];
  const { stretches } = outline;
  const searchStretches = getOrCompute(stretchIndexes, outline, () =>
    indexBoxes(stretches.map((stretch) => stretch.box)),
  );
  return searchStretches(box)
    .map((index) => stretches[index])
    .map((stretch) => ({ stretch, distance: getBoxDistance(stretch.box, point) }))
    .sort((a, b) => a.distance - b.distance);
}

/** The nearest vertex and the nearest edge within `reach` screen points. Upper layers win a tie. */
export function nearestIn(
  layers: readonly Layer[],
  viewport: Viewport,
  finger: Point,
  reach: number,
): Nearest {
  const { scale } = viewport.camera;
  const at = onPlane(viewport, finger);
  const searchBox = getSearchBox(viewport, finger, reach);
  const found: Nearest = { vertex: null, edge: null };

  for (const layer of layers) {
    const outline = outlineOf(viewport.surface, layer);
    for (const { stretch, distance } of findStretches(outline, searchBox, at)) {
      // The nearest edge is never farther than the nearest vertex.
      if (distance * scale > (found.vertex?.gap ?? reach)) break;
      const { points, positions, owners } = stretch.getPolyline();
      for (let step = 0; step < points.length; step++) {
        const index = owners[step];
        const from = points[step];
        if (step === 0 || index !== owners[step - 1]) {
          const gap = distanceBetween(from, at) * scale;
          if (gap <= (found.vertex?.gap ?? reach)) found.vertex = { layer, index, gap };
        }
        if (step === points.length - 1) break;
        const dx = points[step + 1].x - from.x;
        const dy = points[step + 1].y - from.y;
        const foot = ((at.x - from.x) * dx + (at.y - from.y) * dy) / (dx * dx + dy * dy);
        const part = foot > 0 ? Math.min(foot, 1) : 0;
        const gap = distanceBetween({ x: from.x + dx * part, y: from.y + dy * part }, at) * scale;
        if (gap <= (found.edge?.gap ?? reach)) {
          found.edge = { layer, index, gap, part, piece: [positions[step], positions[step + 1]] };
        }
      }
    }
  }
  return found;
}

/** Whether the finger is on a layer's fill: where the outline winds around it. */
export function isOnFill(layer: Layer, viewport: Viewport, finger: Point): boolean {
  const { box, stretches } = outlineOf(viewport.surface, layer);
  const at = onPlane(viewport, finger);
  if (!layer.closed || !boxHolds(box, at)) return false;
  // A stretch that the finger is outside of winds around it just as its chord does.
  const ring = stretches.flatMap((stretch) =>
    boxHolds(stretch.box, at)
      ? stretch.getPolyline().points
      : viewport.surface.toPlane(stretch.start),
  );
  return windingAtOrigin([ring.map((point) => subtract(point, at))], 0) !== 0;
}
