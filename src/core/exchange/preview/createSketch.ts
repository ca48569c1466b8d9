import { writePoint } from '@/core/drawing/svgPath';
import { boxAround } from '@/core/geometry/boxes';
import { sampleLayer } from '@/core/geometry/sampling';
import { longitudeNear } from '@/core/geometry/sphere';
import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import { getMapSurface } from '@/core/surfaces/getSurface';
import { toMercator } from '@/core/surfaces/mercator';
import type { Layer } from '@/types/drawing.types';
import type { LatLng, Point, Size } from '@/types/geometry.types';

const MAX_POINT_COUNT = 4000;
const MIN_POINTS_PER_LAYER = 4;
/** Later layers share one path for each colour. */
const MAX_SEPARATE_PATHS = 60;
const MARGIN = 12;
/** As shares of the drawing's extent: the largest shape is too small, and the size that it gets. */
const MIN_VISIBLE_SHARE = 0.03;
const ENLARGED_SHARE = 0.15;
const MAX_ENLARGED_COUNT = 30;

export interface SketchPath extends Pick<Layer, 'color' | 'role' | 'visible' | 'closed'> {
  key: string;
  commands: string;
}

function getExtent(points: readonly Point[]): number {
  const { minX, minY, maxX, maxY } = boxAround(points);
  return Math.max(maxX - minX, maxY - minY);
}

/** Fields that lie far apart would be specks. Neighbours grow about one anchor, and so stay together. */
function enlargeSpecks(outlines: Point[][]): Point[][] {
  if (outlines.length > MAX_ENLARGED_COUNT) return outlines;
  const shapeExtent = Math.max(...outlines.map(getExtent));
  const share = shapeExtent / getExtent(outlines.flat());
  if (!(share > 0 && share < MIN_VISIBLE_SHARE)) return outlines;
  return outlines.map((outline) => {
    const [anchor] =
      outlines.find(([start]) => distanceBetween(start, outline[0]) <= 3 * shapeExtent) ?? outline;
    return outline.map((point) =>
      add(anchor, multiply(subtract(point, anchor), ENLARGED_SHARE / share)),
    );
  });
}

/** A north-up drawing of map layers that fits `size`, with cut-outs last. */
export function createSketch(layers: readonly Layer[], { width, height }: Size): SketchPath[] {
  const drawn = layers.filter(({ vertices }) => vertices.length > 0);
  if (drawn.length === 0) return [];
  const referenceLng = (drawn[0].vertices[0] as LatLng).lng;
  const pointBudget = Math.max(MIN_POINTS_PER_LAYER, Math.floor(MAX_POINT_COUNT / drawn.length));
  const trueOutlines = drawn.map((layer) => {
    const hasCurves = layer.segments.some(({ control }) => control);
    const corners = (
      hasCurves ? sampleLayer(getMapSurface(referenceLng), layer) : layer.vertices
    ) as LatLng[];
    const length = Math.min(corners.length, pointBudget);
    return Array.from({ length }, (_, index) => {
      const { lat, lng } = corners[Math.floor((index * corners.length) / length)];
      return toMercator(lat, longitudeNear(lng, referenceLng));
    });
  });

  const outlines = enlargeSpecks(trueOutlines);
  const { minX, minY, maxX, maxY } = boxAround(outlines.flat());
  const unitsPerPoint =
    Math.max((maxX - minX) / (width - 2 * MARGIN), (maxY - minY) / (height - 2 * MARGIN)) || 1;
  const toSketch = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - (minX + maxX) / 2) / unitsPerPoint,
    y: height / 2 + (y - (minY + maxY) / 2) / unitsPerPoint,
  });

  const paths = new Map<string, SketchPath>();
  drawn.forEach(({ id, color, role, visible, closed }, index) => {
    const key = index < MAX_SEPARATE_PATHS ? id : [color, role, visible, closed].join();
    const path = paths.get(key) ?? { key, color, role, visible, closed, commands: '' };
    // The short last step makes a shape that is too small to see show as a dot.
    path.commands += `M${outlines[index].map((point) => writePoint(toSketch(point), 10)).join('L')}h.01${closed ? 'Z' : ''}`;
    paths.set(key, path);
  });
  return [...paths.values()].sort(
    (a, b) => Number(a.role === 'cutout') - Number(b.role === 'cutout'),
  );
}
